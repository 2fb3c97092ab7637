import { RefreshControl, ScrollView, View } from 'react-native';
import { withWeekBefore } from '@/actions/launchReads';
import { BackupOffer } from '@/components/diary/BackupOffer';
import { DamageNotice } from '@/components/diary/DamageNotice';
import { EntryRow } from '@/components/diary/EntryRow';
import { ReadError } from '@/components/diary/ReadError';
import { RecoveryNotice } from '@/components/diary/RecoveryNotice';
import { AfterFirstFrame } from '@/components/ui/AfterFirstFrame';
import { Card } from '@/components/ui/Card';
import { useColors } from '@/components/ui/ColorScheme';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDays } from '@/hooks/data/useDays';
import { useToday } from '@/hooks/useClock';
import { useOngoing } from '@/hooks/useOngoing';
import { TOAST_ROOM, useRevealSaved } from '@/hooks/useRevealSaved';
import { usePullToSync } from '@/hooks/useStepImport';
import { dayRange } from '@/lib/days';
import { emptyDay } from '@/lib/diary/day';
import { rowsOfDay } from '@/lib/diary/rows';
import { SleepAndSteps } from './SleepAndSteps';
import { SymptomStatus } from './SymptomStatus';

/** Everything that one day holds: how the person is, their steps and sleep, and its entries. */
export function DayContents({ day }) {
	const isToday = day === useToday();
	const [from, to] = withWeekBefore(day);
	const query = useDays(from, to);
	const ongoing = useOngoing();

	if (query.isError) return <ReadError query={query} />;
	if (!query.data || !ongoing) return <View className="flex-1" />;

	const days = dayRange(from, to).map(
		(date) => query.data.find((found) => found.day === date) ?? emptyDay(date),
	);
	return <LoadedDay days={days} ongoing={isToday ? ongoing : []} isToday={isToday} />;
}

function emptyTitle(isToday, ongoing) {
	if (!isToday) return 'Nothing logged on this day';
	return ongoing.length > 0 ? 'Nothing else logged today' : 'Nothing logged today';
}

/** The last of eight days. */
function LoadedDay({ days, ongoing, isToday }) {
	const pull = usePullToSync();
	const { muted, accent, card } = useColors();
	const day = days.at(-1);
	const rows = rowsOfDay(day);
	const { scrollerRef, onScroll, rowRef } = useRevealSaved(rows);

	return (
		<ScrollView
			ref={scrollerRef}
			className="flex-1"
			contentContainerClassName="grow gap-2 px-4"
			refreshControl={
				<RefreshControl
					{...pull}
					tintColor={muted}
					colors={[accent]}
					progressBackgroundColor={card}
				/>
			}
			scrollEventThrottle={16}
			onScroll={onScroll}
		>
			{isToday && <RecoveryNotice />}
			<SymptomStatus ongoing={ongoing} day={day} weekBefore={days.slice(0, -1)} isToday={isToday} />
			<SleepAndSteps week={days.slice(1)} isToday={isToday} />
			{day.damaged && <DamageNotice />}
			{rows.length > 0 && (
				<Card>
					{rows.map((row, index) => (
						<View key={row.id} ref={rowRef(row.id)} collapsable={false}>
							<EntryRow {...row} className={index ? 'border-t border-line px-3' : 'px-3'} />
						</View>
					))}
				</Card>
			)}
			{rows.length === 0 && !day.damaged && (
				<EmptyState title={emptyTitle(isToday, ongoing)} detail="Log with the buttons below." />
			)}
			<AfterFirstFrame>{isToday && ongoing.length === 0 && <BackupOffer />}</AfterFirstFrame>
			<View style={{ height: rows.length > 0 ? TOAST_ROOM : 0 }} />
		</ScrollView>
	);
}
