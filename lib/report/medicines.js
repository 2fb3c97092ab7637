import { groupBy } from '../collections.js';
import { shiftDay } from '../days.js';
import { amountKey } from '../diary/amounts.js';
import { daysOf, latestSchedule, scheduleOf } from '../diary/schedules.js';
import { whatFollowed } from './afterDose.js';
import { DAYS_COMPARED } from './beforeAfter.js';
import { chosen } from './dayFacts.js';
import { coursesOf } from './doseChanges.js';
import { historyRange } from './history.js';
import { earlier, lastWholeMonths, later, within } from './ranges.js';

/**
 * @typedef {object} Medicine
 * @property {string} key
 * @property {string} name
 * @property {'daily'|'asNeeded'} kind
 * @property {{ day: string, place: number, doses: object[] }[]} taken Its days in the scope
 * @property {string[]} amounts The doses that were typed, apart from any regimen's
 * @property {{ eased: number, continued: number, unrecorded: number }} [followed] As needed: doses
 *   by what followed them
 * @property {import('./doseChanges.js').DoseChange[]} [changes] Daily: up to the scope's end
 * @property {?import('./doseChanges.js').Regimen} [regimen] Daily: the last that held
 * @property {import('../diary/schedules.js').Schedule} [schedule] Daily: if it is really rarer
 * @property {number} [daysDue] Daily: the scope's logged days within its courses
 */

const LATEST_DAYS = 14;

/** For each medicine, `{ key, day, place, doses }` for every day on which it was taken. */
const daysTaken = (history) =>
	groupBy(
		history.days.flatMap(({ day, doses }, place) =>
			[...groupBy(doses, ({ key }) => key)].map(([key, own]) => ({
				key,
				day,
				place,
				doses: own.map(({ entry }) => entry),
			})),
		),
		({ key }) => key,
	);

/** The amounts typed on these days, grouped by the dose that they stand for. */
const amountsOn = (taken) =>
	groupBy(
		taken.flatMap(({ doses }) => doses.flatMap(({ amount }) => amount ?? [])),
		amountKey,
	);

function episodesAround(place, history, keys) {
	const nearby = history.days.slice(Math.max(0, place - 1), place + 2);
	const touching = nearby.flatMap(({ episodes }) => chosen(episodes, keys));
	const byId = new Map(touching.map((episode) => [episode.id, episode]));
	return [...byId.values()].sort((a, b) => a.start - b.start);
}

function asNeededFacts(taken, history, { keys }) {
	const followed = { eased: 0, continued: 0, unrecorded: 0 };
	for (const { place, doses } of taken) {
		const episodes = episodesAround(place, history, keys);
		for (const dose of doses) followed[whatFollowed(dose, episodes)]++;
	}
	const commonestFirst = [...amountsOn(taken).values()].sort((a, b) => b.length - a.length);
	return { followed, amounts: commonestFirst.map((own) => own.at(-1)) };
}

/** The doses outside a regimen that keep being taken, or were on the last day and may be a change. */
function amountsBeside(regimen, taken) {
	const latest = amountsOn(taken.slice(-1));
	return [...amountsOn(taken.slice(-LATEST_DAYS))]
		.filter(
			([key, own]) =>
				(own.length > 1 || latest.has(key)) && !regimen?.some((dose) => dose.key === key),
		)
		.map(([, own]) => own.at(-1));
}

function dailyFacts(everyDayTaken, history, scope) {
	const days = daysOf(everyDayTaken.flatMap(({ doses }) => doses));
	const schedule = latestSchedule(days);
	const longestGap = (scheduleOf(days) ?? schedule)?.longest;
	const courses = coursesOf(everyDayTaken, history.days.length, longestGap).filter(
		({ from }) => from <= scope.to,
	);
	const changes = courses.flatMap((course) => course.changes).filter(({ day }) => day <= scope.to);
	const { from, regimen: first } = courses.at(-1);
	const { day = from, regimen = first } =
		changes.findLast((change) => change.day >= from && change.regimen) ?? {};
	const due = courses.flatMap((course) =>
		within(history.days, {
			from: later(course.from, scope.from),
			to: earlier(course.to, scope.to),
		}),
	);
	return {
		// The oldest days were read only to be the "before" of later changes.
		changes: within(changes, { ...scope, from: shiftDay(history.from, DAYS_COMPARED) }),
		regimen,
		schedule,
		amounts: amountsBeside(regimen, within(everyDayTaken, { from: day, to: scope.to })),
		daysDue: due.length,
	};
}

const lastChange = ({ changes }) => changes.at(-1)?.day ?? '';

/**
 * The medicines taken in a scope. The daily ones that changed last come first, and the as-needed
 * ones that were taken most.
 * @returns {{ daily: Medicine[], asNeeded: Medicine[] }}
 */
export function medicinesIn(whole, scope) {
	const range = historyRange(scope.from, whole.to);
	const history = { ...whole, ...range, days: within(whole.days, range) };
	const medicines = { daily: [], asNeeded: [] };
	for (const [key, everyDayTaken] of daysTaken(history)) {
		const taken = within(everyDayTaken, scope);
		if (taken.length === 0) continue;
		const kind = history.kinds.get(key);
		const facts =
			kind === 'daily'
				? dailyFacts(everyDayTaken, history, scope)
				: asNeededFacts(taken, history, scope);
		medicines[kind].push({ key, kind, name: taken.at(-1).doses.at(-1).name, taken, ...facts });
	}
	const byUse = (a, b) => b.taken.length - a.taken.length;
	medicines.daily.sort((a, b) => lastChange(b).localeCompare(lastChange(a)) || byUse(a, b));
	medicines.asNeeded.sort(byUse);
	return medicines;
}

/** Both kinds in one list. Those in recent use come first, and a steady daily one after the others. */
export function mostTellingFirst({ daily, asNeeded }, today) {
	const recently = lastWholeMonths(3, today).from;
	const isRecent = ({ taken }) => taken.at(-1).day >= recently;
	const isSteady = ({ changes }) => changes?.length === 0;
	return [...daily, ...asNeeded].sort(
		(a, b) => isRecent(b) - isRecent(a) || isSteady(a) - isSteady(b),
	);
}
