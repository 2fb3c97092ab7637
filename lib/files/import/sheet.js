// Opens a picked file as tables whose columns have roles, or says why it cannot.
import { DiaryError } from '../../errors.js';
import { yieldIfDue } from '../../slices.js';
import { decodeText } from '../decodeText.js';
import { castBy, recogniseApp } from './apps.js';
import { columnsOf } from './columns.js';
import { withGuessedRoles } from './guess.js';
import { dateCell, momentIn } from './moments.js';
import { findTables } from './tables.js';

/**
 * @typedef {object} Sheet
 * @property {import('./apps.js').App | {}} app Empty for a home-made sheet
 * @property {{ columns: import('./columns.js').Column[], rows: import('./tables.js').SourceRow[] }[]} tables
 */

const LARGEST_MEGABYTES = 50;
const MOST_COLUMNS = 1000;
const SAVE_AS = 'Open it in your spreadsheet app, save it as “CSV UTF-8”, and choose that file.';

// By how each begins.
const OTHER_FILES = [
	[
		/^PK\x03\x04/,
		`This is a workbook or a zip archive, not a CSV file. ${SAVE_AS} If it is an archive, unpack it first.`,
	],
	[/^\xd0\xcf\x11\xe0/, `This is an Excel workbook, not a CSV file. ${SAVE_AS}`],
	[/^%PDF/, 'This is a PDF, not a CSV file. Export again from the other app, and choose CSV.'],
	[
		/^(\xef\xbb\xbf)?\s*(\[\s*)?\{/,
		'This is a JSON file, not a CSV file. If it is a backup from this app, use “Restore backup”.',
	],
	[/^\s*<[!?a-z]/i, `This is a web page or XML, not a CSV file. ${SAVE_AS}`],
	[/\0.\0/, `This file is not UTF-8 text. ${SAVE_AS}`],
];

async function textOf(file) {
	if (file.size > LARGEST_MEGABYTES * 1_000_000) {
		throw new DiaryError(
			`This file is larger than ${LARGEST_MEGABYTES} MB. Save it as several smaller files, such as one for each year.`,
		);
	}
	const bytes = await file.bytes();
	const opening = String.fromCharCode(...bytes.subarray(0, 16));
	const other = OTHER_FILES.find(([signature]) => signature.test(opening));
	if (other) throw new DiaryError(other[1]);
	const text = decodeText(bytes, SAVE_AS);
	if (!text.trim()) throw new DiaryError('This file is empty. Export or save it again as CSV.');
	return text;
}

// A column of years may be the start of a date that the person can piece together.
const mayHoldDates = ({ samples }) =>
	samples.some((text) => dateCell(text)?.date) || /^(19|20)\d\d(\.0)?$/.test(samples[0]);

const isOnItsSide = ({ columns }) =>
	columns.filter(
		({ samples }) =>
			samples.length > 1 && samples.findLastIndex((text) => momentIn(text)?.date) === 0,
	).length > 2 && columns.every(({ words }) => !words);

/**
 * @param {{ size: number, bytes: () => Promise<Uint8Array> }} file
 * @returns {Promise<Sheet>}
 */
export async function openSheet(file) {
	const found = await findTables(await textOf(file));
	await yieldIfDue();
	let columnCount = 0;
	const tables = [];
	for (const [index, table] of found.entries()) {
		const width = table.rows.reduce(
			(widest, { cells }) => Math.max(widest, cells.findLastIndex(Boolean) + 1),
			table.headings.findLastIndex(Boolean) + 1,
		);
		columnCount += width;
		if (columnCount > MOST_COLUMNS) {
			throw new DiaryError(
				'This file has more than 1,000 columns. Save it as one table, with a row for each day or event.',
			);
		}
		const columns = await withGuessedRoles(columnsOf(table, index, width));
		tables.push({ rows: table.rows, columns });
	}
	if (!tables.some(({ columns }) => columns.some(mayHoldDates))) {
		throw new DiaryError(
			'No dates were found in this file. Give it a row for each day or event and a column of dates with their year, such as 2026-03-14, then save it as CSV again.',
		);
	}

	if (tables.every(isOnItsSide)) {
		throw new DiaryError(
			'The dates in this file run along a row. Copy the table into a new sheet with “Paste special, Transpose”, and save that as CSV.',
		);
	}

	const app = recogniseApp(tables);
	return {
		app: app ?? {},
		tables: tables.map(({ rows, columns }) => {
			if (!columns.some(mayHoldDates)) return { rows, columns: [] };
			return { rows, columns: app ? castBy(app, columns) : columns };
		}),
	};
}
