import * as fc from 'fast-check';
import { gamma, normal } from 'jstat';
import { allowingForSkew, dot, tailBeyond } from '../statistics.js';
import { trendOver } from '../trend.js';

test.each([-1, 0.5, 1.645, 3, 4, 5])('the tail beyond %d agrees with jStat', (z) => {
	expect(tailBeyond(z) / normal.cdf(-z, 0, 1)).toBeCloseTo(1, 2);
});

test('a skewed score is as rare as in a gamma distribution, and is never raised', () => {
	const shape = 16;
	const exact = normal.inv(gamma.cdf(shape + 4 * Math.sqrt(shape), shape, 1), 0, 1);
	expect(allowingForSkew(4, 2 / Math.sqrt(shape))).toBeCloseTo(exact, 1);
	expect(allowingForSkew(4, -0.5)).toBe(4);
});

test('the trend takes out any straight line and leaves nothing along one, whatever the gaps', () => {
	const days = fc.uniqueArray(fc.nat(364), { minLength: 10, maxLength: 200, size: 'max' });
	fc.assert(
		fc.property(days, fc.nat(300), (picked, pause) => {
			const rows = picked.map((day) => (day > 100 ? day + pause : day)).sort((a, b) => a - b);
			const { without } = trendOver(rows);
			const line = rows.map((day) => 3 - day / 50);
			expect(Math.max(...without(line).map(Math.abs))).toBeLessThan(1e-3);
			expect(dot(without(rows.map((day) => day % 7)), line)).toBeCloseTo(0, 2);
		}),
		{ seed: 1 },
	);
});
