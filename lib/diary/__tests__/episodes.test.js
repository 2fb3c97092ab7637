import { at } from '@/testing/drafts';
import { fieldsAt } from '@/testing/entries';
import { setZone } from '@/testing/zone';
import { couldEndNow, minutesSince, splitByDay } from '../episodes';

const migraine = (time, values) =>
	fieldsAt(time, 'symptom', { name: 'Migraine', intensity: 8, bodyArea: 'Head', ...values });

beforeEach(() => setZone('Europe/Berlin'));

test('a 38-hour migraine is one entry for each day, each with its intensity', () => {
	expect(
		splitByDay(migraine('2027-01-04T18:00', { note: 'Aura' }), at('2027-01-06T08:00')),
	).toEqual([
		migraine('2027-01-04T18:00', { durationMin: 360, note: 'Aura' }),
		migraine('2027-01-05T00:00', { durationMin: 1440 }),
		migraine('2027-01-06T00:00', { durationMin: 480 }),
	]);
});

test.each([
	['a 25-hour day takes two', '2026-10-24T22:00', '2026-10-26T01:00', [120, 1440, 60, 60]],
	['a 23-hour day takes one', '2026-03-28T22:00', '2026-03-30T01:00', [120, 1380, 60]],
	['ending at midnight adds no empty entry', '2027-01-04T22:00', '2027-01-06T00:00', [120, 1440]],
])('%s', (_rule, start, end, lengths) => {
	expect(splitByDay(migraine(start), at(end)).map((piece) => piece.durationMin)).toEqual(lengths);
});

test('the length is the time that really passed, and is never clamped', () => {
	expect(minutesSince(at('2026-10-24T12:00'), at('2026-10-25T12:00'))).toBe(1500);
});

test('what has not begun cannot end now', () => {
	const now = at('2027-01-06T10:00');
	expect(couldEndNow(at('2027-01-06T10:30'), now)).toBe(false);
	expect(couldEndNow(at('2027-01-04T10:30'), now)).toBe(true);
});
