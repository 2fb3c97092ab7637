// Everything in a diary that might go with a symptom.
import { groupBy, unique } from '../collections.js';
import { nameKey } from '../diary/names.js';
import { listOf } from '../words.js';
import { ascending, middleOf, quantileOf } from './statistics.js';
import { termsOf, withoutAmounts } from './terms.js';
import { MIN_DAYS } from './thresholds.js';

/**
 * @typedef {object} Factor
 * @property {'item'|'often'|'cycle'|'group'|'tag'|'sleepHours'|'sleepQuality'|'steps'} kind
 * @property {string} name
 * @property {string} family Shared by ways of counting one thing, of which one at most is reported
 * @property {number[]} days Those that have it, in order
 * @property {import('./layOut.js').Taking[]} takings Its entries, where it is made of any
 * @property {boolean} [isNarrow] Whether it is a phrase whose words are also tested one by one
 * @property {number} [limit] The times a day, hours, quality or steps at which it begins to count
 */

const DAILY_SHARE = 0.7;
const CYCLE = { shortest: 21, longest: 40, slack: 7, longestPause: 3, fewest: 3 };
const AROUND = [-2, -1, 0, 1, 2];

// Nobody knows where their own short night begins, so a few places are tried.
const EXTREME_SHARES = [0.12, 0.19, 0.27, 0.4];
export const MEASURED = {
	sleepHours: { name: 'short sleep', sign: 1 },
	sleepQuality: { name: 'poor sleep', sign: 1 },
	steps: { name: 'high steps', sign: -1 },
};

export const factorFrom = (takings, values) => ({
	kind: 'item',
	...values,
	days: unique(takings.map(({ day }) => day)),
	takings,
});

/** Every term with its takings. Each taking is also given its own `terms`. */
function* termsIn(days) {
	const byName = new Map();
	const terms = new Map();
	for (const taking of days.flatMap((day) => day.takings)) {
		const { name, category } = taking.entry;
		if (!byName.has(name)) {
			const found = termsOf(name);
			byName.set(name, found.length ? found : [{ key: nameKey(name), text: name.trim() }]);
			yield;
		}
		taking.terms = byName.get(name);
		for (const { key, text } of taking.terms) {
			// Milk is the same in a drink and a dish, but the ice of ice skating is not.
			const place = category === 'activity' ? `${category}:${key}` : key;
			if (!terms.has(place)) terms.set(place, { place, words: key.split(' '), text, takings: [] });
			const term = terms.get(place);
			if (text.length < term.text.length) term.text = text;
			term.takings.push(taking);
		}
	}
	return [...terms.values()];
}

/** What to call terms that only ever come together: "ice cream", or "ham and egg". */
function nameOfAll(terms) {
	const alone = terms[0].takings.find((taking) => taking.terms.length === terms.length);
	if (alone) return withoutAmounts(alone.entry.name);

	const named = [];
	for (const term of [...terms].sort((a, b) => b.words.length - a.words.length)) {
		const isNew = (word) => !named.some(({ words }) => words.includes(word));
		if (term.words.every(isNew)) named.push(term);
	}
	return listOf(terms.filter((term) => named.includes(term)).map(({ text }) => text));
}

const signatureOf = ({ takings }) => takings.map(({ index }) => index).join();

function* itemsIn(days) {
	const common = (yield* termsIn(days)).filter(({ takings }) => takings.length >= CYCLE.fewest);
	const items = [];
	for (const terms of groupBy(common, signatureOf).values()) {
		const [{ takings, place }] = terms;
		const isNarrow =
			takings[0].entry.category === 'food' && terms.every(({ words }) => words.length > 1);
		items.push(factorFrom(takings, { name: nameOfAll(terms), family: place, isNarrow }));
		yield;
	}
	return items;
}

