import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useUses24Hours } from '@/hooks/useClock';
import { describeBreaks } from '@/lib/diary/sleepText';
import { SleepWeek } from './SleepWeek';

/** What the opened sleep card adds to the day's rows. */
export function SleepDetails({ week, night, onAdd }) {
	const uses24Hours = useUses24Hours();
	return (
		<Card role="group" aria-label="Sleep this week">
			<View className="gap-2 p-3">
				{night.breaks.length > 0 && (
					<Text className="text-sm">{describeBreaks(night, week.at(-1).day, uses24Hours)}</Text>
				)}
				<SleepWeek week={week} />
			</View>
			<Button
				label="Add another sleep"
				icon="add"
				variant="plain"
				className="min-h-11 rounded-none border-t border-line"
				onPress={onAdd}
			/>
		</Card>
	);
}
