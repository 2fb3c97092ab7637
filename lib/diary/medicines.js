import { HOUR } from '../../constants/time.js';
import { groupBy } from '../collections.js';
import { daysBetween, minuteOfDay, minutesApart } from '../days.js';
import { amountKey } from './amounts.js';
import { nameKey } from './names.js';
import { daysOf, scheduleOf } from './schedules.js';
import { isRealSymptom } from './symptoms.js';

const WEEK = 7;
const DAYS_A_WEEK_IF_DAILY = 5;
// Someone who opens the diary on only some days has few full weeks to show.
const SHARE_OF_LOGGED_DAYS_IF_DAILY = 0.8;
// A bad spell can fill a week with painkillers too, but at any hour.
const LONGEST_BAD_SPELL_DAYS = 9;
const SAME_HOUR_MINUTES = 90;
// People often take the tablet first, and log the symptom when they can.
const RELIEF_WINDOW = { before: 12 * HOUR, after: HOUR };
const MOST = 0.6;

export const isMedicine = (entry) => entry.category === 'medication';

/** Equal for the same tablets of one medicine, in any order and however they were typed. */
export const doseKey = (entries) =>
	entries
		.map((entry) => amountKey(entry.amount ?? ''))
		.sort()
		.join('\n');

/** Of days in order, those that lie in some week which holds five or more of them. */
const daysInFullWeeks = (days) =>
	new Set(
		days.flatMap((first, index) => {
			const run = days.slice(index, index + DAYS_A_WEEK_IF_DAILY);
			return run.length === DAYS_A_WEEK_IF_DAILY && daysBetween(first, run.at(-1)) < WEEK
				? run
				: [];
		}),
	);

const timeOf = (entry) => Date.parse(entry.occurredAt);

const countDuring = (days, others) =>
	others.filter((day) => day >= days[0] && day <= days.at(-1)).length;

/** Whether there is a time of day at which it was taken on most of its days. */
function keepsAnHour(doses, days) {
	const minuteOf = (dose) => minuteOfDay(dose.occurredAt);
	const around = (one) =>
		doses.filter((dose) => minutesApart(minuteOf(dose), minuteOf(one)) <= SAME_HOUR_MINUTES);
	return doses.some((dose) => daysOf(around(dose)).length > days.length / 2);
}

function looksDaily(doses, days, loggedDays) {
	const regular = daysInFullWeeks(days).size;
	if (regular === 0) return false;
	if (days.length <= LONGEST_BAD_SPELL_DAYS && !keepsAnHour(doses, days)) return false;
	if (regular >= days.length / 2) return true;
	return days.length >= countDuring(days, loggedDays()) * SHARE_OF_LOGGED_DAYS_IF_DAILY;
}

/**
 * Weekend and menstrual attacks keep a rhythm too, and so does what is taken for them. A symptom
 * that is there on most days precedes any dose, and says nothing.
 */
function followsAttacks(doses, days, entries) {
	const attacks = entries.filter((entry) => isRealSymptom(entry) && entry.intensity !== 0);
	if (countDuring(days, daysOf(attacks)) > MOST * daysBetween(days[0], days.at(-1))) return false;
	const onsets = attacks.map(timeOf);
	const isRelief = (time) =>
		onsets.some(
			(onset) => time - onset <= RELIEF_WINDOW.before && onset - time <= RELIEF_WINDOW.after,
		);
	return doses.map(timeOf).filter(isRelief).length > doses.length * MOST;
}

/** Leaves out any daily spell, since many a course starts daily and then thins out. */
function looksScheduled(doses, days, entries) {
	const daily = daysInFullWeeks(days);
	const schedule = scheduleOf(days.filter((day) => !daily.has(day)));
	return Boolean(schedule) && !followsAttacks(doses, days, entries);
}

/**
 * Whether each medicine among entries of every category is taken as needed, or is `daily`, which
 * stands for any schedule, a weekly one too. A course that has ended keeps its kind. `corrections`
 * is the setting `medicineKinds`, and outranks the entries.
 * @returns {Map<string, 'daily'|'asNeeded'>} By `nameKey`
 */
export function medicineKinds(entries, corrections = {}) {
	// Seldom needed, and the slowest step.
	let logged;
	const loggedDays = () => (logged ??= daysOf(entries));
	function kindOf(doses) {
		const days = daysOf(doses);
		const isRegular = looksDaily(doses, days, loggedDays) || looksScheduled(doses, days, entries);
		return isRegular ? 'daily' : 'asNeeded';
	}
	const corrected = new Map(Object.entries(corrections));
	const byName = groupBy(entries.filter(isMedicine), (entry) => nameKey(entry.name));
	return new Map([...byName].map(([key, doses]) => [key, corrected.get(key) ?? kindOf(doses)]));
}
