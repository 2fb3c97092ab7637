import { LIMITS } from '../../constants/limits.js';
import { HOUR, MINUTE } from '../../constants/time.js';
import { groupBy, sum } from '../collections.js';
import {
	atClock,
	clockOfMinute,
	dayOf,
	minuteOfDay,
	minutesApart,
	shiftDay,
	wholeMinute,
} from '../days.js';
import { isSleep, longestSleep, spanOf, spansOverlap } from '../diary/sleep.js';
import { sleepDraft } from './sleepDraft.js';

const WITHOUT_HISTORY = { bed: '23:00', wake: '07:00' };
const RECENT_NIGHTS = 9;
const SHORTEST_MAIN_SLEEP = 3 * HOUR;
const DEFAULT_NAP_MINUTES = 30;
const PAST_NAP_END = '15:00';

/**
 * The bedtime and wake time of the most typical recent main sleep. Taking both from one sleep keeps
 * a shift worker's two rhythms from being averaged into one that they never keep.
 */
export function usualSleepTimes(entries) {
	const mains = [...groupBy(entries.filter(isSleep), (sleep) => dayOf(sleep.sleepEnd)).values()]
		.map((sleeps) => spanOf(longestSleep(sleeps)))
		.filter(({ start, end }) => end - start >= SHORTEST_MAIN_SLEEP)
		.sort((a, b) => b.end - a.end)
		.slice(0, RECENT_NIGHTS)
		.map(({ start, end }) => ({ bed: minuteOfDay(start), wake: minuteOfDay(end) }));
	if (mains.length === 0) return WITHOUT_HISTORY;

	const oddness = (one) =>
		sum(mains.map(({ bed, wake }) => minutesApart(bed, one.bed) + minutesApart(wake, one.wake)));
	const typical = mains.reduce((best, one) => (oddness(one) < oddness(best) ? one : best));
	return { bed: clockOfMinute(typical.bed), wake: clockOfMinute(typical.wake) };
}

const usualSpan = ({ bed, wake }, wakeDay) => ({
	start: atClock(bed < wake ? wakeDay : shiftDay(wakeDay, -1), bed),
	end: atClock(wakeDay, wake),
});

const napEnding = (end, minutes) => ({
	start: wholeMinute(end) - minutes * MINUTE,
	end: wholeMinute(end),
});

export const napDraft = (now, minutes) =>
	sleepDraft(napEnding(now, minutes), { wakeDay: dayOf(now), mayFallBack: true });

function latestFreeNap(before, logged) {
	const nap = napEnding(before, DEFAULT_NAP_MINUTES);
	const clash = logged.filter((span) => spansOverlap(span, nap)).sort((a, b) => b.end - a.end)[0];
	if (!clash) return nap;
	return clash.end < nap.end ? { ...nap, start: clash.end } : latestFreeNap(clash.start, logged);
}

function defaultSpan({ day, now, usual, logged, isStillInBed }) {
	const isToday = day === dayOf(now);
	const minute = wholeMinute(now);
	const latestStarted = (isToday ? [1, 0, -1] : [0])
		.map((shift) => usualSpan(usual, shiftDay(day, shift)))
		.find(({ start, end }) => (isStillInBed ? end : start) < minute);
	const main = latestStarted && { ...latestStarted, end: Math.min(latestStarted.end, minute) };

	const isFree = main && main.start < main.end && !logged.some((span) => spansOverlap(span, main));
	if (isFree) return main;
	return latestFreeNap(isToday ? now : Math.min(atClock(day, PAST_NAP_END), now), logged);
}

/**
 * What the editor offers for a new sleep on `day`: the remembered bedtime if there is one, else the
 * usual night, else a nap. It is never in the future and never overlaps a logged sleep.
 */
export function newSleepDraft({ day, now, history, nearby, wentToBedAt, isUp }) {
	const isToday = day === dayOf(now);
	const rules = { wakeDay: day, mayFallBack: isToday };
	// Someone who has only just gone to bed, and has not said that they are up, means an earlier sleep.
	const isStillInBed = !isUp && now - Date.parse(wentToBedAt) < HOUR;
	if (isToday && wentToBedAt && !isStillInBed) {
		const span = { start: wholeMinute(wentToBedAt), end: wholeMinute(now) };
		const isOverdue = span.end - span.start > LIMITS.sleepHours * HOUR;
		return isOverdue
			? sleepDraft({ ...span, end: null }, { wakeDay: null })
			: sleepDraft(span, rules);
	}
	const logged = [...history, ...nearby].filter(isSleep).map(spanOf);
	return sleepDraft(
		defaultSpan({ day, now, usual: usualSleepTimes(history), logged, isStillInBed }),
		rules,
	);
}
