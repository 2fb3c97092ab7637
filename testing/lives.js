// Made-up people whose diaries hold one real pattern, or none, among the traps of real ones: typed
// meals, weekend habits, symptoms that carry over, remedies taken for pain and exercise dropped
// because of it. Every parameter is an assumption.
import { HOUR, MINUTE } from '../constants/time.js';
import { dayRange, shiftDay, toIso } from '../lib/days.js';
import { entryFields } from '../lib/diary/entries.js';

const LAST_DAY = '2027-01-05';
const DISHES = [
	{ hour: 8, names: ['toast', 'porridge', 'omelette'] },
	{ hour: 12.75, names: ['sandwich', 'soup', 'salad', 'wrap', 'pasta', 'omelette'] },
	{ hour: 19, names: ['pasta', 'curry', 'pizza', 'stir fry', 'risotto', 'stew', 'soup'] },
];
const INGREDIENTS =
	'garlic onion tomato cheese egg ham chicken lentil mushroom pepper spinach bean tuna avocado olive'.split(
		' ',
	);
const PLURALS = { onion: 'onions', tomato: 'tomatoes', egg: 'eggs', bean: 'beans' };
const habit = (category, name, hour, isExercise) => ({ category, name, hour, isExercise });
const HABITS = [
	habit('drink', 'Coffee', 9),
	habit('drink', 'Green tea', 15),
	habit('drink', 'Red wine', 20),
	habit('drink', 'Beer', 20.5),
	habit('drink', 'Cola', 14),
	habit('drink', 'Orange juice', 8.5),
	habit('food', 'Chocolate', 16),
	habit('activity', 'Screen time', 21),
	habit('activity', 'Gardening', 11, true),
	habit('activity', 'Walk', 13.5, true),
	habit('activity', 'Gym', 18, true),
	habit('activity', 'Yoga', 17, true),
];
const ITEMS = HABITS.filter(({ category }) => category !== 'activity').map(({ name }) => name);
const REMEDIES = [
	{ category: 'medication', name: 'Ibuprofen' },
	{ category: 'drink', name: 'Ginger tea' },
	{ category: 'activity', name: 'Lying down' },
];
const PILL = { category: 'medication', name: 'Vitamin D', hour: 7.5 };
const PREVENTIVE = { category: 'medication', name: 'Amitriptyline', hour: 22 };
const NEW_HABITS = [habit('drink', 'Kefir', 10), habit('activity', 'Stretching', 7.7)];

// A symptom with a `rate` comes in attacks, one with `afterMeals` follows that share of meals, and
// any other is rated daily. The pattern acts on the first symptom, `lag` days later.
export const LIVES = {
	Masked: {
		days: 120,
		symptoms: [
			{ name: 'Migraine', rate: 1 / 7 },
			{ name: 'Back pain', usual: 5 },
		],
		pattern: { among: ITEMS, share: [0.2, 0.25], lag: 1, size: 0.65 },
	},
	Ingredient: {
		days: 60,
		symptoms: [
			{ name: 'Bloating', afterMeals: 0.13 },
			{ name: 'Cramps', rate: 0.2 },
			{ name: 'Back pain', usual: 3 },
		],
		pattern: { among: INGREDIENTS, size: 0.7 },
	},
	Crash: {
		days: 120,
		symptoms: [{ name: 'Fatigue', usual: 4 }],
		pattern: { among: ['Gym'], share: [0.25, 0.35], lag: 2, size: 2.5 },
	},
	Weak: {
		days: 365,
		symptoms: [{ name: 'Pain', usual: 4 }],
		pattern: { among: ITEMS, share: [0.2, 0.35], lag: 1, size: 1.2 },
	},
	Rare: {
		days: 365,
		symptoms: [{ name: 'Migraine', rate: 0.1 }],
		pattern: { among: ITEMS, share: [0.05, 0.05], lag: 1, size: 0.7 },
	},
	Helps: {
		days: 120,
		symptoms: [{ name: 'Pain', usual: 5 }],
		pattern: { among: ['Yoga'], share: [0.25, 0.35], lag: 1, size: -2 },
	},
};

