import { Linking } from 'react-native';
import { healthStore, resetHealthStore } from '@/testing/fakes/healthStore';
import { getDailySteps, openHealthSettings, requestHealthAccess } from '../health';

beforeEach(() => {
	resetHealthStore();
	jest.clearAllMocks();
});

test.each([true, false])('asks only to read steps, and never learns a %s', async (willAllow) => {
	healthStore.willAllow = willAllow;
	expect(await requestHealthAccess()).toBe('undisclosed');
	expect(healthStore.prompts).toEqual([{ read: ['StepCount'], write: [] }]);
});

test('a failed query reads as no steps', async () => {
	const records = [{ at: +new Date('2027-01-05T12:00'), steps: 5000 }];
	Object.assign(healthStore, { records, isAllowed: true, isFailing: true });
	expect(await getDailySteps('2027-01-05', '2027-01-05')).toEqual([]);
});

test('the way out is the Health app, or Settings when that has been removed', async () => {
	await openHealthSettings();
	expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
	expect(Linking.openSettings).not.toHaveBeenCalled();

	Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
	await openHealthSettings();
	expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
