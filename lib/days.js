// A "day" is a calendar date written YYYY-MM-DD, a "clock" is a wall time written HH:mm, and an
// "instant" is anything `new Date` accepts. Days and clocks are in the device's current zone.
import { DAY, EARLIEST_DAY, HOUR, LATEST_DAY, MINUTE } from '../constants/time.js';

const twoDigits = (number) => (number < 10 ? `0${number}` : `${number}`);

export const toIso = (instant) => new Date(instant).toISOString();

export const utcDayOf = (instant) => toIso(instant).slice(0, 10);

// These two run for every entry of a search or export, where date-fns' `format` is too slow.
export function dayOf(instant) {
	const date = new Date(instant);
	return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

export function clockOf(instant) {
	const date = new Date(instant);
	return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

export function minuteOfDay(instant) {
	const date = new Date(instant);
	return date.getHours() * 60 + date.getMinutes();
}

export const clockOfMinute = (minute) =>
	`${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;

/** How far apart two times of day are on the dial, where 23:50 is near 00:10. */
export function minutesApart(minuteA, minuteB) {
	const gap = Math.abs(minuteA - minuteB);
	return Math.min(gap, DAY / MINUTE - gap);
}

export const wholeMinute = (instant) => Math.floor(+new Date(instant) / MINUTE) * MINUTE;

export const shiftDay = (day, count) => utcDayOf(Date.parse(day) + count * DAY);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

export const dayRange = (from, to) =>
	Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => shiftDay(from, index));

export const monthEnd = (month) => shiftDay(`${shiftDay(`${month}-01`, 31).slice(0, 7)}-01`, -1);

export const isDay = (text) =>
	/^\d{4}-\d\d-\d\d$/.test(text) &&
	text >= EARLIEST_DAY &&
	text <= LATEST_DAY &&
	!isNaN(Date.parse(text)) &&
	utcDayOf(text) === text;

/** How far the clocks went forward (positive) or back between two instants, in milliseconds. */
export const clockShift = (from, to) =>
	(new Date(from).getTimezoneOffset() - new Date(to).getTimezoneOffset()) * MINUTE;

/**
 * The instant at which a day shows a clock time. A time that the clocks skip moves forward. A time
 * that they repeat is its first pass, unless `near` lies in the second.
 */
export function atClock(day, clock, near) {
	const [year, month, date] = day.split('-').map(Number);
	const [hours, minutes] = clock.split(':').map(Number);
	const first = new Date(year, month - 1, date, hours, minutes).getTime();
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
