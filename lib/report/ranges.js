// Stretches of days, each `{ from, to }` with both ends included.
import { EARLIEST_DAY } from '../../constants/time.js';
import { monthEnd, shiftDay } from '../days.js';

export const earlier = (a, b) => (a < b ? a : b);
export const later = (a, b) => (a > b ? a : b);

export const monthOf = (day) => day.slice(0, 7);

export const wholeMonth = (month) => ({ from: `${month}-01`, to: monthEnd(month) });

export function shiftMonth(month, count) {
	const [year, number] = month.split('-').map(Number);
	return monthOf(new Date(Date.UTC(year, number - 1 + count)).toISOString());
}

export const lastDays = (count, today) => ({ from: shiftDay(today, 1 - count), to: today });

/** Since the same date `count` months ago, or since that month's end if it is shorter. */
export function lastMonths(count, today) {
	const month = shiftMonth(monthOf(today), -count);
	return { from: shiftDay(earlier(month + today.slice(7), monthEnd(month)), 1), to: today };
}

/** The same, taken back to the 1st, so that the oldest month can be compared with the others. */
export const lastWholeMonths = (count, today) => ({
	from: `${monthOf(lastMonths(count, today).from)}-01`,
	to: today,
});

export const wholeDiary = (today) => ({ from: EARLIEST_DAY, to: today });

/** 0 for a Monday, up to 6 for a Sunday. */
export const weekdayOf = (day) => (new Date(day).getUTCDay() + 6) % 7;

const LAST_DAY_OF = {
	day: (day) => day,
	week: (day) => shiftDay(day, 6 - weekdayOf(day)),
	month: (day) => monthEnd(monthOf(day)),
	year: (day) => `${day.slice(0, 4)}-12-31`,
};

/** A range cut at the end of each 'day', 'week', 'month' or 'year'. Its other fields carry over. */
export function splitRange(range, unit) {
	const parts = [];
	for (let from = range.from; from <= range.to; from = shiftDay(parts.at(-1).to, 1)) {
		parts.push({ ...range, from, to: earlier(LAST_DAY_OF[unit](from), range.to) });
	}
	return parts;
}

/** How many of `items` pass a test that all the early ones pass and all the later ones fail. */
function leadingCount(items, passes) {
	let [low, high] = [0, items.length];
	while (low < high) {
		const middle = (low + high) >> 1;
		if (passes(items[middle])) low = middle + 1;
		else high = middle;
	}
	return low;
}

/** Of `items` in the order of their `day`, those in a range. */
export const within = (items, { from, to }) =>
	items.slice(
		leadingCount(items, ({ day }) => day < from),
		leadingCount(items, ({ day }) => day <= to),
	);
