// The key-value port in a browser. store.js states the contract.
import { openDB } from 'idb';

const TABLE = 'values';

let opening;
function database() {
	opening ??= openDB('symptom-trigger-log', 1, {
		upgrade: (db) => db.createObjectStore(TABLE),
		terminated: () => (opening = undefined),
	}).catch((error) => {
		opening = undefined;
		throw error;
	});
	return opening;
}

async function inTransaction(mode, work) {
	const transaction = (await database()).transaction(TABLE, mode, { durability: 'strict' });
	const attempt = work(transaction.store).catch((error) => {
		// A failed request has aborted it already; a thrown error has not.
		if (!transaction.error) transaction.abort();
		throw error;
	});
	const [worked, committed] = await Promise.allSettled([attempt, transaction.done]);
	const failure = [worked, committed].find(({ status }) => status === 'rejected');
	if (failure) throw failure.reason;
	return worked.value;
}

const getEach = (table, keys) =>
	Promise.all(keys.map(async (key) => (await table.get(key)) ?? null));

const putEach = (table, values) =>
	Promise.all(
		Object.entries(values).map(async ([key, value]) =>
			value === null ? table.delete(key) : table.put(value, key),
		),
	);

export const read = (keys) => inTransaction('readonly', (table) => getEach(table, keys));

export const listKeys = () => inTransaction('readonly', async (table) => table.getAllKeys());

// Listing ten years of keys would hold up every other read, and this runs after each save.
export const lastKeys = (prefix, count) =>
	inTransaction('readonly', async (table) => {
		const keys = [];
		let cursor = await table.openKeyCursor(IDBKeyRange.bound(prefix, `${prefix}\uffff`), 'prev');
		for (; cursor && keys.length < count; cursor = await cursor.continue())
			keys.unshift(cursor.key);
		return keys;
	});

// Reading inside the transaction is what keeps two tabs from overwriting each other.
export const update = (keys, decide) =>
	inTransaction('readwrite', async (table) => {
		await putEach(table, decide(await getEach(table, keys)));
	});

export const replaceAll = (values) =>
	inTransaction('readwrite', async (table) => {
		await table.clear();
		await putEach(table, values);
	});
