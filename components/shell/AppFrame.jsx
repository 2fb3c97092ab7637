import { PortalHost } from '@rn-primitives/portal';
import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { AboveModals } from '@/components/ui/AboveModals';
import { COLORS } from '@/constants/palette';
import { queryClient } from '@/hooks/queryClient';
import { useTapShield } from '@/hooks/useTapShield';

const THEME = {
	...DarkTheme,
	colors: {
		...DarkTheme.colors,
		primary: COLORS.accent,
		background: COLORS.page,
		card: COLORS.page,
		text: COLORS.ink,
		border: COLORS.line,
	},
};

function TapShield() {
	if (!useTapShield()) return null;
	return (
		<AboveModals>
			<View collapsable={false} className="absolute inset-0" />
		</AboveModals>
	);
}

/** What every screen sits in: the providers, and a phone-width column in a wide window. */
export function AppFrame({ children }) {
	return (
		<QueryClientProvider client={queryClient}>
			<ThemeProvider value={THEME}>
				<StatusBar style="light" />
				<View className="flex-1 bg-page">
					<View role="main" className="w-full max-w-[480px] flex-1 self-center overflow-hidden">
						{children}
					</View>
					<TapShield />
					<PortalHost />
				</View>
			</ThemeProvider>
		</QueryClientProvider>
	);
}
