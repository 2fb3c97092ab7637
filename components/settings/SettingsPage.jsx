import { router } from 'expo-router';
import { KeyboardAvoidingView } from 'react-native';
import { Screen } from '@/components/frame/Screen';
import { IconButton } from '@/components/ui/Button';
import { TitleBar } from '@/components/ui/TitleBar';

const FILL = { flex: 1 };

const backToSettings = () => router.dismissTo('/settings');

/** A page that opens from Settings. Its bottom edge stays above the keyboard. */
export function SettingsPage({ title, children }) {
	return (
		<Screen>
			<TitleBar
				title={title}
				left={<IconButton label="Back" icon="chevron-back" onPress={backToSettings} />}
			/>
			<KeyboardAvoidingView behavior="padding" style={FILL}>
				{children}
			</KeyboardAvoidingView>
		</Screen>
	);
}
