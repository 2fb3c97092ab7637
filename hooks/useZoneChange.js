import { useEffect, useRef } from 'react';
import { refreshQueries } from '@/actions/queryClient';
import { canRestart } from '@/actions/restart';
import { adoptNewZone } from '@/device/clock';
import { onForeground } from '@/device/foreground';
import { useNow, useZone } from './useClock';

/** After travel the days regroup, and a phone restarts at the first tick at which that loses nothing. */
export function useZoneChange() {
	const zone = useZone();
	const now = useNow();
	const startedIn = useRef(zone);
	const groupedIn = useRef(zone);

	useEffect(() => {
		if (zone !== groupedIn.current) refreshQueries(null);
		groupedIn.current = zone;
		function restartIfDue() {
			if (zone !== startedIn.current && canRestart()) adoptNewZone();
		}
		restartIfDue();
		// A return to the app within the minute leaves `now` as it is.
		return onForeground(restartIfDue);
	}, [zone, now]);
}
