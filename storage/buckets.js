// A bucket is one stored key that holds a JSON array of rows. A kind of bucket is
// `{ name, isRow }`, and its keys are `name:suffix`, such as `entries:2027-01-05`.
import { DiaryError, WriteError } from '@/lib/errors';
import { announceChange } from './changes';
import * as store from './store';

const FORMAT_VERSION = 1;
const META = 'meta';

export const bucketKey = (kind, suffix) => `${kind.name}:${suffix}`;

export const isBucketOf = (kind) => (key) => key.startsWith(bucketKey(kind, ''));

/** The sorted suffixes of one kind of bucket among `keys`. */
export function suffixesIn(keys, kind) {
	const own = keys.filter(isBucketOf(kind));
	return own.map((key) => key.slice(kind.name.length + 1)).sort();
}

function parseOrNull(text) {
	try {
		return JSON.parse(text);
	} catch {
		return null;
	}
}

// `generation` grows when the diary is restored or erased, which outdates every pending Undo.
// `erasedIn` is the generation that the last erase began.
function openMeta(text) {
	const meta = { version: FORMAT_VERSION, generation: 0, ...parseOrNull(text) };
	if (meta.version > FORMAT_VERSION) {
		throw new DiaryError(
			'This diary was saved by a newer version of the app. Update the app to open it. Nothing has been changed.',
		);
	}
	return Number.isInteger(meta.generation) ? meta : { ...meta, generation: 0 };
}

// Whatever cannot be read is kept as a row of its own, and is carried through every rewrite.
export function openBucket(kind, text) {
	const parsed = text === null ? [] : parseOrNull(text);
	const bucket = { rows: [], unreadable: [] };
	for (const row of Array.isArray(parsed) ? parsed : [{ unreadable: text }]) {
		(row && kind.isRow(row) ? bucket.rows : bucket.unreadable).push(row);
	}
	return bucket;
}

export const closeBucket = ({ rows, unreadable }) =>
	rows.length + unreadable.length ? JSON.stringify([...unreadable, ...rows]) : null;

const keysOf = (addresses) => addresses.map(([kind, suffix]) => bucketKey(kind, suffix));

/** The stored text, or null, under each key at one moment. */
export async function readTexts(keys) {
	const [meta, ...texts] = await store.read([META, ...keys]);
	openMeta(meta);
	return texts;
}

/** Reads `[kind, suffix]` addresses at one moment. Each gives `{ rows, unreadable }`. */
export async function readBuckets(addresses) {
	const texts = await readTexts(keysOf(addresses));
	return addresses.map(([kind], index) => openBucket(kind, texts[index]));
}

// What `decide` throws is a refusal or a bug. Only the store's own failure is a failed write.
async function updateStore(keys, decide) {
	let isDeciding = false;
	try {
		await store.update(keys, (values) => {
			isDeciding = true;
			const writes = decide(values);
			isDeciding = false;
			return writes;
		});
	} catch (error) {
		throw isDeciding ? error : new WriteError(error);
	}
}

/**
 * Rewrites keys atomically. `decide(texts, generation)` gives the new text, or null, by key, or
 * throws to change nothing. Resolves to the generation that it saw, once the write is confirmed.
 */
export async function editTexts(keys, decide, { newGeneration = false, checkMeta } = {}) {
	let changedKeys, generation;
	await updateStore([META, ...keys], ([metaText, ...texts]) => {
		const meta = openMeta(metaText);
		checkMeta?.(meta);
		const writes = decide(texts, meta.generation);
		generation = meta.generation;
		changedKeys = Object.keys(writes);
		if (changedKeys.length === 0) return {};

		const nextMeta = JSON.stringify({ ...meta, generation: generation + +newGeneration });
		return nextMeta === metaText ? writes : { ...writes, [META]: nextMeta };
	});
	if (changedKeys.length) announceChange(newGeneration ? null : changedKeys);
	return generation;
}

/**
 * Rewrites addresses atomically. `edit(buckets, generation)` replaces the `rows` of those it changes,
 * or throws to change nothing. Resolves to its result once the write is confirmed.
 */
export async function editBuckets(addresses, edit, options) {
	const keys = keysOf(addresses);
	let result;
	function decide(texts, generation) {
		const buckets = addresses.map(([kind], index) => openBucket(kind, texts[index]));
		const before = buckets.map(closeBucket);
		result = edit(buckets, generation);
		const after = buckets.map((bucket, index) => [keys[index], closeBucket(bucket)]);
		return Object.fromEntries(after.filter(([, text], index) => text !== before[index]));
	}
	await editTexts(keys, decide, options);
	return result;
}

const readMeta = async () => openMeta((await store.read([META]))[0]);

/**
 * An `editBuckets` for a job of many writes. Once the diary has been erased, in any tab, it refuses
 * with `stoppedMessage`, so that the job puts nothing into a diary that was meant to be empty.
 */
export async function editsUntilErased(stoppedMessage) {
	const { erasedIn } = await readMeta();
	function checkMeta(meta) {
		if (meta.erasedIn !== erasedIn) throw new DiaryError(stoppedMessage);
	}
	return (addresses, edit, options) => editBuckets(addresses, edit, { ...options, checkMeta });
}

/** Erases every bucket, damaged ones too, and leaves one bucket holding `rows`. */
export async function eraseBuckets([kind, suffix], rows, onBlocked) {
	const meta = await readMeta();
	const generation = meta.generation + 1;
	const values = {
		[META]: JSON.stringify({ ...meta, generation, erasedIn: generation }),
		[bucketKey(kind, suffix)]: JSON.stringify(rows),
	};
	await store.replaceAll(values, onBlocked);
	announceChange(null);
}

export const listSuffixes = async (kind) => suffixesIn(await store.listKeys(), kind);

export const lastSuffixes = async (kind, count) =>
	suffixesIn(await store.lastKeys(bucketKey(kind, ''), count), kind);

export const listBucketKeys = store.listKeys;
