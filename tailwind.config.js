import nativewind from 'nativewind/preset';
import { FONTS } from './constants/fonts.js';
import { THEME_COLORS } from './constants/palette.js';
import { colorVariables } from './lib/colorVariables.js';

const STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28];

export default {
	content: ['./app/**/*.jsx', './components/**/*.{js,jsx}'],
	darkMode: 'class',
	// Otherwise every element carries some fifty CSS variables, which slows each restyle.
	experimental: { optimizeUniversalDefaults: true },
	presets: [nativewind],
	// Until the settings are read, everything is dark.
	plugins: [({ addBase }) => addBase({ ':root': colorVariables(THEME_COLORS.dark) })],
	theme: {
		// Text is in rem and follows the user's text size. Spacing stays put, as it does on a phone.
		spacing: Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])),
		extend: {
			colors: {
				...Object.fromEntries(
					Object.keys(THEME_COLORS.dark).map((name) => [
						name,
						`rgb(var(--color-${name}) / <alpha-value>)`,
					]),
				),
				// Tailwind's base styles give this colour to a field that shows its placeholder.
				gray: { 400: 'rgb(var(--color-muted))' },
			},
			borderRadius: { card: '10px' },
			fontFamily: { regular: FONTS.regular, strong: FONTS.strong },
		},
	},
};
