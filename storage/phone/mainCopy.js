// The diary in MMKV. It is quick, but it never syncs to disk and loses data without a word.
import { MMKVLoader } from 'react-native-mmkv-storage';

const INSTANCE = 'diary';
const JOURNAL = 'journal';
const EMPTY_JOURNAL = '{}';
// The library keeps a marker under the instance's name, and on iOS a list of keys for each type.
const BOOKKEEPING = [JOURNAL, INSTANCE, 'stringIndex', 'boolIndex'];
const FILLER = ' '.repeat(64 * 1024);

let instance;
const mmkv = () =>
	(instance ??= new MMKVLoader().withInstanceID(INSTANCE).disableIndexing().initialize());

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

function readJournal() {
	const text = get(JOURNAL);
	try {
		return { ...JSON.parse(text) };
	} catch {
		// The second copy has whatever a damaged journal held.
		return {};
	}
}

function applyJournal() {
	const writes = Object.entries(readJournal());
	for (const [key, value] of writes) put(key, value);
	// The key stays, because on iOS adding or removing one rewrites the list of them all.
	if (writes.length) put(JOURNAL, EMPTY_JOURNAL);
}

// A journal left by a kill or a full disk holds confirmed writes, so reads see it first.
export function read(keys) {
	const journal = readJournal();
	return keys.map((key) => (key in journal ? journal[key] : get(key)));
}

export async function listKeys() {
	const journal = readJournal();
	const keys = new Set([...(await mmkv().indexer.getKeys()), ...Object.keys(journal)]);
	return [...keys].filter((key) => !BOOKKEEPING.includes(key) && journal[key] !== null);
}

/** Stores all or none of `values`, where null removes a key. */
export function write(values) {
	applyJournal();
	put(JOURNAL, JSON.stringify(values));
	try {
		applyJournal();
	} catch {
		// The change is safe in the journal, and the next write applies it or fails.
	}
}

export function erase() {
	// Cleared text stays in the file's first pages until something is written over it.
	mmkv().clearStore();
	mmkv().setString(JOURNAL, `${EMPTY_JOURNAL}${FILLER}`);
	mmkv().clearStore();
}
