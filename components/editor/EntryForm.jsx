import { useState } from 'react';
import { recordEntries, removeEntries } from '@/actions/entries';
import { LogAgainNow } from '@/components/diary/LogAgainNow';
import { Button } from '@/components/ui/Button';
import { NoticeBar } from '@/components/ui/NoticeBar';
import { useDiscardGuard } from '@/hooks/editor/useDiscardGuard';
import { useDraftForm } from '@/hooks/editor/useDraftForm';
import { useSheetWrite } from '@/hooks/editor/useSheetWrite';
import { useToday, useUses24Hours } from '@/hooks/useClock';
import { titleOf } from '@/lib/diary/describe';
import { isFineDayMark } from '@/lib/diary/symptoms';
import { draftSchema } from '@/lib/drafts/draftSchema';
import { newDraft, savesTheSame } from '@/lib/drafts/entryDraft';
import { withoutBlank } from '@/lib/drafts/itemDraft';
import { momentAt } from '@/lib/drafts/momentDraft';
import { formatMoment } from '@/lib/format';
import { CategoryField, DroppedValues } from './CategoryField';
import { EditorFrame } from './EditorFrame';
import { EntryFields } from './EntryFields';
import { PickedSummary } from './OtherItems';
import { DroppedRatings } from './Ratings';

/**
 * Adds entries, or edits what is `stored`: one entry, or the pieces of one episode. `day` is the
 * earlier day that the user came from, if any.
 */
export function EntryForm({ stored, initial, day }) {
	const [existing] = stored;
	const today = useToday();
	const uses24Hours = useUses24Hours();
	const form = useDraftForm(initial, () => draftSchema(existing, Date.now));
	const { draft, change } = form;
	const hasChanges = !savesTheSame(draft, form.initial);
	const guard = useDiscardGuard(hasChanges);
	const { failure, writeAndLeave, writeAndStay } = useSheetWrite(guard.leave);
	const [lastSaved, setLastSaved] = useState(null);
	const [round, setRound] = useState(0);
	// The form that follows "Save and add another" is not an entry until something is put in it.
	const hasNothingToSave = !hasChanges && (round > 0 || Boolean(existing));

	function submit(write) {
		change(withoutBlank(draft));
		const options = { stored, expectedDay: day, isUp: draft.sleep?.isUp };
		return form.handleSubmit(({ entries }) => write(() => recordEntries(entries, options)))();
	}

	const save = () =>
		hasNothingToSave ? writeAndLeave(async () => lastSaved) : submit(writeAndLeave);

	function startNext(notice) {
		setLastSaved(notice);
		setRound(round + 1);
		form.reset(newDraft(draft.category, momentAt(draft.when.instant)));
	}
	const saveAndAddAnother = () => submit((record) => writeAndStay(record, startNext));

	const undoSave = (undo) => writeAndStay(undo, () => setLastSaved({ text: 'Undone' }));

	const storedAt = existing && formatMoment(existing.occurredAt, today, uses24Hours);
	const deletion = existing && {
		subject: titleOf(existing),
		detail: stored.length > 1 ? `The whole episode, from ${storedAt}` : storedAt,
		run: () => writeAndLeave(() => removeEntries(stored)),
	};

	return (
		<EditorFrame
			guard={guard}
			failure={failure}
			attempt={form.submitCount}
			deletion={deletion}
			aboveSave={
				<>
					{existing && <DroppedValues draft={draft} storedCategory={existing.category} />}
					<DroppedRatings draft={draft} />
					<PickedSummary draft={draft} />
					{lastSaved && !hasChanges && (
						<NoticeBar
							text={lastSaved.text}
							onUndo={lastSaved.undo && (() => undoSave(lastSaved.undo))}
						/>
					)}
				</>
			}
			round={round}
			onSave={save}
		>
			<EntryFields
				key={round}
				draft={draft}
				formErrors={form.errors}
				existing={existing}
				onChange={change}
			>
				{stored.length === 1 && !draft.sleep && <CategoryField draft={draft} onChange={change} />}
				{!existing && !draft.sleep && (
					<Button
						label="Save and add another"
						variant="secondary"
						onPress={hasNothingToSave ? undefined : saveAndAddAnother}
					/>
				)}
				{existing?.name && !isFineDayMark(existing) && !hasChanges && (
					<LogAgainNow entry={existing} write={writeAndLeave} />
				)}
			</EntryFields>
		</EditorFrame>
	);
}
