// One dose is typed in many ways: "0.5 mg", "0,5mg", "500 mcg", "500 micrograms".
import { remembering } from '../remembering.js';
import { foldText } from '../text.js';

const THOUSANDS_COMMA = /(^|[^\d.,])([1-9]\d{0,2}),(\d{3})(?!\d)/g;
const QUANTITY = /(\d*[.,]?\d+)\s*([a-z]*)/g;
// Each is how a unit is spelt, what it is counted in, and how many of those it holds.
const UNITS = [
	[/^(ug|mcg|microgram(me)?s?)$/, 'ug', 1],
	[/^(mgs?|milligram(me)?s?)$/, 'ug', 1e3],
	[/^(g|gram(me)?s?)$/, 'ug', 1e6],
	[/^(i?u|units?)$/, 'unit', 1],
	[/^(tab(let)?|pill)s?$/, 'tablet', 1],
];

function plainQuantity(_, number, word) {
	const [, unit = word, size = 1] = UNITS.find(([spelling]) => spelling.test(word)) ?? [];
	return `(${Number((number.replace(',', '.') * size).toPrecision(12))}${unit})`;
}

/** Equal for amounts that are one dose, however each was typed. */
export const amountKey = remembering((amount) =>
	foldText(amount)
		.replace(THOUSANDS_COMMA, '$1$2$3')
		.replace(QUANTITY, plainQuantity)
		.replace(/[\s.]/g, ''),
);

/** The first quantity in an amount, to set it against others of its kind. It is 0 if there is none. */
export const sizeOf = (amount) => parseFloat(amountKey(amount).split('(')[1]) || 0;
