// expo-print 57. It writes a randomly named file to `Print` in the cache, on Letter unless told.
import { Directory, File, Paths } from './files';

/** The fake PDF's contents are the options that it was made with, as JSON. */
export async function printToFileAsync({ width = 612, height = 792, ...options }) {
	const folder = new Directory(Paths.cache, 'Print');
	folder.create({ idempotent: true });
	const file = new File(folder, `${crypto.randomUUID()}.pdf`);
	file.write(JSON.stringify({ width, height, ...options }));
	return { uri: file.uri, numberOfPages: 1 };
}
