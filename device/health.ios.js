import { NativeModules } from 'react-native';
import { HOUR } from '@/constants/time';
import { clockShift, dayStart, shiftDay, toIso } from '@/lib/days';
import { dailyTotals } from './healthTotals';
import { openAppSettings, openOtherApp } from './systemSettings';

// react-native-health's own entry file loses every method on the New Architecture.
const callHealthKit = (method, ...options) =>
	new Promise((resolve, reject) => {
		NativeModules.AppleHealthKit[method](...options, (error, result) =>
			error ? reject(new Error(error.message)) : resolve(result),
		);
	});

export const getHealthAccess = async () =>
	(await callHealthKit('isAvailable')) ? 'undisclosed' : 'unavailable';

export async function requestHealthAccess() {
	const access = await getHealthAccess();
	if (access !== 'unavailable') {
		await callHealthKit('initHealthKit', { permissions: { read: ['StepCount'], write: [] } });
	}
	return access;
}

export const openHealthSettings = () => openOtherApp('x-apple-health://').catch(openAppSettings);

export async function getDailySteps(fromDate, toDate) {
	const [start, end] = [dayStart(fromDate), dayStart(shiftDay(toDate, 1))];
	const samples = await callHealthKit('getDailyStepCountSamples', {
		startDate: toIso(start),
		endDate: toIso(end),
		// Buckets have a fixed length, so after a half-hour clock change an hour would span midnight.
		period: clockShift(start, end) % HOUR === 0 ? 60 : 30,
	});
	const buckets = samples.map(({ startDate, value }) => ({ start: startDate, steps: value }));
	return dailyTotals(buckets, fromDate, toDate);
}

export const HAS_HEALTH_STORE = true;
