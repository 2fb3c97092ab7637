import { HOUR, MINUTE } from '../../constants/time.js';
import { groupBy, sum } from '../collections.js';
import {
	atClock,
	clockOf,
	dayOf,
	minuteOfDay,
	minutesApart,
	shiftDay,
	wholeMinute,
} from '../days.js';
import { mainNight, nightsOf } from '../diary/nights.js';
import {
	isLaterSleep,
	isSleep,
	lengthOf,
	LONGEST_NIGHT,
	SHORTEST_NIGHT,
	sleepHours,
	spanOf,
	spansOverlap,
} from '../diary/sleep.js';
import { guessedSleepDraft, sleepDraft } from './sleepDraft.js';

const WITHOUT_HISTORY = { bed: '23:00', wake: '07:00', isBroken: false };
const RECENT_NIGHTS = 9;
// Someone who went to bed less than this long ago has not slept yet, and means an earlier sleep.
const SETTLING_IN = HOUR;
const DEFAULT_NAP_MINUTES = 30;
const PAST_NAP_END = '15:00';

/** Leaves out nights imported as bare hours, which were saved all at once and end at noon. */
function timedSleeps(entries) {
	const sleeps = entries.filter(isSleep);
	const atNoon = sleeps.filter(({ sleepEnd }) => clockOf(sleepEnd) === '12:00');
	const batches = [...groupBy(atNoon, ({ createdAt }) => createdAt).values()];
	const untimed = batches.filter((batch) => batch.length > 1).flat();
	return sleeps.filter((sleep) => !untimed.includes(sleep));
}

/**
 * The bedtime and wake time of the most typical recent night. Taking both from one night keeps a
 * shift worker's two rhythms from being averaged into one that they never keep.
 */
export function usualSleepTimes(entries) {
	const nights = [...groupBy(nightsOf(timedSleeps(entries)), ({ end }) => dayOf(end))]
		.map(([day, own]) => mainNight(own, day))
		.filter(({ sleeps }) => sleepHours(sleeps) * HOUR >= SHORTEST_NIGHT)
		.slice(-RECENT_NIGHTS);
	if (nights.length === 0) return WITHOUT_HISTORY;

	const apart = (a, b) => minutesApart(minuteOfDay(a), minuteOfDay(b));
	const oddness = nights.map((one) =>
		sum(nights.map(({ start, end }) => apart(start, one.start) + apart(end, one.end))),
	);
	const { start, end, breaks } = nights[oddness.lastIndexOf(Math.min(...oddness))];
	return { bed: clockOf(start), wake: clockOf(end), isBroken: breaks.length > 0 };
}

const usualSpan = ({ bed, wake }, wakeDay) => ({
	start: atClock(bed < wake ? wakeDay : shiftDay(wakeDay, -1), bed),
	end: atClock(wakeDay, wake),
});

/** The usual nights that could be meant, likeliest first: the last one, then one just begun. */
function likelyNights(usual, day, now, isSettlingIn) {
	const begun = (day === dayOf(now) ? [1, 0, -1] : [0])
		.map((shift) => usualSpan(usual, shiftDay(day, shift)))
		.filter(({ start, end }) => end <= now || (!isSettlingIn && now - start >= SETTLING_IN));
	const last = begun.find(({ start, end }) => end <= now || now - start >= SHORTEST_NIGHT);
	return [last, begun[0]]
		.filter(Boolean)
		.map(({ start, end }) => ({ start, end: Math.min(end, now) }));
}

const napEnding = (end, minutes) => ({
	start: wholeMinute(end) - minutes * MINUTE,
	end: wholeMinute(end),
});

export const napDraft = (now, minutes) => guessedSleepDraft(napEnding(now, minutes), null);

function latestFreeNap(before, logged) {
	const nap = napEnding(before, DEFAULT_NAP_MINUTES);
	const clash = logged.filter((span) => spansOverlap(span, nap)).sort((a, b) => b.end - a.end)[0];
	if (!clash) return nap;
	return clash.end < nap.end ? { ...nap, start: clash.end } : latestFreeNap(clash.start, logged);
}

/**
 * What the editor offers for a new sleep on `day`: the remembered bedtime, else the usual night, else
 * a nap. It is never in the future and never overlaps a logged sleep. The draft also says whether it
 * answers "I'm up" (`isUp`), and whether it spans a night that is `usuallyBroken`.
 */
export function newSleepDraft({ day, now, history, nearby, wentToBedAt, isUp }) {
	const isToday = day === dayOf(now);
	const minute = wholeMinute(now);
	const logged = [...history, ...nearby].filter(isSleep).map(spanOf);
	const isFree = (span) => !logged.some((other) => spansOverlap(other, span));

	const inBed = isToday && wentToBedAt ? { start: wholeMinute(wentToBedAt), end: minute } : null;
	const isSettlingIn = inBed !== null && lengthOf(inBed) < SETTLING_IN;
	const usual = usualSleepTimes(history);
	const nights = likelyNights(usual, day, minute, isSettlingIn);

	if (inBed) {
		const endsNow = lengthOf(inBed) <= LONGEST_NIGHT && isFree(inBed);
		const isLastNight = !isSettlingIn && !isLaterSleep(nights[0], inBed.start);
		if (isUp || isLastNight)
			return { ...sleepDraft(endsNow ? inBed : { ...inBed, end: null }), isUp };
	}
	const wakeDay = isToday ? null : day;
	const night = nights.find(isFree);
	if (night) return { ...guessedSleepDraft(night, wakeDay), usuallyBroken: usual.isBroken };

	const napEnd = isToday ? now : Math.min(atClock(day, PAST_NAP_END), now);
	return guessedSleepDraft(latestFreeNap(napEnd, logged), wakeDay);
}
