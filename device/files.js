import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { LIMITS } from '@/constants/limits';
import { DiaryError, WriteError } from '@/lib/errors';

const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
const UNNAMED = 'Your file';

/** On iOS the right to write to a picked folder ends when the app closes. */
export const KEEPS_FOLDER_ACCESS = Platform.OS === 'android';

export const HAS_SHARE_SHEET = true;

// Every copy of the diary outside the store is in this folder, so that one delete removes them all.
const copies = () => new Directory(Paths.cache, 'diary-files');

function fileAmongCopies(name) {
	const folder = copies();
	folder.create({ idempotent: true });
	return new File(folder, name);
}

/** Opens the share sheet. It resolves the same whether the user shares or cancels. */
export async function shareTextFile({ name, mimeType, text }) {
	const file = fileAmongCopies(name);
	// As bytes, so that no string conversion on the way can drop a byte-order mark.
	const bytes = new TextEncoder().encode(text);
	try {
		await file.write(bytes);
	} catch (error) {
		throw new WriteError(error);
	}
	await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Shares a file that another package wrote, moving it among the copies so that it is cleared too. */
export async function shareFileAt(uri, { name, mimeType }) {
	const file = fileAmongCopies(name);
	await new File(uri).move(file, { overwrite: true });
	await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

// Android puts the drive before the name, as in "primary:Backups". A whole drive has nothing after it.
const folderName = ({ name }) => name.split(':').findLast(Boolean);

// `file.name` is the end of the address, which in Android's Downloads or a cloud drive is only an id.
// The library gives the real name to a copy, and has no other way to tell it.
async function nameOfCopy(file) {
	if (file.size > LIMITS.backupMegabytes * 1_000_000) return UNNAMED;
	const folder = new Directory(copies(), 'named');
	folder.create({ idempotent: true, intermediates: true });
	try {
		await file.copy(folder);
		return folder.list()[0].name;
	} finally {
		folder.delete();
	}
}

function nullIfCancelled(cause) {
	if (CANCELLED.includes(cause.code)) return null;
	throw new DiaryError('The file picker failed. Try again, or choose another place in it.', {
		cause,
	});
}

/** Resolves to `{ name, size, bytes() }`, or null on cancel. */
export async function pickFile() {
	// No filter by type: apps that a backup passes through often label it as something else.
	// Given an options object instead, the library would report any error as a cancel.
	const file = await File.pickFileAsync(undefined, '*/*').catch(nullIfCancelled);
	if (!file) return null;

	const name = Platform.OS === 'ios' ? file.name : await nameOfCopy(file).catch(() => UNNAMED);
	// iOS hands over a copy of its own making. Android hands over the user's file, which must stay.
	if (Platform.OS === 'ios') await file.move(fileAmongCopies('picked'), { overwrite: true });
	return { name, size: file.size, bytes: () => file.bytes() };
}

/** Resolves to the `{ uri, name }` of a folder to save in, or null on cancel. */
export async function pickFolder() {
	const folder = await Directory.pickDirectoryAsync().catch(nullIfCancelled);
	return folder && { uri: folder.uri, name: folderName(folder) };
}

/** Removes a file that `saveTextFile` made. Resolves to whether it is gone. */
export async function deleteSavedFile(uri) {
	try {
		const file = new File(uri);
		if (file.exists) file.delete();
		return true;
	} catch {
		return false;
	}
}

// Android finds a free name by itself, in the same form.
function freeName(folder, name) {
	let free = name;
	for (let copy = 1; Platform.OS === 'ios' && new File(folder, free).exists; copy++) {
		free = name.replace(/(?=\.\w+$)/, ` (${copy})`);
	}
	return free;
}

/**
 * Writes a new file in a picked folder, replacing none, and resolves to `{ uri, isReadBack }` only
 * once it reads back whole. A file that does not is removed, so that nobody relies on it.
 */
export async function saveTextFile({ uri }, { name, mimeType, text }) {
	let file;
	try {
		const folder = new Directory(uri);
		file = folder.createFile(freeName(folder, name), mimeType);
		await file.write(text);
		if ((await file.text()) !== text) throw new Error('The file did not read back as written');
		return { uri: file.uri, isReadBack: true };
	} catch (cause) {
		if (file) await deleteSavedFile(file.uri);
		throw new DiaryError(
			"Couldn't save in that folder. Check that it is still there and has free space, or choose another.",
			{ cause },
		);
	}
}

/** Call it at launch, not after sharing: the receiving app may read its file later. */
export async function clearCachedFiles() {
	// A print that is cut short leaves its file in expo-print's own folder.
	for (const folder of [copies(), new Directory(Paths.cache, 'Print')]) {
		if (folder.exists) folder.delete();
	}
}
