import { CAN_BACK_UP_DAILY, chooseBackupFolderJob, stopDailyBackup } from '@/actions/dailyBackup';
import { useSettings } from '@/hooks/data/useSettings';
import { describeStoppedBackups } from '@/lib/files/safetyWords';
import { SwitchCard } from './SwitchCard';

function stateOf(dailyBackup) {
	if (!dailyBackup) return { text: 'Choose a folder, and it gets a backup on each day of use.' };
	if (dailyBackup.failedOn) {
		return { text: describeStoppedBackups(dailyBackup), wayOut: 'Choose folder' };
	}
	return {
		text: `“${dailyBackup.folder.name}” gets a backup on each day of use. The last seven are kept, and one a month. They survive a lost phone only if that folder is copied elsewhere.`,
		wayOut: 'Change folder',
	};
}

export function DailyBackupSetting({ job }) {
	const { dailyBackup } = useSettings().data;
	if (!CAN_BACK_UP_DAILY) return null;
	const chooseFolder = () => job.run(chooseBackupFolderJob);
	return (
		<SwitchCard
			label="Daily backup"
			value={dailyBackup !== null}
			state={stateOf(dailyBackup)}
			onChange={(isOn) => (isOn ? chooseFolder() : stopDailyBackup())}
			onWayOut={chooseFolder}
		/>
	);
}
