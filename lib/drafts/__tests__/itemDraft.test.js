import * as fc from 'fast-check';
import { edited, save } from '@/testing/drafts';
import { fieldsAt, stored } from '@/testing/entries';
import { draftOf, fieldSetsOf, newDraft } from '../entryDraft';
import { makeRoom, takeName, toggleName, typeDetail, typeName, withoutBlank } from '../itemDraft';
import { momentAt } from '../momentDraft';
import { nameChoices } from '../nameChoices';

const earlier = (category, values) => stored(fieldsAt('2020-01-05T08:00', category, values));
const [IBUPROFEN, PARACETAMOL, ZINC] = [
	{ name: 'Ibuprofen', amount: '400 mg' },
	{ name: 'Paracetamol', amount: '1 g' },
	{ name: 'Zinc' },
].map((values) => earlier('medication', values));

const blank = (category) => newDraft(category, momentAt(Date.now()));
const pick = (entry) => [toggleName, entry];
const correct = (entry) => [takeName, entry];
const name = (text) => [typeName, text];
const dose = (text) => [typeDetail, 'amount', text];
const rate = (intensity) => [() => ({ intensity })];
const saved = (draft, steps) => save(edited(draft, ...steps, [withoutBlank])).entries;
const doses = (draft, steps) =>
	saved(draft, steps)
		.map((entry) => `${entry.name} ${entry.amount ?? '-'}`)
		.join(', ');

test.each([
	['Ibuprofen 400 mg, Paracetamol 1 g', [pick(IBUPROFEN), pick(PARACETAMOL)]],
	['Ibuprofen gel 5%', [pick(IBUPROFEN), dose('5%'), name('Ibuprofen gel')]],
	['Naproxen 250 mg', [pick(IBUPROFEN), dose('250 mg'), name('Naproxen')]],
	['Ibuprofen lysine 400 mg', [pick(IBUPROFEN), name('Ibuprofen '), name('Ibuprofen lysine')]],
	['Dexibuprofen -', [pick(IBUPROFEN), name('Dexibuprofen')]],
	['Naproxen -', [pick(IBUPROFEN), name('Naproxen')]],
	['Zinc oxide -, Paracetamol 1 g', [pick(ZINC), pick(PARACETAMOL), name('Zinc oxide')]],
	['Paracetamol 1 g', [pick(IBUPROFEN), name(''), pick(PARACETAMOL)]],
	['Paracetamol 1 g', [pick(IBUPROFEN), dose('600 mg'), name('Par'), pick(PARACETAMOL)]],
	['Paracetamol 1 g', [pick(IBUPROFEN), pick(PARACETAMOL), name('')]],
	['Paracetamol 500 mg', [dose('500 mg'), name('Par'), pick(PARACETAMOL)]],
	['Zinc -', [pick(IBUPROFEN), pick(ZINC), pick(IBUPROFEN)]],
	['Zinc -', [pick(IBUPROFEN), pick(IBUPROFEN), pick(ZINC)]],
	['Ibuprofen 400 mg', [pick(IBUPROFEN), pick(ZINC), pick(ZINC)]],
	['Zinc -, Aspirin 75 mg', [name('Aspirin'), dose('75 mg'), [makeRoom], pick(ZINC)]],
])('new entry %#: the names and doses are "%s"', (expected, steps) => {
	expect(doses(blank('medication'), steps)).toBe(expected);
});

test.each([
	['Paracetamol 1 g', [correct(PARACETAMOL)]],
	['Paracetamol 1 g', [name('Par'), correct(PARACETAMOL)]],
	['Zinc -', [correct(PARACETAMOL), correct(ZINC)]],
	['Paracetamol 500 mg', [dose('500 mg'), correct(PARACETAMOL)]],
	['Nurofen 400 mg', [name(''), name('Nurofen')]],
])('correction %#: a stored Ibuprofen 400 mg becomes "%s"', (expected, steps) => {
	expect(doses(draftOf(IBUPROFEN), steps)).toBe(expected);
});

test('no order of taps and typed names gives one medicine the dose of another', () => {
	const medicines = [IBUPROFEN, PARACETAMOL, ZINC];
	const step = fc.constantFrom(...medicines.map(pick), name(''), name('Par'), name('Zinc'), [
		makeRoom,
	]);
	const property = fc.property(fc.array(step), (steps) => {
		for (const item of fieldSetsOf(edited(blank('medication'), ...steps))) {
			expect([null, medicines.find((own) => own.name === item.name)?.amount]).toContain(
				item.amount,
			);
		}
	});
	fc.assert(property, { seed: 12, numRuns: 500 });
});

test('a corrected name keeps where it hurt and how long it took', () => {
	const walk = earlier('activity', { name: 'Walk', durationMin: 45 });
	const run = earlier('activity', { name: 'Run', durationMin: 20 });
	const pain = earlier('symptom', { name: 'Pain', bodyArea: 'Knee' });
	const ache = earlier('symptom', { name: 'Ache', bodyArea: 'Head' });
	expect(saved(draftOf(walk), [correct(run)])).toMatchObject([{ name: 'Run', durationMin: 45 }]);
	expect(saved(draftOf(pain), [correct(ache)])).toMatchObject([{ name: 'Ache', bodyArea: 'Knee' }]);
});

test('an intensity belongs to one symptom', () => {
	const [headache, , nausea] = nameChoices([], 'symptom', '');
	const both = [rate(7), pick(headache), pick(nausea)];
	const unrated = { name: 'Nausea', intensity: null };
	expect(saved(blank('symptom'), both)).toMatchObject([
		{ name: 'Headache', intensity: 7 },
		unrated,
	]);
	expect(saved(blank('symptom'), [...both, pick(headache)])).toMatchObject([unrated]);
});

test('own names come before common ones, once each, and never "No symptoms"', () => {
	const known = ['migraine', 'Tinnitus', 'No symptoms'].map((text) =>
		earlier('symptom', { name: text }),
	);
	const offered = (search) => nameChoices(known, 'symptom', search).map((entry) => entry.name);
	expect(offered('').slice(0, 4)).toEqual(['Tinnitus', 'migraine', 'Headache', 'Nausea']);
	expect(offered('no sym')).toEqual([]);
});
