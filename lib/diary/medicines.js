import { groupBy, unique } from '../collections.js';
import { dayOf, daysBetween } from '../days.js';
import { nameKey } from './names.js';

const WEEK = 7;
const DAYS_A_WEEK_IF_DAILY = 5;
// Someone who opens the diary on only some days has few full weeks to show.
const SHARE_OF_LOGGED_DAYS_IF_DAILY = 0.8;

export const isMedicine = (entry) => entry.category === 'medication';

/** Equal for the same tablets of one medicine, in any order and however they were spaced. */
export const doseKey = (entries) =>
	entries
		.map((entry) => nameKey(entry.amount ?? ''))
		.sort()
		.join('\n');

/** Of days in order, those that lie in some week which holds five or more of them. */
const daysInFullWeeks = (days) =>
	unique(
		days.flatMap((first, index) => {
			const run = days.slice(index, index + DAYS_A_WEEK_IF_DAILY);
			return run.length === DAYS_A_WEEK_IF_DAILY && daysBetween(first, run.at(-1)) < WEEK
				? run
				: [];
		}),
	);

function looksDaily(days, loggedDays) {
	const regular = daysInFullWeeks(days).length;
	if (regular === 0) return false;
	if (regular >= days.length / 2) return true;
	const chances = loggedDays().filter((day) => day >= days[0] && day <= days.at(-1)).length;
	return days.length >= chances * SHARE_OF_LOGGED_DAYS_IF_DAILY;
}

const daysOf = (entries) => unique(entries.map((entry) => dayOf(entry.occurredAt))).sort();

/**
 * Whether each medicine among entries of every category is taken daily or as needed. A course that
 * has ended is still daily. `corrections` is the setting `medicineKinds`, and outranks the entries.
 * @returns {Map<string, 'daily'|'asNeeded'>} By `nameKey`
 */
export function medicineKinds(entries, corrections = {}) {
	// Seldom needed, and the slowest step.
	let logged;
	const loggedDays = () => (logged ??= daysOf(entries));
	const corrected = new Map(Object.entries(corrections));
	const byName = groupBy(entries.filter(isMedicine), (entry) => nameKey(entry.name));
	return new Map(
		[...byName].map(([key, doses]) => [
			key,
			corrected.get(key) ?? (looksDaily(daysOf(doses), loggedDays) ? 'daily' : 'asNeeded'),
		]),
	);
}
