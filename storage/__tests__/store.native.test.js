import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { disk } from '@/testing/fakes/mmkv';
import { sqlite } from '@/testing/fakes/sqlite';
import { restartStore } from '@/testing/restartableStore';
import { dumpStore, putRaw } from '@/testing/storedDiary';
import { changeSecond, failAfter, heal, MISHAPS, snapshotFiles } from '@/testing/storeFaults';
import * as store from '../store';

jest.mock('../store', () => require('@/testing/restartableStore'));

const BEFORE = { monday: 'a headache', sunday: 'some coffee' };
const AFTER = { sunday: 'some coffee', tuesday: 'a headache' };
const NOTHING_MENDED = { recoveredKeys: [], isSecondCopyMended: false };
const loseMain = MISHAPS['the main copy is emptied'];
const loseSecond = MISHAPS['the second copy is lost'];

const move = () => putRaw({ monday: null, tuesday: 'a headache' });
const textOfFiles = () =>
	disk.file + snapshotFiles().second.map(([, bytes]) => Buffer.from(bytes).toString());
const replaceInSecond = (text, other) =>
	changeSecond((bytes) =>
		Buffer.from(Buffer.from(bytes).toString('latin1').replace(text, other), 'latin1'),
	);

async function relaunch(mishap) {
	heal();
	await mishap?.();
	restartStore();
}

async function expectInEachCopy(values) {
	for (const lose of [loseMain, loseSecond]) {
		await store.mendCopies();
		await relaunch(lose);
		expect(await dumpStore()).toEqual(values);
	}
}

/** A store as it was before there was a second copy. */
async function startFromFormat1(values) {
	await relaunch(loseSecond);
	disk.values = new Map(Object.entries(values));
}

beforeEach(async () => {
	await startFromFormat1({});
	await putRaw(BEFORE);
	await store.mendCopies();
});

describe.each(Object.keys(MISHAPS))('when %s', (name) => {
	async function moveAndSuffer(spot) {
		const earlier = snapshotFiles();
		await move();
		await relaunch(() => MISHAPS[name]({ earlier, spot }));
	}

	test.each([0, 1, 2, 5000])('the first read is right, and mending lasts (%i)', async (spot) => {
		await moveAndSuffer(spot);
		expect(await dumpStore()).toEqual(AFTER);
		await expectInEachCopy(AFTER);
	});

	test.each([0, 1])('a write before the mending builds on the right value (%i)', async (spot) => {
		await moveAndSuffer(spot);
		await store.update(['sunday'], ([text]) => ({ sunday: `${text} and tea` }));
		await relaunch();
		await expectInEachCopy({ ...AFTER, sunday: 'some coffee and tea' });
	});

	test('an erased diary stays erased', async () => {
		const earlier = snapshotFiles();
		await store.replaceAll({ settings: '[]' });
		await relaunch(() => MISHAPS[name]({ earlier, spot: 1 }));
		await expectInEachCopy({ settings: '[]' });
	});
});

test('what was removed before the second copy was made stays removed after a rollback', async () => {
	const earlier = snapshotFiles();
	await move();
	await relaunch(loseSecond);
	await store.mendCopies();
	await relaunch(() => MISHAPS['the main copy is rolled back']({ earlier }));
	await expectInEachCopy(AFTER);
});

test('whichever byte of a key changes in the second copy, mending makes that copy whole', async () => {
	const days = Object.fromEntries([1, 2, 3, 4, 5, 6, 7].map((day) => [`day ${day}`, 'tea']));
	for (const key of Object.keys(days)) {
		for (const find of ['indexOf', 'lastIndexOf']) {
			await store.replaceAll(days);
			const spoil = (bytes) => bytes.with(Buffer.from(bytes)[find](key), 'z'.charCodeAt(0));
			await relaunch(() => changeSecond(spoil));
			expect(await store.mendCopies()).toEqual({ ...NOTHING_MENDED, isSecondCopyMended: true });
			await expectInEachCopy(days);
		}
	}
});

