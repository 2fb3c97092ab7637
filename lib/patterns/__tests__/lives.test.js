import * as fc from 'fast-check';
import { chanceFrom } from '../../../testing/chance.js';
import { KEEPING, LIVES, simulateLife } from '../../../testing/lives.js';
import { setZone, UNUSUAL_ZONES } from '../../../testing/zone.js';
import { toIso } from '../../days.js';
import { findPatterns, findPatternsInSlices } from '../findPatterns.js';
import { observationsOf } from '../wording.js';

const claimsIn = (diary) =>
	findPatterns(diary).findings.filter(({ confidence }) => confidence !== 'low');
const textOf = (diary) =>
	observationsOf(findPatterns(diary)).map(({ title, detail }) => `${title} ${detail}`);

afterEach(() => setZone('UTC'));

test.each(Object.keys(LIVES))('finds the pattern in most %s lives', (name) => {
	const chance = chanceFrom(1);
	const found = Array.from({ length: 5 }, () => simulateLife(chance, LIVES[name])).filter(
		({ planted, ...diary }) =>
			claimsIn(diary).some(
				({ symptom, factor }) =>
					symptom === planted.symptom && factor.includes(planted.factor.toLowerCase()),
			),
	);
	expect(found.length).toBeGreaterThanOrEqual(3);
});

test.each(Object.keys(KEEPING))('seldom claims anything in a diary with no pattern: %s', (way) => {
	const chance = chanceFrom(1);
	const diaries = Array.from({ length: 9 }, (_, index) =>
		simulateLife(chance, Object.values(LIVES)[index % 3], {
			isPlanted: false,
			keeping: KEEPING[way],
		}),
	);
	expect(diaries.flatMap(claimsIn).length).toBeLessThanOrEqual(2);
});

test("a request reads in any zone as the backup does in the sender's", () => {
	const { entries, dailySteps } = simulateLife(chanceFrom(4), LIVES.Ingredient);
	setZone('Africa/Lagos');
	const stored = entries.map((entry) => ({ ...entry, occurredAt: toIso(entry.occurredAt) }));
	const atHome = textOf({ entries: stored, dailySteps });
	const items = [...entries, ...dailySteps.map((steps) => ({ category: 'steps', ...steps }))];
	for (const zone of UNUSUAL_ZONES) {
		setZone(zone);
		expect(textOf({ entries: items })).toEqual(atHome);
	}
});

test('the sliced form gives the same result', async () => {
	const diary = simulateLife(chanceFrom(2), LIVES.Masked);
	expect(await findPatternsInSlices(diary)).toEqual(findPatterns(diary));
});

test('any diary gets sound figures, whatever is missing and whatever the order of its rows', () => {
	const [lives, ways] = [LIVES, KEEPING].map((each) => fc.constantFrom(...Object.values(each)));
	fc.assert(
		fc.property(
			fc.nat(),
			lives,
			ways,
			fc.integer({ min: 1, max: 60 }),
			fc.constantFrom(0.1, 0.5, 1),
			(seed, life, keeping, days, share) => {
				const chance = chanceFrom(seed);
				const diary = simulateLife(chance, { ...life, days }, { keeping });
				const entries = diary.entries.filter(() => chance.happens(share));
				const text = textOf({ ...diary, entries });
				expect(text.join()).not.toMatch(/NaN|undefined|Infinity|null/);
				expect(textOf({ ...diary, entries: entries.toReversed() })).toEqual(text);
			},
		),
		{ seed: 1, numRuns: 30 },
	);
});
