import Papa from 'papaparse';
import { STEPS } from '../../constants/categories.js';
import { clockOf } from '../days.js';
import { sleepHours } from '../diary/sleep.js';

const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';
const HEADER =
	'date,time,category,name,amount,intensity,duration_min,body_area,sleep_hours,sleep_quality,note';
const COLUMNS = HEADER.split(',');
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
	sleep_hours: sleepHours([entry])?.toFixed(1),
	sleep_quality: entry.sleepQuality,
	note: entry.note,
});

/** The rows of a day in the chosen categories. Its steps, which have no time, come first. */
export function csvRows({ day, overhang = [], entries, steps }, categories) {
	const stepRows = steps ? [{ date: day, category: STEPS.key, amount: steps.count }] : [];
	const entryRows = [...overhang, ...entries].map((entry) => entryRow(day, entry));
	return [...stepRows, ...entryRows].filter((row) => categories.includes(row.category));
}

export const csvLines = (rows) =>
	Papa.unparse(rows, {
		columns: COLUMNS,
		header: false,
		newline: NEWLINE,
		escapeFormulae: FORMULA_START,
		quotes: (cell) => OTHER_SEPARATOR.test(cell) || withoutFormulaGuard(cell) !== cell,
	});

/** The file made of chunks from `csvLines`, named for the range that it covers. */
export const csvFile = (chunks, from, to) => ({
	name: `symptom-log-${from.replaceAll('-', '')}-${to.replaceAll('-', '')}.csv`,
	mimeType: 'text/csv',
	text: BYTE_ORDER_MARK + [HEADER, ...chunks].join(NEWLINE),
});
