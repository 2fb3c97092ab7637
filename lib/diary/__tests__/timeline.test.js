import { fieldsAt, sleepFields, stored } from '@/testing/entries';
import { daysFrom, emptyDay } from '../day';
import { figureOf, rowDetails, titleOf } from '../describe';
import { rowsOfDay } from '../rows';
import { excerptAround, markMatches, rowFilter } from '../search';
import { highestPain } from '../symptoms';
import {
	addedIndex,
	dayFilter,
	isListed,
	joinedPages,
	linesOfDay,
	olderThan,
	withPickedDay,
} from '../timeline';

const entry = (category, values) => fieldsAt('2027-01-05T09:00', category, values);
const pain = (intensity) => entry('symptom', { name: 'Pain', intensity });
const finds = (search, candidate, categories = [], uses24Hours = true) =>
	rowFilter({ search, categories, uses24Hours })([{ entry: candidate }]).length > 0;

test.each([
	[[3, 7], 7],
	[[0], 0],
	[[null], null],
	[[null, 2], 2],
	[[], null],
])('the highest pain of %j is %j', (intensities, highest) => {
	expect(highestPain([entry('note'), ...intensities.map(pain)])).toBe(highest);
});

describe('search', () => {
	test.each([
		['cafe', 'Café'],
		['CAFÉ', 'cafe\u0301 au lait'],
		['strasse', 'Straße'],
		['smorrebrod', 'Smørrebrød'],
		['ΚΑΦΕΣ', 'καφές'],
		['قهوة', 'قهوة عربية'],
		['  wine red ', 'Red wine'],
		['(1+', 'Mix (1+1)'],
	])('%j finds %j', (search, name) => expect(finds(search, entry('drink', { name }))).toBe(true));

	test.each([
		['note', entry('note', { note: 'A needle' })],
		['amount', entry('food', { name: 'Pasta', amount: 'needles' })],
		['body area', entry('symptom', { name: 'Pain', bodyArea: 'Needle site' })],
	])('looks in the %s', (_field, candidate) => expect(finds('needle', candidate)).toBe(true));

	test.each(['null', '.*', 'tea cake'])('%j does not find Tea', (search) => {
		expect(finds(search, entry('drink', { name: 'Tea' }))).toBe(false);
	});

	test.each([
		['sleep poor 7.5', sleepFields('2027-01-04T23:00', '2027-01-05T06:30', { sleepQuality: 2 })],
		['400mg', entry('medication', { name: 'Ibuprofen', amount: '400 mg' })],
		['400 mg', entry('medication', { name: 'Ibuprofen', amount: '400mg' })],
		['50 ug', entry('medication', { name: 'Levothyroxine', amount: '50 µg' })],
		['50mcg', entry('medication', { name: 'Levothyroxine', amount: '50 µg' })],
		['50 µg', entry('medication', { name: 'Levothyroxine', amount: '50mcg' })],
		['oeuf', entry('food', { name: 'Œuf' })],
		['7/10', pain(7)],
		['45min', entry('activity', { name: 'Walk', durationMin: 45 })],
	])('%j finds what the row shows', (search, candidate) =>
		expect(finds(search, candidate)).toBe(true),
	);

	test('every word that a row shows finds it', () => {
		const entries = [
			entry('symptom', { name: 'Pain', intensity: 8, durationMin: 900, bodyArea: 'Head' }),
			fieldsAt('2027-01-06T00:00', 'symptom', { name: 'Pain', intensity: 3, durationMin: 90 }),
			fieldsAt('2027-01-06T01:30', 'symptom', { name: 'Pain', intensity: 2 }),
			sleepFields('2027-01-04T23:00', '2027-01-05T06:30', { sleepQuality: 2 }),
			entry('note'),
		].map(stored);
		const rows = daysFrom({ entries }).flatMap(rowsOfDay);
		expect(rowDetails(rows.at(-1))).toHaveLength(4);
		for (const row of rows) {
			const search = [titleOf(row.entry), figureOf(row.entry), ...rowDetails(row, false)].join(' ');
			expect(rowFilter({ search, categories: [], uses24Hours: false })(rows)).toContain(row);
		}
	});

	test.each([
		['08:30', true, ['08:30']],
		['8:30 tea', true, ['08:30']],
		['18:', true, ['18:30']],
		['0:08', true, ['00:08']],
		['8:30', false, ['08:30', '20:30']],
		['8:30pm', false, ['20:30']],
		['tea 8 AM', false, ['08:30']],
		['30', true, []],
		['am', false, []],
	])('%j, where a 24-hour clock is %s, finds the rows at %j', (search, uses24Hours, expected) => {
		const teaAt = (clock) => fieldsAt(`2027-01-05T${clock}`, 'drink', { name: 'Tea' });
		const isFound = (clock) => finds(search, teaAt(clock), [], uses24Hours);
		expect(['00:08', '08:30', '18:30', '20:30'].filter(isFound)).toEqual(expected);
	});

	test.each([
		['8:30 PM', '8pm', '[8:30 PM]'],
		['Café au lait', 'LAIT cafe', '[Café] au [lait]'],
		['Cafe\u0301s', 'cafe', '[Cafe\u0301]s'],
		['Große Mufﬁns, 50 µg', 'muffin 50ug', 'Große [Mufﬁn]s, [50 µg]'],
		['🍷 wine', 'win ine', '🍷 [wine]'],
	])('marks %j for %j', (text, query, marked) => {
		const runs = markMatches(text, query);
		expect(runs.map((run) => (run.isMatch ? `[${run.text}]` : run.text)).join('')).toBe(marked);
	});

	test('shows a long note from a whole word before its match', () => {
		const note = `${'Nothing much happened. '.repeat(9)}Then the aura began`;
		expect(excerptAround(note, 'aura')).toBe('…happened. Then the aura began');
		expect([excerptAround(note, 'much'), excerptAround(note, 'zebra')]).toEqual([note, note]);
	});

	test('is combined with the categories', () => {
		const tea = entry('drink', { name: 'Tea' });
		expect([finds('tea', tea, ['food']), finds('tea', tea, ['food', 'drink'])]).toEqual([
			false,
			true,
		]);
	});
});

