import { groupBy, unique } from '@/lib/collections';
import { BACKUP_SCHEMAS, readBackupFile } from '@/lib/files/backupFile';
import { mergeChoices } from '@/lib/files/choices';
import { MERGE_RULES } from '@/lib/files/merge';
import { inSlices } from '@/lib/slices';
import { withoutPending } from './analyses';
import { editsUntilErased } from './buckets';
import { scanBuckets } from './scan';
import { changeSettingsIn, SETTINGS_BUCKET } from './settings';
import { identityOf, KIND_OF_TABLE } from './tables';

const ROWS_PER_WRITE = 2000;
const SHARE_SPENT_CHECKING = 0.3;
const STOPPED = 'The restore stopped, because all data was deleted while it ran.';

/** Adds `valueOf(row)` by id. An unreadable row may still have one, but a readable row comes first. */
function indexRows(index, table, { rows, unreadable }, valueOf) {
	for (const row of rows) index.set(identityOf(table, row), valueOf(row));
	for (const row of unreadable) {
		const hasId = row && typeof KIND_OF_TABLE[table].idOf(row) === 'string';
		if (hasId && !index.has(identityOf(table, row)))
			index.set(identityOf(table, row), valueOf(row));
	}
}

function outcomeOf(table, own, restored) {
	if (!own) return 'added';
	if (Object.keys(restored).every((field) => own[field] === restored[field])) return 'kept';
	const { data: sound } = BACKUP_SCHEMAS[table].safeParse(own);
	return sound ? MERGE_RULES[table](sound, restored) : 'updated';
}

/** Merges rows in one atomic `edit`. `suffixById` says where each row on the device was found. */
function mergeSlice(edit, table, restoredRows, suffixById) {
	const kind = KIND_OF_TABLE[table];
	const storedSuffixOf = (row) => suffixById.get(identityOf(table, row)) ?? kind.suffixOf(row);
	const suffixes = unique(restoredRows.flatMap((row) => [storedSuffixOf(row), kind.suffixOf(row)]));

	function mergeRow(buckets, ownById, restored) {
		const id = identityOf(table, restored);
		const { row: own, bucket } = ownById.get(id) ?? {};
		// It was moved or deleted while the restore ran, and that change is the later one.
		if (!own && suffixById.has(id)) return 'kept';

		const outcome = outcomeOf(table, own, restored);
		if (outcome === 'updated') {
			bucket.rows = bucket.rows.filter((row) => row !== own);
			bucket.unreadable = bucket.unreadable.filter((row) => row !== own);
		}
		if (outcome === 'added' || outcome === 'updated') {
			buckets.get(kind.suffixOf(restored)).rows.push(restored);
		}
		return outcome;
	}

	function mergeAll(list) {
		const buckets = new Map(suffixes.map((suffix, index) => [suffix, list[index]]));
		const ownById = new Map();
		for (const bucket of list) indexRows(ownById, table, bucket, (row) => ({ row, bucket }));
		return restoredRows.map((restored) => mergeRow(buckets, ownById, restored));
	}

	const addresses = suffixes.map((suffix) => [kind, suffix]);
	return edit(addresses, mergeAll, { newGeneration: true });
}

async function mergeTable(edit, table, rows, onProgress) {
	const kind = KIND_OF_TABLE[table];
	const suffixById = new Map();
	await scanBuckets(kind, (bucket, suffix) => indexRows(suffixById, table, bucket, () => suffix));
	// In bucket order, each write touches few buckets however the file was arranged.
	const sorted = [...groupBy(rows, kind.suffixOf)]
		.sort(([a], [b]) => (a < b ? -1 : 1))
		.flatMap(([, own]) => own);
	const outcomes = [];
	const write = async (slice) => outcomes.push(await mergeSlice(edit, table, slice, suffixById));
	await inSlices(sorted, ROWS_PER_WRITE, write, onProgress);
	return outcomes.flat();
}

/**
 * Merges the checked backup that `readBackup()` resolves to, and never deletes. If it stops part-way,
 * the diary is whole and running it again finishes the job. An erase stops it, even one that comes
 * while the file is being read. Resolves to how many rows had each outcome.
 */
export async function restoreBackup(readBackup, onProgress) {
	const edit = await editsUntilErased(STOPPED);
	const { entries, dailySteps, analyses, choices } = await readBackup();
	const outcomes = [
		await mergeTable(edit, 'dailySteps', dailySteps),
		await mergeTable(edit, 'analyses', analyses.map(withoutPending)),
		await mergeTable(edit, 'entries', entries, onProgress),
	];
	if (choices) {
		await edit([SETTINGS_BUCKET], ([bucket]) =>
			changeSettingsIn(bucket, (own) => mergeChoices(own, choices)),
		);
	}
	const counts = { added: 0, updated: 0, kept: 0, keptManual: 0 };
	for (const outcome of outcomes.flat()) counts[outcome]++;
	return counts;
}

/** Checks a picked file, and then restores it. */
export const restoreFile = (file, onProgress) =>
	restoreBackup(
		() => readBackupFile(file, (done) => onProgress(done * SHARE_SPENT_CHECKING)),
		(done) => onProgress(SHARE_SPENT_CHECKING + done * (1 - SHARE_SPENT_CHECKING)),
	);
