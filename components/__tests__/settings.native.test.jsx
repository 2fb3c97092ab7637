import { screen } from 'expo-router/testing-library';
import { DEFAULT_SETTINGS } from '@/constants/settings';
import { clockOf } from '@/lib/days';
import { readSettings } from '@/storage/settings';
import { fieldsAt } from '@/testing/entries';
import { phoneFiles } from '@/testing/fakes/files';
import { disk } from '@/testing/fakes/mmkv';
import { notifications } from '@/testing/fakes/notifee';
import { launch, pick, resetPhone, tap, type } from '@/testing/phoneApp';
import { readDiary, saveEntries } from '@/testing/storedDiary';

const reminderClocks = () =>
	new Set([...notifications.scheduled.values()].map(({ trigger }) => clockOf(trigger.timestamp)));

async function deleteAll(word = 'DELETE') {
	await tap('Delete all data');
	await type('Type DELETE to confirm', word);
	await tap('Delete everything');
}

beforeEach(async () => {
	await resetPhone();
	await saveEntries([
		fieldsAt('2027-01-05T08:00', 'drink', { name: 'Coffee', note: 'hot, black' }),
	]);
	await launch('/settings');
});

test('the reminder is set, moved with the picker, and turned off', async () => {
	await tap('Daily reminder');
	await pick('Reminder time', '07:45');
	expect(reminderClocks()).toEqual(new Set(['07:45']));
	await tap('Daily reminder');
	expect(reminderClocks()).toEqual(new Set());
});

test('refused notifications are explained, with the way out', async () => {
	notifications.willAllow = false;
	await tap('Daily reminder');
	expect(screen.getByText(/Notifications are turned off/)).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
});

test('an export of a picked range reaches the share sheet', async () => {
	await tap('Export');
	await pick('From', '2027-01-01');
	await tap('Export CSV');
	const [{ uri, bytes }] = phoneFiles.shared;
	expect(uri).toMatch(/\/symptom-log-20270101-20270105\.csv$/);
	expect(bytes.toString()).toMatch(/^\ufeffdate,.*\r\n2027-01-05,08:00,drink,Coffee,+"hot, black"/);
	expect(screen.getByText(/^Offered .*csv, with 1 row, for sharing/)).toBeOnTheScreen();
	expect((await readSettings()).lastExportAt).not.toBeNull();
});

test('deleting all data needs the word', async () => {
	await deleteAll('delet');
	expect((await readDiary()).entries).toHaveLength(1);
});

test('deleting all data cancels the reminder and leaves no file or text behind', async () => {
	await tap('Daily reminder');
	await tap('Export');
	await tap('Export CSV');
	await tap('Back');
	expect([notifications.scheduled.size, phoneFiles.files.size]).not.toContain(0);

	await deleteAll();
	expect([notifications.scheduled.size, phoneFiles.files.size]).toEqual([0, 0]);
	expect(disk.file).not.toContain('Coffee');
	expect(await readSettings()).toEqual({ ...DEFAULT_SETTINGS, onboarded: true });
	await tap('Timeline');
	expect(screen.getByText('Your history will appear here.')).toBeOnTheScreen();
});
