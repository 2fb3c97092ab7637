import { unique } from '@/lib/collections';
import { toIso } from '@/lib/days';
import { inTimeOrder, revised } from '@/lib/diary/entries';
import { isReadableEntry } from '@/lib/diary/readableEntry';
import { entrySchema } from '@/schemas/entry';
import { lastSuffixes, listSuffixes, readBuckets } from './buckets';
import { newId } from './ids';
import { walkBuckets } from './scan';
import { swapRows } from './undoable';

// One bucket per UTC day, so a change of time zone rewrites nothing.
export const ENTRIES = {
	name: 'entries',
	suffixOf: (entry) => entry.occurredAt.slice(0, 10),
	idOf: (entry) => entry.id,
	isRow: isReadableEntry,
};

function checked(entry) {
	entrySchema.parse(entry);
	return entry;
}

/**
 * Puts sets of fields in the place of `stored` entries, all or none. They pair up in order: a set left
 * over becomes a new entry, and an entry left over is deleted. Resolves to `{ entries, undo }`;
 * `undo` is null if nothing changed.
 */
export async function replaceEntries(stored, fieldSets) {
	const now = Date.now();
	const entries = fieldSets.map((fields, index) =>
		checked(
			stored[index]
				? revised(stored[index], fields, now)
				: { id: newId(), ...fields, createdAt: toIso(now), updatedAt: toIso(now) },
		),
	);
	const changes = [
		...entries.map((after, index) => ({ before: stored[index] ?? null, after })),
		...stored.slice(entries.length).map((before) => ({ before, after: null })),
	].filter(({ before, after }) => before !== after);
	return { entries, undo: changes.length ? await swapRows(ENTRIES, changes) : null };
}

export async function findEntry(id, utcDay) {
	const [{ rows }] = await readBuckets([[ENTRIES, utcDay]]);
	return rows.find((entry) => entry.id === id) ?? null;
}

/** The entries of the last `dayCount` UTC days that have any, however long ago, oldest first. */
export async function readLatestEntries(dayCount) {
	const suffixes = await lastSuffixes(ENTRIES, dayCount);
	const buckets = await readBuckets(suffixes.map((suffix) => [ENTRIES, suffix]));
	return buckets.flatMap(({ rows }) => rows).sort(inTimeOrder);
}

/** The latest entry of each name before a UTC day, oldest first. */
export async function readNamesBefore(utcDay, signal) {
	const suffixes = (await listSuffixes(ENTRIES)).filter((suffix) => suffix < utcDay);
	const latest = new Map();
	for await (const { rows } of walkBuckets(ENTRIES, suffixes, { signal })) {
		for (const entry of rows.sort(inTimeOrder))
			latest.set(`${entry.category} ${entry.name}`, entry);
	}
	return [...latest.values()].sort(inTimeOrder);
}

export const readLoggedYears = async () =>
	unique((await listSuffixes(ENTRIES)).map((suffix) => Number(suffix.slice(0, 4))));
