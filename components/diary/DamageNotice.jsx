import { router } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';

const openDamage = () => router.navigate('/settings/damaged', { withAnchor: true });

export function DamageNotice() {
	return (
		<View>
			<Hint>
				Some stored data on or around this day is damaged and could not be read. Restoring a backup
				brings its entries back.
			</Hint>
			<Button
				label="Save or discard it"
				variant="plain"
				className="ml-7 self-start px-0"
				onPress={openDamage}
			/>
		</View>
	);
}
