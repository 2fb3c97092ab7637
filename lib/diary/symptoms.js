import { nameKey } from './names.js';

export const GOOD_DAY_MAX_PAIN = 3;
export const BAD_DAY_MIN_PAIN = 7;

export const isSymptom = (entry) => entry.category === 'symptom';

/** The name of the symptom entry, rated 0, that marks a fine day. */
export const NO_SYMPTOMS = 'No symptoms';
const NO_SYMPTOMS_KEY = nameKey(NO_SYMPTOMS);

export const isFineDayMark = (entry) => isSymptom(entry) && nameKey(entry.name) === NO_SYMPTOMS_KEY;

/** A symptom that can be offered, counted and analysed. */
export const isRealSymptom = (entry) => isSymptom(entry) && !isFineDayMark(entry);

/** The worst rated symptom among a day's entries, or null when none is rated. */
export function highestPain(entries) {
	const rated = entries.filter((entry) => isSymptom(entry) && entry.intensity !== null);
	return rated.length ? Math.max(...rated.map((entry) => entry.intensity)) : null;
}

/**
 * A day's pain: 0 on a logged day with no symptom, null if unknown. A real symptom outranks
 * "No symptoms", even one that was not rated.
 */
export function dayPain(entries) {
	const symptoms = entries.filter(isRealSymptom);
	if (symptoms.length) return highestPain(symptoms);
	return entries.length ? 0 : null;
}

/** 'good', 'bad', or null for a day in between or with no pain value. */
export function dayVerdict(pain) {
	if (pain === null) return null;
	if (pain <= GOOD_DAY_MAX_PAIN) return 'good';
	return pain >= BAD_DAY_MIN_PAIN ? 'bad' : null;
}

/** The step of the palette's severity ramp for an intensity from 1 up. */
export const severityOf = (intensity) =>
	({ good: 'mild', bad: 'severe' })[dayVerdict(intensity)] ?? 'moderate';

const SEVERITY_WORDS = { mild: 'Mild', moderate: 'Moderate', severe: 'Severe' };
const END_WORDS = { 0: 'None', 10: 'Worst' };

/** The word that anchors an intensity from 0 to 10. */
export const intensityWord = (intensity) =>
	END_WORDS[intensity] ?? SEVERITY_WORDS[severityOf(intensity)];
