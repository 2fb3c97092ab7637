// Describes a table's columns by their headings and first values.
import { LIMITS } from '../../../constants/limits.js';
import { capitalised } from '../../words.js';
import {
	decimalIn,
	isAbsent,
	isBlank,
	isNo,
	isNone,
	isNumber,
	isYes,
	minutesIn,
	ratingIn,
	wholeNumberIn,
	wordsOf,
} from './cells.js';
import { onOneLine } from './excerpt.js';
import { CATEGORY_WORDS, firstMatch, HEADINGS, NAME_WORDS, TIME_UNITS } from './vocabulary.js';

/**
 * @typedef {object} Column
 * @property {string} id
 * @property {number} table
 * @property {number} index
 * @property {string} label Its heading, or "Column 3"
 * @property {string} name The label without its unit or scale
 * @property {string} words `wordsOf` its name without the 2 of "Dose 2", or empty with no heading
 * @property {string} [unit] From a heading such as "Ibuprofen (mg)"
 * @property {string} [timeUnit]
 * @property {number} [top] From a heading such as "Pain (0-5)"
 * @property {string[]} samples Its first values
 * @property {boolean} holdsValues Whether its cells rate or tick what the heading names, as against
 *   holding names themselves
 * @property {string[]} unfitRoles Those that none of its values could have
 * @property {string} role One of `ROLE_GROUPS`, or 'unused'
 */

const SAMPLE_SIZE = 100;
const LONGEST_HEADING = 200;
// Above any score out of 100.
const SHORTEST_NIGHT_IN_MINUTES = 120;
const SCALE = /[\s([]*(?:\b[01] ?(?:[-–/]|to) ?|out of |\/ ?)([1-9]\d*)[)\]]?$/i;
const UNIT = /\s*[([]([^()[\]]+)[)\]]$|(?<!\d)[ _](mg|mcg|ml|g|cups|glasses)$/i;
const QUESTION = /[?:]?\s*(\(?\b(y\/n|yes\/no)\)?)?[?:]?$/i;
const RATING_WORD = / (severity|intensity|level|score|rating)$/i;
const KNOWN_UNIT = /^(mg|mcg|ug|g|ml|l|oz|iu|cups?|glass(es)?|units?|tablets?|pills?|puffs?)$/;

export const isMark = (text) => isYes(text) || isNo(text);
export const isRating = (text) => ratingIn(text) !== null;
export const isLength = (text) => minutesIn(text) !== null || isNumber(text);
const isQuantity = (text) =>
	/^\d/.test(text) && KNOWN_UNIT.test(wordsOf(text).replace(/^[\d ]+/, ''));
export const isValue = (text) =>
	isMark(text) || isRating(text) || isLength(text) || isQuantity(text);

export const mostly = ({ samples }, test) =>
	samples.length > 0 && samples.filter((text) => test(text)).length >= samples.length / 2;

function samplesOf(rows, index) {
	const samples = [];
	for (let at = 0; at < rows.length && samples.length < SAMPLE_SIZE; at++) {
		const text = rows[at].cells[index];
		if (!isBlank(text) && !isNone(text)) samples.push(text);
	}
	return samples;
}

/** What a heading is about: "Pain" for "pain_level" or "How bad is your pain today?". */
function subjectOf(heading) {
	const words = wordsOf(heading);
	const asked = HEADINGS.question.test(words) && NAME_WORDS[firstMatch(NAME_WORDS, words)];
	const subject = asked
		? asked.exec(words)[0]
		: heading.replaceAll('_', ' ').replace(RATING_WORD, '');
	return capitalised(subject.trim());
}

/** Trackers write a night in bare seconds or minutes, and spreadsheets in days. Its size tells which. */
function timeUnitOf(heading, samples) {
	const stated = firstMatch(TIME_UNITS, wordsOf(heading));
	if (!HEADINGS.sleepLength.test(wordsOf(heading))) return stated;
	const isInDays =
		samples.every((text) => decimalIn(text) < 1) &&
		samples.some((text) => /^0[.,]\d{3}/.test(text));
	if (isInDays || stated) return isInDays ? 'd' : stated;
	const runsAbove = (limit) => mostly({ samples }, (text) => wholeNumberIn(text) > limit);
	if (runsAbove(LIMITS.durationMin)) return 's';
	return runsAbove(SHORTEST_NIGHT_IN_MINUTES) ? 'min' : undefined;
}

function describeColumn({ headings, rows }, table, index) {
	const heading = onOneLine(
		(headings[index] ?? '').slice(0, LONGEST_HEADING).replaceAll('（', '(').replaceAll('）', ')'),
	);
	const label = heading || `Column ${index + 1}`;
	const top = SCALE.exec(heading)?.[1];
	const [written, bracketed, bare] = UNIT.exec(heading) ?? [];
	const unit = KNOWN_UNIT.test(wordsOf(written ?? '')) ? (bracketed ?? bare) : undefined;
	const samples = samplesOf(rows, index);
	const timeUnit = timeUnitOf(heading, samples);
	const hasUnit = unit || (bracketed && firstMatch(TIME_UNITS, wordsOf(bracketed)));
	const name = label.replace(hasUnit ? UNIT : SCALE, '').replace(QUESTION, '');
	const words = heading && wordsOf(name).replace(/([a-z]) ?\d$/, '$1');
	// Under "Medication", a "no" fits among names as well as among ticks.
	const mayListNames = firstMatch(CATEGORY_WORDS, words);
	const telling = mayListNames ? samples.filter((text) => !isAbsent(text)) : samples;
	return {
		id: `${table}:${index}`,
		table,
		index,
		label,
		name: subjectOf(name) || label,
		words,
		unit,
		timeUnit,
		top: top && Number(top),
		samples,
		holdsValues: telling.length === 0 || mostly({ samples: telling }, isValue),
	};
}

/** @returns {Column[]} With no roles yet, and without those that have no heading and no value. */
export const columnsOf = (table, tableIndex, width) =>
	Array.from({ length: width }, (_, index) => describeColumn(table, tableIndex, index)).filter(
		({ index, samples }) => table.headings[index] || samples.length,
	);
