import * as fc from 'fast-check';
import Papa from 'papaparse';
import { CATEGORY_KEYS } from '@/constants/categories';
import { forAll } from '@/testing/clockChanges';
import { fieldsAt, sleepFields } from '@/testing/entries';
import { setZone } from '@/testing/zone';
import { csvFile, csvLines, csvRows } from '../csv';

const DAY = '2027-01-05';

const fileOf = (entries, steps = null) =>
	csvFile([csvLines(csvRows({ day: DAY, entries, steps }, [...CATEGORY_KEYS, 'steps']))], DAY, DAY);

function noteReadBack(note) {
	const { text } = fileOf([fieldsAt(`${DAY}T08:00`, 'note', { note })]);
	const { data, errors } = Papa.parse(text, { header: true, delimiter: ',', newline: '\r\n' });
	expect([data.length, errors]).toEqual([1, []]);
	return data[0].note;
}

beforeEach(() => setZone('America/Los_Angeles'));

test('the file is laid out as documented', () => {
	const entries = [
		sleepFields('2027-01-04T23:00', `${DAY}T06:21`, { sleepQuality: 2 }),
		fieldsAt(`${DAY}T09:05`, 'symptom', { name: 'Pain', intensity: 0, durationMin: 0 }),
		fieldsAt(`${DAY}T23:30`, 'drink', { name: 'Tea', amount: '1 cup', note: 'hot, "strong"' }),
	];
	const { name, text } = fileOf(entries, { count: 0 });
	expect(name).toBe('symptom-log-20270105-20270105.csv');
	expect(text.split('\r\n')).toEqual([
		'\ufeffdate,time,category,name,amount,intensity,duration_min,body_area,sleep_hours,sleep_quality,note',
		'2027-01-05,,steps,,0,,,,,,',
		'2027-01-05,06:21,sleep,,,,,,7.4,2,',
		'2027-01-05,09:05,symptom,Pain,,0,0,,,,',
		'2027-01-05,23:30,drink,Tea,1 cup,,,,,,"hot, ""strong"""',
	]);
});

test('commas, quotes, line breaks and any script survive a standard reader', () => {
	const piece = fc.constantFrom(',', '"', '\n', '\r', '\r\n', ' ', '=', "'", '頭', 'ק', '😖');
	forAll(fc.array(piece), (pieces) => {
		const note = `a${pieces.join('')}`;
		expect(noteReadBack(note)).toBe(note);
	});
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\tx', '\rx', '=1\n+2'])(
	'%j gets an apostrophe, so that a spreadsheet does not run it',
	(note) => expect(noteReadBack(note)).toBe(`'${note}`),
);

test.each(['tired;=1+1', 'tired\t=1+1'])(
	'%j is quoted, so that no spreadsheet splits it',
	(note) => {
		const { text } = fileOf([fieldsAt(`${DAY}T08:00`, 'note', { note })]);
		expect(text.split('\r\n')[1]).toBe(`${DAY},08:00,note,,,,,,,,"${note}"`);
	},
);
