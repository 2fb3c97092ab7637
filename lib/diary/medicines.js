import { HOUR } from '../../constants/time.js';
import { groupBy } from '../collections.js';
import { daysBetween, minuteOfDay, minutesApart } from '../days.js';
import { amountKey } from './amounts.js';
import { nameKey } from './names.js';
import { daysOf, doseDay, scheduleOf } from './schedules.js';
import { isRealSymptom } from './symptoms.js';

const WEEK = 7;
const DAYS_A_WEEK_IF_DAILY = 5;
// Someone who opens the diary on only some days has few full weeks to show.
const SHARE_OF_LOGGED_DAYS_IF_DAILY = 0.8;
// A bad spell can fill a week with painkillers too, but at any hour.
const LONGEST_BAD_SPELL_DAYS = 9;
const SAME_HOUR_MINUTES = 90;
const DOSES_TIMED = 24;
const FEWEST_SKIPPED_DAYS = 4;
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

const during = (days, others) => others.filter((day) => day >= days[0] && day <= days.at(-1));

/** Whether there is a time of day at which it was taken on most of its days. */
function keepsAnHour(doses) {
	const taken = doses
		.map(timeOf)
		.map((time) => ({ day: doseDay(time), minute: minuteOfDay(time) }));
	const dayCount = (some) => new Set(some.map(({ day }) => day)).size;
	const around = (one) =>
		taken.filter(({ minute }) => minutesApart(minute, one.minute) <= SAME_HOUR_MINUTES);
	return taken.some((dose) => dayCount(around(dose)) > dayCount(taken) / 2);
}

const attacksIn = (entries) =>
	entries.filter((entry) => isRealSymptom(entry) && entry.intensity !== 0);

/** Someone who hurts on most days takes a painkiller on most, but not on the others. */
function skipsFineDays(days, entries, loggedDays) {
	const [taken, felt] = [new Set(days), new Set(daysOf(attacksIn(entries)))];
	if (days.filter((day) => felt.has(day)).length <= MOST * days.length) return false;
	const fine = during(days, loggedDays()).filter((day) => !felt.has(day));
	const skipped = fine.filter((day) => !taken.has(day)).length;
	return skipped >= FEWEST_SKIPPED_DAYS && skipped > MOST * fine.length;
}

/**
 * Weekend and menstrual attacks keep a rhythm too, and so does what is taken for them. A symptom
 * that is there on most days precedes any dose, and says nothing.
 */
function followsAttacks(doses, days, entries) {
	const attacks = attacksIn(entries);
	if (during(days, daysOf(attacks)).length > MOST * daysBetween(days[0], days.at(-1))) return false;
	const onsets = attacks.map(timeOf);
	const isRelief = (time) =>
		onsets.some(
			(onset) => time - onset <= RELIEF_WINDOW.before && onset - time <= RELIEF_WINDOW.after,
		);
	return doses.map(timeOf).filter(isRelief).length > doses.length * MOST;
}

function looksDaily(doses, days, entries, loggedDays) {
	const regular = daysInFullWeeks(days).size;
	if (regular === 0) return false;
	// A diary of bad days alone has no fine day to skip, and a painkiller on every logged one.
	const answersAttacks = () => followsAttacks(doses, days, entries);
	const mayBeRelief = () =>
		days.length <= LONGEST_BAD_SPELL_DAYS ||
		skipsFineDays(days, entries, loggedDays) ||
		answersAttacks();
	if (!keepsAnHour(doses.slice(-DOSES_TIMED)) && mayBeRelief()) return false;
	if (regular >= days.length / 2) return true;
	const fewestDays = during(days, loggedDays()).length * SHARE_OF_LOGGED_DAYS_IF_DAILY;
	return days.length >= fewestDays && !answersAttacks();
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
		const isRegular =
			looksDaily(doses, days, entries, loggedDays) || looksScheduled(doses, days, entries);
		return isRegular ? 'daily' : 'asNeeded';
	}
	const corrected = new Map(Object.entries(corrections));
	const byName = groupBy(entries.filter(isMedicine), (entry) => nameKey(entry.name));
	return new Map([...byName].map(([key, doses]) => [key, corrected.get(key) ?? kindOf(doses)]));
}
