// The queries that Today is drawn from.
import { isInBackground } from '@/device/foreground';
import { dayOf, shiftDay } from '@/lib/days';
import { RECENT_LOGGED_DAYS } from '@/lib/logAgain/suggestions';
import { isBucketOf } from '@/storage/buckets';
import { canChangeDays, readDays } from '@/storage/days';
import { ENTRIES, readLatestEntries } from '@/storage/entries';
import { readSettings, SETTINGS } from '@/storage/settings';
import { queryClient } from './queryClient';

export const settingsQuery = {
	queryKey: ['settings'],
	queryFn: readSettings,
	meta: { dependsOn: isBucketOf(SETTINGS) },
};

export const recentQuery = {
	queryKey: ['recent'],
	queryFn: () => readLatestEntries(RECENT_LOGGED_DAYS),
	meta: { dependsOn: isBucketOf(ENTRIES) },
};

export const daysQuery = (from, to) => ({
	queryKey: ['days', from, to],
	queryFn: () => readDays(from, to),
	meta: { dependsOn: (key) => canChangeDays(key, from, to) },
});

/** A day and the week before it, as a range. */
export const withWeekBefore = (day) => [shiftDay(day, -7), day];

/** Has the store answer while the router is starting, so that Today's first frame is whole. */
export function readAhead() {
	// Android starts the app with no screen to deliver a reminder.
	if (isInBackground()) return;
	const days = daysQuery(...withWeekBefore(dayOf(Date.now())));
	for (const query of [settingsQuery, recentQuery, days]) queryClient.prefetchQuery(query);
}
