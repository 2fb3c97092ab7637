// The whole diary as the lists of a backup, checked as strictly as a restore would check them.
import { BACKUP_SCHEMAS } from '@/lib/files/backupFile';
import { ANALYSES } from './analyses';
import { listSuffixes, suffixesIn } from './buckets';
import { onStoreChange } from './changes';
import { ENTRIES } from './entries';
import { walkBuckets } from './scan';
import { DAILY_STEPS } from './steps';

export const KIND_OF_TABLE = { dailySteps: DAILY_STEPS, analyses: ANALYSES, entries: ENTRIES };

/** Equal for the same row wherever it is kept. A stored id may be in upper case. */
export const identityOf = (table, row) => String(KIND_OF_TABLE[table].idOf(row)).toLowerCase();

function checkBucket(table, { suffix, rows, unreadable }) {
	const checked = { table, suffix, sound: [], damaged: [...unreadable] };
	for (const row of rows) {
		const { data } = BACKUP_SCHEMAS[table].safeParse(row);
		if (data) checked.sound.push(data);
		else checked.damaged.push(row);
	}
	return checked;
}

// Buckets written meanwhile are read again, or an entry that was moved would be missed or doubled.
async function checkTable(table, onProgress) {
	const kind = KIND_OF_TABLE[table];
	const checked = new Map();
	let changes = [null];
	const stopListening = onStoreChange((keys) => changes.push(keys));
	try {
		while (changes.length) {
			const keys = changes.flat();
			changes = [];
			if (keys.includes(null)) checked.clear();
			const suffixes = keys.includes(null) ? await listSuffixes(kind) : suffixesIn(keys, kind);
			for await (const bucket of walkBuckets(kind, suffixes, { onProgress })) {
				checked.set(bucket.suffix, checkBucket(table, bucket));
			}
		}
	} finally {
		stopListening();
	}
	return [...checked.values()];
}

/** Every bucket as `{ table, suffix, sound, damaged }`, where the last two are lists of rows. */
export async function checkAllBuckets(onProgress) {
	const tables = [];
	for (const table of Object.keys(KIND_OF_TABLE)) {
		tables.push(await checkTable(table, table === 'entries' ? onProgress : undefined));
	}
	return tables.flat();
}
