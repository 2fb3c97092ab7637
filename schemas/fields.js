import * as z from 'zod';

const grouped = (number) => number.toLocaleString('en-US');

// An emoji or an accented letter counts once, however the keyboard encoded it.
const fits = (text, limit) => text.length <= limit || [...text.normalize()].length <= limit;

export const textUpTo = (limit) =>
	z.string().refine((text) => fits(text, limit), `Use at most ${grouped(limit)} characters`);

export function wholeNumber(min, max) {
	const range = `Enter a number from ${min} to ${grouped(max)}`;
	return z.int('Enter a whole number').min(min, range).max(max, range);
}

export const localDate = z.iso.date('Enter a date as YYYY-MM-DD');

export const zonedTime = z.iso.datetime({ offset: true, error: 'Enter a date and time' });

/** Accepts any offset and gives UTC, the form in which times are stored. */
export const utcTime = zonedTime.transform((time) => new Date(time).toISOString());
