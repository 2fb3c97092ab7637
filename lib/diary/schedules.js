// The rhythms, slower than daily, on which medicines are prescribed.
import { HOUR } from '../../constants/time.js';
import { unique } from '../collections.js';
import { dayOf, daysBetween } from '../days.js';

/**
 * @typedef {object} Schedule
 * @property {string} name
 * @property {number} shortest Days from one dose to the next
 * @property {number} longest
 * @property {number} fewest How many such gaps it takes to rule out chance
 * @property {boolean} [maySplit] Whether a dose can be spread over two days running
 */

const SCHEDULES = [
	{ name: 'every other day', shortest: 2, longest: 2, fewest: 3 },
	{ name: 'every 3 days', shortest: 3, longest: 3, fewest: 3 },
	{ name: 'every 2 or 3 days', shortest: 2, longest: 3, fewest: 6 },
	{ name: 'twice a week', shortest: 3, longest: 4, fewest: 4 },
	{ name: 'weekly', shortest: 6, longest: 8, fewest: 2, maySplit: true },
	{ name: 'every 2 weeks', shortest: 12, longest: 16, fewest: 2 },
	{ name: 'monthly', shortest: 26, longest: 35, fewest: 2 },
	{ name: 'every 3 months', shortest: 80, longest: 100, fewest: 2 },
];
// The rest are doses that were moved, and breaks.
const SHARE_ON_TIME = 0.75;
// The first forgives a moved dose, and the second soon sees a new schedule.
const LATEST_DAYS = [9, 4];
const SMALL_HOURS = 4 * HOUR;

/** A bedtime dose that slips past midnight still belongs to the day before. */
export const doseDay = (time) => dayOf(time - SMALL_HOURS);

export const daysOf = (entries) =>
	unique(entries.map((entry) => doseDay(Date.parse(entry.occurredAt)))).sort();

/** @returns {Schedule|undefined} The one that these days, in order, keep to. */
export function scheduleOf(days) {
	const all = days.slice(1).map((day, index) => daysBetween(days[index], day));
	const unsplit = all.filter((gap, index) => gap > 1 || all[index - 1] === 1);
	return SCHEDULES.find(({ shortest, longest, fewest, maySplit }) => {
		const gaps = maySplit ? unsplit : all;
		const fits = (gap) => gap >= shortest && gap <= longest;
		const onTime = gaps.filter(fits).length;
		// A gap with one dose missed says a little too.
		const missed = gaps.filter((gap) => fits(gap / 2)).length;
		return onTime >= fewest && onTime + missed / 4 >= gaps.length * SHARE_ON_TIME;
	});
}

/** The one that the latest of these days keep to. */
export const latestSchedule = (days) =>
	LATEST_DAYS.map((count) => scheduleOf(days.slice(-count))).find(Boolean);
