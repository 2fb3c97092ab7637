// Makes the phone's store fail. storeFaults.web.js is its twin.
import { disk } from './fakes/mmkv';
import { sqlite } from './fakes/sqlite';

/** After `count` more writes the disk is 'full', or the app is 'killed'. */
export function failAfter(count, fault) {
	disk[fault === 'full' ? 'writesUntilFull' : 'writesUntilKill'] = count;
}

export function heal() {
	Object.assign(disk, { writesUntilFull: Infinity, writesUntilKill: Infinity, isOpen: true });
	sqlite.canOpen = true;
}

/** The files as they are now, for a later rollback. */
export const snapshotFiles = () => ({
	main: new Map(disk.values),
	second: [...sqlite.files].map(([path, file]) => [path, file.export()]),
});

async function putSecond(files) {
	const { Database } = await sqlite.engine;
	for (const file of sqlite.files.values()) file.close();
	sqlite.files = new Map(files.map(([path, bytes]) => [path, new Database(bytes.slice())]));
}

/** Rewrites the second copy's file as `change(bytes)`. */
export const changeSecond = (change) =>
	putSecond(snapshotFiles().second.map(([path, bytes]) => [path, change(bytes)]));

/** What can befall one copy while the app is closed. `spot` is any whole number, and says where. */
export const MISHAPS = {
	'the main copy is emptied': () => disk.values.clear(),
	'the main copy is rolled back': ({ earlier }) => (disk.values = new Map(earlier.main)),
	'the main copy loses keys but not its count'({ spot }) {
		const keys = [...disk.values.keys()].filter((key) => key !== 'writeCount');
		keys.filter((_key, index) => (index + spot) % 2).forEach((key) => disk.values.delete(key));
	},
	'a value in the main copy is cut short'({ spot }) {
		const [key, text] = [...disk.values][spot % disk.values.size];
		disk.values.set(key, text.slice(0, -1));
	},
	'the second copy is lost': () => putSecond([]),
	'the second copy is rolled back': ({ earlier }) => putSecond(earlier.second),
	'the second copy is cut short': ({ spot }) =>
		changeSecond((bytes) => bytes.slice(0, spot % bytes.length)),
	'bytes change in the second copy': ({ spot }) =>
		changeSecond((bytes) => bytes.map((byte, at) => ((at + spot) % 211 ? byte : byte ^ 1))),
};
