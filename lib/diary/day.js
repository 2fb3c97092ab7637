import { dayOf } from '../days.js';
import { inTimeOrder } from './entries.js';
import { daysReached, episodesOf, timeSpanOf } from './episodes.js';
import { overhangOf } from './pieces.js';
import { sleepHours } from './sleep.js';
import { dayPain, dayVerdict, isSymptom } from './symptoms.js';

/**
 * What the diary holds for one local day.
 * @typedef {object} Day
 * @property {string} day YYYY-MM-DD
 * @property {import('./entries.js').Entry[]} entries Those dated on it, in time order
 * @property {import('./entries.js').Entry[]} overhang Dated on it, but not among `entries`: the last
 *   minutes of an attack that does not count on this day
 * @property {import('./entries.js').Entry[]} continuing Symptom entries dated earlier that reach
 *   it by an hour or more
 * @property {import('./episodes.js').Episode[]} episodes Those with a piece in either list, whole
 * @property {{ date: string, count: number, source: string, syncedAt: ?string } | null} steps
 * @property {boolean} damaged Whether something stored for it is unreadable
 */

/** @returns {Day} */
export const emptyDay = (day) => ({
	day,
	entries: [],
	overhang: [],
	continuing: [],
	episodes: [],
	steps: null,
	damaged: false,
});

/**
 * Rows of the diary as the days that they belong to, oldest first. `toDay` is for a diary from
 * another zone.
 * @returns {Day[]}
 */
export function daysFrom({ entries, dailySteps = [], damagedDays = [] }, toDay = dayOf) {
	const days = new Map();
	const dayAt = (day) => days.get(day) ?? days.set(day, emptyDay(day)).get(day);

	const ordered = [...entries].sort(inTimeOrder);
	const found = episodesOf(ordered);
	const overhangs = new Set(found.map((episode) => overhangOf(episode, toDay)));
	for (const entry of ordered) {
		const day = dayAt(toDay(Date.parse(entry.occurredAt)));
		(overhangs.has(entry) ? day.overhang : day.entries).push(entry);
	}
	for (const episode of found) {
		for (const piece of episode.entries.filter((entry) => !overhangs.has(entry))) {
			daysReached(timeSpanOf(piece), toDay).forEach((day, index) => {
				const { continuing, episodes } = dayAt(day);
				if (index > 0) continuing.push(piece);
				if (episodes.at(-1) !== episode) episodes.push(episode);
			});
		}
	}
	for (const steps of dailySteps) dayAt(steps.date).steps = steps;
	for (const day of damagedDays) dayAt(day).damaged = true;
	return [...days.keys()].sort().map(dayAt);
}

/**
 * A day's figures, for headers, charts and statistics alike. What is unknown is null. `pain` differs
 * from `highestPain` only in being 0 on a logged day with no symptom.
 * @param {Day} day
 */
export function summariseDay({ day, entries, continuing = [], steps }) {
	const all = [...continuing, ...entries];
	const pain = dayPain(all);
	return {
		day,
		highestPain: all.some(isSymptom) ? pain : null,
		pain,
		verdict: dayVerdict(pain),
		sleepHours: sleepHours(entries),
		steps: steps?.count ?? null,
	};
}
