import { useIsFetching } from '@tanstack/react-query';
import { useEffect } from 'react';
import { CalendarGrid } from '@/components/diary/MonthCalendar';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { laterScreen } from './laterScreen';

const AFTER_DRAWING_MS = 100;
const ONE_FROM_EACH_SCRIPT = [laterScreen('EntryEditor'), ConfirmDialog, CalendarGrid];

const fetchAll = () => Promise.allSettled(ONE_FROM_EACH_SCRIPT.map(({ fetchCode }) => fetchCode()));

/**
 * Fetches the rest of the app once the first screen has what it needs, and again if that failed, so
 * that losing the network afterwards changes nothing.
 */
export function FetchLaterCode() {
	const isReading = useIsFetching() > 0;
	useEffect(() => {
		if (isReading) return undefined;
		const timer = setTimeout(fetchAll, AFTER_DRAWING_MS);
		return () => clearTimeout(timer);
	}, [isReading]);
	return null;
}
