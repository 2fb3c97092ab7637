import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { dayFilter } from '@/lib/diary/timeline';
import { isBucketOf } from '@/storage/buckets';
import { keptListOfStored, walkDays } from '@/storage/days';
import { ENTRIES } from '@/storage/entries';

async function countMatches(filter, signal) {
	const show = dayFilter(filter);
	// An episode has a row on each of its days, and counts once.
	const ids = new Set();
	let dayCount = 0;
	for await (const { days } of walkDays({ list: keptListOfStored, signal })) {
		for (const { shown } of days.map(show)) {
			shown.forEach(({ id }) => ids.add(id));
			if (shown.length > 0) dayCount += 1;
		}
	}
	return { entryCount: ids.size, dayCount };
}

/** How many entries and days of the whole diary pass a filter. */
export const useMatchCount = (filter) =>
	useQuery({
		queryKey: ['matchCount', filter],
		queryFn: ({ signal }) => countMatches(filter, signal),
		meta: { dependsOn: isBucketOf(ENTRIES) },
		enabled: useIsFocused(),
		gcTime: 0,
	});