const isGoodDay = (events) => events.every(({ intensity = 0 }) => intensity <= 3);

/** What each way of keeping the diary writes down of a day's events. */
export const KEEPING = {
	steadily: { written: (events) => events },
	'30% of days hold only a pill': {
		written: (events, { happens }) => (happens(0.3) ? [PILL] : [PILL, ...events]),
	},
	'a mild rating every morning as well': {
		written: (events, { between }, [{ name }]) => [
			{ category: 'symptom', name, hour: between(7, 7.5), intensity: Math.floor(between(1, 4)) },
			...events,
		],
	},
	'40% less is written on good days': {
		written: (events, { happens }) =>
			events.filter(({ category }) => category === 'symptom' || !isGoodDay(events) || happens(0.6)),
	},
	'a preventive, new habits and fewer symptoms start together': {
		written: (events) => events,
		hasFreshStart: true,
	},
	'80% of good days are not logged': {
		written: (events, { happens }) => (isGoodDay(events) && happens(0.8) ? [] : events),
	},
};

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));
const oneOf = ({ between }, items) => items[Math.floor(between(0, items.length))];

function meal(chance, { hour, names }) {
	const dish = oneOf(chance, names);
	const first = oneOf(chance, INGREDIENTS);
	const others = INGREDIENTS.filter((other) => other !== first);
	const holds = [first, oneOf(chance, others)].slice(0, oneOf(chance, [1, 2, 2]));
	const typed = holds.map((word) => (chance.happens(0.5) && PLURALS[word]) || word);
	const text = oneOf(chance, [
		`${dish} with ${typed.join(' and ')}`,
		`${dish}, ${typed.join(', ')}`,
		`${typed.join(' & ')} ${dish}`,
		`Acme - ${typed.join(' and ')} ${dish}, 1 portion (250 g)`,
	]);
	const name = chance.happens(0.6) ? text[0].toUpperCase() + text.slice(1) : text;
	return { category: 'food', name, hour: chance.around(hour, 0.6), holds };
}

function makePerson(chance, { symptoms, pattern }, isPlanted) {
	const { between, happens } = chance;
	const culprit = oneOf(chance, pattern.among);
	return {
		pattern: { ...pattern, culprit: isPlanted ? culprit : null },
		unloggedShare: between(0.03, 0.15),
		habits: HABITS.map((each) => {
			if (each.name === culprit) return { ...each, share: between(...pattern.share), lean: 1 };
			return { ...each, share: between(0.1, 0.6), lean: happens(0.35) ? 2.5 : 1 };
		}),
		symptoms: symptoms.map((symptom) => ({
			...symptom,
			carryOver: between(0.3, 0.6),
			spread: between(1.3, 1.8),
			weekendShift: between(-0.7, 1),
			excess: 0,
		})),
	};
}

/** One symptom's entries for a day. It leaves in `symptom.excess` what carries over to the next. */
function suffer({ around, between, happens }, symptom, { meals, push, isWeekend, isEased }) {
	const event = (hour, intensity, durationMin) => ({
		category: 'symptom',
		name: symptom.name,
		hour,
		intensity: clamp(Math.round(intensity), 0, 10),
		durationMin,
	});
	if (symptom.usual) {
		symptom.excess = symptom.carryOver * symptom.excess + around(0, symptom.spread);
		const shift = push() + (isWeekend ? symptom.weekendShift : 0) - (isEased ? 2 : 0);
		return [event(clamp(around(16, 3.5), 8, 23), symptom.usual + symptom.excess + shift)];
	}
	const proneness = (symptom.excess ? 1 + symptom.carryOver : 0.9) * (isEased ? 0.4 : 1);
	const starts = symptom.rate
		? [between(6, 22)].filter(() => happens(push()) || happens(symptom.rate * proneness))
		: meals
				.filter((each) => happens(push(each) || symptom.afterMeals * proneness))
				.map(({ hour }) => hour + between(1, 5));
	symptom.excess = starts.length;
	const [worst, longest] = symptom.rate ? [9, 600] : [7, 180];
	return starts.map((hour) =>
		event(hour, between(4, worst), happens(0.5) ? Math.round(between(45, longest)) : null),
	);
}

