import { clearCachedFiles } from '@/device/files';
import { eraseDiary } from '@/storage/settings';
import { abandonAnalysis } from './useAnalyses';
import { setErasedAt } from './useErasedAt';

/**
 * Resetting the settings is what cancels the reminder, forgets the bedtime and stops a running sync
 * from writing; the store itself refuses any Undo from before.
 */
export async function eraseEverything() {
	await eraseDiary();
	abandonAnalysis();
	setErasedAt(Date.now());
	await clearCachedFiles();
	return { text: 'All data deleted' };
}
