// The rules that need all of a day's rows at once.
import { LIMITS } from '../../../constants/limits.js';
import { groupBy } from '../../collections.js';
import { dayOf } from '../../days.js';
import { entryFields } from '../../diary/entries.js';
import { daysReached, timeSpanOf } from '../../diary/episodes.js';
import { isSleep } from '../../diary/sleep.js';
import { isSymptom, NO_SYMPTOMS } from '../../diary/symptoms.js';

const entriesOf = (readings) => readings.flatMap(({ entries }) => entries);

/** The days that any of these entries' symptoms reach. */
export const symptomDays = (entries) =>
	new Set(entries.filter(isSymptom).flatMap((entry) => daysReached(timeSpanOf(entry))));

function markFineDays(readings) {
	const fine = readings.filter(({ isFine }) => isFine);
	const taken = symptomDays(fine.length ? entriesOf(readings) : []);
	// A row that was left out may have held a symptom.
	for (const { problem, day } of readings) if (problem) taken.add(day);
	for (const reading of fine) {
		if (taken.has(dayOf(reading.instant))) continue;
		taken.add(dayOf(reading.instant));
		const values = { category: 'symptom', name: NO_SYMPTOMS, intensity: 0 };
		reading.fineMark = entryFields({ ...values, occurredAt: reading.instant });
		reading.entries.unshift(reading.fineMark);
	}
}

/** A quality in a row of its own goes to its day's sleep, or becomes a note when there is none. */
function joinQualities(readings) {
	const lone = readings.filter(({ loneQuality }) => loneQuality);
	const unrated = entriesOf(lone.length ? readings : []).filter(
		(entry) => isSleep(entry) && !entry.sleepQuality,
	);
	const sleepsByDay = groupBy(unrated, (sleep) => dayOf(sleep.occurredAt));
	for (const reading of lone) {
		const sleep = sleepsByDay.get(reading.day)?.shift();
		if (sleep) {
			reading.partOf = Object.assign(sleep, { sleepQuality: reading.loneQuality });
		} else {
			const note = `Sleep quality: ${reading.loneQuality} of ${LIMITS.sleepQuality}`;
			reading.entries.push(entryFields({ category: 'note', occurredAt: reading.instant, note }));
		}
	}
}

/** A day holds one count. Apps that write several write the total so far, so the highest stays. */
function keepHighestSteps(readings) {
	const counted = readings.filter(({ steps }) => steps !== undefined);
	for (const rivals of groupBy(counted, ({ day }) => day).values()) {
		const highest = rivals.reduce((best, reading) => (reading.steps > best.steps ? reading : best));
		for (const reading of rivals) {
			if (reading === highest) continue;
			if (reading.entries.length === 0 && reading.steps < highest.steps) {
				reading.problem = `A day holds one step count, and line ${highest.source.line} has a higher one`;
			}
			reading.steps = undefined;
		}
	}
}

/** Completes readings in place. One may gain its `fineMark`, or the sleep that it is `partOf`. */
export function settleDays(readings) {
	markFineDays(readings);
	joinQualities(readings);
	keepHighestSteps(readings);
}
