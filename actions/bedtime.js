import { hapticTap } from '@/device/haptics';
import { toIso } from '@/lib/days';
import { endsTimeInBed, spanOf } from '@/lib/diary/sleep';
import { readSettings, updateSettings } from '@/storage/settings';
import { attempt } from './attempt';
import { notify, reportingFailure } from './notices';

export const goToBed = reportingFailure(() => {
	hapticTap();
	return updateSettings({ wentToBedAt: toIso(Date.now()) });
});

/** Resolves to Undo, which gives way to a newer bedtime, or to null if nothing was forgotten. */
async function forgetBedtime(isOver) {
	const { wentToBedAt } = await readSettings();
	if (!wentToBedAt || !isOver(Date.parse(wentToBedAt))) return null;
	await updateSettings({ wentToBedAt: null });
	return async () => {
		if (!(await readSettings()).wentToBedAt) await updateSettings({ wentToBedAt });
	};
}

export const cancelBedtime = reportingFailure(async () => {
	hapticTap();
	const undo = await forgetBedtime(() => true);
	if (undo) await notify('Bedtime cancelled', { undo });
});

/**
 * Forgets "Going to bed" if a sleep that was just saved accounts for it, and resolves to the Undo of
 * that, or null. It never fails, which would invite a second Save and so a second sleep.
 */
export async function settleBedtime(sleep, isUp) {
	const { result } = await attempt(() =>
		forgetBedtime((instant) => endsTimeInBed(spanOf(sleep), instant, isUp)),
	);
	return result ?? null;
}
