import { DEFAULT_SETTINGS } from '@/constants/settings';
import { simulateDiary } from '@/testing/diary';
import { fieldsAt, importedSteps, manualSteps, stored } from '@/testing/entries';
import {
	deleteEntry,
	dumpStore,
	emptyStore,
	putRaw,
	readDiary,
	restoreRows,
	restoreText,
	saveEntries,
} from '@/testing/storedDiary';
import { finishAnalysis, startAnalysis } from '../analyses';
import { buildBackup } from '../backup';
import { countEntriesSince } from '../backupStatus';
import { discardDamage, findDamage } from '../damage';
import { readDays } from '../days';
import { eraseDiary } from '../erase';
import { restoreBackup } from '../restore';
import { readSettings, updateSettings } from '../settings';

const DAY = '2027-01-05';
const TEA = stored(fieldsAt(`${DAY}T08:00Z`, 'drink', { name: 'Tea' }));
const MOVED_TEA = {
	...TEA,
	occurredAt: '2026-11-01T08:00:00.000Z',
	updatedAt: '2027-01-06T08:00:00.000Z',
};
const NOTHING = { added: 0, updated: 0, kept: 0, keptManual: 0 };
const analyse = () => startAnalysis({ rangeStart: DAY, rangeEnd: DAY, entryCount: 1 });
const backupText = async () => (await buildBackup()).file.text;

beforeEach(emptyStore);

test('save, delete all, restore gives back every field, and twice changes nothing', async () => {
	const diary = simulateDiary({ count: 2100, seed: 3, now: Date.UTC(2027, 0, 6) });
	await restoreRows(diary);
	await finishAnalysis(await analyse(), { status: 'done', plainWording: true });
	const [before, text] = [await readDiary(), await backupText()];
	const rowCount = diary.entries.length + diary.dailySteps.length + 1;

	await eraseDiary();
	expect(await readDiary()).toEqual({ entries: [], dailySteps: [], analyses: [] });
	expect(await restoreText(text)).toEqual({ ...NOTHING, added: rowCount });
	expect(await readDiary()).toEqual(before);

	const dump = await dumpStore();
	expect(await restoreText(text)).toEqual({ ...NOTHING, kept: rowCount });
	expect(await dumpStore()).toEqual(dump);
});

test('choices about the diary travel in a backup, and fill gaps only', async () => {
	await updateSettings({ medicineKinds: { a: 'daily', b: 'daily' }, comparedDay: DAY });
	const text = await backupText();
	await eraseDiary();
	await updateSettings({ medicineKinds: { b: 'asNeeded' } });
	await restoreText(text);
	expect(await readSettings()).toMatchObject({
		medicineKinds: { a: 'daily', b: 'asNeeded' },
		comparedDay: DAY,
	});
});

test('other settings are not in a backup, and deleting resets all but onboarding', async () => {
	await updateSettings({ aiConsentGiven: true, reminderTime: '20:00', wentToBedAt: TEA.createdAt });
	const text = await backupText();
	await eraseDiary();
	await restoreText(text);
	expect(await readSettings()).toEqual({ ...DEFAULT_SETTINGS, onboarded: true });
});

