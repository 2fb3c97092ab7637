import { putOffBackup, saveBackupJob } from '@/actions/backups';
import { chooseBackupFolderJob, stopDailyBackup } from '@/actions/dailyBackup';
import { JobStatus } from '@/components/ui/JobStatus';
import { Text } from '@/components/ui/Text';
import { useIsBackupOfferDue } from '@/hooks/data/useBackupStatus';
import { useSettings } from '@/hooks/data/useSettings';
import { useToday } from '@/hooks/useClock';
import { useJob } from '@/hooks/useJob';
import { describeLastBackup, describeStoppedBackups } from '@/lib/files/safetyWords';
import { QuietNotice } from './QuietNotice';

/** Offers a backup when one is overdue, or says that the daily ones have stopped. */
export function BackupOffer() {
	const { dailyBackup, lastBackupAt } = useSettings().data;
	const isDue = useIsBackupOfferDue();
	const today = useToday();
	const job = useJob();

	if (job.isRunning || job.text) {
		return (
			<QuietNotice icon="save-outline" choices={job.isRunning ? {} : { OK: job.clear }}>
				<JobStatus job={job} />
			</QuietNotice>
		);
	}
	if (dailyBackup?.failedOn) {
		const choices = {
			'Turn off': stopDailyBackup,
			'Choose folder': () => job.run(chooseBackupFolderJob),
		};
		return (
			<QuietNotice icon="alert-circle-outline" tint="caution" choices={choices}>
				<Text className="text-sm">
					{`${describeStoppedBackups(dailyBackup)} ${describeLastBackup(lastBackupAt, today)}`}
				</Text>
				<JobStatus job={job} />
			</QuietNotice>
		);
	}
	if (!isDue) return null;
	const choices = { 'Not now': putOffBackup, 'Save a backup': () => job.run(saveBackupJob) };
	return (
		<QuietNotice icon="save-outline" choices={choices}>
			<Text variant="secondary">
				{`Only a backup survives losing this device. ${describeLastBackup(lastBackupAt, today)}`}
			</Text>
			<JobStatus job={job} />
		</QuietNotice>
	);
}
