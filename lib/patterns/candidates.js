// A candidate is `{ kind, subject, exposure(row) }`, where exposure runs from 0 to 1 and is null
// on a day for which it is unknown.
import { influenceNames, known } from './dayRows.js';

export const SHORT_SLEEP_HOURS = 6;

function sameDay(key, subject, peakMinutes) {
	function exposure({ influences, peakMinute }) {
		const minute = influences.get(key)?.minute;
		if (minute === undefined) return 0;
		if (peakMinute !== null) return Number(minute < peakMinute);
		// Counting it in full would make a late item look protective and hide an afternoon trigger.
		return peakMinutes.filter((peak) => minute < peak).length / (peakMinutes.length || 1);
	}
	return { kind: 'sameDay', subject, exposure };
}

const dayBefore = (key, subject) => ({
	kind: 'dayBefore',
	subject,
	exposure: (row) => (row.dayBefore?.influences ? Number(row.dayBefore.influences.has(key)) : null),
});

const SHORT_SLEEP = {
	kind: 'shortSleep',
	subject: 'sleep',
	exposure: (row) => (row.sleepHours === null ? null : Number(row.sleepHours < SHORT_SLEEP_HOURS)),
};

function manySteps(rows) {
	const counts = known(rows, 'steps').sort((a, b) => a - b);
	const topQuartile = counts[Math.floor(counts.length * 0.75)];
	// Where most days tie, the top of the range is what lies above them.
	const threshold = counts.find((count) => count >= topQuartile && count > counts[0]);
	function exposure(row) {
		const steps = row.dayBefore?.steps ?? null;
		return steps === null ? null : Number(steps >= threshold);
	}
	return { kind: 'manySteps', subject: 'steps', threshold, exposure };
}

/** Everything in the diary that might go with more pain. */
export function candidatesIn(rows) {
	const peakMinutes = known(rows, 'peakMinute');
	return [
		SHORT_SLEEP,
		manySteps(rows),
		...[...influenceNames(rows)].flatMap(([key, name]) => [
			sameDay(key, name, peakMinutes),
			dayBefore(key, name),
		]),
	];
}
