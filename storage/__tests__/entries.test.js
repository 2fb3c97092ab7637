import { sleepHours } from '@/lib/diary/sleep';
import { fieldsAt, sleepFields, stored } from '@/testing/entries';
import { deleteEntry, emptyStore, putRaw, saveEntries } from '@/testing/storedDiary';
import { setZone } from '@/testing/zone';
import { readDays, walkDays } from '../days';
import { findEntry, readLatestEntries, readNamesBefore } from '../entries';
import { eraseDiary } from '../erase';
import * as store from '../store';

const coffee = (time, values) => fieldsAt(time, 'drink', { name: 'Coffee', ...values });
const saveOne = async (fields, existing) => {
	const { entries, undo } = await saveEntries([fields], existing);
	return { entry: entries[0], undo };
};
const namesByDay = async () =>
	Object.fromEntries(
		(await readDays('2026-01-01', '2027-12-31')).map(({ day, entries }) => [
			day,
			entries.map((entry) => entry.name),
		]),
	);

beforeEach(emptyStore);

test('the first write records the format version', async () => {
	await saveOne(coffee('2027-01-05T08:00'));
	expect(JSON.parse((await store.read(['meta']))[0]).version).toBe(1);
});

test('a day lists its entries by when they happened, not when they were logged', async () => {
	await saveOne(coffee('2027-01-05T17:00', { name: 'Tea' }));
	await saveOne(coffee('2027-01-05T00:10'));
	expect(await namesByDay()).toEqual({ '2027-01-05': ['Coffee', 'Tea'] });
});

test('a sleep belongs to its wake day, also when waking at exactly midnight', async () => {
	await saveOne(sleepFields('2027-01-04T22:00', '2027-01-05T00:00'));
	expect(Object.keys(await namesByDay())).toEqual(['2027-01-05']);
});

test('days regroup in a new zone, and nothing is lost or doubled', async () => {
	await saveEntries([coffee('2027-01-05T08:00'), coffee('2027-01-05T23:30', { name: 'Tea' })]);
	setZone('Pacific/Auckland');
	expect(await namesByDay()).toEqual({ '2027-01-05': ['Coffee'], '2027-01-06': ['Tea'] });
});

test('an edit moves the entry once, keeps its id and advances updatedAt', async () => {
	const { entry } = await saveOne(coffee('2027-01-05T08:00'));
	const { entry: moved } = await saveOne(coffee('2026-12-01T08:00'), entry);
	expect(await namesByDay()).toEqual({ '2026-12-01': ['Coffee'] });
	expect(moved).toMatchObject({ id: entry.id, createdAt: entry.createdAt });
	expect(moved.updatedAt > entry.updatedAt).toBe(true);
});

test('a sleep whose wake date is edited is listed once, and both totals follow', async () => {
	await saveOne(sleepFields('2027-01-05T14:00', '2027-01-05T15:00'));
	const { entry } = await saveOne(sleepFields('2027-01-04T23:00', '2027-01-05T06:30'));
	await saveOne(sleepFields('2027-01-02T23:00', '2027-01-03T06:30'), entry);
	const days = await readDays('2027-01-01', '2027-01-06');
	expect(days.map(({ day, entries }) => [day, entries.length, sleepHours(entries)])).toEqual([
		['2027-01-03', 1, 7.5],
		['2027-01-05', 1, 1],
	]);
});

test('saving with nothing changed leaves updatedAt alone', async () => {
	const { entry } = await saveOne(coffee('2027-01-05T08:00'));
	expect(await saveOne(coffee('2027-01-05T08:00'), entry)).toEqual({ entry, undo: null });
});

test('a set with one invalid entry saves none', async () => {
	const set = [coffee('2027-01-05T08:00'), coffee('2027-01-05T08:00', { name: 'x'.repeat(81) })];
	await expect(saveEntries(set)).rejects.toThrow('at most 80');
	expect(await namesByDay()).toEqual({});
});

test('saves made at the same moment are all kept', async () => {
	await Promise.all(Array.from({ length: 40 }, () => saveOne(coffee('2027-01-05T08:00'))));
	expect((await namesByDay())['2027-01-05']).toHaveLength(40);
});

test('the latest entries are found however long ago they were', async () => {
	const days = ['2019-03-01', '2021-03-01', '2024-03-01'];
	await saveEntries(days.map((day) => coffee(`${day}T12:00`, { name: day })));
	expect((await readLatestEntries(2)).map(({ name }) => name)).toEqual(days.slice(1));
});