describe('mending says', () => {
	test('nothing when all is well', async () => {
		await move();
		await relaunch();
		expect(await store.mendCopies()).toEqual(NOTHING_MENDED);
	});

	test('once which keys it recovered', async () => {
		await relaunch(() => disk.values.delete('monday'));
		expect(await store.mendCopies()).toEqual({ ...NOTHING_MENDED, recoveredKeys: ['monday'] });
		expect(await store.mendCopies()).toEqual(NOTHING_MENDED);
	});

	test.each([
		['lost', loseSecond],
		['changed inside a value', () => replaceInSecond('coffee', 'toffee')],
		['no longer a database', () => replaceInSecond('SQLite', 'SQLate')],
	])('that the second copy was %s', async (_how, mishap) => {
		await relaunch(mishap);
		expect(await store.mendCopies()).toEqual({ ...NOTHING_MENDED, isSecondCopyMended: true });
		await expectInEachCopy(BEFORE);
	});
});

describe.each(['killed', 'full'])('%s', (fault) => {
	const COUNTS = [0, 1, 2, 3, 4, 5, 6];

	test.each(COUNTS)('after %i writes, a moved entry is neither lost nor doubled', async (count) => {
		failAfter(count, fault);
		const [{ status }] = await Promise.allSettled([move()]);
		expect(status).toBe(count > 0 ? 'fulfilled' : 'rejected');
		expect(await dumpStore()).toEqual(count > 0 ? AFTER : BEFORE);
		await relaunch();
		await expectInEachCopy(count > 0 ? AFTER : BEFORE);
	});

	test.each(COUNTS)('after %i writes, the main copy is whole by itself', async (count) => {
		failAfter(count, fault);
		await Promise.allSettled([move()]);
		await relaunch(loseSecond);
		expect(await dumpStore()).toEqual(count > 1 ? AFTER : BEFORE);
	});
});

test('a save that filled the disk is there after a relaunch on that full disk', async () => {
	failAfter(1, 'full');
	await move();
	restartStore();
	expect(await dumpStore()).toEqual(AFTER);
});

describe('when both copies are harmed', () => {
	test('a changed value with nothing to replace it is kept, and marked', async () => {
		loseMain();
		await relaunch(() => replaceInSecond('coffee', 'toffee'));
		await expectInEachCopy({ ...BEFORE, sunday: 'damaged: some toffee' });
	});

	test('what a broken file still holds is saved before the file is replaced', async () => {
		await putRaw({ long: 'x'.repeat(20_000) });
		loseMain();
		const PAGE = 4096;
		await relaunch(() => changeSecond((bytes) => bytes.fill(255, 4 * PAGE, 5 * PAGE)));
		await expectInEachCopy(BEFORE);
	});
});

describe('a store in format 1', () => {
	test('is read without a write, and then gains its second copy unannounced', async () => {
		await startFromFormat1(BEFORE);
		failAfter(0, 'killed');
		expect(await dumpStore()).toEqual(BEFORE);
		expect(disk.writesUntilKill).toBe(0);
		heal();
		expect(await store.mendCopies()).toEqual(NOTHING_MENDED);
		await expectInEachCopy(BEFORE);
	});

	test('keeps a change that was still in its journal', async () => {
		await startFromFormat1({ ...BEFORE, journal: '{"monday":null,"tuesday":"a headache"}' });
		await expectInEachCopy(AFTER);
	});

	test('takes saves and a kill while it is being copied', async () => {
		const days = Object.fromEntries(Array.from({ length: 200 }, (_, day) => [`day ${day}`, 'tea']));
		await startFromFormat1({ ...BEFORE, ...days });
		failAfter(9, 'killed');
		const [copying] = await Promise.allSettled([store.mendCopies(), move()]);
		expect(copying.status).toBe('rejected');
		await relaunch();
		await expectInEachCopy({ ...AFTER, ...days });
	});
});

