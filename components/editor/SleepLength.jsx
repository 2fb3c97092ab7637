import { View } from 'react-native';
import { CategoryIcon } from '@/components/diary/CategoryIcon';
import { AfterFirstFrame } from '@/components/ui/AfterFirstFrame';
import { Hint } from '@/components/ui/Hint';
import { Text } from '@/components/ui/Text';
import { MINUTE } from '@/constants/time';
import { useDays } from '@/hooks/data/useDays';
import { useUses24Hours } from '@/hooks/useClock';
import { clockShift, dayOf, shiftDay } from '@/lib/days';
import { sleepTimesText } from '@/lib/diary/describe';
import { coveredHours, isSleep, spanOf, spansOverlap } from '@/lib/diary/sleep';
import { draftSpan } from '@/lib/drafts/sleepDraft';
import { formatHours, formatMinutes } from '@/lib/words';

function ClockChange({ span }) {
	const shift = clockShift(span.start, span.end) / MINUTE;
	if (shift === 0) return null;
	return (
		<Hint>
			{`The clocks went ${shift > 0 ? 'forward' : 'back'} ${formatMinutes(Math.abs(shift))} during this sleep. This is the time that really passed.`}
		</Hint>
	);
}

function Overlap({ span, ownId }) {
	const uses24Hours = useUses24Hours();
	const wakeDay = dayOf(span.end);
	const other = useDays(shiftDay(wakeDay, -1), shiftDay(wakeDay, 1))
		.data?.flatMap(({ entries }) => entries)
		.find((entry) => isSleep(entry) && entry.id !== ownId && spansOverlap(spanOf(entry), span));
	if (!other) return null;
	return (
		<Hint>{`This overlaps another sleep, ${sleepTimesText(other, uses24Hours)}. You can still save it.`}</Hint>
	);
}

/** How long the drafted sleep is, and anything surprising about that. */
export function SleepLength({ sleep, ownId }) {
	const span = draftSpan(sleep);
	if (span.end === null)
		return <Hint>It is a while since you went to bed. When did you wake up?</Hint>;
	const hasLength = span.end > span.start;
	return (
		<View className="gap-2">
			<View aria-live="polite" className="flex-row flex-wrap items-center justify-center gap-x-2">
				<CategoryIcon category="sleep" />
				<Text variant="figure">{hasLength ? formatHours(coveredHours([span])) : '–'}</Text>
				{hasLength && (
					<Text className="text-muted">
						{formatMinutes(Math.round((span.end - span.start) / MINUTE))}
					</Text>
				)}
			</View>
			{sleep.usuallyBroken && (
				<Hint>
					Your usual night is broken. Save each part by itself to leave out the time awake.
				</Hint>
			)}
			{hasLength && <ClockChange span={span} />}
			<AfterFirstFrame>{hasLength && <Overlap span={span} ownId={ownId} />}</AfterFirstFrame>
		</View>
	);
}
