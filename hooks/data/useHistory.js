import { usePrefetchQuery, useQuery } from '@tanstack/react-query';
import { groupBy } from '@/lib/collections';
import { inTimeOrder } from '@/lib/diary/entries';
import { latestByText } from '@/lib/diary/names';
import { RECENT_LOGGED_DAYS } from '@/lib/logAgain/suggestions';
import { isBucketOf } from '@/storage/buckets';
import { walkDays } from '@/storage/days';
import { ENTRIES, readLatestEntries, readLoggedYears } from '@/storage/entries';

const meta = { dependsOn: isBucketOf(ENTRIES) };

const RECENT = { queryKey: ['recent'], queryFn: () => readLatestEntries(RECENT_LOGGED_DAYS), meta };

/** The latest entries, oldest first, from which suggestions and defaults are learnt. */
export const useRecentEntries = () => useQuery(RECENT);

/** Starts that read without waiting for it. */
export const usePrefetchRecentEntries = () => usePrefetchQuery(RECENT);

async function readEveryName({ signal }) {
	const found = [];
	for await (const { days } of walkDays({ oldestFirst: true, signal })) {
		const entries = days.flatMap((day) => day.entries);
		for (const own of groupBy(entries, (entry) => entry.category).values()) {
			found.push(...latestByText(own, 'name'));
		}
	}
	return found.sort(inTimeOrder);
}

/** Entries from the whole diary, oldest first, among them the latest use of every name. */
export const useEveryName = (enabled) =>
	useQuery({ queryKey: ['names'], queryFn: readEveryName, enabled, meta });

export const useLoggedYears = () =>
	useQuery({ queryKey: ['years'], queryFn: readLoggedYears, meta });
