// Whether a table's times such as 0.25 are on the clock, 00:25, or parts of a day, 06:00.
import { HOUR } from '../../../constants/time.js';
import { unique } from '../../collections.js';
import { refuse } from './cells.js';
import { decimalTimeIn } from './moments.js';
import { TIMED_ROLES } from './roles.js';

// Beside a 7.75, a 7.25 is a quarter past.
const DECIMAL_HOUR = /^[1-9]\d?[.,](6+7|75|83+|333+)$/;
const LONG_FRACTION = /[.,]\d{3}/;

/** Which of 'clock' and 'fraction' the times in a table show that it uses. */
function formsUsedIn({ columns, rows }) {
	const times = columns
		.filter(({ role }) => TIMED_ROLES.includes(role))
		.flatMap(({ index }) => unique(rows.map(({ cells }) => cells[index])))
		.filter((text) => decimalTimeIn(text))
		.map((text) => ({ text, ...decimalTimeIn(text) }));
	if (times.some(({ text }) => DECIMAL_HOUR.test(text))) return [];

	const belowOne = times.filter(({ fraction }) => fraction !== undefined);
	if (belowOne.length < times.length) {
		const isMixed = belowOne.some(({ text }) => LONG_FRACTION.test(text));
		return isMixed ? ['clock', 'fraction'] : ['clock'];
	}
	const areFractions =
		times.some(({ clock }) => clock === undefined) ||
		times.every(({ fraction }) => fraction % HOUR === 0);
	return areFractions ? ['fraction'] : [];
}

/** The milliseconds after midnight that a `decimal` time means in its table. */
export function timeMeant(text, decimal, { remembered, table }) {
	const readings = remembered(formsUsedIn, table).flatMap((form) => decimal[form] ?? []);
	if (unique(readings).length === 1) return readings[0];
	return refuse(text, 'can mean more than one time. Write or format it like 07:30');
}
