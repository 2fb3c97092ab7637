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

const exactKey = (entry) =>
	`${entry.occurredAt.slice(0, 16)}|${entry.category}|${entry.name}|${entry.amount}|${entry.intensity}|${entry.durationMin}|${entry.bodyArea}|${entry.note}`;

// A file of nothing but one minute must not take quadratic time.
const MOST_COMPARED = 100;

/** Pairs each stored entry with at most one from the file, so that two equal rows stay two. */
function pairedWithStored(entries, stored) {
	const unpaired = groupBy(stored, exactKey);
	const paired = new Set(entries.filter((entry) => unpaired.get(exactKey(entry))?.pop()));

	const byMinute = groupBy([...unpaired.values()].flat(), minuteOf);
	for (const entry of entries) {
		const rivals = (!paired.has(entry) && byMinute.get(minuteOf(entry))) || [];
		const index = rivals
			.slice(0, MOST_COMPARED)
			.findIndex((own) => isSameEvent(own, entry) && isNoteExtended(own, entry));
		if (index < 0) continue;
		rivals.splice(index, 1);
		paired.add(entry);
	}
	return paired;
}

/** Sleeps that lie mostly inside a stored one: the same night, typed by hand or from another app. */
function sleepsCovered(entries, stored) {
	const dayNumber = ({ end }) => Math.floor(end / DAY);
	const storedByDay = groupBy(stored.filter(isSleep).map(spanOf), dayNumber);
	return entries.filter(isSleep).filter((sleep) => {
		const span = spanOf(sleep);
		const covers = ({ start, end }) =>
			Math.min(end, span.end) - Math.max(start, span.start) > (span.end - span.start) / 2;
		return [-1, 0, 1].some((shift) => storedByDay.get(dayNumber(span) + shift)?.some(covers));
	});
}

/** @returns {Set} Those of `entries` that are among the `stored` ones. */
export const alreadyHere = (entries, stored) =>
	new Set(
		stored.length ? [...pairedWithStored(entries, stored), ...sleepsCovered(entries, stored)] : [],
	);
