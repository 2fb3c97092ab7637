import { namesIn, phoneFiles, resetPhoneFiles, willPickFolder } from '@/testing/fakes/files';
import { clearCachedFiles, pickFile, pickFolder, saveTextFile, shareTextFile } from '../files';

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

test('a file whose address is only an id has the name that the user knows', async () => {
	phoneFiles.willPick = BACKUP;
	expect(await pickFile()).toMatchObject({ name: 'backup.json' });

	const download = 'content://downloads/document/msf:1000001234';
	phoneFiles.files.set(download, Buffer.from('date,pain'));
	phoneFiles.shownNames.set(download, 'migraines.csv');
	phoneFiles.willPick = download;
	expect(await pickFile()).toMatchObject({ name: 'migraines.csv' });
});

test.each([pickFile, pickFolder])(
	'for %p a cancel gives null, and an error does not',
	async (pick) => {
		expect(await pick()).toBeNull();
		phoneFiles.willPick = new Error('No activity found');
		await expect(pick()).rejects.toThrow('The file picker failed');
	},
);

describe('saving in a folder', () => {
	const FOLDER = 'content://tree/primary:Backups';
	const save = async (text) =>
		saveTextFile(await pickFolder(), { name: 'diary.json', mimeType: 'application/json', text });

	beforeEach(() => willPickFolder(FOLDER));

	test('names the folder as the user knows it', async () => {
		expect(await pickFolder()).toEqual({ uri: FOLDER, name: 'Backups' });
		willPickFolder('content://tree/1A2B-3C4D:');
		expect(await pickFolder()).toMatchObject({ name: '1A2B-3C4D' });
	});

	test('never replaces a file', async () => {
		const saved = [await save('first'), await save('second'), await save('thïrd')];
		expect(saved.map(({ uri }) => `${phoneFiles.files.get(uri)}`)).toEqual([
			'first',
			'second',
			'thïrd',
		]);
		expect(namesIn(FOLDER)).toEqual(['diary (1).json', 'diary (2).json', 'diary.json']);
	});

	test.each(['isFull', 'cutsWritesShort'])('that %s fails and leaves no file', async (fault) => {
		phoneFiles[fault] = true;
		await expect(save('text')).rejects.toThrow("Couldn't save in that folder");
		expect(namesIn(FOLDER)).toEqual([]);
	});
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
