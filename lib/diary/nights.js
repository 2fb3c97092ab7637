import { HOUR } from '../../constants/time.js';
import { dayOf } from '../days.js';
import { coveredHours, isSleep, lengthOf, LONGEST_NIGHT, spanOf } from './sleep.js';

const LONGEST_BREAK = 3 * HOUR;
// Beside a sleep that is a night in itself, one that is further off than this is a nap.
const FULL_NIGHT = 7 * HOUR;
const LONGEST_BREAK_IN_FULL_NIGHT = 1.5 * HOUR;

/**
 * Sleeps that follow each other closely, at any time of day.
 * @typedef {object} Night
 * @property {number} start
 * @property {number} end
 * @property {import('./entries.js').Entry[]} sleeps
 * @property {{ start: number, end: number }[]} breaks The times awake between them
 */

function continues(night, span) {
	const isFull = Math.max(lengthOf(span), lengthOf(spanOf(night.sleeps.at(-1)))) >= FULL_NIGHT;
	const longestBreak = isFull ? LONGEST_BREAK_IN_FULL_NIGHT : LONGEST_BREAK;
	return span.start - night.end <= longestBreak && span.end - night.start <= LONGEST_NIGHT;
}

/** @returns {Night[]} Oldest first. */
export function nightsOf(entries) {
	const nights = [];
	for (const sleep of entries.filter(isSleep).sort((a, b) => spanOf(a).start - spanOf(b).start)) {
		const span = spanOf(sleep);
		const night = nights.at(-1);
		if (night && continues(night, span)) {
			if (span.start >= night.end) night.breaks.push({ start: night.end, end: span.start });
			night.sleeps.push(sleep);
			night.end = Math.max(night.end, span.end);
		} else {
			nights.push({ ...span, sleeps: [sleep], breaks: [] });
		}
	}
	return nights;
}

/** The hours of a night that count for `day`. A part that ended before midnight does not. */
export const hoursOn = (night, day) =>
	coveredHours(night.sleeps.map(spanOf).filter(({ end }) => dayOf(end) === day));

/** The night that gives `day` most of its sleep, or null. */
export const mainNight = (nights, day) =>
	nights
		.filter(({ sleeps }) => sleeps.some((sleep) => dayOf(sleep.sleepEnd) === day))
		.sort((a, b) => hoursOn(b, day) - hoursOn(a, day))[0] ?? null;

/** The quality of a night's longest rated part, or null. */
export const qualityOf = (night) =>
	night.sleeps
		.filter((sleep) => sleep.sleepQuality !== null)
		.sort((a, b) => lengthOf(spanOf(b)) - lengthOf(spanOf(a)))[0]?.sleepQuality ?? null;
