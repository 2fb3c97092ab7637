import { countOf, formatCount, formatTenths } from '../words.js';
import { SHORT_SLEEP_HOURS } from './candidates.js';
import { SETTLED_DAYS } from './confidence.js';
import { MIN_DAYS_EACH_SIDE } from './triggers.js';

const PHRASES = {
	sameDay: ({ subject }) => ({
		when: `after ${subject}`,
		days: `with ${subject} earlier in the day`,
	}),
	dayBefore: ({ subject }) => ({
		when: `the day after ${subject}`,
		days: `with ${subject} the day before`,
	}),
	shortSleep: () => ({
		when: 'after short sleep',
		days: `with under ${SHORT_SLEEP_HOURS} hours of sleep`,
	}),
	manySteps: ({ threshold }) => ({
		when: 'the day after many steps',
		days: `with ${formatCount(threshold)} steps or more the day before`,
	}),
};

export function wordTrigger(trigger) {
	const { subject, confidence, effect, exposed, others } = trigger;
	const { when, days } = PHRASES[trigger.kind](trigger);
	const isDoubtful = confidence === 'low';
	return {
		subject,
		title: `Pain ${isDoubtful ? 'may be' : 'was'} higher ${when}`,
		detail: [
			`Highest pain averaged ${formatTenths(exposed.pain)} on ${exposed.days} days ${days},`,
			`against ${formatTenths(others.pain)} on ${others.days} other days.`,
			`Allowing for weekends and the previous day's pain, it was ${formatTenths(effect)} points higher.`,
			isDoubtful ? 'This could be chance.' : 'This is a pattern, not proof of a cause.',
		].join(' '),
		confidence,
	};
}

export function wordNoTrigger({ testCount, diaryDays }) {
	const diary = `${countOf(diaryDays, 'day')} with a pain value`;
	const outcome = testCount
		? `In ${countOf(testCount, 'comparison')} over ${diary}, no food, drink, activity, short sleep or step count went with clearly higher pain.`
		: `Nothing could be compared over ${diary}: a possible trigger needs ${MIN_DAYS_EACH_SIDE} days with it and ${MIN_DAYS_EACH_SIDE} without.`;
	const outlook =
		diaryDays < SETTLED_DAYS
			? `Patterns take at least ${SETTLED_DAYS} logged days to show.`
			: 'Finding nothing is a useful answer too, though a weak or rare trigger can be missed.';
	return {
		subject: 'trigger',
		title: 'No clear trigger stood out',
		detail: `${outcome} ${outlook}`,
		confidence: 'low',
	};
}
