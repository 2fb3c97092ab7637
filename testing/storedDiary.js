// Whole-diary views of whichever store the test runs against.
import { EARLIEST_DAY, LATEST_DAY } from '@/constants/time';
import { readBackupFile } from '@/lib/files/backupFile';
import { readAnalyses } from '@/storage/analyses';
import { readDays } from '@/storage/days';
import { restoreBackup } from '@/storage/restore';
import * as store from '@/storage/store';
import { heal } from './storeFaults';
import { setZone } from './zone';

export async function emptyStore() {
	setZone('Europe/Berlin');
	heal();
	await store.replaceAll({});
}

export const putRaw = (values) => store.update([], () => values);

export async function dumpStore() {
	const keys = (await store.listKeys()).sort();
	const values = await store.read(keys);
	return Object.fromEntries(
		keys.map((key, index) => [key, values[index]]).filter(([, value]) => value !== null),
	);
}

/** Every row that the screens can reach, under the names that a backup uses. */
export async function readDiary() {
	const days = await readDays(EARLIEST_DAY, LATEST_DAY);
	return {
		entries: days.flatMap((day) => day.entries),
		dailySteps: days.flatMap((day) => day.steps ?? []),
		analyses: (await readAnalyses()).analyses,
	};
}

export const restoreRows = (tables) =>
	restoreBackup({ entries: [], dailySteps: [], analyses: [], ...tables });

export const restoreText = async (text) =>
	restoreBackup(await readBackupFile({ size: text.length, bytes: async () => Buffer.from(text) }));
