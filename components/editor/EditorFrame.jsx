import { useState } from 'react';
import { AfterFirstFrame } from '@/components/ui/AfterFirstFrame';
import { ErrorText } from '@/components/ui/Announcement';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FormScroll } from '@/components/ui/FormScroll';
import { SheetFooter } from '@/components/ui/Sheet';

/**
 * What every editing sheet has around its fields: Save, and the questions before a delete or before
 * changes are lost. `guard` is from useDiscardGuard; `deletion`, if any, is `{ subject, detail, run }`.
 */
export function EditorFrame({
	guard,
	failure,
	attempt,
	round,
	deletion,
	aboveSave,
	onSave,
	children,
}) {
	const [isDeleting, setIsDeleting] = useState(false);

	function confirmDelete(run) {
		setIsDeleting(false);
		run();
	}

	return (
		<>
			<FormScroll attempt={attempt} round={round}>
				{children}
				{deletion && (
					<AfterFirstFrame>
						<Button
							label="Delete"
							icon="trash-outline"
							variant="warning"
							onPress={() => setIsDeleting(true)}
						/>
					</AfterFirstFrame>
				)}
			</FormScroll>
			<SheetFooter>
				{aboveSave}
				<ErrorText>{failure}</ErrorText>
				<Button label="Save" onPress={onSave} />
			</SheetFooter>
			{isDeleting && deletion && (
				<ConfirmDialog
					title={`Delete ${deletion.subject}?`}
					message={deletion.detail}
					confirmLabel="Delete"
					onConfirm={() => confirmDelete(deletion.run)}
					onCancel={() => setIsDeleting(false)}
				/>
			)}
			{guard.isAsking && (
				<ConfirmDialog
					title="Discard your changes?"
					message="What you entered has not been saved."
					confirmLabel="Discard"
					cancelLabel="Keep editing"
					onConfirm={guard.discard}
					onCancel={guard.stay}
				/>
			)}
		</>
	);
}
