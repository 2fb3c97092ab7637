import { useEffect } from 'react';
import { keepDiarySafe } from '@/actions/safekeeping';
import { onForeground } from '@/device/foreground';
import { useToday } from './useClock';

// Someone who opens the app is about to log, and that comes first.
const DELAY_MS = 3000;

/** Looks after the diary shortly after launch, after each return to the app, and on a new day. */
export function useSafekeeping() {
	const today = useToday();
	useEffect(() => {
		let timer;
		function soon() {
			clearTimeout(timer);
			timer = setTimeout(keepDiarySafe, DELAY_MS);
		}
		soon();
		const stopWatching = onForeground(soon);
		return () => {
			clearTimeout(timer);
			stopWatching();
		};
	}, [today]);
}
