// Each function returns a new draft, which may be one that cannot be saved: the entry schema
// decides that.
import { DAY, MINUTE } from '../../constants/time.js';
import { clockOf, dayOf, movedTo, shiftDay } from '../days.js';
import { isTooFarAhead } from '../diary/entries.js';
import { lengthOf, LONGEST_NIGHT } from '../diary/sleep.js';

/**
 * The two ends of a sleep being edited.
 * @typedef {object} SleepDraft
 * @property {SleepEnd} bed
 * @property {SleepEnd} wake
 * @property {?string} wakeDay The wake date, when it was viewed or chosen
 * @property {?number} near Where a known sleep lay when it was opened
 * @property {boolean} bedDateChosen
 * @property {boolean} mayBeLong Whether it may cross midnight to last longer than a night
 *
 * @typedef {object} SleepEnd
 * @property {?number} instant Null while the wake time is still to be asked for
 * @property {?string} clock The time that was asked for, which the clocks may have skipped
 * @property {boolean} [isFixed] Whether it is a fact, which the other end's time never moves
 */

const OTHER = { bed: 'wake', wake: 'bed' };
const OUTWARDS = { bed: -1, wake: 1 };

const endAt = (instant, isFixed) => ({
	instant,
	clock: instant === null ? null : clockOf(instant),
	isFixed,
});

const endOn = ({ instant, clock }, day) => ({ instant: movedTo(instant, day, clock), clock });

/** A sleep that was stored or captured. `end` is null while the wake time is to be asked for. */
export const sleepDraft = ({ start, end }) => ({
	bed: endAt(start, true),
	wake: endAt(end, end !== null),
	wakeDay: null,
	near: end ?? start,
	bedDateChosen: false,
	mayBeLong: end === null || end - start > LONGEST_NIGHT,
});

/** A sleep that is only a guess. It ends on `wakeDay`, or with null as recently as it can. */
export const guessedSleepDraft = (span, wakeDay) => ({
	...sleepDraft(span),
	bed: endAt(span.start),
	wake: endAt(span.end),
	wakeDay,
	near: null,
});

export const draftSpan = ({ bed, wake }) => ({ start: bed.instant, end: wake.instant });

function lasts(draft, longest) {
	const length = lengthOf(draftSpan(draft));
	return length > 0 && length <= longest;
}

const isInOrder = (draft) => lasts(draft, Infinity);

const isLikely = (draft) => lasts(draft, draft.mayBeLong ? Infinity : LONGEST_NIGHT);

/** The draft with one end `midnights` away from the other. */
function across(draft, end, midnights) {
	const day = shiftDay(dayOf(draft[OTHER[end]].instant), OUTWARDS[end] * midnights);
	return { ...draft, [end]: endOn(draft[end], day) };
}

/** Dates one end by the other: the same date, unless only crossing midnight makes a likely sleep. */
function dated(draft, end) {
	const [sameDate, overnight] = [across(draft, end, 0), across(draft, end, 1)];
	return !isInOrder(sameDate) && isLikely(overnight) ? overnight : sameDate;
}

/** A time that does not fit is no fact yet: the other end may be about to change too. */
function fitted(draft, end) {
	const next = dated(draft, end);
	return { ...next, [end]: { ...next[end], isFixed: isLikely(next) } };
}

function nearest(end, instant) {
	const distance = (option) => Math.abs(option.instant - instant);
	return [0, -1, 1]
		.map((shift) => endOn(end, shiftDay(dayOf(instant), shift)))
		.sort((a, b) => distance(a) - distance(b))[0];
}

function mostRecent(end, now) {
	const today = endOn(end, dayOf(now));
	return isTooFarAhead(today.instant, now) ? endOn(end, shiftDay(dayOf(now), -1)) : today;
}

const endingAt = (draft, wake) =>
	draft.bedDateChosen ? { ...draft, wake } : dated({ ...draft, wake }, 'bed');

export function withBedClock(draft, clock) {
	const bed = { ...draft.bed, clock };
	const { wake, near } = draft;
	if (draft.bedDateChosen) return { ...draft, bed: { ...bed, ...endOn(bed, dayOf(bed.instant)) } };
	if (wake.instant === null) return { ...draft, bed: { ...bed, ...nearest(bed, near) } };
	if (wake.isFixed) return fitted({ ...draft, bed }, 'bed');
	return endingAt({ ...draft, bed }, draft.wakeDay || near === null ? wake : nearest(wake, near));
}

export function withWakeClock(draft, clock, now) {
	const wake = { ...draft.wake, clock };
	if (draft.wakeDay) return endingAt(draft, endOn(wake, draft.wakeDay));
	if (draft.bed.isFixed) return fitted({ ...draft, wake }, 'wake');
	return endingAt(draft, draft.near === null ? mostRecent(wake, now) : nearest(wake, draft.near));
}

/** From here on, both ends keep the dates that they show. */
export const withBedDate = (draft, day) => ({
	...draft,
	bed: { ...endOn(draft.bed, day), isFixed: true },
	wakeDay: draft.wake.instant === null ? draft.wakeDay : dayOf(draft.wake.instant),
	bedDateChosen: true,
	mayBeLong: true,
});

/** Moves the whole sleep, unless the bedtime has been given a date of its own. */
export function withWakeDate(draft, day) {
	const chosen = { ...draft, wakeDay: day, mayBeLong: true };
	return draft.wake.instant === null ? chosen : endingAt(chosen, endOn(draft.wake, day));
}

/** Moves the instant of 'bed' or 'wake', across midnight if need be. */
export function nudged(draft, end, minutes) {
	const { instant, isFixed } = draft[end];
	const moved = { ...draft, [end]: endAt(instant + minutes * MINUTE, isFixed) };
	// A wake time chosen next belongs to the day that the nudge reached.
	return end === 'wake' && draft.wakeDay ? { ...moved, wakeDay: dayOf(moved.wake.instant) } : moved;
}

/**
 * For times that were refused as a likely slip: the long `sleep` that they could also mean, and the
 * `end` that crosses midnight for it. Null if there is none.
 */
export function longReading(draft) {
	if (draft.wake.instant === null || isInOrder(draft)) return null;
	const end = draft.bed.isFixed ? 'wake' : 'bed';
	const day = dayOf(across(draft, end, 1)[end].instant);
	const sleep = end === 'bed' ? withBedDate(draft, day) : withWakeDate(draft, day);
	return lasts(sleep, DAY) ? { end, sleep } : null;
}
