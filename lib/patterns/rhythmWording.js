// The plain descriptions of a symptom, each as `{ title, detail }`, or null with too little to say.
import { sum } from '../collections.js';
import { BAD_DAY_MIN_PAIN, GOOD_DAY_MAX_PAIN } from '../diary/symptoms.js';
import { isolated } from '../direction.js';
import { countOf, formatCount, formatHours, formatTenths, listOf } from '../words.js';

export const QUARTERS = ['night', 'morning', 'afternoon', 'evening'];
const FEWEST = 2;

export const DAY_MEASURES = [
	{ field: 'sleepHours', label: 'Sleep', format: formatHours },
	{ field: 'steps', label: 'Steps', format: (steps) => formatCount(Math.round(steps)) },
];

function timeOfDay({ quarters }, subject) {
	const most = Math.max(...quarters);
	if (most < FEWEST) return null;
	const commonest = QUARTERS.filter((_, index) => quarters[index] === most);
	return {
		title: `${subject} most often began in the ${listOf(commonest)}`,
		detail: `That was ${most} of ${sum(quarters)} times${commonest.length > 1 ? ' each' : ''}.`,
	};
}

function dayOfWeek({ weekdays, measure }, subject) {
	const [weekend, week] = [weekdays.slice(5), weekdays.slice(0, 5)].map((sides) => {
		const count = sum(sides.map((side) => side.count));
		const total = sum(sides.map((side) => side.mean * side.count));
		if (count < FEWEST) return null;
		return measure === 'onset'
			? `on ${Math.round(total)} of ${count}`
			: `${formatTenths(total / count)} on ${count}`;
	});
	if (!weekend || !week) return null;
	return {
		title: 'Weekends against weekdays',
		detail: `${subject} ${measure === 'onset' ? 'came' : 'averaged'} ${weekend} weekend days and ${week} weekdays.`,
	};
}

function goodAgainstBad({ goodAgainstBad: { good, bad } }) {
	if (good.days.length + bad.days.length === 0) return null;
	const counts = `You had ${countOf(good.days.length, 'good day')} (${GOOD_DAY_MAX_PAIN} or less) and ${countOf(bad.days.length, 'bad day')} (${BAD_DAY_MIN_PAIN} or more).`;
	const means = DAY_MEASURES.filter(({ field }) => good[field] !== null && bad[field] !== null).map(
		({ field, label, format }) =>
			`${label} averaged ${format(good[field])} on good days and ${format(bad[field])} on bad days.`,
	);
	return { title: 'Good days against bad days', counts, detail: [counts, ...means].join(' ') };
}

/** @param {import('./summaries.js').Summary} summary */
export function wordRhythms(summary) {
	const subject = isolated(summary.name) ?? 'Symptoms';
	return {
		timeOfDay: timeOfDay(summary, subject),
		dayOfWeek: dayOfWeek(summary, subject),
		goodAgainstBad: goodAgainstBad(summary),
	};
}
