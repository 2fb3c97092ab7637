import { fieldsAt } from '@/testing/entries';
import { chipsAt, daily, LAST_WEEK, once, TODAY } from '@/testing/habits';
import { setZone } from '@/testing/zone';
import { dayRange } from '../../days';
import { latestByText, repeatOf } from '../../diary/names';

const namesOf = (chips) => chips.map((chip) => chip.entries.map(({ name }) => name).join(' + '));
const namesAt = (clock, ...entries) => namesOf(chipsAt(clock, entries).repeats);
const many = (category, hour) =>
	[...'abcdefghijkl'].flatMap((name, index) =>
		daily(`${hour + Math.floor(index / 6)}:${index % 6}0`, category, name),
	);
const pills = () => ['A', 'B', 'C'].flatMap((name) => daily('07:00', 'medication', name));

beforeEach(() => setZone('Europe/Berlin'));

test('notes and fine days suggest nothing', () => {
	const entries = [daily('08:00', 'note', null), daily('09:00', 'symptom', 'No symptoms')];
	expect(chipsAt('08:00', entries)).toMatchObject({ symptoms: [], repeats: [] });
});

test('there are eight repeats and ten symptoms, among them one that is rare but severe', () => {
	const rare = (name, intensity) => once('2026-12-20', '03:00', 'symptom', name, { intensity });
	const entries = [many('food', 11), many('symptom', 11), rare('Migraine', 7), rare('Itch', 6)];
	const { repeats, symptoms } = chipsAt('12:00', entries);
	expect([repeats.length, symptoms.length]).toEqual([8, 10]);
	expect(namesOf(symptoms).filter((name) => name.length > 1)).toEqual(['Migraine']);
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

	test('after part of a usual meal is logged, no chip logs it again with the rest', () => {
		const meal = ['Egg', 'Toast', 'Jam'].map((name) => daily('07:00', 'food', name));
		expect(namesAt('07:10', ...meal)).toEqual(['Egg + Toast + Jam']);
		expect(namesAt('07:10', ...meal, once(TODAY, '07:00', 'food', 'Egg'))).toEqual([
			'Toast + Jam',
			'Egg',
		]);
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

describe('a place for medicines', () => {
	const attacks = () =>
		['2027-01-03', '2027-01-09', '2027-01-12'].flatMap((day) => [
			once(day, '19:00', 'symptom', 'Migraine'),
			once(day, '19:20', 'medication', 'Sumatriptan'),
		]);

	test('one taken as needed has none outside its hours, until its symptom is logged', () => {
		const history = [attacks(), many('food', 11)];
		expect(namesAt('12:00', ...history)).not.toContain('Sumatriptan');
		const attack = once(TODAY, '11:55', 'symptom', 'Migraine');
		expect(namesAt('12:00', ...history, attack)[0]).toBe('Sumatriptan');
	});

	test('daily ones keep theirs in a zone where the usual hours are wrong', () => {
		const habits = [pills(), many('food', 13)];
		setZone('America/New_York');
		expect(namesAt('07:42', ...habits)).toContain('A + B + C');
	});

	test('a stopped one gives its own up, but not over a break from the diary', () => {
		const stopped = dayRange('2026-12-20', '2027-01-10').map((day) =>
			once(day, '12:00', 'medication', 'Old'),
		);
		expect(namesAt('12:00', stopped, many('food', 11))).not.toContain('Old');
		const soups = [0, 1, 2, 6].map((day) => once(LAST_WEEK[day], '12:00', 'food', 'Soup'));
		const aches = daily('09:00', 'symptom', 'Ache');
		expect(namesAt('12:00', stopped, soups, aches)).toEqual(['Old', 'Soup']);
	});
});

test('a symptom repeats with its usual body area, and with no intensity or note', () => {
	const usual = daily('09:00', 'symptom', 'Ache', { bodyArea: 'Neck', intensity: 7, note: 'Bad' });
	const odd = once(TODAY, '06:00', 'symptom', 'Ache', { bodyArea: 'Knee', durationMin: 20 });
	const [entry] = chipsAt('09:00', [usual, odd]).symptoms[0].entries;
	expect(repeatOf(entry, 0)).toEqual(fieldsAt(0, 'symptom', { name: 'Ache', bodyArea: 'Neck' }));
});

test('names that differ only in case or spacing are one chip, as last written', () => {
	const teas = ['green tea', 'Green  Tea', 'Green tea'].map((name, index) =>
		once(LAST_WEEK[index], '08:00', 'drink', name),
	);
	expect(namesAt('08:00', teas)).toEqual(['Green tea']);
	expect(latestByText(teas, 'name')).toEqual([teas[2]]);
});
