// What this person is most likely to log now, worked out from their latest entries alone.
import { HOUR, MINUTE } from '../../constants/time.js';
import { groupBy, sum, unique } from '../collections.js';
import { dayOf, dayStart, minuteOfDay, minutesApart } from '../days.js';
import { isMedicine } from '../diary/medicines.js';
import { nameKey } from '../diary/names.js';
import { BAD_DAY_MIN_PAIN, highestPain, isRealSymptom, isSymptom } from '../diary/symptoms.js';
import { standingOf } from './doses.js';
import { closeness, freshness, happenedBy, rankedBy, usesByItem } from './uses.js';

/**
 * One usual item, or a set of them, that Today offers to log again. An item is on one chip at most.
 * @typedef {object} Chip
 * @property {string} key The same for as long as it holds the same items
 * @property {'symptom'|'medicine'|'habit'} kind A habit is a food, drink or activity
 * @property {string[]} items Their `itemKey`s
 * @property {import('../diary/entries.js').Entry[]} entries What it repeats. A medicine's chip may
 *   log less, or ask: `offerOf` decides that at the moment of the tap.
 */

/** How many of the latest days with entries the app learns from. */
export const RECENT_LOGGED_DAYS = 45;
export const REPEAT_CHIPS = 8;

const SYMPTOM_CHIPS = 10;
const HALF_LIFE_DAYS = 21;
const SPREAD_MINUTES = 90;
const AT_ANY_HOUR = 0.03;
const JUST_LOGGED = 2 * HOUR;
const RANKING_STEP = 15 * MINUTE;
const DEMOTION = 0.1;
// A forgotten dose matters more than a forgotten coffee.
const DOSE_WEIGHT = 1.5;
const RELIEF_WEIGHT = 2;
const DAYS_WITHOUT_IF_STOPPED = 4;
const SITTING = 5 * MINUTE;
const JUDGED_SITTINGS = 3;
const FEWEST_SHARED_SITTINGS = 2;
const SAME_ROUND = 12 * HOUR;

const wasJustLogged = (uses, now) => now - uses.at(-1).time < JUST_LOGGED;

const latestTimes = (uses) => uses.slice(-JUDGED_SITTINGS).map(({ time }) => time);

/** Counts only days with entries, so that a break from the diary stops no medicine. */
function startOfLatestDays(entries) {
	const days = new Set();
	const first = entries.findLast(
		(entry) => days.add(dayOf(entry.occurredAt)).size === DAYS_WITHOUT_IF_STOPPED,
	);
	return first ? dayStart(dayOf(first.occurredAt)) : -Infinity;
}

function habitItem([key, uses], { weightOf, now }) {
	const weights = uses.map(weightOf);
	const likeliest = uses[weights.indexOf(Math.max(...weights))];
	const isDone = wasJustLogged(uses, now);
	return {
		key,
		kind: 'habit',
		entries: uses.at(-1).entries.slice(-1),
		score: sum(weights) * (isDone ? DEMOTION : 1),
		sittings: latestTimes(
			uses.filter(({ minute }) => minutesApart(minute, likeliest.minute) <= SPREAD_MINUTES),
		),
		// Once part of a meal is logged, the rest must be reachable without logging that part twice.
		company: `habit ${isDone}`,
	};
}

function medicineItem([key, medicine], { weightOf, now, leftOutSince, earlierAttacks }) {
	const { last, doses, taken, next, isInDoubt, isExpected, isDue } = standingOf(medicine, now);
	const isStopped = medicine.isDaily && last.time < leftOutSince;
	const wasRelief = ({ time }) =>
		!medicine.isDaily &&
		earlierAttacks.some((attack) => Math.abs(time - attack.time) < JUST_LOGGED);
	const weight = sum(
		medicine.doses.map((dose) => (wasRelief(dose) ? RELIEF_WEIGHT : weightOf(dose))),
	);
	return {
		key,
		kind: 'medicine',
		entries: [...(taken?.entries ?? []), ...next],
		score: weight * (next.length === 0 || isStopped ? DEMOTION : DOSE_WEIGHT),
		keepsPlace: isDue,
		sittings: latestTimes(taken ? doses.slice(0, -1) : doses),
		company: isInDoubt
			? key
			: `medicine ${medicine.isDaily} ${isExpected} ${medicine.schedule?.shortest}`,
	};
}

