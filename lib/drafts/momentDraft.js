import { HOUR } from '../../constants/time.js';
import { atClock, clockOf, dayOf, movedTo, shiftDay } from '../days.js';
import { isTooFarAhead } from '../diary/entries.js';

/**
 * The date and time of an entry being edited.
 * @typedef {object} Moment
 * @property {number} instant
 * @property {string} day As asked for, which `instant` can differ from by the rules below
 * @property {string} clock Likewise
 * @property {boolean} dateChosen
 */

const LATE_ENTRY_WINDOW = 6 * HOUR;

export const momentAt = (instant) => ({
	instant,
	day: dayOf(instant),
	clock: clockOf(instant),
	dateChosen: false,
});

export const withDay = (moment, day) => ({
	...moment,
	instant: movedTo(moment.instant, day, moment.clock),
	day,
	dateChosen: true,
});

/** The present time of day, on any day. */
export const momentOn = (day, now) =>
	day === dayOf(now) ? momentAt(now) : withDay(momentAt(now), day);

/**
 * Just after midnight, a late-evening time with the date untouched means yesterday. Once the date shows
 * yesterday, so does any time that today has not reached.
 */
export function withClock(moment, clock, now) {
	const sameDay = movedTo(moment.instant, moment.day, clock);
	const dayBefore = atClock(shiftDay(moment.day, -1), clock);
	const meansYesterday =
		!moment.dateChosen &&
		isTooFarAhead(sameDay, now) &&
		dayBefore <= now &&
		(now - dayBefore <= LATE_ENTRY_WINDOW || dayOf(moment.instant) < moment.day);
	return { ...moment, clock, instant: meansYesterday ? dayBefore : sameDay };
}

/** Whether the clocks jumped over the time that was asked for. */
export const wasSkipped = ({ instant, clock }) => instant !== null && clockOf(instant) !== clock;
