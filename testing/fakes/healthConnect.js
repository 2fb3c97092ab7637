// The native module of react-native-health-connect 4, after HealthConnectManager.kt.
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { aggregate, healthStore, recordsBetween } from './healthStore';

const SDK_STATUS = { unavailable: 1, 'needs-install': 2, ready: 3 };
const localTime = (instant) => format(instant, "yyyy-MM-dd'T'HH:mm");
const granted = () => (healthStore.isAllowed ? [{ accessType: 'read', recordType: 'Steps' }] : []);

let hasClient = false;

function requireProvider() {
	if (healthStore.presence !== 'ready') throw new Error('Service not available');
}

const withClient = (method) => async (request) => {
	if (!hasClient) throw new Error('Health Connect client is not initialized');
	return method(request);
};

export const HealthConnect = {
	getSdkStatus: async () => SDK_STATUS[healthStore.presence],

	async initialize() {
		requireProvider();
		return (hasClient = true);
	},

	openHealthConnectSettings() {
		requireProvider();
		healthStore.settingsOpened += 1;
	},

	getGrantedPermissions: withClient(granted),

	requestPermission: withClient((permissions) => {
		healthStore.prompts.push(permissions);
		healthStore.isAllowed = healthStore.willAllow;
		return granted();
	}),

	// Periods are counted in wall time from the start, and one without steps reads as 0.
	aggregateGroupByPeriod: withClient(({ timeRangeFilter, timeRangeSlicer }) => {
		if (!healthStore.isAllowed) throw new Error('SecurityException');
		if (healthStore.isFailing) throw new Error('RemoteException');

		const [start, end] = [timeRangeFilter.startTime, timeRangeFilter.endTime].map(Date.parse);
		const edge = (index) => Math.min(addDays(start, index * timeRangeSlicer.length), end);
		const groups = [];
		for (let index = 0; edge(index) < end; index += 1) {
			const [from, to] = [edge(index), edge(index + 1)];
			groups.push({
				startTime: localTime(from),
				endTime: localTime(to),
				result: { COUNT_TOTAL: Math.round(aggregate(recordsBetween(from, to))) },
			});
		}
		return groups;
	}),
};
