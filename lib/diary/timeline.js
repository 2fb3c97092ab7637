import { entryMatcher } from './search.js';

export const isFiltered = ({ categories, search }) => categories.length > 0 || search.trim() !== '';

/** A function that gives a day its `shown` entries under a filter, or null if the day is hidden. */
export function dayFilter(filter) {
	if (!isFiltered(filter)) return (day) => ({ ...day, shown: day.entries });
	const matches = entryMatcher(filter);
	return (day) => {
		const shown = day.entries.filter(matches);
		// What cannot be read might have matched, so a damaged day is never hidden.
		return shown.length || day.damaged ? { ...day, shown } : null;
	};
}

/**
 * The days of `pages`, newest first, with each `{ from, to, days }` in `rereads` taking the place of
 * what the pages hold for its range. Days outside the loaded pages are left for their own page.
 */
export function currentDays(pages, rereads) {
	const within = ({ from, to }, day) => day >= from && day <= to;
	const loaded = { from: pages.at(-1).from, to: pages[0].to };
	const kept = pages
		.flatMap((page) => page.days)
		.filter(({ day }) => !rereads.some((range) => within(range, day)));
	const fresh = rereads.flatMap((range) => range.days).filter(({ day }) => within(loaded, day));
	const byDay = new Map([...kept, ...fresh].map((day) => [day.day, day]));
	return [...byDay.values()].sort((a, b) => (a.day < b.day ? 1 : -1));
}
