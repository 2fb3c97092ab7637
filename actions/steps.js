import { hapticSuccess } from '@/device/haptics';
import { dayOf } from '@/lib/days';
import { formatDay } from '@/lib/format';
import { countOf } from '@/lib/words';
import { deleteSteps, preferImportedSteps, saveManualSteps } from '@/storage/steps';
import { syncStepsOn } from './stepSync';

const stepsText = (date, count) =>
	`${countOf(count, 'step')} for ${formatDay(date, dayOf(Date.now()))}`;

export async function recordSteps(date, count) {
	const undo = await saveManualSteps(date, count);
	hapticSuccess();
	return { text: `Saved ${stepsText(date, count)}`, undo };
}

/** The phone's count takes the place of a typed one: at once if known, or else when it answers. */
export async function removeSteps(row, phoneCount) {
	const undo = await (phoneCount ? preferImportedSteps(row, phoneCount) : deleteSteps(row));
	if (!phoneCount) syncStepsOn(row.date);
	return { text: `Deleted ${stepsText(row.date, row.count)}`, undo };
}

export const switchToPhoneCount = async (row, count) => ({
	text: `Using your phone's ${stepsText(row.date, count)}`,
	undo: await preferImportedSteps(row, count),
});
