// The two ends of a sleep being edited. `bed` and `wake` are `{ instant, clock }`, where `clock` is
// the time that was asked for. Each function returns a new draft, which may be one that cannot be
// saved: the entry schema decides that.
import { HOUR, MINUTE } from '../../constants/time.js';
import { atClock, clockOf, dayOf, daysBetween, movedTo, shiftDay } from '../days.js';
import { isTooFarAhead } from '../diary/entries.js';

// A longer span between two clock times is more likely a slip than a sleep.
const LONGEST_INFERRED = 16 * HOUR;

const endAt = (instant) => ({ instant, clock: instant === null ? null : clockOf(instant) });

const endOn = (end, day, clock = end.clock) => ({
	instant: movedTo(end.instant, day, clock),
	clock,
});

/**
 * A draft of a span. `end` is null while the wake time is still to be asked for. `wakeDay` is where
 * a chosen wake time falls, and `mayFallBack` lets one that would be in the future fall a day earlier.
 */
export const sleepDraft = ({ start, end }, { wakeDay, mayFallBack = false }) => ({
	bed: endAt(start),
	wake: endAt(end),
	openedBed: start,
	wakeDay,
	mayFallBack,
	mayBeLong: end === null || end - start > LONGEST_INFERRED,
	bedDateChosen: false,
});

export const draftSpan = ({ bed, wake }) => ({ start: bed.instant, end: wake.instant });

function placeBed(draft) {
	const { bed, wake } = draft;
	if (draft.bedDateChosen) return { ...draft, bed: endOn(bed, dayOf(bed.instant)) };
	if (wake.instant === null) {
		// With no wake time to go by, a corrected bedtime belongs to the same night.
		const nights = [-1, 0, 1].map((shift) => endOn(bed, shiftDay(dayOf(bed.instant), shift)));
		const distance = ({ instant }) => Math.abs(instant - draft.openedBed);
		return { ...draft, bed: nights.sort((a, b) => distance(a) - distance(b))[0] };
	}
	const wakeDate = dayOf(wake.instant);
	const sameDay = endOn(bed, wakeDate);
	const dayBefore = endOn(bed, shiftDay(wakeDate, -1));
	const crossesMidnight =
		sameDay.instant >= wake.instant &&
		(draft.mayBeLong || wake.instant - dayBefore.instant <= LONGEST_INFERRED);
	return { ...draft, bed: crossesMidnight ? dayBefore : sameDay };
}

export const withBedClock = (draft, clock) => placeBed({ ...draft, bed: { ...draft.bed, clock } });

export function withWakeClock(draft, clock, now) {
	if (draft.wakeDay === null) {
		// A forgotten "I'm up": the sleep ended the first time that the clock showed this.
		const bedDate = dayOf(draft.bed.instant);
		const day = atClock(bedDate, clock) > draft.bed.instant ? bedDate : shiftDay(bedDate, 1);
		return { ...draft, wake: endOn(draft.wake, day, clock) };
	}
	const onWakeDay = endOn(draft.wake, draft.wakeDay, clock);
	const fallsBack = draft.mayFallBack && isTooFarAhead(onWakeDay.instant, now);
	const wake = fallsBack ? endOn(draft.wake, shiftDay(draft.wakeDay, -1), clock) : onWakeDay;
	return placeBed({ ...draft, wake });
}

const datedByHand = (draft, wakeDay) => ({
	...draft,
	wakeDay,
	mayFallBack: false,
	mayBeLong: true,
});

export const withBedDate = (draft, day) => ({
	...datedByHand(draft, draft.wake.instant === null ? draft.wakeDay : dayOf(draft.wake.instant)),
	bed: endOn(draft.bed, day),
	bedDateChosen: true,
});

/** Moves the whole sleep, unless the bedtime has been given a date of its own. */
export function withWakeDate(draft, day) {
	const dated = datedByHand(draft, day);
	if (draft.wake.instant === null) return dated;

	const moved = { ...dated, wake: endOn(draft.wake, day) };
	if (draft.bedDateChosen) return moved;
	const nights = daysBetween(dayOf(draft.bed.instant), dayOf(draft.wake.instant));
	const whole = { ...moved, bed: endOn(draft.bed, shiftDay(day, -nights)) };
	// A pair that was refused as too long to guess gets its full 24 hours now.
	return draft.bed.instant < draft.wake.instant ? whole : placeBed(whole);
}

/** Moves the instant of 'bed' or 'wake', across midnight if need be. */
export function nudged(draft, end, minutes) {
	const moved = { ...draft, [end]: endAt(draft[end].instant + minutes * MINUTE) };
	// A wake time chosen next belongs to the day that the nudge reached.
	const followsNudge = end === 'wake' && draft.wakeDay !== null && !draft.mayFallBack;
	return followsNudge ? { ...moved, wakeDay: dayOf(moved.wake.instant) } : moved;
}
