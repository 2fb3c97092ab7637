import { useQuery } from '@tanstack/react-query';
import { useDeferredValue } from 'react';
import { recentQuery } from '@/actions/launchReads';
import { suffixesIn } from '@/storage/buckets';
import { ENTRIES, readLoggedYears, readNamesBefore } from '@/storage/entries';

/** The latest entries, oldest first, from which suggestions and defaults are learnt. */
export const useRecentEntries = () => useQuery(recentQuery);

const NO_HISTORY = [];

/** The same for slow learning, which after a save waits until the new row is drawn. */
export const useSettledHistory = () => useDeferredValue(useRecentEntries().data ?? NO_HISTORY);

/** The last use of each name before the `recent` entries. A save among those leaves it standing. */
export function useOlderNames(recent, isWanted) {
	const utcDay = recent.length > 0 ? ENTRIES.suffixOf(recent[0]) : '';
	return useQuery({
		queryKey: ['names before', utcDay],
		queryFn: ({ signal }) => readNamesBefore(utcDay, signal),
		meta: { dependsOn: (key) => suffixesIn([key], ENTRIES)[0] < utcDay },
		enabled: isWanted,
	});
}

export const useLoggedYears = () =>
	useQuery({ queryKey: ['years'], queryFn: readLoggedYears, meta: recentQuery.meta });
