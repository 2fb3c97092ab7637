import { hapticSuccess } from '@/device/haptics';
import { dayOf } from '@/lib/days';
import { formatDay } from '@/lib/format';
import { countOf } from '@/lib/words';
import { deleteSteps, preferImportedSteps, saveManualSteps } from '@/storage/steps';

const stepsText = (date, count) =>
	`${countOf(count, 'step')} for ${formatDay(date, dayOf(Date.now()))}`;

export async function recordSteps(date, count) {
	const undo = await saveManualSteps(date, count);
	hapticSuccess();
	return { text: `Saved ${stepsText(date, count)}`, undo };
}

export const removeSteps = async (row) => ({
	text: `Deleted ${stepsText(row.date, row.count)}`,
	undo: await deleteSteps(row),
});

export const switchToPhoneCount = async (row, count) => ({
	text: `Using your phone's ${stepsText(row.date, count)}`,
	undo: await preferImportedSteps(row, count),
});
