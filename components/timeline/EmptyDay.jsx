import { View } from 'react-native';
import { openDay } from '@/actions/navigation';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';

/** Under the header of a day that was jumped to and has no row to show. */
export function EmptyDay({ day: { day, entries, continuing } }) {
	const today = useToday();
	const isUnlogged = entries.length + continuing.length === 0;
	return (
		<View className="flex-row flex-wrap items-center justify-between pl-4">
			<Text variant="secondary" className="max-w-full">
				{isUnlogged ? 'Nothing logged on this day' : 'No match on this day'}
			</Text>
			<Button
				label="Add"
				aria-label="Add to this day"
				icon="add"
				variant="plain"
				onPress={() => openDay(day === today ? undefined : day)}
			/>
		</View>
	);
}
