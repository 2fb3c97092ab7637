// Each symptom as something to be explained: a value for every day, and the moment that it began.
import { dayVerdict } from '../diary/symptoms.js';
import { isAttended } from './keptDays.js';
import { markRemedies } from './remedies.js';
import { middleOf } from './statistics.js';
import { DAY_MINUTES, MIN_DAYS, SETTLED_DAYS } from './thresholds.js';

/**
 * @typedef {object} OutcomeValues
 * @property {'onset'|'intensity'} measure Attacks are judged by whether one began, and a symptom
 *   that is there most days by how bad it was
 * @property {boolean} isDaily Whether it is logged on nearly every day
 * @property {boolean} isRated
 * @property {Map<string, object>} models Shared by the questions that compare the same days
 * @property {object[]} flares Its entries, less the routine ratings of a daily symptom
 * @property {(?number)[]} intensities The worst of each day, 0 without it, null when unknown
 * @property {(?number)[]} values Each day's `measure`, null when unknown
 * @property {(day: number) => object | undefined} startOn The entry with which a day's value began
 *
 * @typedef {import('./layOut.js').LaidOutSymptom & OutcomeValues} Outcome
 */

const DAILY_SHARE = 0.85;
const CLEAR_MAJORITY = 0.55;
const UNRATED = 5;
// A rating this close to the day's worst is taken as the start of the same flare.
const FLARE_POINTS = 2;

/** Whether widely spread ratings stop short at 2 or 3, as when fainter ones go unwritten. */
function leavesOutFaint(ratings) {
	const used = new Set(ratings);
	const lowest = Math.min(...used);
	const isCommon = ratings.filter((rating) => rating === lowest).length >= ratings.length / 15;
	return [2, 3].includes(lowest) && used.size >= 5 && isCommon;
}

/** @returns {Outcome} */
function outcomeOf(symptom, days) {
	const { byDay, onsets } = symptom;
	const parts = [...byDay.values()].flat();
	const ratings = parts.flatMap(({ entry }) => entry.intensity ?? []);
	const isRated = ratings.length >= parts.length / 2;
	const usual = middleOf(ratings.filter(Boolean)) ?? UNRATED;
	const ratingOf = ({ entry }) => entry.intensity ?? usual;

	// Someone may begin or stop rating a symptom daily partway through their diary.
	const rated = [...byDay.keys()];
	const stretch = days.slice(Math.min(...rated), Math.max(...rated) + 1);
	const isDaily =
		byDay.size >= Math.min(SETTLED_DAYS, days.length / 2) &&
		byDay.size >= DAILY_SHARE * stretch.filter(isAttended).length &&
		byDay.size > CLEAR_MAJORITY * stretch.filter(({ isLogged }) => isLogged).length;

	const isSilenceFree = !isDaily || leavesOutFaint(ratings);
	const intensities = days.map((day, index) => {
		if (byDay.has(index)) return Math.max(...byDay.get(index).map(ratingOf));
		return day.isWatched && (isSilenceFree || day.isMarkedFine) ? 0 : null;
	});
	const felt = onsets.filter((onset) => ratingOf(onset) > 0);
	const begun = new Set(felt.map(({ day }) => day));
	const knownDays = intensities.filter((value) => value !== null).length;
	const isGraded = isRated && new Set(ratings).size > 1 && (isDaily || begun.size > knownDays / 2);

	const values = intensities.map((intensity, day) => {
		if (intensity === null || day === days.length - 1) return null;
		return isGraded ? intensity : Number(begun.has(day));
	});
	if (!isGraded) for (const day of daysTakenUp(felt)) if (day < days.length) values[day] = null;

	const measure = isGraded ? 'intensity' : 'onset';
	function startOn(day) {
		const floor = isGraded ? intensities[day] - FLARE_POINTS : 0;
		const isNew = (part) => isGraded || part.day === day;
		return byDay.get(day)?.find((part) => isNew(part) && ratingOf(part) >= Math.max(floor, 1));
	}
	const isFlare = (part) => ratingOf(part) > (isDaily ? Math.min(usual, UNRATED - 1) : 0);
	const flares = parts.filter((part) => !part.isUntimed && isFlare(part));
	return {
		...symptom,
		onsets: felt,
		flares,
		models: new Map(),
		measure,
		isDaily,
		isRated,
		intensities,
		values,
		startOn,
	};
}

/** Days on which no attack could begin, since an earlier one ran on past noon. */
const daysTakenUp = (onsets) =>
	onsets.flatMap(({ day, end }) =>
		Array.from({ length: Math.round(end / DAY_MINUTES) - 1 - day }, (_, index) => day + 1 + index),
	);

/** Whether the diary is opened only when something hurts, which leaves nothing to compare with. */
function hasOnlyBadDays(days, outcomes) {
	const isMild = (part) => dayVerdict(part.entry.intensity) === 'good';
	const isGood = (index) => outcomes.every(({ byDay }) => byDay.get(index)?.every(isMild) ?? true);
	// Good days with only a pill or a night say nothing of what was eaten or done on them.
	const logsTakings = days.filter(({ takings }) => takings.length > 0).length >= MIN_DAYS;
	const counts = (day) => isAttended(day) || (day.isWatched && !(day.isKept && logsTakings));
	const counted = days.flatMap((day, index) => (counts(day) ? index : []));
	const hasGaps = counted.length < 0.7 * days.length;
	const goodDays = counted.filter(isGood).length;
	return hasGaps && counted.length >= 3 && goodDays < Math.min(MIN_DAYS, counted.length / 5);
}

/** A laid-out diary with `outcomes` for its symptoms, and as `burdens` their sum on each day. */
export function* withOutcomes({ symptoms, ...diary }) {
	const { days } = diary;
	const outcomes = [];
	const burdens = days.map(() => 0);
	for (const symptom of symptoms) {
		outcomes.push(outcomeOf(symptom, days));
		for (const day of symptom.byDay.keys()) burdens[day] += outcomes.at(-1).intensities[day];
		yield;
	}
	markRemedies(diary, outcomes);
	return { ...diary, outcomes, burdens, hasOnlyBadDays: hasOnlyBadDays(days, outcomes) };
}
