import { pickFolder, saveTextFile } from '@/device/files';
import { describeSaved, FILE_FAILED } from '@/lib/files/safetyWords';
import { discardDamage } from '@/storage/damage';

/** Its result has `savedText`, so that a screen offers to discard only what is in a file. */
export const saveDamageJob = ({ file }) => ({
	failure: FILE_FAILED,
	async job() {
		const folder = await pickFolder();
		if (!folder) return null;
		const { isReadBack } = await saveTextFile(folder, file);
		return {
			text: `Saved the text ${describeSaved(file, folder, isReadBack)}`,
			savedText: file.text,
		};
	},
});

export const discardDamageJob = (damage) => ({
	async job() {
		await discardDamage(damage);
		return { text: 'The damaged data was discarded.' };
	},
});
