// Reads dates and times as spreadsheets and other apps write them.
import { isExists } from 'date-fns/isExists';
import { DAY, MINUTE } from '../../../constants/time.js';
import { atClock, clockOfMinute, utcDayOf } from '../../days.js';
import { foldText } from '../../text.js';
import { plainly } from '../../typed.js';
import { monthNumber } from './calendarWords.js';

/**
 * What one cell says about when. Either half may be missing.
 * @typedef {object} Moment
 * @property {{ dayFirst: ?string, monthFirst: ?string }} [date] The day under each order, or null
 *   where that order gives none. They differ only for a date such as 1/2/26.
 * @property {number} [time] Milliseconds after midnight
 * @property {number} [offset] From UTC, in milliseconds
 */

const LONGEST_MOMENT = 64;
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
const YEAR_FIRST = /^(\d{4})[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)[.日]?$/;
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

const tidied = (text) =>
	text.length > LONGEST_MOMENT
		? ''
		: foldText(plainly(text))
				.replace(/\s+/g, ' ')
				.replace(/ ?(uhr|hrs)$/, '');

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

	const seconds = Math.round((text.replace(',', '.') * DAY) / SECOND);
	const moment = momentAt(SPREADSHEET_EPOCH + seconds * SECOND);
	return moment.time ? moment : { date: moment.date };
}

// Each is the middle of its quarter of the day.
const PARTS_OF_DAY = [
	[/^(pre|overnight)$/, '3'],
	[/^(am|morning)$/, '9'],
	[/^(noon|midday)$/, '12'],
	[/^(mid|afternoon)$/, '15'],
	[/^(pm|evening|night)$/, '21'],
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
	const clock = TIME_WITHOUT_COLON.exec(hour ?? plain);
	return clock && timeIn(clock);
}

/** The instant of a moment's time on a day. With no offset, it is on the device's clock. */
export const instantOn = (day, { time, offset }) =>
	offset === undefined
		? atClock(day, clockOfMinute(Math.floor(time / MINUTE))) + (time % MINUTE)
		: Date.parse(day) + time - offset;
