import * as fc from 'fast-check';
import {
	cheeseDiary,
	dayAt,
	diary,
	food,
	isMarked,
	item,
	markedPain,
	pain,
	sleep,
	steps,
} from '../../../server/__tests__/diaries.js';
import { chanceFrom } from '../../../testing/chance.js';
import { simulateTriggerDiary } from '../../../testing/triggerDiary.js';
import { setZone, UNUSUAL_ZONES } from '../../../testing/zone.js';
import { candidatesIn } from '../candidates.js';
import { dayRows } from '../dayRows.js';
import { computeFindings } from '../findings.js';
import { regress } from '../regression.js';
import { findTriggers } from '../triggers.js';

const findingsOf = ({ entries }) => computeFindings(dayRows(entries));
const firstTitle = (request) => findingsOf(request)[0].title;
const NOTHING = 'No clear trigger stood out';

function exposures(items, kind) {
	const rows = dayRows(items);
	const { exposure } = candidatesIn(rows).find((candidate) => candidate.kind === kind);
	return rows.map(exposure);
}

afterEach(() => setZone('UTC'));

describe('day rows', () => {
	test('pain is the highest rating, 0 with no symptom, and unknown otherwise', () => {
		const rows = dayRows([
			pain(dayAt(0), 3, '09:00'),
			pain(dayAt(0), 6, '18:30'),
			food(dayAt(1), 'Bread'),
			steps(dayAt(2), 4000),
			pain(dayAt(3), null),
		]);
		expect(rows.map((row) => row.pain)).toEqual([6, 0, null, null]);
		expect(rows[0].peakMinute).toBe(18 * 60 + 30);
	});

	test.each(UNUSUAL_ZONES)("days and weekends are the sender's on a server in %s", (zone) => {
		setZone(zone);
		const rows = dayRows([
			item('2026-10-09', '23:30', 'note', {}, '-11:00'),
			item('2026-10-10', '00:30', 'note', {}, '+14:00'),
		]);
		expect(rows).toMatchObject([
			{ day: '2026-10-09', isWeekend: false },
			{ day: '2026-10-10', isWeekend: true },
		]);
	});
});

describe('exposure', () => {
	test('counts before the worst symptom, and by the share of later peaks with no symptom', () => {
		const peaks = ['10:00', '14:00', '16:00', '20:00'];
		const { entries } = diary(5, (day, index) => [
			food(day, index % 2 ? 'Red  wine' : 'red wine ', '12:00'),
			index < 4 && pain(day, 5, peaks[index]),
		]);
		expect(exposures(entries, 'sameDay')).toEqual([0, 1, 1, 1, 0.75]);
	});

	test('a day before that is missing, or has only steps, is unknown', () => {
		const items = [
			food(dayAt(0), 'Cheese'),
			pain(dayAt(1), 2),
			steps(dayAt(2), 100),
			pain(dayAt(3), 2),
			pain(dayAt(5), 2),
		];
		expect(exposures(items, 'dayBefore')).toEqual([null, 1, 0, null, null]);
	});

	test('missing sleep and missing steps are unknown', () => {
		const nights = [sleep(dayAt(0), 5), sleep(dayAt(1), 6), pain(dayAt(2), 1)];
		expect(exposures(nights, 'shortSleep')).toEqual([1, 0, null]);
		const walks = [0, 9000, 2000, 3000].map((count, index) => steps(dayAt(index), count));
		const items = [...walks, pain(dayAt(4), 1), pain(dayAt(5), 1)];
		expect(exposures(items, 'manySteps')).toEqual([null, 0, 1, 0, 0, null]);
	});
});

