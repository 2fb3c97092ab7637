import { View } from 'react-native';
import { DateTimeInput } from '@/components/ui/DateTimeInput';
import { Hint } from '@/components/ui/Hint';
import { useUses24Hours } from '@/hooks/useClock';
import { clockOf, dayOf } from '@/lib/days';
import { wasSkipped } from '@/lib/drafts/momentDraft';
import { formatClock, formatTime } from '@/lib/format';

/** The date and time of `{ instant, clock }`. While `instant` is null, only `day` is known. */
export function MomentInputs({ moment, day = null, dateLabel, timeLabel, onDay, onClock }) {
	const uses24Hours = useUses24Hours();
	const { instant, clock } = moment;
	return (
		<>
			<View className="flex-row flex-wrap gap-2">
				<DateTimeInput
					mode="date"
					label={dateLabel}
					value={instant === null ? day : dayOf(instant)}
					onChange={onDay}
				/>
				<DateTimeInput
					mode="time"
					label={timeLabel}
					value={instant === null ? null : clockOf(instant)}
					uses24Hours={uses24Hours}
					onChange={onClock}
				/>
			</View>
			{wasSkipped(moment) && (
				<Hint>
					{`The clocks skipped ${formatClock(clock, uses24Hours)} on this date, so it is moved to ${formatTime(instant, uses24Hours)}.`}
				</Hint>
			)}
		</>
	);
}
