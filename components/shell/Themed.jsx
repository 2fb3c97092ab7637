import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { View } from 'react-native';
import { ColorScheme } from '@/components/ui/ColorScheme';
import { THEME_COLORS } from '@/constants/palette';
import { useChosenScheme } from '@/hooks/useChosenScheme';
import { colorVariables } from '@/lib/colorVariables';

const navigatorColors = ({ accent, page, ink, line, danger }) => ({
	primary: accent,
	background: page,
	card: page,
	text: ink,
	border: line,
	notification: danger,
});

/** Gives the classes, the navigators and the status bar the chosen colours. */
export function Themed({ children }) {
	const scheme = useChosenScheme();
	const colors = THEME_COLORS[scheme];
	const dark = scheme === 'dark';
	return (
		<ColorScheme value={scheme}>
			<ThemeProvider value={{ ...DarkTheme, dark, colors: navigatorColors(colors) }}>
				<StatusBar style={dark ? 'light' : 'dark'} />
				<View className="flex-1 bg-page" style={vars(colorVariables(colors))}>
					{children}
				</View>
			</ThemeProvider>
		</ColorScheme>
	);
}
