import { Chip, ChipStrip } from '@/components/ui/Chip';
import { Field, TextField } from '@/components/ui/Field';
import { fieldLabel } from '@/constants/categories';
import { useNow, useToday, useUses24Hours } from '@/hooks/useClock';
import { clockOf, dayOf, movedTo } from '@/lib/days';
import { couldEndNow, minutesSince } from '@/lib/diary/episodes';
import { typeDetail } from '@/lib/drafts/itemDraft';
import { draftEnd, withEnd } from '@/lib/drafts/lengthDraft';
import { momentAt } from '@/lib/drafts/momentDraft';
import { formatDate, formatTime } from '@/lib/format';
import { formatMinutes } from '@/lib/words';
import { MomentInputs } from './MomentInputs';
import { detailTitle } from './OtherItems';

const USUAL_MINUTES = [5, 15, 30, 45, 60, 120, 240];

function EndedNow({ draft, onChange }) {
	const now = useNow();
	const endNow = () => onChange(withEnd(draft, Date.now()));
	if (!couldEndNow(draft.when.instant, now)) return null;
	return <Chip label="Ended now" icon="stop-circle-outline" onPress={endNow} />;
}

/** ", until 14:30", with the date when that is not the start's. */
function useUntilText(start, end) {
	const today = useToday();
	const uses24Hours = useUses24Hours();
	if (end === null) return '';
	const date = dayOf(end) === dayOf(start) ? '' : `${formatDate(dayOf(end), today)}, `;
	return `, until ${date}${formatTime(end, uses24Hours)}`;
}

/** A length, typed or tapped. For a stored entry it can also be given by its end. */
export function DurationField({ draft, errors, existing, onChange }) {
	const end = draftEnd(draft);
	const minutes = end === null ? null : minutesSince(draft.when.instant, end);
	const shownEnd = draft.endedAt ?? end;
	const isOneOfSeveral = draft.category === 'activity' && draft.others.length > 0;
	const subject = isOneOfSeveral ? detailTitle(draft, true) : 'Duration';
	const until = useUntilText(draft.when.instant, existing ? null : end);
	const type = (text) => onChange(typeDetail(draft, 'durationMin', text));
	const moveEnd = (day, clock) => onChange(withEnd(draft, movedTo(shownEnd, day, clock)));

	const choices = (
		<ChipStrip label="Usual lengths">
			{existing && <EndedNow draft={draft} onChange={onChange} />}
			{USUAL_MINUTES.map((usual) => (
				<Chip
					key={usual}
					label={formatMinutes(usual)}
					selected={usual === minutes}
					onPress={() => type(usual === minutes ? '' : String(usual))}
				/>
			))}
		</ChipStrip>
	);
	return (
		<>
			<TextField
				title={minutes === null ? subject : `${subject}: ${formatMinutes(minutes)}${until}`}
				error={errors.durationMin?.message}
				below={choices}
				label={fieldLabel(draft.category, 'durationMin')}
				placeholder="Minutes, or 1h30"
				autoCapitalize="none"
				autoCorrect={false}
				keyboardType="numbers-and-punctuation"
				value={draft.durationMin}
				onChangeText={type}
			/>
			{existing && shownEnd !== null && (
				<Field label="Ends">
					<MomentInputs
						moment={momentAt(shownEnd)}
						dateLabel="Ends on"
						timeLabel="Ends at"
						onDay={(day) => moveEnd(day, clockOf(shownEnd))}
						onClock={(clock) => moveEnd(dayOf(shownEnd), clock)}
					/>
				</Field>
			)}
		</>
	);
}
