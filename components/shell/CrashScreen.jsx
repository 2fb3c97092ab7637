import { router } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

function WayBack({ title, detail, onPress }) {
	return (
		<View className="flex-1 bg-page">
			<EmptyState icon="alert-circle-outline" title={title} detail={detail}>
				<Button label="Back to Today" className="mt-2" onPress={onPress} />
			</EmptyState>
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
			title="Something went wrong"
			detail="Everything you saved is still in your diary."
			onPress={goHome}
		/>
	);
}

export function MissingScreen() {
	return <WayBack title="There is no such page" onPress={() => router.dismissTo('/')} />;
}
