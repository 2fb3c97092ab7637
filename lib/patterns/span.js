import { daysBetween } from '../days.js';

const YEAR = 365;

/** A longer break in the diary counts as this many days, so that what came before it still counts. */
export const LONGEST_BREAK = 30;

/** Those of a diary's logged dates, given newest first, that lie in its last twelve logged months. */
export function lastLoggedYear(dates) {
	let reach = 0;
	return dates.filter((date, index) => {
		if (index > 0 && reach < YEAR) {
			reach += Math.min(LONGEST_BREAK, daysBetween(date, dates[index - 1]));
		}
		return reach < YEAR;
	});
}
