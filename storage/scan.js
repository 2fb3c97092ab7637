// The one way to go over a long stretch of the diary without holding up the screen.
import { yieldToScreen } from '@/lib/slices';
import { listSuffixes, readBuckets } from './buckets';

const FIRST_SLICE = 6;
const LARGEST_SLICE = 96;

/**
 * Gives `{ slice, progress }` over `stops`, and lets the screen draw in between. Slices start small,
 * so that first results come at once. There is always a last one, with a `progress` of 1.
 */
export async function* walk(stops, signal) {
	for (let passed = 0, size = FIRST_SLICE; ; size = Math.min(size * 2, LARGEST_SLICE)) {
		const slice = stops.slice(passed, passed + size);
		passed += size;
		const isLast = passed >= stops.length;
		yield { slice, progress: isLast ? 1 : passed / stops.length };
		if (isLast) return;
		await yieldToScreen();
		if (signal?.aborted) throw new Error('The walk was cancelled');
	}
}

/** Walks a kind's buckets under `suffixes`. Each is `{ suffix, rows, unreadable }`. */
export async function* walkBuckets(kind, suffixes, { signal, onProgress } = {}) {
	for await (const { slice, progress } of walk(suffixes, signal)) {
		const buckets = await readBuckets(slice.map((suffix) => [kind, suffix]));
		yield* buckets.map((bucket, index) => ({ ...bucket, suffix: slice[index] }));
		onProgress?.(progress);
	}
}

/** Calls `visit(bucket, suffix)` for every bucket of a kind, oldest first. */
export async function scanBuckets(kind, visit, onProgress) {
	for await (const bucket of walkBuckets(kind, await listSuffixes(kind), { onProgress })) {
		visit(bucket, bucket.suffix);
	}
}
