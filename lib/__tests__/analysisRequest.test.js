import * as fc from 'fast-check';
import { analysisRequestSchema, dayOfItem } from '../../schemas/analysisRequest.js';
import { fieldsAt, sleepFields, stored } from '../../testing/entries.js';
import { setZone, UNUSUAL_ZONES } from '../../testing/zone.js';
import { buildAnalysisRequest } from '../analysisRequest.js';
import { dayOf, dayRange, shiftDay } from '../days.js';

const TODAY = '2027-01-05';

const build = (days, options) =>
	buildAnalysisRequest(days, { today: TODAY, includeNotes: false, ...options });

const dayWith = (day, fields, steps = null) => ({
	day,
	entries: fields.map(stored),
	steps,
	damaged: false,
});

const busyDay = (day, count) =>
	dayWith(day, Array(count).fill(fieldsAt(`${day}T12:00`, 'food', { name: 'Bread' })));

afterEach(() => setZone('UTC'));

test('sends fields and steps in local time, without ids or notes', () => {
	setZone('Europe/Berlin');
	const night = sleepFields('2027-01-04T23:00', '2027-01-05T06:30', { note: 'private' });
	const steps = { date: TODAY, count: 0, source: 'manual', syncedAt: null };
	expect(build([dayWith(TODAY, [night], steps)])).toStrictEqual({
		rangeStart: TODAY,
		rangeEnd: TODAY,
		includeNotes: false,
		entries: [
			{
				category: 'sleep',
				occurredAt: '2027-01-05T06:30:00+01:00',
				name: null,
				amount: null,
				intensity: null,
				durationMin: null,
				bodyArea: null,
				sleepStart: '2027-01-04T23:00:00+01:00',
				sleepEnd: '2027-01-05T06:30:00+01:00',
				sleepQuality: null,
			},
			{ category: 'steps', date: TODAY, count: 0 },
		],
	});
});

test('sends notes with the tick', () => {
	const days = [dayWith(TODAY, [fieldsAt(`${TODAY}T08:00`, 'note', { note: 'Stormy' })])];
	expect(build(days, { includeNotes: true }).entries[0].note).toBe('Stormy');
});

test('keeps the 90 days up to today', () => {
	const days = dayRange(shiftDay(TODAY, -120), shiftDay(TODAY, 1)).map((day) => busyDay(day, 1));
	const { rangeStart, rangeEnd, entries } = build(days);
	expect([rangeStart, rangeEnd, entries.length]).toEqual([shiftDay(TODAY, -89), TODAY, 90]);
});

test('the range leaves out days with nothing to send', () => {
	const days = [busyDay('2027-01-01', 0), busyDay('2027-01-02', 1), busyDay(TODAY, 0)];
	expect(build(days)).toMatchObject({ rangeStart: '2027-01-02', rangeEnd: '2027-01-02' });
	expect(build([])).toMatchObject({ rangeStart: TODAY, rangeEnd: TODAY, entries: [] });
});

test('drops whole oldest days, and no more than it must, to stay within 2,000 items', () => {
	const sizes = fc.array(fc.constantFrom(1, 250, 500, 999), { minLength: 1, maxLength: 9 });
	fc.assert(
		fc.property(sizes, (counts) => {
			const days = counts.map((n, index) => busyDay(shiftDay(TODAY, index + 1 - counts.length), n));
			const { rangeStart, entries } = build(days);
			const first = days.findIndex(({ day }) => day === rangeStart);
			expect(entries.length).toBe(counts.slice(first).reduce((a, b) => a + b));
			expect(entries.length).toBeLessThanOrEqual(2000);
			expect(entries.length + (counts[first - 1] ?? Infinity)).toBeGreaterThan(2000);
		}),
		{ seed: 1, numRuns: 20 },
	);
});

test.each([
	['today is over the cap', [3, 4, 2001], 7],
	['yesterday is over the cap', [3, 2500, 4], 7],
	['yesterday only just misses', [3, 1999, 4], 7],
	['every day is over the cap', [2001, 2001], 2000],
])('there is still something to analyse when %s', (_, counts, sent) => {
	const days = counts.map((n, index) => busyDay(shiftDay(TODAY, index + 1 - counts.length), n));
	expect(analysisRequestSchema.parse(build(days)).entries).toHaveLength(sent);
});

test.each(UNUSUAL_ZONES)('in %s the server reads the same instant and the same day', (zone) => {
	setZone(zone);
	const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2028, 0) });
	fc.assert(
		fc.property(instants, (instant) => {
			const today = dayOf(instant);
			const request = build([dayWith(today, [fieldsAt(instant, 'note')])], { today });
			const [item] = analysisRequestSchema.parse(request).entries;
			expect([Date.parse(item.occurredAt), dayOfItem(item)]).toEqual([instant, today]);
		}),
		{ seed: 1, numRuns: 30 },
	);
});
