import { mean } from 'jstat';
import { candidatesIn } from './candidates.js';
import { confidenceOf } from './confidence.js';
import { known } from './dayRows.js';
import { regress } from './regression.js';

export const MIN_DAYS_EACH_SIDE = 5;

// Sleep is suspected in advance, so it does not pay for the length of the food list.
const SLEEP_TESTS = 4;

const isSleepTest = ({ kind }) => kind === 'shortSleep';

const sideOf = (days) => ({ days: days.length, pain: mean(days.map(({ pain }) => pain)) });

function testCandidate({ exposure, ...candidate }, rated, usualPain) {
	const days = rated.filter((row) => exposure(row) !== null);
	const exposures = days.map(exposure);
	const exposed = days.filter((_, index) => exposures[index] >= 0.5);
	const others = days.filter((_, index) => exposures[index] < 0.5);
	const fewestDays = Math.min(exposed.length, others.length);
	if (fewestDays < MIN_DAYS_EACH_SIDE) return null;

	const fit = regress(known(days, 'pain'), exposures, [
		days.map((row) => row.dayBefore?.pain ?? usualPain),
		days.map((row) => Number(row.isWeekend)),
	]);
	return (
		fit && { ...candidate, ...fit, fewestDays, exposed: sideOf(exposed), others: sideOf(others) }
	);
}

/** The candidates that go with more pain, surest first, and how many could be tested. */
export function findTriggers(rows) {
	const rated = rows.filter((row) => row.pain !== null);
	const usualPain = mean(known(rated, 'pain'));
	const tests = candidatesIn(rows)
		.map((candidate) => testCandidate(candidate, rated, usualPain))
		.filter(Boolean);
	const otherTests = tests.filter((test) => !isSleepTest(test)).length;

	const triggers = tests
		.map((test) => {
			const p = test.p * (isSleepTest(test) ? SLEEP_TESTS : otherTests);
			return { ...test, p, confidence: confidenceOf({ ...test, p, diaryDays: rated.length }) };
		})
		.filter(({ confidence }) => confidence)
		.sort((a, b) => a.p - b.p);
	return { triggers, testCount: tests.length, diaryDays: rated.length };
}
