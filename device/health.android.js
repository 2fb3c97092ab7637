import {
	aggregateGroupByPeriod,
	getGrantedPermissions,
	getSdkStatus,
	initialize,
	openHealthConnectSettings,
	requestPermission,
	SdkAvailabilityStatus,
} from 'react-native-health-connect';
import { clockOf, dayStart, shiftDay, toIso } from '@/lib/days';
import { dailyTotals } from './healthTotals';
import { openOtherApp } from './systemSettings';

const READ_STEPS = { accessType: 'read', recordType: 'Steps' };
const STORE_PAGE =
	'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

const isReadSteps = ({ accessType, recordType }) =>
	accessType === READ_STEPS.accessType && recordType === READ_STEPS.recordType;

let isInitialized = false;

export async function getHealthAccess() {
	const status = await getSdkStatus();
	if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE) return 'unavailable';
	if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'needs-install';

	isInitialized ||= await initialize();
	return (await getGrantedPermissions()).some(isReadSteps) ? 'granted' : 'denied';
}

export async function requestHealthAccess() {
	const access = await getHealthAccess();
	if (access !== 'denied') return access;

	await requestPermission([READ_STEPS]);
	return getHealthAccess();
}

export async function openHealthSettings() {
	// Opening the settings of a Health Connect that is not there would crash the app.
	if ((await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE) openHealthConnectSettings();
	else await openOtherApp(STORE_PAGE);
}

// Every bucket begins at the wall time of the first, so that must be a midnight the clocks showed.
const midnightAtOrBefore = (day) =>
	dayStart(clockOf(dayStart(day)) === '00:00' ? day : shiftDay(day, -1));

export async function getDailySteps(fromDate, toDate) {
	const access = await getHealthAccess();
	if (access !== 'granted') return access === 'denied' ? 'denied' : [];

	// Only an aggregate counts once the steps that both a phone and a watch recorded.
	const days = await aggregateGroupByPeriod({
		recordType: READ_STEPS.recordType,
		timeRangeFilter: {
			operator: 'between',
			startTime: toIso(midnightAtOrBefore(fromDate)),
			endTime: toIso(dayStart(shiftDay(toDate, 1))),
		},
		timeRangeSlicer: { period: 'DAYS', length: 1 },
	});
	const buckets = days.map((day) => ({ start: day.startTime, steps: day.result.COUNT_TOTAL }));
	return dailyTotals(buckets, fromDate, toDate);
}

export const HAS_HEALTH_STORE = true;
