import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { describeLastBackup, describeNewerEntries } from '@/lib/files/safetyWords';

/** Two lines from useBackupStatus. The second holds its place while the entries are counted. */
export function BackupStatus({ status: { lastBackupAt, count } }) {
	const today = useToday();
	return (
		<>
			<Text className="text-sm">{describeLastBackup(lastBackupAt, today)}</Text>
			<Text variant="secondary">
				{count === undefined ? 'Counting entries…' : describeNewerEntries(lastBackupAt, count)}
			</Text>
		</>
	);
}
