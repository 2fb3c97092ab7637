import { DEFAULT_SETTINGS } from '@/constants/settings';
import { simulateDiary } from '@/testing/diary';
import { fieldsAt, importedSteps, manualSteps, stored } from '@/testing/entries';
import {
	dumpStore,
	emptyStore,
	putRaw,
	readDiary,
	restoreRows,
	restoreText,
} from '@/testing/storedDiary';
import { finishAnalysis, startAnalysis } from '../analyses';
import { buildBackup } from '../backup';
import { readDays } from '../days';
import { eraseDiary } from '../erase';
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

test('settings are not in a backup, and deleting resets all but onboarding', async () => {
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
		['a file that has both', [], [TEA, MOVED_TEA], { added: 1, kept: 1 }],
	])('the later edit wins, on another day too, from %s', async (_side, own, restored, counts) => {
		await restoreRows({ entries: own });
		expect(await restoreRows({ entries: restored })).toEqual({ ...NOTHING, ...counts });
		expect((await readDiary()).entries).toEqual([MOVED_TEA]);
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

test('a file with one invalid row changes nothing', async () => {
	const backup = { ...JSON.parse(await backupText()), entries: [TEA], analyses: [{}] };
	await expect(restoreText(JSON.stringify(backup))).rejects.toThrow('Nothing was changed');
	expect(await dumpStore()).toEqual({});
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
});
