import {
	getDailySteps,
	getHealthAccess,
	HAS_HEALTH_STORE,
	openHealthSettings,
	requestHealthAccess,
} from '@/device/health';
import { dayOf, shiftDay } from '@/lib/days';
import { explain } from '@/lib/errors';
import { readSettings, updateSettings } from '@/storage/settings';
import { importSteps } from '@/storage/steps';
import { appState } from './appState';
import { reportingFailure } from './notices';

const SYNCED_DAYS = 14;
const TIMEOUT_MS = 15_000;
const READ_FAILED = 'The last read from the health store failed.';
const PERMISSIONS = { granted: 'granted', denied: 'denied' };

export const CAN_IMPORT_STEPS = HAS_HEALTH_STORE;

function withTimeout(promise) {
	let timer;
	const deadline = new Promise((_resolve, reject) => {
		timer = setTimeout(() => reject(new Error('The health store did not answer')), TIMEOUT_MS);
	});
	return Promise.race([promise, deadline]).finally(() => clearTimeout(timer));
}

/** Resolves to what it learnt about the health store, or to null if import is off. */
async function importDays(from, to) {
	if (!(await readSettings()).stepImportEnabled) return null;
	const answer = await withTimeout(getDailySteps(from, to));
	const isDenied = answer === 'denied';
	const access = isDenied ? 'denied' : await withTimeout(getHealthAccess());
	const counts = isDenied ? [] : answer;
	const foundSteps = counts.length > 0;

	await importSteps(counts, foundSteps ? 'granted' : (PERMISSIONS[access] ?? 'unknown'));
	return { access, foundSteps };
}

// Only Settings tells of a fault. Today just goes on inviting a typed count.
const noteFailure = (error) =>
	appState.setState({ stepSync: { failure: explain(error, READ_FAILED) } });

async function sync() {
	const today = dayOf(Date.now());
	const learnt = await importDays(shiftDay(today, 1 - SYNCED_DAYS), today);
	if (learnt) appState.setState({ stepSync: { ...learnt, syncedAt: Date.now() } });
}

let running = null;

/** Imports the last two weeks if import is on. It runs once at a time. */
export const syncSteps = () =>
	(running ??= sync()
		.catch(noteFailure)
		.finally(() => (running = null)));

export function retryStepSync() {
	appState.setState({ stepSync: {} });
	return syncSteps();
}

/** Imports one day, however long ago, if import is on. */
export const syncStepsOn = (day) => importDays(day, day).catch(noteFailure);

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
