import { DAY, HOUR, MINUTE } from '../../constants/time.js';
import { groupBy } from '../collections.js';
import { dayOf, dayRange, wholeMinute } from '../days.js';
import { nameKey } from './names.js';
import { highestPain, isFineDayMark, isRealSymptom } from './symptoms.js';

/**
 * Entries of one symptom whose spans touch or overlap, to the minute. Times are in milliseconds.
 * @typedef {object} Episode
 * @property {string} id Its first piece's
 * @property {string} key Its symptom's `nameKey`
 * @property {string} name
 * @property {import('./entries.js').Entry[]} entries Its pieces, oldest first
 * @property {number} start
 * @property {number} end Equal to `start` when nothing in it was timed
 * @property {boolean} isOpen Whether it stops at a rating with no duration, so its end is unknown
 * @property {?number} intensity The worst
 */

/** The longest length that can be entered, and how far an episode is followed from any one day. */
export const LONGEST_EPISODE_DAYS = 31;

const LAPSES_AFTER = 72 * HOUR;
// This many episodes, none of them timed, show a person who only rates that symptom.
const UNTIMED_HABIT = 3;

export function timeSpanOf(entry) {
	const start = wholeMinute(entry.occurredAt);
	return { start, end: start + (entry.durationMin ?? 0) * MINUTE };
}

function joinTouching([key, entries]) {
	const runs = [];
	const pieces = entries.map((entry) => ({ entry, ...timeSpanOf(entry) }));
	for (const { entry, start, end } of pieces.sort((a, b) => a.start - b.start)) {
		if (!(start <= runs.at(-1)?.end)) {
			runs.push({ id: entry.id, key, name: entry.name, entries: [], start, end });
		}
		const run = runs.at(-1);
		run.entries.push(entry);
		run.end = Math.max(run.end, end);
		run.isOpen = entry.durationMin === null && start === run.end;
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
export function daysReached({ start, end }, toDay = dayOf) {
	const [first, last] = [toDay(start), toDay(Math.max(start, end - HOUR))];
	return first === last ? [first] : dayRange(first, last);
}

export const minutesSince = (start, now) => (wholeMinute(now) - wholeMinute(start)) / MINUTE;

export const couldEndNow = (start, now) =>
	wholeMinute(start) <= now && now - start <= LONGEST_EPISODE_DAYS * DAY;

/** A rating that was back-dated to just before that day's "No symptoms" is still the later word. */
const supersedes = (mark, rating) =>
	mark.occurredAt > rating.occurredAt &&
	(mark.createdAt >= rating.createdAt || dayOf(mark.occurredAt) > dayOf(rating.occurredAt));

/**
 * The episodes among recent entries that may still be going on, newest first: each symptom's latest,
 * if it is open and was last rated above 0, within 72 hours and since any "No symptoms". A symptom
 * that this person rates without ever timing is left out, though its first two get the benefit of
 * the doubt. `wasEverTimed` tells those from the ones that the person is known to time.
 * @returns {(Episode & { wasEverTimed: boolean })[]}
 */
export function ongoingEpisodes(entries, now) {
	const past = entries.filter((entry) => wholeMinute(entry.occurredAt) <= now);
	const marks = past.filter(isFineDayMark);
	return [...groupBy(episodesOf(past), (episode) => episode.key).values()]
		.flatMap((own) => {
			const latest = own.at(-1);
			const lastRating = latest.entries.at(-1);
			const wasEverTimed = own.some(({ start, end }) => end > start);
			const mayGoOn =
				latest.isOpen &&
				now - latest.end < LAPSES_AFTER &&
				lastRating.intensity !== 0 &&
				!marks.some((mark) => supersedes(mark, lastRating)) &&
				(wasEverTimed || own.length < UNTIMED_HABIT);
			return mayGoOn ? [{ ...latest, wasEverTimed }] : [];
		})
		.sort((a, b) => b.start - a.start);
}