const day = (date, values) => ({ ...emptyDay(`2027-01-${date}`), ...values });

describe('a filter', () => {
	const notes = { categories: ['note'], search: '' };
	const isListedBy = (filter, values) => isListed(dayFilter(filter)(day('05', values)), filter);

	test('leaves a day its whole-day entries for the header', () => {
		const entries = [pain(7), entry('note')].map((fields) => stored(fields));
		expect(dayFilter(notes)(day('05', { entries }))).toMatchObject({
			entries,
			shown: [{ entry: entries[1] }],
		});
	});

	test('hides a day with no match, unless it is damaged', () => {
		expect(isListedBy(notes, { entries: [pain(7)] })).toBe(false);
		expect(isListedBy(notes, { damaged: true })).toBe(true);
	});

	test('of only spaces is none, so a day with only steps appears', () => {
		expect(isListedBy({ categories: [], search: ' ' }, { steps: { count: 0 } })).toBe(true);
	});

	test("never lists a day that holds only an attack's last minutes", () => {
		expect(isListedBy({ categories: [], search: '' }, { overhang: [pain(7)] })).toBe(false);
	});
});

test('pages after one that is unread, or now ends early, are not shown', () => {
	const pages = [{ from: '2027-01-20' }, { from: '2027-01-10' }, { from: '2027-01-02' }];
	const ranges = [null, olderThan(pages[0]), olderThan(pages[1])];
	const shortened = { from: '2027-01-15' };
	expect(joinedPages(pages, ranges, olderThan)).toEqual(pages);
	expect(joinedPages([pages[0], undefined, pages[2]], ranges, olderThan)).toEqual([pages[0]]);
	expect(joinedPages([pages[0], shortened, pages[2]], ranges, olderThan)).toEqual([
		pages[0],
		shortened,
	]);
});

test.each([
	['2027-01-15', ['20', '15', '10']],
	['2027-01-25', ['25', '20', '10']],
	['2027-01-10', ['20', '10']],
	['2027-01-05', ['20', '10']],
	[undefined, ['20', '10']],
])('a jump to %s lists %j', (picked, dates) => {
	expect(withPickedDay([day(20), day(10)], picked).map((each) => each.day.slice(8))).toEqual(dates);
});

test('a saved entry counts as added, but a moved one or a further page does not', () => {
	const lines = (idsByDate) =>
		Object.entries(idsByDate).flatMap(([date, ids]) =>
			linesOfDay(day(date, { shown: ids.map((id) => ({ id })) })),
		);
	const before = { from: '2027-01-11', to: '2027-01-20', lines: lines({ 12: ['a', 'b'] }) };
	expect(addedIndex(before, lines({ 12: ['a', 'new', 'b'] }))).toBe(2);
	expect(addedIndex(before, lines({ 12: ['a'], 13: ['b'] }))).toBe(-1);
	expect(addedIndex(before, lines({ 10: ['old'], 12: ['a', 'b'] }))).toBe(-1);
});
