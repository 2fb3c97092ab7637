import { useState } from 'react';
import { recordEntries, recordRepeats, removeEntry } from '@/actions/entries';
import { replaceWithRepeat } from '@/actions/navigation';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/Field';
import { NoticeBar } from '@/components/ui/NoticeBar';
import { hasField } from '@/constants/categories';
import { useDiscardGuard } from '@/hooks/editor/useDiscardGuard';
import { useDraftForm } from '@/hooks/editor/useDraftForm';
import { useSheetWrite } from '@/hooks/editor/useSheetWrite';
import { useToday, useUses24Hours } from '@/hooks/useClock';
import { titleOf } from '@/lib/diary/describe';
import { isSymptom } from '@/lib/diary/symptoms';
import { draftSchema, fieldSetsOf, newDraft } from '@/lib/drafts/entryDraft';
import { formatMoment } from '@/lib/format';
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
	const form = useDraftForm(initial, draftSchema(existing, Date.now));
	const { draft, change } = form;
	const hasChanges = !savesTheSame(draft, form.initial);
	const guard = useDiscardGuard(hasChanges);
	const { failure, writeAndLeave, writeAndStay } = useSheetWrite(guard.leave);
	const [lastSaved, setLastSaved] = useState(null);
	const [round, setRound] = useState(0);
	// The form that follows "Save and add another" is not an entry until something is put in it.
	const isBlankNext = round > 0 && !hasChanges;
	const [errors = {}, ...otherErrors] = form.errors.entries ?? [];

	const record = (entries) => recordEntries(entries, { existing, expectedDay: day });
	const saveAs = (reshape) =>
		form.handleSubmit(({ entries }) => writeAndLeave(() => record(reshape(entries))));

	const saveAndAddAnother = form.handleSubmit(({ entries }) =>
		writeAndStay(
			() => record(entries),
			(notice) => {
				setLastSaved(notice);
				setRound(round + 1);
				form.reset(newDraft(draft.category, draft.when));
			},
		),
	);

	const undoSave = (undo) => writeAndStay(undo, () => setLastSaved({ text: 'Undone' }));

	// A symptom needs a fresh intensity, so it gets an editor of its own.
	const logAgainNow = () =>
		isSymptom(existing)
			? replaceWithRepeat(existing)
			: writeAndLeave(() => recordRepeats([existing]));

	const deletion = existing && {
		subject: titleOf(existing),
		detail: formatMoment(existing.occurredAt, today, uses24Hours),
		run: () => writeAndLeave(() => removeEntry(existing)),
	};
	const fields = { draft, errors, onChange: change };

	return (
		<EditorFrame
			guard={guard}
			failure={failure}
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
				isBlankNext ? () => writeAndLeave(async () => lastSaved) : saveAs((entries) => entries)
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
