import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { useToday } from '@/hooks/useClock';
import { shiftDay } from '@/lib/days';
import { factsOf } from '@/lib/report/dayFacts';
import { historyOf, historyRange } from '@/lib/report/history';
import { canChangeDays } from '@/storage/days';
import { readFacts } from '@/storage/history';
import { useDays } from './useDays';
import { useSettings } from './useSettings';

// Drawing every slice's progress would take longer than reading it.
const inTenths = (share) => Math.floor(share * 10) / 10;

export const historyQuery = (range, onProgress = () => {}) => ({
	queryKey: ['history', range],
	queryFn: ({ signal }) => readFacts(range, onProgress, signal),
	structuralSharing: false,
	meta: { dependsOn: (key) => canChangeDays(key, range.from, range.to) },
});

/**
 * The `history` behind figures that start at `from`. Until that `isCovered`, it is the last one
 * read, if any. A covered screen reads nothing, so that it never slows a save.
 */
export function useSymptomHistory(from) {
	const range = historyRange(from, useToday());
	const { medicineKinds } = useSettings().data;
	const [progress, setProgress] = useState(0);
	const query = useQuery({
		...historyQuery(range, (done) => setProgress(inTenths(done))),
		enabled: useIsFocused(),
		placeholderData: keepPreviousData,
	});
	const read = query.data;
	const history = useMemo(() => read && historyOf(read, medicineKinds), [read, medicineKinds]);
	return { query, history, progress, isCovered: history?.from <= range.from };
}

/** The past week as a history, to show while the year is being read. */
export function useShortHistory() {
	const today = useToday();
	// Today asks for this very range, so it is usually at hand for the first frame.
	const range = { from: shiftDay(today, -7), to: today };
	const { data } = useDays(range.from, range.to, { enabled: useIsFocused() });
	return data && historyOf({ ...range, days: data.map(factsOf) });
}
