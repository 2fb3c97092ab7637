import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { loadAsync, useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { ICON_FONT } from '@/components/ui/Icon';
import { FONTS } from '@/constants/fonts';

const FONT_FILES = {
	[FONTS.regular]: Inter_400Regular,
	[FONTS.strong]: Inter_600SemiBold,
	...ICON_FONT,
};

/** Started early, the fonts are there for the first frame. `useCanDrawText` tries a failure again. */
export const loadFonts = () => loadAsync(FONT_FILES).catch(() => {});

/** A browser swaps a font in when it arrives; a phone would keep the fallback. */
export function useCanDrawText() {
	const [areLoaded, error] = useFonts(FONT_FILES);
	return Platform.OS === 'web' || areLoaded || Boolean(error);
}
