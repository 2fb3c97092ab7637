import * as fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '../constants/time.js';

const YEAR_START = Date.UTC(2026, 0, 1);
const QUARTER_HOUR = HOUR / 4;

const offsetAt = (instant) => new Date(instant).getTimezoneOffset();

/** The instants of 2026 at which the current zone's clocks change. */
function clockChanges() {
	const changes = [];
	for (let instant = YEAR_START; instant < YEAR_START + 365 * DAY; instant += QUARTER_HOUR) {
		if (offsetAt(instant) !== offsetAt(instant - QUARTER_HOUR)) changes.push(instant);
	}
	return changes;
}

/** Whole minutes within `hours` of a clock change in the current zone, or of the new year. */
export const nearClockChange = (hours) =>
	fc
		.tuple(
			fc.constantFrom(YEAR_START, ...clockChanges()),
			fc.integer({ min: -hours * 60, max: hours * 60 }),
		)
		.map(([change, minutes]) => change + minutes * MINUTE);

export const forAll = (...parts) =>
	fc.assert(fc.property(...parts), { seed: 2027, numRuns: 300, unbiased: true });
