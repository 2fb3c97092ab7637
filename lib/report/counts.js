import { median } from '../collections.js';
import { daysBetween } from '../days.js';
import { minutesSince } from '../diary/episodes.js';
import { chosen, levelOf, MARKS } from './dayFacts.js';
import { splitRange, within } from './ranges.js';

/**
 * The figures of a stretch of days. "Usual" is the median, and what is unknown is null.
 * @typedef {object} Counts
 * @property {string} from
 * @property {string} to
 * @property {number} dayCount
 * @property {number} loggedDays
 * @property {number} symptomDays
 * @property {Object<string, number>} daysMarked Logged days by their mark
 * @property {number} medicineDays Days with any as-needed medicine
 * @property {?number} usualIntensity Of each rated symptom day's highest
 * @property {import('../diary/episodes.js').Episode[]} episodes Those that began in it
 * @property {?number} usualMinutes Of the timed episodes
 * @property {?number} worstIntensity Of the episodes
 * @property {number} nights
 * @property {?number} usualSleep In hours
 * @property {{ day: string, mark: string, pain: ?number, hasMedicine: boolean }[]} days Logged ones
 */

const known = (values) => values.filter((value) => value !== null);

const greatest = (values) => values.reduce((most, value) => Math.max(most, value), null);

/** An episode's length in minutes, or null if its end was never logged. */
export const lengthOf = ({ start, end, isOpen }) => (isOpen ? null : minutesSince(start, end));

/**
 * @param {import('./history.js').History} history
 * @param {import('./history.js').Scope} scope
 * @returns {Counts}
 */
export function countDays(history, { from, to, keys }) {
	const logged = within(history.days, { from, to });
	const days = logged.map((facts) => ({
		day: facts.day,
		...levelOf(facts, keys),
		hasMedicine: facts.doses.some(({ key }) => history.kinds.get(key) === 'asNeeded'),
	}));
	const daysMarked = Object.fromEntries(
		MARKS.map((mark) => [mark, days.filter((day) => day.mark === mark).length]),
	);
	const episodes = logged.flatMap(({ onsets }) => chosen(onsets, keys));
	const lengths = known(episodes.map(lengthOf));
	const peaks = known(episodes.map(({ intensity }) => intensity));
	const nights = known(logged.map(({ sleepHours }) => sleepHours));
	return {
		from,
		to,
		dayCount: daysBetween(from, to) + 1,
		loggedDays: days.length,
		symptomDays: days.length - daysMarked.fine,
		daysMarked,
		medicineDays: days.filter(({ hasMedicine }) => hasMedicine).length,
		usualIntensity: median(days.map(({ pain }) => pain).filter(Boolean)),
		episodes,
		usualMinutes: median(lengths),
		worstIntensity: greatest(peaks),
		nights: nights.length,
		usualSleep: median(nights),
		days,
	};
}

/** The counts of each 'week', 'month' or 'year' in a scope, oldest first. */
export const countEach = (unit, history, scope) =>
	splitRange(scope, unit).map((part) => countDays(history, part));
