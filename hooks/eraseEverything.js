import { clearCachedFiles } from '@/device/files';
import { eraseDiary } from '@/storage/settings';
import { abandonAnalysis } from './useAnalyses';

/**
 * Resetting the settings is what cancels the reminder, forgets the bedtime and stops a running sync
 * from writing; the store itself refuses any Undo from before.
 */
export async function eraseEverything() {
	await eraseDiary();
	abandonAnalysis();
	await clearCachedFiles();
	return { text: 'All data deleted' };
}
