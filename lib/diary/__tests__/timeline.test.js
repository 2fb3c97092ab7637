import { fieldsAt } from '@/testing/entries';
import { emptyDay } from '../day';
import { entryMatcher } from '../search';
import { highestPain } from '../symptoms';
import { currentDays, dayFilter } from '../timeline';

const entry = (category, values) => fieldsAt('2027-01-05T09:00', category, values);
const pain = (intensity) => entry('symptom', { name: 'Pain', intensity });
const finds = (search, candidate, categories = []) =>
	entryMatcher({ search, categories })(candidate);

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

	test('is combined with the categories', () => {
		const tea = entry('drink', { name: 'Tea' });
		expect([finds('tea', tea, ['food']), finds('tea', tea, ['food', 'drink'])]).toEqual([
			false,
			true,
		]);
	});
});

describe('a filter', () => {
	const onlyNotes = dayFilter({ categories: ['note'], search: '' });
	const day = (values) => ({ ...emptyDay('2027-01-05'), ...values });

	test('leaves a day its whole-day entries for the header', () => {
		const entries = [pain(7), entry('note')];
		expect(onlyNotes(day({ entries }))).toMatchObject({ entries, shown: [entries[1]] });
	});

	test('hides a day with no match, unless it is damaged', () => {
		expect(onlyNotes(day({ entries: [pain(7)] }))).toBeNull();
		expect(onlyNotes(day({ damaged: true }))).toMatchObject({ damaged: true });
	});

	test('of only spaces is none, so a day with only steps appears', () => {
		const steps = { count: 0 };
		expect(dayFilter({ categories: [], search: ' ' })(day({ steps }))).toMatchObject({ steps });
	});
});

describe('days read again after a write', () => {
	const range = (from, to, ...days) => ({
		from: `2027-01-${from}`,
		to: `2027-01-${to}`,
		days: days.map((text) => ({ day: `2027-01-${text.slice(0, 2)}`, text })),
	});
	const pages = [range(20, 25, '24', '21'), range(15, 19, '18', '15')];
	const after = (...rereads) => currentDays(pages, rereads).map(({ text }) => text);

	test('replace the old ones, and overlapping reads list a day once', () => {
		expect(after(range(18, 19, '19 new'), range(19, 20, '19 new', '20 new'))).toEqual([
			'24',
			'21',
			'20 new',
			'19 new',
			'15',
		]);
	});

	test('are left for their own page when outside those loaded', () => {
		expect(after(range(14, 15, '14 new', '15 new'), range(26, 27, '26 new'))).toEqual([
			'24',
			'21',
			'18',
			'15 new',
		]);
	});
});
