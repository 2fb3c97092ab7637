// Reads dates and times as spreadsheets and other apps write them.
import { isExists } from 'date-fns/isExists';
import { DAY, HOUR, MINUTE } from '../../../constants/time.js';
import { atClock, clockOfMinute, utcDayOf } from '../../days.js';
import { foldText } from '../../text.js';
import { plainly } from '../../typed.js';
import { monthNumber } from './calendarWords.js';
import { unhedged } from './cells.js';

/**
 * What one cell says about when. Either half may be missing.
 * @typedef {object} Moment
 * @property {{ dayFirst: ?string, monthFirst: ?string }} [date] The day under each order, or null
 *   where that order gives none. They differ only for a date such as 1/2/26.
 * @property {number} [time] Milliseconds after midnight
 * @property {number} [offset] From UTC, in milliseconds
 * @property {boolean} [isRough] Whether its time stands for a part of the day
 * @property {{ clock?: number, fraction?: number }} [decimal] In place of `time`, for a number such
 *   as 0.25: its time as hours and minutes, and as a spreadsheet's part of a day
 */

const LONGEST_MOMENT = 80;
const SECOND = 1000;
const LAST_SHORT_YEAR = 68;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

const HALF_OF_DAY = String.raw`(?: ?([ap])\.? ?m?\.?)?`;
const ZONE = String.raw`(?: ?(z|utc|gmt))?(?: ?([+-])(\d\d?)(?::?(\d\d))?)?`;
const TIME_AT_END = new RegExp(
	String.raw`(?:^|t|,? (?:at |um |- )?)(\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?${HALF_OF_DAY}${ZONE}$`,
);
const HOUR_AT_END = /(?:^|,? (?:at )?)(\d\d?)(?:\.?(\d\d))?() ?([ap])\.? ?m\.?$/;
const TIME_WITHOUT_COLON = /^(\d\d?)(?:[.h]?(\d\d)|h)?$/;

const WORD = String.raw`([^\d\s.,/-]+)`;
const GAP = String.raw`(?:[\s.,/-]+(?:de |of )?)?`;
const DAY_NUMBER = String.raw`(\d\d?)(?:st|nd|rd|th|er)?`;
const YEAR = String.raw`'?(\d{4}|\d\d)\.?`;
const YEAR_FIRST = /^(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)\.?$/;
const EITHER_ORDER = new RegExp(String.raw`^(\d\d?)[-/. ] ?(\d\d?)[-/. ] ?${YEAR}$`);
const NAMED_SECOND = new RegExp(`^${DAY_NUMBER}${GAP}${WORD}${GAP}${YEAR}$`);
const NAMED_FIRST = new RegExp(String.raw`^${WORD}${GAP}${DAY_NUMBER}[\s.,/-]+${YEAR}$`);
const YEAR_THEN_NAME = new RegExp(String.raw`^(\d{4})${GAP}${WORD}${GAP}${DAY_NUMBER}\.?$`);
const WEEKDAY = /^[^\d\s]+ |,? \(?[^\d\s]+\)?$/;

