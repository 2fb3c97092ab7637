// Tells which of a file's entries the diary has already.
import { DAY } from '../../../constants/time.js';
import { addToGroup, groupBy } from '../../collections.js';
import { timeSpanOf } from '../../diary/episodes.js';
import { isSleep, spanOf } from '../../diary/sleep.js';
import { forEachPaced, yieldIfDue } from '../../slices.js';
import { isAlike, isIdentical, wallMinuteOf, MOST_COMPARED, utcMinuteOf } from './likeness.js';
import { originOf } from './origins.js';
import { zoneShifts } from './zoneShifts.js';

/**
 * One way to tell that an entry of the file is a stored one: they have the same key and they `match`.
 * Those that only have the same key are given to the `fallbacks`.
 * @typedef {{ keyOf: Function, storedKeyOf?: Function, match: Function, fallbacks?: Pairing[] }} Pairing
 */

// A Map is several times faster with small integers as its keys.
const shortened = (origin) => (origin % 2 ** 30) | 0;
const ORIGIN_KEYS = {
	keyOf: (entry) => shortened(entry.origin),
	storedKeyOf: (stored) => shortened(originOf(stored)),
};
const isFromSameRow = (stored, entry) => originOf(stored) === entry.origin;

const BY_ORIGIN = {
	...ORIGIN_KEYS,
	match: (stored, entry) => stored.occurredAt === entry.occurredAt && isFromSameRow(stored, entry),
	fallbacks: [{ ...ORIGIN_KEYS, match: isFromSameRow }],
};

const fullKey = (entry) =>
	`${entry.occurredAt}|${entry.category}|${entry.name}|${entry.amount}|${entry.intensity}|${entry.durationMin}|${entry.bodyArea}|${entry.note}`;

// The closest likeness comes first. A full key finds it in a crowded minute too.
const byLikeness = (keyOf) => ({
	keyOf,
	match: isIdentical,
	fallbacks: [
		{ keyOf: fullKey, match: isIdentical },
		{ keyOf, match: isAlike },
	],
});

const byShift = (minutes) => ({
	keyOf: (entry) => wallMinuteOf(entry) + minutes,
	storedKeyOf: wallMinuteOf,
	match: isIdentical,
});

/** Takes out of `rivals` one that matches an entry, and says whether there was one. */
function takeMatch(rivals, entry, match) {
	for (let at = 0; at < Math.min(rivals.length, MOST_COMPARED); at++) {
		if (!match(rivals[at], entry)) continue;
		rivals.splice(at, 1);
		return true;
	}
	return false;
}

/**
 * What is left of both lists once they are paired one to one, so that two equal rows stay two.
 * @param {Pairing[]} pairings
 */
async function unpaired({ entries, stored }, [pairing, ...others]) {
	if (!pairing || entries.length === 0 || stored.length === 0) return { entries, stored };
	const { keyOf, storedKeyOf = keyOf, match, fallbacks = [] } = pairing;
	const groups = new Map();
	await forEachPaced(stored, (entry) => addToGroup(groups, storedKeyOf(entry), entry));

	const [unrivalled, rivalled, theirGroups] = [[], [], []];
	await forEachPaced(entries, (entry) => {
		const rivals = groups.get(keyOf(entry));
		if (!rivals) unrivalled.push(entry);
		else if (!takeMatch(rivals, entry, match)) {
			rivalled.push(entry);
			theirGroups.push(rivals);
		}
	});
	const rivals = theirGroups.flatMap((group) => group.splice(0));
	const left = await unpaired({ entries: rivalled, stored: rivals }, fallbacks);
	await forEachPaced(groups.values(), (group) => group.forEach((entry) => left.stored.push(entry)));
	return unpaired({ entries: unrivalled.concat(left.entries), stored: left.stored }, others);
}

/** A sleep that lies mostly inside a stored one is the same night, typed or from another app. */
function coveredSleepTest(stored) {
	const dayNumber = ({ end }) => Math.floor(end / DAY);
	const storedByDay = groupBy(stored.filter(isSleep).map(spanOf), dayNumber);
	return (sleep) => {
		const span = spanOf(sleep);
		const covers = ({ start, end }) =>
			Math.min(end, span.end) - Math.max(start, span.start) > (span.end - span.start) / 2;
		return [-1, 0, 1].some((shift) => storedByDay.get(dayNumber(span) + shift)?.some(covers));
	};
}

/** Another zone's midnights can cut a long attack into one piece more than was stored of it. */
function sparePieceTest(stored) {
	const piecesByOrigin = groupBy(
		stored.filter(({ durationMin }) => durationMin),
		originOf,
	);
	return (piece) => {
		const spans = piecesByOrigin.get(piece.origin)?.map(timeSpanOf) ?? [];
		const { end } = timeSpanOf(piece);
		return spans.some((span) => span.end >= end) && spans.some(({ start }) => start < end - DAY);
	};
}

/** @returns {Promise<Set>} Those of an app's `entries` that are not among the `stored` ones. */
export async function notYetHere(entries, stored, app) {
	const unknown = await unpaired({ entries, stored }, [BY_ORIGIN]);
	const pairings = app.isExact
		? [
				...(await zoneShifts(unknown.entries, unknown.stored)).map(byShift),
				byLikeness(wallMinuteOf),
			]
		: [byLikeness(utcMinuteOf)];
	const left = await unpaired(unknown, pairings);

	await yieldIfDue();
	const [isCoveredSleep, isSparePiece] = [coveredSleepTest(stored), sparePieceTest(stored)];
	const missing = new Set();
	await forEachPaced(left.entries, (entry) => {
		const isHere = isSleep(entry)
			? isCoveredSleep(entry)
			: entry.durationMin && isSparePiece(entry);
		if (!isHere) missing.add(entry);
	});
	return missing;
}
