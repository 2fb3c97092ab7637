// Plain descriptions of a diary. None of them is a test.
import { unique } from '../collections.js';
import { dayVerdict } from '../diary/symptoms.js';
import { sideOf } from './byDay.js';
import { meanOf } from './statistics.js';
import { DAY_MINUTES } from './thresholds.js';

/**
 * @typedef {{ count: number, hits: number, mean: ?number }} Side Days or occasions, how many had
 *   the symptom, and the mean of its measure
 *
 * @typedef {object} Summary Of one symptom, or of all together
 * @property {?string} key
 * @property {?string} name
 * @property {'onset'|'intensity'} measure
 * @property {number} days Those with it
 * @property {number} freeDays Those known to be without it
 * @property {number} compared How many things could be tested against it
 * @property {boolean} isRated Where a symptom is not, every day with it counts as bad
 * @property {number[]} quarters Timed onsets in each six hours from midnight
 * @property {Side[]} weekdays From Monday
 * @property {{ good: DayKind, bad: DayKind }} goodAgainstBad
 *
 * @typedef {{ days: string[], sleepHours: ?number, steps: ?number }} DayKind
 */

const FEWEST_FOR_A_MEAN = 2;

function kindOfDay(days) {
	function mean(field) {
		const known = days.flatMap((day) => day[field] ?? []);
		return known.length < FEWEST_FOR_A_MEAN ? null : meanOf(known);
	}
	return {
		days: days.map(({ date }) => date),
		sleepHours: mean('sleepHours'),
		steps: mean('steps'),
	};
}

function summaryOf(days, outcomes, compared, { key = null, name = null }) {
	const quarters = [0, 0, 0, 0];
	for (const { clock, isUntimed } of outcomes.flatMap(({ onsets }) => onsets)) {
		if (!isUntimed) quarters[Math.floor((clock * quarters.length) / DAY_MINUTES)]++;
	}
	const measure = outcomes.some((each) => each.measure === 'intensity') ? 'intensity' : 'onset';
	const weekdays = Array.from({ length: 7 }, () => []);
	const verdicts = { good: [], bad: [] };
	days.forEach((day, index) => {
		const known = outcomes.filter(({ intensities }) => intensities[index] !== null);
		if (known.length === 0) return;
		const worst = Math.max(...known.map(({ intensities }) => intensities[index]));
		weekdays[day.weekday].push(measure === 'onset' ? Number(worst > 0) : worst);
		const isUnrated = known.some(({ isRated, intensities }) => !isRated && intensities[index] > 0);
		verdicts[isUnrated ? 'bad' : dayVerdict(worst)]?.push(day);
	});
	const { count, hits } = sideOf(weekdays.flat());
	return {
		key,
		name,
		measure,
		days: hits,
		freeDays: count - hits,
		compared: unique(outcomes.flatMap((outcome) => [...(compared.get(outcome) ?? [])])).length,
		isRated: outcomes.every(({ isRated }) => isRated),
		quarters,
		weekdays: weekdays.map(sideOf),
		goodAgainstBad: { good: kindOfDay(verdicts.good), bad: kindOfDay(verdicts.bad) },
	};
}

/** @returns {Generator<void, { overall: Summary, symptoms: Summary[] }>} */
export function* summariesOf({ days, outcomes }, compared) {
	const symptoms = [];
	for (const outcome of outcomes) {
		symptoms.push(summaryOf(days, [outcome], compared, outcome));
		yield;
	}
	return { overall: summaryOf(days, outcomes, compared, {}), symptoms };
}
