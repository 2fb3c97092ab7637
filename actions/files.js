import { HAS_SHARE_SHEET, shareTextFile } from '@/device/files';
import { dayOf, toIso } from '@/lib/days';
import { damageWarning, FILE_FAILED } from '@/lib/files/safetyWords';
import { countOf } from '@/lib/words';
import { buildCsv } from '@/storage/csvExport';
import { updateSettings } from '@/storage/settings';

// A share sheet does not say whether anything was sent.
const describeExport = (rows, name) =>
	HAS_SHARE_SHEET ? `Offered ${name}, with ${rows}, for sharing` : `Exported ${rows} to ${name}`;

export const exportCsvJob = (choice) => ({
	label: 'Exporting',
	failure: FILE_FAILED,
	async job(onProgress) {
		onProgress(0);
		const { file, rowCount, damagedDays } = await buildCsv(choice, onProgress);
		const warning = damageWarning({ damagedDays }, dayOf(Date.now()));
		if (!file) return { error: 'No entries in this range', warning };

		await shareTextFile(file);
		// The file is out, and someone whose disk is full must not be told otherwise.
		await updateSettings({ lastExportAt: toIso(Date.now()) }).catch(() => {});
		return { text: describeExport(countOf(rowCount, 'row'), file.name), warning };
	},
});
