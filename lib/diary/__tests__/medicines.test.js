import { fieldsAt } from '@/testing/entries';
import { shiftDay } from '../../days';
import { medicineKinds } from '../medicines';

const upTo = (count) => Array.from({ length: count }, (_, day) => day);
const on = (days, category, name) =>
	days.map((day) => fieldsAt(`${shiftDay('2026-01-01', day)}T08:00`, category, { name }));
const kindOf = (taken, logged, corrections) =>
	medicineKinds(
		[...on(taken, 'medication', 'Pill'), ...on(logged, 'food', 'Toast')],
		corrections,
	).get('pill');

const YEAR = upTo(365);
const SOME_DAYS = YEAR.filter((day) => day < 5 || day % 7 < 3);
const BAD_DAYS = YEAR.filter((day) => day % 14 < 3);

test.each([
	['five days running', upTo(5), YEAR, 'daily'],
	['weekdays only', YEAR.filter((day) => day % 7 < 5), YEAR, 'daily'],
	['two courses months apart', YEAR.filter((day) => day % 200 < 7), YEAR, 'daily'],
	['every day of a patchy diary', SOME_DAYS, SOME_DAYS, 'daily'],
	['four days running', upTo(4), YEAR, 'asNeeded'],
	['many doses on two days', [0, 0, 0, 1, 1, 1], YEAR, 'asNeeded'],
	['attacks, one of which lasted a week', [...upTo(7), ...BAD_DAYS], YEAR, 'asNeeded'],
	['every day of a diary of bad days only', BAD_DAYS, BAD_DAYS, 'asNeeded'],
])('%s', (_, taken, logged, kind) => {
	expect(kindOf(taken, logged)).toBe(kind);
});

test("the person's correction wins either way", () => {
	expect(kindOf(YEAR, YEAR, { pill: 'asNeeded' })).toBe('asNeeded');
	expect(kindOf([0], YEAR, { pill: 'daily' })).toBe('daily');
});

test('a name that every object has as a property is a name like any other', () => {
	expect([...medicineKinds(on([0], 'medication', 'Constructor')).values()]).toEqual(['asNeeded']);
});
