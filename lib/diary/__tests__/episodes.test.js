import { HOUR, MINUTE } from '@/constants/time';
import { chanceFrom } from '@/testing/chance';
import { at, iso } from '@/testing/drafts';
import { fieldsAt, stored } from '@/testing/entries';
import { setZone, UNUSUAL_ZONES } from '@/testing/zone';
import { csvRows } from '../../files/csv';
import { daysFrom, summariseDay } from '../day';
import { couldEndNow, daysReached, minutesSince, ongoingEpisodes, timeSpanOf } from '../episodes';
import { endingAt, piecesOf, ratedAt, stagesOf } from '../pieces';
import { rowsOfDay } from '../rows';

const migraine = (time, values) =>
	fieldsAt(time, 'symptom', { name: 'Migraine', intensity: 8, bodyArea: 'Head', ...values });
const fine = (time) => fieldsAt(time, 'symptom', { name: 'No symptoms', intensity: 0 });
const daysWith = (fieldSets) => daysFrom({ entries: fieldSets.map(stored) });
const painByDay = (fieldSets) =>
	daysWith(fieldSets).map((day) => [day.day.slice(8), summariseDay(day).highestPain]);

beforeEach(() => setZone('Europe/Berlin'));

describe('pieces', () => {
	test('a 38-hour migraine is one entry for each day, each with its intensity', () => {
		expect(piecesOf(migraine('2027-01-04T18:00', { note: 'Aura', durationMin: 38 * 60 }))).toEqual([
			migraine('2027-01-04T18:00', { durationMin: 360, note: 'Aura' }),
			migraine('2027-01-05T00:00', { durationMin: 1440 }),
			migraine('2027-01-06T00:00', { durationMin: 480 }),
		]);
	});

	test.each([
		['24 hours stay whole', '2027-01-04T22:00', '2027-01-05T22:00', [1440]],
		['a 25-hour day takes two', '2026-10-24T22:00', '2026-10-26T01:00', [120, 720, 780, 60]],
		['a 23-hour day takes one', '2026-03-28T22:00', '2026-03-30T01:00', [120, 1380, 60]],
		['ending at midnight adds no empty entry', '2027-01-04T22:00', '2027-01-06T00:00', [120, 1440]],
		['a day barely reached gets none', '2027-01-04T22:00', '2027-01-06T00:30', [120, 720, 750]],
	])('%s', (_rule, start, end, lengths) => {
		const pieces = endingAt([migraine(start)], at(end)).flatMap(piecesOf);
		expect(pieces.map((piece) => piece.durationMin)).toEqual(lengths);
	});

	test.each(UNUSUAL_ZONES)('any length fits, joins up again and keeps its days in %s', (zone) => {
		setZone(zone);
		const { between } = chanceFrom(7);
		for (let round = 0; round < 100; round++) {
			const whole = migraine(Date.UTC(2026, 0, 1) + Math.floor(between(0, 525_600)) * MINUTE, {
				durationMin: Math.floor(between(0, 20_000)),
				note: 'Aura',
			});
			const pieces = piecesOf(whole);
			expect(pieces.filter((piece) => piece.durationMin > 1440)).toEqual([]);
			expect(stagesOf(pieces)).toEqual([whole]);
			expect(daysWith(pieces).map(({ day }) => day)).toEqual(daysReached(timeSpanOf(whole)));
		}
	});

	test('a new intensity closes the stage before it, or corrects one of the same minute', () => {
		const begun = [migraine('2027-01-04T20:00', { note: 'Aura' })];
		expect(ratedAt(begun, at('2027-01-04T23:00'), 4)).toEqual([
			migraine('2027-01-04T20:00', { note: 'Aura', durationMin: 180 }),
			migraine('2027-01-04T23:00', { intensity: 4 }),
		]);
		expect(ratedAt(begun, at('2027-01-04T20:00:40'), 4)).toEqual([{ ...begun[0], intensity: 4 }]);
	});

	test('an end before a later rating removes the rating and keeps its note', () => {
		const stages = [
			migraine('2027-01-04T20:00', { durationMin: 180 }),
			migraine('2027-01-04T23:00', { intensity: 4, note: 'Took a bath' }),
		];
		expect(endingAt(stages, at('2027-01-04T22:00'))).toEqual([
			migraine('2027-01-04T20:00', { durationMin: 120 }),
			fieldsAt('2027-01-04T23:00', 'note', { note: 'Took a bath' }),
		]);
	});
});

