import expo from 'expo/config-plugins.js';

const { assignStylesValue, getAppThemeGroup } = expo.AndroidConfig.Styles;

/**
 * Android's date and time dialogs follow the app's theme, and take its accent from here. The
 * picker's own plugin is not used because its styles inherit from a light theme.
 */
export const withPickerAccent = (config) =>
	expo.withAndroidStyles(config, (mod) => {
		mod.modResults = assignStylesValue(mod.modResults, {
			add: true,
			parent: getAppThemeGroup(),
			name: 'colorAccent',
			value: '@color/colorPrimary',
		});
		return mod;
	});
