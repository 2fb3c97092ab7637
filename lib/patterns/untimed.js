// A row that is imported or filled in later without a time is stored at exactly noon. People also
// eat lunch and round their times to the hour, so the rest of the diary says which noon is which.
import { HOUR } from '../../constants/time.js';
import { groupBy } from '../collections.js';

export const NOON = 12 * 60;

const isOffNoon = ({ clock }) => clock !== NOON;
const isFood = ({ entry }) => entry.category === 'food';
const isTaken = ({ entry }) => entry.category !== 'symptom';
const isWrittenThatDay = ({ entry }) =>
	Date.parse(entry.createdAt) - Date.parse(entry.occurredAt) < 12 * HOUR;

/**
 * Sets `isUntimed` on rows of takings and symptoms. On a day that has other times, noon is a real one
 * for what was written that day, a meal beside timed meals, and a name that usually has a time.
 */
export function markUntimed(rows) {
	const timedOn = groupBy(rows.filter(isOffNoon), ({ day }) => day);
	for (const own of groupBy(rows, ({ entry }) => entry.name).values()) {
		const atNoon = own.filter((row) => !isOffNoon(row));
		const isUsuallyTimed = atNoon.length < own.length / 2;
		for (const row of atNoon) {
			const vouches = (other) =>
				isWrittenThatDay(row) ||
				(isFood(row) && isFood(other)) ||
				(isUsuallyTimed && isTaken(other));
			row.isUntimed = !timedOn.get(row.day)?.some(vouches);
		}
	}
}
