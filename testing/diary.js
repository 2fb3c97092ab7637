// A seeded, realistic diary: habits at loose hours, a long tail of names, and skipped days.
import { MINUTE } from '../constants/time.js';
import { atClock, dayOf, shiftDay, toIso } from '../lib/days.js';
import { entryFields, inTimeOrder } from '../lib/diary/entries.js';
import { chanceFrom } from './chance.js';

const SKIPPED_DAYS = 0.1;
const list = (text) => text.split(',').map((name) => name.trim());

const BREAKFASTS = list('Porridge, Toast, Yoghurt, Eggs, Banana, Granola, Croissant, Bagel');
const LUNCHES = list(
	'Sandwich, Salad, Soup, Leftovers, Wrap, Sushi, Falafel, Baked potato, Omelette, Ramen, Quiche',
);
const DINNERS = list(
	`Pasta, Chicken and rice, Curry, Stir fry, Salmon, Pizza, Chilli, Risotto, Tacos, Burger, Dal,
	Roast vegetables, Fish pie, Lasagne, Paella, Steak, Moussaka, Gnocchi`,
);
const SNACKS = list('Apple, Dark chocolate, Nuts, Biscuits, Cheese, Crisps, Crème brûlée, Olives');
const NOTES = list('Stressful meeting, Bright sun all day, Met Sam at the café, Storm coming');

// Where a habit has several names, the first is the commonest and the rest tail off.
const HABITS = [
	{
		at: '07:15',
		chance: 0.95,
		category: 'medication',
		set: { Levothyroxine: '50 µg', 'Vitamin D': '1000 IU', Magnesium: '200 mg' },
	},
	{ at: '07:45', chance: 0.9, category: 'drink', names: ['Coffee'], amount: '1 cup' },
	{ at: '08:00', chance: 0.85, category: 'food', names: BREAKFASTS },
	{
		at: '10:30',
		chance: 0.6,
		category: 'drink',
		names: list('Coffee, Green tea, Latte'),
		amount: '1 cup',
	},
	{ at: '12:45', chance: 0.9, category: 'food', names: LUNCHES },
	{
		at: '13:15',
		chance: 0.7,
		category: 'drink',
		names: list('Water, Sparkling water, Cola'),
		amount: '500 ml',
	},
	{
		at: '15:45',
		chance: 0.6,
		category: 'drink',
		names: list('Tea, Water, Orange juice'),
		amount: '1 cup',
	},
	{ at: '16:00', chance: 0.5, category: 'food', names: SNACKS },
	{
		at: '17:45',
		chance: 0.6,
		category: 'activity',
		names: list('Walk, Yoga, Cycling, Swim, Gardening, Run'),
		durationMin: 30,
	},
	{ at: '19:15', chance: 0.9, category: 'food', names: DINNERS },
	{
		at: '20:15',
		chance: 0.35,
		category: 'drink',
		names: list('Camomile tea, Red wine, Beer'),
		amount: '1 glass',
	},
	{ at: '22:00', chance: 0.9, category: 'medication', names: ['Amitriptyline'], amount: '10 mg' },
];
const SYMPTOMS = [
	{ name: 'Headache', bodyArea: 'Head' },
	{ name: 'Back pain', bodyArea: 'Lower back' },
	{ name: 'Nausea', bodyArea: 'Stomach' },
];

function simulateDay(day, random) {
	const around = (clock, spread) =>
		atClock(day, clock) + Math.round((random() + random() - 1) * spread) * MINUTE;
	const favourite = (items) => items[Math.floor((items.length + 1) ** random()) - 1];

	const wake = around('06:30', 60);
	const sleep = {
		sleepStart: toIso(wake - Math.round(330 + random() * 180) * MINUTE),
		sleepEnd: toIso(wake),
	};
	const values = [
		{ category: 'sleep', occurredAt: wake, ...sleep, sleepQuality: 1 + Math.floor(random() * 5) },
	];

	for (const { at, chance, set, names, ...rest } of HABITS) {
		if (random() > chance) continue;
		const items = set ? Object.entries(set) : [[favourite(names), rest.amount]];
		const occurredAt = around(at, 90);
		values.push(...items.map(([name, amount]) => ({ ...rest, occurredAt, name, amount })));
	}
	while (random() < 0.45) {
		const occurredAt = around('15:00', 420);
		const intensity = 1 + Math.floor(random() * 9);
		values.push({
			category: 'symptom',
			...favourite(SYMPTOMS),
			occurredAt,
			intensity,
			durationMin: 60,
		});
		if (intensity > 5)
			values.push({
				category: 'medication',
				name: 'Ibuprofen',
				amount: '400 mg',
				occurredAt: occurredAt + 10 * MINUTE,
			});
	}
	if (random() < 0.2)
		values.push({ category: 'note', occurredAt: around('21:00', 90), note: favourite(NOTES) });
	return values.map(entryFields);
}

function seededId(random) {
	const digit = () => Math.floor(random() * 16).toString(16);
	return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, digit);
}

/** `count` entries ending at `now`, oldest first, and a step count for each logged day. */
export function simulateDiary({ count, seed, now = Date.now() }) {
	const chance = chanceFrom(seed);
	const random = () => chance.between(0, 1);
	const entries = [];
	const dailySteps = [];
	for (let day = dayOf(now); entries.length < count; day = shiftDay(day, -1)) {
		if (day !== dayOf(now) && random() < SKIPPED_DAYS) continue;
		const happened = simulateDay(day, random).filter(
			({ occurredAt }) => Date.parse(occurredAt) <= now,
		);
		for (const fields of happened.slice(0, count - entries.length)) {
			entries.push({
				id: seededId(random),
				...fields,
				createdAt: fields.occurredAt,
				updatedAt: fields.occurredAt,
			});
		}
		dailySteps.push({
			date: day,
			count: 2000 + Math.floor(random() * 10_000),
			source: 'manual',
			syncedAt: null,
		});
	}
	return { entries: entries.sort(inTimeOrder), dailySteps };
}
