// Takes a typed name apart: "Acme - Pasta with garlic and onions, 1 cup (80 g)" holds the terms
// acme, pasta, garlic and onion.
import { foldText } from '../text.js';

const LONGEST_PHRASE = 3;

const wordSet = (text) => new Set(foldText(text).split(/\s+/));

// A joining word that is missed here costs little: it is spread over many dishes, so the
// ingredient beside it explains more.
const JOINING = wordSet(
	`a an and or with w of on in at to for from the my some plus extra
	mit und auf et avec au aux de du des la le les con y e al alla di del el com met en och og med
	z i ve ile и с со на в з και με و مع עם और के साथ`,
);
const MEASURES = wordSet(
	`x g gr gram grams kg mg ml cl dl l oz fl lb kcal cal cup cups mug mugs glass glasses bottle bottles
	can cans pint pints tbsp tsp slice slices piece pieces bowl bowls plate portion portions serving
	servings handful half one two three small medium large big min mins minute minutes h hr hrs hour
	hours km mile miles г мл`,
);
const WITHOUT = wordSet('no not without ohne sans sin senza sem zonder utan bez без χωρίς بدون');

// Splitting on what parts words, not matching what makes them, serves every script.
const BETWEEN_PHRASES = /\s[-–—]\s|[,;:.!?&+/|()[\]{}"“”«»•·*=،؛、，।\n]/;
const BETWEEN_WORDS = /[\s\-–—_\u200e\u200f\u202a-\u202e\u2066-\u2069]+/;
const QUANTITY = /^[x×~#]?[\d٠-٩۰-۹०-९]/;
const ELISION = /^[dl]['’]/;
const EMOJI = /(?:[\u2600-\u27bf\u{1f000}-\u{1faff}]\ufe0f?\u200d?)+/gu;
// Arabic and Hebrew join "and" to the next word, and Arabic "the" and "with the" too.
const JOINED_IN_FRONT = /^[\u0648\u05d5]?(?:\u0628?\u0627\u0644)?(?=...)/;

/** Equal for the singular and plural of most English words. */
const stemOf = (folded) =>
	folded
		.replace(JOINED_IN_FRONT, '')
		.replace(/(..[^s'])'?s$/, '$1')
		.replace(/(...)e$/, '$1')
		.replace(/(..)y$/, '$1i');

/** The runs of meaningful words in one phrase. What is said to be absent is left out. */
function runsIn(phrase) {
	const texts = phrase.split(BETWEEN_WORDS).filter(Boolean);
	const runs = [[]];
	let isAbsent = false;
	for (const text of texts.map((word) => word.replace(ELISION, ''))) {
		const folded = foldText(text);
		if (WITHOUT.has(folded)) isAbsent = true;
		else if (folded === 'with') isAbsent = false;

		const run = runs.at(-1);
		if (
			isAbsent ||
			!folded ||
			JOINING.has(folded) ||
			MEASURES.has(folded) ||
			QUANTITY.test(folded)
		) {
			runs.push([]);
		} else if (folded === 'free' && run.length > 0) {
			const lacking = run.pop();
			run.push({ key: `${lacking.key}-free`, text: `${lacking.text}-free` });
		} else {
			run.push({ key: stemOf(folded), text });
		}
	}
	return runs;
}

const runsOf = (name) =>
	name
		.toLowerCase()
		.replace(/\bw\/o\b/g, 'without')
		.replace(EMOJI, ' $& ')
		.split(BETWEEN_PHRASES)
		.flatMap(runsIn);

/** A name's meaningful words, each as `{ key, text }`. Equal keys are the same thing. */
export const wordsOf = (name) => runsOf(name).flat();

export const keysOf = (name) => wordsOf(name).map(({ key }) => key);

/** A name in lower case from its first meaningful word to its last: "acme - oats". */
export function withoutAmounts(name) {
	const [lower, words] = [name.trim().toLowerCase(), wordsOf(name)];
	const [from, to] = [lower.indexOf(words[0]?.text), lower.lastIndexOf(words.at(-1)?.text)];
	return Math.min(from, to) < 0 ? lower : lower.slice(from, to + words.at(-1).text.length);
}

/** A name's words and its short phrases, such as "green tea", whose words may come in any order. */
export function termsOf(name) {
	const terms = new Map();
	for (const run of runsOf(name)) {
		for (let from = 0; from < run.length; from++) {
			for (let to = from + 1; to <= Math.min(run.length, from + LONGEST_PHRASE); to++) {
				const words = run.slice(from, to);
				const keys = words.map(({ key }) => key).sort();
				terms.set(keys.join(' '), words.map(({ text }) => text).join(' '));
			}
		}
	}
	return [...terms].map(([key, text]) => ({ key, text }));
}
