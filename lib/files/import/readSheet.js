// Reads every row of a sheet under the person's choices.
import { CATEGORIES } from '../../../constants/categories.js';
import { LIMITS } from '../../../constants/limits.js';
import { sum } from '../../collections.js';
import { dayOf } from '../../days.js';
import { nameKey } from '../../diary/names.js';
import { DiaryError } from '../../errors.js';
import { forEachPaced } from '../../slices.js';
import { formatCount } from '../../words.js';
import { ratingIn } from './cells.js';
import { settleDateOrder } from './dateOrder.js';
import { markOrigins, rowChecksummer } from './origins.js';
import { readRow } from './readRow.js';
import { recordReader } from './records.js';
import { likelySeverityTop, tableFacts } from './tableFacts.js';
import { readStart } from './times.js';
import { settleDays } from './wholeDays.js';

/**
 * What the person has changed in the preview.
 * @typedef {object} Choices
 * @property {Object<string, string>} [roles] By column id
 * @property {Object<string, string>} [names] A category, or 'none' to leave out, by a name's `key`
 * @property {'dayFirst'|'monthFirst'} [dateOrder]
 * @property {number} [scaleTop]
 * @property {'before'|'after'} [night] Whether a sleep with no dates of its own came before its row's day
 * @property {string} [defaultName] For symptoms that the file does not name
 */

const ROWS_PER_REPORT = 500;
const LONGEST_CELL = 100_000;

/** Names and categories repeat all through a file, so each is worked out once. */
function memory() {
	const answers = new Map();
	return (question, text) => {
		const known = answers.get(question) ?? answers.set(question, new Map()).get(question);
		const answer = known.get(text);
		return answer !== undefined || known.has(text)
			? answer
			: known.set(text, question(text)).get(text);
	};
}

const keyOfName = (name) => nameKey(name.slice(0, LIMITS.nameLength));

/** The person's `choices` as the row readers apply them, and what they have `seen` while doing so. */
function applying(choices, app, columns) {
	const remembered = memory();
	const usualName = app.defaultName ?? CATEGORIES.symptom.defaultName;
	const likelyTop = app.scaleTop ?? likelySeverityTop(columns);
	const scaleTop = choices.scaleTop ?? likelyTop;
	const seen = {
		names: new Map(),
		scaleTop,
		highestRating: null,
		usualName: null,
		hasUndatedSleep: false,
	};
	return {
		seen,
		remembered,
		defaultName: choices.defaultName?.trim() || usualName,
		isNightAfter() {
			seen.hasUndatedSleep = !app.name;
			return choices.night === 'after';
		},
		/** The top of the scale that a rating is on. A column may have a different `ownTop`. */
		scaleTopFor(rating, ownTop = likelyTop) {
			if (ownTop !== likelyTop) return ownTop;
			const { value, top } = remembered(ratingIn, rating) ?? {};
			if (value >= 0 && !top) seen.highestRating = Math.max(seen.highestRating, value);
			return scaleTop;
		},
		/** Gives an item the category chosen for its name. False if it is to be left out. */
		applyNameChoice(item) {
			const { category, name } = item;
			const key = item.isUnnamed ? 'unnamed' : `${category}:${remembered(keyOfName, name)}`;
			if (item.isUnnamed) seen.usualName = usualName;
			const known = seen.names.get(key) ?? { key, name, category, count: 0 };
			if (known.count++ === 0) seen.names.set(key, known);
			item.category = choices.names?.[known.key] ?? category;
			return item.category !== 'none';
		},
	};
}

/** Makes the function that reads a table's rows, in order. */
function rowReader(table, shared) {
	const { columns } = table;
	if (columns.every(({ role }) => role === 'unused')) return () => ({ entries: [] });
	const context = { ...shared, ...tableFacts(table), table, previousInstant: undefined };
	const recordOf = recordReader(columns, shared);

	return (source) => {
		let start;
		try {
			if (source.cells.some((cell) => cell.length > LONGEST_CELL)) {
				throw new DiaryError(
					`One of its cells has more than ${formatCount(LONGEST_CELL)} characters`,
				);
			}
			const record = recordOf(source.cells);
			start = readStart(record, context);
			context.previousInstant = start.isTimed ? start.instant : undefined;
			if (record.ignored) shared.ignored.add(record.ignored);
			return readRow(record, start, context);
		} catch (error) {
			if (!(error instanceof DiaryError)) throw error;
			return { day: start?.day, entries: [], problem: error.message };
		}
	};
}

/**
 * @param {import('./sheet.js').Sheet} sheet
 * @param {Choices} choices
 * @returns The `readings`, one for each row: a Reading with its `source` row, or with the `problem`
 *   that leaves it out. They are null while `dateQuestion` is unanswered. The rest is for the preview.
 */
export async function readSheet({ app, tables: found }, choices, now, onProgress) {
	const chosen = (column) => ({ ...column, role: choices.roles?.[column.id] ?? column.role });
	const tables = found.map(({ rows, columns }) => ({ rows, columns: columns.map(chosen) }));
	const columns = tables.flatMap((table) => table.columns);
	const { order = choices.dateOrder, question: dateQuestion } = await settleDateOrder(tables);
	if (dateQuestion && !order) return { columns, dateQuestion, readings: null };

	const { seen, ...applied } = applying(choices, app, columns);
	const readings = [];
	const rowCount = sum(tables.map(({ rows }) => rows.length));
	const ignored = new Set();
	for (const [index, table] of tables.entries()) {
		const read = rowReader(table, { ...applied, app, order, ignored, now, today: dayOf(now) });
		const checksumOf = rowChecksummer(found[index].columns, app);
		await forEachPaced(table.rows, (row) => {
			const reading = read(row);
			reading.source = row;
			reading.checksum = checksumOf(row.cells);
			if (readings.push(reading) % ROWS_PER_REPORT === 0) onProgress?.(readings.length / rowCount);
		});
	}
	await settleDays(readings);
	await forEachPaced(readings, markOrigins);
	return {
		...seen,
		columns,
		dateQuestion,
		readings,
		names: [...seen.names.values()].sort((a, b) => b.count - a.count),
		ignored: [...ignored],
	};
}
