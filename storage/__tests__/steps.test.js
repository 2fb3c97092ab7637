import { importedSteps, manualSteps } from '@/testing/entries';
import { emptyStore, readDiary } from '@/testing/storedDiary';
import { onStoreChange } from '../changes';
import { eraseDiary } from '../erase';
import { readSettings, updateSettings } from '../settings';
import {
	DAILY_STEPS,
	deleteSteps,
	importSteps,
	preferImportedSteps,
	saveManualSteps,
} from '../steps';

const DAY = '2027-01-01';
const sync = (count) => importSteps([{ date: DAY, count }], 'granted');
const rows = async () => (await readDiary()).dailySteps;

beforeEach(async () => {
	await emptyStore();
	await updateSettings({ stepImportEnabled: true });
});

test('a count that could not have been saved reads as damaged', () => {
	const reads = (count) => DAILY_STEPS.isRow(manualSteps(DAY, count));
	expect([-4, 0, 1.5, '7', 200_000, 200_001].filter(reads)).toEqual([0, 200_000]);
});

test('a sync keeps one row for each date, across a new year', async () => {
	await importSteps(
		[
			{ date: '2026-12-31', count: 100 },
			{ date: DAY, count: 200 },
		],
		'granted',
	);
	await sync(300);
	expect(await rows()).toEqual([importedSteps('2026-12-31', 100), importedSteps(DAY, 300)]);
});

test('a sync that brings nothing new writes nothing', async () => {
	await sync(5000);
	const listener = jest.fn();
	const stop = onStoreChange(listener);
	await sync(5000);
	stop();
	expect(listener).not.toHaveBeenCalled();
});

test.each([7000, 0])('a manual %i wins over a sync before, during and after it', async (count) => {
	await sync(4000);
	await Promise.all([sync(5000), saveManualSteps(DAY, count), sync(5500)]);
	await sync(6000);
	expect(await rows()).toEqual([manualSteps(DAY, count)]);
});

test('a denial is recorded and changes no row', async () => {
	await sync(5000);
	await importSteps([], 'denied');
	expect(await rows()).toEqual([importedSteps(DAY, 5000)]);
	expect(await readSettings()).toMatchObject({ healthPermission: 'denied' });
});

test('once import is off, rows stay and a late sync writes nothing', async () => {
	await sync(5000);
	await updateSettings({ stepImportEnabled: false });
	await sync(6000);
	expect(await rows()).toEqual([importedSteps(DAY, 5000)]);
});

test('a late sync brings nothing into an erased diary', async () => {
	await eraseDiary();
	await sync(6000);
	expect(await rows()).toEqual([]);
	expect(await readSettings()).toMatchObject({ healthPermission: 'unknown' });
});

test("the phone's count replaces a manual row, and Undo brings that back", async () => {
	await saveManualSteps(DAY, 7000);
	const undo = await preferImportedSteps(manualSteps(DAY, 7000), 5000);
	expect(await rows()).toEqual([importedSteps(DAY, 5000)]);
	await undo();
	expect(await rows()).toEqual([manualSteps(DAY, 7000)]);
});

test('undoing a manual count brings back the imported one', async () => {
	await sync(5000);
	const undo = await saveManualSteps(DAY, 7000);
	await undo();
	expect(await rows()).toEqual([importedSteps(DAY, 5000)]);
});

test('a deleted manual row makes way for the next sync', async () => {
	await saveManualSteps(DAY, 7000);
	await deleteSteps(manualSteps(DAY, 7000));
	await sync(5000);
	expect(await rows()).toEqual([importedSteps(DAY, 5000)]);
});

test('a delete can be undone after a sync has filled its place, but not over a typed count', async () => {
	await saveManualSteps(DAY, 7000);
	const undo = await deleteSteps(manualSteps(DAY, 7000));
	await sync(5000);
	await undo();
	expect(await rows()).toEqual([manualSteps(DAY, 7000)]);
	await expect(undo()).rejects.toThrow("Can't undo");
});
