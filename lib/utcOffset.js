// The one place that asks `Date` about the zone. Hermes adds today's standard offset, and a whole
// hour of summer time, to every date in history, so each answer is checked against `Intl`. That is
// slow, and the error changes only when the clocks do, so it is measured once for each week.
import { DAY, HOUR, MINUTE } from '../constants/time.js';

const WEEK = 7 * DAY;
// Time began on a Thursday.
const WEEKDAYS = ['Thu', 'Fri', 'Sat', 'Sun', 'Mon', 'Tue', 'Wed'];
const WEEKDAY_AND_CLOCK = { weekday: 'short', hour: '2-digit', minute: '2-digit', hour12: false };

const dateOffset = (date) => Math.round(0 - date.getTimezoneOffset()) * MINUTE;

function errorAgainst(formatter, time) {
	const text = formatter.format(time);
	const [hours, minutes] = text.match(/\d+/g);
	const weekday = WEEKDAYS.findIndex((name) => text.includes(name));
	// An iPhone's own 12-hour setting can overrule `hour12`.
	const hour = /[AP]M/i.test(text) ? (hours % 12) + (/PM/i.test(text) ? 12 : 0) : hours % 24;
	const shown = weekday * DAY + hour * HOUR + minutes * MINUTE;
	const gap = shown - Math.floor(time / MINUTE) * MINUTE - dateOffset(new Date(time));
	return gap - Math.round(gap / WEEK) * WEEK;
}

let formatter;
let confirmedError = 0;

function errorAt(time) {
	const error = formatter && errorAgainst(formatter, time);
	if (error === 0 || error === confirmedError) return error;
	// A formatter keeps the zone that it was made in, so a new one must confirm that `Date` is wrong.
	formatter = new Intl.DateTimeFormat('en-US', WEEKDAY_AND_CLOCK);
	confirmedError = errorAgainst(formatter, time);
	return confirmedError;
}

// A week's error, or null if it changes during that week.
const weeklyErrors = new Map();

/** How far the device's clocks were ahead of UTC at an instant, in milliseconds. */
export function offsetAt(instant) {
	const date = new Date(instant);
	const claimed = dateOffset(date);
	if (Number.isNaN(claimed)) return NaN;

	const start = Math.floor(date.getTime() / WEEK) * WEEK;
	// With the claimed offset in the key, what was learnt in one zone is not applied in the next.
	const key = (start + claimed) / MINUTE;
	if (!weeklyErrors.has(key)) {
		const error = errorAt(start);
		weeklyErrors.set(key, error === errorAt(start + WEEK) ? error : null);
	}
	return claimed + (weeklyErrors.get(key) ?? errorAt(date.getTime()));
}
