import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { ReadError } from '@/components/diary/ReadError';
import { Onboarding } from '@/components/onboarding/Onboarding';
import { ICON_FONT } from '@/components/ui/Icon';
import { FONTS } from '@/constants/fonts';
import { usePrefetchRecentEntries } from '@/hooks/data/useHistory';
import { useSettings } from '@/hooks/data/useSettings';
import { BackgroundWork } from './BackgroundWork';

const FONT_FILES = {
	[FONTS.regular]: Inter_400Regular,
	[FONTS.strong]: Inter_600SemiBold,
	...ICON_FONT,
};

/** Shows the diary once it has opened and onboarding is done. */
export function Launch({ children }) {
	const settings = useSettings();
	usePrefetchRecentEntries();
	const [fontsLoaded, fontError] = useFonts(FONT_FILES);
	// A browser swaps a font in when it arrives; a phone would keep the fallback.
	if (Platform.OS !== 'web' && !fontsLoaded && !fontError) return null;

	if (!settings.data) return settings.isError ? <ReadError query={settings} level={1} /> : null;
	if (!settings.data.onboarded) return <Onboarding />;
	return (
		<>
			{children}
			<BackgroundWork />
		</>
	);
}
