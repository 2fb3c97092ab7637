// Where each medicine stands now, so that one tap never logs a wrong dose, or a second unawares.
import { HOUR } from '../../constants/time.js';
import { groupBy, unique } from '../collections.js';
import { dayOf, minuteOfDay } from '../days.js';
import { isMedicine } from '../diary/medicines.js';
import { itemKey } from '../diary/names.js';
import { isInDoubtAtAnyHour, isSlotInDoubt, tabletsLeft, usualOf } from './doubts.js';
import { ROUTINE_SPAN } from './learning.js';
import { daysSince, isRestDay } from './pace.js';
import { isOccasional, nearestFirst, slotStillInForce, STOPPED_AFTER } from './slots.js';

/**
 * One medicine at one moment.
 * @typedef {object} Standing
 * @property {import('./slots.js').Dose} last Its latest dose
 * @property {import('./slots.js').Dose[]} doses Those of the nearest slot, or all if it has none
 * @property {?import('./slots.js').Dose} taken The dose that makes another one now a second
 * @property {import('../diary/entries.js').Entry[]} next What is left to take
 * @property {boolean} isInDoubt Whether `next` is only a guess
 * @property {import('./slots.js').Dose[]} choices Its recent doses, the slot's own first
 * @property {boolean} isExpected Whether it is daily, usual on this day and slot, and was taken in
 *   that slot yesterday. A missed dose cannot be told from the end of a course, nor today's extra
 *   dose from a new one that was taken late.
 * @property {boolean} isDue Whether it is coming due by elapsed time, which holds in any time zone
 */

const JUST_LOGGED = HOUR;
const TAKEN_FOR = { sameDay: 18 * HOUR, pastMidnight: 8 * HOUR };
const DUE_AFTER = 16 * HOUR;
const MOST_CHOICES = 4;

function countsAsTaken({ time }, { isDaily, schedule }, now) {
	if (!isDaily) return now - time < JUST_LOGGED || daysSince(time, now) < schedule?.shortest;
	return now - time < (dayOf(time) === dayOf(now) ? TAKEN_FOR.sameDay : TAKEN_FOR.pastMidnight);
}

function recentChoices(own, all) {
	const recent = (doses) => doses.filter(({ time }) => all.at(-1).time - time < ROUTINE_SPAN);
	const newestFirst = [...recent(all), ...own.slice(-8)].reverse();
	return [...groupBy(newestFirst, ({ key }) => key).values()]
		.map(([latest]) => latest)
		.slice(0, MOST_CHOICES);
}

function whatIsNext(doses, taken, isGuess) {
	const latest = doses.at(-1);
	const usual = usualOf(doses);
	const lacking = isGuess ? [] : tabletsLeft(usual, latest);
	// A tablet that was left out last time may have been forgotten, or stopped.
	if (!taken) return { next: latest.entries, isInDoubt: isGuess || lacking.length > 0 };
	// What was taken may have been an extra, with the usual dose still to come.
	const wasUnusual = lacking.length === 0 && latest.key !== usual.key;
	return { next: lacking, isInDoubt: isGuess || wasUnusual };
}

/** @returns {Standing} */
export function standingOf(medicine, now) {
	const { isDaily, schedule, extras } = medicine;
	const moment = { time: now, minute: minuteOfDay(now) };
	const isTaken = (doses) => countsAsTaken(doses.at(-1), medicine, now);
	const slots = medicine.slots.map((slot) => ({ ...slot, isTaken: isTaken(slot.doses) }));
	const inForce = slotStillInForce(slots, now);
	const slot = inForce ?? nearestFirst(slots, moment.minute)[0];
	const { doses } = slot ?? medicine;
	const taken = inForce || isTaken(doses) ? doses.at(-1) : null;
	const last = medicine.doses.at(-1);
	const isOnCourse = isDaily && now - last.time < STOPPED_AFTER && !isRestDay(medicine.days, now);
	const isKeptUp = isOnCourse || daysSince(last.time, now) <= schedule?.longest;
	const isGuess = slot ? isSlotInDoubt(slot, { slots, extras }, moment) : isInDoubtAtAnyHour(doses);
	const [before] = doses.slice(taken ? -2 : -1);
	const wasLeftOut = daysSince(before.time, taken?.time ?? now) > 1;
	const mayBeDone = isGuess && extras.some(({ time }) => daysSince(time, now) === 0);
	return {
		last,
		doses,
		taken,
		...whatIsNext(doses, taken, isGuess),
		choices: recentChoices(doses, medicine.doses),
		isExpected: isOnCourse && !wasLeftOut && !mayBeDone && !(slot && isOccasional(slot, slots)),
		isDue: isKeptUp && !taken && now - last.time >= DUE_AFTER,
	};
}

/**
 * What a tap on a chip of these medicines is about: whatever is left to take, or else what was taken.
 * It is saved at once only if it is neither taken nor in doubt.
 */
export function offerOf(standings) {
	const open = standings.filter(({ next }) => next.length > 0);
	const isTaken = open.length === 0;
	const offered = isTaken ? standings : open;
	return {
		entries: offered.flatMap(({ next, taken }) => (isTaken ? taken.entries : next)),
		isTaken,
		isInDoubt: offered.some(({ isInDoubt }) => isInDoubt),
	};
}

/**
 * The dose for an editor to fill in: that of the medicine's slot nearest to `instant`. It is null
 * when that would be a guess, or is more than one tablet.
 */
export function usualDoseAt(medicines, entry, instant) {
	if (!medicines.has(itemKey(entry))) return entry.amount;
	const { doses, taken, next, isInDoubt } = standingOf(medicines.get(itemKey(entry)), instant);
	const tablets = taken && next.length > 0 ? next : doses.at(-1).entries;
	return isInDoubt || tablets.length > 1 ? null : tablets[0].amount;
}

/** The tablets that would make `entry`, if it were repeated now, a second dose. */
export function alreadyTaken(medicines, entry, now) {
	const medicine = isMedicine(entry) && medicines.get(itemKey(entry));
	const offer = medicine && offerOf([standingOf(medicine, now)]);
	return offer?.isTaken ? offer.entries : [];
}

/** The latest entry of each medicine among `entries` that `logged` holds within an hour of now. */
export function justLogged(entries, logged, now) {
	const recent = logged.filter(
		(entry) => isMedicine(entry) && Math.abs(now - Date.parse(entry.occurredAt)) < JUST_LOGGED,
	);
	return unique(entries.filter(isMedicine).map(itemKey))
		.map((key) => recent.findLast((entry) => itemKey(entry) === key))
		.filter(Boolean);
}
