import { listSuffixes } from './buckets';
import { ENTRIES } from './entries';
import { walkBuckets } from './scan';

/**
 * Counts the entries saved or edited after the ISO time `since`, or all of them if it is null.
 * Resolves to `{ count, firstSavedAt, hasDamage }`, as soon as that `isEnough` to know, which is also
 * told how many logged days in a row have held no such entry.
 */
export async function countEntriesSince(since, { isEnough, signal }) {
	const now = new Date().toISOString();
	// A time ahead of the clock says nothing about when the entry was saved.
	const isNewer = ({ updatedAt }) => since === null || (updatedAt > since && updatedAt <= now);
	const found = { count: 0, firstSavedAt: now, hasDamage: false };
	const newestFirst = (await listSuffixes(ENTRIES)).reverse();
	let unchangedDays = 0;
	for await (const { rows, unreadable } of walkBuckets(ENTRIES, newestFirst, { signal })) {
		unchangedDays += 1;
		for (const { createdAt } of rows.filter(isNewer)) {
			unchangedDays = 0;
			found.count += 1;
			if (createdAt < found.firstSavedAt) found.firstSavedAt = createdAt;
		}
		found.hasDamage ||= unreadable.length > 0;
		if (isEnough?.(found, unchangedDays)) break;
	}
	return found;
}
