// Reads a daily medicine's story from its doses. People miss doses, log one twice and mistype, and
// none of that is a change.
import { LATEST_DAY } from '../../constants/time.js';
import { groupBy, unique } from '../collections.js';
import { shiftDay } from '../days.js';
import { amountKey } from '../diary/amounts.js';

/**
 * A day's doses of one medicine.
 * @typedef {{ key: string, amount: string, times: number }[]} Regimen
 */

/**
 * @typedef {object} DoseChange
 * @property {'started'|'changed'|'stopped'} type
 * @property {string} day The first day on which it held
 * @property {?Regimen} regimen From then on, or null if stopped or no dose was typed
 */

// All three count logged days, since an unlogged one says nothing about what was taken.
const DAYS_WITHOUT_BEFORE_A_START = 3;
const DAYS_WITHOUT_IF_STOPPED = 7;
const DAYS_TO_SETTLE = 7;

const regimenOf = (doses) =>
	[...groupBy(doses, ({ amount }) => amountKey(amount))].map(([key, own]) => ({
		key,
		amount: own[0].amount,
		times: own.length,
	}));

const timesIn = (regimen, key) => regimen.find((dose) => dose.key === key)?.times ?? 0;
const isPartOf = (part, whole) => part.every(({ key, times }) => times <= timesIn(whole, key));
const isSame = (a, b) => isPartOf(a, b) && isPartOf(b, a);

/** Whether three days running share no strength, as in a taper that steps down every day. */
function areSteps(regimens) {
	const keys = regimens.flat().map(({ key }) => key);
	return regimens.length === 3 && unique(keys).length === keys.length;
}

/** Whether the first of the regimens `ahead` takes over from `current`, given those `behind`. */
function takesOver(current, ahead, behind) {
	const [next] = ahead;
	const daysOn = (regimen) => ahead.filter((other) => isSame(other, regimen)).length;
	if (isPartOf(next, current)) return daysOn(next) === DAYS_TO_SETTLE;
	// Near the end, a dose that was also taken last week may just have come round again.
	if (ahead.length < DAYS_TO_SETTLE && behind.some((other) => isSame(other, next))) return false;
	const isStep = areSteps([...behind.slice(-2), next]) || areSteps([current, ...ahead.slice(0, 2)]);
	return daysOn(next) > Math.max(isStep ? 0 : 1, 2 * daysOn(current));
}

/** The regimens that held in an unbroken course, each as `{ day, regimen }`. */
function regimensOf(course) {
	const days = course
		.filter(({ doses }) => doses.every(({ amount }) => amount))
		.map(({ day, doses }) => ({ day, regimen: regimenOf(doses) }));
	const regimens = days.map(({ regimen }) => regimen);
	const held = days.slice(0, 1);
	days.forEach(({ day, regimen }, index) => {
		if (isSame(regimen, held.at(-1).regimen)) return;
		const ahead = regimens.slice(index, index + DAYS_TO_SETTLE);
		const behind = regimens.slice(Math.max(0, index - DAYS_TO_SETTLE), index);
		if (!takesOver(held.at(-1).regimen, ahead, behind)) return;
		// A course often begins in the evening, with only part of a day's doses.
		if (index === 1 && isPartOf(regimens[0], regimen)) held.pop();
		held.push({ day, regimen });
	});
	return held;
}

/**
 * `taken` holds `{ day, place, doses }` for each day with a dose, where `place` is its index among
 * the `loggedDayCount` logged days. A medicine that was there when the diary began has no start.
 * `longestGap` is the most days that its schedule puts between two doses.
 * @returns {{ from: string, to: string, regimen: ?Regimen, changes: DoseChange[] }[]} Each unbroken
 *   course, with the regimen that it began on
 */
export function coursesOf(taken, loggedDayCount, longestGap = 1) {
	const daysIfStopped = Math.max(DAYS_WITHOUT_IF_STOPPED, 2 * longestGap);
	const courses = [];
	taken.forEach((dayTaken, index) => {
		const missed = index === 0 ? Infinity : dayTaken.place - taken[index - 1].place - 1;
		if (missed >= daysIfStopped) courses.push([]);
		courses.at(-1).push(dayTaken);
	});

	return courses.map((course) => {
		const [first, last] = [course[0], course.at(-1)];
		const [{ regimen = null } = {}, ...laterRegimens] = regimensOf(course);
		const hasStart = first.place >= Math.max(DAYS_WITHOUT_BEFORE_A_START, longestGap);
		const hasStopped = loggedDayCount - 1 - last.place >= daysIfStopped;
		const changes = [
			hasStart && { type: 'started', day: first.day, regimen },
			...laterRegimens.map((held) => ({ type: 'changed', ...held })),
			hasStopped && { type: 'stopped', day: shiftDay(last.day, 1), regimen: null },
		].filter(Boolean);
		return { from: first.day, to: hasStopped ? last.day : LATEST_DAY, regimen, changes };
	});
}
