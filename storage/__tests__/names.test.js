import { dayRange } from '@/lib/days';
import { fieldsAt, stored } from '@/testing/entries';
import {
	deleteEntry,
	dumpStore,
	emptyStore,
	putRaw,
	readDiary,
	restoreRows,
	saveEntries,
} from '@/testing/storedDiary';
import { failAfter, heal } from '@/testing/storeFaults';
import { eraseDiary } from '../erase';
import { readNames, renameEntries } from '../names';
import { readSettings, updateSettings } from '../settings';

const TYPO = { category: 'symptom', name: 'Head ache' };

const named = (day, name, category = 'symptom') => fieldsAt(`${day}T12:00`, category, { name });
const entries = async () => (await readDiary()).entries;
const names = async () => (await entries()).map(({ name }) => name);

const BEFORE = ['Head ache', 'head ache', 'Headache', 'Head ache', 'Head ache'];
const AFTER = ['Headache', 'Headache', 'Headache', 'Head ache', 'Headache'];

beforeEach(async () => {
	await emptyStore();
	await saveEntries(
		BEFORE.map((name, index) =>
			named(`2027-01-0${index + 1}`, name, index === 3 ? 'activity' : 'symptom'),
		),
	);
});

test('names are counted by category, whatever their case', async () => {
	await saveEntries([named('2027-01-06', 'No symptoms'), fieldsAt('2027-01-06T08:00', 'note')]);
	expect(await readNames()).toMatchObject([
		{ category: 'symptom', name: 'Head ache', count: 3 },
		{ category: 'symptom', name: 'Headache', count: 1 },
		{ category: 'activity', name: 'Head ache', count: 1 },
	]);
});

test('a rename changes only the name and updatedAt, and one Undo takes it all back', async () => {
	const [before, stores] = [await entries(), await dumpStore()];
	const { count, undo } = await renameEntries(TYPO, 'Headache');
	const after = await entries();
	expect(count).toBe(3);
	expect(after).toEqual(
		before.map((entry, index) => ({ ...entry, name: AFTER[index], updatedAt: expect.any(String) })),
	);
	expect(after.map((entry, index) => entry.updatedAt > before[index].updatedAt)).toEqual(
		AFTER.map((name, index) => name !== BEFORE[index]),
	);
	await undo();
	expect(await dumpStore()).toEqual(stores);
});

test('a change of case alone is a rename of the entries that need it', async () => {
	expect((await renameEntries(TYPO, 'head ache')).count).toBe(2);
	expect(await names()).toEqual(['head ache', 'head ache', 'Headache', 'Head ache', 'head ache']);
});

test('an older backup does not bring the old name back', async () => {
	const backup = await entries();
	await renameEntries(TYPO, 'Headache');
	await restoreRows({ entries: backup });
	expect(await names()).toEqual(AFTER);
});

test('what is unreadable beside a renamed entry is kept', async () => {
	const key = 'entries:2027-01-01';
	await putRaw({ [key]: JSON.stringify([{ id: 7 }, (await entries())[0]]) });
	await renameEntries(TYPO, 'Headache');
	expect(JSON.parse((await dumpStore())[key])).toMatchObject([{ id: 7 }, { name: 'Headache' }]);
});

describe.each(['full', 'killed'])('%s', (fault) => {
	test.each([0, 1, 2])('after %i writes, all are renamed or none', async (count) => {
		failAfter(count, fault);
		const [{ status }] = await Promise.allSettled([renameEntries(TYPO, 'Headache')]);
		heal();
		expect(await names()).toEqual(status === 'fulfilled' ? AFTER : BEFORE);
	});
});

describe('while a long rename is being prepared', () => {
	/** Does `meanwhile` once the first slice, of the oldest days, has been read. */
	async function renameWhile(meanwhile) {
		const days = dayRange('2025-01-01', '2026-06-30');
		const rows = days.map((day) => stored(named(day, 'Head ache')));
		await restoreRows({ entries: rows });
		const startTimer = setTimeout;
		const pause = jest.spyOn(globalThis, 'setTimeout').mockImplementation((resume, delay) => {
			if (delay !== 0) return startTimer(resume, delay);
			pause.mockRestore();
			return meanwhile(rows).then(resume);
		});
		return renameEntries(TYPO, 'Headache');
	}

	test('saves, edits, moves and deletes are all kept, and no entry is missed', async () => {
		await renameWhile(async (rows) => {
			await saveEntries([named('2024-12-30', 'Head ache'), named('2025-01-01', 'Tea', 'drink')]);
			await saveEntries([named('2024-12-31', 'Head ache')], rows.at(-1));
			await saveEntries([named('2025-01-02', 'Migraine')], rows[1]);
			await deleteEntry(rows[2]);
		});
		const first = (await entries()).slice(0, 6);
		expect(first.map(({ occurredAt, name }) => `${occurredAt.slice(5, 10)} ${name}`)).toEqual([
			'12-30 Headache',
			'12-31 Headache',
			'01-01 Headache',
			'01-01 Tea',
			'01-02 Migraine',
			'01-04 Headache',
		]);
	});

	test('an erase stops it, and nothing comes back', async () => {
		await expect(renameWhile(() => eraseDiary())).rejects.toThrow('nothing was renamed');
		expect(await names()).toEqual([]);
	});
});

describe('Undo', () => {
	test('keeps what was logged since', async () => {
		const { undo } = await renameEntries(TYPO, 'Headache');
		await saveEntries([fieldsAt('2027-01-05T18:00', 'symptom', { name: 'Headache' })]);
		await undo();
		expect(await names()).toEqual([...BEFORE, 'Headache']);
	});

	test.each([
		['an edit', (entry) => saveEntries([{ note: 'Worse' }], entry)],
		['a delete', deleteEntry],
		['a restore', () => restoreRows({ entries: [stored(named('2026-01-01', 'Nausea'))] })],
	])('changes nothing after %s', async (_change, change) => {
		const { undo } = await renameEntries(TYPO, 'Headache');
		await change((await entries()).at(-1));
		const before = await dumpStore();
		await expect(undo()).rejects.toThrow("Can't undo");
		expect(await dumpStore()).toEqual(before);
	});
});

describe('a medicine marked as daily', () => {
	const MEDICINE = { category: 'medication', name: 'Asprin' };
	const kinds = async () => (await readSettings()).medicineKinds;

	beforeEach(() => saveEntries([named('2027-01-06', 'Asprin', 'medication')]));

	test('stays so under its new name, and Undo leaves other settings alone', async () => {
		await updateSettings({ medicineKinds: { asprin: 'daily' } });
		const { count, undo } = await renameEntries(MEDICINE, 'Aspirin');
		expect([count, (await kinds()).aspirin]).toEqual([1, 'daily']);
		await updateSettings({ theme: 'light' });
		await undo();
		expect([await kinds(), (await readSettings()).theme]).toEqual([{ asprin: 'daily' }, 'light']);
	});

	test('does not overrule the mark of a name that it joins', async () => {
		await updateSettings({ medicineKinds: { asprin: 'daily', aspirin: 'asNeeded' } });
		await renameEntries(MEDICINE, 'Aspirin');
		expect((await kinds()).aspirin).toBe('asNeeded');
	});

	test('is not touched by a namesake in another category', async () => {
		await updateSettings({ medicineKinds: { headache: 'daily' } });
		await renameEntries(TYPO, 'Migraine');
		expect(await kinds()).toEqual({ headache: 'daily' });
	});
});
