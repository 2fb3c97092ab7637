import { diaryOf, garlicDiary, someDays } from '../../../testing/patternDiary.js';
import { dayOf } from '../../days.js';
import { findPatterns } from '../findPatterns.js';
import { observationsOf, wordFinding } from '../wording.js';

const isMarked = someDays(7);
const isOther = someDays(8);
const fourMarkedDays = [...Array(90).keys()].filter(isMarked).slice(0, 4);

const findingsIn = (rowsOn, count = 90) => findPatterns(diaryOf(count, rowsOn)).findings;
const brief = ({ symptom, factor, direction, delay, confidence }) =>
	`${direction} ${symptom}, ${factor}, ${delay}, ${confidence}`;
const briefs = (...diary) => findingsIn(...diary).map(brief);
const markedPain = (day, index) => day.symptom('18:00', 'Pain', isMarked(index) ? 8 : 1);

describe.each([
	['on irregular days, beside meals', isMarked, true],
	['on irregular days, with nothing else logged', isMarked, false],
	['every other day', (index) => index % 2 === 0, true],
	['every third day', (index) => index % 3 === 0, false],
])('%s', (_, isOn, hasMeals) => {
	const found = (rowsOn) =>
		findingsIn((day, index) => [hasMeals && day.meals, rowsOn(day, isOn(index), index)]);
	const pain = (day, on) => day.symptom('18:00', 'Pain', on ? 8 : 1);

	test.each(['12:00', '12:10'])('daily water at %s is not blamed for afternoon flares', (clock) => {
		const findings = found((day, on) => [
			day.symptom('08:30', 'Pain', 3),
			day.drink(clock, 'Water'),
			on && day.symptom('15:00', 'Pain', 8),
		]);
		expect(findings).toEqual([]);
	});

	test('days that hold only a pill are not free of pain', () => {
		const findings = findingsIn((day, index) => [
			day.pill('07:00', 'Vitamin D'),
			!isOn(index) && [
				hasMeals && day.meals,
				day.drink('09:00', 'Coffee'),
				day.symptom('15:00', 'Pain', 5),
			],
		]);
		expect(findings).toEqual([]);
	});

	test.each([
		['short sleep', 'nights of 6.0 hours or less', (day, on) => day.sleep(on ? 6 : 8.5)],
		['poor sleep', 'nights rated Awful', (day, on) => day.sleep(8, on ? 1 : 4)],
		[
			'coffee',
			'coffee 5 or more times a day',
			(day, on) =>
				['09', '10', '11', '13', '15']
					.slice(0, on ? 5 : 1)
					.map((hour) => day.drink(`${hour}:00`, 'Coffee')),
		],
	])('finds %s', (factor, words, rowsOn) => {
		const findings = found((day, on) => [rowsOn(day, on), pain(day, on)]);
		expect(findings.map(brief)).toEqual([`more Pain, ${factor}, sameDay, high`]);
		expect(wordFinding(findings[0]).sentence).toMatch(`Pain averaged 8.0 after ${words}`);
	});

	test('finds unrated bloating after milk, beside daily back pain', () => {
		const findings = found((day, on, index) => [
			day.symptom('09:00', 'Back pain', isOther(index) ? 6 : 4),
			on && [day.drink('10:00', 'Milk'), day.symptom('13:00', 'Bloating')],
		]);
		expect(findings).toMatchObject([{ symptom: 'Bloating', factor: 'milk', confidence: 'high' }]);
	});

	test('says that the order is unknown for what is logged in the same minute', () => {
		const findings = found((day, on) => [
			day.drink('08:00', 'Tea'),
			on && [day.food('19:00', 'Shrimp'), day.symptom('19:00', 'Hives', 6)],
		]);
		expect(findings.map(brief)).toEqual(['more Hives, shrimp, sameDay, low']);
		expect(wordFinding(findings[0]).detail).toMatch('The order is unknown');
	});

	test('names two foods that always come together in one finding', () => {
		const findings = found((day, on) => [
			on && [day.food('13:00', 'Cheese'), day.food('15:00', 'Crackers')],
			pain(day, on),
		]);
		expect(findings.map(brief)).toEqual(['more Pain, cheese and crackers, sameDay, high']);
	});
});

test('says that wine on every Friday and Saturday cannot be told from the weekend', () => {
	const findings = findingsIn((day, index) => [
		day.weekday >= 5 && day.drink('20:00', 'Wine'),
		day.symptom('10:00', 'Pain', ([6, 0].includes(day.weekday) ? 7 : 2) + isOther(index)),
	]);
	expect(findings.map(brief)).toEqual(['more Pain, wine, nextDay, low']);
	expect(wordFinding(findings[0]).detail).toMatch('cannot be told from the weekend');
});

