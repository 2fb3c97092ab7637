// When a slot's latest dose may not be the next one. The chip then asks instead of guessing.
import { HOUR } from '../../constants/time.js';
import { unique } from '../collections.js';
import { minutesApart } from '../days.js';
import { doseKey } from '../diary/medicines.js';
import { minutesFrom, REACH_MINUTES } from './slots.js';

// Enough to see a weekly pattern twice.
const JUDGED_DOSES = 16;
const SETTLED_AFTER_DOSES = 8;
const FAR_MINUTES = 180;
const CLEARLY_NEARER_MINUTES = 45;
const ON_TIME_MINUTES = 30;
const WITHIN_A_DAY = 18 * HOUR;
const MISSED_AFTER = 36 * HOUR;

/** The tablets that `part` lacks of `whole`, or none if it holds anything else. */
export function tabletsLeft(whole, part) {
	const left = [...whole.entries];
	for (const entry of part.entries) {
		const index = left.findIndex((tablet) => doseKey([tablet]) === doseKey([entry]));
		if (index < 0) return [];
		left.splice(index, 1);
	}
	return left;
}

/** Whether the dose moves in steps, as in a taper, or keeps coming back to earlier ones. */
function keepsChanging(doses) {
	const keys = doses.slice(-JUDGED_DOSES).map(({ key }) => key);
	const changes = keys.map((key, index) => index > 0 && key !== keys[index - 1]);
	const returns = keys.filter((key, index) => changes[index] && keys.indexOf(key) < index);
	const hasSettled = !changes.slice(1 - SETTLED_AFTER_DOSES).includes(true);
	return (unique(keys).length > 2 || returns.length >= 2) && !hasSettled;
}

/** The dose before the latest, if it was the same twice running, or else the latest. */
export const usualOf = (doses) =>
	doses.length > 2 && doses.at(-2).key === doses.at(-3).key ? doses.at(-2) : doses.at(-1);

/** Until it is repeated, a different dose is as likely a one-off as a change. */
function mayBeAOneOff(doses) {
	const [previous, latest = previous] = doses.slice(-2);
	const isPartOfUsual = tabletsLeft(usualOf(doses), latest).length > 0;
	return latest.key !== previous.key && !isPartOfUsual;
}

const isUnsteady = (doses) => keepsChanging(doses) || mayBeAOneOff(doses);

/** For a medicine with no slots, whose doses may yet depend on the time of day or on the need. */
export function isInDoubtAtAnyHour(doses) {
	const latest = doses.slice(-SETTLED_AFTER_DOSES);
	const differsWithinADay = latest
		.slice(1)
		.some(
			(dose, index) =>
				dose.key !== latest[index].key && dose.time - latest[index].time < WITHIN_A_DAY,
		);
	return differsWithinADay || usualOf(doses).key !== doses.at(-1).key || isUnsteady(doses);
}

/** For the slot of a routine that is nearest to the moment `{ time, minute }`. */
export function isSlotInDoubt(slot, { slots, extras }, moment) {
	const latest = slot.doses.at(-1);
	const differs = (dose) => dose.key !== latest.key;
	const others = slots.filter((other) => other !== slot);
	const distance = (item) => minutesApart(item.minute, moment.minute);
	const isFar = distance(slot) >= FAR_MINUTES;
	const isAsNear = (item) => distance(item) < distance(slot) + CLEARLY_NEARER_MINUTES;
	const lateness = (item) => minutesFrom(item.minute, moment.minute);
	const mayBeLateFor = (other) =>
		distance(slot) > ON_TIME_MINUTES && lateness(other) <= Math.min(REACH_MINUTES, lateness(slot));
	const wasMissed = moment.time - latest.time > MISSED_AFTER;

	const mayBeAnotherSlot = others.some(
		(other) =>
			!other.isTaken &&
			differs(other.doses.at(-1)) &&
			(isFar || isAsNear(other) || mayBeLateFor(other)),
	);
	const mayBeAnExtra = extras
		.filter(differs)
		.some(
			(extra) =>
				(extra.time > latest.time && (wasMissed || isAsNear(extra))) ||
				distance(extra) + CLEARLY_NEARER_MINUTES < distance(slot),
		);
	const mayHoldAnotherSlotsDose =
		slot.doses.slice(-3).some(differs) &&
		others.some((other) => !other.doses.slice(-2).every(differs));
	const mayChangeWithAnother = others.some(({ doses }) => {
		const [before, changed = before] = doses.slice(-2);
		return changed.time > latest.time && differs(changed) && !differs(before);
	});

	return (
		mayBeAnotherSlot ||
		mayChangeWithAnother ||
		mayBeAnExtra ||
		mayHoldAnotherSlotsDose ||
		isUnsteady(slot.doses)
	);
}
