import { pickFile } from '@/device/files';
import { countOf, formatCount } from '@/lib/words';
import { restoreFile } from '@/storage/restore';
import { dismissNotice } from './notices';

export const restoreBackupJob = {
	label: 'Restoring',
	failure:
		"Couldn't finish restoring, but nothing was lost. Check that the file can be opened, then restore it again.",
	async job(onProgress) {
		const file = await pickFile();
		if (!file) return null;
		onProgress(0);
		dismissNotice();

		const { added, updated, kept, keptManual } = await restoreFile(file, onProgress);
		return {
			text: `${formatCount(added)} added, ${formatCount(updated)} updated, ${formatCount(kept + keptManual)} already here`,
			warning: keptManual
				? `On ${countOf(keptManual, 'day')} the backup had a different manual step count. The one on this device was kept.`
				: null,
		};
	},
};
