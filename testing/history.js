import { EARLIEST_DAY } from '../constants/time.js';
import { dayRange } from '../lib/days.js';
import { daysFrom } from '../lib/diary/day.js';
import { piecesOf } from '../lib/diary/pieces.js';
import { factsOf } from '../lib/report/dayFacts.js';
import { historyOf } from '../lib/report/history.js';
import { fieldsAt, stored } from './entries.js';

/** The whole history that these sets of fields would give once saved. */
export function historyFrom(fieldSets, { today = '2027-01-06', corrections, ...rows } = {}) {
	const days = daysFrom({ ...rows, entries: fieldSets.flatMap(piecesOf).map(stored) });
	return historyOf({ from: EARLIEST_DAY, to: today, days: days.map(factsOf) }, corrections);
}

export const symptomAt = (time, intensity, durationMin = null, name = 'Migraine') =>
	fieldsAt(time, 'symptom', { name, intensity, durationMin });

export const doseAt = (time, name, amount = null) => fieldsAt(time, 'medication', { name, amount });

/** Something that is no symptom, on every day of a range. */
export const mealsOn = (from, to) =>
	dayRange(from, to).map((day) => fieldsAt(`${day}T12:00`, 'food', { name: 'Toast' }));
