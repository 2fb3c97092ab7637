// The importer's way into the store.
import { groupBy, sum } from '@/lib/collections';
import { shiftDay, toIso } from '@/lib/days';
import { idWithOrigin } from '@/lib/files/import/origins';
import { planImport } from '@/lib/files/import/plan';
import { openSheet } from '@/lib/files/import/sheet';
import { forEachPaced, inSlices } from '@/lib/slices';
import { dailyStepsSchema } from '@/schemas/dailySteps';
import { entrySchema } from '@/schemas/entry';
import { editsUntilErased, listSuffixes } from './buckets';
import { ENTRIES } from './entries';
import { newId } from './ids';
import { walkBuckets } from './scan';
import { DAILY_STEPS } from './steps';

const ROWS_PER_WRITE = 1000;
const SHARE_SPENT_READING = 0.2;
const ERASED = 'All data has been deleted since this import began.';

async function readRows(kind, first, last) {
	const suffixes = (await listSuffixes(kind)).filter((suffix) => suffix >= first && suffix <= last);
	const all = [];
	for await (const { rows } of walkBuckets(kind, suffixes)) for (const row of rows) all.push(row);
	return all;
}

// The margin takes in other zones' days, and sleeps and attacks that reach into the range.
const readDiary = async ({ from, to }) => ({
	entries: await readRows(ENTRIES, shiftDay(from, -2), shiftDay(to, 2)),
	dailySteps: await readRows(DAILY_STEPS, from.slice(0, 7), to.slice(0, 7)),
});

/** In one write, calls `change(bucket, own rows)` for each bucket. Resolves to all that they give. */
function editRows(edit, kind, rows, change) {
	const groups = [...groupBy(rows, kind.suffixOf)];
	return edit(
		groups.map(([suffix]) => [kind, suffix]),
		(buckets) => groups.flatMap(([, own], index) => change(buckets[index], own)),
	);
}

const addMissing = (kind) => (bucket, rows) => {
	const taken = new Set(bucket.rows.map(kind.idOf));
	const fresh = rows.filter((row) => !taken.has(kind.idOf(row)));
	bucket.rows = [...bucket.rows, ...fresh];
	return fresh;
};

const removeUnchanged = (kind) => (bucket, rows) => {
	const added = new Map(rows.map((row) => [kind.idOf(row), row]));
	const isUnchanged = (row) =>
		Object.keys(row).every((field) => row[field] === added.get(kind.idOf(row))?.[field]);
	const removed = bucket.rows.filter(isUnchanged);
	bucket.rows = bucket.rows.filter((row) => !isUnchanged(row));
	return removed;
};

/**
 * Opens a picked file for importing, or throws the reason why it cannot be.
 * - `plan(choices, onProgress)` says what importing would do now.
 * - `run(choices, onProgress)` does it, and resolves to its plan. If it stops part-way, the diary is
 *   whole, and running it again adds the rest.
 * - `addedCount()` is how many entries and step counts its runs have added.
 * - `undo(onProgress)` removes those that are still as they were added, and resolves to how many.
 */
export async function openImport(file) {
	let sheet = await openSheet(file);
	let edit;
	// Each is `{ kind, rows }`, from one confirmed write.
	const written = [];

	const plan = (choices, onProgress) =>
		planImport({ sheet, choices, now: Date.now(), readDiary, onProgress });

	async function run(choices, onProgress) {
		edit ??= await editsUntilErased(ERASED);
		// The diary may have changed since the preview.
		const planned = await plan(choices, (done) => onProgress(done * SHARE_SPENT_READING));
		const { entries, steps } = planned.additions;
		const now = toIso(Date.now());
		const toEntry = (fields) =>
			entrySchema.parse({
				id: idWithOrigin(newId(), fields.origin),
				...fields,
				createdAt: now,
				updatedAt: now,
			});
		const toSteps = (day) => dailyStepsSchema.parse({ ...day, source: 'manual', syncedAt: null });

		let doneCount = 0;
		for (const [kind, all, toRow] of [
			[DAILY_STEPS, steps, toSteps],
			[ENTRIES, entries, toEntry],
		]) {
			await inSlices(all, ROWS_PER_WRITE, async (slice) => {
				const rows = [];
				await forEachPaced(slice, (values) => rows.push(toRow(values)));
				written.push({ kind, rows: await editRows(edit, kind, rows, addMissing(kind)) });
				doneCount += slice.length;
				const done = doneCount / (entries.length + steps.length);
				onProgress(SHARE_SPENT_READING + done * (1 - SHARE_SPENT_READING));
			});
		}
		// Undo keeps all of this in memory, and has no use for the file.
		sheet = null;
		return planned;
	}

	let removedCount = 0;
	async function undo(onProgress) {
		const remove = async ([{ kind, rows }]) => {
			const removed = await editRows(edit, kind, rows, removeUnchanged(kind));
			removedCount += removed.length;
		};
		await inSlices(written, 1, remove, onProgress);
		return removedCount;
	}

	return { plan, run, undo, addedCount: () => sum(written.map(({ rows }) => rows.length)) };
}
