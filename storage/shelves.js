// A shelf is one stored key that holds a JSON array of rows. A kind of shelf is
// `{ name, isRow }`, and its keys are `name:label`, such as `entries:2027-01-05`.
import { DiaryError } from '@/lib/errors';
import { announceChange } from './changes';
import * as store from './store';

const FORMAT_VERSION = 1;
const META = 'meta';

export const shelfKey = (kind, label) => `${kind.name}:${label}`;

export const isShelfOf = (kind) => (key) => key.startsWith(shelfKey(kind, ''));

/** The sorted labels of one kind of shelf among `keys`. */
export function labelsIn(keys, kind) {
	const own = keys.filter(isShelfOf(kind));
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
function openMeta(text) {
	const meta = { version: FORMAT_VERSION, generation: 0, ...parseOrNull(text) };
	if (meta.version > FORMAT_VERSION) {
		throw new DiaryError(
			'This diary was saved by a newer version of the app. Update the app to open it. Nothing has been changed.',
		);
	}
	return meta;
}

// Whatever cannot be read is kept as a row of its own, and is carried through every rewrite.
function openShelf(kind, text) {
	const parsed = text === null ? [] : parseOrNull(text);
	const shelf = { rows: [], unreadable: [] };
	for (const row of Array.isArray(parsed) ? parsed : [{ unreadable: text }]) {
		(row && kind.isRow(row) ? shelf.rows : shelf.unreadable).push(row);
	}
	return shelf;
}

const closeShelf = ({ rows, unreadable }) =>
	rows.length + unreadable.length ? JSON.stringify([...unreadable, ...rows]) : null;

const keysOf = (places) => places.map(([kind, label]) => shelfKey(kind, label));

/** Reads `[kind, label]` places at one moment. Each gives `{ rows, unreadable }`. */
export async function readShelves(places) {
	const [meta, ...texts] = await store.read([META, ...keysOf(places)]);
	openMeta(meta);
	return places.map(([kind], index) => openShelf(kind, texts[index]));
}

/**
 * Rewrites places atomically. `edit(shelves, generation)` replaces the `rows` of those it changes,
 * or throws to change nothing. Resolves to its result once the write is confirmed.
 */
export async function editShelves(places, edit, { newGeneration = false } = {}) {
	const keys = keysOf(places);
	const writes = {};
	let result;
	await store.update([META, ...keys], ([metaText, ...texts]) => {
		const meta = openMeta(metaText);
		const shelves = places.map(([kind], index) => openShelf(kind, texts[index]));
		const before = shelves.map(closeShelf);
		result = edit(shelves, meta.generation);
		shelves.map(closeShelf).forEach((text, index) => {
			if (text !== before[index]) writes[keys[index]] = text;
		});
		if (Object.keys(writes).length === 0) return {};

		const nextMeta = JSON.stringify({ ...meta, generation: meta.generation + +newGeneration });
		return nextMeta === metaText ? writes : { ...writes, [META]: nextMeta };
	});
	if (Object.keys(writes).length) announceChange(newGeneration ? null : Object.keys(writes));
	return result;
}

/** Erases every shelf, damaged ones too, and leaves one place holding `rows`. */
export async function eraseShelves([kind, label], rows) {
	const meta = openMeta((await store.read([META]))[0]);
	await store.replaceAll({
		[META]: JSON.stringify({ ...meta, generation: meta.generation + 1 }),
		[shelfKey(kind, label)]: JSON.stringify(rows),
	});
	announceChange(null);
}

export const lastLabels = async (kind, count) =>
	labelsIn(await store.lastKeys(shelfKey(kind, ''), count), kind);

export const listShelfKeys = store.listKeys;
