import { EARLIEST_DAY } from '../../constants/time.js';
import { groupBy, unique } from '../collections.js';
import { shiftDay } from '../days.js';
import { medicineKinds } from '../diary/medicines.js';
import { DAYS_COMPARED } from './beforeAfter.js';
import { feltOn } from './dayFacts.js';
import { earlier, lastWholeMonths, later, within } from './ranges.js';

/**
 * The diary from some day up to today, ready to be counted.
 * @typedef {object} History
 * @property {string} from
 * @property {string} to
 * @property {import('./dayFacts.js').DayFacts[]} days The logged ones, oldest first
 * @property {{ day: string }[]} damagedDays
 * @property {{ key: string, name: string, dayCount: number }[]} symptoms The most frequent first
 * @property {Map<string, 'daily'|'asNeeded'>} kinds Of each medicine, by `nameKey`
 */

/**
 * What a figure is about.
 * @typedef {object} Scope
 * @property {string} from
 * @property {string} to
 * @property {?string[]} keys The chosen symptoms' `nameKey`s, or null for all
 */

/** The days to read for figures that start at `from`: a year at least, and what came before it. */
export function historyRange(from, today) {
	const first = earlier(from, lastWholeMonths(12, today).from);
	return { from: later(shiftDay(first, -DAYS_COMPARED), EARLIEST_DAY), to: today };
}

// A medicine in use this past year is judged on that year however much more has been read, so a
// month's figures are the same in every range.
function kindsOf(days, today, corrections) {
	const year = lastWholeMonths(12, today);
	const judge = (range) =>
		medicineKinds(
			within(days, range).flatMap(({ entries }) => entries),
			corrections,
		);
	const inUse = new Set(within(days, year).flatMap(({ doses }) => doses.map(({ key }) => key)));
	return new Map([
		...judge({ from: EARLIEST_DAY, to: year.from }),
		...[...judge(historyRange(today, today))].filter(([key]) => inUse.has(key)),
	]);
}

/**
 * `corrections` is the setting `medicineKinds`.
 * @returns {History}
 */
export const historyOf = ({ from, to, days }, corrections) => ({
	from,
	to,
	days: days.filter(({ isLogged }) => isLogged),
	damagedDays: days.filter(({ damaged }) => damaged),
	symptoms: symptomsIn({ days }, { from, to, keys: null }),
	kinds: kindsOf(days, to, corrections),
});

/** A range without the time before the diary began, which is not unlogged. */
export const sinceDiaryBegan = (history, range) => ({
	...range,
	from: later(range.from, history.days[0]?.day ?? range.to),
});

/** The symptoms felt in a scope as `{ key, name, dayCount }`, the most frequent first. */
export function symptomsIn(history, scope) {
	const felt = within(history.days, scope).flatMap((facts) =>
		feltOn(facts, scope.keys).map((symptom) => ({ ...symptom, day: facts.day })),
	);
	return [...groupBy(felt, ({ key }) => key)]
		.map(([key, own]) => ({
			key,
			name: own.at(-1).entry.name,
			dayCount: unique(own.map(({ day }) => day)).length,
		}))
		.sort((a, b) => b.dayCount - a.dayCount);
}
