import { groupBy, unique } from '../collections.js';
import { feltOn } from './dayFacts.js';
import { symptomsIn } from './history.js';
import { within } from './ranges.js';

const FEWEST_SHARED_DAYS = 2;

/**
 * Pairs of the chosen symptoms that shared days, as `{ commoner, rarer, dayCount }`, those that
 * shared most first.
 */
export function symptomsTogether(history, scope) {
	const symptoms = symptomsIn(history, scope);
	const ranks = new Map(symptoms.map(({ key }, rank) => [key, rank]));
	const pairs = within(history.days, scope).flatMap((facts) => {
		const felt = unique(feltOn(facts, scope.keys).map(({ key }) => ranks.get(key)));
		return felt.flatMap((rank) =>
			felt.filter((other) => other > rank).map((other) => [rank, other]),
		);
	});
	return [...groupBy(pairs, String).values()]
		.filter((shared) => shared.length >= FEWEST_SHARED_DAYS)
		.map((shared) => {
			const [commoner, rarer] = shared[0].map((rank) => symptoms[rank]);
			return { commoner, rarer, dayCount: shared.length };
		})
		.sort((a, b) => b.dayCount - a.dayCount);
}
