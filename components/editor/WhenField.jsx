import { Chip, ChipWrap } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { HOUR, MINUTE } from '@/constants/time';
import { useToday } from '@/hooks/useClock';
import { dayOf, shiftDay } from '@/lib/days';
import { momentAt, withClock, withDay } from '@/lib/drafts/momentDraft';
import { formatDay } from '@/lib/format';
import { MomentInputs } from './MomentInputs';

const CHOICES = [
	{ label: 'Now', choose: (_when, now) => momentAt(now) },
	{
		label: '−15 min',
		spoken: '15 minutes earlier',
		choose: (when) => momentAt(when.instant - 15 * MINUTE),
	},
	{ label: '−1 h', spoken: '1 hour earlier', choose: (when) => momentAt(when.instant - HOUR) },
	{ label: 'Yesterday', choose: (when, now) => withDay(when, shiftDay(dayOf(now), -1)) },
];

export function WhenField({ draft: { when }, errors, onChange }) {
	const today = useToday();
	const choices = (
		<ChipWrap label="Quick times">
			{CHOICES.map(({ label, spoken, choose }) => (
				<Chip
					key={label}
					label={label}
					aria-label={spoken}
					className="grow px-2"
					onPress={() => onChange({ when: choose(when, Date.now()) })}
				/>
			))}
		</ChipWrap>
	);
	return (
		<Field
			label={formatDay(dayOf(when.instant), today)}
			error={errors.occurredAt?.message}
			below={choices}
		>
			<MomentInputs
				moment={when}
				dateLabel="Date"
				timeLabel="Time"
				onDay={(day) => onChange({ when: withDay(when, day) })}
				onClock={(clock) => onChange({ when: withClock(when, clock, Date.now()) })}
			/>
		</Field>
	);
}
