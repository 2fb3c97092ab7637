import { THEME_COLORS } from '@/constants/palette';
import { colorVariables } from '@/lib/colorVariables';

/** Colours what lies outside the app's root view: dialogs, pickers and the browser's own bar. */
export function applyTheme(_theme, scheme) {
	const colors = THEME_COLORS[scheme];
	const { style } = document.documentElement;
	style.colorScheme = scheme;
	for (const pair of Object.entries(colorVariables(colors))) style.setProperty(...pair);
	document.querySelector('meta[name=theme-color]')?.setAttribute('content', colors.page);
}
