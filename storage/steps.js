import { LIMITS } from '@/constants/limits';
import { unique } from '@/lib/collections';
import { isDay, toIso } from '@/lib/days';
import { isInRange } from '@/lib/diary/readableEntry';
import { dailyStepsSchema } from '@/schemas/dailySteps';
import { editBuckets } from './buckets';
import { SETTINGS_BUCKET, settingsOn } from './settings';
import { swapRows } from './undoable';

const manualCount = (row) => (row?.source === 'manual' ? row.count : null);

// One bucket per month keeps the keys few.
export const DAILY_STEPS = {
	name: 'steps',
	suffixOf: (row) => row.date.slice(0, 7),
	idOf: (row) => row.date,
	isRow: (row) => isDay(row.date) && isInRange(row.count, 0, LIMITS.steps),
	// A sync can land at any moment, and must not make an edit or its Undo stale.
	isSame: (a, b) => manualCount(a) === manualCount(b),
};

/** Stores a typed count over whatever the date holds by then, since a manual count always wins. */
export const saveManualSteps = (date, count) =>
	swapRows(DAILY_STEPS, [
		{ after: dailyStepsSchema.parse({ date, count, source: 'manual', syncedAt: null }) },
	]);

export const deleteSteps = (row) => swapRows(DAILY_STEPS, [{ before: row, after: null }]);

const imported = ({ date, count }) =>
	dailyStepsSchema.parse({ date, count, source: 'health', syncedAt: toIso(Date.now()) });

/** Replaces a manual row with the health store's count, in one write. Resolves to Undo. */
export const preferImportedSteps = (row, count) =>
	swapRows(DAILY_STEPS, [{ before: row, after: imported({ date: row.date, count }) }]);

/**
 * Stores the health store's `[{date, count}]` and what it said about permission. Whether import is
 * still on, and whether a day has a manual count, are checked inside the write itself.
 */
export function importSteps(counts, healthPermission) {
	const months = unique(counts.map(DAILY_STEPS.suffixOf));
	const addresses = [SETTINGS_BUCKET, ...months.map((month) => [DAILY_STEPS, month])];
	return editBuckets(addresses, ([settingsBucket, ...buckets]) => {
		const settings = settingsOn(settingsBucket);
		if (!settings.stepImportEnabled) return;
		settingsBucket.rows = [{ ...settings, healthPermission }];

		for (const total of counts) {
			const bucket = buckets[months.indexOf(DAILY_STEPS.suffixOf(total))];
			const stored = bucket.rows.find((row) => row.date === total.date);
			if (stored?.source === 'manual' || stored?.count === total.count) continue;
			bucket.rows = [...bucket.rows.filter((row) => row !== stored), imported(total)];
		}
	});
}
