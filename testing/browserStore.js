// Puts a diary straight into a browser's store, or reads it back, in the stored format.
import { DEFAULT_SETTINGS } from '../constants/settings.js';
import { groupBy } from '../lib/collections.js';

const buckets = (rows, keyOf) =>
	[...groupBy(rows, keyOf)].map(([key, own]) => [key, JSON.stringify(own)]);

/** Runs in the page: stores `pairs`, then gives back the whole store if `wantsAll`. */
async function visitStore([pairs, wantsAll]) {
	const done = (request, event = 'onsuccess') =>
		new Promise((resolve, reject) => {
			request[event] = () => resolve(request.result);
			request.onerror = () => reject(request.error);
		});
	const opening = indexedDB.open('symptom-trigger-log', 1);
	opening.onupgradeneeded = () => opening.result.createObjectStore('values');
	const database = await done(opening);
	const transaction = database.transaction('values', 'readwrite');
	const table = transaction.objectStore('values');
	for (const [key, value] of JSON.parse(pairs)) table.put(value, key);
	const [keys, values] = wantsAll ? [table.getAllKeys(), table.getAll()] : [];
	await done(transaction, 'oncomplete');
	database.close();
	return keys?.result.map((key, index) => [key, values.result[index]]);
}

/** Stores an onboarded diary before the app is opened. `raw` holds values to store as they are. */
export async function seedStore(page, { entries = [], dailySteps = [], settings, raw } = {}) {
	const pairs = [
		['meta', JSON.stringify({ version: 1, generation: 0 })],
		['settings:device', JSON.stringify([{ ...DEFAULT_SETTINGS, onboarded: true, ...settings }])],
		...buckets(entries, (entry) => `entries:${entry.occurredAt.slice(0, 10)}`),
		...buckets(dailySteps, (row) => `steps:${row.date.slice(0, 7)}`),
		...Object.entries(raw ?? {}),
	];
	await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
	await page.goto('/blank');
	await page.unroute('**/blank');
	await page.evaluate(visitStore, [JSON.stringify(pairs), false]);
}

export const readStore = async (page) =>
	Object.fromEntries(await page.evaluate(visitStore, ['[]', true]));

/** Every stored row of one kind: 'entries', 'steps', 'analyses' or 'settings'. */
export const readRows = async (page, kind) =>
	Object.entries(await readStore(page))
		.filter(([key]) => key.startsWith(`${kind}:`))
		.flatMap(([, text]) => JSON.parse(text));
