import { foldText } from '../text.js';
import { figureOf, rowDetails, titleOf } from './describe.js';

// About what fits before a match on the first line of a row's note.
const LEAD_IN = 24;

const MICROGRAMS = /(^|\d)(mc|u)g$/;

// "400mg" and "400 mg" are one dose, and so are "50 mcg" and "50 µg".
const patternOf = (word) =>
	word
		.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')
		.replace(MICROGRAMS, '$1(mc|u)g')
		.replace(/\d(?=[a-z%(])/g, '$&\\s*');

const patternsOf = (query) => foldText(query).split(/\s+/).filter(Boolean).map(patternOf);

/** A test for text that holds every word of `query`, ignoring case and accents. */
export function textMatcher(query) {
	const words = patternsOf(query).map((pattern) => new RegExp(pattern));
	// A diary says the same few things thousands of times.
	const verdicts = new Map();
	return (text) => {
		if (!verdicts.has(text)) {
			const folded = foldText(text);
			verdicts.set(
				text,
				words.every((word) => word.test(folded)),
			);
		}
		return verdicts.get(text);
	};
}

const shownText = (row, uses24Hours) =>
	[titleOf(row.entry), figureOf(row.entry), ...rowDetails(row, uses24Hours), row.entry.note].join(
		'\n',
	);

/** A test for rows in one of `categories` (any, if none is given) that show the words of `search`. */
export function rowMatcher({ categories, search, uses24Hours }) {
	const matches = textMatcher(search);
	return (row) =>
		(categories.length === 0 || categories.includes(row.entry.category)) &&
		(search === '' || matches(shownText(row, uses24Hours)));
}

/** `text` as runs of `{ text, isMatch }`, where a match is one of the words of `query`. */
export function markMatches(text, query) {
	const folded = foldText(text);
	const isHit = new Array(folded.length).fill(false);
	for (const pattern of patternsOf(query)) {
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
