import { clearCachedFiles } from '@/device/files';
import { eraseDiary } from '@/storage/erase';
import { abandonAnalysis } from './analyses';
import { appState } from './appState';

/**
 * Resetting the settings is what cancels the reminder, forgets the bedtime and stops a running sync
 * from writing; the store itself refuses any Undo from before. `onBlocked` is called if another
 * tab has to be closed first.
 */
export async function eraseEverything(onBlocked) {
	await eraseDiary(onBlocked);
	abandonAnalysis();
	appState.setState({ erasedAt: Date.now() });
	await clearCachedFiles();
	return { text: 'All data deleted' };
}
