// Each medicine's routine, learnt from the latest entries.
import { DAY } from '../../constants/time.js';
import { isMedicine, medicineKinds } from '../diary/medicines.js';
import { nameKey } from '../diary/names.js';
import { daysTaken, paceOf } from './pace.js';
import { asDose, routineOf } from './slots.js';
import { happenedBy, usesByItem } from './uses.js';

export const ROUTINE_SPAN = 21 * DAY;
const FEWEST_ROUTINE_DAYS = 4;
const DAYS_TO_SETTLE = 14;
const NO_ROUTINE = { slots: [], extras: [] };

const isTidy = ({ slots, extras }, recent) =>
	extras.length === 0 &&
	recent.every(({ key }) => slots.some(({ doses }) => doses[0].key === key)) &&
	slots.every(
		({ doses }) =>
			doses.length >= FEWEST_ROUTINE_DAYS && doses.every(({ key }) => key === doses[0].key),
	);

/** Clock times from before a change of time zone say nothing, and the first few since say little. */
function trustedRoutine(doses, movedAt) {
	const recent = doses.filter(({ time }) => doses.at(-1).time - time < ROUTINE_SPAN);
	const local = recent.filter(({ time }) => time >= movedAt);
	const days = daysTaken(local).length;
	if (days < FEWEST_ROUTINE_DAYS) return NO_ROUTINE;
	const routine = routineOf(local);
	const isSettling = local.length < recent.length && days < DAYS_TO_SETTLE;
	return isSettling && !isTidy(routine, recent) ? NO_ROUTINE : routine;
}

/**
 * What the history says of each medicine, by `itemKey`. `corrections` is the setting
 * `medicineKinds`, and `movedAt` comes from `arrivalIn`.
 */
export function learnMedicines(history, now, { corrections, movedAt = -Infinity } = {}) {
	const past = happenedBy(history, now);
	const kinds = medicineKinds(past, corrections);
	const medicines = [...usesByItem(past.filter(isMedicine))].map(([key, uses]) => {
		const doses = uses.map(asDose);
		const pace = paceOf(doses, kinds.get(nameKey(uses[0].entries[0].name)));
		return [
			key,
			{ doses, ...pace, ...(pace.isDaily ? trustedRoutine(doses, movedAt) : NO_ROUTINE) },
		];
	});
	return new Map(medicines);
}

/** The instant since which the phone has been in `zone`, going by the setting `doseZone`. */
export function arrivalIn(zone, doseZone, now) {
	if (doseZone && doseZone.zone !== zone) return now;
	return doseZone?.since ? Date.parse(doseZone.since) : undefined;
}
