import { groupBy, unique } from '@/lib/collections';
import { mergeAnalysis, mergeEntry, mergeSteps } from '@/lib/merge';
import { inSlices } from '@/lib/slices';
import { ANALYSES, withoutPending } from './analyses';
import { ENTRIES } from './entries';
import { scanShelves } from './scan';
import { editShelves } from './shelves';
import { DAILY_STEPS } from './steps';

const ROWS_PER_WRITE = 2000;

/** Merges rows in one atomic write. `homes` maps each id on the device to the label it is under. */
function mergeSlice(kind, restoredRows, merge, homes) {
	const homeOf = (row) => homes.get(kind.idOf(row)) ?? kind.labelOf(row);
	const labels = unique(restoredRows.flatMap((row) => [homeOf(row), kind.labelOf(row)]));

	function mergeRow(shelves, restored) {
		const id = kind.idOf(restored);
		const home = shelves.get(homeOf(restored));
		const own = home.rows.find((row) => kind.idOf(row) === id);
		// It was moved or deleted while the restore ran, and that change is the later one.
		if (!own && homes.has(id)) return 'kept';

		const outcome = own ? merge(own, restored) : 'added';
		if (outcome === 'added' || outcome === 'updated') {
			home.rows = home.rows.filter((row) => row !== own);
			shelves.get(kind.labelOf(restored)).rows.push(restored);
			homes.set(id, kind.labelOf(restored));
		}
		return outcome;
	}

	return editShelves(
		labels.map((label) => [kind, label]),
		(list) => {
			const shelves = new Map(labels.map((label, index) => [label, list[index]]));
			return restoredRows.map((restored) => mergeRow(shelves, restored));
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
		const homes = new Map();
		await scanShelves(kind, (shelf, label) =>
			shelf.rows.forEach((row) => homes.set(kind.idOf(row), label)),
		);
		// In shelf order, each write touches few shelves however the file was arranged.
		const sorted = [...groupBy(rows, kind.labelOf)]
			.sort(([a], [b]) => (a < b ? -1 : 1))
			.flatMap(([, own]) => own);
		const write = async (slice) => {
			for (const outcome of await mergeSlice(kind, slice, merge, homes)) counts[outcome]++;
		};
		await inSlices(sorted, ROWS_PER_WRITE, write, report);
	}
	return counts;
}
