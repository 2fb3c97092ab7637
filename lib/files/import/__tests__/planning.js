import { randomUUID } from 'node:crypto';
import { clockOf, dayOf } from '@/lib/days';
import { sleepHours } from '@/lib/diary/sleep';
import { pickedFile } from '@/testing/csvFiles';
import { idWithOrigin } from '../origins';
import { planImport } from '../plan';
import { openSheet } from '../sheet';

const withId = (fields) => ({ id: idWithOrigin(randomUUID(), fields.origin ?? 0), ...fields });

/** The plan for a file at 10:00 on 6 January 2027, against a diary of `entries` and `dailySteps`. */
export const planOf = async (content, choices = {}, { entries = [], dailySteps = [] } = {}) =>
	planImport({
		sheet: await openSheet(pickedFile(content)),
		choices,
		now: new Date('2027-01-06T10:00').getTime(),
		readDiary: async () => ({ entries: entries.map(withId), dailySteps }),
	});

const entryLine = (entry) =>
	[
		`${dayOf(entry.occurredAt)} ${clockOf(entry.occurredAt)} ${entry.category}`,
		entry.name,
		entry.amount,
		entry.intensity !== null && `${entry.intensity}/10`,
		entry.durationMin !== null && `${entry.durationMin} min`,
		entry.bodyArea,
		entry.sleepEnd && `${sleepHours([entry])} h`,
		entry.sleepQuality && `${entry.sleepQuality}/5`,
		entry.note,
	]
		.filter(Boolean)
		.join(' | ');

/** A line for each entry, step count and left-out row of `planOf`. */
export async function resultOf(...input) {
	const { entries, steps, leftOut } = (await planOf(...input)).additions;
	return [
		...entries.map(entryLine),
		...steps.map(({ date, count }) => `${date} steps | ${count}`),
		...leftOut.map(({ line, reason }) => `line ${line}: ${reason}`),
	];
}
