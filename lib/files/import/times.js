// Works out when a row's events and its sleep took place.
import { LIMITS } from '../../../constants/limits.js';
import { DAY, EARLIEST_DAY, HOUR, MINUTE } from '../../../constants/time.js';
import { atClock, clockOf, clockShift, dayOf, offsetAt, shiftDay } from '../../days.js';
import { isTooFarAhead } from '../../diary/entries.js';
import { minutesSince } from '../../diary/episodes.js';
import { DiaryError } from '../../errors.js';
import { minutesIn, refuse, withUnit } from './cells.js';
import { dayUnder } from './dateOrder.js';
import { timeMeant } from './decimalTimes.js';
import { dateCell, instantOn, timeCell } from './moments.js';

const NOON = { time: 12 * HOUR };
// Exporters write the first day of 1970 for a date that they do not have.
const EARLIEST_REAL_DAY = '1970-01-03';
// Between bare clock times, a longer night is a bedtime that lacks its "pm".
const LONGEST_UNDATED_SLEEP = 16 * HOUR;
const SMALL_HOURS = 6 * HOUR;
const EVENING = 18 * HOUR;

/** A cell's `{ day, time, offset }`, any of which may be missing. */
function readMoment(text, context, read = timeCell) {
	if (text === undefined) return {};
	const moment = context.remembered(read, text);
	if (read === dateCell && !moment?.date) refuse(text, 'is not a date');
	if (!moment) refuse(text, 'is not a time');
	const day = moment.date && dayUnder(moment.date, context.order);
	if (day === null) refuse(text, 'has its day and month the other way round from the rest');
	// A spreadsheet may write a bare time on its day zero.
	const isBareTime = read === timeCell && day <= EARLIEST_DAY;
	const { decimal, offset, isRough } = moment;
	const time = decimal ? timeMeant(text, decimal, context) : moment.time;
	return { day: isBareTime ? undefined : day, time, offset, isRough };
}

function readDated(text, context, read) {
	const moment = readMoment(text, context, read);
	if (moment.day < EARLIEST_REAL_DAY) refuse(text, 'is too long ago to be a real date');
	return moment;
}

/** The first instant from `start` on at which the clock shows a moment's time. */
function nextShowing(moment, start) {
	const sameDay = instantOn(dayOf(start), moment);
	return sameDay >= start ? sameDay : instantOn(shiftDay(dayOf(start), 1), moment);
}

/**
 * When a row took place: its `day`, its `instant`, and whether it is `isTimed` or went to noon. A
 * part of the day `isRough`.
 */
export function readStart(record, context) {
	const dated = readDated(record.date, context, dateCell);
	const timed = readMoment(record.time, context);
	const day = dated.day ?? timed.day ?? eveningBefore(record, context);
	if (!day) throw new DiaryError('It has no date');

	// A stamp from another day says when the row was written, not when it happened.
	const isLaterStamp = timed.day && timed.day !== day;
	const hasOwnTime = dated.time !== undefined && !(context.midnightIsBlank && dated.time === 0);
	const clock = timed.time !== undefined && !isLaterStamp ? timed : hasOwnTime && dated;
	const instant = rowInstant(day, clock || NOON, context);
	return { day, instant, isTimed: Boolean(clock), isRough: clock.isRough };
}

/** Like `readStart`, for an item with a time of its own. After an evening, 00:30 is the next day. */
export function readOwnStart(text, start, context) {
	const moment = readMoment(text, context);
	if (moment.time === undefined && !moment.day) return start;
	const isPastMidnight =
		moment.time < SMALL_HOURS && start.instant >= instantOn(start.day, { time: EVENING });
	const day = moment.day ?? shiftDay(start.day, isPastMidnight ? 1 : 0);
	const instant = instantOn(day, moment.time === undefined ? NOON : moment);
	return { day, instant, isRough: moment.isRough };
}

/** Noon, or 21:00 for "evening", is our choice of time, so today's row is not refused for it. */
export function refuseFuture(instant, start, { now, today }) {
	if (!isTooFarAhead(instant, now)) return;
	const isOurChoice =
		instant === instantOn(today, NOON) ||
		(start.isRough && start.day === today && instant === start.instant);
	if (!isOurChoice) throw new DiaryError('It is in the future');
}

/** Counting from midnight is much quicker. Gives null near a change of the clocks, where it is wrong. */
function startOfPlainDay(day) {
	const wall = Date.parse(day);
	return clockShift(wall - DAY, wall + 2 * DAY) ? null : wall - offsetAt(wall);
}

