// Stored data that cannot be read, or that a backup has to leave out.
import { unique } from '@/lib/collections';
import { dayRange } from '@/lib/days';
import { damageFile } from '@/lib/files/damageFile';
import { bucketKey, editBuckets } from './buckets';
import { daysUnder } from './days';
import { checkAllBuckets, KIND_OF_TABLE } from './tables';

const addressOf = ({ table, suffix }) => [KIND_OF_TABLE[table], suffix];
const keyOf = (bucket) => bucketKey(...addressOf(bucket));
const isDamaged = ({ damaged }) => damaged.length > 0;

/** `{ damagedDays, hasDamagedSteps, hasDamagedAnalyses }` for the result of `checkAllBuckets`. */
export function locateDamage(allBuckets) {
	const damagedIn = (table) =>
		allBuckets.filter((bucket) => bucket.table === table && isDamaged(bucket));
	const ranges = damagedIn('entries').map(keyOf).map(daysUnder).filter(Boolean);
	return {
		damagedDays: unique(ranges.flatMap((range) => dayRange(...range))).sort(),
		hasDamagedSteps: damagedIn('dailySteps').length > 0,
		hasDamagedAnalyses: damagedIn('analyses').length > 0,
	};
}

/** Where the diary is damaged and the `file` that holds all of that text, or null if it is sound. */
export async function findDamage() {
	const buckets = (await checkAllBuckets()).filter(isDamaged);
	if (buckets.length === 0) return null;
	const pieces = buckets.map((bucket) => ({ key: keyOf(bucket), rows: bucket.damaged }));
	return { buckets, file: damageFile(pieces, Date.now()), ...locateDamage(buckets) };
}

/** Removes what `findDamage` found. Anything that has changed since is not in its file, and stays. */
export const discardDamage = ({ buckets: found }) =>
	editBuckets(found.map(addressOf), (buckets) => {
		buckets.forEach((bucket, index) => {
			const saved = new Set(found[index].damaged.map((row) => JSON.stringify(row)));
			const stays = (row) => !saved.has(JSON.stringify(row));
			bucket.rows = bucket.rows.filter(stays);
			bucket.unreadable = bucket.unreadable.filter(stays);
		});
	});
