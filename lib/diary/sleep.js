import { HOUR } from '../../constants/time.js';

const TENTH_OF_HOUR = HOUR / 10;
const LONGEST_WAIT_FOR_SLEEP = 6 * HOUR;

export const isSleep = (entry) => entry.category === 'sleep';

export const spanOf = (sleep) => ({
	start: Date.parse(sleep.sleepStart),
	end: Date.parse(sleep.sleepEnd),
});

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

export function longestSleep(entries) {
	const length = (sleep) => spanOf(sleep).end - spanOf(sleep).start;
	return entries.filter(isSleep).sort((a, b) => length(b) - length(a))[0] ?? null;
}

/** Whether a sleep is the one that began with going to bed at `instant`, however late it came. */
export function followsGoingToBed(sleep, instant) {
	const { start, end } = spanOf(sleep);
	return end > instant && start < instant + LONGEST_WAIT_FOR_SLEEP;
}
