import { inSlices } from '@/lib/slices';
import { labelsIn, listShelfKeys, readShelves } from './shelves';

const SHELVES_PER_SLICE = 64;

/** Calls `visit(shelf, label)` for every shelf of a kind, oldest first, without holding up the screen. */
export async function scanShelves(kind, visit, onProgress) {
	await inSlices(
		labelsIn(await listShelfKeys(), kind),
		SHELVES_PER_SLICE,
		async (labels) => {
			const shelves = await readShelves(labels.map((label) => [kind, label]));
			shelves.forEach((shelf, index) => visit(shelf, labels[index]));
		},
		onProgress,
	);
}
