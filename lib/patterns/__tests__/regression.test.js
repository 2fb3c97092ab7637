import * as fc from 'fast-check';
import { confidenceOf } from '../confidence.js';
import { regress } from '../regression.js';

const OUTCOME = [2, 7, 3, 9, 1, 4, 2, 3, 8, 2, 3, 2];
const CONTROL = [3, 2, 7, 3, 9, 1, 4, 2, 3, 8, 2, 3];
const EXPOSURE = [0, 1, 0, 1, 0, 1, 0, 0, 1, 0, 0, 0];

// Expected values are from the textbook matrix formulas in NumPy, with SciPy's t distribution.
test.each([
	['HC1', EXPOSURE, [4.685622318, 1.051975088, 0.000795352]],
	['ordinary', [0, 1, 1, 1, 0, 1, 1, 1, 1, 1, 1, 0], [2.39978903, 1.636559286, 0.088299305]],
])('matches a reference fit where the %s error is the larger', (_, exposure, expected) => {
	const { effect, error, p } = regress(OUTCOME, exposure, [CONTROL]);
	expect([effect, error, p]).toEqual(expected.map((value) => expect.closeTo(value, 7)));
});

test('adding points on exposed days adds just that to the effect', () => {
	const pains = fc.array(fc.nat(10), { minLength: 12, maxLength: 12 });
	fc.assert(
		fc.property(pains, fc.integer({ min: 1, max: 5 }), (outcome, points) => {
			const raised = outcome.map((pain, day) => pain + points * EXPOSURE[day]);
			const [before, after] = [outcome, raised].map((y) => regress(y, EXPOSURE, [CONTROL]));
			expect(after.effect - before.effect).toBeCloseTo(points, 8);
			expect(after.error).toBeCloseTo(before.error, 8);
			expect(after.p).toBeLessThanOrEqual(before.p);
		}),
		{ seed: 1 },
	);
});

test('ignores a constant control and gives up on one that equals the exposure', () => {
	expect(regress(OUTCOME, EXPOSURE, [OUTCOME.map(() => 0)])).toEqual(
		regress(OUTCOME, EXPOSURE, []),
	);
	expect(regress(OUTCOME, EXPOSURE, [EXPOSURE])).toBeNull();
});

test('a perfect fit still has a p-value', () => {
	expect(regress(EXPOSURE, EXPOSURE, []).p).toBeCloseTo(0, 9);
});

test.each([
	[{}, 'high'],
	[{ fewestDays: 9 }, 'medium'],
	[{ p: 0.0031 }, 'medium'],
	[{ p: 0.03 }, 'medium'],
	[{ p: 0.031 }, 'low'],
	[{ p: 0.2 }, 'low'],
	[{ diaryDays: 20 }, 'low'],
	[{ p: 0.21 }, null],
	[{ effect: 0.99 }, null],
])('from the edge of high, %j gives %s', (change, confidence) => {
	const edge = { p: 0.003, effect: 1, fewestDays: 10, diaryDays: 21 };
	expect(confidenceOf({ ...edge, ...change })).toBe(confidence);
});
