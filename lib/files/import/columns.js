// Describes a table's columns, and guesses each one's role from its heading and its values.
import { LIMITS } from '../../../constants/limits.js';
import { sum, unique } from '../../collections.js';
import { weekdayNumber } from './calendarWords.js';
import {
	decimalIn,
	isBlank,
	isNo,
	isNone,
	isYes,
	minutesIn,
	ratingIn,
	wholeNumberIn,
	wordsOf,
} from './cells.js';
import { onOneLine } from './excerpt.js';
import { dateCell, momentIn, timeCell } from './moments.js';
import { isSharedRole, NAMED_CATEGORIES } from './roles.js';
import {
	CATEGORY_WORDS,
	categoryAmong,
	HEADINGS,
	MEAL_NAME,
	NAME_WORDS,
	TIME_UNITS,
} from './vocabulary.js';

/**
 * @typedef {object} Column
 * @property {string} id
 * @property {number} table
 * @property {number} index
 * @property {string} label Its heading, or "Column 3"
 * @property {string} name The label without its unit or scale
 * @property {string} words `wordsOf` its name, or empty with no heading
 * @property {string} [unit] From a heading such as "Ibuprofen (mg)"
 * @property {string} [timeUnit]
 * @property {number} [top] From a heading such as "Pain (0-5)"
 * @property {string[]} samples Its first values
 * @property {boolean} holdsValues Whether its cells rate or tick what the heading names, as against
 *   holding names themselves
 * @property {string} role One of `ROLE_GROUPS`, or 'unused'
 */

const SAMPLE_SIZE = 100;
const LONGEST_HEADING = 200;
const LONGEST_TYPICAL_NAME = 30;
const FEWEST_TYPICAL_STEPS = 1500;
const SCALE = /[\s([]*(?:\b[01] ?(?:-|–|to) ?|out of |\/ ?)([1-9]\d*)[)\]]?$/i;
const UNIT = /\s*[([]([^()[\]]+)[)\]]$|[ _](mg|mcg|ml|g|cups|glasses)$/i;
const KNOWN_UNIT = /^(mg|mcg|ug|g|ml|l|oz|iu|cups?|glass(es)?|units?|tablets?|pills?|puffs?)$/;

const isNumber = (text) => decimalIn(text) !== null || wholeNumberIn(text) !== null;
const isMark = (text) => isYes(text) || isNo(text);
const isRating = (text) => ratingIn(text) !== null;
const isLength = (text) => minutesIn(text) !== null || isNumber(text);
const isQuantity = (text) =>
	/^\d/.test(text) && KNOWN_UNIT.test(wordsOf(text).replace(/^[\d ]+/, ''));
const isValue = (text) => isMark(text) || isRating(text) || isLength(text) || isQuantity(text);
const isYearless = (text) => !isNumber(text) && momentIn(`${text} 2000`)?.date;
const isWording = (text) =>
	!isValue(text) && !momentIn(text) && !isYearless(text) && !weekdayNumber(wordsOf(text));

const mostly = ({ samples }, test) =>
	samples.length > 0 && samples.filter((text) => test(text)).length >= samples.length / 2;

function samplesOf(rows, index) {
	const samples = [];
	for (let at = 0; at < rows.length && samples.length < SAMPLE_SIZE; at++) {
		const text = rows[at].cells[index];
		if (!isBlank(text) && !isNone(text)) samples.push(text);
	}
	return samples;
}

function describeColumn({ headings, rows }, table, index) {
	const heading = onOneLine((headings[index] ?? '').slice(0, LONGEST_HEADING));
	const label = heading || `Column ${index + 1}`;
	const top = SCALE.exec(heading)?.[1];
	const [written, bracketed, bare] = UNIT.exec(heading) ?? [];
	const unit = KNOWN_UNIT.test(wordsOf(written ?? '')) ? (bracketed ?? bare) : undefined;
	const timeUnit = categoryAmong(TIME_UNITS, wordsOf(heading));
	const hasUnit = unit || (bracketed && categoryAmong(TIME_UNITS, wordsOf(bracketed)));
	const name = label.replace(hasUnit ? UNIT : SCALE, '').replace(/[?:]$/, '');
	const samples = samplesOf(rows, index);
	return {
		id: `${table}:${index}`,
		table,
		index,
		label,
		name: name.replaceAll('_', ' ').trim() || label,
		words: heading && wordsOf(name),
		unit,
		timeUnit,
		top: top && Number(top),
		samples,
		holdsValues: samples.length === 0 || mostly({ samples }, isValue),
	};
}

