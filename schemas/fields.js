import * as z from 'zod';
import { EARLIEST_DAY, LATEST_DAY } from '../constants/time.js';

// Messages are built only when needed, as the first use of a number format is slow.
const upTo = (words, limit, unit = '') => ({
	error: () => `${words} ${limit.toLocaleString('en-US')}${unit}`,
});

const MOST_UNITS_IN_A_LETTER = 4;
// No writing needs more than 30 marks on one letter, by Unicode's stream-safe rule.
const PILE_OF_MARKS = /\p{M}{31}/u;

// An emoji or an accented letter counts once, however the keyboard encoded it.
function fits(text, limit) {
	if (text.length <= limit) return true;
	// These come first because `normalize` takes quadratic time over a pile of marks.
	if (text.length > limit * MOST_UNITS_IN_A_LETTER || PILE_OF_MARKS.test(text)) return false;
	return [...text.normalize()].length <= limit;
}

export const textUpTo = (limit) =>
	z.string().refine((text) => fits(text, limit), upTo('Use at most', limit, ' characters'));

/** A UUID is the same in either case. */
export const rowId = z.uuid().toLowerCase();

export function wholeNumber(min, max) {
	const range = upTo(`Enter a number from ${min} to`, max);
	return z.int('Enter a whole number').min(min, range).max(max, range);
}

// The two end days are left out, so that a time stays inside the span in every zone.
const inDiarySpan = (schema) =>
	schema.refine(
		(text) => text.slice(0, 10) > EARLIEST_DAY && text < LATEST_DAY,
		`Enter a date after ${EARLIEST_DAY} and before ${LATEST_DAY}`,
	);

export const localDate = inDiarySpan(z.iso.date('Enter a date as YYYY-MM-DD'));

const NOT_A_TIME = 'Enter a date and time';
const isoTime = z.iso.datetime({ offset: true, error: NOT_A_TIME });

export const zonedTime = inDiarySpan(isoTime);

const isInStoredForm = (time) => time.length === 24 && time[10] === 'T' && time[23] === 'Z';

// Databases and scripts write a space before the time, or an offset without its colon.
const withIsoPunctuation = (time) =>
	isInStoredForm(time) ? time : time.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');

const inUtc = (time) => (isInStoredForm(time) ? time : (new Date(time).toJSON() ?? time));

/** Accepts any offset and gives UTC, the form in which times are stored. Pipes would be slower. */
export const utcTime = inDiarySpan(
	z.string(NOT_A_TIME).overwrite(withIsoPunctuation).check(isoTime),
).overwrite(inUtc);
