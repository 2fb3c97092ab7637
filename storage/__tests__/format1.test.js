// The fixtures are what format version 1 wrote. They never change: every later version opens them.
import backup from '@/testing/fixtures/format-1/backup.json';
import dump from '@/testing/fixtures/format-1/store.json';
import { emptyStore, putRaw, readDiary, restoreText, saveEntries } from '@/testing/storedDiary';
import { buildBackup } from '../backup';
import { readSettings } from '../settings';

const { entries, dailySteps, analyses } = backup;
const WHOLE_DIARY = { entries, dailySteps, analyses };

beforeEach(emptyStore);

describe('a store in format 1', () => {
	beforeEach(() => putRaw(dump));

	test('opens whole, with nothing damaged', async () => {
		expect(await readDiary()).toMatchObject(WHOLE_DIARY);
		expect(await buildBackup()).toMatchObject({ damagedDays: [], hasDamagedAnalyses: false });
	});

	test('keeps its settings', async () => {
		expect(await readSettings()).toMatchObject({
			onboarded: true,
			stepImportEnabled: true,
			healthPermission: 'granted',
			aiConsentGiven: true,
			reminderTime: '20:30',
			lastExportAt: '2027-01-03T12:00:00.000Z',
			wentToBedAt: '2027-01-05T22:10:00.000Z',
		});
	});

	test('can be edited', async () => {
		await saveEntries([{ note: 'Edited' }], (await readDiary()).entries[0]);
		expect((await readDiary()).entries).toMatchObject([{ note: 'Edited' }, ...entries.slice(1)]);
	});
});

test('a backup in format 1 restores whole', async () => {
	await restoreText(JSON.stringify(backup));
	expect(await readDiary()).toMatchObject(WHOLE_DIARY);
});
