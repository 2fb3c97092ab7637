// What the diary should hold, kept in two plain Maps, beside the calls that change the real one.
import { isDeepStrictEqual } from 'node:util';
import * as fc from 'fast-check';
import { HOUR } from '@/constants/time';
import { shiftDay, utcDayOf } from '@/lib/days';
import { fieldsAt, importedSteps, manualSteps } from '@/testing/entries';
import { deleteEntry, restoreText, saveEntries } from '@/testing/storedDiary';
import { heal } from '@/testing/storeFaults';
import { setZone, UNUSUAL_ZONES } from '@/testing/zone';
import { buildBackup } from '../backup';
import { findEntry } from '../entries';
import { importSteps, saveManualSteps } from '../steps';

export const newModel = () => ({ entries: new Map(), steps: new Map(), undos: [], backup: null });

// Few days, across a month's end and a clock change, so that actions keep meeting on one key.
const anyFields = fc
	.tuple(fc.nat(120), fc.constantFrom('Tea', 'Café', '水'))
	.map(([hours, name]) => fieldsAt(Date.UTC(2026, 2, 28) + hours * HOUR, 'drink', { name }));
const anyDate = fc.nat(3).map((days) => shiftDay('2026-03-30', days));
const anyCount = fc.integer({ min: 1, max: 5 });

const put = (table, key, row) => (row ? table.set(key, row) : table.delete(key));

/** One of the entries, opened from the store as the editor opens it. */
async function entryAt({ entries }, index) {
	const entry = [...entries.values()][index % entries.size];
	return entry && findEntry(entry.id, utcDayOf(entry.occurredAt));
}

/** Applies `[key, row]` changes to a table, and remembers what their Undo should do. */
function record(model, table, changes, undo) {
	const swaps = changes.map(([key, after]) => ({ key, before: table.get(key), after }));
	for (const { key, after } of swaps) put(table, key, after);
	if (undo) model.undos.push({ table, swaps, undo });
}

async function save(model, fieldSets, existing) {
	const { entries, undo } = await saveEntries(fieldSets, existing);
	const changes = entries.map((entry, index) => [
		existing?.id ?? entry.id,
		{ ...entry, ...fieldSets[index] },
	]);
	record(model, model.entries, changes, undo);
}

const action = (inputs, run) => ({ inputs, run });

/** Each changes the model only once the store has confirmed its write. */
export const ACTIONS = {
	create: action([fc.array(anyFields, { minLength: 1, maxLength: 3 })], save),

	edit: action([fc.nat(), fc.string()], async (model, index, note) => {
		const entry = await entryAt(model, index);
		if (entry) await save(model, [{ note }], entry);
	}),

	move: action([fc.nat(), anyFields], async (model, index, fields) =>
		save(model, [fields], await entryAt(model, index)),
	),

	remove: action([fc.nat()], async (model, index) => {
		const entry = await entryAt(model, index);
		if (entry) record(model, model.entries, [[entry.id]], await deleteEntry(entry));
	}),

	undo: action([fc.nat(2)], async (model, stepsBack) => {
		const [offer] = model.undos.splice(-1 - stepsBack, 1);
		if (!offer) return;
		const { table, swaps, undo } = offer;
		if (swaps.some(({ key, after }) => !isDeepStrictEqual(table.get(key), after))) {
			heal();
			return expect(undo()).rejects.toThrow("Can't undo");
		}
		await undo();
		for (const { key, before } of swaps) put(table, key, before);
	}),

	typeSteps: action([anyDate, anyCount], async (model, date, count) => {
		const undo = await saveManualSteps(date, count);
		record(model, model.steps, [[date, manualSteps(date, count)]], undo);
	}),

	sync: action([fc.uniqueArray(anyDate), anyCount], async ({ steps }, dates, count) => {
		await importSteps(
			dates.map((date) => ({ date, count })),
			'granted',
		);
		for (const date of dates) {
			const own = steps.get(date);
			if (own?.source === 'manual' || own?.count === count) continue;
			steps.set(date, importedSteps(date, count, new Date().toISOString()));
		}
	}),

	saveBackup: action([], async (model) => {
		const { text } = (await buildBackup()).file;
		model.backup = { text, entries: new Map(model.entries), steps: new Map(model.steps) };
	}),

	restore: action([], async (model) => {
		const { backup, entries, steps } = model;
		if (!backup) return;
		// One that is cut short is run again, as its message asks.
		await restoreText(backup.text).catch(() => {
			heal();
			return restoreText(backup.text);
		});
		model.undos = [];
		for (const [id, entry] of backup.entries) {
			if (!(entries.get(id)?.updatedAt >= entry.updatedAt)) entries.set(id, entry);
		}
		for (const [date, row] of backup.steps) {
			const own = steps.get(date);
			const isBetter =
				row.source === 'manual' || (row.syncedAt > own?.syncedAt && row.count !== own.count);
			if (!own || (own.source !== 'manual' && isBetter)) steps.set(date, row);
		}
	}),

	travel: action([fc.constantFrom(...UNUSUAL_ZONES)], async (_model, zone) => setZone(zone)),
};
