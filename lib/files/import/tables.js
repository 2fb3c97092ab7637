// Finds the tables in a file's text, among titles, comments and empty rows.
import Papa from 'papaparse';
import { DiaryError } from '../../errors.js';
import { forEachPaced } from '../../slices.js';
import { formatCount } from '../../words.js';
import { wordsOf } from './cells.js';
import { momentIn } from './moments.js';
import { HEADINGS } from './vocabulary.js';

/**
 * @typedef {object} SourceRow
 * @property {number} line Where it starts in the file, from 1
 * @property {string[]} cells Trimmed
 * @property {boolean} followsGap Whether an empty row is above it
 */

const SEPARATORS = [',', ';', '\t', '|'];
// More than this would not fit in a phone's memory.
const MOST_ROWS = 500_000;
const SAMPLE_LENGTH = 30_000;
const ROWS_PER_PARSE = 2000;
const LONGEST_PREAMBLE = 10;
const COMMENT = /^#+ \S/;

/**
 * papaparse takes one kind of line end, misses a quote that follows a space, and lets a stray quote
 * swallow the rows below it. This leaves it none of those.
 */
async function wellFormed(text, separator) {
	const edge = `${separator}\\r\\n`;
	const quoted = `("[^"]*(?:""[^"]*)*") *(?=[${edge}]|$)`;
	const pattern = new RegExp(
		`(^|\\r\\r?\\n|[${edge}]) *(?:${quoted}|("[^${edge}]*))|\\r\\r?\\n|\\r`,
		'g',
	);
	const parts = [];
	let end = 0;
	await forEachPaced(text.matchAll(pattern), (match) => {
		const { 0: whole, 1: before = '\n', 2: cell = '', 3: stray, index } = match;
		const mended = stray ? `"${stray.replaceAll('"', '""')}"` : cell;
		parts.push(text.slice(end, index), (before[0] === '\r' ? '\n' : before) + mended);
		end = index + whole.length;
	});
	parts.push(text.slice(end));
	return parts.join('');
}

function* parsedRows(text, delimiter) {
	// Its fast mode would split the whole of the rest each time.
	const options = { delimiter, newline: '\n', preview: ROWS_PER_PARSE, fastMode: false };
	for (let rest = text; rest;) {
		const { data, meta } = Papa.parse(rest, options);
		yield* data;
		rest = meta.truncated && rest.slice(meta.cursor);
	}
}

const cellsOf = async (text, separator) => parsedRows(await wellFormed(text, separator), separator);

const hasDate = (cells) => cells.some((cell) => momentIn(cell)?.date);
const mentionsDate = (cells) => cells.some((cell) => HEADINGS.when.test(wordsOf(cell)));
const isDateHeading = (cell) =>
	[HEADINGS.day, HEADINGS.time].some((words) => words.test(wordsOf(cell)));
const filledCount = (cells) => cells.filter(Boolean).length;

function best(items, score) {
	const scores = items.map(score);
	return items[scores.indexOf(scores.reduce((a, b) => Math.max(a, b), -Infinity))];
}

// papaparse's own guess is misled by title rows and by lists inside cells.
async function separatorOf(text) {
	const scores = {};
	for (const separator of SEPARATORS) {
		scores[separator] = 0;
		await forEachPaced(await cellsOf(text.slice(0, SAMPLE_LENGTH), separator), (cells) => {
			scores[separator] += (cells.length > 1) + 2 * hasDate(cells);
		});
	}
	return best(SEPARATORS, (separator) => scores[separator]);
}

/** @returns {Promise<SourceRow[]>} */
async function rowsOf(text) {
	const rows = [];
	let [line, followsGap] = [1, false];
	await forEachPaced(await cellsOf(text, await separatorOf(text)), (cells, index) => {
		if (index === MOST_ROWS) {
			throw new DiaryError(
				`This file has more than ${formatCount(MOST_ROWS)} rows. Save it as several smaller files.`,
			);
		}
		const row = { line: line++, cells, followsGap };
		cells.forEach((cell, at) => {
			if (cell.includes('\n')) line += cell.split('\n').length - 1;
			cells[at] = cell.trim();
		});
		const isComment = COMMENT.test(cells[0]) && !(cells[1] && mentionsDate(cells.slice(0, 1)));
		followsGap = isComment || !cells.some(Boolean);
		if (!followsGap) rows.push(row);
	});
	return rows;
}

const holdsValue = ({ cells }) =>
	cells.some((cell) => /^-?\d[\d.,:/% -]*$/.test(cell)) || cells.some(momentIn);

/** Whether all that a table has so far is details such as "Exported,2026-03-01". */
const isPreamble = ({ headings, rows }) =>
	rows.length <= LONGEST_PREAMBLE &&
	!(filledCount(headings) > 2 || mentionsDate(headings)) &&
	rows.every(({ cells }) => filledCount(cells) <= 2 && !momentIn(cells[0]));

/** Which of the rows of words between `table` and the row `next` heads a new table, if any does. */
function headerAmong(wordRows, table, next) {
	const isFirst = isPreamble(table);
	const gap = isFirst ? 0 : wordRows.findIndex((row) => row.followsGap);
	if (gap < 0) return undefined;
	const width = filledCount(next.cells);
	const isNewShape = next.cells.length !== table.rows.at(-1)?.cells.length;
	const header = best(wordRows.slice(gap), ({ cells }, index) => {
		const filled = filledCount(cells);
		// Of titles, the last is nearest to being a heading. Of full rows, the last may be units.
		return filled > 1 ? filled + (mentionsDate(cells) ? width : 0) : index / wordRows.length;
	});
	if (filledCount(header.cells) === 1 && width > 1) {
		// A title alone starts a table only over rows that cannot belong to the one above.
		return isNewShape && !hasDate(next.cells) ? { ...header, cells: [] } : undefined;
	}
	return isFirst || isNewShape || header.cells.some(isDateHeading) ? header : undefined;
}

/** @returns {Promise<{ headings: string[], rows: SourceRow[] }[]>} `headings` may be empty. */
export async function findTables(text) {
	const tables = [{ headings: [], rows: [] }];
	let wordRows = [];
	function keepAsRows(rows) {
		for (const row of rows) tables.at(-1).rows.push(row);
	}

	await forEachPaced(await rowsOf(text), (row) => {
		const table = tables.at(-1);
		if (!holdsValue(row)) {
			if (String(row.cells) !== String(table.headings)) wordRows.push(row);
			return;
		}
		const header = wordRows.length ? headerAmong(wordRows, table, row) : undefined;
		if (header) {
			const gap = wordRows.findIndex((other) => other.followsGap);
			if (isPreamble(table)) tables.pop();
			else keepAsRows(wordRows.slice(0, gap));
			tables.push({ headings: header.cells, rows: [] });
			wordRows = wordRows.filter(
				({ line, cells }) => line > header.line && String(cells) !== String(header.cells),
			);
		}
		const isTitle = !header && table.rows.length === 0;
		keepAsRows(isTitle ? [row] : [...wordRows, row]);
		wordRows = [];
	});
	keepAsRows(wordRows);
	return tables;
}
