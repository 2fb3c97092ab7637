// The plain descriptions of a symptom, as words and as the figures for small pictures.
import { LIMITS } from '../../constants/limits.js';
import { sum } from '../collections.js';
import { BAD_DAY_MIN_PAIN, GOOD_DAY_MAX_PAIN } from '../diary/symptoms.js';
import { isolated } from '../direction.js';
import { countOf, formatCount, formatHours, formatTenths, listOf } from '../words.js';

const QUARTERS = ['Night', 'Morning', 'Afternoon', 'Evening'];
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const FEWEST = 2;

const DAY_MEASURES = [
	{ field: 'sleepHours', label: 'Sleep', format: formatHours },
	{ field: 'steps', label: 'Steps', format: (steps) => formatCount(Math.round(steps)) },
];

/** A side of a comparison as a bar's `share` of its length and the `figure` beside it. */
export function pictureOf({ count, hits, mean }, measure) {
	if (count === 0) return { share: 0, figure: '–' };
	return measure === 'onset'
		? { share: mean, figure: `${hits} of ${count}` }
		: { share: mean / LIMITS.intensity, figure: formatTenths(mean) };
}

function timeOfDay({ quarters }, subject) {
	const most = Math.max(...quarters);
	if (most < FEWEST) return [];
	const commonest = QUARTERS.filter((_, index) => quarters[index] === most);
	const each = commonest.length > 1 ? ' each' : '';
	return {
		title: 'Time of day',
		lead: `${subject} most often began in the ${listOf(commonest).toLowerCase()}: ${most} of ${sum(quarters)} times${each}.`,
		columns: QUARTERS.map((label, index) => ({
			label,
			share: quarters[index] / most,
			figure: formatCount(quarters[index]),
		})),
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
	if (!weekend || !week) return [];
	return {
		title: 'Day of the week',
		lead: `${subject} ${measure === 'onset' ? 'came' : 'averaged'} ${weekend} weekend days and ${week} weekdays.`,
		columns: WEEKDAYS.map((label, index) => ({ label, ...pictureOf(weekdays[index], measure) })),
	};
}

function goodAgainstBad({ goodAgainstBad: { good, bad }, isRated }) {
	if (good.days.length + bad.days.length === 0) return [];
	const measures = DAY_MEASURES.filter(({ field }) => good[field] !== null && bad[field] !== null);
	return {
		title: 'Good days against bad days',
		lead: `You had ${countOf(good.days.length, 'good day')} (${GOOD_DAY_MAX_PAIN} or less) and ${countOf(bad.days.length, 'bad day')} (${BAD_DAY_MIN_PAIN} or more${isRated ? '' : ', or not rated'}).`,
		pairs: measures.map(({ field, label, format }) => {
			const longest = Math.max(good[field], bad[field]) || 1;
			const barOf = (kind) => ({ share: kind[field] / longest, figure: format(kind[field]) });
			return { label, good: barOf(good), bad: barOf(bad) };
		}),
	};
}

const pairSentence = ({ label, good, bad }) =>
	`${label} averaged ${good.figure} on good days and ${bad.figure} on bad days.`;

/**
 * @param {import('./summaries.js').Summary} summary
 * @returns {{ title: string, lead: string, detail: string, columns?: object[], pairs?: object[] }[]}
 *   `lead` goes above the picture, and `detail` stands without one.
 */
export function wordRhythms(summary) {
	if (summary.days === 0) return [];
	return [timeOfDay, dayOfWeek, goodAgainstBad]
		.flatMap((describe) => describe(summary, isolated(summary.name) ?? 'Symptoms'))
		.map((rhythm) => ({
			...rhythm,
			detail: [rhythm.lead, ...(rhythm.pairs ?? []).map(pairSentence)].join(' '),
		}));
}
