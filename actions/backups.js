// Today offers a backup too, so the code that makes or reads one is loaded only when it is needed.
import { pickFile, pickFolder, saveTextFile } from '@/device/files';
import { dayOf, toIso } from '@/lib/days';
import { damageWarning, describeSaved, FILE_FAILED } from '@/lib/files/safetyWords';
import { countOf, formatCount } from '@/lib/words';
import { updateSettings } from '@/storage/settings';
import { dismissNotice } from './notices';
import { changeSettings } from './settings';

/** Saves the whole diary in a picked folder. Resolves to the file's `uri`, with a `text` and `warning`. */
export async function saveBackupIn(folder, onProgress) {
	const { buildBackup } = await import('@/storage/wholeDiaryJobs');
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

export const saveBackupJob = {
	label: 'Saving',
	failure: FILE_FAILED,
	async job(onProgress) {
		const folder = await pickFolder();
		if (!folder) return null;
		onProgress(0);
		const { text, warning } = await saveBackupIn(folder, onProgress);
		return {
			text: `${text} Keep it somewhere other than this device.`,
			warning,
			hasDamage: warning !== null,
		};
	},
};

export const putOffBackup = () => changeSettings({ backupPutOffAt: toIso(Date.now()) });

export const restoreBackupJob = {
	label: 'Restoring',
	failure:
		"Couldn't finish restoring, but nothing was lost. Check that the file can be opened, then restore it again.",
	async job(onProgress) {
		const file = await pickFile();
		if (!file) return null;
		onProgress(0);
		dismissNotice();

		const { restoreFile } = await import('@/storage/wholeDiaryJobs');
		const { added, updated, kept, keptManual } = await restoreFile(file, onProgress);
		return {
			text: `${formatCount(added)} added, ${formatCount(updated)} updated, ${formatCount(kept + keptManual)} already here`,
			warning: keptManual
				? `On ${countOf(keptManual, 'day')} the backup had a different manual step count. The one on this device was kept.`
				: null,
		};
	},
};
