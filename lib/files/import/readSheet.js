// Reads every row of a sheet under the person's choices.
import { CATEGORIES } from '../../../constants/categories.js';
import { LIMITS } from '../../../constants/limits.js';
import { dayOf, shiftDay } from '../../days.js';
import { nameKey } from '../../diary/names.js';
import { DiaryError } from '../../errors.js';
import { inSlices } from '../../slices.js';
import { decimalIn } from './cells.js';
import { settleDateOrder } from './dateOrder.js';
import { dateCell } from './moments.js';
import { readRow } from './readRow.js';
import { recordReader } from './records.js';
import { ROLE_GROUPS } from './roles.js';
import { likelyTop } from './scales.js';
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

const ROWS_PER_SLICE = 2500;
const LONGEST_CELL = 100_000;
const QUALITY_TOPS = [LIMITS.sleepQuality, 10, 100];
const WITHOUT_SUBJECT = [...Object.keys(ROLE_GROUPS.When), 'unused'];
const ABOUT_AN_ATTACK = ['end', 'endDate', 'duration', 'hours', 'bodyArea'];

const withRoles = (columns, ...roles) => columns.filter(({ role }) => roles.includes(role));

const ratingsIn = (columns) => columns.flatMap(({ samples }) => samples.map(decimalIn));

/** What reading a row needs to know about its table as a whole. */
function tableFacts(columns) {
	const has = (...roles) => withRoles(columns, ...roles).length > 0;
	const hasOnly = (...roles) =>
		withRoles(columns, ...WITHOUT_SUBJECT, ...roles).length === columns.length;
	const [date] = withRoles(columns, 'date');
	const quality = withRoles(columns, 'sleepQuality');
	const isDose = withRoles(columns, 'amount').some(({ words }) => words.startsWith('dos'));
	const isBareMidnight = (moment) => !moment?.time && moment?.offset === undefined;
	return {
		// Each row of such a table is an attack, even one with nothing but its date.
		isListOfAttacks:
			columns.every(({ role }) => role in ROLE_GROUPS.When) ||
			(has(...ABOUT_AN_ATTACK) && hasOnly(...ABOUT_AN_ATTACK, 'note', 'remark')),
		// A spreadsheet adds 00:00 to dates that have no time.
		midnightIsBlank: date?.samples.map(dateCell).every(isBareMidnight),
		qualityTop: quality[0]?.top ?? likelyTop(ratingsIn(quality), QUALITY_TOPS),
		usualCategory: has('amount') && !has('severity') ? (isDose ? 'medication' : 'food') : 'symptom',
	};
}

/** Names and categories repeat all through a file, so each is worked out once. */
function memory() {
	const answers = new Map();
	return (question, text) => {
		const known = answers.get(question) ?? answers.set(question, new Map()).get(question);
		if (!known.has(text)) known.set(text, question(text));
		return known.get(text);
	};
}

const keyOfName = (name) => nameKey(name.slice(0, LIMITS.nameLength));

/**
 * @param {import('./sheet.js').Sheet} sheet
 * @param {Choices} choices
 * @returns The `readings`, one for each row: a Reading with its `source` row, or with the `problem`
 *   that leaves it out. They are null while `dateQuestion` is unanswered. The rest is for the preview.
 */
export async function readSheet({ app, tables: found }, choices, now, onProgress) {
	const tables = found.map(({ rows, columns }) => ({
		rows,
		columns: columns.map((column) => ({
			...column,
			role: choices.roles?.[column.id] ?? column.role,
		})),
	}));
	const columns = tables.flatMap((table) => table.columns);
	const { order = choices.dateOrder, question: dateQuestion } = settleDateOrder(tables);
	if (dateQuestion && !order) return { columns, dateQuestion, readings: null };

	const rated = withRoles(columns, 'severity', 'symptom').filter(({ top }) => !top);
	const scaleTop =
		choices.scaleTop ??
		app.scaleTop ??
		withRoles(columns, 'severity', 'value')[0]?.top ??
		likelyTop(ratingsIn(rated), [LIMITS.intensity, 100]);
	const usualName = app.defaultName ?? CATEGORIES.symptom.defaultName;
	const names = new Map();
	const ignored = new Set();
	const seen = { highestRating: null, usualName: null, hasUndatedSleep: false };

	const remembered = memory();
	const shared = {
		app,
		order,
		now,
		today: dayOf(now),
		yesterday: shiftDay(dayOf(now), -1),
		scaleTop,
		defaultName: choices.defaultName?.trim() || usualName,
		remembered,
		askNight() {
			seen.hasUndatedSleep = true;
			return choices.night;
		},
		noteRating(text) {
			const rating = decimalIn(text);
			if (rating !== null) seen.highestRating = Math.max(seen.highestRating, rating);
		},
		/** Gives an item the category chosen for its name. False if it is to be left out. */
		applyNameChoice(item) {
			const { category, name } = item;
			const key = item.isUnnamed ? 'unnamed' : `${category}:${remembered(keyOfName, name)}`;
			if (item.isUnnamed) seen.usualName = usualName;
			if (!names.has(key)) names.set(key, { key, name, category, count: 0 });
			names.get(key).count++;
			const chosen = choices.names?.[key];
			item.category = chosen ?? category;
			return chosen !== 'none';
		},
	};

	const readings = [];
	const rowCount = tables.reduce((count, { rows }) => count + rows.length, 0);
	for (const table of tables) {
		const context = { ...shared, ...tableFacts(table.columns), previousInstant: undefined };
		const recordOf = recordReader(table.columns, app);
		const isUsed = table.columns.some(({ role }) => role !== 'unused');

		function read(source) {
			if (!isUsed) return { source, entries: [] };
			try {
				if (source.cells.some((cell) => cell.length > LONGEST_CELL)) {
					throw new DiaryError('One of its cells has more than 100,000 characters');
				}
				const record = recordOf(source.cells);
				if (record.ignored) ignored.add(record.ignored);
				const reading = readRow(record, context);
				context.previousInstant = record.time ? reading.instant : undefined;
				reading.source = source;
				return reading;
			} catch (error) {
				if (!(error instanceof DiaryError)) throw error;
				return { source, entries: [], problem: error.message };
			}
		}
		await inSlices(table.rows, ROWS_PER_SLICE, (rows) => {
			readings.push(...rows.map(read));
			onProgress?.(readings.length / rowCount);
		});
	}
	settleDays(readings);
	return {
		columns,
		dateQuestion,
		readings,
		scaleTop,
		names: [...names.values()].sort((a, b) => b.count - a.count),
		ignored: [...ignored],
		...seen,
	};
}
