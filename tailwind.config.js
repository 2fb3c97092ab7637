import nativewind from 'nativewind/preset';
import { FONTS } from './constants/fonts.js';
import { COLORS } from './constants/palette.js';

const STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28];

export default {
	content: ['./app/**/*.jsx', './components/**/*.{js,jsx}'],
	darkMode: 'class',
	// Otherwise every element carries some fifty CSS variables, which slows each restyle.
	experimental: { optimizeUniversalDefaults: true },
	presets: [nativewind],
	theme: {
		// Text is in rem and follows the user's text size. Spacing stays put, as it does on a phone.
		spacing: Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])),
		extend: {
			colors: COLORS,
			borderRadius: { card: '10px' },
			fontFamily: { regular: FONTS.regular, strong: FONTS.strong },
		},
	},
};
