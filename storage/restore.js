import { groupBy, unique } from '@/lib/collections';
import { mergeAnalysis, mergeEntry, mergeSteps } from '@/lib/files/merge';
import { inSlices } from '@/lib/slices';
import { ANALYSES, withoutPending } from './analyses';
import { editBuckets } from './buckets';
import { ENTRIES } from './entries';
import { scanBuckets } from './scan';
import { DAILY_STEPS } from './steps';

const ROWS_PER_WRITE = 2000;

/** Merges rows in one atomic write. `suffixById` maps each id on the device to the suffix it is under. */
function mergeSlice(kind, restoredRows, merge, suffixById) {
	const storedSuffixOf = (row) => suffixById.get(kind.idOf(row)) ?? kind.suffixOf(row);
	const suffixes = unique(restoredRows.flatMap((row) => [storedSuffixOf(row), kind.suffixOf(row)]));

	function mergeRow(buckets, restored) {
		const id = kind.idOf(restored);
		const current = buckets.get(storedSuffixOf(restored));
		const own = current.rows.find((row) => kind.idOf(row) === id);
		// It was moved or deleted while the restore ran, and that change is the later one.
		if (!own && suffixById.has(id)) return 'kept';

		const outcome = own ? merge(own, restored) : 'added';
		if (outcome === 'added' || outcome === 'updated') {
			current.rows = current.rows.filter((row) => row !== own);
			buckets.get(kind.suffixOf(restored)).rows.push(restored);
			suffixById.set(id, kind.suffixOf(restored));
		}
		return outcome;
	}

	return editBuckets(
		suffixes.map((suffix) => [kind, suffix]),
		(list) => {
			const buckets = new Map(suffixes.map((suffix, index) => [suffix, list[index]]));
			return restoredRows.map((restored) => mergeRow(buckets, restored));
		},
		{ newGeneration: true },
	);
}

/**
 * Merges a checked backup into the diary and never deletes. If it stops part-way, the diary is whole
 * and running it again finishes the job. Resolves to how many rows had each outcome.
 */
export async function restoreBackup({ entries, dailySteps, analyses }, onProgress) {
	const counts = { added: 0, updated: 0, kept: 0, keptManual: 0 };
	const tables = [
		[DAILY_STEPS, dailySteps, mergeSteps],
		[ANALYSES, analyses.map(withoutPending), mergeAnalysis],
		[ENTRIES, entries, mergeEntry, onProgress],
	];
	for (const [kind, rows, merge, report] of tables) {
		const suffixById = new Map();
		await scanBuckets(kind, (bucket, suffix) =>
			bucket.rows.forEach((row) => suffixById.set(kind.idOf(row), suffix)),
		);
		// In bucket order, each write touches few buckets however the file was arranged.
		const sorted = [...groupBy(rows, kind.suffixOf)]
			.sort(([a], [b]) => (a < b ? -1 : 1))
			.flatMap(([, own]) => own);
		const write = async (slice) => {
			for (const outcome of await mergeSlice(kind, slice, merge, suffixById)) counts[outcome]++;
		};
		await inSlices(sorted, ROWS_PER_WRITE, write, report);
	}
	return counts;
}
