import { chipsAt, daily } from '@/testing/habits';
import { sum } from '../../collections';
import { plainFaceOf } from '../faces';
import { CHIP_GAP, dockPages } from '../pages';

const PILLS = ['Levothyroxine', 'Vitamin D', 'Magnesium'];
const morning = () =>
	chipsAt('07:30', [
		...PILLS.map((name) => daily('07:00', 'medication', name, { amount: '50 mg' })),
		...['Coffee', 'Toast', 'Egg', 'x'.repeat(80)].map((name, index) =>
			daily(`07:${index + 2}0`, 'food', name),
		),
		...['Headache', 'Nausea', 'Back pain'].map((name) => daily('09:00', 'symptom', name)),
	]);

test.each([320, 390, 480])(
	'at %i wide each chip has one place, in rows that fill a page',
	(width) => {
		const chips = morning();
		const { pages, pageWidth } = dockPages(chips, plainFaceOf, width);
		const keysOf = (all) => all.map(({ key }) => key).sort();
		expect(keysOf(pages.flat(2).map(({ chip }) => chip))).toEqual(
			keysOf([...chips.symptoms, ...chips.repeats]),
		);
		expect(Math.max(...pages.map((rows) => rows.length))).toBe(2);
		for (const row of pages.flat()) {
			expect(sum(row.map((place) => place.width + CHIP_GAP)) - CHIP_GAP).toBeCloseTo(pageWidth);
		}
		const inView = pages[0].flat().flatMap(({ chip }) => chip.entries.map(({ name }) => name));
		expect(inView).toEqual(expect.arrayContaining(['Headache', ...PILLS]));
	},
);
