import { shiftDay } from '../days.js';
import { countDays } from './counts.js';
import { earlier } from './ranges.js';

export const DAYS_COMPARED = 90;
export const FEWEST_LOGGED_DAYS = 14;
export const RATE_DAYS = 30;

/**
 * The chosen symptoms on each side of a day, which itself counts as after. Each side is `Counts`
 * with a `rate`: its symptom days in every 30 logged. Nothing after the scope's end is counted.
 */
export function compareAround(day, history, { to, keys }) {
	const [before, after] = [
		{ from: shiftDay(day, -DAYS_COMPARED), to: earlier(shiftDay(day, -1), to) },
		{ from: day, to: earlier(shiftDay(day, DAYS_COMPARED - 1), to) },
	]
		.map((side) => countDays(history, { ...side, keys }))
		.map((side) => ({ ...side, rate: (RATE_DAYS * side.symptomDays) / side.loggedDays }));
	const isTooEarly = Math.min(before.loggedDays, after.loggedDays) < FEWEST_LOGGED_DAYS;
	return { before, after, isTooEarly };
}
