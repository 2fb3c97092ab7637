import { PortalHost } from '@rn-primitives/portal';
import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { BehindDialogs } from '@/components/ui/BehindDialogs';
import { COLORS } from '@/constants/palette';
import { queryClient } from '@/hooks/queryClient';
import { useBrowserBackWatch } from '@/hooks/useBrowserBackWatch';
import { TapShield } from './TapShield';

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

/** What every screen sits in: the providers, and a phone-width column in a wide window. */
export function AppFrame({ children }) {
	useBrowserBackWatch();
	return (
		<QueryClientProvider client={queryClient}>
			<ThemeProvider value={THEME}>
				<StatusBar style="light" />
				<View className="flex-1 bg-page">
					<BehindDialogs
						role="main"
						className="w-full max-w-[480px] flex-1 self-center overflow-hidden"
					>
						{children}
					</BehindDialogs>
					<TapShield />
					<PortalHost />
				</View>
			</ThemeProvider>
		</QueryClientProvider>
	);
}
