import { manualSteps, sleepFields } from '@/testing/entries';
import { historyFrom, symptomAt } from '@/testing/history';
import { chartLayout, chartPoints, chartSummary, unitFor } from '../chart';
import { countDays } from '../counts';
import { lastDays, lastWholeMonths } from '../ranges';

const TODAY = '2027-01-07';
const history = historyFrom(
	[
		symptomAt('2026-12-31T09:00', 10),
		symptomAt('2027-01-01T09:00', 3),
		sleepFields('2027-01-01T00:00', '2027-01-01T08:00'),
		symptomAt('2027-01-02T09:00', 2),
		symptomAt('2027-01-02T10:00', 7, null, 'Cramps'),
		sleepFields('2027-01-02T00:00', '2027-01-02T05:00'),
		symptomAt('2027-01-05T09:00', null),
		sleepFields('2027-01-06T00:00', '2027-01-06T14:00'),
		symptomAt('2027-01-07T09:00', 4),
	],
	{ today: TODAY, dailySteps: [manualSteps('2027-01-04', 7000)] },
);
const lastWeek = { ...lastDays(7, TODAY), keys: null };
const week = chartPoints('day', history, lastWeek);
const barsOf = (points) =>
	points.map(({ bar }) => bar.map(({ mark, size }) => `${size} ${mark}`).join());

test('unlogged and steps-only days are gaps, and a day with no symptom is fine', () => {
	expect(barsOf(week)).toEqual(['3 mild', '7 severe', '', '', '0 unrated', '0 fine', '4 moderate']);
});

test('a chosen symptom is charted alone', () => {
	const bars = barsOf(chartPoints('day', history, { ...lastWeek, keys: ['cramps'] }));
	expect(bars).toEqual(['0 fine', '7 severe', '', '', '0 fine', '0 fine', '0 fine']);
});

test('a week runs from Monday, and stacks its logged days with the worst at the foot', () => {
	const weeks = chartPoints('week', history, { ...lastDays(11, TODAY), keys: null });
	expect(barsOf(weeks)).toEqual(['2 severe,1 mild', '1 moderate,1 unrated,1 fine']);
	const { plot, blocksOf } = chartLayout('week', weeks, 300, 190);
	const [severe, mild] = blocksOf(weeks[0]);
	expect([severe.y + severe.height, mild.y + mild.height]).toEqual([plot.bottom, severe.y]);
	expect(severe.height).toBe(2 * mild.height);
});

test('a few months are drawn by week, and a year by month', () => {
	expect([5, 12].map((count) => unitFor(lastWholeMonths(count, TODAY)))).toEqual(['week', 'month']);
});

test('pain spans the plot from 0 to 10, and the longest sleep fits', () => {
	const { plot, ticks, hoursY } = chartLayout('day', week, 300, 190);
	expect([ticks[0], ticks.at(-1)]).toEqual([
		{ y: plot.bottom, size: 0, hours: 0 },
		{ y: plot.top, size: 10, hours: 15 },
	]);
	expect(hoursY(14)).toBeGreaterThanOrEqual(plot.top);
});

test('the sleep line breaks at a gap', () => {
	expect(chartLayout('day', week, 300, 190).sleepRuns).toEqual([[0, 1], [5]]);
});

describe.each([7, 30, 90])('%i days on a small phone', (count) => {
	const points = chartPoints('day', history, { ...lastDays(count, TODAY), keys: null });
	const { xOf, indexAt, labelled } = chartLayout('day', points, 264, 190);

	test('a tap finds its day, and one outside the plot finds the nearest', () => {
		expect(points.map((_, index) => indexAt(xOf(index)))).toEqual([...Array(count).keys()]);
		expect([indexAt(0), indexAt(264)]).toEqual([0, count - 1]);
	});

	test('labels include today and do not collide', () => {
		expect(points[labelled.at(-1)].from).toBe(TODAY);
		expect(xOf(labelled[1]) - xOf(labelled[0])).toBeGreaterThan(44);
	});
});

test('the summary counts only the days that have values', () => {
	expect(chartSummary('day', countDays(history, lastWeek))).toMatch(
		/2 good days and 1 bad day.*was 7.*8\.0 h over 3 days/,
	);
	expect(chartSummary('day', countDays(historyFrom([]), lastWeek))).toMatch(
		/No pain values\. No sleep logged/,
	);
});
