import { BACKUP_SCHEMAS, backupFile } from '@/lib/files/backupFile';
import { choicesIn } from '@/lib/files/choices';
import { forEachPaced } from '@/lib/slices';
import { locateDamage } from './damage';
import { readSettings } from './settings';
import { checkAllBuckets, identityOf } from './tables';

// An id that is stored twice, as in upper and lower case, would get the file refused.
async function latestOfEach(table, buckets) {
	const latest = new Map();
	const rows = buckets.flatMap((bucket) => (bucket.table === table ? bucket.sound : []));
	await forEachPaced(rows, (row) => {
		const id = identityOf(table, row);
		if (!latest.has(id) || row.updatedAt > latest.get(id).updatedAt) latest.set(id, row);
	});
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
	const tables = {};
	for (const table of Object.keys(BACKUP_SCHEMAS))
		tables[table] = await latestOfEach(table, buckets);
	return {
		file: await backupFile({ ...tables, choices }, madeAt),
		madeAt,
		entryCount: tables.entries.length,
		...locateDamage(buckets),
	};
}
