import { NavigationBar } from 'expo-navigation-bar';
import { Appearance, Platform } from 'react-native';

/** Makes what the system draws, such as pickers and keyboards, follow the Appearance setting. */
export function applyTheme(theme, scheme) {
	Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
	// React Native styles this bar only at launch, by the phone's scheme. The style is its buttons'.
	if (Platform.OS === 'android') NavigationBar.setStyle(scheme === 'dark' ? 'light' : 'dark');
}