describe('triggers', () => {
	const withMarkedPain = (itemOn) =>
		diary(60, (day, index) => [markedPain(day, index), itemOn(day, index)]);

	test('a finding gives its day counts and its difference', () => {
		const request = diary(60, (day, index) => [
			isMarked(index) && food(day, 'Cheese'),
			pain(day, isMarked(index) ? 7 : 2),
		]);
		expect(findingsOf(request)[0]).toMatchObject({
			confidence: 'high',
			detail: expect.stringMatching(
				/7\.0 on 20 days .* 2\.0 on 40 other days.* 5\.0 points higher/,
			),
		});
	});

	test.each([
		['the day after Wine', (day, index) => isMarked(index + 1) && food(day, 'Wine', '21:00')],
		['after short sleep', (day, index) => sleep(day, isMarked(index) ? 5 : 8)],
		['the day after many steps', (day, index) => steps(day, isMarked(index + 1) ? 15_000 : 4000)],
	])('finds pain %s', (when, itemOn) => {
		expect(firstTitle(withMarkedPain(itemOn))).toBe(`Pain was higher ${when}`);
	});

	test.each([
		['medication', (day, i) => isMarked(i) && item(day, '08:00', 'medication', { name: 'Pill' })],
		['a remedy taken after the pain', (day, i) => isMarked(i) && food(day, 'Ginger', '17:00')],
		['something seen on four days', (day, i) => isMarked(i) && i < 12 && food(day, 'Cheese')],
		['something that goes with less pain', (day, i) => !isMarked(i) && food(day, 'Salad')],
	])('never blames %s on the same day', (_, itemOn) => {
		const { triggers } = findTriggers(dayRows(withMarkedPain(itemOn).entries));
		expect(triggers.filter(({ kind }) => kind === 'sameDay')).toEqual([]);
	});

	test('does not blame a weekend habit for weekend pain', () => {
		const request = diary(84, (day, index) => [
			index % 7 >= 5 && index % 4 > 0 && food(day, 'Pizza'),
			pain(day, (index % 7 >= 5 ? 7 : 2) + Number(index % 5 < 2)),
		]);
		const [nothing, ...descriptions] = findingsOf(request);
		expect(nothing.title).toBe(NOTHING);
		expect(descriptions.map(({ title }) => title)).toContain('Pain was higher at weekends');
	});

	test('under three weeks a finding is low and may be chance', () => {
		expect(findingsOf(cheeseDiary(20))[0]).toMatchObject({
			title: 'Pain may be higher after Cheese',
			detail: expect.stringContaining('could be chance'),
			confidence: 'low',
		});
	});

	test.each([
		['sleep by four', (day, index) => sleep(day, isMarked(index) ? 5 : 8), 4],
		['a food by its two tests', (day, index) => isMarked(index) && food(day, 'Cheese'), 2],
	])('multiplies the p-value of %s', (_, itemOn, factor) => {
		const rows = dayRows(withMarkedPain(itemOn).entries);
		const pains = rows.map((row) => row.pain);
		const usual = pains.reduce((a, b) => a + b) / pains.length;
		const { p } = regress(
			pains,
			rows.map((row, index) => Number(isMarked(index))),
			[[usual, ...pains.slice(0, -1)], rows.map((row) => Number(row.isWeekend))],
		);
		expect(findTriggers(rows).triggers[0].p / p).toBeCloseTo(factor, 6);
	});
});

test('describes timing, and good days against bad, at low confidence', () => {
	const request = diary(12, (day, index) => [
		pain(day, isMarked(index) ? 8 : 1, index < 9 ? '19:00' : '08:00'),
		sleep(day, isMarked(index) ? 6 : 8),
	]);
	const descriptions = findingsOf(request).slice(1);
	expect(descriptions.map(({ confidence }) => confidence)).toEqual(['low', 'low', 'low']);
	expect(descriptions.map(({ detail }) => detail)).toEqual([
		expect.stringContaining('between 18:00 and 24:00 on 9 of 12 days'),
		expect.stringContaining('1.0 on 2 weekend days and 3.8 on 10 weekdays, a difference of 2.8'),
		expect.stringContaining('8.0 hours on 8 good days and 6.0 hours on 4 bad days'),
	]);
});

test.each([
	['no entries', () => []],
	['only steps', (day) => [steps(day, 5000)]],
	['no symptoms', (day, index) => [food(day, isMarked(index) ? 'Cheese' : 'Bread')]],
	['unchanging pain', (day, index) => [pain(day, 5), isMarked(index) && food(day, 'Cheese')]],
])('says that it found nothing in a diary with %s', (_, itemsOn) => {
	expect(firstTitle(diary(30, itemsOn))).toBe(NOTHING);
});

test('any diary gets sound figures, whatever the order of its items', () => {
	fc.assert(
		fc.property(fc.nat(), fc.integer({ min: 1, max: 90 }), (seed, days) => {
			const { request } = simulateTriggerDiary(chanceFrom(seed), {
				days,
				triggerKind: 'dayBefore',
			});
			const findings = findingsOf(request);
			expect(JSON.stringify(findings)).not.toMatch(/NaN|undefined|Infinity|null/);
			expect(findingsOf({ entries: request.entries.toReversed() })).toEqual(findings);
		}),
		{ seed: 1, numRuns: 15 },
	);
});
