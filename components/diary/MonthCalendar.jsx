import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { lazyComponent } from '@/components/ui/lazyComponent';
import { Heading } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { formatDayAs } from '@/lib/format';
import { monthOf, shiftMonth } from '@/lib/report/ranges';

export const CalendarGrid = lazyComponent(() => import('./CalendarGrid'), 'CalendarGrid');

/** One `month`, written YYYY-MM, between arrows to its neighbours. It needs 308 points of width. */
export function MonthCalendar({ month, onMonth, ...grid }) {
	const today = useToday();
	return (
		<View className="gap-1">
			<View className="flex-row items-center">
				<IconButton
					label="Previous month"
					icon="chevron-back"
					onPress={() => onMonth(shiftMonth(month, -1))}
				/>
				<Heading variant="strong" aria-live="polite" className="flex-1 text-center">
					{formatDayAs(`${month}-01`, 'MMMM yyyy')}
				</Heading>
				<IconButton
					label="Next month"
					icon="chevron-forward"
					disabled={month >= monthOf(today)}
					onPress={() => onMonth(shiftMonth(month, 1))}
				/>
			</View>
			<View className="min-h-[284px]">
				<CalendarGrid month={month} {...grid} />
			</View>
		</View>
	);
}
