// Sorts each row's cells by their columns' roles, still as text.
import { capitalised } from '../../words.js';
import { monthNumber } from './calendarWords.js';
import { decimalIn, isAbsent, isBlank, isNone, wholeNumberIn, withUnit, wordsOf } from './cells.js';
import { dateCell, timeCell } from './moments.js';
import { timedColumn } from './ownTimes.js';
import { NAMED_CATEGORIES, PAIRED_ROLES } from './roles.js';
import { TOTALS } from './vocabulary.js';

/**
 * A row's text under the name of each role that only one column has, such as `date` and `severity`.
 * @typedef {object} Record
 * @property {{ column: import('./columns.js').Column, text: string }[]} lists Cells that make entries.
 *   Each may have a `severity`, an `amount` and an `ownTime`.
 * @property {string[]} notes
 * @property {string[]} [names] In place of `name`, where an app gives several
 * @property {string} [formulaError] Such as #REF!, where it would pass for a name or an amount
 * @property {string} [ignored] The name of a measurement that the diary has no place for
 */

const DATE_PARTS = ['date', 'year', 'month', 'day'];
// A time needs the names that it is for, and free text goes after the lines with headings.
const READ_LAST = ['ownTime', 'note'];
const DITTO = /^(|"|''|〃|ditto)$/i;
const TAKES_NONE = ['severity', 'value', 'name', 'symptom'];
const TAKES_ANY_TEXT = [...NAMED_CATEGORIES, 'name', 'amount', 'value'];
const FORMULA_ERROR = /^#[A-Z/0]+[!?]$/;
const INVISIBLE = /\x1b\[[\d;]*m|[\0-\x08\v\f\x0e-\x1f\x7f\u200b\ufeff]/g;
const IN_WORDS = /^\D*$|\b(after|before|later|earlier)\b/i;
const CLOCK = String.raw`(\d\d?[:.]\d\d(?: ?[ap]m)?|\d\d? ?[ap]m)`;
const TIME_RANGE = new RegExp(`^${CLOCK} ?(?:-|–|to) ?${CLOCK}$`, 'i');

const cleaned = (text) =>
	/[^ -~]/.test(text)
		? text
				.replace(INVISIBLE, '')
				.replaceAll('\u00a0', ' ')
				.replace(/\r\r?\n|\r/g, '\n')
				.trim()
		: text;

function aboutCell(written) {
	const text = cleaned(written);
	return { text, isBlank: isBlank(text), isNone: isNone(text), isError: FORMULA_ERROR.test(text) };
}

const saysNothing = (cell, role) => cell.isBlank || (cell.isNone && !TAKES_NONE.includes(role));

// "On waking" or "20 min later" is worth keeping, and no reason to lose the row.
const isTimeInWords = (role, text) =>
	['time', 'ownTime', 'end'].includes(role) && IN_WORDS.test(text) && !timeCell(text);

const withHeading = ({ label }, text) => `${capitalised(label.toLowerCase())}: ${text}`;

/** Each column of "Symptom 1, Severity 1, Symptom 2, Severity 2" with the `owner` that it describes. */
function withOwners(columns) {
	const listBefore = (column) =>
		columns.findLast(({ role, index }) => index < column.index && NAMED_CATEGORIES.includes(role));
	return columns.map((column) => {
		if (column.role === 'ownTime') return { ...column, owner: timedColumn(column, columns) };
		const owner = PAIRED_ROLES.includes(column.role) && listBefore(column);
		const hasRival =
			owner && columns.some((other) => other.role === column.role && listBefore(other) !== owner);
		return hasRival ? { ...column, owner } : column;
	});
}

function placePaired(record, column, written) {
	const { role, owner } = column;
	const text = withUnit(written, role === 'amount' && column.unit);
	const isListed = owner && owner.role !== 'name';
	const holder = isListed ? record.lists.find((list) => list.column === owner) : record;
	if (holder && holder[role] === undefined) holder[role] = text;
	else if (holder && role === 'amount') {
		// A strength beside a number of tablets.
		const size = (part) => decimalIn(part) ?? Number.MAX_VALUE;
		const parts = [holder.amount, text].sort((a, b) => size(a) - size(b));
		holder.amount = parts[0] === '1' ? parts[1] : parts.join(' x ');
	} else if (!isAbsent(written)) record.notes.push(withHeading(column, written));
}

function place(record, column, text) {
	const { role, timeUnit } = column;
	if (NAMED_CATEGORIES.includes(role)) record.lists.push({ column, text });
	else if (role === 'note') record.notes.push(text);
	else if (role === 'remark' || isTimeInWords(role, text))
		record.notes.push(withHeading(column, text));
	else if (PAIRED_ROLES.includes(role) || role === 'ownTime') placePaired(record, column, text);
	else if (role === 'duration') record.duration = withUnit(text, timeUnit !== 'h' && timeUnit);
	else if (role === 'hours') record.duration = withUnit(text, 'h');
	else if (role === 'sleepLength') record.sleepLength = withUnit(text, timeUnit);
	else record[role] = text;
}

function wholeDate({ date, year, month, day }) {
	if (date) return year && !dateCell(date)?.date ? `${date} ${year}` : date;
	if (!year || !month || !day) return undefined;
	const number = (text) =>
		wholeNumberIn(text.replace(/\.$/, '')) ?? monthNumber(wordsOf(text)) ?? text;
	return `${year.length === 2 ? `20${year}` : number(year)}-${number(month)}-${number(day)}`;
}

/**
 * Makes the function that reads a table's rows, which must be given them in order: where people
 * type, a blank date or part of one means "as above".
 * @returns {(cells: string[]) => Record}
 */
export function recordReader(columns, { app, remembered }) {
	const dateColumns = columns.filter(({ role }) => DATE_PARTS.includes(role));
	const others = withOwners(columns)
		.filter(({ role }) => role !== 'unused' && !DATE_PARTS.includes(role))
		.sort((a, b) => READ_LAST.indexOf(a.role) - READ_LAST.indexOf(b.role));
	const fillsDown = !app.name || app.isExact;
	const above = {};

	return (cells) => {
		let isDated = false;
		for (const { index, role } of dateColumns) {
			if (fillsDown && DITTO.test(cells[index] ?? '')) continue;
			above[role] = cleaned(cells[index] ?? '');
			isDated = true;
		}
		const total = !isDated && cells.find((cell) => cell && TOTALS.test(wordsOf(cell)));

		const record = { lists: [], notes: [] };
		for (const column of others) {
			const written = cells[column.index];
			if (!written) continue;
			const cell = app.isExact ? { text: written } : remembered(aboutCell, written);
			if (cell.isError && TAKES_ANY_TEXT.includes(column.role)) record.formulaError = cell.text;
			if (!saysNothing(cell, column.role)) place(record, column, cell.text);
		}
		const started = record.ownTime ?? record.time;
		const range = started && TIME_RANGE.exec(started);
		const recast = app.recast
			? { lists: [], notes: [], formulaError: record.formulaError, ...app.recast(record) }
			: record;
		recast.date = total || wholeDate(above);
		recast.time = range?.[1] ?? started;
		recast.end = range?.[2] ?? record.end;
		return recast;
	};
}
