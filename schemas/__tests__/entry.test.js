import { fieldsAt, sleepFields, stored } from '@/testing/entries';
import { entrySchema } from '../entry';

const TEA = stored(fieldsAt('2027-01-05T08:00Z', 'drink', { name: 'Tea' }));
const SLEEP = stored(sleepFields('2027-01-04T23:00Z', '2027-01-05T06:30Z'));
const accepts = (entry) => entrySchema.safeParse(entry).success;

afterEach(() => jest.restoreAllMocks());

test.each(['e\u0301', '😖', '각'.normalize('NFD'), 'ᾂ'.normalize('NFD')])(
	'%s counts as one character',
	(letter) => {
		expect(accepts({ ...TEA, name: letter.repeat(80) })).toBe(true);
		expect(accepts({ ...TEA, name: letter.repeat(81) })).toBe(false);
	},
);

test.each([
	['a pile of accents', `a${'\u0301'.repeat(1500)}${'\u0316'.repeat(1500)}`],
	['far too long', 'e\u0301'.repeat(2001)],
])('a note that is %s is refused without being normalised', (_what, note) => {
	const normalize = jest.spyOn(String.prototype, 'normalize');
	expect(accepts({ ...TEA, note })).toBe(false);
	expect(normalize).not.toHaveBeenCalled();
});

test.each([
	['an object that cannot become text', '{"toString":"x","valueOf":1}'],
	['a very deep array', '['.repeat(50_000) + ']'.repeat(50_000)],
	['an object with a length', '{"length":1e9}'],
	['true', 'true'],
])('%s in any field is refused, and nothing throws', (_what, json) => {
	const odd = JSON.parse(json);
	for (const entry of [TEA, SLEEP]) {
		expect(Object.keys(entry).filter((field) => accepts({ ...entry, [field]: odd }))).toEqual([]);
	}
});
