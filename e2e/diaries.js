// Diaries to open the app on. They end on the fixture's today, and are functions because their
// times are read in the zone of the running test.
import { dayRange, shiftDay } from '../lib/days.js';
import { CANNED_OBSERVATIONS } from '../testing/fakes/analysisStandIn.js';
import { entry, sleep, TODAY, YESTERDAY } from './samples.js';

export const PRIVATE_NOTE = 'Argued with my sister';

export const manualSteps = (date, count) => ({ date, count, source: 'manual', syncedAt: null });
export const importedSteps = (date, count) => ({
	date,
	count,
	source: 'health',
	syncedAt: `${date}T09:00:00.000Z`,
});

/** Options for `app.open`: step import is on, and these rows are stored. */
export const importing = (...dailySteps) => ({
	diary: { dailySteps, settings: { stepImportEnabled: true, healthPermission: 'granted' } },
});

export const lastDays = (count) => dayRange(shiftDay(TODAY, 1 - count), TODAY);

/** Four entries on each of the last `count` days: a sleep, a medicine, a coffee and a headache. */
export const loggedDays = (count) =>
	lastDays(count).flatMap((day, index) => [
		sleep(`${shiftDay(day, -1)}T23:00`, `${day}T06:30`, { sleepQuality: 3 }),
		entry(`${day}T07:00`, 'medication', 'Levothyroxine', { amount: '50 µg' }),
		entry(`${day}T08:00`, 'drink', 'Coffee', { amount: '1 cup' }),
		entry(`${day}T10:00`, 'symptom', 'Headache', {
			intensity: (index * 3) % 10,
			bodyArea: 'Head',
			note: PRIVATE_NOTE,
		}),
	]);

export const analysis = (values) => ({
	id: crypto.randomUUID(),
	createdAt: '2027-01-04T10:00:00.000Z',
	rangeStart: '2026-12-28',
	rangeEnd: '2027-01-04',
	entryCount: 32,
	status: 'done',
	observations: CANNED_OBSERVATIONS,
	errorMessage: null,
	...values,
});

/** Analyses as a diary's `raw` values. */
export const storedAnalyses = (...rows) => ({ 'analyses:all': JSON.stringify(rows) });

export const DAMAGED_TEXT = '[{"id": "cut off in the mid';
export const damagedDay = (day) => ({ [`entries:${day}`]: DAMAGED_TEXT });
export const NEWER_FORMAT = { meta: JSON.stringify({ version: 2, generation: 0 }) };

/** Something of every kind. */
export const fullDiary = (settings) => ({
	entries: loggedDays(10),
	dailySteps: [importedSteps(YESTERDAY, 4321), manualSteps(TODAY, 7000)],
	raw: storedAnalyses(analysis()),
	settings,
});
