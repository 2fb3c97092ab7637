// On Android, a chosen folder gets a backup on each day of use. The files made there are listed in
// the settings, and no other file is ever removed.
import { deleteSavedFile, KEEPS_FOLDER_ACCESS } from '@/device/files';
import { dayOf } from '@/lib/days';
import { filesToKeep, isDailyBackupDue } from '@/lib/files/backupSchedule';
import { readSettings, reviseSettings } from '@/storage/settings';
import { attempt } from './attempt';
import { backupJob, saveBackupIn } from './backups';
import { holdRestart } from './restart';
import { changeSettings } from './settings';

export const CAN_BACK_UP_DAILY = KEEPS_FOLDER_ACCESS;

// Backups may have been turned off, or all data deleted, while one was being made.
const reviseWhileOn = (folder, changesTo) =>
	reviseSettings(({ dailyBackup }) =>
		dailyBackup?.folder.uri === folder.uri
			? { dailyBackup: { ...dailyBackup, ...changesTo(dailyBackup) } }
			: {},
	);

async function removeOldFiles() {
	const { dailyBackup } = await readSettings();
	if (!dailyBackup) return;
	const kept = filesToKeep(dailyBackup.files);
	const gone = [];
	for (const file of dailyBackup.files) {
		if (!kept.includes(file) && (await deleteSavedFile(file.uri))) gone.push(file.uri);
	}
	await reviseWhileOn(dailyBackup.folder, ({ files }) => ({
		files: files.filter(({ uri }) => !gone.includes(uri)),
	}));
}

const withNewFile = (files, uri, day) => ({
	files: [...files.filter((file) => file.uri !== uri), { uri, day }],
	failedOn: null,
});

/** Makes today's backup, unless it has been made or tried. A failure is kept for Today to show. */
export async function backUpIfDue() {
	const today = dayOf(Date.now());
	const { dailyBackup } = await readSettings();
	if (!isDailyBackupDue(dailyBackup, today)) return;

	const releaseRestart = holdRestart();
	const { result } = await attempt(() => saveBackupIn(dailyBackup.folder));
	releaseRestart();
	await reviseWhileOn(dailyBackup.folder, ({ files }) =>
		result ? withNewFile(files, result.uri, today) : { failedOn: today },
	);
	if (result) await removeOldFiles();
}

/** Turns daily backups on, or mends them, once a first backup in the folder has worked. */
export const chooseBackupFolderJob = backupJob(async ({ uri, text, warning }, folder) => {
	await reviseSettings(({ dailyBackup }) => {
		const files = dailyBackup?.folder.uri === folder.uri ? dailyBackup.files : [];
		return { dailyBackup: { folder, ...withNewFile(files, uri, dayOf(Date.now())) } };
	});
	return { text, warning };
});

export const stopDailyBackup = () => changeSettings({ dailyBackup: null });
