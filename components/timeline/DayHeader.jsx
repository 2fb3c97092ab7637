import { View } from 'react-native';
import { Figures } from '@/components/ui/Figures';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { openDay } from '@/hooks/navigation';
import { useToday } from '@/hooks/useClock';
import { countOf, formatDay, formatHours } from '@/lib/format';
import { highestPain } from '@/lib/pain';
import { sleepHours } from '@/lib/sleep';

/** A day's date and its whole-day figures, whatever the filter shows beneath it. */
export function DayHeader({ day: { day, entries, steps } }) {
	const today = useToday();
	const [hours, pain] = [sleepHours(entries), highestPain(entries)];
	const figures = [
		steps && countOf(steps.count, 'step'),
		hours !== null && `${formatHours(hours)} sleep`,
		pain !== null && `Highest pain ${pain}`,
	];

	return (
		<View className="bg-page">
			<Tappable
				className="justify-center bg-card px-4 py-2"
				onPress={() => openDay(day === today ? undefined : day)}
			>
				<View className="flex-row items-center gap-2">
					<Text variant="strong" className="flex-1">
						{formatDay(day, today)}
					</Text>
					<Icon name="chevron-forward" tint="muted" size={16} />
				</View>
				<Figures parts={figures} />
			</Tappable>
		</View>
	);
}
