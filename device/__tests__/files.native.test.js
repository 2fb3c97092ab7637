import { phoneFiles, resetPhoneFiles } from '@/testing/fakes/files';
import { clearCachedFiles, pickFile, shareTextFile } from '../files';

const CSV = { name: 'log.csv', mimeType: 'text/csv', text: '\uFEFFname\r\n頭痛 ☕\r\n' };
const BACKUP = 'content://downloads/backup.json';

beforeEach(() => {
	resetPhoneFiles();
	phoneFiles.files.set(BACKUP, Buffer.from('{"é":1}'));
});

test('shares the text as UTF-8 under its name, byte-order mark included', async () => {
	await shareTextFile({ ...CSV, text: 'an earlier export of the same range' });
	await shareTextFile(CSV);
	expect(phoneFiles.shared[1]).toEqual({
		uri: expect.stringMatching(/\/log\.csv$/),
		mimeType: 'text/csv',
		bytes: Buffer.from(CSV.text),
	});
});

test('shares nothing when the file cannot be written', async () => {
	phoneFiles.isFull = true;
	await expect(shareTextFile(CSV)).rejects.toThrow('has free space');
	expect(phoneFiles.shared).toEqual([]);
});

test('a picked file gives its size and its bytes, each time', async () => {
	phoneFiles.willPick = BACKUP;
	await pickFile();
	const file = await pickFile();
	expect(file.size).toBe(8);
	expect(Buffer.from(await file.bytes()).toString()).toBe('{"é":1}');
});

test('a cancelled pick gives null', async () => {
	expect(await pickFile()).toBeNull();
});

test('clearing removes exports and picked copies, and never the user’s own file', async () => {
	await clearCachedFiles();
	phoneFiles.willPick = BACKUP;
	await pickFile();
	await shareTextFile(CSV);
	expect(phoneFiles.files.has(phoneFiles.shared[0].uri)).toBe(true);

	await clearCachedFiles();
	expect([...phoneFiles.files.keys()]).toEqual([BACKUP]);
});
