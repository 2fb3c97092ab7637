// The one way to go over a long stretch of the diary without holding up the screen.
import { yieldToScreen } from '@/lib/slices';
import { listSuffixes, readBuckets } from './buckets';

const FIRST_SLICE = 6;
const LARGEST_SLICE = 96;

/** Slices start small, so that first results come at once. The last has a `progress` of 1. */
function slicesOf(stops) {
	const slices = [];
	for (let passed = 0, size = FIRST_SLICE; ; size = Math.min(size * 2, LARGEST_SLICE)) {
		const slice = stops.slice(passed, (passed += size));
		if (passed >= stops.length) return [...slices, { slice, progress: 1 }];
		slices.push({ slice, progress: passed / stops.length });
	}
}

/**
 * Gives what `read({ slice, progress })` resolves to for each slice of `stops`, of which there is at
 * least one, and lets the screen draw in between. Once a walk has proved long, the store reads each
 * slice while the one before is being used.
 */
export async function* walk(stops, read, signal) {
	const slices = slicesOf(stops);
	let ahead;
	for (const [index, step] of slices.entries()) {
		if (index > 0) await yieldToScreen();
		if (signal?.aborted) throw new Error('The walk was cancelled');
		const [current, next] = [ahead ?? read(step), slices[index + 1]];
		ahead = next && step.slice.length === LARGEST_SLICE ? read(next) : null;
		// A failure is thrown when its turn comes.
		ahead?.catch(() => {});
		yield await current;
	}
}

/** Walks a kind's buckets under `suffixes`. Each is `{ suffix, rows, unreadable }`. */
export async function* walkBuckets(kind, suffixes, { signal, onProgress } = {}) {
	async function read({ slice, progress }) {
		const buckets = await readBuckets(slice.map((suffix) => [kind, suffix]));
		return { progress, buckets: buckets.map((bucket, at) => ({ ...bucket, suffix: slice[at] })) };
	}
	for await (const { buckets, progress } of walk(suffixes, read, signal)) {
		yield* buckets;
		onProgress?.(progress);
	}
}

/** Calls `visit(bucket, suffix)` for every bucket of a kind, oldest first. */
export async function scanBuckets(kind, visit, onProgress) {
	for await (const bucket of walkBuckets(kind, await listSuffixes(kind), { onProgress })) {
		visit(bucket, bucket.suffix);
	}
}
