// What is asked of each symptom, and each question's share of the diary's one allowance for chance.
import { byDay } from './byDay.js';
import { byHour } from './byHour.js';
import { IN_ANY_ORDER, IN_ORDER, sameDay } from './sameDay.js';
import { MIN_DAYS, SOON_HOURS, TOGETHER_MINUTES } from './thresholds.js';

/**
 * One way of setting a symptom against any factor.
 * @typedef {object} Comparison
 * @property {(factor) => ?number} glance A quick score that is never far too low, or null when
 *   there is too little to compare
 * @property {(factor, links) => ?import('./dayModel.js').Fit} fit The test, allowing for `links`
 * @property {(factor) => number[]} daysTouched The days on which the factor would have acted
 * @property {(factor) => object} tally The counts and entries that a finding shows
 *
 * @typedef {Comparison & { outcome: object, delay: string, lag?: number, kinds: string[], shares: object }} Question
 */

const TAKEN = ['item', 'often', 'group'];

// `shares` has the weight of each direction that is looked for. Fewer symptoms are sought only on
// the next day, since a symptom cancels its own day's plans.
const WHOLE_DAYS = [
	{ delay: 'nextDay', lag: 1, source: 'takings', kinds: TAKEN, shares: { more: 3, less: 1 } },
	{ delay: 'twoDays', lag: 2, source: 'takings', kinds: TAKEN, shares: { more: 0.6 } },
	{ delay: 'sameDay', lag: 0, source: 'sleepHours', shares: { more: 14 } },
	{ delay: 'nextDay', lag: 1, source: 'sleepHours', shares: { more: 0.5 } },
	{ delay: 'sameDay', lag: 0, source: 'sleepQuality', shares: { more: 4 } },
	{ delay: 'nextDay', lag: 1, source: 'sleepQuality', shares: { more: 1 } },
	{ delay: 'sameDay', lag: 0, source: 'steps', shares: { more: 0.5 } },
	{ delay: 'nextDay', lag: 1, source: 'steps', shares: { more: 2 } },
	{ delay: 'twoDays', lag: 2, source: 'steps', shares: { more: 0.5 } },
	{ delay: 'around', lag: 0, source: 'calendar', kinds: ['cycle'], shares: { more: 30 } },
	{ delay: 'sameDay', lag: 0, source: 'calendar', kinds: ['tag'], shares: { more: 2 } },
	{ delay: 'nextDay', lag: 1, source: 'calendar', kinds: ['tag'], shares: { more: 2 } },
];

// In minutes: a reaction that is nearly immediate, and one that waits for digestion.
const HOURS = [
	{ soonest: TOGETHER_MINUTES, latest: 120, share: 1.2 },
	{ soonest: 45, latest: SOON_HOURS * 60, share: 5 },
];

/** What comes and goes more than once in a day is likelier to follow something within hours. */
const isShortLived = ({ isDaily, onsets, byDay }) => !isDaily && onsets.length > 1.07 * byDay.size;

function* questionsFor(diary, outcome, factors) {
	const questions = [];
	const ask = (comparison, about) =>
		comparison && questions.push({ ...comparison, ...about, outcome });
	const isWanted = (kinds) => factors.some(({ kind }) => kinds.includes(kind));

	if (isWanted(TAKEN)) {
		for (const { share, ...window } of HOURS) {
			const shares = { more: share * (isShortLived(outcome) ? 3 : 1) };
			ask(yield* byHour(diary, outcome, window), {
				delay: 'hours',
				kinds: ['item', 'group'],
				shares,
			});
		}
		for (const order of [IN_ORDER, IN_ANY_ORDER]) {
			yield;
			ask(sameDay(diary, outcome, order), {
				delay: 'sameDay',
				kinds: TAKEN,
				shares: { more: outcome.measure === 'intensity' ? 2.5 : 1 },
			});
		}
	}
	for (const { lag, source, kinds = [source], ...about } of WHOLE_DAYS) {
		yield;
		if (isWanted(kinds)) ask(byDay(diary, outcome, { lag, source }), { ...about, kinds, lag });
	}
	return questions;
}

/** @returns {Generator<void, Question[]>} Those that the diary has enough days to ask. */
export function* questionsAbout(diary, factors) {
	const questions = [];
	for (const outcome of diary.outcomes.filter(({ byDay }) => byDay.size >= MIN_DAYS)) {
		questions.push(...(yield* questionsFor(diary, outcome, factors)));
	}
	return questions;
}
