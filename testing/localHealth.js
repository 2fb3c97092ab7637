// The health store with fixed numbers. A web build made with TEST_HEALTH_STORE=1 has it in place of
// device/health.js, and a browser test steers it by setting `globalThis.testHealthStore`, in an
// init script or at any later time.
import { dailyTotals } from '@/device/healthTotals';
import { dayRange } from '@/lib/days';

const DEFAULTS = {
	// Any state that device/health.js lists.
	access: 'granted',
	// What the prompt turns 'denied' into.
	answer: 'denied',
	// Steps on every day, or an object of steps by date.
	counts: 5000,
	delayMs: 0,
	// 'error' or 'hang'.
	fault: null,
};

/** Tallies a call, by function name, in `testHealthStore.calls`. */
function called(name) {
	const store = (globalThis.testHealthStore ??= {});
	store.calls = { ...store.calls, [name]: (store.calls?.[name] ?? 0) + 1 };
	return { ...DEFAULTS, ...store };
}

export const getHealthAccess = async () => called('getHealthAccess').access;

export async function requestHealthAccess() {
	const { access, answer } = called('requestHealthAccess');
	return (globalThis.testHealthStore.access = access === 'denied' ? answer : access);
}

export async function openHealthSettings() {
	called('openHealthSettings');
}

export async function getDailySteps(fromDate, toDate) {
	const { access, counts, delayMs, fault } = called('getDailySteps');
	if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
	if (fault === 'hang') await new Promise(() => {});
	if (fault === 'error') throw new Error('The test health store failed');
	if (access === 'denied') return 'denied';
	if (access !== 'granted' && access !== 'undisclosed') return [];

	const buckets = dayRange(fromDate, toDate).map((date) => ({
		start: date,
		steps: typeof counts === 'number' ? counts : (counts[date] ?? 0),
	}));
	return dailyTotals(buckets, fromDate, toDate);
}

export const HAS_HEALTH_STORE = true;
