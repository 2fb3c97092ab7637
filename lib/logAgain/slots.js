// A daily medicine's routine, as slots: the times of day at which it is taken.
import { DAY, MINUTE } from '../../constants/time.js';
import { groupBy, sum } from '../collections.js';
import { dayOf, minutesApart } from '../days.js';
import { sizeOf } from '../diary/amounts.js';
import { doseKey } from '../diary/medicines.js';
import { closeness, freshness, rankedBy } from './uses.js';

/**
 * @typedef {import('./uses.js').Use & { key: string }} Dose A use of a medicine, and its `doseKey`
 * @typedef {object} Slot
 * @property {number} minute Its usual minute of the day
 * @property {number} time Some instant at that minute
 * @property {Dose[]} doses Oldest first
 */

export const STOPPED_AFTER = 3 * DAY;
const SPREAD_MINUTES = 60;
const HALF_LIFE_DAYS = 5;
// Further than this from its usual time, a different dose is an extra one and not a change.
export const REACH_MINUTES = 270;
// How much further away a slot may be, and still claim a dose, if that dose is its own.
const PULL_OF_OWN_DOSE = 4;
// How much of the wait for the next slot passes before that slot opens.
const SHARE_OF_WAIT = 2 / 3;

/** @returns {Dose} */
export const asDose = (use) => ({ ...use, key: doseKey(use.entries) });

export const strengthOf = (dose) => sum(dose.entries.map(({ amount }) => sizeOf(amount ?? '')));

export const nearestFirst = (items, minute) =>
	rankedBy(items, (item) => -minutesApart(item.minute, minute));

/** How long the clock takes from one minute of the day to another. */
export const minutesFrom = (first, second) => (second - first + DAY / MINUTE) % (DAY / MINUTE);

const roundOf = (slot, dose) => Math.round((dose.time - slot.time) / DAY);

/** The most doses that two of the last seven days had, so that one extra dose makes no slot. */
function dosesADay(doses) {
	const days = [...groupBy(doses, (dose) => dayOf(dose.time)).values()].slice(-7);
	const [most, next = most] = days.map((day) => day.length).sort((a, b) => b - a);
	return next;
}

/** Takes the busiest time of day, sets aside each day's dose nearest to it, and looks again. */
function usualTimes(doses, count) {
	if (count === 0 || doses.length < 2) return [];
	const weights = doses.map((dose) => freshness(dose, doses.at(-1).time, HALF_LIFE_DAYS));
	const [busiest] = rankedBy(doses, ({ minute }) =>
		sum(doses.map((dose, index) => weights[index] * closeness(dose, minute, SPREAD_MINUTES))),
	);
	const near = doses.filter((dose) => minutesApart(dose.minute, busiest.minute) <= REACH_MINUTES);
	const claimed = [...groupBy(near, (dose) => roundOf(busiest, dose)).values()].map(
		(round) => nearestFirst(round, busiest.minute)[0],
	);
	const rest = doses.filter((dose) => !claimed.includes(dose));
	return [busiest, ...usualTimes(rest, count - 1)];
}

const isFree = (slot, dose) =>
	slot.doses.length === 0 || roundOf(slot, slot.doses.at(-1)) !== roundOf(slot, dose);

/** For a slot that already has a dose that day: keeps the usual one, and returns the extra, if any. */
function placeSecond(dose, { doses }) {
	const [usual, first] = [doses.at(-2), doses.at(-1)];
	if (dose.key === usual?.key) return doses.splice(-1, 1, dose);
	// Tablets taken apart are still one dose, if together they make up the usual one.
	const whole = asDose({ ...dose, entries: [...first.entries, ...dose.entries] });
	if (whole.key !== usual?.key) return [dose];
	doses.splice(-1, 1, whole);
	return [];
}

/** Puts a dose in its slot. Returns the doses that this leaves without one. */
function place(dose, slots) {
	if (slots.length === 0) return [dose];
	const byDistance = nearestFirst(slots, dose.minute);
	const distance = (slot) => minutesApart(slot.minute, dose.minute);
	const isOwn = (slot) => slot.doses.at(-1)?.key === dose.key;
	const claims = (slot) =>
		isOwn(slot) &&
		isFree(slot, dose) &&
		distance(slot) <= PULL_OF_OWN_DOSE * distance(byDistance[0]);
	const slot = byDistance.find(claims) ?? byDistance[0];

	if (!isOwn(slot) && !isFree(slot, dose)) return placeSecond(dose, slot);
	if (!isOwn(slot) && distance(slot) > REACH_MINUTES) return [dose];
	slot.doses.push(dose);
	return [];
}

/** Two doses running at a quite different hour move a slot there, as when shifts change. */
function following(slot) {
	const [previous, latest = previous] = slot.doses.slice(-2);
	const hasMoved =
		minutesApart(latest.minute, slot.minute) > REACH_MINUTES &&
		minutesApart(latest.minute, previous.minute) <= SPREAD_MINUTES;
	return hasMoved ? { ...slot, minute: latest.minute, time: latest.time } : slot;
}

/**
 * Sorts one medicine's doses, oldest first, into the slots that are still kept and the `extras`.
 * @returns {{ slots: Slot[], extras: Dose[] }}
 */
export function routineOf(doses) {
	const all = usualTimes(doses, dosesADay(doses)).map(({ minute, time }) => ({
		minute,
		time,
		doses: [],
	}));
	const extras = doses.flatMap((dose) => place(dose, all));
	const isKept = (slot) => doses.at(-1).time - slot.doses.at(-1)?.time < STOPPED_AFTER;
	const givenUp = all.filter((slot) => !isKept(slot)).flatMap((slot) => slot.doses);
	return { slots: all.filter(isKept).map(following), extras: [...givenUp, ...extras] };
}

/** Whether a slot is filled far less often than the others, as by a top-up when it is needed. */
export function isOccasional(slot, slots) {
	const since = slot.doses.at(-1).time - 7 * DAY;
	const lately = ({ doses }) => doses.filter(({ time }) => time > since).length;
	return lately(slot) < Math.max(...slots.map(lately)) / 2;
}

/** The slot that was filled last, for as long as it is too soon for the next dose. */
export function slotStillInForce(slots, now) {
	const [filled] = rankedBy(slots, ({ doses }) => doses.at(-1).time);
	const dose = filled?.doses.at(-1);
	if (!dose || now < dose.time) return undefined;
	const waits = slots.map((slot) => {
		const minutes = minutesFrom(dose.minute, slot.minute);
		const wasTakenEarly = slot === filled && minutes <= REACH_MINUTES;
		return minutes * MINUTE + (wasTakenEarly ? DAY : 0);
	});
	return now - dose.time < SHARE_OF_WAIT * Math.min(...waits) ? filled : undefined;
}
