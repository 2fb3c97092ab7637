import { getDailySteps, getHealthAccess, requestHealthAccess } from '@/device/health';
import { dayOf, shiftDay } from '@/lib/days';
import { readSettings, updateSettings } from '@/storage/settings';
import { importSteps } from '@/storage/steps';
import { sharedValue } from './sharedValue';

const SYNCED_DAYS = 14;
const PATIENCE_MS = 15_000;
const PERMISSIONS = { granted: 'granted', denied: 'denied' };

const status = sharedValue({});

/** `{ access, syncedAt, foundSteps }` as last learnt from the health store since launch. */
export const useSyncStatus = status.useValue;

function withinPatience(promise) {
	let timer;
	const deadline = new Promise((_resolve, reject) => {
		timer = setTimeout(() => reject(new Error('The health store did not answer')), PATIENCE_MS);
	});
	return Promise.race([promise, deadline]).finally(() => clearTimeout(timer));
}

async function sync() {
	if (!(await readSettings()).stepImportEnabled) return;
	const today = dayOf(Date.now());
	const answer = await withinPatience(getDailySteps(shiftDay(today, 1 - SYNCED_DAYS), today));
	const isDenied = answer === 'denied';
	const access = isDenied ? 'denied' : await withinPatience(getHealthAccess());
	const counts = isDenied ? [] : answer;
	const foundSteps = counts.length > 0;

	await importSteps(counts, foundSteps ? 'granted' : (PERMISSIONS[access] ?? 'unknown'));
	status.set({ access, syncedAt: Date.now(), foundSteps });
}

let running = null;

/** Imports the last two weeks if import is on. It runs once at a time, and a fault stays silent. */
export const syncSteps = () =>
	(running ??= sync()
		.catch(() => {})
		.finally(() => (running = null)));

/** Asks for permission and turns import on. It stays on if refused, ready for a change of mind. */
export async function turnOnStepImport(alsoSet) {
	const access = await requestHealthAccess().catch(() => 'unknown');
	status.set({ access });
	await updateSettings({
		...alsoSet,
		stepImportEnabled: access !== 'unavailable' && access !== 'needs-phone',
		healthPermission: PERMISSIONS[access] ?? 'unknown',
	});
}
