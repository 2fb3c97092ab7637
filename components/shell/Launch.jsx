import { ReadError } from '@/components/diary/ReadError';
import { Onboarding } from '@/components/onboarding/Onboarding';
import { useSettings } from '@/hooks/data/useSettings';
import { BackgroundWork } from './BackgroundWork';
import { useCanDrawText } from './fonts';

/** Shows the diary once it has opened and onboarding is done. */
export function Launch({ children }) {
	const settings = useSettings();
	if (!useCanDrawText()) return null;

	if (!settings.data) return settings.isError ? <ReadError query={settings} level={1} /> : null;
	if (!settings.data.onboarded) return <Onboarding />;
	return (
		<>
			{children}
			<BackgroundWork />
		</>
	);
}
