import { chanceFrom } from '../../../testing/chance.js';
import { LIVES, simulateLife } from '../../../testing/lives.js';
import { diaryOf, garlicDiary, someDays } from '../../../testing/patternDiary.js';
import { studyInSlices } from '../findPatterns.js';
import { wordAnswer } from '../suspectWording.js';

const isMarked = someDays(7);
const isOther = someDays(8, 0.5);

async function answersOf(diary, text, symptomKey) {
	const answers = await (await studyInSlices(diary)).check(text, symptomKey);
	return answers
		.map(wordAnswer)
		.map(({ subject, title, detail }) => `${subject}: ${title}. ${detail}`);
}

test.each([
	['  GARLIC ', [/^Garlic and bloating: Linked/]],
	[
		'tea',
		[
			/No link seen.* that day, the next day and two days later, after allowing for garlic\. A link of up to \d extra times? in 10/,
		],
	],
	['sleep', [/^Short sleep and bloating: No link seen/, /^Poor sleep and bloating: No link seen/]],
	['steps', [/^High steps and bloating: No link seen/]],
	['coffee', [/Too little to tell.* 5 more days without coffee/]],
	['kiwi', [/Too little to tell.* 5 more days with kiwi/]],
	['vitamin d', [/Too little to tell\. Medicines are not tested/]],
	['', []],
])('answers "%s"', async (text, expected) => {
	expect(await answersOf(garlicDiary(), text, 'bloating')).toEqual(
		expected.map((each) => expect.stringMatching(each)),
	);
});

const attack = (day, index) => isMarked(index) && day.symptom('18:00', 'Pain', 6 + (index % 3));
const coffee = (day) => day.drink('09:00', 'Coffee');

test.each([
	['4 more days without coffee', (day, i) => [day.meals, i !== 3 && coffee(day), attack(day, i)]],
	['2 more days with coffee', (day, i) => [day.meals, i % 30 === 0 && coffee(day), attack(day, i)]],
	[
		'3 more days with pain',
		(day, i) => [day.meals, isOther(i) && coffee(day), i < 2 && day.symptom('18:00', 'Pain')],
	],
	[
		'5 more days without pain',
		(day, i) => isMarked(i) && [day.meals, isOther(i) && coffee(day), attack(day, i)],
	],
	['When a day is fine', (day, i) => isMarked(i) && [coffee(day), attack(day, i)]],
	[
		'cannot be told from the weekend',
		(day, i) => [day.meals, day.weekday % 6 === 0 && coffee(day), attack(day, i)],
	],
	[
		'5 more days without coffee, logged in full',
		(day, i) => [day.sleep(8), isMarked(i) && coffee(day), i % 3 > 0 && attack(day, i)],
	],
	[
		'logged in full. When a day is fine',
		(day, i) =>
			isMarked(i)
				? [day.meals, isOther(i) && coffee(day), attack(day, i)]
				: day.symptom('20:00', 'No symptoms', 0),
	],
	[
		'without coffee, logged in full. When a day is fine',
		(day, i) =>
			isMarked(i)
				? [coffee(day), day.food('13:00', isOther(i) ? 'Soup' : 'Salad'), attack(day, i)]
				: day.symptom('20:00', 'No symptoms', 0),
	],
	[
		'does not show that coffee comes first',
		(day, i) => [day.meals, isMarked(i) && day.drink('18:20', 'Coffee'), attack(day, i)],
	],
	['came in one stretch', (day, i) => [day.meals, i < 45 && coffee(day), attack(day, i)]],
])('denies no link that it could not test: %s', async (need, rowsOn) => {
	expect(await answersOf(diaryOf(90, rowsOn), 'coffee')).toEqual([
		expect.stringMatching(`Too little to tell.*${need}`),
	]);
});

test('checking every suspect links only what the findings already hold', async () => {
	const diary = simulateLife(chanceFrom(4), LIVES.Masked);
	const { patterns, suspects, check } = await studyInSlices(diary);
	const answers = (await Promise.all(suspects.map(({ name }) => check(name)))).flat();
	const linked = answers.filter(({ verdict }) => verdict === 'linked');
	const claimed = patterns.findings.filter(({ confidence }) => confidence !== 'low');
	expect(answers.length).toBeGreaterThan(80);
	expect(claimed).toHaveLength(1);
	expect(new Set(linked.map(({ finding }) => finding.id))).toEqual(new Set([claimed[0].id]));
	expect(JSON.stringify(answers.map(wordAnswer))).not.toMatch(/NaN|undefined|Infinity/);
});
