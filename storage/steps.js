import { isDay } from '@/lib/days';
import { dailyStepsSchema } from '@/schemas/dailySteps';
import { swapRows } from './undoable';

// One shelf per month keeps the keys few.
export const DAILY_STEPS = {
	name: 'steps',
	labelOf: (row) => row.date.slice(0, 7),
	idOf: (row) => row.date,
	isRow: (row) => isDay(row.date) && Number.isInteger(row.count),
};

/** Stores a typed count over whatever the date holds by then, since a manual count always wins. */
export const saveManualSteps = (date, count) =>
	swapRows(DAILY_STEPS, [
		{ after: dailyStepsSchema.parse({ date, count, source: 'manual', syncedAt: null }) },
	]);

export const deleteSteps = (row) => swapRows(DAILY_STEPS, [{ before: row, after: null }]);