function momentRole(column) {
	const { words } = column;
	const is = (heading) => HEADINGS[heading].test(words);
	const holdsDates = mostly(column, (text) => dateCell(text)?.date);
	const holdsTimes = mostly(column, timeCell);
	if (is('year')) return 'year';
	if (is('month') && !holdsDates) return 'month';
	if (is('day') && mostly(column, (text) => /^\d\d?(\.0?)?$/.test(text))) return 'day';
	if (is('wake') && holdsTimes) return 'wake';
	if (is('bedtime') && holdsTimes && !(is('sleepLength') && mostly(column, isNumber))) {
		return 'bedtime';
	}
	if (is('end') && holdsTimes) return holdsDates ? 'endDate' : 'end';
	if (!is('when')) return undefined;
	if (holdsDates || mostly(column, isYearless)) return 'date';
	// "Screen time" and "Cycle day" hold numbers that could pass for hours.
	return holdsTimes && HEADINGS.time.test(words) ? 'time' : undefined;
}

function roleByHeading(column) {
	const { words, holdsValues, timeUnit } = column;
	const is = (heading) => HEADINGS[heading].test(words);
	const category = categoryAmong(CATEGORY_WORDS, words);
	if (is('sleepQuality') && holdsValues) return 'sleepQuality';
	if (is('sleepLength') && mostly(column, isLength)) {
		const isLow = column.samples.every((text) => ratingIn(text)?.value <= LIMITS.sleepQuality);
		return column.top || (isLow && !timeUnit) ? 'sleepQuality' : 'sleepLength';
	}
	if (is('category') && mostly(column, (text) => categoryOf(text))) return 'category';
	if (is('severity')) return 'severity';
	if (is('duration') || is('timeUnit')) return timeUnit === 'h' ? 'hours' : 'duration';
	if (is('name') && !holdsValues) return 'name';
	if (category === 'food' && mostly(column, (text) => MEAL_NAME.test(wordsOf(text)))) {
		return 'remark';
	}
	if (category === 'sleep' || is('sleepQuality')) return 'remark';
	const detail = ['value', 'amount', 'unit', 'bodyArea', 'remark'].find(is);
	return category ?? detail ?? (holdsValues ? categoryAmong(NAME_WORDS, words) : undefined);
}

/** The category that a cell of a category column stands for. */
export function categoryOf(text) {
	const words = wordsOf(text);
	return words === 'pain' ? 'symptom' : categoryAmong(CATEGORY_WORDS, words);
}

const isRowNumber = ({ samples }) =>
	samples.length > 2 && samples.every((text, at) => decimalIn(text) - at === decimalIn(samples[0]));

const averageLength = ({ samples }) => sum(samples.map(({ length }) => length)) / samples.length;

/** The columns' roles while they are being guessed. A role goes to the first column offered it. */
function casting(columns) {
	const holderOf = (role) => columns.find((column) => column.role === role);
	return {
		holderOf,
		has: (...roles) => roles.some(holderOf),
		free: (test) => columns.filter((column) => !column.role && test(column)),
		give(column, role) {
			if (column && role && (isSharedRole(role) || !holderOf(role))) column.role = role;
		},
	};
}

function guessMomentsByValue({ has, free, give, holderOf }) {
	const holding = (test) => free((column) => mostly(column, test));
	const hasSplitDate = has('year') && has('month') && has('day');
	if (!hasSplitDate) give(holding((text) => momentIn(text)?.date)[0], 'date');
	const isClock = (text) => momentIn(text) && !momentIn(text).date;
	const isUnknown = ({ words }) => !HEADINGS.when.test(words) && !HEADINGS.sleep.test(words);
	give(holding(isClock).find(isUnknown), 'time');
	const isStamp = ({ words }) => words === 'timestamp' || HEADINGS.time.test(words);
	give(holding((text) => momentIn(text)?.time).find(isStamp), 'time');

	// Beside a whole date, these only repeat a part of it or count days.
	const isWhole = has('date') && !mostly(holderOf('date'), isYearless);
	const repeats = isWhole ? ['year', 'month', 'day'] : has('date') ? ['month', 'day'] : [];
	for (const role of repeats) give(holderOf(role), 'unused');
}

