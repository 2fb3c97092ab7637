// Behaves as react-native-mmkv-storage 12 does, including the ways in which it misleads.
const FIRST_PAGE = 4096;

class Killed extends Error {}

// Kept on the global object so that it outlives `jest.resetModules()`, as a file outlives the app.
export const disk = (globalThis.mmkvDisk ??= {
	values: new Map(),
	// MMKV only appends, and clearing truncates the file to its first page without zeroing it.
	file: '',
	cursor: 0,
	isOpen: true,
	writesUntilFull: Infinity,
	writesUntilKill: Infinity,
});

/** Counts a change to any file on the disk, which a killed app no longer makes. */
export function checkAlive() {
	if (disk.writesUntilKill-- <= 0) throw new Killed('The app was killed');
}

export const hasRoom = () => disk.writesUntilFull-- > 0;

function write(action) {
	checkAlive();
	if (hasRoom()) action();
	return true;
}

function append(text) {
	disk.file = disk.file.slice(0, disk.cursor) + text + disk.file.slice(disk.cursor + text.length);
	disk.cursor += text.length;
}

const instance = {
	getString: (key) => (disk.isOpen ? (disk.values.get(key) ?? null) : undefined),
	setString: (key, value) =>
		write(() => {
			disk.values.set(key, value);
			append(key + value);
		}),
	removeItem: (key) => write(() => disk.values.delete(key)),
	clearStore() {
		checkAlive();
		disk.values.clear();
		Object.assign(disk, { file: disk.file.slice(0, FIRST_PAGE), cursor: 0 });
		return true;
	},
	indexer: {
		getKeys: async () =>
			disk.isOpen ? ['diary', 'boolIndex', 'stringIndex', ...disk.values.keys()] : undefined,
	},
};

export class MMKVLoader {
	withInstanceID = () => this;
	disableIndexing = () => this;
	initialize = () => instance;
}
