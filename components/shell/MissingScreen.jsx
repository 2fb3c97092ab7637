import { router } from 'expo-router';
import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyScreen } from '@/components/ui/EmptyState';

export function MissingScreen() {
	return (
		<Screen>
			<EmptyScreen icon="alert-circle-outline" level={1} title="There is no such page">
				<Button label="Back to Today" className="mt-2" onPress={() => router.dismissTo('/')} />
			</EmptyScreen>
		</Screen>
	);
}
