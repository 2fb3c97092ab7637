// Tells which of a file's entries the diary has already.
import { DAY, MINUTE } from '../../../constants/time.js';
import { groupBy } from '../../collections.js';
import { wallTime } from '../../days.js';
import { nameKey } from '../../diary/names.js';
import { isSleep, spanOf } from '../../diary/sleep.js';
import { withoutFormulaGuard } from '../csv.js';

// By the wall clock and to the minute, which is all that our own file says.
const minuteOf = (entry) => Math.floor(wallTime(entry.occurredAt) / MINUTE);

const folded = (text) => nameKey(withoutFormulaGuard(text ?? ''));
const isSameText = (a, b) => a === b || folded(a) === folded(b);

// The category is left aside, so that a name given another one last time is still known.
const isSameEvent = (a, b) =>
	a.intensity === b.intensity &&
	a.durationMin === b.durationMin &&
	isSleep(a) === isSleep(b) &&
	isSameText(a.name, b.name) &&
	isSameText(a.amount, b.amount) &&
	isSameText(a.bodyArea, b.bodyArea);

/** Whether one note is the other with more written in it since. */
function isNoteExtended(a, b) {
	const [one, other] = [folded(a.note), folded(b.note)];
	return one.includes(other) || other.includes(one);
}

const isIdentical = (a, b) =>
	a.name === b.name && a.note === b.note && a.category === b.category && isSameEvent(a, b);

const fullKey = (entry) =>
	`${entry.occurredAt}|${entry.category}|${entry.name}|${entry.amount}|${entry.intensity}|${entry.durationMin}|${entry.bodyArea}|${entry.note}`;

// A file of nothing but one minute must not take quadratic time.
const MOST_COMPARED = 100;

// The closest likeness comes first. A full key is slow to make, so it is only for crowded instants.
const PAIRINGS = [
	[({ occurredAt }) => occurredAt, isIdentical],
	[fullKey, isIdentical],
	[minuteOf, (a, b) => isSameEvent(a, b) && isNoteExtended(a, b)],
];

/** Takes out of `rivals` one that `matches` an entry, and says whether there was one. */
function takeMatch(rivals = [], entry, matches) {
	for (let at = 0; at < Math.min(rivals.length, MOST_COMPARED); at++) {
		if (!matches(rivals[at], entry)) continue;
		rivals.splice(at, 1);
		return true;
	}
	return false;
}

/** Pairs each stored entry with at most one from the file, so that two equal rows stay two. */
function unpaired(entries, stored) {
	for (const [keyOf, matches] of PAIRINGS) {
		if (entries.length === 0 || stored.length === 0) break;
		const groups = groupBy(stored, keyOf);
		entries = entries.filter((entry) => !takeMatch(groups.get(keyOf(entry)), entry, matches));
		stored = [...groups.values()].flat();
	}
	return entries;
}

/** A sleep that lies mostly inside a stored one is the same night, typed or from another app. */
function withoutCoveredSleeps(entries, stored) {
	const dayNumber = ({ end }) => Math.floor(end / DAY);
	const storedByDay = groupBy(stored.filter(isSleep).map(spanOf), dayNumber);
	return entries.filter((entry) => {
		if (!isSleep(entry)) return true;
		const span = spanOf(entry);
		const covers = ({ start, end }) =>
			Math.min(end, span.end) - Math.max(start, span.start) > (span.end - span.start) / 2;
		return ![-1, 0, 1].some((shift) => storedByDay.get(dayNumber(span) + shift)?.some(covers));
	});
}

/** @returns {Set} Those of `entries` that are not among the `stored` ones. */
export const notYetHere = (entries, stored) =>
	new Set(withoutCoveredSleeps(unpaired(entries, stored), stored));