test('does not blame what merely leans to weekends for weekend pain', () => {
	const findings = findingsIn((day, index) => {
		const isWeekend = [6, 0].includes(day.weekday);
		return [
			day.meals,
			(isWeekend ? index % 3 > 0 : index % 9 === 0) && day.food('13:00', 'Pizza'),
			day.symptom('18:00', 'Pain', (isWeekend ? 7 : 2) + isOther(index)),
		];
	});
	expect(findings).toEqual([]);
});

test('finds an ingredient across dishes, clears the dishes, and keeps the entries behind it', () => {
	const diary = garlicDiary();
	const withGarlic = diary.entries.filter(
		({ name, occurredAt }) => /garlic/i.test(name) && occurredAt < '2027-01-05',
	);
	const { findings } = findPatterns(diary);
	const times = withGarlic.length;
	expect(findings.map((finding) => wordFinding(finding).sentence)).toEqual([
		`Bloating followed garlic ${times} of ${times} times, usually after 3 hours. Without it: never.`,
	]);
	expect(findings[0].occasions.flatMap(({ before }) => before)).toEqual(withGarlic);
});

test.each([
	['more Pain, red wine, nextDay', (day, i) => isMarked(i + 1) && day.drink('21:00', 'Red wine')],
	['more Pain, gym, twoDays', (day, i) => isMarked(i + 2) && day.activity('20:00', 'Gym 45 min')],
	['less Pain, yoga, nextDay', (day, i) => !isMarked(i + 1) && day.activity('20:00', 'Yoga')],
	['more Pain, high steps, nextDay', (day, i) => day.steps(isMarked(i + 1) ? 15_000 : 4000)],
	[
		'more Pain, чеснок, sameDay',
		(day, i) => isMarked(i) && day.food('13:00', i % 2 ? 'Суп и чеснок' : 'ЧЕСНОК, рис'),
	],
])('finds %s', (expected, rowsOn) => {
	const found = briefs((day, index) => [day.meals, rowsOn(day, index), markedPain(day, index)]);
	expect(found).toEqual([`${expected}, high`]);
});

test('finds a reaction that comes after midnight', () => {
	const [finding] = findingsIn((day, index) => [
		day.meals,
		isMarked(index) && day.food('23:00', 'Chilli'),
		isMarked(index - 1) && day.symptom('01:00', 'Heartburn', 5),
		isOther(index) && day.symptom('15:00', 'Heartburn', 5),
	]);
	expect(finding).toMatchObject({ factor: 'chilli', delay: 'hours', usualMinutes: 120 });
});

test('finds the five days around something monthly', () => {
	const found = briefs(
		(day, index) => [
			day.meals,
			index % 28 === 10 && day.activity('08:00', 'Period started'),
			((Math.abs((index % 28) - 10) <= 2 && index % 3 > 0) || index % 17 === 0) &&
				day.symptom('14:00', 'Migraine', 7),
		],
		170,
	);
	expect(found).toEqual(['more Migraine, period started, around, high']);
});

test.each([
	['a medicine', (day, i) => isMarked(i) && day.pill('08:00', 'Ibuprofen')],
	['a remedy taken afterwards', (day, i) => isMarked(i) && day.drink('18:30', 'Ginger tea')],
	[
		'something met on four days',
		(day, i) => fourMarkedDays.includes(i) && day.food('13:00', 'Brie'),
	],
	['exercise that pain cancels', (day, i) => !isMarked(i) && day.activity('19:00', 'Run')],
])('says nothing of %s', (_, rowsOn) => {
	expect(briefs((day, index) => [day.meals, rowsOn(day, index), markedPain(day, index)])).toEqual(
		[],
	);
});

test('a remedy for one symptom is not blamed for the next', () => {
	const found = briefs((day, index) => [
		day.meals,
		isMarked(index) && [
			day.symptom('14:00', 'Migraine', 7),
			day.activity('14:30', 'Lying down'),
			day.symptom('16:00', 'Nausea', 5),
		],
	]);
	expect(found).toEqual([]);
});

test('reads no order or time of day into rows imported at noon', () => {
	const patterns = findPatterns(
		diaryOf(90, (day, index) => [
			isMarked(index) && day.food('12:00', 'Brie'),
			day.symptom('12:00', 'Pain', isMarked(index) ? 8 : 1),
		]),
	);
	expect(patterns.findings).toMatchObject([
		{ factor: 'brie', caveats: ['order'], usualMinutes: null },
	]);
	expect(patterns.overall.quarters).toEqual([0, 0, 0, 0]);
});

