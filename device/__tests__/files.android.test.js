import { LIMITS } from '@/constants/limits';
import { File, phoneFiles, resetPhoneFiles } from '@/testing/fakes/files';
import { pickFile } from '../files';

const DOWNLOAD = 'content://downloads/document/msf:1000001234';

function willPick(bytes) {
	resetPhoneFiles();
	phoneFiles.files.set(DOWNLOAD, bytes);
	phoneFiles.willPick = DOWNLOAD;
}

test('a file can be read although there is no room to learn its name', async () => {
	willPick(Buffer.from('date,pain'));
	phoneFiles.isFull = true;
	const file = await pickFile();
	expect(file.name).toBe('Your file');
	expect(await file.bytes()).toHaveLength(9);
});

test('a file that is too large to use is not copied first', async () => {
	willPick(Buffer.alloc(LIMITS.backupMegabytes * 1_000_000 + 1));
	const copy = jest.spyOn(File.prototype, 'copy');
	await pickFile();
	expect(copy).not.toHaveBeenCalled();
});
