// The rules that need all of a day's rows at once.
import { LIMITS } from '../../../constants/limits.js';
import { groupBy, sum } from '../../collections.js';
import { dayOf } from '../../days.js';
import { entryFields } from '../../diary/entries.js';
import { daysReached, timeSpanOf } from '../../diary/episodes.js';
import { isSleep } from '../../diary/sleep.js';
import { isSymptom, NO_SYMPTOMS } from '../../diary/symptoms.js';
import { forEachPaced, yieldIfDue } from '../../slices.js';
import { formatCount } from '../../words.js';

// A total so far falls only by a slip, while the hours of a day fall about as often as they rise.
const FALLING_SHARE = 1 / 5;

const entriesOf = (readings) => readings.flatMap(({ entries }) => entries);

/** The days that any of these entries' symptoms reach. */
export async function symptomDays(entries) {
	const days = new Set();
	await forEachPaced(entries.filter(isSymptom), (entry) => {
		for (const day of daysReached(timeSpanOf(entry))) days.add(day);
	});
	return days;
}

async function markFineDays(readings) {
	const fine = readings.filter(({ isFine }) => isFine);
	const taken = await symptomDays(fine.length ? entriesOf(readings) : []);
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

/** Whether a file's counts are each for a part of their day, and not the day's total so far. */
function areParts(days) {
	const changes = days.flatMap((readings) => {
		const timed = readings.filter(({ isTimed }) => isTimed).sort((a, b) => a.instant - b.instant);
		return timed
			.slice(1)
			.flatMap(({ instant, steps }, at) =>
				instant > timed[at].instant ? steps - timed[at].steps : [],
			);
	});
	return changes.filter((change) => change < 0).length > changes.length * FALLING_SHARE;
}

function addUp(parts) {
	const total = sum(parts.map(({ steps }) => steps));
	for (const reading of parts) {
		if (total <= LIMITS.steps) reading.steps = total;
		else reading.problem = `Its day's steps add up to more than ${formatCount(LIMITS.steps)}`;
	}
}

function keepHighest(rivals) {
	const highest = rivals.reduce((best, reading) => (reading.steps > best.steps ? reading : best));
	for (const reading of rivals) {
		if (reading === highest) continue;
		if (reading.entries.length === 0 && reading.steps < highest.steps) {
			reading.problem = `A day holds one step count, and line ${highest.source.line} has a higher one`;
		}
		reading.steps = undefined;
	}
}

async function settleSteps(readings) {
	const counted = readings.filter(({ steps }) => steps !== undefined);
	const days = [...groupBy(counted, ({ day }) => day).values()];
	await forEachPaced(days, areParts(days) ? addUp : keepHighest);
}

/**
 * Completes readings in place. One may gain its `fineMark`, or the sleep that it is `partOf`. Any
 * `steps` become its whole day's.
 */
export async function settleDays(readings) {
	for (const settle of [markFineDays, joinQualities, settleSteps]) {
		await yieldIfDue();
		await settle(readings);
	}
}