function guessContentByValue(columns, { has, free, give, holderOf }) {
	const hasLists = columns.some(
		({ role, holdsValues }) => NAMED_CATEGORIES.includes(role) && !holdsValues,
	);
	// Beside a list of symptoms or foods, a column called "name" is the person's.
	if (hasLists && holderOf('name')?.words === 'name') give(holderOf('name'), 'unused');
	for (const column of free(({ words }) => HEADINGS.description.test(words))) {
		give(column, has('category') && !has('name') ? 'name' : 'note');
	}

	const isUnexplained = (column) => !HEADINGS.measurement.test(column.words) && !column.timeUnit;
	const holding = (test) => free((column) => isUnexplained(column) && mostly(column, test));
	const isOnScale = (column) =>
		column.top || mostly(column, (text) => ratingIn(text)?.value <= LIMITS.intensity);
	const ratings = holding(isRating).filter(
		(column) =>
			isOnScale(column) && !(column.index === 0 && (!column.words || isRowNumber(column))),
	);
	const isUnderstood = has('name', 'severity', 'steps', 'bedtime', ...NAMED_CATEGORIES);
	if (!isUnderstood) {
		const texts = holding(isWording);
		const isShort = (column) => averageLength(column) <= LONGEST_TYPICAL_NAME;
		const fullest = Math.max(...columns.map(({ samples }) => samples.length));
		const isUsual = ({ samples }) => samples.length > fullest * 0.8;
		if (ratings.length < 2) give(texts.filter(isUsual).find(isShort), 'name');
		for (const column of texts) if (!column.role) give(column, 'note');
		give(holding((text) => isLength(text) && !isNumber(text))[0], 'duration');
	}
	if (has('name') || columns.some(({ role, holdsValues }) => role === 'symptom' && !holdsValues)) {
		if (!has('value')) give(ratings[0], 'severity');
	} else if (!has('severity', 'value')) {
		for (const column of ratings) {
			give(column, column.words || ratings.length > 1 ? 'symptom' : 'severity');
		}
	}

	const value = holderOf('value');
	if (value && !has('name', 'category')) {
		const isSteps = mostly(value, (text) => wholeNumberIn(text) >= FEWEST_TYPICAL_STEPS);
		give(value, isSteps ? 'steps' : 'severity');
	}
}

/** In a table about sleep and nothing else, a start and an end are the bedtime and the wake time. */
function guessSleepSpan(columns, { has, give, holderOf }) {
	const isAboutSleep =
		columns.some(({ words }) => HEADINGS.sleep.test(words)) &&
		!has('name', 'severity', 'symptom', 'bedtime', 'wake');
	if (!isAboutSleep) return;
	const [start, end] = (has('end') ? ['time', 'end'] : ['date', 'endDate']).map(holderOf);
	if (!start || !end) return;
	give(start, 'bedtime');
	give(end, 'wake');
}

/** @returns {Column[]} Without those that have neither a heading nor a value. */
export function columnsOf(table, tableIndex, width) {
	const columns = Array.from({ length: width }, (_, index) =>
		describeColumn(table, tableIndex, index),
	).filter(({ index, samples }) => table.headings[index] || samples.length);
	const cast = casting(columns);

	// Where two want one role, a date with its time beats one without, and "Symptom" beats "Name".
	const isFuller = (column) =>
		CATEGORY_WORDS.symptom.test(column.words) ||
		(!HEADINGS.record.test(column.words) &&
			mostly(column, (text) => momentIn(text)?.date && momentIn(text).time));
	for (const column of unique([...columns.filter(isFuller), ...columns])) {
		cast.give(column, momentRole(column) ?? roleByHeading(column));
	}
	guessMomentsByValue(cast);
	guessSleepSpan(columns, cast);
	guessContentByValue(columns, cast);
	if (cast.has('bedtime') && cast.has('wake')) cast.give(cast.holderOf('sleepLength'), 'unused');
	return columns.map((column) => ({ ...column, role: column.role ?? 'unused' }));
}
