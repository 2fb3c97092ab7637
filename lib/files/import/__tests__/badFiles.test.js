import * as fc from 'fast-check';
import { CATEGORY_KEYS } from '@/constants/categories';
import { sum } from '@/lib/collections';
import { DiaryError } from '@/lib/errors';
import { dailyStepsSchema } from '@/schemas/dailySteps';
import { entrySchema } from '@/schemas/entry';
import * as files from '@/testing/csvFiles';
import { manualSteps, stored } from '@/testing/entries';
import { setZone } from '@/testing/zone';
import { ROLE_GROUPS } from '../roles';
import { openSheet } from '../sheet';
import { planOf, resultOf } from './planning';

beforeEach(() => setZone('Europe/Berlin'));

describe('how a sheet was saved makes no difference', () => {
	const TABLE = [
		['Date', 'Symptom', 'Severity', 'Notes'],
		['2026-03-14', 'Cramp', '4', '"a, b; c"'],
		['2026-03-15', 'Gout', '7', ''],
	];
	const [head, first, second] = TABLE.map((cells) => cells.join(','));
	const joined = (separator, newline = '\n') =>
		TABLE.map((cells) => cells.join(separator)).join(newline);

	test.each(
		Object.entries({
			semicolons: joined(';'),
			tabs: joined('\t'),
			bars: joined('|'),
			spaces: joined(' , '),
			'CR alone': joined(',', '\r'),
			'CR CR LF': joined(',', '\r\r\n'),
			'mixed line ends': `${head}\r\n${first}\n${second}\r`,
			'empty rows': joined(',', '\n\n,,,\n'),
			capitals: [head.toUpperCase(), first, second].join('\n'),
			titles: `sep=,\nMy diary, day by day\n\n${joined(',')}`,
			details: `Patient,Sam\nExported,2026-04-01\nRows,2\n${joined(',')}`,
			'a date among the details': `Export date,2026-04-01\n\n${joined(',')}`,
			comments: `# made by hand, daily\n${head}\n${first}\n# a gap, here\n${second}`,
			'groups above the headings': `When,What,,\n${joined(',')}`,
			'headings before every row': [head, first, head, second].join('\n'),
			'an index column': [`,${head}`, `0,${first}`, `1,${second}`].join('\n'),
			'columns in another order': TABLE.map((cells) => [...cells].reverse().join(',')).join('\n'),
			'no headings': [first, second].join('\n'),
		}),
	)('%s', async (_, file) => {
		expect(await resultOf(file)).toEqual([
			'2026-03-14 12:00 symptom | Cramp | 4/10 | a, b; c',
			'2026-03-15 12:00 symptom | Gout | 7/10',
		]);
	});
});

test('a stray quote stays in its cell and swallows no rows', async () => {
	const file = 'Date,Notes\n2026-03-14,"never closed\n2026-03-15,"Big" day\n2026-03-16,a 9" pizza';
	expect(await resultOf(file)).toEqual([
		'2026-03-14 12:00 note | "never closed',
		'2026-03-15 12:00 note | "Big" day',
		'2026-03-16 12:00 note | a 9" pizza',
	]);
});

const SHEET = 'Date,Food\n2026-03-14,Café';

