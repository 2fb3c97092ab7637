// The dock's chips, packed into pages of two rows, with the likeliest on the first.
import { sum } from '../collections.js';
import { remembering } from '../remembering.js';
import { medicineLines } from './faces.js';
import { rankedBy } from './uses.js';

export const DOCK_MARGIN = 12;
export const CHIP_GAP = 6;
// The dock never scrolls away, so its text grows only so far before it would crowd out the day.
export const LARGEST_CHIP_TEXT = 1.3;
// How much of the next page shows, so that the swipe is plain to see.
const PEEK = 26;
// A chip's padding, border and icon.
const CHIP_FRAME = 46;
const TITLE_SIZE = 14;
const DETAIL_SIZE = 11.5;
const LONGEST_TAKEN = 'Taken 10:00 AM';

// Near enough to Inter, in ems. A chip grows if its text turns out wider.
const LETTER_WIDTHS = [
	[/[ijlI.,:' ]/, 0.27],
	[/[ftr1()]/, 0.41],
	[/[mwMW]/, 0.92],
	[/[A-Z]/, 0.7],
	[/[\u2e80-\uffff]/, 1.05],
];
const letterWidth = remembering(
	(letter) => LETTER_WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? 0.61,
);
const emsOf = remembering((text) => sum([...text].map(letterWidth)));

/** Room for what it says now and once it is tapped, so that logging a dose moves no chip. */
function widthOf(chip, face, textScale) {
	const faces =
		chip.kind === 'medicine' ? [face, medicineLines(chip.entries, LONGEST_TAKEN)] : [face];
	const lines = faces.flatMap(({ title, detail }) => [
		emsOf(title) * TITLE_SIZE,
		emsOf(detail) * DETAIL_SIZE,
	]);
	return Math.ceil(CHIP_FRAME + Math.min(textScale, LARGEST_CHIP_TEXT) * Math.max(...lines));
}

const usedBy = (row) => sum(row.map(({ width }) => width + CHIP_GAP));

const isSymptom = ({ chip }) => chip.kind === 'symptom';

/** Places in two rows, or null if they do not fit. Symptoms lean to the upper row. */
function inTwoRows(places, pageWidth) {
	const rows = [[], []];
	for (const place of rankedBy(places, ({ width }) => width)) {
		const byPreference = isSymptom(place) ? rows : [...rows].reverse();
		const row = byPreference.find((one) => usedBy(one) + place.width <= pageWidth);
		if (!row) return null;
		row.push(place);
	}
	const inOrder = rankedBy(places, isSymptom);
	return rows.map((row) => inOrder.filter((place) => row.includes(place)));
}

/** Each page takes, in turn, every chip that it still has room for. */
function pack(places, pageWidth) {
	const pages = [];
	for (const { chip, width } of places) {
		const place = { chip, width: Math.min(width, pageWidth) };
		const page = pages.find((held) => inTwoRows([...held, place], pageWidth));
		if (page) page.push(place);
		else pages.push([place]);
	}
	return pages.map((page) => inTwoRows(page, pageWidth).filter((row) => row.length > 0));
}

function justified(row, pageWidth) {
	const spare = (pageWidth + CHIP_GAP - usedBy(row)) / row.length;
	return row.map(({ chip, width }) => ({ chip, width: width + spare }));
}

/**
 * @param {{ symptoms: Chip[], repeats: Chip[] }} chips From `suggest`
 * @returns {{ pageWidth: number, pages: { chip: Chip, width: number }[][][] }} Pages of rows
 */
export function dockPages({ symptoms, repeats }, faceOf, dockWidth, textScale = 1) {
	const byTurn = [
		...symptoms.slice(0, 1),
		...repeats.slice(0, 3),
		...symptoms.slice(1),
		...repeats.slice(3),
	].map((chip) => ({ chip, width: widthOf(chip, faceOf(chip), textScale) }));
	const whole = dockWidth - 2 * DOCK_MARGIN;
	const pageWidth =
		pack(byTurn, whole).length > 1 ? dockWidth - DOCK_MARGIN - CHIP_GAP - PEEK : whole;
	const pages = pack(byTurn, pageWidth).map((rows) => rows.map((row) => justified(row, pageWidth)));
	return { pageWidth, pages };
}
