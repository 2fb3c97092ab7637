// Other apps' rating scales, and how they become the diary's.
import { LIMITS } from '../../../constants/limits.js';
import { ratingIn, refuse } from './cells.js';

export const SEVERITY_TOPS = [3, 4, 5, 10, 100];

const LONGEST_LISTED_SCALE = 5;

/** A rating on a scale to `newTop`. Anything above 0 stays above 0. */
const rescaled = (value, top, newTop) => value && Math.max(1, Math.round((value * newTop) / top));

/** A cell's rating, moved from its scale to one that ends at `newTop`. `what` names it in a refusal. */
export function readRating(text, scaleTop, newTop, what) {
	const { value, top = scaleTop } = ratingIn(text) ?? refuse(text, `is not a ${what}`);
	if (value < 0 || value > top) refuse(text, `is outside the ${what} scale of 0 to ${top}`);
	return rescaled(value, top, newTop);
}

/** Severities `from` a scale, and what they come `to` out of 10. */
export function scaleExamples(top) {
	const count = Math.min(top, LONGEST_LISTED_SCALE);
	const from = Array.from({ length: count }, (_, at) => Math.round(((at + 1) * top) / count));
	return { from, to: from.map((value) => rescaled(value, top, LIMITS.intensity)) };
}
