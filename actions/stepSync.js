import {
	getDailySteps,
	getHealthAccess,
	HAS_HEALTH_STORE,
	openHealthSettings,
	requestHealthAccess,
} from '@/device/health';
import { dayOf, shiftDay } from '@/lib/days';
import { readSettings, updateSettings } from '@/storage/settings';
import { importSteps } from '@/storage/steps';
import { appState } from './appState';
import { reportingFailure } from './notices';

const SYNCED_DAYS = 14;
const TIMEOUT_MS = 15_000;
const PERMISSIONS = { granted: 'granted', denied: 'denied' };

export const CAN_IMPORT_STEPS = HAS_HEALTH_STORE;

function withTimeout(promise) {
	let timer;
	const deadline = new Promise((_resolve, reject) => {
		timer = setTimeout(() => reject(new Error('The health store did not answer')), TIMEOUT_MS);
	});
	return Promise.race([promise, deadline]).finally(() => clearTimeout(timer));
}

async function sync() {
	if (!(await readSettings()).stepImportEnabled) return;
	const today = dayOf(Date.now());
	const answer = await withTimeout(getDailySteps(shiftDay(today, 1 - SYNCED_DAYS), today));
	const isDenied = answer === 'denied';
	const access = isDenied ? 'denied' : await withTimeout(getHealthAccess());
	const counts = isDenied ? [] : answer;
	const foundSteps = counts.length > 0;

	await importSteps(counts, foundSteps ? 'granted' : (PERMISSIONS[access] ?? 'unknown'));
	appState.setState({ stepSync: { access, syncedAt: Date.now(), foundSteps } });
}

let running = null;

/** Imports the last two weeks if import is on. It runs once at a time, and a fault stays silent. */
export const syncSteps = () =>
	(running ??= sync()
		.catch(() => {})
		.finally(() => (running = null)));

/** Asks for permission and turns import on. It stays on if refused, ready for a change of mind. */
export const allowSteps = reportingFailure(async (alsoSet) => {
	const access = await requestHealthAccess().catch(() => 'unknown');
	appState.setState({ stepSync: { access } });
	await updateSettings({
		...alsoSet,
		stepImportEnabled: access !== 'unavailable' && access !== 'needs-phone',
		healthPermission: PERMISSIONS[access] ?? 'unknown',
	});
});

export const showHealthSettings = reportingFailure(
	openHealthSettings,
	"Couldn't open the settings.",
);
