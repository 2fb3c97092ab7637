// The native module of react-native-health 1.19, after RCTAppleHealthKit+Queries.m.
import { format } from 'date-fns/format';
import { MINUTE } from '@/constants/time';
import { aggregate, healthStore, recordsBetween } from './healthStore';

const DATE_FORMAT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}(Z|[+-]\d{4})$/;
const localTime = (instant) => format(instant, "yyyy-MM-dd'T'HH:mm:ss.SSSxx");

function samples(start, end, length) {
	const found = [];
	// The bucket that holds the end date is included, and one without steps is left out.
	for (let from = start; from <= end; from += length) {
		const records = recordsBetween(from, Math.min(from + length, end + 1));
		if (records.length === 0) continue;
		found.unshift({
			value: aggregate(records),
			startDate: localTime(from),
			endDate: localTime(from + length),
			metadata: records.map(({ source, steps }) => ({ sourceName: source, quantity: steps })),
		});
	}
	return found;
}

export const AppleHealthKit = {
	isAvailable: (callback) => callback(null, healthStore.presence === 'ready'),

	initHealthKit({ permissions }, callback) {
		if (healthStore.presence !== 'ready') {
			return callback({ message: 'HealthKit data is not available' });
		}
		healthStore.prompts.push(permissions);
		healthStore.isAllowed = healthStore.willAllow;
		callback(null, true);
	},

	getDailyStepCountSamples({ startDate, endDate, period = 60 }, callback) {
		if (!DATE_FORMAT.test(startDate)) {
			return callback({ message: 'startDate is required in options' });
		}
		// A refusal and a failed query both arrive as no data.
		if (!healthStore.isAllowed || healthStore.isFailing) return callback(null, []);
		callback(null, samples(Date.parse(startDate), Date.parse(endDate), period * MINUTE));
	},
};