/** For something taken most days: the days with more of it, from the taking that makes it more. */
function oftenOf(item, days) {
	const keptDays = days.filter(({ isKept }) => isKept).length;
	if (item.days.length < DAILY_SHARE * keptDays) return [];
	const eachDay = [...groupBy(item.takings, ({ day }) => day).values()];
	const counts = eachDay.map(({ length }) => length);
	const imbalance = (usual) => Math.abs(counts.filter((n) => n > usual).length - keptDays / 2);
	const [usual] = unique(counts).sort((a, b) => imbalance(a) - imbalance(b) || a - b);
	const beyond = eachDay.flatMap((takings) => takings.slice(usual));
	const limit = Math.min(...counts.filter((count) => count > usual));
	return beyond.length ? [factorFrom(beyond, { ...item, kind: 'often', limit })] : [];
}

/** For an activity that recurs about monthly, such as a period: the five days around each start. */
function cycleOf(item, days) {
	if (item.takings.some(({ entry }) => entry.category !== 'activity')) return [];
	const starts = item.days.filter((day, at) => !(day - item.days[at - 1] <= CYCLE.longestPause));
	const gaps = starts.slice(1).map((day, index) => day - starts[index]);
	const usual = middleOf(gaps);
	if (starts.length < CYCLE.fewest || usual < CYCLE.shortest || usual > CYCLE.longest) return [];
	// A start that was not logged leaves a double gap.
	const isRegular = (gap) => [usual, 2 * usual].some((due) => Math.abs(gap - due) <= CYCLE.slack);
	if (gaps.filter(isRegular).length < 0.75 * gaps.length) return [];
	const around = starts.flatMap((start) => AROUND.map((offset) => start + offset));
	return [{ ...item, kind: 'cycle', days: around.filter((day) => days[day]) }];
}

/** An item and the other ways of counting it. */
export const waysToCount = (item, days) => [item, ...oftenOf(item, days), ...cycleOf(item, days)];

const daysWhere = (days, holds) => days.flatMap((day, index) => (holds(day) ? index : []));

export function extremesOf(kind, days) {
	const { name, sign } = MEASURED[kind];
	const values = ascending(days.flatMap((day) => (day[kind] === null ? [] : sign * day[kind])));
	const furthest = values.findLast((value) => value < values.at(-1));
	if (furthest === undefined) return [];
	const cuts = EXTREME_SHARES.map((share) => Math.min(furthest, quantileOf(values, share)));
	// Where most days tie, the extreme is what lies beyond them.
	const beyondUsual = values.findLast((value) => value < quantileOf(values, 0.5)) ?? values[0];
	return unique(cuts.map((cut) => Math.min(cut, beyondUsual))).map((cut) => ({
		kind,
		name,
		family: `measured:${kind}`,
		limit: sign * cut,
		days: daysWhere(days, (day) => day[kind] !== null && sign * day[kind] <= cut),
		takings: [],
	}));
}

function groupsOf(groups, takings) {
	const byName = groupBy(groups.length ? takings : [], ({ entry }) => nameKey(entry.name));
	return groups.map(({ label, names }) => {
		const own = unique(names.map(nameKey)).flatMap((key) => byName.get(key) ?? []);
		own.sort((a, b) => a.index - b.index);
		return factorFrom(own, { kind: 'group', name: label, family: `group:${label}` });
	});
}

const tagOf = (tag, days) => ({
	kind: 'tag',
	name: tag.label,
	family: `tag:${tag.label}`,
	days: daysWhere(days, ({ date }) => tag.days.includes(date)),
	takings: [],
});

/** @returns {Generator<void, Factor[]>} Those met on enough days to be tested. */
export function* factorsIn({ days, takings }, { groups, dayTags }) {
	const items = yield* itemsIn(days);
	const factors = [];
	for (const item of items) {
		factors.push(...waysToCount(item, days));
		yield;
	}
	return [
		...factors,
		...Object.keys(MEASURED).flatMap((kind) => extremesOf(kind, days)),
		...groupsOf(groups, takings),
		...dayTags.map((tag) => tagOf(tag, days)),
	].filter((factor) => factor.days.length >= MIN_DAYS);
}