describe('merging', () => {
	test.each([
		['the backup', [TEA], [MOVED_TEA], { updated: 1 }],
		['the device', [MOVED_TEA], [TEA], { kept: 1 }],
	])('the later edit wins, on another day too, from %s', async (_side, own, restored, counts) => {
		await restoreRows({ entries: own });
		expect(await restoreRows({ entries: restored })).toEqual({ ...NOTHING, ...counts });
		expect((await readDiary()).entries).toEqual([MOVED_TEA]);
	});

	test.each([
		{ updatedAt: 'x' },
		{ category: 'symptom', intensity: 99 },
		{ amount: 2 },
		{ occurredAt: null },
	])('a good copy replaces a stored entry with %j', async (fault) => {
		await putRaw({ [`entries:${DAY}`]: JSON.stringify([{ ...TEA, ...fault }]) });
		expect(await restoreRows({ entries: [TEA] })).toEqual({ ...NOTHING, updated: 1 });
		expect(JSON.parse((await dumpStore())[`entries:${DAY}`])).toEqual([TEA]);
	});

	test('an id stored in upper case is the same id, in a restore and in a backup', async () => {
		const shouted = { ...TEA, id: TEA.id.toUpperCase() };
		await putRaw({ [`entries:${DAY}`]: JSON.stringify([shouted]) });
		expect(await restoreRows({ entries: [TEA] })).toEqual({ ...NOTHING, kept: 1 });

		await putRaw({ 'entries:2026-11-01': JSON.stringify([MOVED_TEA]) });
		expect(JSON.parse(await backupText()).entries).toEqual([MOVED_TEA]);
	});

	test('outdates an Undo from before', async () => {
		const { undo } = await saveEntries([fieldsAt('2026-06-01T09:00Z', 'note')]);
		await restoreRows({ entries: [TEA] });
		await expect(undo()).rejects.toThrow("Can't undo");
	});

	test('never deletes', async () => {
		const other = stored(fieldsAt(`${DAY}T09:00Z`, 'note'));
		await restoreRows({ entries: [TEA] });
		await restoreRows({ entries: [other] });
		expect((await readDiary()).entries).toEqual([TEA, other]);
	});

	const imported = importedSteps(DAY, 5000, TEA.createdAt);
	test.each([
		[imported, manualSteps(DAY, 0), 'updated'],
		[manualSteps(DAY, 0), imported, 'kept'],
		[manualSteps(DAY, 7000), manualSteps(DAY, 7000), 'kept'],
		[manualSteps(DAY, 7000), manualSteps(DAY, 8000), 'keptManual'],
		[imported, importedSteps(DAY, 9000, MOVED_TEA.updatedAt), 'updated'],
		[importedSteps(DAY, 9000, MOVED_TEA.updatedAt), imported, 'kept'],
	])('steps %j meeting %j are %s', async (own, restored, outcome) => {
		await restoreRows({ dailySteps: [own] });
		expect(await restoreRows({ dailySteps: [restored] })).toEqual({ ...NOTHING, [outcome]: 1 });
		expect((await readDiary()).dailySteps).toEqual([outcome === 'updated' ? restored : own]);
	});

	test('an existing analysis stays, and a pending one restores as failed', async () => {
		const id = await analyse();
		const text = await backupText();
		await finishAnalysis(id, { status: 'done' });
		await restoreText(text);
		expect((await readDiary()).analyses).toMatchObject([{ id, status: 'done' }]);

		await eraseDiary();
		await restoreText(text);
		expect((await readDiary()).analyses).toMatchObject([{ id, status: 'failed' }]);
	});
});

describe('while a long job runs', () => {
	// Enough for three writes, so that what starts after the first has ended before the last.
	const earlier = simulateDiary({ count: 4100, seed: 3, now: Date.UTC(2026, 9, 1) }).entries;
	const BACKUP = { entries: [...earlier, TEA], dailySteps: [], analyses: [] };
	const teasIn = (entries) => entries.filter(({ id }) => id === TEA.id);
	const moveTea = (occurredAt) => saveEntries([{ occurredAt }], TEA);

	/** An `onProgress` that does something after the first slice. */
	function once(act) {
		let done;
		return () => (done ??= act());
	}

	beforeEach(() => restoreRows({ entries: [TEA] }));

	test.each([
		['moved', () => moveTea(MOVED_TEA.occurredAt), [{ occurredAt: MOVED_TEA.occurredAt }]],
		['deleted', () => deleteEntry(TEA), []],
	])('a restore does not bring back an entry that is %s', async (_what, act, expected) => {
		await restoreBackup(async () => BACKUP, once(act));
		expect(teasIn((await readDiary()).entries)).toMatchObject(expected);
	});

	test.each([
		['between its writes', () => restoreBackup(async () => BACKUP, once(eraseDiary))],
		['while it reads its file', () => restoreBackup(() => eraseDiary().then(() => BACKUP))],
	])('an erase stops a restore %s', async (_when, restore) => {
		await expect(restore()).rejects.toThrow('The restore stopped');
		expect((await readDiary()).entries).toEqual([]);
	});

	test('a backup has an entry that is moved to a day already passed', async () => {
		await restoreRows(BACKUP);
		const [occurredAt] = earlier.map((entry) => entry.occurredAt).sort();
		const { file } = await buildBackup(once(() => moveTea(occurredAt)));
		expect(teasIn(JSON.parse(file.text).entries)).toMatchObject([{ occurredAt }]);
	});
});

