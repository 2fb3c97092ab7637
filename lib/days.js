// A "day" is a calendar date written YYYY-MM-DD, a "clock" is a wall time written HH:mm, and an
// "instant" is anything `new Date` accepts. Days and clocks are in the device's current zone.
import { DAY, EARLIEST_DAY, HOUR, LATEST_DAY, MINUTE } from '../constants/time.js';
import { offsetAt } from './utcOffset.js';

export { offsetAt };

const twoDigits = (number) => (number < 10 ? `0${number}` : `${number}`);

const timeOf = (instant) => (typeof instant === 'number' ? instant : new Date(instant).getTime());

// These run for every entry of a search, an import or an export, where `toISOString` and date-fns'
// `format` are too slow.
const dayTexts = new Map();
const isoEndings = Array(DAY / MINUTE);

const isoEnding = (minute) => (isoEndings[minute] ??= `T${clockOfMinute(minute)}:00.000Z`);

export function utcDayOf(instant) {
	const number = Math.floor(timeOf(instant) / DAY);
	if (!dayTexts.has(number)) {
		const date = new Date(number * DAY);
		const year = String(date.getUTCFullYear()).padStart(4, '0');
		dayTexts.set(
			number,
			[year, twoDigits(date.getUTCMonth() + 1), twoDigits(date.getUTCDate())].join('-'),
		);
	}
	return dayTexts.get(number);
}

export function toIso(instant) {
	const time = timeOf(instant);
	const isWholeMinute = time >= 0 && time % MINUTE === 0;
	return isWholeMinute
		? utcDayOf(time) + isoEnding((time % DAY) / MINUTE)
		: new Date(time).toISOString();
}

/** An instant moved by its offset, so that its UTC fields are what the device's clocks showed. */
export function wallTime(instant) {
	const time = timeOf(instant);
	return time + offsetAt(time);
}

export const dayOf = (instant) => utcDayOf(wallTime(instant));

export function minuteOfDay(instant) {
	const wall = wallTime(instant);
	return Math.floor((wall - Math.floor(wall / DAY) * DAY) / MINUTE);
}

export const clockOf = (instant) => clockOfMinute(minuteOfDay(instant));

export const clockOfMinute = (minute) =>
	`${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;

/** How far apart two times of day are on the dial, where 23:50 is near 00:10. */
export function minutesApart(minuteA, minuteB) {
	const gap = Math.abs(minuteA - minuteB);
	return Math.min(gap, DAY / MINUTE - gap);
}

export const wholeMinute = (instant) => Math.floor(timeOf(instant) / MINUTE) * MINUTE;

export const shiftDay = (day, count) => utcDayOf(Date.parse(day) + count * DAY);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

export const dayRange = (from, to) =>
	Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => shiftDay(from, index));

export const monthEnd = (month) => shiftDay(`${shiftDay(`${month}-01`, 31).slice(0, 7)}-01`, -1);

export const isDay = (text) =>
	/^\d{4}-\d\d-\d\d$/.test(text) &&
	text >= EARLIEST_DAY &&
	text <= LATEST_DAY &&
	utcDayOf(text) === text;

/** How far the clocks went forward (positive) or back between two instants, in milliseconds. */
export const clockShift = (from, to) => offsetAt(to) - offsetAt(from);

function firstShowing(wall) {
	const byEarlierOffset = wall - offsetAt(wall - DAY);
	if (wallTime(byEarlierOffset) === wall) return byEarlierOffset;
	const byLaterOffset = wall - offsetAt(wall + DAY);
	return wallTime(byLaterOffset) === wall ? byLaterOffset : byEarlierOffset;
}

/**
 * The instant at which a day shows a clock time. A time that the clocks skip moves forward. A time
 * that they repeat is its first pass, unless `near` lies in the second.
 */
export function atClock(day, clock, near) {
	const [year, month, date] = day.split('-').map(Number);
	const [hours, minutes] = clock.split(':').map(Number);
	const first = firstShowing(Date.UTC(year, month - 1, date, hours, minutes));
	if (!near) return first;

	const repeat = -clockShift(first, near);
	const second = first + repeat;
	const isRepeated = repeat > 0 && repeat <= 2 * HOUR && clockOf(second) === clock;
	return isRepeated && Math.abs(near - second) < repeat ? second : first;
}

export const dayStart = (day) => atClock(day, '00:00');

/** `instant` moved to a day and clock time. Seconds survive when it already shows them both. */
export const movedTo = (instant, day, clock) =>
	instant !== null && dayOf(instant) === day && clockOf(instant) === clock
		? instant
		: atClock(day, clock, instant);
