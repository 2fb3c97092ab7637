// For someone who logs their meals, a day with almost none was simply not written down. For someone
// who logs only a suspect or two, it is a day without them.
import { groupBy } from '../collections.js';
import { middleOf } from './statistics.js';
import { MIN_DAYS } from './thresholds.js';

const NAMES_IN_A_FULL_DAY = 3;
// This far before any meal, the diary was of another kind, such as imported attacks and sleeps.
const OTHER_ERA_DAYS = 21;
const MOST_BAD_DAYS = 0.75;

/**
 * Whether bad days come with a list, however short, that goes beyond a suspect or two. Everything on
 * it would look like a trigger beside fine days that hold nothing.
 */
function listsOnBadDays(days) {
	const bad = days.filter(({ isUnwell }) => isUnwell);
	const lists = bad.map(({ takings }) => takings).filter(({ length }) => length > 0);
	const rarer = [...groupBy(lists.flat(), ({ entry }) => entry.name).values()]
		.sort((a, b) => b.length - a.length)
		.slice(NAMES_IN_A_FULL_DAY - 1);
	return lists.length >= MOST_BAD_DAYS * bad.length && rarer.flat().length >= MIN_DAYS;
}

/** Sets each day's `isKept` and `isWatched`. The last day may still be running, so it is neither. */
export function markKeptDays(days) {
	const variety = days.map(({ takings }) => new Set(takings.map(({ entry }) => entry.name)).size);
	const usual = middleOf(variety.filter(Boolean));
	const logsMeals = usual >= NAMES_IN_A_FULL_DAY || listsOnBadDays(days);
	const [firstMeal, firstReport] = [
		variety.findIndex(Boolean),
		days.findIndex((day) => day.isReported),
	];
	const isOtherEra = (index) =>
		index >= firstReport && index < firstMeal && firstMeal - firstReport >= OTHER_ERA_DAYS;
	days.slice(0, -1).forEach((day, index) => {
		day.isKept = logsMeals ? variety[index] > (day.isReported ? 0 : usual / 3) : day.isLogged;
		day.isWatched = day.isKept || day.isReported || (day.isLogged && isOtherEra(index));
	});
}

/** Whether the person was writing more that day than a pill or a night's sleep. */
export const isAttended = (day) => day.isReported || (day.isKept && day.takings.length > 0);

/** Whether a day can show what did and did not come before a symptom. */
export const isFull = (day) => day.isKept && isAttended(day);
