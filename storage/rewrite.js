import { unique } from '@/lib/collections';
import { DiaryError } from '@/lib/errors';
import { editTexts, readTexts } from './buckets';
import { onStoreChange } from './changes';
import { walk } from './scan';

/**
 * Rewrites any number of keys, all or none, and lets the screen draw meanwhile. The new texts are
 * prepared in slices, and the one write at the end prepares again only those that have changed.
 *
 * `prepare(key, text)` gives `{ text }` with whatever else it wants back, or null to leave the key.
 * It is also asked about each key that is written to meanwhile. Resolves to those `changes` by key,
 * and the `generation`. A restore or erase, meanwhile or since `generation`, refuses with `conflict`.
 */
export async function rewriteKeys(listKeys, prepare, { conflict, generation }) {
	const touched = [];
	const stopWatching = onStoreChange((keys) => touched.push(keys));
	const prepared = new Map();
	const read = async ({ slice }) => ({ slice, texts: await readTexts(slice) });
	try {
		for await (const { slice, texts } of walk(await listKeys(), read)) {
			texts.forEach((text, index) => {
				const change = prepare(slice[index], text);
				if (change) prepared.set(slice[index], { text, change });
			});
		}
	} finally {
		stopWatching();
	}
	if (touched.includes(null)) throw new DiaryError(conflict);

	const keys = unique([...prepared.keys(), ...touched.flat()]);
	const changes = new Map();
	const generationSeen = await editTexts(keys, (texts, current) => {
		if (current !== (generation ?? current)) throw new DiaryError(conflict);
		keys.forEach((key, index) => {
			const known = prepared.get(key);
			const change = known?.text === texts[index] ? known.change : prepare(key, texts[index]);
			if (change) changes.set(key, change);
		});
		return Object.fromEntries([...changes].map(([key, { text }]) => [key, text]));
	});
	return { changes, generation: generationSeen };
}
