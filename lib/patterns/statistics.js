// These run for every factor of every symptom, on an engine with no JIT, hence the plain loops.
import { sum } from '../collections.js';

export const meanOf = (numbers) => (numbers.length ? sum(numbers) / numbers.length : null);

export const ascending = (numbers) => new Float64Array(numbers).sort();

/** The value that lies `share` of the way through sorted numbers. */
export const quantileOf = (sorted, share) => sorted[Math.floor(share * (sorted.length - 1))];

export const middleOf = (numbers) => quantileOf(ascending(numbers), 0.5) ?? null;

/** How many of the sorted numbers are below `limit`. */
export function countBelow(sorted, limit) {
	let low = 0;
	let high = sorted.length;
	while (low < high) {
		const middle = (low + high) >> 1;
		if (sorted[middle] < limit) low = middle + 1;
		else high = middle;
	}
	return low;
}

export function dot(a, b) {
	let total = 0;
	for (let row = 0; row < a.length; row++) total += a[row] * b[row];
	return total;
}

/** What is left of a column once all that an orthonormal `basis` explains is taken out. */
export function residualOf(column, basis) {
	const left = new Float64Array(column);
	for (const axis of basis) {
		const along = dot(left, axis);
		if (along !== 0) for (let row = 0; row < left.length; row++) left[row] -= along * axis[row];
	}
	return left;
}

/** The orthonormal axes that `columns` add to `basis`. A column with nothing new adds none. */
export function axesAdded(basis, columns) {
	const added = [];
	for (const column of columns) {
		const left = residualOf(column, [...basis, ...added]);
		const length = Math.sqrt(dot(left, left));
		if (length < 1e-6) continue;
		for (let row = 0; row < left.length; row++) left[row] /= length;
		added.push(left);
	}
	return added;
}

/** The correlation of two columns whose means are zero, or 0 when either is flat. */
export function correlationOf(a, b) {
	const scale = Math.sqrt(dot(a, a) * dot(b, b));
	return scale > 1e-9 ? dot(a, b) / scale : 0;
}

/** The skewness of a column whose mean is zero. */
export function skewOf(column) {
	let cubes = 0;
	for (let row = 0; row < column.length; row++) cubes += column[row] * column[row] * column[row];
	return (cubes * Math.sqrt(column.length)) / dot(column, column) ** 1.5 || 0;
}

/**
 * The normal score as rare as `z` is in a distribution with this skewness (Wilson and Hilferty). A
 * rare food and a rare attack coincide far more often than a bell curve says.
 */
export function allowingForSkew(z, skew) {
	if (z * skew < 1e-6) return z;
	const size = Math.abs(skew);
	const corrected = (6 / size) * (Math.cbrt(1 + (z * skew) / 2) - 1) + size / 6;
	return Math.sign(z) * Math.min(Math.abs(z), corrected);
}

/** The chance of a normal score above `z`, to 0.3% however far out (Börjesson and Sundberg). */
export function tailBeyond(z) {
	if (z < 0) return 1 - tailBeyond(-z);
	const density = Math.exp((-z * z) / 2) / Math.sqrt(2 * Math.PI);
	return density / (0.661 * z + 0.339 * Math.sqrt(z * z + 5.51));
}
