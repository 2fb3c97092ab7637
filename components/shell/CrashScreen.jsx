import { router, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { CrashNotice } from './CrashNotice';

function leaveFor(path) {
	if (router.canDismiss()) router.dismissAll();
	router.navigate(path);
}

/** Takes the place of one screen that could not be drawn. The tabs and the other screens stay. */
export function CrashScreen({ error, retry }) {
	const navigation = useNavigation();
	useEffect(() => navigation.addListener('focus', retry), [navigation, retry]);
	return (
		<Screen>
			<CrashNotice error={error} retry={retry}>
				<Button label="Back to Today" variant="secondary" onPress={() => leaveFor('/')} />
				<Button label="Open Settings" variant="secondary" onPress={() => leaveFor('/settings')} />
			</CrashNotice>
		</Screen>
	);
}
