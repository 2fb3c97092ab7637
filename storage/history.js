import { factsOf } from '@/lib/report/dayFacts';
import { walkDays } from './days';

/** An inclusive range as `{ from, to, days }`, with the `DayFacts` of each day that holds anything. */
export async function readFacts(range, onProgress, signal) {
	const days = [];
	for await (const slice of walkDays({ ...range, oldestFirst: true, signal })) {
		days.push(...slice.days.map(factsOf));
		onProgress(slice.progress);
	}
	return { ...range, days };
}
