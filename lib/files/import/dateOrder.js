// Whether a file's dates such as 3/4/26 have the day or the month first.
import { forEachPaced } from '../../slices.js';
import { momentIn } from './moments.js';
import { TIMED_ROLES } from './roles.js';

const DATED_ROLES = ['date', 'endDate', ...TIMED_ROLES];
// With this many dates for one order to each for the other, the others are slips.
const DECISIVE_RATIO = 10;

/**
 * Gives the `order` that the whole file settles, or else a `question`: one of its dates as `text`,
 * with the day that it is under each order, `dayFirst` and `monthFirst`.
 */
export async function settleDateOrder(tables) {
	const only = { dayFirst: 0, monthFirst: 0 };
	let question;
	for (const { columns, rows } of tables) {
		for (const { index } of columns.filter(({ role }) => DATED_ROLES.includes(role))) {
			await forEachPaced(new Set(rows.map(({ cells }) => cells[index] ?? '')), (text) => {
				// A year or a clock at the start leaves no doubt, and most cells have one.
				const date = /^(\d{4}|\d\d?:)/.test(text) ? null : momentIn(text)?.date;
				if (!date || date.dayFirst === date.monthFirst) return;
				if (date.dayFirst && date.monthFirst) question ??= { text, ...date };
				else only[date.dayFirst ? 'dayFirst' : 'monthFirst']++;
			});
		}
	}
	if (only.dayFirst > only.monthFirst * DECISIVE_RATIO) return { order: 'dayFirst' };
	if (only.monthFirst > only.dayFirst * DECISIVE_RATIO) return { order: 'monthFirst' };
	return { question };
}

/** The day that a date is under an order. With no order, no date in the file reads both ways. */
export const dayUnder = (date, order) => (order ? date[order] : (date.dayFirst ?? date.monthFirst));
