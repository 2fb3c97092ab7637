import { pickFolder, saveTextFile } from '@/device/files';
import { dayOf, toIso } from '@/lib/days';
import { damageWarning, describeSaved, FILE_FAILED } from '@/lib/files/safetyWords';
import { countOf } from '@/lib/words';
import { buildBackup } from '@/storage/backup';
import { updateSettings } from '@/storage/settings';
import { changeSettings } from './settings';

/** Saves the whole diary in a picked folder. Resolves to the file's `uri`, with a `text` and `warning`. */
export async function saveBackupIn(folder, onProgress) {
	const { file, madeAt, entryCount, ...damage } = await buildBackup(onProgress);
	const { uri, isReadBack } = await saveTextFile(folder, file);
	// The file is out, and someone whose disk is full must not be told otherwise.
	await updateSettings({ lastBackupAt: toIso(madeAt) }).catch(() => {});
	return {
		uri,
		text: `Backed up ${countOf(entryCount, 'entry', 'entries')} ${describeSaved(file, folder, isReadBack)}`,
		warning: damageWarning(damage, dayOf(madeAt)),
	};
}

/** A job that asks for a folder and backs up there. `finish(saved, folder)` gives its result. */
export const backupJob = (finish) => ({
	label: 'Saving',
	failure: FILE_FAILED,
	async job(onProgress) {
		const folder = await pickFolder();
		if (!folder) return null;
		onProgress(0);
		return finish(await saveBackupIn(folder, onProgress), folder);
	},
});

export const saveBackupJob = backupJob(({ text, warning }) => ({
	text: `${text} Keep it somewhere other than this device.`,
	warning,
	hasDamage: warning !== null,
}));

export const putOffBackup = () => changeSettings({ backupPutOffAt: toIso(Date.now()) });
