import { dayOf } from '@/lib/days';
import { describeRecovery } from '@/lib/files/safetyWords';
import { mendDiary } from '@/storage/recovery';
import { updateSettings } from '@/storage/settings';
import { attempt } from './attempt';
import { backUpIfDue } from './dailyBackup';
import { notify } from './notices';
import { changeSettings } from './settings';

async function mendAndTell() {
	const recoveryNote = describeRecovery(await mendDiary(), dayOf(Date.now()));
	if (recoveryNote) await updateSettings({ recoveryNote });
}

async function mendAndBackUp() {
	// Reads are right without the mending, which is tried again at the next return to the app.
	await attempt(mendAndTell);
	// It fails only if the device is too full even to note that the backup failed.
	const { failure } = await attempt(backUpIfDue);
	if (failure) await notify(`Daily backup: ${failure}`, { isFailure: true });
}

let running = null;

/** Mends the diary's copies from each other, then makes the day's backup if that is on. */
export const keepDiarySafe = () => (running ??= mendAndBackUp().finally(() => (running = null)));

export const dismissRecoveryNote = () => changeSettings({ recoveryNote: null });
