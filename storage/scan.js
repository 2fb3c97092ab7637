import { inSlices } from '@/lib/slices';
import { suffixesIn, listBucketKeys, readBuckets } from './buckets';

const BUCKETS_PER_SLICE = 64;

/** Calls `visit(bucket, suffix)` for every bucket of a kind, oldest first, without holding up the screen. */
export async function scanBuckets(kind, visit, onProgress) {
	await inSlices(
		suffixesIn(await listBucketKeys(), kind),
		BUCKETS_PER_SLICE,
		async (suffixes) => {
			const buckets = await readBuckets(suffixes.map((suffix) => [kind, suffix]));
			buckets.forEach((bucket, index) => visit(bucket, suffixes[index]));
		},
		onProgress,
	);
}
