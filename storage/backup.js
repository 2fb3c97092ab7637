import { unique } from '@/lib/collections';
import { dayRange } from '@/lib/days';
import { BACKUP_SCHEMAS, backupFile } from '@/lib/files/backupFile';
import { ANALYSES } from './analyses';
import { bucketKey } from './buckets';
import { daysUnder } from './days';
import { ENTRIES } from './entries';
import { scanBuckets } from './scan';
import { DAILY_STEPS } from './steps';

const KINDS = { entries: ENTRIES, dailySteps: DAILY_STEPS, analyses: ANALYSES };

/**
 * The whole diary as a backup `file`. A row that a restore would refuse is left out and its days are
 * reported, so that every file written here can be restored.
 */
export async function buildBackup(onProgress) {
	const tables = {};
	const damagedKeys = [];
	for (const [table, kind] of Object.entries(KINDS)) {
		tables[table] = [];
		const take = ({ rows, unreadable }, suffix) => {
			const valid = rows.flatMap((row) => BACKUP_SCHEMAS[table].safeParse(row).data ?? []);
			tables[table].push(...valid);
			if (unreadable.length || valid.length < rows.length)
				damagedKeys.push(bucketKey(kind, suffix));
		};
		await scanBuckets(kind, take, kind === ENTRIES ? onProgress : undefined);
	}
	const ranges = damagedKeys.map(daysUnder);
	return {
		file: backupFile(tables, Date.now()),
		entryCount: tables.entries.length,
		damagedDays: unique(ranges.filter(Boolean).flatMap((range) => dayRange(...range))).sort(),
		hasDamagedAnalyses: ranges.includes(null),
	};
}
