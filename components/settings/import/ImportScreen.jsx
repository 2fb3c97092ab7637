import { View } from 'react-native';
import { chooseCsv, undoImport } from '@/actions/csvImport';
import { ErrorText } from '@/components/ui/Announcement';
import { Button } from '@/components/ui/Button';
import { EmptyScreen } from '@/components/ui/EmptyState';
import { Progress } from '@/components/ui/Progress';
import { SheetFooter } from '@/components/ui/Sheet';
import { useImport } from '@/hooks/useImport';
import { SettingsPage } from '../SettingsPage';
import { Imported, Undone } from './Outcome';
import { Preview } from './Preview';

function Invitation() {
	return (
		<>
			<EmptyScreen
				icon="download-outline"
				title="Bring your history"
				detail="Choose a spreadsheet saved as CSV, or an export from Bearable, Migraine Buddy, Daylio, Visible, Sleep Cycle, Fitbit, Oura or this app. You see a preview first, and nothing leaves this device."
			/>
			<SheetFooter>
				<Button label="Choose a file" onPress={chooseCsv} />
			</SheetFooter>
		</>
	);
}

function Waiting({ file }) {
	const job = useImport('job');
	const error = useImport('error');
	const isUndoable = useImport('undoable').includes(file);
	return (
		<>
			<EmptyScreen icon={error ? 'alert-circle-outline' : 'document-outline'} title={file.name}>
				<View className="self-stretch">
					{job && <Progress label={job.label} progress={job.progress} />}
					<ErrorText className="text-center text-base text-ink">{error}</ErrorText>
				</View>
			</EmptyScreen>
			{error && (
				<SheetFooter>
					{isUndoable ? (
						<Button label="Undo import" onPress={undoImport} />
					) : (
						<Button label="Choose another file" onPress={chooseCsv} />
					)}
				</SheetFooter>
			)}
		</>
	);
}

function Stage() {
	const file = useImport('file');
	const plan = useImport('plan');
	const outcome = useImport('outcome');
	if (!file) return <Invitation />;
	if (plan) return <Preview file={file} plan={plan} />;
	if (outcome?.additions) return <Imported file={file} additions={outcome.additions} />;
	if (outcome) return <Undone file={file} removedCount={outcome.removedCount} />;
	return <Waiting file={file} />;
}

export function ImportScreen() {
	return (
		<SettingsPage title="Import">
			<Stage />
		</SettingsPage>
	);
}
