export const SETTLED_DAYS = 21;

// One point of pain, less the rounding error of a fit that is exactly one.
const MIN_EFFECT = 1 - 1e-9;

/** 'high', 'medium', 'low' or null, for a p-value that allows for how many tests were run. */
export function confidenceOf({ p, effect, fewestDays, diaryDays }) {
	if (!(effect >= MIN_EFFECT && p <= 0.2)) return null;
	if (p > 0.03 || diaryDays < SETTLED_DAYS) return 'low';
	return p <= 0.003 && fewestDays >= 10 ? 'high' : 'medium';
}
