import { at } from '@/testing/drafts';
import { fieldsAt, stored } from '@/testing/entries';
import { setZone } from '@/testing/zone';
import { dayRange } from '../../days';
import { inTimeOrder } from '../../diary/entries';
import { latestByText, repeatOf } from '../../diary/names';
import { recentDoses } from '../doses';
import { suggest } from '../suggestions';

const TODAY = '2027-01-15';
const LAST_DAYS = dayRange('2027-01-05', '2027-01-14');

const once = (day, clock, category, name, values) =>
	stored(fieldsAt(`${day}T${clock}`, category, { name, ...values }));
const daily = (...habit) => LAST_DAYS.map((day) => once(day, ...habit));
const diary = (...entries) => entries.flat().sort(inTimeOrder);
const chipsAt = (clock, ...entries) => suggest(diary(...entries), at(`${TODAY}T${clock}`));
const namesAt = (...moment) =>
	chipsAt(...moment).repeats.map((chip) => chip.entries.map(({ name }) => name).join(' + '));
const pills = () => ['A', 'B', 'C'].flatMap((name) => daily('07:00', 'medication', name));

beforeEach(() => setZone('Europe/Berlin'));

test('an empty diary, and one with only notes, suggest nothing', () => {
	expect(chipsAt('08:00')).toEqual({ symptoms: [], repeats: [] });
	expect(chipsAt('08:00', daily('08:00', 'note', null))).toEqual({ symptoms: [], repeats: [] });
});

test('there are at most six repeats and two symptoms', () => {
	const many = (category) =>
		[...'abcdefghi'].flatMap((name, hour) => daily(`1${hour}:00`, category, name));
	const { repeats, symptoms } = chipsAt('12:00', many('food'), many('symptom'));
	expect([repeats.length, symptoms.length]).toEqual([6, 2]);
});

test.each([
	['08:00', 'Coffee'],
	['00:10', 'Cocoa'],
])('at %s the habit of that hour, %s, comes first', (clock, name) => {
	const habits = [daily('08:00', 'drink', 'Coffee'), daily('23:40', 'drink', 'Cocoa')];
	expect(namesAt(clock, ...habits)[0]).toBe(name);
});

test('a recent habit beats one that was given up', () => {
	const old = dayRange('2026-09-01', '2026-09-20').map((day) =>
		once(day, '08:00', 'drink', 'Cola'),
	);
	expect(namesAt('08:00', old, daily('08:00', 'drink', 'Tea'))).toEqual(['Tea', 'Cola']);
});

test('what was logged around this time today is demoted, but not for the evening', () => {
	const habits = [
		daily('08:00', 'drink', 'Coffee'),
		daily('09:00', 'food', 'Toast'),
		daily('18:00', 'drink', 'Coffee'),
	];
	const today = once(TODAY, '07:55', 'drink', 'Coffee');
	expect(namesAt('08:00', ...habits)).toEqual(['Coffee', 'Toast']);
	expect(namesAt('08:00', ...habits, today)).toEqual(['Toast', 'Coffee']);
	expect(namesAt('18:00', ...habits, today)[0]).toBe('Coffee');
});

describe('sets', () => {
	test('entries that are repeatedly saved together are one chip', () => {
		expect(namesAt('07:00', pills())).toEqual(['A + B + C']);
	});

	test('one meal together is not a set', () => {
		const meal = ['Soup', 'Bread'].map((name) => once('2027-01-14', '12:00', 'food', name));
		expect(namesAt('12:00', meal).sort()).toEqual(['Bread', 'Soup']);
	});

	test('after one of them is logged, no chip logs it again together with the rest', () => {
		const chips = namesAt('07:10', pills(), once(TODAY, '07:00', 'medication', 'A'));
		expect(chips.filter((chip) => chip.includes('A'))).toEqual(['A']);
		expect(chips[0]).toContain('B');
	});

	test('a week after one medicine is stopped, the rest are one tap', () => {
		const taken = dayRange('2026-12-01', '2027-01-14').flatMap((day) =>
			[...(day < '2027-01-08' ? 'ABC' : 'AB')].map((name) =>
				once(day, '07:00', 'medication', name),
			),
		);
		expect(namesAt('07:00', taken)).toContain('A + B');
	});
});

