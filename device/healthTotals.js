import { LIMITS } from '@/constants/limits';
import { groupBy, sum } from '@/lib/collections';

/**
 * One row per day, oldest first, from buckets whose `start` is a local time. A zero gives no row,
 * because the stores report a day without data in the same way.
 */
export function dailyTotals(buckets, fromDate, toDate) {
	return [...groupBy(buckets, ({ start }) => start.slice(0, 10))]
		.map(([date, parts]) => ({ date, count: Math.round(sum(parts.map(({ steps }) => steps))) }))
		.filter(({ date }) => date >= fromDate && date <= toDate)
		.filter(({ count }) => count > 0 && count <= LIMITS.steps)
		.sort((a, b) => (a.date < b.date ? -1 : 1));
}