describe('noon beside other times', () => {
	const writtenLater = (rowsOn) =>
		findPatterns({
			entries: diaryOf(90, rowsOn).entries.map((entry) => ({
				...entry,
				createdAt: '2027-01-07T00:00:00.000Z',
			})),
		}).findings;
	const onlyAtNoon = (day, i) => [isMarked(i) && day.drink('12:00', 'Milk'), markedPain(day, i)];
	const IN_ORDER = [{ factor: 'milk', caveats: ['response'], confidence: 'high' }];

	test('is no time for an import, which may be a remedy', () => {
		expect(writtenLater(onlyAtNoon)).toMatchObject([
			{ caveats: ['order'], usualMinutes: null, confidence: 'low' },
		]);
	});

	test('is a time for what was written that day', () => {
		expect(findingsIn(onlyAtNoon)).toMatchObject(IN_ORDER);
	});

	test.each([
		['lunch beside other meals', (day) => day.food('12:00', 'Milk')],
		['what usually has one', (day, i) => day.drink(`${10 + (i % 3)}:00`, 'Milk')],
	])('is a time for %s', (_, milkOn) => {
		const findings = writtenLater((day, index) => [
			day.meals,
			isMarked(index) && milkOn(day, index),
			markedPain(day, index),
		]);
		expect(findings).toMatchObject(IN_ORDER);
		expect(findings[0].unexposed.mean).toBe(1);
	});
});

test('uses an imported history of attacks and sleeps from before meals were logged', () => {
	const found = briefs((day, index) => [
		index > 85 && day.meals,
		day.sleep(isMarked(index) ? 5.5 : 8),
		isMarked(index) && day.symptom('14:00', 'Migraine', 7),
	]);
	expect(found).toEqual(['more Migraine, short sleep, sameDay, high']);
});

test('lists every real trigger, the strongest first', () => {
	const isThird = someDays(9);
	const noise = someDays(10, 0.5);
	const findings = findingsIn(
		(day, index) => [
			day.meals,
			isThird(index + 1) && day.food('20:00', 'Anchovies'),
			isMarked(index + 1) && day.drink('21:00', 'Whisky'),
			isOther(index + 1) && day.activity('17:00', 'Rowing'),
			day.symptom(
				'10:00',
				'Pain',
				5 * isMarked(index) + 3 * isOther(index) + 2 * isThird(index) * (noise(index) || 0.5),
			),
		],
		360,
	);
	expect(findings.map(({ factor }) => factor)).toEqual(['whisky', 'rowing', 'anchovies']);
});

test('shows at most five findings for a symptom', () => {
	const foods = ['Figs', 'Kale', 'Plum', 'Tofu', 'Leek', 'Crab'];
	const isEaten = foods.map((_, food) => someDays(20 + food));
	const findings = findingsIn(
		(day, index) => [
			day.meals,
			foods.map((name, food) => isEaten[food](index + 1) && day.food('20:00', name)),
			day.symptom('10:00', 'Pain', 1 + isEaten.filter((isOn) => isOn(index)).length),
		],
		360,
	);
	expect(findings).toHaveLength(5);
});

test('under three weeks a finding is low and may be chance', () => {
	const [finding] = findingsIn(
		(day, index) => [
			index % 3 === 0 && day.food('13:00', 'Brie'),
			day.symptom('18:00', 'Pain', index % 3 ? 1 : 8),
		],
		19,
	);
	expect(finding.confidence).toBe('low');
	expect(wordFinding(finding).detail).toMatch('could still be chance');
});

describe('what a model adds', () => {
	const DAIRY = ['Latte', 'Brie', 'Yoghurt', 'Custard', 'Kefir', 'Feta', 'Gelato', 'Lassi'];
	const groups = [{ label: 'dairy', names: DAIRY }];

	test('names too rare to test add up to their group', () => {
		const diary = diaryOf(90, (day, index) => [
			day.meals,
			isMarked(index) && day.food('13:00', DAIRY[index % 8]),
			markedPain(day, index),
		]);
		const { findings } = findPatterns({ ...diary, groups });
		expect(findings.map(brief)).toEqual(['more Pain, dairy, sameDay, high']);
		expect(findings[0].members).toContain('Brie');
	});

	test('a group is not blamed for one of its members', () => {
		const diary = diaryOf(90, (day, index) => [
			day.meals,
			isMarked(index) && day.food('13:00', 'Brie'),
			index % 30 === 0 && day.drink('10:00', 'Latte'),
			markedPain(day, index),
		]);
		expect(findPatterns({ ...diary, groups }).findings).toMatchObject([{ factor: 'brie' }]);
	});

	test('a tag from the notes is never above low', () => {
		const diary = diaryOf(90, markedPain);
		const days = diary.entries.flatMap(({ intensity, occurredAt }) =>
			intensity > 1 ? dayOf(occurredAt) : [],
		);
		const { findings } = findPatterns({ ...diary, dayTags: [{ label: 'stress', days }] });
		expect(findings).toMatchObject([{ factor: 'stress', confidence: 'low', fromNotes: true }]);
	});
});

