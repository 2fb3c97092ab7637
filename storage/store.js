// The key-value port on a phone. store.web.js is its twin, and both keep one contract:
//   read(keys)               the string or null under each key
//   listKeys()               every key in use
//   lastKeys(prefix, count)  the last keys that start with `prefix`, in sorted order
//   update(keys, decide)     reads the keys, then stores all or none of `decide(values)`: an object
//                            of new values, where null removes a key
//   replaceAll(values)       leaves only these values, and no trace of the others
import { MMKVLoader } from 'react-native-mmkv-storage';

const JOURNAL = 'journal';
const FILLER = ' '.repeat(64 * 1024);

let instance;
const mmkv = () =>
	(instance ??= new MMKVLoader().withInstanceID('diary').disableIndexing().initialize());

function get(key) {
	const value = mmkv().getString(key);
	if (value === undefined) throw new Error('The store is not open');
	return value;
}

// MMKV reports success even when the write failed, so only reading back confirms it.
function put(key, value) {
	if (value === null) mmkv().removeItem(key);
	else mmkv().setString(key, value);
	if (get(key) !== value) throw new Error('The store refused a write');
}

const readJournal = () => JSON.parse(get(JOURNAL) ?? '{}');

function applyJournal() {
	const writes = Object.entries(readJournal());
	for (const [key, value] of writes) put(key, value);
	if (writes.length) put(JOURNAL, null);
}

// A journal left by a kill or a full disk holds confirmed writes, so reads see it first.
function readThroughJournal(keys) {
	const journal = readJournal();
	return keys.map((key) => (key in journal ? journal[key] : get(key)));
}

export const read = async (keys) => readThroughJournal(keys);

export async function listKeys() {
	const stored = await mmkv().indexer.getKeys();
	const journal = readJournal();
	const keys = new Set([...stored, ...Object.keys(journal)]);
	return [...keys].filter((key) => key !== JOURNAL && journal[key] !== null);
}

export const lastKeys = async (prefix, count) =>
	(await listKeys())
		.filter((key) => key.startsWith(prefix))
		.sort()
		.slice(-count);

export async function update(keys, decide) {
	applyJournal();
	const writes = decide(readThroughJournal(keys));
	const pairs = Object.entries(writes);
	if (pairs.length === 0) return;
	if (pairs.length === 1) return put(...pairs[0]);

	put(JOURNAL, JSON.stringify(writes));
	try {
		applyJournal();
	} catch {
		// The change is safe in the journal, and the next update applies it or fails.
	}
}

export async function replaceAll(values) {
	// Cleared text stays in the file's first pages until something is written over it.
	mmkv().clearStore();
	mmkv().setString(JOURNAL, `{}${FILLER}`);
	mmkv().clearStore();
	await update([], () => values);
}
