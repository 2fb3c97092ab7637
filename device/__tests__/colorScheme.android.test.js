import { NavigationBar } from 'expo-navigation-bar';
import { applyTheme } from '../colorScheme';

test.each([
	['dark', 'dark', 'light'],
	['system', 'light', 'dark'],
])('the %s theme, drawn %s, has %s navigation buttons', (theme, scheme, buttons) => {
	applyTheme(theme, scheme);
	expect(NavigationBar.setStyle).toHaveBeenLastCalledWith(buttons);
});
