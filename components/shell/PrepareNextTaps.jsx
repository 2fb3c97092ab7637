import { useIsFetching } from '@tanstack/react-query';
import { useEffect } from 'react';
import { CalendarGrid } from '@/components/diary/MonthCalendar';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { inSlices } from '@/lib/slices';
import { laterScreen, loadScreens } from './laterScreen';

const AFTER_DRAWING_MS = 100;
const ONE_FROM_EACH_SCRIPT = [laterScreen('EntryEditor'), ConfirmDialog, CalendarGrid];

async function prepare() {
	await Promise.all(ONE_FROM_EACH_SCRIPT.map(({ fetchCode }) => fetchCode()));
	await inSlices((await loadScreens()).REHEARSALS, 1, ([rehearse]) => rehearse());
}

let preparing = null;
const prepareOnce = () => (preparing ??= prepare().catch(() => (preparing = null)));

/**
 * Fetches the rest of the app once the first screen has what it needs, and again if that failed, so
 * that losing the network afterwards changes nothing. Then it gets the editor ready.
 */
export function PrepareNextTaps() {
	const isReading = useIsFetching() > 0;
	useEffect(() => {
		if (isReading) return undefined;
		const timer = setTimeout(prepareOnce, AFTER_DRAWING_MS);
		return () => clearTimeout(timer);
	}, [isReading]);
	return null;
}
