import { fieldsAt } from '@/testing/entries';
import { shiftDay } from '../../days';
import { medicineKinds } from '../medicines';

const upTo = (count) => Array.from({ length: count }, (_, day) => day);
const on = (days, category, name, clock = '08:00') =>
	days.map((day) => fieldsAt(`${shiftDay('2026-01-01', day)}T${clock}`, category, { name }));
const kindOf = (taken, logged, corrections) =>
	medicineKinds(
		[...on(taken, 'medication', 'Pill'), ...on(logged, 'food', 'Toast')],
		corrections,
	).get('pill');

const YEAR = upTo(365);
const SOME_DAYS = YEAR.filter((day) => day < 5 || day % 7 < 3);
const every = (gap) => YEAR.filter((day) => day % gap === 0);
const weekdays = (...own) => YEAR.filter((day) => own.includes(day % 7));
const BAD_DAYS = YEAR.filter((day) => day % 14 < 3);

test.each([
	['five days running', upTo(5), YEAR, 'daily'],
	['weekdays only', YEAR.filter((day) => day % 7 < 5), YEAR, 'daily'],
	['two courses months apart', YEAR.filter((day) => day % 200 < 7), YEAR, 'daily'],
	['every day of a patchy diary', SOME_DAYS, SOME_DAYS, 'daily'],
	['three weekly doses', [0, 7, 14], YEAR, 'daily'],
	['weekly, with doses moved and missed', [0, 7, 15, 21, 35, 42, 49, 56, 65, 72], YEAR, 'daily'],
	['alternate days', every(2), [], 'daily'],
	['a patch every 72 hours', every(3), YEAR, 'daily'],
	['three days a week', weekdays(0, 2, 4), YEAR, 'daily'],
	['twice a week', weekdays(0, 3), YEAR, 'daily'],
	['a monthly injection', [0, 31, 59, 92], YEAR, 'daily'],
	['daily, then on alternate days', [...upTo(12), ...every(2).slice(6, 26)], YEAR, 'daily'],
	['two doses a week apart', [0, 7], YEAR, 'asNeeded'],
	['about once a week, at no rhythm', [0, 7, 10, 21, 27, 29, 41, 48], YEAR, 'asNeeded'],
	['four days running', upTo(4), YEAR, 'asNeeded'],
	['many doses on two days', [0, 0, 0, 1, 1, 1], YEAR, 'asNeeded'],
	['attacks, one of which lasted a week', [...upTo(7), ...BAD_DAYS], YEAR, 'asNeeded'],
	['every day of a diary of bad days only', BAD_DAYS, BAD_DAYS, 'asNeeded'],
])('%s', (_, taken, logged, kind) => {
	expect(kindOf(taken, logged)).toBe(kind);
});

test.each([
	['weekend attacks', every(7), every(7), 'asNeeded'],
	['menstrual attacks', every(28), every(28), 'asNeeded'],
	['attacks that sometimes fall on its day', every(7), every(3), 'daily'],
	['pain on every day', every(7), YEAR, 'daily'],
])('a medicine that keeps a rhythm beside %s', (_, taken, felt, kind) => {
	const entries = [...on(taken, 'medication', 'Pill'), ...on(felt, 'symptom', 'Pain', '07:30')];
	expect(medicineKinds(entries).get('pill')).toBe(kind);
});

test('a painkiller taken at all hours through a bad week is not daily', () => {
	const clocks = ['09:00', '15:00', '11:00', '20:00', '13:00', '04:00'];
	const entries = clocks.flatMap((clock, day) => on([day], 'medication', 'Pill', clock));
	expect(medicineKinds(entries).get('pill')).toBe('asNeeded');
});

const MOST_DAYS = upTo(60).filter((day) => day % 7 < 6);
const anyHour = (day) => `${10 + ((day * 5) % 13)}:00`;

test.each([
	['at any hour, and only on those days', MOST_DAYS, anyHour, 'asNeeded'],
	['at any hour, on fine days too', upTo(60), anyHour, 'daily'],
	['at breakfast, and not logged on fine days', MOST_DAYS, () => '08:00', 'daily'],
])('with pain on six days a week, a medicine taken %s', (_, taken, clockOn, kind) => {
	const entries = [
		...on(upTo(60), 'food', 'Toast'),
		...on(MOST_DAYS, 'symptom', 'Pain'),
		...taken.flatMap((day) => on([day], 'medication', 'Pill', clockOn(day))),
	];
	expect(medicineKinds(entries).get('pill')).toBe(kind);
});

test.each([
	['one bad week, at one hour', [...upTo(7), ...BAD_DAYS], () => '09:00'],
	['week-long attacks, at any hour', YEAR.filter((day) => day % 28 < 6), anyHour],
])('a painkiller in a diary of bad days alone is as needed: %s', (_, felt, clockOn) => {
	const entries = [
		...on(felt, 'symptom', 'Pain'),
		...felt.flatMap((day) => on([day], 'medication', 'Pill', clockOn(day))),
	];
	expect(medicineKinds(entries).get('pill')).toBe('asNeeded');
});

test("the person's correction wins either way", () => {
	expect(kindOf(YEAR, YEAR, { pill: 'asNeeded' })).toBe('asNeeded');
	expect(kindOf([0], YEAR, { pill: 'daily' })).toBe('daily');
});

test('a name that every object has as a property is a name like any other', () => {
	expect([...medicineKinds(on([0], 'medication', 'Constructor')).values()]).toEqual(['asNeeded']);
});
