// Reads values as people type them. Each reader gives null for an empty field, and the text itself
// when it cannot be read, for a schema to refuse.
import { sum } from './collections.js';

const DIGIT_ZEROS = [0x660, 0x6f0, 0x966];
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}([ ,.'’٬]\d{2,3})*[ ,.'’٬]\d{3}$/;
const DIRECTION_MARKS = /[\u200e\u200f\u061c]/g;

const toWesternDigit = (digit) => {
	const code = digit.charCodeAt(0);
	return code - DIGIT_ZEROS.find((zero) => code - zero < 10);
};

/** Trimmed, in lower case and with Western digits. */
export const plainly = (text) =>
	text
		.replace(/\s*½/g, '.5')
		.normalize('NFKC')
		.replace(DIRECTION_MARKS, '')
		.replace(/[٠-٩۰-۹०-९]/g, toWesternDigit)
		.trim()
		.toLowerCase();

const reader = (read) => (text) => (text.trim() ? (read(plainly(text)) ?? text) : null);

export const typedText = (text) => text.trim() || null;

function wholeNumberIn(plain) {
	if (GROUPED_THOUSANDS.test(plain)) return Number(plain.replace(/\D/g, ''));
	return /^-?\d+$/.test(plain) ? Number(plain) : null;
}

export const typedWholeNumber = reader((plain) => wholeNumberIn(plain.replace(/ ?steps?$/, '')));

const DECIMAL = String.raw`(\d+(?:[.,٫]\d+)?|[.,٫]\d+)`;
const SIGNED_DECIMAL = new RegExp(`^-?${DECIMAL}$`);
const decimalIn = (digits) => Number(digits.replace(/[,٫]/, '.'));

/** A number with a decimal point or comma: "7.5" or "7,5". */
export const typedDecimal = reader((plain) =>
	SIGNED_DECIMAL.test(plain) ? decimalIn(plain) : null,
);

const UNITS = [
	['d|days?', 1440],
	['h|hrs?|hours?|std', 60],
	['m|mins?|minutes?', 1],
	['s|secs?|seconds?', 1 / 60],
];
const WITH_UNITS = new RegExp(
	`^${UNITS.map(([names]) => `(?:${DECIMAL} ?(?:${names})\\.?(?:,? and |, | )?)?`).join('')}$`,
);

// Each is rewritten, in turn, towards numbers that all have their units.
const SHORTHANDS = [
	[/\s+/g, ' '],
	[/^(about |~ ?)/, ''],
	[/^half an? /, '0.5 '],
	[/^an? /, '1 '],
	[/^(\d+):([0-5]\d):([0-5]\d)$/, '$1h$2m$3s'],
	[/^(\d+):([0-5]\d)( ?(h|hrs?|hours?))?$/, '$1h$2m'],
	[/(h|hrs?|hours?) ?([0-5]?\d)$/, 'h$2m'],
];

/** Minutes, from "90", "1h30", "1:30", "1,5 h", "2 hours" or "1d 02h 05m". No limit is applied. */
export const typedDuration = reader((plain) => {
	const spelt = SHORTHANDS.reduce((text, rule) => text.replace(...rule), plain);
	const minutes = wholeNumberIn(spelt.replace(/ ?(m|mins?|minutes?)\.?$/, ''));
	const amounts = spelt && WITH_UNITS.exec(spelt)?.slice(1);
	if (minutes !== null || !amounts) return minutes;
	return Math.round(sum(amounts.map((amount = '0', unit) => decimalIn(amount) * UNITS[unit][1])));
});
