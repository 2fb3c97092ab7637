// The key-value port in a browser. store.js states the contract.
import { deleteDB, openDB } from 'idb';
import { groupBy } from '@/lib/collections';

const NAME = 'symptom-trigger-log';
const TABLE = 'values';
const PUTS_AT_ONCE = 100;
const SHORTEST_RUN = 40;
const LONGEST_RUN = 200;
const RELEASE_ROUNDS = 4;
const RETRIES_MS = [0, 3_000, 60_000];

let opening;
// What an erase on a full disk could not store. Reads see it, and the next update stores it.
let unstored = {};

/** Connects, and makes the database with `firstValues` in it if there is none. */
function connect(firstValues) {
	const forget = () => {
		if (opening === connecting) opening = undefined;
	};
	const connecting = openDB(NAME, 1, {
		upgrade(db, _oldVersion, _newVersion, transaction) {
			const table = db.createObjectStore(TABLE);
			const adding = Object.entries(firstValues).map(async ([key, value]) => table.add(value, key));
			// If these fail, so does the opening.
			Promise.allSettled([...adding, transaction.done]);
		},
		// A tab is erasing the diary, and waits for every connection to close.
		blocking(_oldVersion, _newVersion, event) {
			event.target.close();
			forget();
		},
		terminated: forget,
	});
	connecting.catch(forget);
	opening = connecting;
	return connecting;
}

const database = () => opening ?? connect({});

async function inTransaction(mode, work) {
	const transaction = (await database()).transaction(TABLE, mode, { durability: 'strict' });
	const attempt = work(transaction.store).catch((error) => {
		// A failed request has aborted it already; a thrown error has not.
		if (!transaction.error) transaction.abort();
		throw error;
	});
	const settling = Promise.allSettled([attempt, transaction.done]);
	// A read has nothing to commit, so waiting for its end would only cost another round trip.
	if (mode === 'readonly') return attempt;
	const [worked, committed] = await settling;
	const failure = [worked, committed].find(({ status }) => status === 'rejected');
	if (failure) throw failure.reason;
	return worked.value;
}

/** Asks once for a sorted run of keys, and makes the function that gives the value of each. */
function runReader(table, run) {
	const query = [IDBKeyRange.bound(run[0], run.at(-1)), run.length];
	const finding = Promise.all([table.getAllKeys(...query), table.getAll(...query)]);
	return async (key) => {
		const [keys, values] = await finding;
		const isReached = keys.length < run.length || key <= keys.at(-1);
		return isReached ? values[keys.indexOf(key)] : table.get(key);
	};
}

// A request costs more than the value that it brings, and a long read is mostly of adjacent days.
async function getEach(table, keys) {
	const readers = new Map();
	for (const sorted of groupBy([...keys].sort(), (key) => key[0]).values()) {
		while (sorted.length >= SHORTEST_RUN) {
			const run = sorted.splice(0, LONGEST_RUN);
			const reader = runReader(table, run);
			for (const key of run) readers.set(key, reader);
		}
	}
	const get = async (key) =>
		(await (readers.get(key)?.(key) ?? table.get(key))) ?? unstored[key] ?? null;
	return Promise.all(keys.map(get));
}

// Waiting for a batch lets the screen draw, and unlike a timer it keeps the transaction open.
async function putEach(table, values) {
	const put = async ([key, value]) => (value === null ? table.delete(key) : table.put(value, key));
	const pairs = Object.entries(values);
	while (pairs.length) await Promise.all(pairs.splice(0, PUTS_AT_ONCE).map(put));
}

export const read = (keys) => inTransaction('readonly', (table) => getEach(table, keys));

export const listKeys = () => inTransaction('readonly', async (table) => table.getAllKeys());

// Listing ten years of keys would hold up every other read, and this runs after each save.
export const lastKeys = (prefix, count) =>
	inTransaction('readonly', async (table) => {
		const from = (first) => IDBKeyRange.bound(first, `${prefix}\uffff`);
		const newest = await table.openKeyCursor(from(prefix), 'prev');
		const beyond = await newest?.advance(count);
		return (await table.getAllKeys(from(beyond?.key ?? prefix))).slice(-count);
	});

// Reading inside the transaction is what keeps two tabs from overwriting each other.
export async function update(keys, decide) {
	await inTransaction('readwrite', async (table) => {
		for (const [key, value] of Object.entries(unstored)) {
			if ((await table.count(key)) === 0) await table.put(value, key);
		}
		await putEach(table, decide(await getEach(table, keys)));
	});
	unstored = {};
}

// Chromium is still reading a database's old files as it deletes it, and so leaves them on the disk
// until it deletes another after that reading has ended. The first such deletion often comes too soon.
async function releaseOldFiles() {
	const name = `${NAME}-scratch`;
	for (let round = 0; round < RELEASE_ROUNDS; round++) {
		(await openDB(name)).close();
		await deleteDB(name);
	}
}

// Emptying the table would need free space, and would leave the text in the browser's files.
// `onBlocked` is called if it has to wait for a tab that keeps its connection, such as a frozen one.
export async function replaceAll(values, onBlocked) {
	unstored = {};
	const deleting = deleteDB(NAME, { blocked: onBlocked });
	// Asked for at once, so that no other tab gets in between and finds a diary without `values`.
	const remaking = connect(values).catch(() => (unstored = values));
	await Promise.all([deleting, remaking]);
	await releaseOldFiles().catch(() => {});
	// The browser takes a while to count the freed space.
	if (unstored === values) {
		for (const wait of RETRIES_MS) setTimeout(() => update([], () => ({})).catch(() => {}), wait);
	}
}

/** IndexedDB has a write on the disk before it confirms it, so a browser keeps one copy. */
export const mendCopies = async () => ({ recoveredKeys: [], isSecondCopyMended: false });
