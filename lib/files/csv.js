import Papa from 'papaparse';
import { STEPS } from '../../constants/categories.js';
import { clockOf } from '../days.js';
import { isSleep, sleepHours } from '../diary/sleep.js';

const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';
const HEADER =
	'date,time,category,name,amount,intensity,duration_min,body_area,sleep_hours,sleep_quality,note';
const COLUMNS = HEADER.split(',');
const IS_TYPED = COLUMNS.map((column) => ['name', 'amount', 'body_area', 'note'].includes(column));
// papaparse's own pattern misses a cell that holds a line break.
const FORMULA_START = /^[=+\-@\t\r]/;
// Some spreadsheets split on these as well as on commas.
const OTHER_SEPARATOR = /[;\t]/;

/** A cell's text as it was before the apostrophe that keeps a spreadsheet from running it. */
export const withoutFormulaGuard = (text) =>
	text?.[0] === "'" && FORMULA_START.test(text.slice(1)) ? text.slice(1) : text;

const entryRow = (date, entry) => ({
	date,
	time: clockOf(entry.occurredAt),
	category: entry.category,
	name: entry.name,
	amount: entry.amount,
	intensity: entry.intensity,
	duration_min: entry.durationMin,
	body_area: entry.bodyArea,
	sleep_hours: isSleep(entry) ? sleepHours([entry]).toFixed(1) : null,
	sleep_quality: entry.sleepQuality,
	note: entry.note,
});

/** The rows of a day in the chosen categories. Its steps, which have no time, come first. */
export function csvRows({ day, overhang = [], entries, steps }, categories) {
	const stepRows = steps ? [{ date: day, category: STEPS.key, amount: steps.count }] : [];
	const entryRows = [...overhang, ...entries].map((entry) => entryRow(day, entry));
	return [...stepRows, ...entryRows].filter((row) => categories.includes(row.category));
}

const QUOTING = {
	escapeFormulae: FORMULA_START,
	quotes: (cell) => OTHER_SEPARATOR.test(cell) || withoutFormulaGuard(cell) !== cell,
};

export function csvLines(rows) {
	// Quoting is most of the work. Only typed text can need it, and most of that repeats.
	const cells = new Map();
	const quoted = (text) =>
		cells.get(text) ?? cells.set(text, Papa.unparse([[text]], QUOTING)).get(text);
	const lineOf = (row) =>
		COLUMNS.map((column, at) => (IS_TYPED[at] ? quoted(row[column]) : row[column])).join(',');
	return rows.map(lineOf).join(NEWLINE);
}

/** The file made of chunks from `csvLines`, named for the range that it covers. */
export const csvFile = (chunks, from, to) => ({
	name: `symptom-log-${from.replaceAll('-', '')}-${to.replaceAll('-', '')}.csv`,
	mimeType: 'text/csv',
	text: BYTE_ORDER_MARK + [HEADER, ...chunks].join(NEWLINE),
});