describe('Undo', () => {
	test('of a delete restores the same id and fields', async () => {
		const { entry } = await saveOne(coffee('2027-01-05T08:00', { note: 'oat milk' }));
		const undo = await deleteEntry(entry);
		expect(await findEntry(entry.id, '2027-01-05')).toBeNull();
		await undo();
		expect(await findEntry(entry.id, '2027-01-05')).toEqual(entry);
	});

	test('never overwrites a later change', async () => {
		const { entry, undo } = await saveOne(coffee('2027-01-05T08:00'));
		await saveOne(coffee('2027-01-05T08:00', { name: 'Espresso' }), entry);
		await expect(undo()).rejects.toThrow("Can't undo");
		expect(await namesByDay()).toEqual({ '2027-01-05': ['Espresso'] });
	});

	test('brings nothing back into an erased diary', async () => {
		const undo = await deleteEntry((await saveOne(coffee('2027-01-05T08:00'))).entry);
		await eraseDiary();
		await expect(undo()).rejects.toThrow("Can't undo");
		expect(await namesByDay()).toEqual({});
	});
});

describe('a store that is not as we left it', () => {
	test.each(['[{"id":"cut off', '{"not":"a list"}', '[{"id":7}]', '[null]'])(
		'%s is reported, and survives a save on the same day',
		async (text) => {
			await putRaw({ 'entries:2027-01-05': text });
			await saveOne(coffee('2027-01-05T08:00'));
			const [day] = await readDays('2027-01-05', '2027-01-05');
			expect(day).toMatchObject({ damaged: true, entries: [{ name: 'Coffee' }] });
			const [kept] = JSON.parse((await store.read(['entries:2027-01-05']))[0]);
			expect(kept?.unreadable ?? JSON.stringify([kept])).toBe(text);
		},
	);

	test.each([
		{ category: 'medication', name: null },
		{ category: 'symptom', intensity: 99 },
		{ category: 'symptom', durationMin: -5 },
		{ category: 'sleep', sleepStart: '2027-01-06T08:00Z', sleepEnd: '2027-01-05T08:00Z' },
		{ updatedAt: 'x' },
	])('an entry with %j is damage, and the rest of its day is read', async (fault) => {
		const [sound, other] = [1, 2].map(() => stored(coffee('2027-01-05T08:00Z')));
		await putRaw({ 'entries:2027-01-05': JSON.stringify([sound, { ...other, ...fault }]) });
		expect(await readDays('2027-01-05', '2027-01-05')).toMatchObject([
			{ damaged: true, entries: [sound] },
		]);
	});

	test('a damaged key does not stop a walk over the days around it', async () => {
		await putRaw({ 'entries:2027-01-0x': '[', 'steps:2027-0': '[' });
		const { entry } = await saveOne(coffee('2027-01-05T08:00'));
		const met = [];
		for await (const { days } of walkDays()) met.push(...days);
		expect(met).toMatchObject([{ entries: [entry] }]);
	});

	test('fields from another version are carried over', async () => {
		const { entry } = await saveOne(coffee('2027-01-05T08:00'));
		await putRaw({ 'entries:2027-01-05': JSON.stringify([{ ...entry, mood: 3 }]) });
		await saveOne(coffee('2027-01-05T09:00'));
		expect((await findEntry(entry.id, '2027-01-05')).mood).toBe(3);
	});

	test('a newer format is neither read, written nor erased', async () => {
		await putRaw({ meta: '{"version":2}' });
		await expect(namesByDay()).rejects.toThrow('newer version');
		await expect(saveOne(coffee('2027-01-05T08:00'))).rejects.toThrow('newer version');
		await expect(eraseDiary()).rejects.toThrow('newer version');
		expect(await store.read(['meta', 'entries:2027-01-05'])).toEqual(['{"version":2}', null]);
	});
});

test('older names are the last use of each before a day, by category', async () => {
	await saveEntries([
		coffee('2026-03-01T15:00', { amount: 'Large' }),
		coffee('2026-03-01T08:00', { amount: 'Small' }),
		fieldsAt('2026-02-01T08:00', 'food', { name: 'Coffee', amount: 'Cake' }),
		coffee('2026-03-02T08:00', { amount: 'Too recent' }),
	]);
	const found = await readNamesBefore('2026-03-02');
	expect(found.map(({ amount }) => amount)).toEqual(['Cake', 'Large']);
});