describe('doses', () => {
	const dose = (amount) => ['medication', 'Metformin', { amount }];
	const doseAt = (...moment) => chipsAt(...moment).repeats[0].entries[0].amount;

	test('a changed dose replaces the old habit', () => {
		const changed = once('2027-01-14', '08:30', ...dose('850 mg'));
		expect(doseAt('08:00', daily('08:00', ...dose('500 mg')), changed)).toBe('850 mg');
	});

	test('morning and evening keep their own doses', () => {
		const both = [daily('08:00', ...dose('500 mg')), daily('20:00', ...dose('1 g'))];
		expect([doseAt('08:00', ...both), doseAt('20:00', ...both)]).toEqual(['500 mg', '1 g']);
	});

	test('a medicine already logged today gives its latest time, however it was spelt', () => {
		const today = [
			once(TODAY, '00:00', ...dose()),
			once(TODAY, '06:00', 'medication', 'metformin'),
		];
		const before = daily('23:59', ...dose());
		const evening = at(`${TODAY}T20:00`);
		expect(recentDoses([before[0]], diary(before, today), evening)).toEqual([today[1]]);
		expect(recentDoses([before[0]], before, evening)).toEqual([]);
	});

	test('a dose from just before midnight still shows just after it', () => {
		const late = once('2027-01-14', '23:42', ...dose('50 mg'));
		expect(recentDoses([late], [late], at(`${TODAY}T00:12`))).toEqual([late]);
	});

	test('a changed dose replaces the old one even when it was taken at another hour', () => {
		const usual = daily('08:00', ...dose('20 mg')).slice(0, -1);
		const { repeats } = chipsAt('08:00', usual, once('2027-01-14', '12:00', ...dose('10 mg')));
		expect(repeats.map(({ entries }) => entries[0].amount)).toEqual(['10 mg']);
	});

	test('a missed morning does not give the morning the evening dose', () => {
		const mornings = daily('08:00', ...dose('300 mg')).slice(0, -1);
		expect(doseAt('08:00', mornings, daily('20:00', ...dose('900 mg')))).toBe('300 mg');
	});

	test('a changed evening dose leaves the morning one alone', () => {
		const taken = [
			daily('08:00', ...dose('300 mg')),
			daily('20:00', ...dose('900 mg')).slice(0, -1),
			once('2027-01-14', '20:00', ...dose('600 mg')),
		];
		const { repeats } = chipsAt('20:00', ...taken);
		expect(repeats.map(({ entries }) => entries[0].amount)).toEqual(['600 mg', '300 mg']);
	});

	test('a painkiller taken as needed keeps no place outside its hours', () => {
		const attack = ['13T18:00', '13T22:00', '14T02:00', '14T18:00'].map((time) =>
			once(...`2027-01-${time}`.split('T'), 'medication', 'Ibuprofen'),
		);
		const lunch = [...'abcdef'].flatMap((name, index) =>
			daily(`12:${index * 7 + 10}`, 'food', name),
		);
		expect(namesAt('12:30', attack, lunch)).not.toContain('Ibuprofen');
	});

	test('daily medicines stay one tap away in a zone where the usual hours are wrong', () => {
		const lunch = [...'abcdefgh'].flatMap((name, index) =>
			daily(`${13 + (index % 2)}:${index * 7 + 10}`, 'food', name),
		);
		const habits = [pills(), lunch];
		setZone('America/New_York');
		expect(namesAt('07:42', ...habits)).toContain('A + B + C');
	});
});

test('a symptom repeats with its usual body area, and with no intensity or note', () => {
	const usual = daily('09:00', 'symptom', 'Ache', { bodyArea: 'Neck', intensity: 7, note: 'Bad' });
	const odd = once(TODAY, '06:00', 'symptom', 'Ache', { bodyArea: 'Knee', durationMin: 20 });
	const [entry] = chipsAt('09:00', usual, odd).symptoms[0].entries;
	expect(repeatOf(entry, 0)).toEqual(fieldsAt(0, 'symptom', { name: 'Ache', bodyArea: 'Neck' }));
});

test('names that differ only in case or spacing are one chip, as last written', () => {
	const teas = ['green tea', 'Green  Tea', 'Green tea'].map((name, index) =>
		once(LAST_DAYS[index], '08:00', 'drink', name),
	);
	expect(namesAt('08:00', teas)).toEqual(['Green tea']);
	expect(latestByText(teas, 'name')).toEqual([teas[2]]);
});
