import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { useShieldedLayer } from '@/components/ui/TapShield';
import { useLoggedYears } from '@/hooks/data/useHistory';
import { useToday } from '@/hooks/useClock';
import { unique } from '@/lib/collections';
import { earlier, monthOf } from '@/lib/report/ranges';
import { MonthCalendar } from './MonthCalendar';

/** The calendar for jumping to any day, laid over whatever shares its parent. */
export function DiaryCalendar({ selected, onPick }) {
	useShieldedLayer();
	const today = useToday();
	const thisYear = Number(today.slice(0, 4));
	const [month, setMonth] = useState(monthOf(selected));
	const years = unique([thisYear, thisYear - 1, ...(useLoggedYears().data ?? [])]).sort(
		(a, b) => b - a,
	);

	return (
		<ScrollView
			className="absolute inset-0 z-10 bg-page"
			contentContainerClassName="gap-1 px-1.5 pb-4 pt-1"
		>
			<ChipStrip label="Shortcuts" className="-mx-1.5" contentClassName="px-4">
				<Chip
					label="Today"
					aria-label="Go to today"
					icon="today-outline"
					onPress={() => onPick(today)}
				/>
				{years.map((year) => (
					<Chip
						key={year}
						label={String(year)}
						selected={month.startsWith(year)}
						onPress={() => setMonth(earlier(`${year}${month.slice(4)}`, monthOf(today)))}
					/>
				))}
			</ChipStrip>
			<MonthCalendar month={month} onMonth={setMonth} selected={selected} onPick={onPick} />
		</ScrollView>
	);
}
