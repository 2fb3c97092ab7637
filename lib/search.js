const STROKED = { Ø: 'O', Ł: 'L', Đ: 'D', '’': "'" };

/** Text without its case or accents. Upper case, because it also makes ß equal to ss. */
const fold = (text) =>
	text
		.normalize('NFD')
		.toUpperCase()
		.replace(/[\u0300-\u036f]/g, '')
		.replace(/[ØŁĐ’]/g, (letter) => STROKED[letter]);

/** A test for text that holds every word of `query`, ignoring case and accents. */
export function textMatcher(query) {
	const words = fold(query).split(/\s+/).filter(Boolean);
	// A diary says the same few things thousands of times.
	const verdicts = new Map();
	return (text) => {
		if (!verdicts.has(text)) {
			const folded = fold(text);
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
