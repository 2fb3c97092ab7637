// Small, exact diaries for the statistics. Times are read in the current zone.
import { HOUR } from '../constants/time.js';
import { shiftDay } from '../lib/days.js';
import { chanceFrom } from './chance.js';
import { fieldsAt, sleepFields, stored } from './entries.js';

const LAST_DAY = '2027-01-05';

/** Tells whether a day's index is among a seeded, irregular `share` of the days. */
export function someDays(seed, share = 0.3) {
	const chance = chanceFrom(seed);
	const days = Array.from({ length: 400 }, () => chance.happens(share));
	return (index) => days[index] ?? false;
}

function penFor(date) {
	const taken = (category) => (clock, name, values) =>
		fieldsAt(`${date}T${clock}`, category, { name, ...values });
	const woke = new Date(`${date}T07:00`);
	return {
		date,
		weekday: new Date(date).getUTCDay(),
		food: taken('food'),
		drink: taken('drink'),
		activity: taken('activity'),
		pill: taken('medication'),
		symptom: (clock, name, intensity, durationMin) =>
			taken('symptom')(clock, name, { intensity, durationMin }),
		sleep: (hours, sleepQuality) => sleepFields(woke - hours * HOUR, woke, { sleepQuality }),
		steps: (count) => ({ date, count, source: 'manual', syncedAt: null }),
		meals: Object.entries({ '08:00': 'Toast', '12:30': 'Soup', '19:30': 'Rice' }).map((meal) =>
			taken('food')(...meal),
		),
	};
}

/** Rows as in a backup. `rowsOn(day, index)` may give nested lists, and false for nothing. */
export function diaryOf(count, rowsOn, lastDay = LAST_DAY) {
	const rows = Array.from({ length: count }, (_, index) =>
		rowsOn(penFor(shiftDay(lastDay, index + 1 - count)), index),
	)
		.flat(Infinity)
		.filter(Boolean);
	return {
		entries: rows.filter(({ category }) => category).map(stored),
		dailySteps: rows.filter(({ category }) => !category),
	};
}

const hasGarlic = someDays(1);
const hasTea = someDays(2, 0.45);
const DINNERS = [
	['Pasta with garlic and onions', 'Pasta with onion'],
	['soup, GARLIC', 'Lentil soup'],
	['Acme - Garlic & egg pizza, 1 slice (80 g)', 'Egg pizza'],
];

/** Garlic, in three dishes, always brings bloating three hours later. Tea and coffee do nothing. */
export const garlicDiary = (count = 90) =>
	diaryOf(count, (day, index) => [
		day.sleep(6 + (index % 5) / 2, 1 + (index % 4)),
		day.steps(3000 + 1000 * (index % 8)),
		day.pill('07:30', 'Vitamin D'),
		day.drink('08:00', 'Coffee'),
		day.food('08:00', 'Toast'),
		hasTea(index) && day.drink('16:00', 'Green tea'),
		day.food('18:00', DINNERS[index % 3][hasGarlic(index) ? 0 : 1]),
		hasGarlic(index) && day.symptom('21:00', 'Bloating', 5 + (index % 4)),
		index % 11 === 0 && day.symptom('10:00', 'Headache', 4),
	]);