function liveDay(chance, { habits, symptoms, pattern }, earlierDays, { isWeekend, isEased }) {
	const { around, between, happens } = chance;
	const meals = DISHES.map((dishes) => meal(chance, dishes));
	const isCulprit = ({ name, holds = [name] }) => holds.includes(pattern.culprit);
	const planted = (eaten) =>
		(eaten ? [eaten] : earlierDays.at(-pattern.lag))?.some(isCulprit) ? pattern.size : 0;
	const pains = symptoms.flatMap((symptom, index) =>
		suffer(chance, symptom, { meals, push: index === 0 ? planted : () => 0, isWeekend, isEased }),
	);
	const isLaidUp = pains.some(({ intensity }) => intensity >= 7);
	const done = [
		...habits.filter(({ share, lean }) => happens(Math.min(0.9, share * (isWeekend ? lean : 1)))),
		...NEW_HABITS.filter(() => isEased && happens(0.7)),
	].filter(({ isExercise }) => !(isExercise && isLaidUp && happens(0.7)));
	const remedies = pains.flatMap(({ hour, intensity }) =>
		REMEDIES.filter(() => happens(intensity >= 6 ? 0.6 : 0.03)).map((remedy) => ({
			...remedy,
			hour: hour + between(0.1, 2),
		})),
	);
	const slept = clamp(around(isWeekend ? 7.6 : 7, 1), 3, 11);
	return [
		{ category: 'sleep', hour: 6.9, slept, sleepQuality: Math.floor(between(1, 6)) },
		...meals,
		...done.map((each) => ({ ...each, hour: clamp(around(each.hour, 1), 7, 23.9) })),
		...pains,
		...remedies,
		...(isEased ? [PREVENTIVE] : []),
	];
}

function entryOf(day, { hour, slept, ...values }) {
	const timeAt = (hours) =>
		toIso(Date.parse(day) + Math.round((hours * HOUR) / MINUTE) * MINUTE).replace('Z', '+01:00');
	const occurredAt = timeAt(hour);
	const night = slept && { sleepStart: timeAt(hour - slept), sleepEnd: occurredAt };
	return { ...entryFields({ ...values, ...night, occurredAt }), occurredAt };
}

/** A diary of one of the `LIVES`, and as `planted` what ought to be found in it. */
export function simulateLife(chance, life, { isPlanted = true, keeping = KEEPING.steadily } = {}) {
	const person = makePerson(chance, life, isPlanted);
	const freshStart = keeping.hasFreshStart ? life.days * chance.between(0.3, 0.7) : Infinity;
	const [lived, entries, dailySteps] = [[], [], []];
	for (const date of dayRange(shiftDay(LAST_DAY, 1 - life.days), LAST_DAY)) {
		const isWeekend = [0, 6].includes(new Date(date).getUTCDay());
		const isEased = lived.length >= freshStart;
		lived.push(liveDay(chance, person, lived, { isWeekend, isEased }));
		const steps = chance.around(isWeekend ? 9000 : 6500, 2500);
		dailySteps.push({ date, count: Math.max(0, Math.round(steps)) });
		if (chance.happens(person.unloggedShare)) continue;
		const written = keeping.written(lived.at(-1), chance, life.symptoms);
		entries.push(...written.map((event) => entryOf(date, event)));
	}
	const { culprit, size } = person.pattern;
	const direction = size > 0 ? 'more' : 'less';
	return {
		entries,
		dailySteps,
		planted: culprit && { symptom: life.symptoms[0].name, factor: culprit, direction },
	};
}