describe('days', () => {
	test.each([
		[
			22 * 60,
			[
				['04', 8],
				['05', 8],
			],
		],
		[
			5 * 60,
			[
				['04', 8],
				['05', 8],
			],
		],
		[5 * 60 - 1, [['04', 8]]],
	])('%i minutes from 20:00 count on %j', (durationMin, expected) => {
		expect(painByDay([migraine('2027-01-04T20:00', { durationMin })])).toEqual(expected);
	});

	test.each([
		['59 more minutes do not count', { durationMin: 59 }, null],
		['an hour counts', { durationMin: 60 }, 8],
		['a new rating counts', { durationMin: 30, intensity: 3 }, 3],
	])('stored as an entry at the last midnight, %s', (_rule, values, pain) => {
		const [, before, last] = daysWith([
			migraine('2027-01-04T20:00', { durationMin: 240 }),
			migraine('2027-01-05T00:00', { durationMin: 1440 }),
			migraine('2027-01-06T00:00', values),
		]);
		expect(summariseDay(last).pain).toBe(pain);
		expect(rowsOfDay(last)).toHaveLength(pain ? 1 : 0);
		expect(rowsOfDay(before)[0].entry.durationMin).toBe(1680 + values.durationMin);
		expect(csvRows(last, ['symptom'])).toMatchObject([{ date: '2027-01-06', time: '00:00' }]);
	});

	test('a real symptom outranks "No symptoms", rated or not', () => {
		const morning = fine('2027-01-04T08:00');
		expect(painByDay([morning])).toEqual([['04', 0]]);
		expect(painByDay([morning, migraine('2027-01-04T20:00')])).toEqual([['04', 8]]);
		expect(painByDay([morning, migraine('2027-01-04T20:00', { intensity: null })])).toEqual([
			['04', null],
		]);
	});

	test('an episode is one row on each of its days, with its start, length and worst', () => {
		const rows = daysWith([
			migraine('2027-01-04T18:00', { durationMin: 900, intensity: 5 }),
			fieldsAt('2027-01-05T07:00', 'drink', { name: 'Tea' }),
			migraine('2027-01-05T09:00', { durationMin: 60, name: 'migraine', note: 'Sick' }),
			migraine('2027-01-05T10:00', { durationMin: 1320, intensity: 3 }),
		]).map(rowsOfDay);
		expect(rows.map((day) => day.map((row) => row.entry.name))).toEqual([
			['Migraine'],
			['Migraine', 'Tea'],
			['Migraine'],
		]);
		expect(rows.map(([row]) => [row.isContinuing, row.dayIntensity])).toEqual([
			[false, 5],
			[true, 8],
			[true, 3],
		]);
		for (const [{ entry }] of rows) {
			expect(entry).toMatchObject(
				migraine('2027-01-04T18:00', { durationMin: 2280, note: 'Sick' }),
			);
		}
	});
});

describe('what may still be going on', () => {
	const START = at('2027-01-04T20:00');
	const earlier = (days, values) => migraine(START - days * 24 * HOUR, values);
	const attack = migraine(START);

	test.each([
		['a first-ever attack', [attack], 14, true],
		['just short of 72 hours', [attack], 71.9, true],
		['after 72 hours', [attack], 72, false],
		['72 hours count from the last rating', ratedAt([attack], START + 20 * HOUR, 5), 80, true],
		['one that has a duration', [migraine(START, { durationMin: 30 })], 1, false],
		['one rated 0', [migraine(START, { intensity: 0 })], 1, false],
		['one not yet begun', [attack], -1, false],
		['a symptom only ever rated', [earlier(2), earlier(1), attack], 1, false],
		['one timed before', [earlier(9, { durationMin: 60 }), earlier(5), attack], 1, true],
		['"No symptoms" since', [attack, fine(START + 12 * HOUR)], 14, false],
		['"No symptoms" before', [fine(START - HOUR), attack], 1, true],
		['a later one has ended', [attack, migraine(START + HOUR, { durationMin: 5 })], 2, false],
	])('%s', (_case, fieldSets, hoursLater, isOngoing) => {
		const found = ongoingEpisodes(fieldSets.map(stored), START + hoursLater * HOUR);
		expect(found.map(({ start }) => start)).toEqual(isOngoing ? [START] : []);
	});

	test.each([
		['that day', 1, true],
		['the next day', 12, false],
	])('an attack back-dated to before "No symptoms" of %s', (_case, hours, isOngoing) => {
		const now = START + (hours + 1) * HOUR;
		const backDated = { ...stored(attack), createdAt: iso(now) };
		const found = ongoingEpisodes([backDated, stored(fine(START + hours * HOUR))], now);
		expect(found).toHaveLength(Number(isOngoing));
	});
});

test('the length is the time that really passed, and is never clamped', () => {
	expect(minutesSince(at('2026-10-24T12:00'), at('2026-10-25T12:00'))).toBe(1500);
});

test('what has not begun cannot end now', () => {
	const now = at('2027-01-06T10:00');
	expect(couldEndNow(at('2027-01-06T10:30'), now)).toBe(false);
	expect(couldEndNow(at('2027-01-04T10:30'), now)).toBe(true);
});
