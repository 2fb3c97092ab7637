// Plain descriptions of a diary. None of them is a test.
import { unique } from '../collections.js';
import { dayVerdict } from '../diary/symptoms.js';
import { remembering } from '../remembering.js';
import { sideOf } from './byDay.js';
import { fullDaysLacking } from './fullDays.js';
import { meanOf } from './statistics.js';
import { DAY_MINUTES, MIN_DAYS } from './thresholds.js';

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
 * @property {number} fullDaysLacking Before every food, drink and activity can be tested on its own day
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

function summaryOf(days, outcomes, { compared, lackingFor }, { key = null, name = null }) {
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
		fullDaysLacking: Math.max(0, ...outcomes.map(lackingFor)),
		isRated: outcomes.every(({ isRated }) => isRated),
		quarters,
		weekdays: weekdays.map(sideOf),
		goodAgainstBad: { good: kindOfDay(verdicts.good), bad: kindOfDay(verdicts.bad) },
	};
}

/** @returns {Generator<void, { overall: Summary, symptoms: Summary[] }>} */
export function* summariesOf(diary, factors, compared) {
	const { days, outcomes } = diary;
	const items = factors.filter(({ kind }) => kind === 'item');
	const lackingFor = remembering((outcome) =>
		outcome.byDay.size < MIN_DAYS ? 0 : fullDaysLacking(diary, outcome, items),
	);
	const testing = { compared, lackingFor };
	const symptoms = [];
	for (const outcome of outcomes) {
		symptoms.push(summaryOf(days, [outcome], testing, outcome));
		yield;
	}
	return { overall: summaryOf(days, outcomes, testing, {}), symptoms };
}