test.each([
	['Latin-1', Buffer.from(SHEET, 'latin1'), /not UTF-8 text.*save it as “CSV UTF-8”/],
	['UTF-16', Buffer.from(`\ufeff${SHEET}`, 'utf16le'), /not UTF-8 text/],
	['UTF-16 with no mark', Buffer.from('Date,Food\n2026-03-14,Tea', 'utf16le'), /not UTF-8 text/],
	['a workbook', 'PK\x03\x04\x14\0', /workbook.*save it as “CSV UTF-8”/],
	['an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /Excel workbook/],
	['a backup', '{"app":"symptom-trigger-log"}', /Restore backup/],
	['an empty file', '\ufeff\n', /empty/],
	['a file with no dates', 'Food,Rating\nRice,4', /No dates were found/],
	['dates with no year', 'Date,Pain\n14 March,4', /with their year/],
	['a table on its side', 'Day,2026-03-14,2026-03-15,2026-03-16\nGout,4,0,2', /Transpose/],
	['headings alone', 'Date,Pain', /No dates were found/],
])('%s is refused with its cause', async (_, content, message) => {
	await expect(planOf(content)).rejects.toThrow(message);
});

test('a file over 50 MB is refused unread', async () => {
	const bytes = jest.fn();
	await expect(openSheet({ size: 50_000_001, bytes })).rejects.toThrow('larger than 50 MB');
	expect(bytes).not.toHaveBeenCalled();
});

async function expectSoundOrRefused(content, choices) {
	const sheet = await openSheet(files.pickedFile(content)).catch((error) => {
		expect(error).toBeInstanceOf(DiaryError);
	});
	if (!sheet) return;
	const { entries, steps, rows, leftOut } = (await planOf(content, choices)).additions;
	for (const fields of entries) entrySchema.parse(stored(fields));
	for (const { date, count } of steps) dailyStepsSchema.parse(manualSteps(date, count));
	expect(sum(Object.values(rows)) + leftOut.length).toBe(
		sum(sheet.tables.map((table) => table.rows.length)),
	);
}

test('a mangled file, under any roles, is refused or gives valid entries and accounts for every row', async () => {
	const ownFile = [
		'date,time,category,name,amount,intensity,duration_min,body_area,sleep_hours,sleep_quality,note',
		...[...CATEGORY_KEYS, 'steps'].map((key) => `2026-10-25,02:30,${key},A,1,2,3,B,4.5,5,C`),
	].join('\r\n');
	const samples = [ownFile, ...Object.values(files).filter((file) => typeof file === 'string')];
	const junk = fc.constantFrom(
		...[
			'',
			',',
			';',
			'\t',
			'"',
			'""',
			'\n',
			'\r',
			'\n\n',
			' ',
			'-',
			':',
			'/',
			'.',
			'|',
			'(',
			')',
			'#',
		],
		...[
			'0',
			'9',
			'99999',
			'1e99',
			'-1',
			'0000',
			'%',
			'pm',
			'Z',
			'+14:00',
			'None',
			'\0',
			'\u0301',
			'😖',
		],
		...['__proto__', 'constructor', 'x'.repeat(1500), '9999-12-31', '1900-01-01', '24:00', "'="],
	);
	const edit = fc.tuple(fc.nat(1000), fc.nat(12), junk);
	const roles = fc.dictionary(
		fc.nat(7).map((index) => `0:${index}`),
		fc.constantFrom('unused', ...Object.values(ROLE_GROUPS).flatMap(Object.keys)),
		{ maxKeys: 2 },
	);
	const property = fc.asyncProperty(
		fc.constantFrom(...samples),
		fc.array(edit, { maxLength: 6 }),
		roles,
		(sample, edits, chosen) => {
			const mangled = edits.reduce((text, [place, cut, added]) => {
				const at = place % (text.length + 1);
				return text.slice(0, at) + added + text.slice(at + cut);
			}, sample);
			return expectSoundOrRefused(mangled, { roles: chosen, dateOrder: 'dayFirst' });
		},
	);
	await fc.assert(property, { seed: 2027, numRuns: 400, unbiased: true });
});

// Each is the worst case of some pattern that the reader uses.
test.each(['"', ',"', ' ', '\r', '(', '1', '1 ', '<b ', '\u0301\u0316', 'a\n', '\n\na,b\n1'])(
	'a long run of %j is read or refused',
	(piece) => {
		const long = piece.repeat(piece.includes('\n') ? 3000 : 99_000 / piece.length);
		return expectSoundOrRefused(`Date,Food,Level\n2026-03-14,a${long}b,4`, {});
	},
);