function symptomItem([key, uses], { weightOf }) {
	const entries = uses.flatMap((use) => use.entries);
	const areas = [...groupBy(entries, (entry) => nameKey(entry.bodyArea ?? '')).values()];
	const usual = areas.reduce((best, area) => (area.length >= best.length ? area : best));
	return {
		key,
		kind: 'symptom',
		entries: [{ ...entries.at(-1), bodyArea: usual.at(-1).bodyArea }],
		score: sum(uses.map(weightOf)),
		keepsPlace: highestPain(entries) >= BAD_DAY_MIN_PAIN,
	};
}

/** How many sittings are in both of two lists of times, in order. Every pair of items comes here. */
function countShared(ours, theirs) {
	let shared = 0;
	for (let one = 0, other = 0; one < ours.length && other < theirs.length;) {
		const gap = ours[one] - theirs[other];
		if (gap > SITTING) other++;
		else one++;
		if (gap <= SITTING && gap >= -SITTING) shared++;
	}
	return shared;
}

/** Whether two items of the same `company` were logged together at two of their last three sittings. */
function goTogether(a, b) {
	if (a.company !== b.company) return false;
	if (countShared(a.sittings, b.sittings) < FEWEST_SHARED_SITTINGS) return false;
	// A medicine that was lately left out may have been stopped, or cut to alternate days.
	const wereBothTaken = (back) => Math.abs(a.sittings.at(back) - b.sittings.at(back)) < SAME_ROUND;
	return a.kind !== 'medicine' || [-1, -2].every(wereBothTaken);
}

function inSets(items) {
	const sets = [];
	for (const item of items) {
		const set = sets.find((members) => members.every((member) => goTogether(member, item)));
		if (set) set.push(item);
		else sets.push([item]);
	}
	return sets;
}

/** @returns {Chip[]} The likeliest `count` sets, making room for those that keep their place. */
function likeliestChips(sets, count) {
	const ranked = rankedBy(sets, (set) => Math.max(...set.map(({ score }) => score)));
	const kept = ranked.filter((set) => set.some(({ keepsPlace }) => keepsPlace));
	const shown = unique([...kept, ...ranked]).slice(0, Math.max(count, kept.length + count / 2));
	return ranked
		.filter((set) => shown.includes(set))
		.map((set) => {
			const items = set.map(({ key }) => key);
			const entries = set.flatMap((item) => item.entries);
			return { key: items.join('\n'), kind: set[0].kind, items, entries };
		});
}

/**
 * @param {import('../diary/entries.js').Entry[]} history Oldest first
 * @param {Map} medicines From `learnMedicines`
 * @returns {{ symptoms: Chip[], repeats: Chip[] }} Likeliest first
 */
export function suggest(history, medicines, now) {
	const named = happenedBy(history, now).filter((entry) => entry.name !== null);
	const newest = Date.parse(named.at(-1)?.occurredAt);
	// In steps, so that the order does not shift from one minute to the next.
	const minute = minuteOfDay(now - (now % RANKING_STEP));
	const weightOf = (use) =>
		(AT_ANY_HOUR + closeness(use, minute, SPREAD_MINUTES)) * freshness(use, newest, HALF_LIFE_DAYS);

	const symptoms = [...usesByItem(named.filter(isRealSymptom))];
	const habits = [...usesByItem(named.filter((entry) => !isSymptom(entry) && !isMedicine(entry)))];
	// Of a symptom that was just logged, so that what is taken for it comes forward at any hour.
	const earlierAttacks = symptoms.flatMap(([, uses]) => (wasJustLogged(uses, now) ? uses : []));
	const leftOutSince = startOfLatestDays(named.filter((entry) => !isSymptom(entry)));
	const moment = { weightOf, now, leftOutSince, earlierAttacks };
	const repeats = [
		...[...medicines].map((medicine) => medicineItem(medicine, moment)),
		...habits.map((habit) => habitItem(habit, moment)),
	];
	return {
		symptoms: likeliestChips(
			symptoms.map((symptom) => [symptomItem(symptom, moment)]),
			SYMPTOM_CHIPS,
		),
		repeats: likeliestChips(inSets(repeats), REPEAT_CHIPS),
	};
}
