import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { HOUR, MINUTE } from '@/constants/time';
import { useToday } from '@/hooks/useClock';
import { dayOf, shiftDay } from '@/lib/days';
import { withStart } from '@/lib/drafts/lengthDraft';
import { momentAt, withClock, withDay } from '@/lib/drafts/momentDraft';
import { formatDay, formatDayAs } from '@/lib/format';
import { MomentInputs } from './MomentInputs';

const EARLIER = [
	{
		label: '−15 min',
		spoken: '15 minutes earlier',
		choose: (when) => momentAt(when.instant - 15 * MINUTE),
	},
	{ label: '−1 h', spoken: '1 hour earlier', choose: (when) => momentAt(when.instant - HOUR) },
	{ label: 'Yesterday', choose: (when, now) => withDay(when, shiftDay(dayOf(now), -1)) },
];
const NOW = { label: 'Now', choose: (_when, now) => momentAt(now) };

/** Today's time is one line until it is touched. Any other day is spelt out from the start. */
export function WhenField({ draft, errors, onChange }) {
	const { when } = draft;
	const day = dayOf(when.instant);
	const today = useToday();
	const [isCompact, setIsCompact] = useState(day === today);
	const move = (choose) => onChange(withStart(draft, choose(when, Date.now())));
	const shortDay = day === today ? 'Today' : formatDayAs(day, 'd MMM');

	return (
		<Field label={!isCompact && formatDay(day, today)} error={errors.occurredAt?.message}>
			<View className={isCompact ? 'flex-row flex-wrap' : 'gap-2'}>
				<MomentInputs
					moment={when}
					dateLabel="Date"
					timeLabel="Time"
					shortDay={isCompact ? shortDay : undefined}
					onOpen={() => setIsCompact(false)}
					onDay={(chosen) => move((moment) => withDay(moment, chosen))}
					onClock={(clock) => move((moment, now) => withClock(moment, clock, now))}
				/>
				<View
					role="group"
					aria-label="Quick times"
					className="max-w-full grow flex-row flex-wrap gap-[1px] overflow-hidden rounded-card"
				>
					{(isCompact ? EARLIER : [NOW, ...EARLIER]).map(({ label, spoken, choose }) => (
						<Chip
							key={label}
							label={label}
							aria-label={spoken}
							className="grow rounded-none px-1"
							onPress={() => move(choose)}
						/>
					))}
				</View>
			</View>
		</Field>
	);
}
