import { LIMITS } from '../../constants/limits.js';
import { DAY, MINUTE } from '../../constants/time.js';
import { dayOf, dayStart, shiftDay, toIso, wholeMinute } from '../days.js';

// Beyond this, a missing duration is an old entry and not an episode that is still going on.
const LONGEST_EPISODE = 31 * DAY;

export const minutesSince = (start, now) => (wholeMinute(now) - wholeMinute(start)) / MINUTE;

export const couldEndNow = (start, now) =>
	wholeMinute(start) <= now && now - start <= LONGEST_EPISODE;

/**
 * An episode too long for one entry, as one set of fields for each local day that it touches. A
 * 25-hour day needs two. The first keeps the episode's own time and its note.
 */
export function splitByDay(fields, now) {
	const pieces = [];
	for (let start = wholeMinute(fields.occurredAt); start < wholeMinute(now);) {
		const midnight = dayStart(shiftDay(dayOf(start), 1));
		const end = Math.min(wholeMinute(now), midnight, start + LIMITS.durationMin * MINUTE);
		const later = pieces.length ? { occurredAt: toIso(start), note: null } : {};
		pieces.push({ ...fields, ...later, durationMin: (end - start) / MINUTE });
		start = end;
	}
	return pieces;
}
