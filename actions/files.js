import { pickFile, shareTextFile } from '@/device/files';
import { dayOf, toIso } from '@/lib/days';
import { readBackupFile } from '@/lib/files/backupFile';
import { formatDate } from '@/lib/format';
import { countOf, formatCount, listOf } from '@/lib/words';
import { buildBackup } from '@/storage/backup';
import { buildCsv } from '@/storage/csvExport';
import { restoreBackup } from '@/storage/restore';
import { updateSettings } from '@/storage/settings';
import { dismissNotice } from './notices';

const NAMED_DAYS = 5;
const SHARE_SPENT_CHECKING = 0.3;
const FILE_FAILED = "Couldn't make the file. Try again, or restart the app.";

function damageWarning(days, hasDamagedAnalyses) {
	const parts = [
		...days.slice(0, NAMED_DAYS).map((day) => formatDate(day, dayOf(Date.now()))),
		days.length > NAMED_DAYS && countOf(days.length - NAMED_DAYS, 'more day'),
		hasDamagedAnalyses && 'past analyses',
	].filter(Boolean);
	return parts.length
		? `Some stored data could not be read and is left out: ${listOf(parts)}.`
		: null;
}

export const exportCsvJob = (choice) => ({
	label: 'Exporting',
	failure: FILE_FAILED,
	async job(onProgress) {
		onProgress(0);
		const { file, rowCount, damagedDays } = await buildCsv(choice, onProgress);
		const warning = damageWarning(damagedDays);
		if (!file) return { error: 'No entries in this range', warning };

		await shareTextFile(file);
		// The file is out, and someone whose disk is full must not be told otherwise.
		await updateSettings({ lastExportAt: toIso(Date.now()) }).catch(() => {});
		return { text: `Exported ${countOf(rowCount, 'row')} to ${file.name}`, warning };
	},
});

export const saveBackupJob = {
	label: 'Saving',
	failure: FILE_FAILED,
	async job(onProgress) {
		onProgress(0);
		const { file, entryCount, damagedDays, hasDamagedAnalyses } = await buildBackup(onProgress);
		await shareTextFile(file);
		return {
			text: `Backed up ${countOf(entryCount, 'entry', 'entries')} to ${file.name}. Keep it somewhere other than this device.`,
			warning: damageWarning(damagedDays, hasDamagedAnalyses),
		};
	},
};

export const restoreBackupJob = {
	label: 'Restoring',
	failure:
		"Couldn't finish restoring, but nothing was lost. Check that the file can be opened, then restore it again.",
	async job(onProgress) {
		const file = await pickFile();
		if (!file) return null;
		onProgress(0);
		dismissNotice();

		const tables = await readBackupFile(file, (done) => onProgress(done * SHARE_SPENT_CHECKING));
		const { added, updated, kept, keptManual } = await restoreBackup(tables, (done) =>
			onProgress(SHARE_SPENT_CHECKING + done * (1 - SHARE_SPENT_CHECKING)),
		);
		return {
			text: `${formatCount(added)} added, ${formatCount(updated)} updated, ${formatCount(kept + keptManual)} already here`,
			warning: keptManual
				? `On ${countOf(keptManual, 'day')} the backup had a different manual step count. The one on this device was kept.`
				: null,
		};
	},
};
