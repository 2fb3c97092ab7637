import { LIMITS } from '../../constants/limits.js';
import { analysisSchema } from '../../schemas/analysis.js';
import { dailyStepsSchema } from '../../schemas/dailySteps.js';
import { entrySchema } from '../../schemas/entry.js';
import { dayOf, toIso } from '../days.js';
import { DiaryError } from '../errors.js';
import { inSlices } from '../slices.js';
import { decodeText } from './decodeText.js';

const APP = 'symptom-trigger-log';
const VERSION = 1;
const LARGEST_BYTES = LIMITS.backupMegabytes * 1_000_000;
const ROWS_PER_SLICE = 1000;

export const BACKUP_SCHEMAS = {
	entries: entrySchema,
	dailySteps: dailyStepsSchema,
	analyses: analysisSchema,
};

/** The file for `{ entries, dailySteps, analyses }`. */
export function backupFile(tables, now) {
	const text = JSON.stringify({ app: APP, version: VERSION, exportedAt: toIso(now), ...tables });
	if (new TextEncoder().encode(text).length > LARGEST_BYTES) {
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
	if (text.includes('\0')) throw refusal(`This file is not UTF-8 text. ${AS_SAVED}`);
	if (!text.startsWith('{'))
		throw refusal(`${NOT_A_BACKUP} A backup is a .json file; a CSV cannot be restored.`);
	try {
		return JSON.parse(text);
	} catch {
		throw refusal('This file is cut off or damaged.');
	}
}

function checkHeader(backup) {
	if (backup.app !== APP) throw refusal(NOT_A_BACKUP);
	if (backup.version > VERSION)
		throw refusal(
			'This backup comes from a newer version of the app. Update the app to restore it.',
		);
	if (backup.version !== VERSION) throw refusal('This backup has no valid version number.');
	const missing = Object.keys(BACKUP_SCHEMAS).find((table) => !Array.isArray(backup[table]));
	if (missing) throw refusal(`This backup has no "${missing}" list.`);
}

function checkedRow(table, row, index) {
	const { data, error } = BACKUP_SCHEMAS[table].safeParse(row);
	if (data) return data;
	const [{ path, message }] = error.issues;
	throw refusal(
		`Row ${index + 1} of "${table}" is invalid (${[path.join('.'), message].filter(Boolean).join(': ')}).`,
	);
}

/** Checks the whole of a picked `{ size, bytes() }` and gives its tables, or throws the cause. */
export async function readBackupFile(file, onProgress) {
	if (file.size > LARGEST_BYTES)
		throw refusal(
			`This file is larger than ${LIMITS.backupMegabytes} MB, so it is not a backup that the app can restore.`,
		);
	const text = decodeText(await file.bytes(), `${AS_SAVED} ${UNCHANGED}`);
	const backup = parseJson(text.trim());
	checkHeader(backup);

	const tables = {};
	for (const table of Object.keys(BACKUP_SCHEMAS)) {
		tables[table] = [];
		await inSlices(
			backup[table],
			ROWS_PER_SLICE,
			(rows, offset) =>
				tables[table].push(...rows.map((row, index) => checkedRow(table, row, offset + index))),
			table === 'entries' ? onProgress : undefined,
		);
	}
	return tables;
}
