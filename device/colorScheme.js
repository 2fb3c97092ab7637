import { Appearance } from 'react-native';

/** Makes what the system draws, such as pickers and keyboards, follow the Appearance setting. */
export function applyTheme(theme) {
	Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
