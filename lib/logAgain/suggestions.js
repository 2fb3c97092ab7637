// What this person is most likely to log now, worked out from their latest entries alone.
import { DAY, HOUR, MINUTE } from '../../constants/time.js';
import { groupBy, sum, unique } from '../collections.js';
import { minuteOfDay, minutesApart } from '../days.js';
import { itemKey, nameKey } from '../diary/names.js';
import { isSymptom } from '../diary/symptoms.js';
import { currentVersions, doseKey, isDue } from './doses.js';

/** How many of the latest days with entries the app learns from. */
export const RECENT_LOGGED_DAYS = 45;

const REPEAT_CHIPS = 6;
const PLACES_FOR_DUE = 2;
const SYMPTOM_CHIPS = 2;
const HALF_LIFE = 21 * DAY;
const NEAR_MINUTES = 90;
const AT_ANY_HOUR = 0.03;
const JUST_LOGGED = 2 * HOUR;
const JUST_LOGGED_DEMOTION = 0.1;
const SITTING_GAP = 5 * MINUTE;
const LARGEST_SET = 6;
// A set is usual if it was whole at two of each member's last three sittings at its time of day.
const FEWEST_SET_SITTINGS = 2;
const JUDGED_SITTINGS = 3;

const setKey = (keys) => [...keys].sort().join('\n');
const weightOf = (uses) => sum(uses.map((use) => use.weight));
const strongest = (candidates, count) =>
	candidates.sort((a, b) => b.score - a.score).slice(0, count);

/** Each named entry with its weight as evidence for now, and the sitting in which it was logged. */
function weigh(entries, now) {
	const keys = new Map();
	const minuteNow = minuteOfDay(now);
	const newest = Date.parse(entries.at(-1)?.occurredAt);
	let previous = { time: -Infinity, sitting: 0 };

	return entries.map((entry, order) => {
		const time = Date.parse(entry.occurredAt);
		const spelling = `${entry.category}:${entry.name}`;
		if (!keys.has(spelling)) keys.set(spelling, itemKey(entry));
		const minute = minuteOfDay(time);
		const minutesAway = minutesApart(minute, minuteNow);
		const closeness = AT_ANY_HOUR + Math.exp(-0.5 * (minutesAway / NEAR_MINUTES) ** 2);
		previous = {
			entry,
			order,
			time,
			minute,
			key: keys.get(spelling),
			weight: closeness * 0.5 ** ((newest - time) / HALF_LIFE),
			sitting: previous.sitting + Number(time - previous.time > SITTING_GAP),
		};
		return previous;
	});
}

/** Gives each use the entry that its chip repeats. Each current dose of a medicine is its own item. */
const withCurrentVersions = (uses) =>
	[...groupBy(uses, (use) => use.key).values()]
		.flatMap((own) => {
			const versions = currentVersions(own);
			const keys = new Map(unique(versions).map((version) => [version, doseKey(version)]));
			return own.map((use, index) => ({
				...use,
				key: keys.get(versions[index]),
				entry: versions[index].entry,
			}));
		})
		.sort((a, b) => a.order - b.order);

/** The groups of items that were logged at one sitting: all of it, and each category within it. */
function candidateSets(uses) {
	const sittings = [...groupBy(uses, (use) => use.sitting).values()];
	const groups = sittings.flatMap((all) => [
		all,
		...groupBy(all, (use) => use.entry.category).values(),
	]);
	const sets = groups
		.map((group) => unique(group.map((use) => use.key)))
		.filter((keys) => keys.length > 1 && keys.length <= LARGEST_SET);
	const distinct = new Map(sets.map((keys) => [setKey(keys), keys]));
	return [...distinct.values()].sort((a, b) => b.length - a.length);
}

/** Whether an item's latest uses still go with a set, so that a stopped medicine soon leaves it. */
function stillBelongs(uses, latestOfSet, setSittings) {
	const atSetTime = uses.filter(
		(use) =>
			minutesApart(use.minute, latestOfSet.minute) <= NEAR_MINUTES || setSittings.has(use.sitting),
	);
	const judged = unique(atSetTime.map((use) => use.sitting)).slice(-JUDGED_SITTINGS);
	return judged.filter((sitting) => setSittings.has(sitting)).length >= FEWEST_SET_SITTINGS;
}

function rankRepeats(uses, now) {
	const usesOf = groupBy(uses, (use) => use.key);
	const wasJustLogged = (key) =>
		usesOf.get(key).some(({ time }) => Math.abs(now - time) < JUST_LOGGED);
	const chip = (keys, evidence) => ({
		key: setKey(keys),
		entries: keys.map((key) => usesOf.get(key).at(-1).entry),
		isDue: keys.some((key) => isDue(usesOf.get(key), now)),
		score: weightOf(evidence) * (wasJustLogged(keys[0]) ? JUST_LOGGED_DEMOTION : 1),
	});

	const chips = [];
	const unclaimed = new Map(usesOf);
	for (const keys of candidateSets(uses)) {
		const members = keys.map((key) => unclaimed.get(key));
		const shared = members
			.map((own) => new Set(own.map((use) => use.sitting)))
			.reduce((a, b) => new Set([...a].filter((sitting) => b.has(sitting))));
		if (shared.size < FEWEST_SET_SITTINGS) continue;

		const together = members[0].filter((use) => shared.has(use.sitting));
		const isUsual = keys.every((key) => stillBelongs(usesOf.get(key), together.at(-1), shared));
		// Once part of a set is logged, the rest must be reachable without logging that part twice.
		if (!isUsual || unique(keys.map(wasJustLogged)).length > 1) continue;

		chips.push(chip(keys, together));
		keys.forEach((key, index) =>
			unclaimed.set(
				key,
				members[index].filter((use) => !shared.has(use.sitting)),
			),
		);
	}
	for (const [key, own] of unclaimed) {
		if (own.length) chips.push(chip([key], own));
	}
	// After travel the usual hours are wrong, so medicines that are coming due keep places of their own.
	const due = strongest(
		chips.filter((candidate) => candidate.isDue),
		PLACES_FOR_DUE,
	);
	const others = strongest(
		chips.filter((candidate) => !due.includes(candidate)),
		REPEAT_CHIPS - due.length,
	);
	return strongest([...due, ...others], REPEAT_CHIPS);
}

function rankSymptoms(uses) {
	const chips = [...groupBy(uses, (use) => use.key)].map(([key, own]) => {
		const areas = [...groupBy(own, ({ entry }) => nameKey(entry.bodyArea ?? '')).values()];
		const usual = areas.reduce((best, area) => (area.length >= best.length ? area : best));
		const entry = { ...own.at(-1).entry, bodyArea: usual.at(-1).entry.bodyArea };
		return { key, entries: [entry], score: weightOf(own) };
	});
	return strongest(chips, SYMPTOM_CHIPS);
}

/** Chips of `{ key, entries }`, likeliest first. `history` runs oldest first. */
export function suggest(history, now) {
	const named = history.filter((entry) => entry.name !== null);
	const repeatable = named.filter((entry) => !isSymptom(entry));
	return {
		symptoms: rankSymptoms(weigh(named.filter(isSymptom), now)),
		repeats: rankRepeats(withCurrentVersions(weigh(repeatable, now)), now),
	};
}