describe('the plain counts', () => {
	const summaryOf = (...diary) => findPatterns(diaryOf(...diary)).overall;

	test('a day still running is not yet free of a symptom', () => {
		const summary = summaryOf(5, (day, index) => [
			day.meals,
			index === 0 && day.symptom('20:00', 'Pain', 5),
		]);
		expect(summary).toMatchObject({ days: 1, freeDays: 3 });
	});

	test('an attack in pieces begins once, and fills each day that it reaches', () => {
		const pieces = [
			['15:00', 540],
			['00:00', 1440],
			['00:00', 300],
		];
		const summary = summaryOf(10, (day, index) => [
			day.meals,
			index < 3 && day.symptom(pieces[index][0], 'Migraine', 8, pieces[index][1]),
		]);
		expect(summary).toMatchObject({ days: 3, freeDays: 6, quarters: [0, 0, 1, 0] });
	});

	test('"No symptoms" is a good day and no symptom, and an unrated one is a bad day', () => {
		const { symptoms, overall } = findPatterns(
			diaryOf(7, (day, index) => [
				day.sleep(index % 2 ? 8 : 6),
				index % 2 ? day.symptom('20:00', 'No symptoms', 0) : day.symptom('20:00', 'Bloating'),
			]),
		);
		expect(symptoms.map(({ name }) => name)).toEqual(['Bloating']);
		expect(observationsOf({ findings: [], loggedDays: 7, overall }).at(-1).detail).toBe(
			'You had 3 good days (3 or less) and 4 bad days (7 or more, or not rated). Sleep averaged 8.0 h on good days and 6.0 h on bad days.',
		);
	});

	test('the last twelve months with entries reach back across a long break', () => {
		const old = diaryOf(400, markedPain, '2020-12-31');
		const patterns = findPatterns({ entries: [...old.entries, ...diaryOf(5, markedPain).entries] });
		expect(patterns).toMatchObject({ loggedDays: 336, from: '2020-02-05', to: '2027-01-05' });
	});

	test.each([
		['Nothing to explain yet', 0, () => []],
		['Nothing to explain yet', 30, (day) => [day.meals, day.steps(5000)]],
		['Too early to tell', 6, (day, i) => [day.meals, markedPain(day, i)]],
		['Only bad days are logged', 60, (day, i) => isMarked(i) && [day.meals, markedPain(day, i)]],
		[
			'Only bad days are logged',
			50,
			(day, i) => [day.sleep(8), isMarked(i) && [day.drink('09:00', 'Milk'), markedPain(day, i)]],
		],
		[
			'Too little to tell',
			60,
			(day, i) => [day.meals, i % 20 === 0 && day.symptom('10:00', 'Pain', 8)],
		],
		[
			'Good days hold too little',
			90,
			(day, i) => [
				day.pill('07:00', 'Vitamin D'),
				isMarked(i) && [day.meals, day.symptom('18:00', 'Pain', i % 3 ? 2 : 7)],
				isMarked(i) && i % 2 && day.drink('09:00', 'Milk'),
			],
		],
		[
			'Good days hold too little',
			80,
			(day, i) => [
				day.sleep(6 + (i % 3)),
				(isMarked(i) || isOther(i)) && day.drink('09:00', 'Milk'),
				isMarked(i) && day.symptom('18:00', 'Pain', 7),
			],
		],
		['Nothing could be compared yet', 60, (day, i) => [day.meals, markedPain(day, i)]],
		[
			'No clear pattern so far',
			60,
			(day, i) => [isOther(i) && day.food('13:00', 'Brie'), markedPain(day, i)],
		],
	])('says "%s" of %i days', (title, count, rowsOn) => {
		expect(observationsOf(findPatterns(diaryOf(count, rowsOn)))[0].title).toBe(title);
	});
});