test('entries are newer than a backup by when they were saved, whatever their own date', async () => {
	const savedAt = (time, day) => ({
		...stored(fieldsAt(`${day}T08:00Z`, 'note')),
		createdAt: `${time}T00:00:00.000Z`,
		updatedAt: `${time}T00:00:00.000Z`,
	});
	await restoreRows({
		entries: [
			savedAt('2020-03-01', '2020-03-01'),
			savedAt('2020-03-03', '2010-01-01'),
			savedAt('2020-03-04', '2020-03-04'),
			savedAt('2099-01-01', '2020-03-05'),
		],
	});
	expect(await countEntriesSince('2020-03-02T00:00:00.000Z', {})).toMatchObject({ count: 2 });
	const isEnough = jest.fn();
	await countEntriesSince('2020-03-02T00:00:00.000Z', { isEnough });
	expect(isEnough.mock.calls.map(([, unchangedDays]) => unchangedDays)).toEqual([1, 0, 1, 0]);
	expect(await countEntriesSince(null, {})).toEqual({
		count: 4,
		firstSavedAt: '2020-03-01T00:00:00.000Z',
		hasDamage: false,
	});
});

test('a file with one invalid row changes nothing', async () => {
	const backup = { ...JSON.parse(await backupText()), entries: [TEA], analyses: [{}] };
	await expect(restoreText(JSON.stringify(backup))).rejects.toThrow('Nothing was changed');
	expect(await dumpStore()).toEqual({});
});

test('a damaged step count is named as that, and not as a month of days', async () => {
	await putRaw({ 'steps:2026-11': '[{"date":' });
	expect(await buildBackup()).toMatchObject({ damagedDays: [], hasDamagedSteps: true });
});

describe('a damaged day', () => {
	test.each([
		['unreadable text', '[{"id":'],
		['a row past its limits', JSON.stringify([{ ...MOVED_TEA, name: 'x'.repeat(81) }])],
	])('with %s is named, and the backup can still be restored', async (_damage, text) => {
		await restoreRows({ entries: [TEA] });
		await putRaw({ 'entries:2026-11-01': text });
		const { file, damagedDays } = await buildBackup();
		expect(damagedDays).toContain('2026-11-01');
		await eraseDiary();
		expect(await restoreText(file.text)).toEqual({ ...NOTHING, added: 1 });
	});

	test('gets its entries back from a backup', async () => {
		await putRaw({ [`entries:${DAY}`]: '[{"id":' });
		await restoreRows({ entries: [TEA] });
		expect(await readDays(DAY, DAY)).toMatchObject([{ entries: [TEA] }]);
	});

	test('can be saved as text and discarded, which ends its warnings', async () => {
		const tooStrong = { ...stored(fieldsAt('2026-11-01T08:00Z', 'note')), intensity: 99 };
		await putRaw({
			[`entries:${DAY}`]: '[{"name":"Toa',
			'entries:2026-11-01': JSON.stringify([tooStrong]),
		});
		await restoreRows({ entries: [TEA] });
		const damage = await findDamage();
		expect(damage.file.text).toBe(
			`entries:2026-11-01\n${JSON.stringify(tooStrong)}\n\nentries:${DAY}\n[{"name":"Toa\n`,
		);

		await discardDamage(damage);
		expect(await findDamage()).toBeNull();
		expect(await buildBackup()).toMatchObject({ entryCount: 1, damagedDays: [] });
	});

	test('keeps damage that is not in the saved file', async () => {
		await putRaw({ [`entries:${DAY}`]: 'first' });
		const damage = await findDamage();
		await putRaw({ [`entries:${DAY}`]: 'second' });
		await discardDamage(damage);
		expect((await findDamage()).file.text).toContain('second');
	});
});
