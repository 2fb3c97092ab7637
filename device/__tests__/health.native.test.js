import { Platform } from 'react-native';
import { healthStore, resetHealthStore } from '@/testing/fakes/healthStore';
import * as health from '../health';
import { describeHealthContract } from './healthContract';

beforeEach(resetHealthStore);

describeHealthContract(health, {
	hold: (records) => Object.assign(healthStore, { records, isAllowed: true }),
	revoke: () => Object.assign(healthStore, { isAllowed: false }),
	refusal: Platform.select({ ios: [], android: 'denied' }),
});

test('neither checking access nor reading shows a prompt', async () => {
	await health.getHealthAccess();
	await health.getDailySteps('2027-01-01', '2027-01-14');
	expect(healthStore.prompts).toEqual([]);
});

test('a phone without a health store says so and has no steps', async () => {
	healthStore.presence = 'unavailable';
	expect(await health.getHealthAccess()).toBe('unavailable');
	expect(await health.requestHealthAccess()).toBe('unavailable');
	expect(await health.getDailySteps('2027-01-01', '2027-01-14')).toEqual([]);
});
