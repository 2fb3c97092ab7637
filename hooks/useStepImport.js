import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { syncSteps } from '@/actions/stepSync';
import { onForeground } from '@/device/foreground';
import { getDailySteps } from '@/device/health';
import { useSettings } from '@/hooks/data/useSettings';

const useIsImportOn = () => Boolean(useSettings().data?.stepImportEnabled);

/** Syncs at launch, when import is turned on, and on each return to the foreground. */
export function useStepSyncUpkeep() {
	const isOn = useIsImportOn();
	useEffect(() => {
		if (!isOn) return undefined;
		syncSteps();
		return onForeground(syncSteps);
	}, [isOn]);
}

/** Props for a RefreshControl. */
export function usePullToSync() {
	const [refreshing, setRefreshing] = useState(false);
	async function onRefresh() {
		setRefreshing(true);
		await syncSteps();
		setRefreshing(false);
	}
	return { refreshing, onRefresh };
}

/** The health store's count for a day, or null if import is off or the store has given none. */
export function usePhoneCount(day) {
	const enabled = useIsImportOn() && day !== null;
	const { data } = useQuery({
		queryKey: ['phoneCount', day],
		queryFn: () => getDailySteps(day, day),
		enabled,
		gcTime: 0,
	});
	return (enabled && Array.isArray(data) && data[0]?.count) || null;
}
