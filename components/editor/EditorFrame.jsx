import { useState } from 'react';
import { TapShield } from '@/components/shell/TapShield';
import { ErrorText } from '@/components/ui/Announcement';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FormScroll } from '@/components/ui/FormScroll';
import { SheetFooter } from '@/components/ui/Sheet';

/**
 * What every editing sheet has around its fields: Save, and the questions before a delete or before
 * changes are lost. `exit` is from useSheetExit; `deletion` is `{ subject, write }` if there is one.
 */
export function EditorFrame({ exit, attempt, round, deletion, aboveSave, onSave, children }) {
	const [isDeleting, setIsDeleting] = useState(false);

	function confirmDelete(write) {
		setIsDeleting(false);
		exit.writeAndLeave(write);
	}

	return (
		<>
			<FormScroll attempt={attempt} round={round}>
				{children}
				{deletion && (
					<Button
						label="Delete"
						icon="trash-outline"
						variant="warning"
						onPress={() => setIsDeleting(true)}
					/>
				)}
			</FormScroll>
			<SheetFooter>
				{aboveSave}
				<ErrorText>{exit.failure}</ErrorText>
				<Button label="Save" onPress={onSave} />
			</SheetFooter>
			<TapShield />
			{isDeleting && deletion && (
				<ConfirmDialog
					title={`Delete ${deletion.subject}?`}
					message={deletion.detail}
					confirmLabel="Delete"
					onConfirm={() => confirmDelete(deletion.write)}
					onCancel={() => setIsDeleting(false)}
				/>
			)}
			{exit.isAsking && (
				<ConfirmDialog
					title="Discard your changes?"
					message="What you entered has not been saved."
					confirmLabel="Discard"
					cancelLabel="Keep editing"
					onConfirm={exit.discard}
					onCancel={exit.stay}
				/>
			)}
		</>
	);
}
