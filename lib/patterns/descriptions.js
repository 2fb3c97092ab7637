// Plain descriptions of the diary. None is a test, so all have low confidence.
import { mean } from 'jstat';
import { groupBy } from '../collections.js';
import { BAD_DAY_MIN_PAIN, dayVerdict, GOOD_DAY_MAX_PAIN } from '../diary/symptoms.js';
import { countOf, formatCount, formatTenths } from '../words.js';
import { known } from './dayRows.js';

const MIN_DAYS = 2;
const NOTABLE_PAIN_GAP = 0.5;
const QUARTERS = ['night', 'morning', 'afternoon', 'evening'];
const QUARTER_HOURS = 6;

// Means are rounded before they are subtracted, so that the figures shown add up.
const roundTo = (digits, number) => Number(number.toFixed(digits));

function timeOfDay(rows) {
	const peaks = known(rows, 'peakMinute');
	const byQuarter = groupBy(peaks, (minute) => Math.floor(minute / 60 / QUARTER_HOURS));
	const counts = QUARTERS.map((_, index) => byQuarter.get(index)?.length ?? 0);
	const most = Math.max(...counts);
	const quarter = counts.indexOf(most);
	const isTied = quarter !== counts.lastIndexOf(most);
	if (most < MIN_DAYS || isTied) return null;

	const hours = [quarter, quarter + 1].map((edge) => `${edge * QUARTER_HOURS}:00`).join(' and ');
	return {
		subject: QUARTERS[quarter],
		title: `Symptoms most often peaked in the ${QUARTERS[quarter]}`,
		detail: `The worst symptom was logged between ${hours} on ${most} of ${peaks.length} days with pain, and at other times on ${peaks.length - most}.`,
	};
}

function timeOfWeek(rows) {
	const byWeekend = groupBy(rows, (row) => row.isWeekend);
	const [weekend, weekday] = [true, false].map((key) => known(byWeekend.get(key) ?? [], 'pain'));
	if (Math.min(weekend.length, weekday.length) < MIN_DAYS) return null;

	const [onWeekends, onWeekdays] = [weekend, weekday].map((pains) => roundTo(1, mean(pains)));
	const gap = roundTo(1, onWeekends - onWeekdays);
	const direction = gap > 0 ? 'higher' : 'lower';
	return {
		subject: 'weekend',
		title: `Pain was ${Math.abs(gap) < NOTABLE_PAIN_GAP ? 'similar' : direction} at weekends`,
		detail: `Highest pain averaged ${formatTenths(onWeekends)} on ${weekend.length} weekend days and ${formatTenths(onWeekdays)} on ${weekday.length} weekdays, a difference of ${formatTenths(Math.abs(gap))} points.`,
	};
}

function compared(good, bad, { column, label, digits, show }) {
	const [onGood, onBad] = [known(good, column), known(bad, column)];
	if (Math.min(onGood.length, onBad.length) < MIN_DAYS) return [];
	const [goodMean, badMean] = [onGood, onBad].map((values) => roundTo(digits, mean(values)));
	return `${label} averaged ${show(goodMean)} on ${onGood.length} good days and ${show(badMean)} on ${onBad.length} bad days, a difference of ${show(Math.abs(goodMean - badMean))}.`;
}

const COMPARED = [
	{
		column: 'sleepHours',
		label: 'Sleep',
		digits: 1,
		show: (hours) => `${formatTenths(hours)} hours`,
	},
	{ column: 'steps', label: 'Steps', digits: 0, show: formatCount },
];

function goodAgainstBad(rows) {
	const byVerdict = groupBy(rows, (row) => dayVerdict(row.pain));
	const [good = [], bad = []] = [byVerdict.get('good'), byVerdict.get('bad')];
	if (good.length + bad.length === 0) return null;
	return {
		subject: 'bad days',
		title: 'Good days against bad days',
		detail: [
			`You had ${countOf(good.length, 'good day')} (pain ${GOOD_DAY_MAX_PAIN} or less) and ${countOf(bad.length, 'bad day')} (${BAD_DAY_MIN_PAIN} or more).`,
			...COMPARED.flatMap((measure) => compared(good, bad, measure)),
		].join(' '),
	};
}

export const describeDiary = (rows) =>
	[timeOfDay(rows), timeOfWeek(rows), goodAgainstBad(rows)]
		.filter(Boolean)
		.map((description) => ({ ...description, confidence: 'low' }));
