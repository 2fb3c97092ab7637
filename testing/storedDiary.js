// Whole-diary views of whichever store the test runs against.
import { readAnalyses } from '@/storage/analyses';
import { daysUnder, readDays } from '@/storage/days';
import { replaceEntries } from '@/storage/entries';
import { restoreBackup, restoreFile } from '@/storage/restore';
import * as store from '@/storage/store';
import { heal } from './storeFaults';
import { setZone } from './zone';

export async function emptyStore() {
	setZone('Europe/Berlin');
	heal();
	await store.replaceAll({});
}

/** Saves new entries. With `existing`, the first set of fields replaces its own. */
export const saveEntries = (fieldSets, existing) =>
	replaceEntries(existing ? [existing] : [], fieldSets);

/** Resolves to the function that undoes it. */
export const deleteEntry = async (entry) => (await replaceEntries([entry], [])).undo;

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
	const dates = Object.keys(await dumpStore())
		.flatMap((key) => daysUnder(key) ?? [])
		.sort();
	const days = dates.length ? await readDays(dates[0], dates.at(-1)) : [];
	return {
		entries: days.flatMap((day) => [...day.overhang, ...day.entries]),
		dailySteps: days.flatMap((day) => day.steps ?? []),
		analyses: (await readAnalyses()).analyses,
	};
}

export const restoreRows = (tables) =>
	restoreBackup(async () => ({ entries: [], dailySteps: [], analyses: [], ...tables }));

export const restoreText = (text) =>
	restoreFile({ size: text.length, bytes: async () => Buffer.from(text) }, () => {});
