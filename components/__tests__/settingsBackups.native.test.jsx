import { reloadAppAsync } from 'expo';
import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { dayRange } from '@/lib/days';
import { replaceEntries } from '@/storage/entries';
import { fieldsAt } from '@/testing/entries';
import { File, namesIn, phoneFiles, willPickFolder } from '@/testing/fakes/files';
import { launch, resetPhone, returnToApp, settle, tap, type } from '@/testing/phoneApp';
import { restartStore } from '@/testing/restartableStore';
import { MISHAPS } from '@/testing/storeFaults';
import { setZone } from '@/testing/zone';

jest.mock('@/storage/store', () => require('@/testing/restartableStore'));

const FOLDER = 'content://tree/primary:Backups';
const nameOn = (day) => `symptom-log-backup-${day.replaceAll('-', '')}.json`;
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

async function stayAWhile() {
	await act(() => jest.advanceTimersByTimeAsync(3000));
	await settle();
}

async function comeBackOn(day) {
	jest.setSystemTime(new Date(`${day}T10:00`));
	await returnToApp();
	await stayAWhile();
}

async function deleteAll() {
	await tap('Delete all data');
	await type('Type DELETE to confirm', 'DELETE');
	await tap('Delete everything');
}

beforeEach(async () => {
	await resetPhone();
	await replaceEntries([], [fieldsAt('2027-01-06T08:00', 'note', { note: 'Slept badly' })]);
	willPickFolder(FOLDER);
});

test('a diary whose file was emptied opens whole, and Today says what was recovered', async () => {
	MISHAPS['the main copy is emptied']();
	restartStore();
	await launch();
	expectText(/Slept badly/);
	await stayAWhile();
	expectText(/Recovered .*1 day of entries \(around Wed 6 Jan\) and your settings/);
	await tap('OK');
	expect(screen.queryByText(/Recovered/)).toBeNull();
});

describe('in Settings', () => {
	beforeEach(() => launch('/settings'));

	test('a backup counts only once it has been read back from a folder', async () => {
		phoneFiles.willPick = null;
		await tap('Save backup');
		expect(screen.queryByText(/Backed up/)).toBeNull();

		willPickFolder(FOLDER);
		phoneFiles.cutsWritesShort = true;
		await tap('Save backup');
		expectText(/Couldn't save in that folder/);
		expectText('Last backup: never.');

		phoneFiles.cutsWritesShort = false;
		await tap('Save backup');
		expectText(/^Backed up 1 entry to “Backups”/);
		expectText('Last backup: Today, Wed 6 Jan.');
	});

	test('a backup brings the diary back, and a zone change waits for the restore', async () => {
		await tap('Save backup');
		await deleteAll();
		phoneFiles.willPick = `${FOLDER}/${nameOn('2027-01-06')}`;
		let handOver;
		jest
			.spyOn(File.prototype, 'bytes')
			.mockImplementationOnce(() => new Promise((resolve) => (handOver = resolve)));
		await tap('Restore backup');
		setZone('Europe/London');
		await returnToApp();
		expect(reloadAppAsync).not.toHaveBeenCalled();

		handOver(phoneFiles.files.get(phoneFiles.willPick));
		await returnToApp();
		expectText('1 added, 0 updated, 0 already here');
		await tap('Timeline');
		expectText(/Slept badly/);
		await returnToApp();
		expect(reloadAppAsync).toHaveBeenCalled();
	});

	test('daily backups are offered on Android only, and are off until asked for', async () => {
		await stayAWhile();
		expect(screen.queryAllByText('Daily backup')).toHaveLength(Platform.OS === 'android' ? 1 : 0);
		expect(namesIn(FOLDER)).toEqual([]);
	});

	if (Platform.OS !== 'android') return;

	test('a chosen folder gets one backup a day, and only those are thinned', async () => {
		const savedByHand = nameOn('2027-01-02');
		phoneFiles.files.set(`${FOLDER}/${savedByHand}`, Buffer.from('{}'));
		await tap('Daily backup');
		const week = dayRange('2027-02-02', '2027-02-08');
		for (const day of ['2027-01-06', '2027-01-20', '2027-02-01', ...week]) await comeBackOn(day);
		const kept = [savedByHand, ...['2027-01-20', ...week].map(nameOn)];
		expect(namesIn(FOLDER)).toEqual(kept);

		await deleteAll();
		await comeBackOn('2027-02-09');
		expect(namesIn(FOLDER)).toEqual(kept);
	});

	test('Today says when daily backups have stopped, until a folder works again', async () => {
		await tap('Daily backup');
		phoneFiles.folders.delete(FOLDER);
		await tap('Today');
		await comeBackOn('2027-01-07');
		expectText(/Daily backups have stopped working.*Last backup: Yesterday/);

		willPickFolder('content://tree/Other');
		await tap('Choose folder');
		await tap('OK');
		expect(namesIn('content://tree/Other')).toEqual([nameOn('2027-01-07')]);
		expect(screen.queryByText(/stopped working/)).toBeNull();
	});
});
