import { sleepHours } from './sleep.js';
import { dayPain, dayVerdict, highestPain } from './symptoms.js';

/**
 * What the diary holds for one local day.
 * @typedef {object} Day
 * @property {string} day YYYY-MM-DD
 * @property {import('./entries.js').Entry[]} entries In time order
 * @property {{ date: string, count: number, source: string, syncedAt: ?string } | null} steps
 * @property {boolean} damaged Whether something stored for it is unreadable
 */

/** @returns {Day} */
export const emptyDay = (day) => ({ day, entries: [], steps: null, damaged: false });

/**
 * A day's figures, for headers, charts and statistics alike. What is unknown is null. `pain` differs
 * from `highestPain` only in being 0 on a logged day with no symptom.
 * @param {Day} day
 */
export function summariseDay({ day, entries, steps }) {
	const pain = dayPain(entries);
	return {
		day,
		highestPain: highestPain(entries),
		pain,
		verdict: dayVerdict(pain),
		sleepHours: sleepHours(entries),
		steps: steps?.count ?? null,
	};
}
