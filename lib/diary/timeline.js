// The Timeline is read in pages of `{ from, to, days }`, outwards from the day that it opens on.
import { EARLIEST_DAY, LATEST_DAY } from '../../constants/time.js';
import { shiftDay } from '../days.js';
import { emptyDay } from './day.js';
import { rowsOfDay } from './rows.js';
import { rowFilter } from './search.js';

export const isFiltered = ({ categories, search }) => categories.length > 0 || search.trim() !== '';

/** A function that gives a day the rows `shown` under a filter. */
export function dayFilter(filter) {
	const matching = rowFilter(filter);
	return (day) => ({ ...day, shown: matching(rowsOfDay(day)) });
}

// What cannot be read might have matched, so a damaged day is never hidden.
export const isListed = (day, filter) =>
	day.shown.length > 0 || day.damaged || (day.steps !== null && !isFiltered(filter));

export const olderThan = ({ from }) =>
	from === EARLIEST_DAY ? null : { from: EARLIEST_DAY, to: shiftDay(from, -1) };

export const newerThan = ({ to }) =>
	to === LATEST_DAY ? null : { from: shiftDay(to, 1), to: LATEST_DAY, oldestFirst: true };

/**
 * The leading pages that join up with no gap, each having been read for one of `ranges`. A page that
 * an import has overfilled ends early, and those after it must be read anew.
 */
export function joinedPages(pages, ranges, after) {
	const gap = pages.findIndex(
		(page, index) =>
			!page ||
			(index > 0 && JSON.stringify(after(pages[index - 1])) !== JSON.stringify(ranges[index])),
	);
	return gap < 0 ? pages : pages.slice(0, gap);
}

/** `days`, newest first, with a day that was jumped to among them, unless it precedes them all. */
export function withPickedDay(days, picked) {
	const index = days.findIndex(({ day }) => day <= picked);
	if (index < 0 || days[index].day === picked) return days;
	return [...days.slice(0, index), { ...emptyDay(picked), shown: [] }, ...days.slice(index)];
}

/** The list's lines for a day: `{ type, key, day }`, and `row` for an entry. */
export function linesOfDay(day, picked) {
	const line = (type, name = type) => ({ type, key: `${day.day} ${name}`, day });
	return [
		line('header'),
		...(day.damaged ? [line('damage')] : []),
		...(day.day === picked && day.shown.length === 0 ? [line('empty')] : []),
		// With the day in its key, a moved entry does not drag the scroll position along with it.
		...day.shown.map((row) => ({ ...line('entry', row.id), row })),
	];
}

/** The index of an entry that was saved or restored since `before`, or -1. Paging adds none. */
export function addedIndex(before, lines) {
	const known = new Set(before.lines.map(({ row }) => row?.id));
	return lines.findIndex(
		({ row, day: { day } }) => row && !known.has(row.id) && day >= before.from && day <= before.to,
	);
}
