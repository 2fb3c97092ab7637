import { fieldsAt, sleepFields } from '@/testing/entries';
import { chartLayout, chartPoints, chartSummary } from '../chart';

const TODAY = '2027-01-07';
const pain = (intensity) => fieldsAt(0, 'symptom', { name: 'Pain', intensity });
const sleep = (hours) => sleepFields(0, hours * 3_600_000);
const DAYS = [
	{ day: '2026-12-31', entries: [pain(10)] },
	{ day: '2027-01-01', entries: [pain(3), sleep(8)] },
	{ day: '2027-01-02', entries: [pain(2), pain(7), sleep(5)] },
	{ day: '2027-01-04', entries: [], steps: { count: 7000 } },
	{ day: '2027-01-05', entries: [pain(null)] },
	{ day: '2027-01-06', entries: [sleep(14)] },
	{ day: '2027-01-07', entries: [pain(4)] },
];
const week = chartPoints(DAYS, TODAY, 7);

test('unlogged, steps-only and unrated days are gaps, and a day with no symptom is good', () => {
	expect(week.map(({ pain, verdict, hours }) => [pain, verdict, hours])).toEqual([
		[3, 'good', 8],
		[7, 'bad', 5],
		[null, null, null],
		[null, null, null],
		[null, null, null],
		[0, 'good', 14],
		[4, null, null],
	]);
});

test('pain spans the plot from 0 to 10, and the longest sleep fits', () => {
	const { plot, painY, hoursY } = chartLayout(week, 300, 190);
	expect([painY(0), painY(10), hoursY(0)]).toEqual([plot.bottom, plot.top, plot.bottom]);
	expect(hoursY(14)).toBeGreaterThanOrEqual(plot.top);
});

test('the sleep line breaks at a gap', () => {
	expect(chartLayout(week, 300, 190).sleepRuns).toEqual([[0, 1], [5]]);
});

describe.each([7, 30, 90])('%i days on a small phone', (count) => {
	const points = chartPoints(DAYS, TODAY, count);
	const { xOf, indexAt, labelled } = chartLayout(points, 264, 190);

	test('a tap finds its day, and one outside the plot finds the nearest', () => {
		expect(points.map((_, index) => indexAt(xOf(index)))).toEqual([...Array(count).keys()]);
		expect([indexAt(0), indexAt(264)]).toEqual([0, count - 1]);
	});

	test('labels include today and do not collide', () => {
		expect(points[labelled.at(-1)].day).toBe(TODAY);
		expect(xOf(labelled[1]) - xOf(labelled[0])).toBeGreaterThan(44);
	});
});

test('the summary counts only the days that have values', () => {
	expect(chartSummary(week)).toMatch(/2 good days and 1 bad day.*was 7.*9\.0 h over 3 days/);
	expect(chartSummary(chartPoints([], TODAY, 7))).toMatch(/No pain values\. No sleep logged/);
});
