import { TABULAR, Text } from '@/components/ui/Text';
import { LIMITS } from '@/constants/limits';
import { classNames } from '@/lib/classNames';
import { severityOf } from '@/lib/diary/symptoms';

const RAMP = {
	mild: { fill: 'bg-mild', text: 'text-on-mild' },
	moderate: { fill: 'bg-moderate', text: 'text-on-moderate' },
	severe: { fill: 'bg-severe', text: 'text-on-severe' },
};
const NONE = { fill: 'bg-line', text: 'text-ink' };

/** The `fill` and `text` classes of the severity ramp for an intensity from 0 to 10. */
export const severityClasses = (intensity) => (intensity ? RAMP[severityOf(intensity)] : NONE);

export function SeverityBadge({ intensity }) {
	const { fill, text } = severityClasses(intensity);
	return (
		<Text
			variant="label"
			style={TABULAR}
			className={classNames('overflow-hidden rounded-full px-2 py-0.5', fill, text)}
		>
			{`${intensity}/${LIMITS.intensity}`}
		</Text>
	);
}
