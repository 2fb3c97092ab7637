import nativewind from 'nativewind/preset';
import { FONTS } from './constants/fonts.js';
import { COLORS } from './constants/palette.js';

export default {
	content: ['./app/**/*.jsx', './components/**/*.{js,jsx}'],
	darkMode: 'class',
	presets: [nativewind],
	theme: {
		extend: {
			colors: COLORS,
			borderRadius: { card: '10px' },
			fontFamily: { regular: FONTS.regular, strong: FONTS.strong },
		},
	},
};
