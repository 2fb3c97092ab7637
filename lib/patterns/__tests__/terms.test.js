import { termsOf, withoutAmounts, wordsOf } from '../terms.js';

const keysOf = (name) =>
	termsOf(name)
		.map(({ key }) => key)
		.sort();

test.each([
	['Pasta with garlic and onions', 'pasta garlic onions'],
	['ham & egg sandwich', 'ham egg sandwich'],
	['Acme - Oats, 1 cup (80 g)', 'acme oats'],
	['2x coffee 250ml', 'coffee'],
	['Burger, no onion or cheese, fries', 'burger fries'],
	['Tea w/o milk with honey', 'tea honey'],
	['Gluten-free bread', 'gluten-free bread'],
	["Soupe à l'oignon", 'soupe oignon'],
	['🧄garlic rice', '🧄 garlic rice'],
	['दाल और चावल', 'दाल चावल'],
	['أرز، ثوم', 'أرز ثوم'],
])('%s holds %s', (name, words) => {
	expect(
		wordsOf(name)
			.map(({ text }) => text)
			.join(' '),
	).toBe(words);
});

test.each([
	['Tomatoes', 'tomato'],
	['berries', 'Berry'],
	['cookies', 'cookie'],
	['peaches', 'peach'],
	['soup lentil', 'Lentil  SOUP'],
	['أرز وثوم', 'أرز بالثوم'],
	['אורז ושום', 'שום ואורז'],
	['Crème brûlée', 'creme brulee'],
])('%s is %s', (one, other) => expect(keysOf(one)).toEqual(keysOf(other)));

test.each([
	['Walk the dog, 30 min', 'walk the dog'],
	['7up', '7up'],
])('%s is called %s', (name, shown) => expect(withoutAmounts(name)).toBe(shown));
