import { HOUR } from '../../constants/time.js';

const TENTH_OF_HOUR = HOUR / 10;
const LONGEST_WAIT_FOR_SLEEP = 12 * HOUR;

/** Anything shorter is a nap. */
export const SHORTEST_NIGHT = 3 * HOUR;

/** Anything longer is more likely a slip than a sleep, so it is never assumed. */
export const LONGEST_NIGHT = 16 * HOUR;

export const isSleep = (entry) => entry.category === 'sleep';

export const spanOf = (sleep) => ({
	start: Date.parse(sleep.sleepStart),
	end: Date.parse(sleep.sleepEnd),
});

export const lengthOf = ({ start, end }) => end - start;

export const spansOverlap = (a, b) => a.start < b.end && b.start < a.end;

/** The hours that spans cover together, to a tenth, with overlaps counted once and ties going up. */
export function coveredHours(spans) {
	let covered = 0;
	let reached = -Infinity;
	for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
		covered += Math.max(0, end - Math.max(start, reached));
		reached = Math.max(reached, end);
	}
	return Math.round(covered / TENTH_OF_HOUR) / 10;
}

/** The hours slept in these entries, or null when none of them is a sleep. */
export function sleepHours(entries) {
	const sleeps = entries.filter(isSleep);
	return sleeps.length ? coveredHours(sleeps.map(spanOf)) : null;
}

/** Whether a span starts too late to be the sleep that followed going to bed at `instant`. */
export const isLaterSleep = (span, instant) => span.start >= instant + LONGEST_WAIT_FOR_SLEEP;

/**
 * Whether a sleep leaves nothing to log for going to bed at `instant`. Only a later nap does not,
 * unless it is itself the answer to "I'm up".
 */
export function endsTimeInBed(span, instant, isUp) {
	const isLaterNap = !isUp && isLaterSleep(span, instant) && lengthOf(span) < SHORTEST_NIGHT;
	return span.end > instant && !isLaterNap;
}
