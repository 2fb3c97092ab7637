import { CATEGORY_KEYS } from '../../constants/categories.js';
import { groupBy, sum } from '../collections.js';
import { foldText } from '../text.js';
import { nameKey } from './names.js';
import { isFineDayMark } from './symptoms.js';

/**
 * A name as it is listed and renamed: one category's spellings that differ only in case or accents.
 * Spacing counts here, unlike in `nameKey`, so that "Head ache" can be found and put right.
 * @typedef {object} Name
 * @property {string} category
 * @property {string} name The most used spelling
 * @property {number} count
 * @property {string} entryId One of its entries, by which a link can mean it without quoting it
 * @property {{ name: string, count: number }[]} spellings Most used first
 */

const keyOf = ({ category, name }) => `${category}:${foldText(name)}`;

const mostUsedFirst = (a, b) =>
	b.count - a.count || (a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1);

/** A test for whatever has the same category and name, in any case. */
export function sameNameAs({ category, name }) {
	const key = keyOf({ category, name });
	// A diary says the same few things thousands of times.
	const verdicts = new Map();
	return (other) => {
		if (other.category !== category || other.name === null) return false;
		if (!verdicts.has(other.name)) verdicts.set(other.name, keyOf(other) === key);
		return verdicts.get(other.name);
	};
}

/** Adds entries to `tally`, a Map that `namesIn` reads. */
export function tallyNames(tally, entries) {
	for (const { id, category, name } of entries) {
		if (name === null) continue;
		const key = `${category}:${name}`;
		if (tally.has(key)) tally.get(key).count++;
		else tally.set(key, { category, name, count: 1, entryId: id });
	}
}

/** @returns {Name[]} By category, then most used first. The mark of a fine day is not a name. */
export function namesIn(tally) {
	const spellings = [...tally.values()].filter((one) => !isFineDayMark(one)).sort(mostUsedFirst);
	const rank = ({ category }) => CATEGORY_KEYS.indexOf(category);
	return [...groupBy(spellings, keyOf).values()]
		.map((own) => ({ ...own[0], count: sum(own.map(({ count }) => count)), spellings: own }))
		.sort((a, b) => rank(a) - rank(b) || mostUsedFirst(a, b));
}

/** The names that hold every word of `search`, however either is spaced. */
export function matchingNames(names, search) {
	const words = search.split(/\s+/).map(nameKey).filter(Boolean);
	return names.filter(({ name }) => words.every((word) => nameKey(name).includes(word)));
}

/** How many of a Name's entries are not spelt exactly so. */
const countUnlike = ({ spellings }, spelling) =>
	sum(spellings.filter(({ name }) => name !== spelling).map(({ count }) => count));

/** What renaming `from` would do. A merge takes the spelling of the name that it `joins`. */
export function renamePlan(names, from, typed) {
	const joins = names.filter(sameNameAs({ ...from, name: typed })).find((name) => name !== from);
	const to = joins?.name ?? typed;
	return { to, joins, count: countUnlike(from, to) };
}
