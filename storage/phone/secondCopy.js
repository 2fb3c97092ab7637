// The diary in SQLite, which has a write on the disk before it confirms it. A row is
// `{ key, text, checksum }`. A removed key keeps a row with null text, so that it stays removed.
import { str as crc32 } from 'crc-32';
import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { inSlices } from '@/lib/slices';

const ROWS_PER_SLICE = 32;
const NAME = 'second-copy.db';
// On iOS the default, Documents/SQLite, goes to iCloud. MMKV's folder is marked to stay out.
const FOLDER =
	process.env.EXPO_OS === 'ios'
		? [...defaultDatabaseDirectory.split('/').slice(0, -2), 'Library', 'mmkv'].join('/')
		: defaultDatabaseDirectory;

// Without `fullfsync`, iOS confirms a write that is still in the drive's cache.
const SETUP = `
	PRAGMA journal_mode = WAL;
	PRAGMA synchronous = FULL;
	PRAGMA fullfsync = ON;
	PRAGMA secure_delete = ON;
	CREATE TABLE IF NOT EXISTS texts (key TEXT PRIMARY KEY, text TEXT, checksum INTEGER);`;
const AMONG_KEYS = 'key IN (SELECT value FROM json_each(?))';

// SQLite's own words, since the library garbles the error's number on Android.
const DAMAGE =
	/malformed|not a database|unsupported file format|readonly|no such (table|column)|has no column/;

async function open(lockingMode) {
	const database = await openDatabaseAsync(NAME, {}, FOLDER);
	try {
		await database.execAsync(`PRAGMA locking_mode = ${lockingMode};${SETUP}`);
		return database;
	} catch (error) {
		await database.closeAsync();
		throw error;
	}
}

let connection = null;
// Normal locking needs a shared-memory file, for which a full disk has no room. Exclusive locking
// needs none, but would shut out the next connection if a reload left this one open.
const connected = async () => (connection ??= await open('NORMAL').catch(() => open('EXCLUSIVE')));

const select = async (query, ...lists) =>
	(await connected()).getAllAsync(
		query,
		lists.map((list) => JSON.stringify(list)),
	);
const keysIn = (rows) => rows.map(({ key }) => String(key));
const checksumOf = (key, text) => crc32(`${key}=${text}`);

/** Whether an error says that the file is broken, and not just out of reach or out of space. */
export const isDamage = (error) => DAMAGE.test(error.message);

/** SQLite does not notice a changed byte inside a value. */
export const isSound = ({ key, text, checksum }) => checksum === checksumOf(key, text);

/** Throws if the file's structure is damaged, which could hide rows without any error. */
export async function checkStructure() {
	const [{ integrity_check: result }] = await select('PRAGMA integrity_check(1)');
	if (result !== 'ok') throw new Error('The database is malformed');
}

/** A Map from each of these keys that has a row to that row. */
export async function read(keys) {
	const rows = await select(`SELECT key, text, checksum FROM texts WHERE ${AMONG_KEYS}`, keys);
	return new Map(rows.map((row) => [row.key, row]));
}

/** Every key that has a row, removed ones too. */
export const listKeys = async () => keysIn(await select('SELECT key FROM texts'));

export const withoutRemoved = async (keys) =>
	keysIn(await select(`SELECT key FROM texts WHERE ${AMONG_KEYS} AND text IS NOT NULL`, keys));

/** Stores all or none of `values`, in one statement. */
export async function write(values) {
	const rows = [];
	await inSlices(Object.entries(values), ROWS_PER_SLICE, (slice) => {
		rows.push(...slice.map(([key, text]) => JSON.stringify([key, text, checksumOf(key, text)])));
	});
	const database = await connected();
	await database.runAsync(
		`INSERT OR REPLACE INTO texts (key, text, checksum)
		SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
		[`[${rows.join()}]`],
	);
}

/** Deletes the file, which needs no free space and works however damaged it is. */
export async function erase() {
	const closing = connection;
	connection = null;
	await closing?.closeAsync();
	await deleteDatabaseAsync(NAME, FOLDER).catch((error) => {
		if (!/not found/.test(error.message)) throw error;
	});
}
