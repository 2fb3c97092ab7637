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
 * @property {boolean} [hasEarlier] Whether the diary began before `from`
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

/** The kinds of the medicines that pass `isWanted`, judged on these logged days. */
function kindsOn(days, isWanted, corrections) {
	// Any one entry shows that a day was logged, and ten years of them all would take a while.
	const evidence = days.flatMap(({ entries, symptoms, doses }) => {
		const telling = [...symptoms, ...doses.filter(({ key }) => isWanted(key))];
		return telling.length ? telling.map(({ entry }) => entry) : entries.slice(0, 1);
	});
	return [...medicineKinds(evidence, corrections)].filter(([key]) => isWanted(key));
}

// A medicine in use this past year is judged on that year however much more has been read, so a
// month's figures are the same in every range.
function kindsOf(days, today, corrections) {
	const year = within(days, lastWholeMonths(12, today));
	const inUse = new Set(year.flatMap(({ doses }) => doses.map(({ key }) => key)));
	return new Map([
		...kindsOn(days, (key) => !inUse.has(key), corrections),
		...kindsOn(within(days, historyRange(today, today)), (key) => inUse.has(key), corrections),
	]);
}

/**
 * `corrections` is the setting `medicineKinds`.
 * @returns {History}
 */
export const historyOf = ({ from, to, days, hasEarlier }, corrections) => ({
	from,
	to,
	hasEarlier,
	days: days.filter(({ isLogged }) => isLogged),
	damagedDays: days.filter(({ damaged }) => damaged),
	symptoms: symptomsIn({ days }, { from, to, keys: null }),
	kinds: kindsOf(days, to, corrections),
});

/** A range without the time before the diary began, which is not unlogged. */
export const sinceDiaryBegan = ({ days, hasEarlier }, range) =>
	hasEarlier ? range : { ...range, from: later(range.from, days[0]?.day ?? range.to) };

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
