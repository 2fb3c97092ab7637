import { formatTime } from '../format.js';
import { remembering } from '../remembering.js';
import { foldText } from '../text.js';
import { figureOf, ROW_WORDS, rowDetails, titleOf } from './describe.js';

// About what fits before a match on the first line of a row's note.
const LEAD_IN = 24;

const MICROGRAMS = /(^|\d)(mc|u)g$/;
const FIGURES = /[\d\s.:/–]+/;
// "8 pm" is one word.
const WORD = /\d\d?(?::\d\d)?\s+[ap]m\b|\S+/g;
const CLOCK = /^0?(\d\d?)(?=.)(:\d{0,2})?\s*([ap]m)?$/;

const wordsOf = (query) => foldText(query).match(WORD) ?? [];

/** The times in a query. Only they are sought in a row's time, or "5 mg" would find 08:15. */
export const clocksIn = (query) =>
	wordsOf(query)
		.filter((word) => CLOCK.test(word))
		.join(' ');

// "8:30" finds 08:30 but not 18:30, and "8 pm" finds that whole hour.
function clockPattern(word) {
	const [, hour, minutes = '(:\\d\\d)?', half] = word.match(CLOCK);
	return `(?<![\\d:])0?${hour}${minutes}${half ? `\\s*${half}` : ''}`;
}

// "400mg" and "400 mg" are one dose, and so are "50 mcg" and "50 µg".
const textPattern = (word) =>
	word
		.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')
		.replace(MICROGRAMS, '$1(mc|u)g')
		.replace(/\d(?=[a-z%(])/g, '$&\\s*');

const patternOf = (word) => (CLOCK.test(word) ? clockPattern(word) : textPattern(word));

function wordMatcher(word) {
	const pattern = new RegExp(patternOf(word));
	return remembering((text) => pattern.test(foldText(text)));
}

/** A test for text that holds every word of `query`, ignoring case and accents. */
export function textMatcher(query) {
	const matchers = wordsOf(query).map(wordMatcher);
	return (text) => matchers.every((isIn) => isIn(text));
}

const isTyped = ({ name, amount, bodyArea, note }, isIn) =>
	(name && isIn(name)) ||
	(amount && isIn(amount)) ||
	(bodyArea && isIn(bodyArea)) ||
	(note && isIn(note));

function showsWord(word, uses24Hours) {
	const [isIn, isClock] = [wordMatcher(word), CLOCK.test(word)];
	// Putting a row into words is the slow part, and most searches could not match those words.
	const mayBeOurs = word.split(FIGURES).every((letters) => foldText(ROW_WORDS).includes(letters));
	const isOurs = (row) =>
		isIn(titleOf(row.entry)) ||
		isIn(figureOf(row.entry) ?? '') ||
		rowDetails(row, uses24Hours).some(isIn) ||
		(isClock && isIn(formatTime(row.entry.occurredAt, uses24Hours)));
	return (row) => isTyped(row.entry, isIn) || (mayBeOurs && isOurs(row));
}

/** A function that keeps the rows in one of `categories` (any, if none) that show the words of `search`. */
export function rowFilter({ categories, search, uses24Hours }) {
	const tests = wordsOf(search).map((word) => showsWord(word, uses24Hours));
	if (categories.length > 0) tests.unshift(({ entry }) => categories.includes(entry.category));
	return (rows) => tests.reduce((kept, test) => kept.filter(test), rows);
}

/** `text` as runs of `{ text, isMatch }`, where a match is one of the words of `query`. */
export function markMatches(text, query) {
	const folded = foldText(text);
	const isHit = new Array(folded.length).fill(false);
	for (const pattern of wordsOf(query).map(patternOf)) {
		for (const { 0: found, index } of folded.matchAll(new RegExp(pattern, 'g')))
			isHit.fill(true, index, index + found.length);
	}

	const runs = [];
	let position = 0;
	for (const letter of text) {
		// A ligature folds to several letters, and an accent to none: it goes with its letter.
		const hits = isHit.slice(position, (position += foldText(letter).length));
		const isMatch = hits.length ? hits.includes(true) : Boolean(runs.at(-1)?.isMatch);
		if (runs.at(-1)?.isMatch === isMatch) runs.at(-1).text += letter;
		else runs.push({ text: letter, isMatch });
	}
	return runs;
}

/** A long text from shortly before its first match. */
export function excerptAround(text, query) {
	const [first, second] = markMatches(text, query);
	const before = second && !first.isMatch ? [...first.text] : [];
	if (before.length <= LEAD_IN) return text;
	const leadIn = before
		.slice(-LEAD_IN)
		.join('')
		.replace(/^\S*\s/, '');
	return `…${leadIn}${text.slice(first.text.length)}`;
}
