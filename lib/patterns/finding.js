import { unique } from '../collections.js';
import { listOf } from '../words.js';

/**
 * @typedef {object} Finding
 * @property {string} id The same for the same symptom and factor
 * @property {string} symptom
 * @property {string} symptomKey
 * @property {string} factor Such as "garlic", "cheese and crackers" or "short sleep"
 * @property {import('./factors.js').Factor['kind']} kind
 * @property {?number} limit The times a day, hours, quality or steps at which the factor counts
 * @property {string[]} members The names in a model's group
 * @property {boolean} fromNotes
 * @property {'more'|'less'} direction
 * @property {'low'|'medium'|'high'} confidence
 * @property {'hours'|'sameDay'|'nextDay'|'twoDays'|'around'} delay
 * @property {('weekend'|'order'|'response'|'twins')[]} caveats
 * @property {'onset'|'intensity'} measure
 * @property {import('./summaries.js').Side} exposed
 * @property {import('./summaries.js').Side} unexposed
 * @property {?number} usualMinutes From the factor to the symptom, where both have a time
 * @property {{ date: string, value: number, before: object[], after: object[] }[]} occasions
 *   Those in `exposed`, each with the factor's date and entries, then the symptom's entries
 */

/** @returns {Finding} A link as plain data. */
export function findingOf({ outcome, question, factor, twins, direction, confidence, fit, tally }) {
	const all = unique([factor, ...twins].map(({ name }) => name));
	const isPartOf = (name, other) => other !== name && ` ${other} `.includes(` ${name} `);
	const names = all.filter((name) => !all.some((other) => isPartOf(name, other)));
	const isWholeDayRating =
		question.delay === 'sameDay' &&
		outcome.isDaily &&
		tally.measure === 'intensity' &&
		factor.takings.length > 0;
	const isGroup = factor.kind === 'group';
	return {
		id: `${outcome.key} ${factor.family}`,
		symptom: outcome.name,
		symptomKey: outcome.key,
		factor: listOf(names),
		kind: factor.kind,
		limit: factor.limit ?? null,
		members: isGroup ? unique(factor.takings.map(({ entry }) => entry.name.trim())) : [],
		fromNotes: factor.kind === 'tag',
		direction,
		confidence,
		delay: question.delay,
		caveats: [
			fit.isWeekendBound && 'weekend',
			fit.isUnordered && 'order',
			isWholeDayRating && !fit.isUnordered && 'response',
			names.length > 1 && 'twins',
		].filter(Boolean),
		...tally,
	};
}
