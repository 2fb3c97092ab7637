import { router } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyScreen } from '@/components/ui/EmptyState';

function WayBack({ role, title, detail, onPress }) {
	return (
		<View role={role} className="flex-1 bg-page">
			<EmptyScreen icon="alert-circle-outline" level={1} title={title} detail={detail}>
				<Button label="Back to Today" className="mt-2" onPress={onPress} />
			</EmptyScreen>
		</View>
	);
}

export function CrashScreen({ retry }) {
	function goHome() {
		router.dismissTo('/');
		retry();
	}
	return (
		<WayBack
			role="main"
			title="Something went wrong"
			detail="Everything you saved is still in your diary."
			onPress={goHome}
		/>
	);
}

export function MissingScreen() {
	return <WayBack title="There is no such page" onPress={() => router.dismissTo('/')} />;
}
