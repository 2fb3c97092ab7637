import { router } from 'expo-router';
import { Screen } from '@/components/frame/Screen';
import { IconButton } from '@/components/ui/Button';
import { TitleBar } from '@/components/ui/TitleBar';

const backToSettings = () => router.dismissTo('/settings');

/** A page that opens from Settings. */
export function SettingsPage({ title, children }) {
	return (
		<Screen>
			<TitleBar
				title={title}
				left={<IconButton label="Back" icon="chevron-back" onPress={backToSettings} />}
			/>
			{children}
		</Screen>
	);
}
