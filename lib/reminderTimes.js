import { atClock, clockOf, dayOf, shiftDay } from './days.js';

/** The next `count` instants after `now` at which a daily reminder is due, one on each day. */
export function reminderTimes(clock, now, count) {
	const today = dayOf(now);
	const first = atClock(today, clock) > now ? today : shiftDay(today, 1);
	return Array.from({ length: count }, (_, index) => atClock(shiftDay(first, index), clock));
}

/** The next instant that really shows `clock`, passing over a day on which the clocks skip it. */
export const nextShowing = (clock, now) =>
	reminderTimes(clock, now, 2).find((instant) => clockOf(instant) === clock);
