// Finds the tables in a file's text, among titles, comments and empty rows.
import Papa from 'papaparse';
import { sum } from '../../collections.js';
import { DiaryError } from '../../errors.js';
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
const LONGEST_PREAMBLE = 10;
const COMMENT = /^#+ \S/;

/**
 * papaparse takes one kind of line end, misses a quote that follows a space, and lets a stray quote
 * swallow the rows below it. This leaves it none of those.
 */
function wellFormed(text, separator) {
	const edge = `${separator}\\r\\n`;
	const quoted = `("[^"]*(?:""[^"]*)*") *(?=[${edge}]|$)`;
	const pattern = new RegExp(
		`(^|\\r\\r?\\n|[${edge}]) *(?:${quoted}|("[^${edge}]*))|\\r\\r?\\n|\\r`,
		'g',
	);
	return text.replace(pattern, (_, before = '\n', cell = '', stray) => {
		const mended = stray ? `"${stray.replaceAll('"', '""')}"` : cell;
		return (before[0] === '\r' ? '\n' : before) + mended;
	});
}

const cellsOf = (text, delimiter) =>
	Papa.parse(wellFormed(text, delimiter), { delimiter, newline: '\n', preview: MOST_ROWS + 1 })
		.data;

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
const separatorOf = (text) =>
	best(SEPARATORS, (separator) => {
		const rows = cellsOf(text.slice(0, SAMPLE_LENGTH), separator);
		return sum(rows.map((cells) => (cells.length > 1) + 2 * hasDate(cells)));
	});

/** @returns {SourceRow[]} */
function rowsOf(text) {
	const all = cellsOf(text, separatorOf(text));
	if (all.length > MOST_ROWS) {
		throw new DiaryError(
			`This file has more than ${formatCount(MOST_ROWS)} rows. Save it as several smaller files.`,
		);
	}
	const rows = [];
	let [line, followsGap] = [1, false];
	for (const written of all) {
		const cells = written.map((cell) => cell.trim());
		const isComment = COMMENT.test(cells[0]) && !(cells[1] && mentionsDate(cells.slice(0, 1)));
		const isEmpty = isComment || !cells.some(Boolean);
		if (!isEmpty) rows.push({ line, cells, followsGap });
		followsGap = isEmpty;
		for (const cell of written) if (cell.includes('\n')) line += cell.split('\n').length - 1;
		line++;
	}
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

/** @returns {{ headings: string[], rows: SourceRow[] }[]} `headings` is empty where there are none. */
export function findTables(text) {
	const tables = [{ headings: [], rows: [] }];
	let wordRows = [];
	function keepAsRows(rows) {
		for (const row of rows) tables.at(-1).rows.push(row);
	}

	for (const row of rowsOf(text)) {
		const table = tables.at(-1);
		if (!holdsValue(row)) {
			if (String(row.cells) !== String(table.headings)) wordRows.push(row);
			continue;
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
	}
	keepAsRows(wordRows);
	return tables;
}
