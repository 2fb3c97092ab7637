// Diaries with the traps of real ones: pain that carries over, weekends that change both habits
// and pain, remedies taken because of pain, and days left unlogged.
import { STEPS } from '../constants/categories.js';
import { LIMITS } from '../constants/limits.js';
import { HOUR, MINUTE } from '../constants/time.js';
import { clockOfMinute, dayRange, shiftDay, toIso } from '../lib/days.js';
import { entryFields } from '../lib/diary/entries.js';

const LAST_DAY = '2027-01-05';
const UNLOGGED_SHARE = 0.15;
const SHORT_SLEEP_HOURS = 6;
const HABITS = Object.entries({
	food: 'Bread Cheese Eggs Pasta Rice Chocolate Apple Banana Yoghurt Pizza Curry Salad Nuts Fish Chicken Soup Beans Cake',
	drink: 'Coffee Tea Wine Beer Cola Juice Milk Smoothie',
	activity: 'Running Cycling Yoga Swimming Gardening Driving',
}).flatMap(([category, names]) => names.split(' ').map((name) => ({ category, name })));
const REMEDIES = [
	{ category: 'medication', name: 'Ibuprofen' },
	{ category: 'drink', name: 'Ginger infusion' },
	{ category: 'activity', name: 'Lying down' },
];

export const TRIGGER_KINDS = ['sameDay', 'dayBefore', 'shortSleep'];

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

const timeAt = (day, hour) =>
	`${day}T${clockOfMinute(Math.floor(clamp(hour, 0, 23.9) * 60))}:00+01:00`;

function entryAt(day, hour, values) {
	const occurredAt = timeAt(day, hour);
	return { ...entryFields({ ...values, occurredAt }), occurredAt };
}

function sleepEntry(day, hours) {
	const sleepEnd = timeAt(day, 7);
	const sleepStart = toIso(Date.parse(sleepEnd) - Math.round((hours * HOUR) / MINUTE) * MINUTE);
	return entryAt(day, 7, { category: 'sleep', sleepStart, sleepEnd });
}

function makePerson({ between, happens }, triggerKind) {
	const habits = HABITS.map((habit) => {
		const rate = between(0.08, 0.4);
		const weekendRate = happens(0.35) ? Math.min(0.9, rate * 3) : rate;
		return { ...habit, rate, weekendRate, hour: between(7, 21) };
	});
	const suspect = habits[Math.floor(between(0, habits.length))];
	// A trigger is met often enough to be tested and, on the same day, mostly before the pain.
	if (triggerKind) suspect.rate = suspect.weekendRate = between(0.2, 0.4);
	if (triggerKind === 'sameDay') suspect.hour = between(7, 13);
	return {
		habits,
		suspect,
		usualPain: between(2, 4),
		carryOver: between(0.3, 0.6),
		spread: between(1.4, 2),
		weekendPain: between(-1, 1.5),
	};
}

function makeDay({ around, happens }, person, day) {
	const isWeekend = [0, 6].includes(new Date(day).getUTCDay());
	return {
		day,
		isWeekend,
		slept: Math.round(clamp(around(isWeekend ? 7.3 : 6.7, 1.1), 3, 11) * 10) / 10,
		steps: Math.round(clamp(around(isWeekend ? 9000 : 6500, 2500), 0, LIMITS.steps)),
		peakHour: clamp(around(16, 3.5), 7.5, 23),
		done: person.habits
			.filter((habit) => happens(isWeekend ? habit.weekendRate : habit.rate))
			.map((habit) => ({ habit, hour: around(habit.hour, 1) })),
	};
}

const IS_TRIGGERED = {
	sameDay: ({ suspect }, today) =>
		today.done.some(({ habit, hour }) => habit === suspect && hour < today.peakHour),
	dayBefore: ({ suspect }, today, yesterday) =>
		yesterday?.done.some(({ habit }) => habit === suspect),
	shortSleep: (person, today) => today.slept < SHORT_SLEEP_HOURS,
};

function loggedEntries({ between, happens }, { day, slept, done, peakHour }, pain) {
	const remedies = REMEDIES.filter(() => happens(pain >= 5 ? 0.7 : 0.04));
	const symptom = { category: 'symptom', name: 'Pain', intensity: pain };
	return [
		...(happens(0.9) ? [sleepEntry(day, slept)] : []),
		...done.map(({ habit, hour }) => entryAt(day, hour, habit)),
		// The faintest pain goes unrecorded.
		...(pain >= 2 ? [entryAt(day, peakHour, symptom)] : []),
		...remedies.map((remedy) => entryAt(day, peakHour + between(0.1, 2), remedy)),
	];
}

/**
 * An analysis `request` for one made-up person. With a `triggerKind`, `subject` names the one thing
 * that really adds `effect` points of pain.
 */
export function simulateTriggerDiary(chance, { days = 90, triggerKind, effect = 3 } = {}) {
	const person = makePerson(chance, triggerKind);
	const rangeStart = shiftDay(LAST_DAY, 1 - days);
	const entries = [];
	let yesterday;
	let excess = 0;
	for (const day of dayRange(rangeStart, LAST_DAY)) {
		const today = makeDay(chance, person, day);
		const triggered = IS_TRIGGERED[triggerKind]?.(person, today, yesterday) ? effect : 0;
		excess = person.carryOver * excess + chance.around(triggered, person.spread);
		const level = person.usualPain + (today.isWeekend ? person.weekendPain : 0) + excess;
		const pain = clamp(Math.round(level), 0, LIMITS.intensity);

		if (!chance.happens(UNLOGGED_SHARE)) entries.push(...loggedEntries(chance, today, pain));
		entries.push({ category: STEPS.key, date: day, count: today.steps });
		yesterday = today;
	}
	return {
		request: { rangeStart, rangeEnd: LAST_DAY, entries, includeNotes: false },
		subject: triggerKind && (triggerKind === 'shortSleep' ? 'sleep' : person.suspect.name),
	};
}
