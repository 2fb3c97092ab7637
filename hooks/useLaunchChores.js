import { useEffect } from 'react';
import { clearCachedFiles } from '@/device/files';
import { askToKeepData } from '@/device/persistence';
import { failPendingAnalyses } from '@/storage/analyses';

/** Tidies up after the last run. A chore that fails is tried again at the next launch. */
export function useLaunchChores() {
	useEffect(() => {
		Promise.allSettled([failPendingAnalyses(), clearCachedFiles(), askToKeepData()]);
	}, []);
}
