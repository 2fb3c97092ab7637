// Simulated people follow a prescription, and look at a medicine's chip whenever a dose is due.
import { DAY, HOUR, MINUTE } from '../constants/time.js';
import { atClock, clockOfMinute, shiftDay } from '../lib/days.js';
import { faceOf } from '../lib/logAgain/faces.js';
import { learnMedicines } from '../lib/logAgain/learning.js';
import { suggest } from '../lib/logAgain/suggestions.js';
import { chanceFrom } from './chance.js';
import { fieldsAt } from './entries.js';

const DAYS = 36;
const LEARNING_DAYS = 16;
const HOME = 'Europe/Berlin';
const AWAY = ['Europe/London', 'Asia/Dubai', 'America/Los_Angeles', 'Pacific/Auckland'];
const HOURS = [[8], [23.75], [8, 20], [19, 22], [7, 13, 19], [7, 12, 18, 22]];

const pick = (chance, items) => items[Math.floor(chance.between(0, items.length))];

/** For each kind of slot, its tablets on a day. `base` differs from slot to slot. */
const PLANS = {
	steady: (base) => [base],
	twoTablets: (base) => [base, 25],
	taper: (base, day) => [base - 5 * Math.floor(day / 6)],
	alternating: (base, day) => [base + (day % 2)],
};

function prescription(chance) {
	const daily = pick(chance, HOURS).map((hour, index) => {
		const plan = pick(chance, Object.keys(PLANS));
		return { name: 'Daily', hour, plan, tabletsOn: (day) => PLANS[plan](100 * (index + 1), day) };
	});
	const { hour } = daily[0];
	return [
		...daily,
		{ name: 'Companion', hour, plan: 'steady', tabletsOn: () => [7] },
		{ name: 'Weekly', hour, tabletsOn: (day) => (day % 7 ? [] : [15]) },
		{ name: 'Alternate days', hour, tabletsOn: (day) => (day % 2 ? [] : [3]) },
	];
}

/** The sittings of one day, in order. Some are missed and some are late. */
function sittingsOn(day, slots, chance) {
	const at = (hour) => atClock(shiftDay('2027-03-01', day), clockOfMinute(hour * 60));
	let previous = -Infinity;
	return [...new Set(slots.map(({ hour }) => hour))]
		.filter(() => !chance.happens(0.08))
		.map((hour) => {
			const minutesLate = chance.happens(0.08) ? chance.between(30, 120) : chance.between(-25, 25);
			previous = Math.max(previous + HOUR, at(hour) + minutesLate * MINUTE);
			const due = slots.filter((slot) => slot.hour === hour && slot.tabletsOn(day).length > 0);
			return { now: Math.round(previous), due };
		});
}

const labelsOf = (slot, day) => slot.tabletsOn(day).map((amount) => `${slot.name} ${amount} mg`);

/** What one tap on a medicine's chip would save. Nothing, if it would ask. */
function savedByTap(name, history, now, movedAt) {
	const medicines = learnMedicines(history, now, { movedAt });
	const chip = suggest(history, medicines, now).repeats.find(({ entries }) =>
		entries.some((entry) => entry.name === name),
	);
	const { entries, isTaken, isInDoubt } = faceOf(chip, medicines, now, true);
	return isTaken || isInDoubt ? [] : entries;
}

/**
 * Yields `{ where, saved, prescribed, isPlain }` for each look. `isPlain` is for an unchanging dose
 * at home, which should need no question.
 */
export function* followPrescription(seed, setZone) {
	const chance = chanceFrom(seed);
	const slots = prescription(chance);
	const flightDay = chance.happens(0.4) ? Math.floor(chance.between(18, 24)) : null;
	const history = [];
	let movedAt;
	setZone(HOME);

	function look(slot, { now, due }, day) {
		const saved = savedByTap(slot.name, history, now, movedAt);
		const prescribed = due
			.filter(({ name }) => saved.some((entry) => entry.name === name))
			.flatMap((one) => labelsOf(one, day));
		return {
			where: `seed ${seed}, day ${day}, ${slot.plan} at ${slot.hour}`,
			saved: saved
				.map(({ name, amount }) => `${name} ${amount}`)
				.sort()
				.join(),
			prescribed: prescribed.sort().join(),
			isPlain: !movedAt && ['steady', 'twoTablets'].includes(slot.plan),
		};
	}

	for (let day = 0; day < DAYS; day++) {
		if (day === flightDay) {
			setZone(pick(chance, AWAY));
			movedAt = Date.parse(history.at(-1).occurredAt) + DAY / 4;
			continue;
		}
		for (const sitting of sittingsOn(day, slots, chance)) {
			if (day >= LEARNING_DAYS) yield look(pick(chance, sitting.due), sitting, day);
			for (const slot of sitting.due) {
				const tablet = (amount) =>
					fieldsAt(sitting.now, 'medication', { name: slot.name, amount: `${amount} mg` });
				history.push(...slot.tabletsOn(day).map(tablet));
			}
		}
	}
}
