// Whether two entries tell of the same event, by what they say.
import { MINUTE } from '../../../constants/time.js';
import { wallTime } from '../../days.js';
import { nameKey } from '../../diary/names.js';
import { isSleep } from '../../diary/sleep.js';
import { withoutFormulaGuard } from '../csv.js';

/** A file of nothing but one minute must not take quadratic time. */
export const MOST_COMPARED = 100;

export const utcMinuteOf = (entry) => Math.floor(Date.parse(entry.occurredAt) / MINUTE);

/** By the wall clock, which is all that our own file says. */
export const wallMinuteOf = (entry) => Math.floor(wallTime(entry.occurredAt) / MINUTE);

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

export const isAlike = (a, b) => isSameEvent(a, b) && isNoteExtended(a, b);

export const isIdentical = (a, b) =>
	a.name === b.name && a.note === b.note && a.category === b.category && isSameEvent(a, b);
