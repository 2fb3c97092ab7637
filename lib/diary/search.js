import { foldText } from '../text.js';

/** A test for text that holds every word of `query`, ignoring case and accents. */
export function textMatcher(query) {
	const words = foldText(query).split(/\s+/).filter(Boolean);
	// A diary says the same few things thousands of times.
	const verdicts = new Map();
	return (text) => {
		if (!verdicts.has(text)) {
			const folded = foldText(text);
			verdicts.set(
				text,
				words.every((word) => folded.includes(word)),
			);
		}
		return verdicts.get(text);
	};
}

/** A test for entries in one of `categories` (any, if none is given) whose text matches `search`. */
export function entryMatcher({ categories, search }) {
	const matches = textMatcher(search);
	return ({ category, name, amount, bodyArea, note }) =>
		(categories.length === 0 || categories.includes(category)) &&
		matches([name, amount, bodyArea, note].join('\n'));
}