function rowInstant(day, clock, { app, remembered, previousInstant }) {
	const midnight = clock.offset === undefined ? remembered(startOfPlainDay, day) : null;
	const instant = midnight === null ? instantOn(day, clock) : midnight + clock.time;
	if (!(app.isExact && instant < previousInstant)) return instant;

	// Our own rows are in time order, which tells the two passes of a repeated hour apart.
	const secondPass = atClock(day, clockOf(instant), instant + HOUR);
	return secondPass >= previousInstant ? secondPass : instant;
}

/** A row that is only a night is about the day that the night ended: its steps were taken then. */
function eveningBefore({ bedtime }, context) {
	const moment = readDated(bedtime, context);
	return moment.time === undefined || !moment.day
		? moment.day
		: dayOf(instantOn(moment.day, moment) - SMALL_HOURS);
}

/** The minutes from a row's start to its end, or undefined when the two do not give a length. */
export function minutesToEnd(record, start, context) {
	const dated = readDated(record.endDate, context, dateCell);
	const timed = readMoment(record.end, context);
	const day = dated.day ?? timed.day;
	const clock = [timed, dated].find(({ time }) => time !== undefined);
	if (!(clock && start.isTimed) && (day ?? start.day) === start.day) return undefined;

	const isAfternoon = context.endsLackPm && !day && instantOn(start.day, clock) < start.instant;
	const end = day
		? instantOn(day, (start.isTimed && clock) || NOON)
		: nextShowing(isAfternoon ? { time: clock.time + NOON.time } : clock, start.instant);
	if (end < start.instant) throw new DiaryError('It ends before it starts');
	return minutesSince(start.instant, end) || undefined;
}

function sleepLengthOf(text) {
	if (text === undefined) return undefined;
	return (minutesIn(withUnit(text, 'h')) ?? refuse(text, 'is not a length of sleep')) * MINUTE;
}

function spanBetween(bed, wake, wakeDay) {
	if (bed.day) {
		const start = instantOn(bed.day, bed);
		return { start, end: wake.day ? instantOn(wake.day, wake) : nextShowing(wake, start) };
	}
	const bedDay = bed.time < wake.time ? wakeDay : shiftDay(wakeDay, -1);
	const span = { start: instantOn(bedDay, bed), end: instantOn(wakeDay, wake) };
	if (span.end - span.start > LONGEST_UNDATED_SLEEP) {
		throw new DiaryError('Its sleep would last over 16 hours. Write its times with am and pm');
	}
	return span;
}

function spanOf(record, start, context) {
	const [bed, wake] = [record.bedtime, record.wake].map((text) => readDated(text, context));
	if (context.nightsLackPm && bed.time >= SMALL_HOURS) {
		bed.time = (bed.time + NOON.time) % DAY;
	}
	const [hasBed, hasWake] = [bed.time !== undefined, wake.time !== undefined];
	const isUndated = !bed.day && !wake.day && !context.app.isExact && !record.isDatedByBedtime;
	const isNightAfter = isUndated
		? context.isNightAfter()
		: record.isDatedByBedtime && bed.time >= wake.time;
	const wakeDay = wake.day ?? (isNightAfter ? shiftDay(start.day, 1) : start.day);
	if (hasBed && hasWake) return spanBetween(bed, wake, wakeDay);

	// Our own file writes a sleep of under three minutes as 0.0 hours. Elsewhere 0 is no sleep.
	const written = sleepLengthOf(record.sleepLength);
	const length = written === 0 && context.app.isExact ? MINUTE : written;
	if (!length) {
		if (hasBed || hasWake)
			throw new DiaryError(`Its sleep has no ${hasBed ? 'wake time' : 'bedtime'}`);
		return null;
	}
	if (hasBed) {
		const bedDay = bed.day ?? shiftDay(wakeDay, bed.time + length >= 24 * HOUR ? -1 : 0);
		return { start: instantOn(bedDay, bed), end: instantOn(bedDay, bed) + length };
	}
	const end = context.app.isExact ? start.instant : instantOn(wakeDay, hasWake ? wake : NOON);
	return { start: end - length, end };
}

/** A row's sleep as `{ start, end }`, or null. */
export function readSleepSpan(record, start, context) {
	if (!(record.bedtime ?? record.wake ?? record.sleepLength)) return null;
	const span = spanOf(record, start, context);
	if (span && span.end <= span.start) throw new DiaryError('Its sleep ends before it starts');
	if (span && span.end - span.start > LIMITS.sleepHours * HOUR) {
		throw new DiaryError(`Its sleep lasts more than ${LIMITS.sleepHours} hours`);
	}
	return span;
}
