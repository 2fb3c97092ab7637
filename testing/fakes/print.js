// expo-print 57. It writes a randomly named file to `Print` in the cache, on Letter unless told.
import { Platform } from 'react-native';
import { Directory, File, Paths, phoneFiles } from './files';

/** The fake PDF's contents are the options that it was made with, as JSON. */
export const printToFileAsync = jest.fn(async ({ width = 612, height = 792, ...options }) => {
	if (phoneFiles.isFull) {
		const code = Platform.OS === 'ios' ? 'ERR_PDF_SAVING' : 'ERR_PDF_WRITE';
		throw Object.assign(new Error('The PDF could not be written'), { code });
	}
	const folder = new Directory(Paths.cache, 'Print');
	folder.create({ idempotent: true });
	const file = new File(folder, `${crypto.randomUUID()}.pdf`);
	file.write(JSON.stringify({ width, height, ...options }));
	return { uri: file.uri, numberOfPages: 1 };
});
