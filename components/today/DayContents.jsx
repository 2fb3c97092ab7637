import { useRef } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { DamageNotice } from '@/components/diary/DamageNotice';
import { EntryRow } from '@/components/diary/EntryRow';
import { ReadError } from '@/components/diary/ReadError';
import { Card } from '@/components/ui/Card';
import { useColors } from '@/components/ui/ColorScheme';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDays } from '@/hooks/data/useDays';
import { useToday } from '@/hooks/useClock';
import { usePullToSync } from '@/hooks/useStepImport';
import { dayRange, shiftDay } from '@/lib/days';
import { emptyDay } from '@/lib/diary/day';
import { SleepCard } from './SleepCard';
import { StepsCard } from './StepsCard';

/** Everything that one day holds: its steps, its sleep and its entries. */
export function DayContents({ day }) {
	const isToday = day === useToday();
	const weekStart = shiftDay(day, -6);
	const query = useDays(weekStart, day);
	const pull = usePullToSync();
	const { muted, accent, card } = useColors();
	const scroller = useRef(null);
	const seen = useRef(null);

	if (query.isError) return <ReadError query={query} />;
	if (!query.data) return <View className="flex-1" />;

	const week = dayRange(weekStart, day).map(
		(date) => query.data.find((found) => found.day === date) ?? emptyDay(date),
	);
	const { entries, steps, damaged } = week.at(-1);

	// A row logged just now lands at the end, which on a full day is out of sight.
	function showNewLastRow() {
		const ids = entries.map((entry) => entry.id);
		const isNew = seen.current && ids.length > 0 && !seen.current.includes(ids.at(-1));
		seen.current = ids;
		if (isNew) scroller.current.scrollToEnd({ animated: false });
	}

	return (
		<ScrollView
			ref={scroller}
			className="flex-1"
			contentContainerClassName="grow gap-2 px-4 pt-1"
			refreshControl={
				<RefreshControl
					{...pull}
					tintColor={muted}
					colors={[accent]}
					progressBackgroundColor={card}
				/>
			}
			onContentSizeChange={showNewLastRow}
		>
			<StepsCard day={day} steps={steps} />
			<SleepCard week={week} isToday={isToday} />
			{damaged && <DamageNotice />}
			{entries.length > 0 && (
				<Card className="mb-16">
					{entries.map((entry, index) => (
						<EntryRow
							key={entry.id}
							entry={entry}
							className={index ? 'border-t border-line px-3' : 'px-3'}
						/>
					))}
				</Card>
			)}
			{entries.length === 0 && !damaged && (
				<EmptyState
					title={isToday ? 'Nothing logged today' : 'Nothing logged on this day'}
					detail="Add an entry with the buttons below."
				/>
			)}
		</ScrollView>
	);
}
