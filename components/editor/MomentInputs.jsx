import { View } from 'react-native';
import { DateTimeInput } from '@/components/ui/DateTimeInput';
import { Hint } from '@/components/ui/Hint';
import { useUses24Hours } from '@/hooks/useClock';
import { classNames } from '@/lib/classNames';
import { clockOf, dayOf } from '@/lib/days';
import { wasSkipped } from '@/lib/drafts/momentDraft';
import { formatClock, formatTime } from '@/lib/format';

/**
 * The date and time of `{ instant, clock }`. While `instant` is null, only `day` is known. Given a
 * `shortDay`, they shrink to two words, and call `onOpen` when one is touched.
 */
export function MomentInputs({
	moment,
	day = null,
	dateLabel,
	timeLabel,
	shortDay,
	onOpen,
	onDay,
	onClock,
}) {
	const uses24Hours = useUses24Hours();
	const { instant, clock } = moment;
	// Wide enough for any date, so that what is beside them stays put under a finger.
	const shortWidth = uses24Hours ? 'min-w-[6.2rem]' : 'min-w-[7.8rem]';
	return (
		<>
			<View
				className={classNames('flex-row flex-wrap', shortDay ? ['gap-0.5', shortWidth] : 'gap-2')}
			>
				<DateTimeInput
					mode="date"
					label={dateLabel}
					value={instant === null ? day : dayOf(instant)}
					shortText={shortDay}
					onOpen={onOpen}
					onChange={onDay}
				/>
				<DateTimeInput
					mode="time"
					label={timeLabel}
					value={instant === null ? null : clockOf(instant)}
					uses24Hours={uses24Hours}
					shortText={shortDay && formatTime(instant, uses24Hours)}
					onOpen={onOpen}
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
