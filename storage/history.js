import { factsOf } from '@/lib/report/dayFacts';
import { listSuffixes } from './buckets';
import { walkDays } from './days';
import { ENTRIES } from './entries';

/**
 * An inclusive range as `{ from, to, days, hasEarlier }`, with the `DayFacts` of each day that holds
 * anything.
 */
export async function readFacts(range, onProgress, signal) {
	const days = [];
	for await (const slice of walkDays({ ...range, oldestFirst: true, signal })) {
		days.push(...slice.days.map(factsOf));
		onProgress(slice.progress);
	}
	const [firstStored] = await listSuffixes(ENTRIES);
	return { ...range, days, hasEarlier: firstStored < range.from };
}
