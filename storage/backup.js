import { BACKUP_SCHEMAS, backupFile } from '@/lib/files/backupFile';
import { choicesIn } from '@/lib/files/choices';
import { locateDamage } from './damage';
import { readSettings } from './settings';
import { checkAllBuckets, identityOf } from './tables';

// An id that is stored twice, as in upper and lower case, would get the file refused.
function latestOfEach(table, rows) {
	const latest = new Map();
	for (const row of rows) {
		const id = identityOf(table, row);
		if (!latest.has(id) || row.updatedAt > latest.get(id).updatedAt) latest.set(id, row);
	}
	return [...latest.values()];
}

/**
 * The whole diary as a backup `file`. A row that a restore would refuse is left out and its days are
 * reported, so that every file written here can be restored. It has every entry up to `madeAt`.
 */
export async function buildBackup(onProgress) {
	const choices = choicesIn(await readSettings());
	const buckets = await checkAllBuckets(onProgress);
	const madeAt = Date.now();
	const rowsOf = (table) =>
		buckets.flatMap((bucket) => (bucket.table === table ? bucket.sound : []));
	const tables = Object.fromEntries(
		Object.keys(BACKUP_SCHEMAS).map((table) => [table, latestOfEach(table, rowsOf(table))]),
	);
	return {
		file: backupFile({ ...tables, choices }, madeAt),
		madeAt,
		entryCount: tables.entries.length,
		...locateDamage(buckets),
	};
}
