import { LIMITS } from '../../constants/limits.js';
import { DAY, HOUR, MINUTE } from '../../constants/time.js';
import { groupBy } from '../collections.js';
import { dayOf, dayRange, dayStart, shiftDay, toIso, wholeMinute } from '../days.js';
import { nameKey } from './names.js';
import { highestPain, isRealSymptom } from './symptoms.js';

/**
 * Entries of one symptom whose spans touch or overlap, to the minute. Times are in milliseconds.
 * @typedef {object} Episode
 * @property {string} key Its symptom's `nameKey`
 * @property {string} name
 * @property {import('./entries.js').Entry[]} entries Its pieces, oldest first
 * @property {number} start
 * @property {number} end Equal to `start` when nothing in it was timed
 * @property {?number} intensity The worst
 */

function timeSpanOf(entry) {
	const start = wholeMinute(entry.occurredAt);
	return { start, end: start + (entry.durationMin ?? 0) * MINUTE };
}

function joinTouching([key, entries]) {
	const runs = [];
	const pieces = entries.map((entry) => ({ entry, ...timeSpanOf(entry) }));
	for (const { entry, start, end } of pieces.sort((a, b) => a.start - b.start)) {
		if (!(start <= runs.at(-1)?.end)) runs.push({ key, name: entry.name, entries: [], start, end });
		runs.at(-1).entries.push(entry);
		runs.at(-1).end = Math.max(runs.at(-1).end, end);
	}
	return runs.map((run) => ({ ...run, intensity: highestPain(run.entries) }));
}

/** @returns {Episode[]} The episodes among entries of any kind, in the order that they began. */
export const episodesOf = (entries) =>
	[...groupBy(entries.filter(isRealSymptom), (entry) => nameKey(entry.name))]
		.flatMap(joinTouching)
		.sort((a, b) => a.start - b.start);

/**
 * The day on which a span starts, and each later one that it reaches by an hour or more. `toDay` is
 * for a diary from another zone.
 */
export const daysReached = ({ start, end }, toDay = dayOf) =>
	dayRange(toDay(start), toDay(Math.max(start, end - HOUR)));

// Beyond this, a missing duration is an old entry and not an episode that is still going on.
const LONGEST_EPISODE = 31 * DAY;

export const minutesSince = (start, now) => (wholeMinute(now) - wholeMinute(start)) / MINUTE;

export const couldEndNow = (start, now) =>
	wholeMinute(start) <= now && now - start <= LONGEST_EPISODE;

/**
 * An episode too long for one entry, as one set of fields for each local day that it touches. A
 * 25-hour day needs two. The first keeps the episode's own time and its note.
 */
export function splitByDay(fields, now) {
	const pieces = [];
	for (let start = wholeMinute(fields.occurredAt); start < wholeMinute(now);) {
		const midnight = dayStart(shiftDay(dayOf(start), 1));
		const end = Math.min(wholeMinute(now), midnight, start + LIMITS.durationMin * MINUTE);
		const later = pieces.length ? { occurredAt: toIso(start), note: null } : {};
		pieces.push({ ...fields, ...later, durationMin: (end - start) / MINUTE });
		start = end;
	}
	return pieces;
}
