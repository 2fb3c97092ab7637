import { nameDraftSchema } from '../../drafts/nameDraft';
import { matchingNames, namesIn, renamePlan, tallyNames } from '../renaming';

function namesOf(counts) {
	const tally = new Map();
	for (const [name, count] of Object.entries(counts))
		tallyNames(tally, Array(count).fill({ id: name, category: 'symptom', name }));
	return namesIn(tally);
}

const NAMES = namesOf({ nausea: 1, Nausea: 4, Headache: 20, 'Head ache': 159, Übelkeit: 2 });
const [TYPO, HEADACHE, NAUSEA] = NAMES;

test('a name is listed under its most used spelling, with the most used name first', () => {
	expect(NAMES.map(({ name, count }) => `${name} ${count}`)).toEqual([
		'Head ache 159',
		'Headache 20',
		'Nausea 5',
		'Übelkeit 2',
	]);
});

test.each([
	['headache', ['Head ache', 'Headache']],
	[' ACHE head ', ['Head ache', 'Headache']],
	['ubel', ['Übelkeit']],
	['head pain', []],
])('a search for %j finds %j', (search, found) => {
	expect(matchingNames(NAMES, search).map(({ name }) => name)).toEqual(found);
});

test.each([
	['Migraine', TYPO, { to: 'Migraine', count: 159 }],
	['headache', TYPO, { to: 'Headache', count: 159, joins: HEADACHE }],
	['Head ache', TYPO, { to: 'Head ache', count: 0 }],
	['NAUSEA', NAUSEA, { to: 'NAUSEA', count: 5 }],
	['Nausea', NAUSEA, { to: 'Nausea', count: 1 }],
])('the plan for typing %j', (typed, from, plan) => {
	expect(renamePlan(NAMES, from, typed)).toEqual(plan);
});

test.each([
	['  ', /Enter a name/],
	['x'.repeat(81), /at most 80/],
	['no  Symptoms', /fine day/],
])('a symptom cannot be renamed to %j', (name, reason) => {
	expect(nameDraftSchema('symptom').safeParse({ name }).error.issues[0].message).toMatch(reason);
});
