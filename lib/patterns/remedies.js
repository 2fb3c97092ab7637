// What is taken because of one symptom often comes before the next: lying down for a headache is no
// trigger of the nausea that follows it.
import { groupBy, sum } from '../collections.js';
import { DAY_MINUTES, TOGETHER_MINUTES } from './thresholds.js';

const TAKEN_WITHIN = 3 * 60;
const SLOT_MINUTES = 5;
const SLOTS_A_DAY = DAY_MINUTES / SLOT_MINUTES;
const HABIT_SCORE = 2.5;

const slotOf = (minutes) => Math.floor(minutes / SLOT_MINUTES);

/**
 * Sets `isRemedy` on the takings that came during a flare, for each name that does so more often
 * than its times of day explain.
 */
export function markRemedies({ days, takings }, outcomes) {
	const inFlare = new Uint8Array(days.length * SLOTS_A_DAY);
	const daysInFlare = new Int32Array(SLOTS_A_DAY);
	for (const { at, entry } of outcomes.flatMap(({ flares }) => flares)) {
		const last = slotOf(at + Math.max(TAKEN_WITHIN, entry.durationMin ?? 0));
		for (let slot = slotOf(at + TOGETHER_MINUTES); slot <= last; slot++) {
			if (inFlare[slot] === 0) daysInFlare[slot % SLOTS_A_DAY]++;
			inFlare[slot] = 1;
		}
	}
	const dayCount = days.filter((day) => day.isReported || day.takings.length > 0).length;
	const timed = takings.filter(({ isUntimed }) => !isUntimed);
	for (const own of groupBy(timed, ({ entry }) => entry.name.toLowerCase()).values()) {
		const during = own.filter(({ at }) => inFlare[slotOf(at)]);
		const expected = sum(own.map(({ clock }) => daysInFlare[slotOf(clock)])) / dayCount;
		if (during.length - expected > 1 + HABIT_SCORE * Math.sqrt(expected)) {
			for (const taking of during) taking.isRemedy = true;
		}
	}
}
