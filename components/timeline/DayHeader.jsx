import { View } from 'react-native';
import { openDay } from '@/actions/navigation';
import { Figures } from '@/components/ui/Figures';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { summariseDay } from '@/lib/diary/day';
import { formatDay } from '@/lib/format';
import { countOf, formatHours } from '@/lib/words';

/** A day's date and its whole-day figures, whatever the filter shows beneath it. */
export function DayHeader({ day: contents }) {
	const today = useToday();
	const { day, steps, sleepHours, highestPain } = summariseDay(contents);
	const figures = [
		steps !== null && countOf(steps, 'step'),
		sleepHours !== null && `${formatHours(sleepHours)} sleep`,
		highestPain !== null && `Highest pain ${highestPain}`,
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
