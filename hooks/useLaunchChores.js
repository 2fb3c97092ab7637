import { useEffect } from 'react';
import { watchInputMethod } from '@/device/assistance';
import { clearCachedFiles } from '@/device/files';
import { askToKeepData } from '@/device/persistence';
import { failPendingAnalyses } from '@/storage/analyses';

/** Tidies up after the last run and sets this one up. A chore that fails is tried again at the next launch. */
export function useLaunchChores() {
	useEffect(() => {
		Promise.allSettled([
			failPendingAnalyses(),
			clearCachedFiles(),
			askToKeepData(),
			watchInputMethod(),
		]);
	}, []);
}
