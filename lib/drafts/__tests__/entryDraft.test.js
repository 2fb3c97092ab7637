import { CATEGORY_KEYS } from '@/constants/categories';
import { HOUR } from '@/constants/time';
import { iso, save, setNow } from '@/testing/drafts';
import { fieldsAt, stored } from '@/testing/entries';
import { setZone } from '@/testing/zone';
import { revised } from '../../diary/entries';
import { draftOf, droppedFields, newDraft, repeatDraft } from '../entryDraft';
import { momentAt } from '../momentDraft';

const NOW = '2027-01-06T10:00';
const FUTURE = { errors: { occurredAt: "Time can't be in the future" } };

const draft = (category, values) => ({
	...newDraft(category, momentAt(Date.now())),
	name: 'Something',
	...values,
});
const saved = (category, values) => save(draft(category, values)).entries[0];
const earlier = (category, values) => stored(fieldsAt('2027-01-05T08:00:42.5', category, values));

beforeEach(() => {
	setZone('Europe/Berlin');
	setNow(NOW);
});

describe('limits', () => {
	test.each([
		['food', 'name', 80],
		['food', 'amount', 40],
		['symptom', 'bodyArea', 40],
		['note', 'note', 1000],
	])('a %s %s holds %i characters, and one more is refused, not cut', (category, field, limit) => {
		for (const letter of ['x', '😖', 'e\u0301']) {
			const text = letter.repeat(limit);
			expect(saved(category, { [field]: ` ${text} ` })[field]).toBe(text);
			expect(save(draft(category, { [field]: text + letter })).errors).toEqual({
				[field]: expect.stringContaining(limit.toLocaleString('en-US')),
			});
		}
	});

	test.each([
		['durationMin', '0', 0],
		['durationMin', ' 1,440 ', 1440],
		['durationMin', '', null],
		['intensity', 0, 0],
		['intensity', 10, 10],
		['intensity', null, null],
	])('%s %j is saved as %j', (field, typed, value) => {
		expect(saved('symptom', { [field]: typed })[field]).toBe(value);
	});

	test.each([
		['durationMin', '1441', /0 to 1,440/],
		['durationMin', '-5', /0 to 1,440/],
		['durationMin', '7.5', /whole number/],
		['durationMin', '1e3', /whole number/],
		['durationMin', '32 days', /at most 31 days/],
		['intensity', 11, /0 to 10/],
	])('%s %j is refused with the reason', (field, typed, reason) => {
		expect(save(draft('symptom', { [field]: typed })).errors).toEqual({
			[field]: expect.stringMatching(reason),
		});
	});

	test.each(['symptom', 'food', 'drink', 'medication', 'activity'])('%s needs a name', (kind) => {
		expect(save(draft(kind, { name: ' \t' })).errors).toEqual({ name: 'Enter a name' });
	});

	test('every wrong field has its message at the same Save', () => {
		const when = momentAt(Date.now() + 2 * HOUR);
		const { errors } = save(draft('activity', { name: '', durationMin: '7.5', when }));
		expect(Object.keys(errors).sort()).toEqual(['durationMin', 'name', 'occurredAt']);
	});
});

describe('the future rule', () => {
	const ahead = (gap) => save(draft('food', { when: momentAt(Date.now() + gap) }));

	test('passes exactly one hour ahead, and no more', () => {
		expect(ahead(HOUR).entries).toHaveLength(1);
		expect(ahead(HOUR + 1)).toEqual(FUTURE);
	});

	test('does not stop a correction after the clock was set back', () => {
		const entry = earlier('note', { note: 'Tpyo' });
		setNow('2026-01-01T00:00');
		expect(save({ ...draftOf(entry), note: 'Typo' }, entry).entries).toHaveLength(1);
		expect(save({ ...draftOf(entry), when: momentAt(+new Date(NOW)) }, entry)).toEqual(FUTURE);
	});
});

test.each(['Crème brûlée', '☕️ 🥐', 'قهوة بالحليب', 'קפה'])('the name %s is kept', (name) => {
	expect(saved('food', { name: `\u00a0 ${name} ` }).name).toBe(name);
});

test('a symptom starts as Pain with no intensity', () => {
	expect(save(newDraft('symptom', momentAt(Date.now()))).entries).toMatchObject([
		{ name: 'Pain', intensity: null, occurredAt: iso(NOW) },
	]);
});

test('fields foreign to a category are null', () => {
	const everything = { amount: '1', bodyArea: 'Head', durationMin: '5', intensity: 3, note: 'n' };
	const filled = CATEGORY_KEYS.filter((key) => key !== 'sleep').map((key) => {
		const { category, occurredAt, ...fields } = saved(key, { ...everything, sleepQuality: 2 });
		return [key, Object.keys(fields).filter((field) => fields[field] !== null)];
	});
	expect(Object.fromEntries(filled)).toEqual({
		symptom: ['name', 'intensity', 'durationMin', 'bodyArea', 'note'],
		food: ['name', 'amount', 'note'],
		drink: ['name', 'amount', 'note'],
		medication: ['name', 'amount', 'note'],
		activity: ['name', 'durationMin', 'note'],
		note: ['note'],
	});
});

describe('editing', () => {
	const resave = (entry, changes) =>
		revised(entry, save({ ...draftOf(entry), ...changes }, entry).entries[0], Date.now());

	test('nothing leaves the entry alone, zeros included', () => {
		const entry = earlier('symptom', { name: 'Pain', intensity: 0, durationMin: 0 });
		expect(resave(entry, {})).toBe(entry);
	});

	test('only the note changes the note and updatedAt', () => {
		const entry = earlier('drink', { name: 'Coffee' });
		expect(resave(entry, { note: 'Oat' })).toEqual({ ...entry, note: 'Oat', updatedAt: iso(NOW) });
	});

	test('the category names the values that would be dropped, a zero included', () => {
		const pain = draftOf(earlier('symptom', { name: 'Pain', intensity: 0, durationMin: 5 }));
		expect(droppedFields({ ...pain, category: 'activity' })).toEqual(['intensity']);
		const food = draftOf(earlier('food', { name: 'Tea', amount: '1 cup' }));
		expect(droppedFields({ ...food, category: 'drink' })).toEqual([]);
	});
});

test('a note needs its text, but one stored empty can still be corrected', () => {
	const refused = { errors: { note: 'Enter a note' } };
	const empty = earlier('note');
	const written = earlier('note', { note: 'Storm' });
	expect(save(draft('note', { note: ' \n' }))).toEqual(refused);
	expect(save({ ...draftOf(written), note: '' }, written)).toEqual(refused);
	expect(save({ ...draftOf(empty), when: momentAt(Date.now()) }, empty).entries).toHaveLength(1);
});

test('a repeat never copies an intensity or a note', () => {
	const old = earlier('symptom', { name: 'Ache', bodyArea: 'Neck', intensity: 8, note: 'Bad' });
	expect(save(repeatDraft([old], momentAt(Date.now()))).entries).toEqual([
		fieldsAt(NOW, 'symptom', { name: 'Ache', bodyArea: 'Neck' }),
	]);
});

test('"No symptoms" takes no intensity, which nothing would count', () => {
	const rated = (intensity) => save(draft('symptom', { name: 'no symptoms', intensity }));
	expect(rated(0).entries).toHaveLength(1);
	expect(rated(6).errors).toEqual({ name: 'Name the symptom that you rated' });
});
