import { useState } from 'react';
import { eraseEverything } from '@/actions/erase';
import { closeSheet } from '@/actions/navigation';
import { ErrorText } from '@/components/ui/Announcement';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/Field';
import { FormScroll } from '@/components/ui/FormScroll';
import { Sheet, SheetFooter } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useBackupStatus } from '@/hooks/data/useBackupStatus';
import { useSheetWrite } from '@/hooks/editor/useSheetWrite';
import { BackupStatus } from './BackupStatus';

const WORD = 'DELETE';
const BLOCKED =
	'Not deleted yet: another tab or window has the diary open. Close it, and the deletion will finish.';

export function DeleteAllSheet() {
	const { failure, writeAndLeave } = useSheetWrite(closeSheet);
	const status = useBackupStatus();
	const [typed, setTyped] = useState('');
	const [attempt, setAttempt] = useState(0);
	const [isBlocked, setIsBlocked] = useState(false);
	const isConfirmed = typed.trim() === WORD;

	function erase() {
		setAttempt(attempt + 1);
		if (isConfirmed) writeAndLeave(() => eraseEverything(() => setIsBlocked(true)));
	}

	return (
		<Sheet title="Delete all data" onClose={closeSheet}>
			<FormScroll attempt={attempt}>
				<Text>
					This erases every entry, step count and analysis on this device, and resets the settings.
					It cannot be undone. Files that you have already saved or shared are not touched.
				</Text>
				<Card className="px-4 py-3">
					<BackupStatus status={status} />
				</Card>
				<TextField
					label={`Type ${WORD} to confirm`}
					autoCapitalize="characters"
					autoCorrect={false}
					value={typed}
					error={attempt > 0 && !isConfirmed && `Type ${WORD}, in capitals, to go on`}
					onChangeText={setTyped}
				/>
			</FormScroll>
			<SheetFooter>
				<ErrorText>{failure ?? (isBlocked && BLOCKED)}</ErrorText>
				<Button label="Delete everything" variant="destructive" onPress={erase} />
			</SheetFooter>
		</Sheet>
	);
}
