import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { WriteError } from '@/lib/errors';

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

/** Resolves to `{ name, size, bytes() }` with nothing read yet, or null on cancel. */
export async function pickFile() {
	// No filter by type: apps that a backup passes through often label it as something else.
	const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
	if (canceled) return null;

	const { name } = file;
	// iOS hands over a copy of its own making. Android hands over the user's file, which must stay.
	if (Platform.OS === 'ios') await file.move(fileAmongCopies('picked'), { overwrite: true });
	return { name, size: file.size, bytes: () => file.bytes() };
}

/** Call it at launch, not after sharing: the receiving app may read its file later. */
export async function clearCachedFiles() {
	// A print that is cut short leaves its file in expo-print's own folder.
	for (const folder of [copies(), new Directory(Paths.cache, 'Print')]) {
		if (folder.exists) folder.delete();
	}
}
