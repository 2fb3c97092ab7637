// A link on the same day is tested only on full days: those that say what was eaten, drunk or done.
// Someone who writes that down only when ill has plenty of good days, and none to compare with.
import { isFull } from './keptDays.js';
import { MIN_DAYS } from './thresholds.js';

/** How many more of these days must be full, where there would be enough if they all were. */
const shortfallIn = (days) =>
	days.length < MIN_DAYS ? 0 : Math.max(0, MIN_DAYS - days.filter(isFull).length);

/** How many more full good days it takes to test all of these `items` against an outcome. */
export function fullDaysLacking({ days }, { isDaily, intensities, values }, items) {
	if (days.filter(({ takings }) => takings.length > 0).length < MIN_DAYS) return 0;
	const good = days.slice(0, -1).filter((day, at) => day.isLogged && !intensities[at]);
	const lackingWithout = (item) => {
		const present = new Set(item.days);
		return shortfallIn(
			days.filter((day, at) => day.isKept && values[at] !== null && !present.has(at)),
		);
	};
	const hasThinDays = days.some((day) => day.isKept && !isFull(day));
	return Math.max(
		isDaily ? 0 : shortfallIn(good),
		...(hasThinDays ? items.map(lackingWithout) : []),
	);
}
