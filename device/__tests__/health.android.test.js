import { Linking } from 'react-native';
import { healthStore, resetHealthStore } from '@/testing/fakes/healthStore';
import { getDailySteps, getHealthAccess, openHealthSettings, requestHealthAccess } from '../health';

beforeEach(resetHealthStore);

test('without Health Connect the way out is its store page, and installing it is noticed', async () => {
	healthStore.presence = 'needs-install';
	expect(await requestHealthAccess()).toBe('needs-install');
	expect(await getDailySteps('2027-01-01', '2027-01-14')).toEqual([]);
	await openHealthSettings();
	expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('apps.healthdata'));

	healthStore.presence = 'ready';
	expect(await requestHealthAccess()).toBe('granted');
});

test('asks only to read steps, and not again once that is granted', async () => {
	expect(await requestHealthAccess()).toBe('granted');
	expect(await requestHealthAccess()).toBe('granted');
	expect(healthStore.prompts).toEqual([[{ accessType: 'read', recordType: 'Steps' }]]);
});

test('after a refusal the way out is Health Connect, and a change there is noticed', async () => {
	healthStore.willAllow = false;
	expect(await requestHealthAccess()).toBe('denied');
	await openHealthSettings();
	expect(healthStore.settingsOpened).toBe(1);

	healthStore.isAllowed = true;
	expect(await getHealthAccess()).toBe('granted');
});

test('a failure is not mistaken for a refusal', async () => {
	Object.assign(healthStore, { isAllowed: true, isFailing: true });
	await expect(getDailySteps('2027-01-01', '2027-01-14')).rejects.toThrow('RemoteException');
});