function dayFrom(year, month, date) {
	const century = year.length > 2 ? 0 : year > LAST_SHORT_YEAR ? 1900 : 2000;
	const parts = [century + +year, +month, +date];
	if (!isExists(parts[0], parts[1] - 1, parts[2]) || parts[0] < 1000) return null;
	return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

const eitherWay = (dayFirst, monthFirst = dayFirst) =>
	dayFirst || monthFirst ? { dayFirst, monthFirst } : null;

const DATE_FORMS = [
	[YEAR_FIRST, (year, month, date) => eitherWay(dayFrom(year, month, date))],
	[EITHER_ORDER, (a, b, year) => eitherWay(dayFrom(year, b, a), dayFrom(year, a, b))],
	[NAMED_SECOND, (date, word, year) => eitherWay(dayFrom(year, monthNumber(word), date))],
	[YEAR_THEN_NAME, (year, word, date) => eitherWay(dayFrom(year, monthNumber(word), date))],
	[NAMED_FIRST, (word, date, year) => eitherWay(dayFrom(year, monthNumber(word), date))],
];

function dateIn(plain) {
	for (const [form, read] of DATE_FORMS) {
		const match = form.exec(plain);
		if (match) return read(match[1], match[2], match[3]);
	}
	return null;
}

function timeIn([, hours, minutes = 0, seconds, half, zone, sign, zoneHours = 0, zoneMinutes = 0]) {
	const hour = half && hours <= 12 ? (hours % 12) + (half === 'p' ? 12 : 0) : +hours;
	const time = (hour * 60 + +minutes) * MINUTE + (seconds || 0) * SECOND;
	if (time > DAY || minutes > 59 || seconds > 59 || zoneHours > 14) return null;
	if (!zone && !sign) return { time };
	return { time, offset: (sign === '-' ? -1 : 1) * (zoneHours * 60 + +zoneMinutes) * MINUTE };
}

// Each turns one way of writing a moment into a plainer one.
const RESPELLINGS = [
	[/(\d) ?[年년] ?(\d+) ?[月월] ?(\d+) ?[日일]/, '$1-$2-$3 '],
	[
		/(\d) ?[時时点시] ?(?:(\d\d?) ?[分분])?$/,
		(_, hour, minutes = '') => `${hour}:${minutes.padStart(2, '0')}`,
	],
	[/(?:午前|上午|오전) ?([\d:]+)/, ' $1 am'],
	[/(?:午後|下午|오후) ?([\d:]+)/, ' $1 pm'],
	[/\(((?:GMT|UTC)[^()]*)\)$/, '$1'],
	// A zone's name is no offset: CST and IST each stand for three.
	[/(:\d\d.*?) \(?(?!GMT)[A-Z]{2,3}T\)?$/, '$1'],
	[/(Z|[+-]\d\d:?\d\d) ?[([][^()[\]]+[)\]]$/, '$1'],
	[/^kl\.? ?| ?(uhr|uur|hrs)$/i, ''],
];

function tidied(text) {
	if (text.length > LONGEST_MOMENT) return '';
	if (/^[\d/:.-]+( [\d:.]+)?$/.test(text)) return text;
	const respelt = RESPELLINGS.reduce(
		(plain, [from, to]) => plain.replace(from, to),
		unhedged(text),
	);
	return foldText(plainly(respelt)).replace(/\s+/g, ' ').trim();
}

/** @returns {?Moment} For text that can only be a date or a time. */
export function momentIn(text) {
	const plain = tidied(text);
	const clock = TIME_AT_END.exec(plain) ?? HOUR_AT_END.exec(plain);
	const time = clock && timeIn(clock);
	const rest = plain.slice(0, clock?.index);
	if (!rest || (clock && !time)) return time;
	const date = dateIn(rest) ?? dateIn(rest.replace(WEEKDAY, ''));
	return date && { date, time: time?.time, offset: time?.offset };
}

const momentAt = (instant, offset) => ({
	date: eitherWay(utcDayOf(instant)),
	time: instant % DAY,
	offset,
});

/** A spreadsheet counts in days, with the time as their fraction. Four places tell only the minute. */
function lengthOfDays(text) {
	const unit = /[.,]\d{5}/.test(text) ? SECOND : MINUTE;
	return Math.round((text.replace(',', '.') * DAY) / unit) * unit;
}

/** A Moment's `decimal`, or null for text that is not a small number with a point or comma. */
export function decimalTimeIn(text) {
	if (!/^\d{0,2}[.,]\d+(e-0?\d)?$/i.test(text)) return null;
	const clock = TIME_WITHOUT_COLON.exec(text);
	return {
		clock: (clock && timeIn(clock))?.time,
		fraction: /^0?[.,]|e/i.test(text) ? lengthOfDays(text) : undefined,
	};
}

/**
 * For a cell that is meant to be a date, so that a bare number can be 20260203, a spreadsheet's
 * serial number or a Unix time.
 * @returns {?Moment}
 */
export function dateCell(text) {
	const compact = /^(\d{4})(\d\d)(\d\d)$/.exec(text);
	if (compact) return momentIn(compact.slice(1).join('-'));
	if (/^1\d{9}(\d{3})?$/.test(text)) return momentAt(+text.padEnd(13, '0'), 0);
	if (!/^[2-6]\d{4}([.,]\d+)?$/.test(text)) return momentIn(text);

	const moment = momentAt(SPREADSHEET_EPOCH + lengthOfDays(text));
	return moment.time ? moment : { date: moment.date };
}

// Each is the middle of its quarter of the day.
const PARTS_OF_DAY = [
	[/^(pre|overnight)$/, 3],
	[/^(am|morning|morgens|vormittags?|matin|(por la )?manana|mattina|manha|ochtend)$/, 9],
	[/^(noon|midday|mittags?|midi|mediodia)$/, 12],
	[/^(mid|afternoon|nachmittags?|apres-midi|(por la )?tarde|pomeriggio|middag)$/, 15],
	[/^(pm|evening|night|abends?|soir|(por la )?noche|sera|noite|avond)$/, 21],
];

/**
 * For a cell that is meant to be a time, so that it can be 7.30, 0730 or "morning" too.
 * @returns {?Moment}
 */
export function timeCell(text) {
	const moment = dateCell(text);
	if (moment) return moment;
	const plain = tidied(text);
	if (plain === 'all day') return {};
	const hour = PARTS_OF_DAY.find(([words]) => words.test(plain))?.[1];
	if (hour) return { time: hour * HOUR, isRough: true };
	const decimal = decimalTimeIn(text);
	if (decimal) return (decimal.clock ?? decimal.fraction) === undefined ? null : { decimal };
	const clock = TIME_WITHOUT_COLON.exec(plain);
	return clock && timeIn(clock);
}

/** The instant of a moment's time on a day. With no offset, it is on the device's clock. */
export const instantOn = (day, { time, offset }) =>
	offset === undefined
		? atClock(day, clockOfMinute(Math.floor(time / MINUTE))) + (time % MINUTE)
		: Date.parse(day) + time - offset;
