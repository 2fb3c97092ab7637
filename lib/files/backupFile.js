import { LIMITS } from '../../constants/limits.js';
import { analysisSchema } from '../../schemas/analysis.js';
import { dailyStepsSchema } from '../../schemas/dailySteps.js';
import { entrySchema } from '../../schemas/entry.js';
import { dayOf, toIso } from '../days.js';
import { DiaryError } from '../errors.js';
import { checkedSettings } from '../settings.js';
import { inSlices } from '../slices.js';
import { choicesIn } from './choices.js';
import { decodeText } from './decodeText.js';
import { describeRowFault } from './rowFaults.js';

const APP = 'symptom-trigger-log';
const VERSION = 1;
const LARGEST_BYTES = LIMITS.backupMegabytes * 1_000_000;
const ROWS_PER_SLICE = 1000;

export const BACKUP_SCHEMAS = {
	entries: entrySchema,
	dailySteps: dailyStepsSchema,
	analyses: analysisSchema,
};

const MOST_BYTES_IN_A_UNIT = 3;
const isTooLarge = (text) =>
	text.length * MOST_BYTES_IN_A_UNIT > LARGEST_BYTES &&
	new TextEncoder().encode(text).length > LARGEST_BYTES;

/** The file for `{ entries, dailySteps, analyses, choices }`. */
export async function backupFile({ entries, ...others }, now) {
	// One call for all the entries would hold up the screen.
	const inside = (value) => JSON.stringify(value).slice(1, -1);
	const slices = [];
	await inSlices(entries, ROWS_PER_SLICE, (slice) => slices.push(inside(slice)));
	const header = inside({ app: APP, version: VERSION, exportedAt: toIso(now) });
	const text = `{${header},"entries":[${slices.join()}],${inside(others)}}`;
	if (isTooLarge(text)) {
		throw new DiaryError(
			`A backup holds at most ${LIMITS.backupMegabytes} MB, and this diary is larger. Export it as CSV instead.`,
		);
	}
	return {
		name: `symptom-log-backup-${dayOf(now).replaceAll('-', '')}.json`,
		mimeType: 'application/json',
		text,
	};
}

const UNCHANGED = 'Nothing was changed.';
const AS_SAVED = 'Choose the backup as the app saved it, or save this one again as UTF-8.';
const refusal = (cause) => new DiaryError(`${cause} ${UNCHANGED}`);
const NOT_A_BACKUP = 'This file is not a Symptom Trigger Log backup.';

function parseJson(text) {
	if (text === '') throw refusal('This file is empty.');
	// UTF-16 with no byte-order mark. Zeros further on are what a power cut leaves in a file.
	if (['{\0', '\0{'].includes(text.slice(0, 2)))
		throw refusal(`This file is not UTF-8 text. ${AS_SAVED}`);
	if (!text.startsWith('{'))
		throw refusal(
			`${NOT_A_BACKUP} A backup is JSON, and starts with "{". For a CSV, use Import CSV.`,
		);
	try {
		return JSON.parse(text);
	} catch {
		throw refusal('This file is cut off or damaged: it is not valid JSON.');
	}
}

function checkHeader(backup) {
	if (backup.app !== APP) throw refusal(NOT_A_BACKUP);
	if (typeof backup.version === 'number' && backup.version > VERSION)
		throw refusal(
			'This backup comes from a newer version of the app. Update the app to restore it.',
		);
	if (backup.version !== VERSION) throw refusal('This backup has no valid version number.');
	const missing = Object.keys(BACKUP_SCHEMAS).find((table) => !Array.isArray(backup[table]));
	if (missing) throw refusal(`This backup has no "${missing}" list.`);
}

/** Every key of a row that may be null, as null. Some tools leave such keys out. */
const nullsOf = ({ shape }) =>
	Object.fromEntries(
		Object.keys(shape).flatMap((key) => (shape[key].safeParse(null).success ? [[key, null]] : [])),
	);

/** A table's rows as they will be stored, each of them once. */
async function readTable(table, rows, onProgress) {
	const schema = BACKUP_SCHEMAS[table];
	const nulls = nullsOf(schema);
	const byId = new Map();

	function take(row, number) {
		const fault = (cause) => refusal(`Row ${number} of "${table}" in this file ${cause}.`);
		if (typeof row !== 'object' || row === null) throw fault('is not a set of fields');
		const { data, error } = schema.safeParse({ ...nulls, ...row });
		if (error) throw fault(describeRowFault(row, error.issues[0]));

		const key = table === 'dailySteps' ? 'date' : 'id';
		const id = data[key].toLowerCase();
		const earlier = byId.get(id);
		if (!earlier) byId.set(id, { data, number });
		else if (JSON.stringify(earlier.data) !== JSON.stringify(data)) {
			throw fault(`differs from row ${earlier.number} but has the same ${key}, ${id}`);
		}
	}

	const takeSlice = (slice, offset) => slice.forEach((row, index) => take(row, offset + index + 1));
	await inSlices(rows, ROWS_PER_SLICE, takeSlice, onProgress);
	return [...byId.values()].map(({ data }) => data);
}

/** Checks the whole of a picked `{ size, bytes() }` and gives its content, or throws the cause. */
export async function readBackupFile(file, onProgress) {
	if (file.size > LARGEST_BYTES)
		throw refusal(
			`This file is larger than ${LIMITS.backupMegabytes} MB, so it is not a backup that the app can restore.`,
		);
	const text = decodeText(await file.bytes(), `${AS_SAVED} ${UNCHANGED}`);
	const backup = parseJson(text.trim());
	checkHeader(backup);

	return {
		entries: await readTable('entries', backup.entries, onProgress),
		dailySteps: await readTable('dailySteps', backup.dailySteps),
		analyses: await readTable('analyses', backup.analyses),
		choices: choicesIn(checkedSettings(backup.choices ?? {})),
	};
}