test('a save does the same work in a large diary as in a small one', async () => {
	async function workOfSave() {
		await relaunch();
		const before = [disk.cursor, sqlite.traffic];
		await store.update(['sunday'], () => ({ sunday: 'more coffee' }));
		return [disk.cursor - before[0], sqlite.traffic - before[1]];
	}
	const [mainWork, secondWork] = await workOfSave();
	await putRaw(Object.fromEntries(Array.from({ length: 3650 }, (_, day) => [day, 'tea'])));
	// Checksums differ in length by a few digits.
	expect(await workOfSave()).toEqual([mainWork, expect.closeTo(secondWork, -2)]);
});

test('a store that is not open is an error, never an empty diary', async () => {
	disk.isOpen = false;
	await expect(store.read(['monday'])).rejects.toThrow('not open');
	await expect(store.listKeys()).rejects.toThrow('not open');
});

describe('while the second copy will not open', () => {
	beforeEach(() => relaunch(() => (sqlite.canOpen = false)));

	test('the diary can be read, but no write is confirmed', async () => {
		await expect(move()).rejects.toThrow('Could not open');
		expect(await dumpStore()).toEqual(BEFORE);
	});

	test('an emptied main copy is an error, never a new diary', async () => {
		loseMain();
		await expect(store.read(['monday'])).rejects.toThrow('Could not open');
		heal();
		expect(await dumpStore()).toEqual(BEFORE);
	});
});

describe('erasing', () => {
	test('leaves no diary text in either file', async () => {
		await putRaw({ monday: `${'x'.repeat(500)} migraine` });
		await store.replaceAll({ settings: '[]' });
		expect(textOfFiles()).not.toMatch(/migraine|monday/);
	});

	test.each([0, 1, 2, 3, 4, 5, 6])('killed after %i writes erases all or none', async (count) => {
		failAfter(count, 'killed');
		await Promise.allSettled([store.replaceAll({ settings: '[]' })]);
		await relaunch();
		await expectInEachCopy(count > 3 ? { settings: '[]' } : BEFORE);
	});

	test.each([1, 2, 3])('killed after %i writes revives nothing from a rollback', async (count) => {
		const earlier = snapshotFiles();
		await move();
		await relaunch(() => MISHAPS['the main copy is rolled back']({ earlier }));
		failAfter(count, 'killed');
		await Promise.allSettled([store.replaceAll({ settings: '[]' })]);
		await relaunch();
		await expectInEachCopy(AFTER);
	});
});

test('the second copy is in a folder that cloud backups leave out', () => {
	const folder = Platform.OS === 'ios' ? '/app/Library/mmkv' : '/app/files/SQLite';
	expect([...sqlite.files.keys()]).toEqual([`${folder}/second-copy.db`]);

	// The path on iOS rests on where these two libraries keep their files.
	const source = (path) => readFileSync(`node_modules/${path}`, 'utf8');
	expect(source('expo-sqlite/ios/SQLiteModule.swift')).toContain(
		'documentDirectory?.appendingPathComponent("SQLite")',
	);
	expect(source('react-native-mmkv-storage/ios/MMKVStorage.mm')).toMatch(
		/NSLibraryDirectory[^]*@"mmkv"[^]*rootDir[^]*NSURLIsExcludedFromBackupKey/,
	);
});

test('the keys are listed from the files again only once one has come or gone', async () => {
	const listings = jest.spyOn(disk.values, 'keys');
	expect(await store.listKeys()).toEqual(['monday', 'sunday']);
	await putRaw({ monday: 'two headaches' });
	expect(await store.lastKeys('', 1)).toEqual(['sunday']);
	expect(listings).toHaveBeenCalledTimes(1);

	await putRaw({ friday: 'tea' });
	expect(await store.listKeys()).toEqual(['friday', 'monday', 'sunday']);
	await putRaw({ sunday: null });
	expect(await store.listKeys()).toEqual(['friday', 'monday']);
	await store.replaceAll({ settings: '{}' });
	expect(await store.listKeys()).toEqual(['settings']);
});
