import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/Field';
import { NoticeBar } from '@/components/ui/NoticeBar';
import { hasField } from '@/constants/categories';
import { recordEntries, recordRepeats, removeEntry } from '@/hooks/entryActions';
import { replaceWithRepeat } from '@/hooks/navigation';
import { useToday, useUses24Hours } from '@/hooks/useClock';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useSheetExit } from '@/hooks/useSheetExit';
import { titleOf } from '@/lib/describe';
import { draftSchema, fieldSetsOf, newDraft } from '@/lib/entryDraft';
import { formatMoment } from '@/lib/format';
import { isSymptom } from '@/lib/pain';
import { CategoryField, DroppedValues } from './CategoryField';
import { DetailFields } from './DetailFields';
import { EditorFrame } from './EditorFrame';
import { EndedNow } from './EndedNow';
import { NameField } from './NameField';
import { OtherItems, PickedSummary } from './OtherItems';
import { SleepFields } from './SleepFields';
import { WhenField } from './WhenField';

const savesTheSame = (a, b) => JSON.stringify(fieldSetsOf(a)) === JSON.stringify(fieldSetsOf(b));

/** Adds entries, or edits `existing`. `day` is the day that the user came from. */
export function EntryForm({ existing, initial, day }) {
	const today = useToday();
	const uses24Hours = useUses24Hours();
	const form = useDraftForm(initial, draftSchema(existing));
	const { draft, change } = form;
	const hasChanges = !savesTheSame(draft, form.initial);
	const exit = useSheetExit(hasChanges);
	const [lastSaved, setLastSaved] = useState(null);
	const [round, setRound] = useState(0);
	// The form that follows "Save and add another" is not an entry until something is put in it.
	const isBlankNext = round > 0 && !hasChanges;
	const [errors = {}, ...otherErrors] = form.errors.entries ?? [];

	const record = (entries) => recordEntries(entries, { existing, expectedDay: day });
	const saveAs = (reshape) =>
		form.handleSubmit(({ entries }) => exit.writeAndLeave(() => record(reshape(entries))));

	const saveAndAddAnother = form.handleSubmit(({ entries }) =>
		exit.writeAndStay(
			() => record(entries),
			(notice) => {
				setLastSaved(notice);
				setRound(round + 1);
				form.reset(newDraft(draft.category, draft.when));
			},
		),
	);

	const undoSave = (undo) => exit.writeAndStay(undo, () => setLastSaved({ text: 'Undone' }));

	// A symptom needs a fresh intensity, so it gets an editor of its own.
	const logAgainNow = () =>
		isSymptom(existing)
			? replaceWithRepeat(existing)
			: exit.writeAndLeave(() => recordRepeats([existing]));

	const deletion = existing && {
		subject: titleOf(existing),
		detail: formatMoment(existing.occurredAt, today, uses24Hours),
		write: () => removeEntry(existing),
	};
	const fields = { draft, errors, onChange: change };

	return (
		<EditorFrame
			exit={exit}
			attempt={form.submitCount}
			deletion={deletion}
			aboveSave={
				<>
					{existing && <DroppedValues draft={draft} storedCategory={existing.category} />}
					{(draft.nameIsPicked || draft.others.length > 0) && <PickedSummary draft={draft} />}
					{lastSaved && !hasChanges && (
						<NoticeBar
							text={lastSaved.text}
							onUndo={lastSaved.undo && (() => undoSave(lastSaved.undo))}
						/>
					)}
				</>
			}
			round={round}
			onSave={
				isBlankNext ? () => exit.writeAndLeave(async () => lastSaved) : saveAs((entries) => entries)
			}
		>
			{draft.sleep ? <SleepFields {...fields} existing={existing} /> : <WhenField {...fields} />}
			{existing && <EndedNow {...fields} saveAs={saveAs} />}
			{hasField(draft.category, 'name') && <NameField key={round} {...fields} isNew={!existing} />}
			<DetailFields {...fields} />
			<OtherItems others={draft.others} errors={otherErrors} onChange={change} />
			<TextField
				label="Note"
				multiline
				textAlignVertical="top"
				className="min-h-20"
				value={draft.note}
				error={errors.note?.message}
				onChangeText={(note) => change({ note })}
			/>
			{existing && !draft.sleep && <CategoryField draft={draft} onChange={change} />}
			{!existing && !draft.sleep && (
				<Button
					label="Save and add another"
					variant="secondary"
					onPress={isBlankNext ? undefined : saveAndAddAnother}
				/>
			)}
			{existing?.name && !hasChanges && (
				<Button
					label="Log again now"
					icon="repeat-outline"
					variant="secondary"
					onPress={logAgainNow}
				/>
			)}
		</EditorFrame>
	);
}
