import { fieldsAt, sleepFields, stored } from '@/testing/entries';
import { backupFile, readBackupFile } from '../backupFile';

const TEA = stored(fieldsAt('2099-01-05T08:00Z', 'drink', { name: 'Thé ☕' }));
const SLEEP = stored(sleepFields('2027-01-04T23:00Z', '2027-01-05T06:30Z'));
const STEPS = { date: '2027-01-05', count: 0, source: 'manual', syncedAt: null };
const TABLES = { entries: [TEA, SLEEP], dailySteps: [STEPS], analyses: [] };

const TEXT = JSON.stringify({
	app: 'symptom-trigger-log',
	version: 1,
	exportedAt: '2027-01-06T10:00:00.000Z',
	...TABLES,
});
const read = (text) => readBackupFile({ size: text.length, bytes: async () => Buffer.from(text) });
const changed = (changes) => JSON.stringify({ ...JSON.parse(TEXT), ...changes });

test.each([0, 2, 2001])(
	'a backup of %i entries is the documented JSON and nothing more',
	async (count) => {
		const entries = Array(count).fill(TEA);
		const { text } = await backupFile({ ...TABLES, entries }, Date.parse('2027-01-06T10:00Z'));
		expect(text).toBe(changed({ entries }));
	},
);

const reversedKeys = (_key, value) =>
	value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
	['as written, with a time in the future', TEXT],
	['with a byte-order mark', `\ufeff${TEXT}`],
	[
		'indented, with CRLF',
		`\r\n${JSON.stringify(JSON.parse(TEXT), null, 2).replaceAll('\n', '\r\n')}`,
	],
	['with its keys reordered', JSON.stringify(JSON.parse(TEXT), reversedKeys)],
	[
		'with its null keys left out',
		JSON.stringify(JSON.parse(TEXT), (_key, value) => value ?? undefined),
	],
	['with times as a database writes them', TEXT.replaceAll('T08:00:00.000Z', ' 09:00:00+0100')],
	['with ids in upper case', TEXT.replace(TEA.id, TEA.id.toUpperCase())],
	['with a row twice', changed({ entries: [TEA, SLEEP, { ...TEA, id: TEA.id.toUpperCase() }] })],
	['with choices that make no sense', changed({ choices: { comparedDay: 'soon' } })],
])('it is read %s', async (_how, text) => expect(await read(text)).toEqual(TABLES));

test.each([
	['empty', '', /empty/],
	['a CSV', 'date,time\r\n', /not a Symptom Trigger Log backup/],
	['a list', '[]', /not a Symptom Trigger Log backup/],
	['from another app', changed({ app: 'other' }), /not a Symptom Trigger Log backup/],
	['cut off', TEXT.slice(0, -20), /cut off/],
	['UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le'), /not UTF-8/],
	['UTF-16 with no mark', Buffer.from('{"app":1}', 'utf16le'), /not UTF-8/],
	['zeros from half-way', TEXT.slice(0, 40).padEnd(400, '\0'), /cut off or damaged/],
	['Latin-1', Buffer.from(TEXT, 'latin1'), /not UTF-8/],
	['newer', changed({ version: 2 }), /newer version/],
	['without a version', changed({ version: undefined }), /version/],
	['without a table', changed({ dailySteps: null }), /dailySteps/],
])('a file that is %s is refused with the cause', async (_fault, text, cause) => {
	await expect(read(text)).rejects.toThrow(cause);
});

test.each([
	['entries', null],
	['entries', { ...TEA, id: '7' }],
	['entries', { ...TEA, name: null }],
	['entries', { ...TEA, name: 'x'.repeat(81) }],
	['entries', { ...TEA, intensity: 3 }],
	['entries', { ...TEA, category: 'constructor' }],
	['entries', { ...TEA, occurredAt: '2027-02-30T08:00:00Z' }],
	['entries', { ...TEA, occurredAt: '2027-01-05T08:00:00' }],
	['entries', { ...TEA, occurredAt: '0001-01-01T00:00:00Z' }],
	['entries', { ...SLEEP, sleepStart: null }],
	['entries', { ...SLEEP, sleepStart: '2027-01-04T06:29:00Z' }],
	['entries', { ...SLEEP, occurredAt: SLEEP.sleepStart }],
	['entries', { ...SLEEP, sleepQuality: 0 }],
	['dailySteps', { ...STEPS, count: 200_001 }],
	['dailySteps', { ...STEPS, source: 'watch' }],
	['dailySteps', { ...STEPS, date: '1899-12-31' }],
	['analyses', { id: TEA.id }],
])('invalid row %# in %s is named', async (table, row) => {
	const rows = [...TABLES[table], row];
	await expect(read(changed({ [table]: rows }))).rejects.toThrow(
		`Row ${rows.length} of "${table}"`,
	);
});

test.each([
	[{ ...SLEEP, id: TEA.id }, `differs from row 1 but has the same id, ${TEA.id}.`],
	[{ ...TEA, name: undefined }, 'has no "name".'],
	[{ ...SLEEP, sleepStart: null }, 'has no "sleepStart".'],
	[{ ...SLEEP, sleepQuality: 9 }, '"sleepQuality": it must be a whole number from 1 to 5, not 9.'],
	[{ ...TEA, intensity: 3 }, '"intensity": it must be null in a drink entry, not 3.'],
	[{ ...TEA, category: 'tea' }, '"category": it must be one of symptom, food,'],
	[{ ...TEA, updatedAt: '5/1/27' }, 'such as 2027-01-05T08:00:00Z, not "5/1/27".'],
	[{ ...TEA, note: 'x'.repeat(1001) }, '"note": it must be text of at most 1000 characters.'],
])('refusal %# speaks of the file', async (row, words) => {
	await expect(read(changed({ entries: [TEA, row] }))).rejects.toThrow(words);
});

test('null in a key that may be left out is read as left out', async () => {
	const analysis = {
		id: TEA.id,
		createdAt: TEA.createdAt,
		rangeStart: STEPS.date,
		rangeEnd: STEPS.date,
		entryCount: 2,
		status: 'done',
		observations: [],
		errorMessage: null,
	};
	const { analyses } = await read(changed({ analyses: [{ ...analysis, plainWording: null }] }));
	expect(analyses).toEqual([analysis]);
});

test('two step counts for one date are refused', async () => {
	await expect(read(changed({ dailySteps: [STEPS, { ...STEPS, count: 1 }] }))).rejects.toThrow(
		'the same date, 2027-01-05',
	);
});

test('a file over 100 MB is refused without being read', async () => {
	const bytes = jest.fn(async () => Buffer.from(TEXT));
	await expect(readBackupFile({ size: 100_000_001, bytes })).rejects.toThrow('100 MB');
	expect(bytes).not.toHaveBeenCalled();
	expect(await readBackupFile({ size: 100_000_000, bytes })).toEqual(TABLES);
});
