import { reloadAppAsync } from 'expo';
import { screen } from 'expo-router/testing-library';
import { startAnalysis } from '@/storage/analyses';
import { readSettings } from '@/storage/settings';
import { healthStore } from '@/testing/fakes/healthStore';
import { disk } from '@/testing/fakes/mmkv';
import { launch, resetPhone, returnToApp, tap, type } from '@/testing/phoneApp';
import { readDiary } from '@/testing/storedDiary';
import { setZone } from '@/testing/zone';

describe('onboarding', () => {
	const walk = (clock, steps) =>
		healthStore.records.push({ at: +new Date(`2027-01-06T${clock}`), steps });

	beforeEach(async () => {
		await resetPhone({ onboarded: false });
		walk('08:00', 5000);
		await launch();
	});

	test('"Allow steps" asks once, imports, and syncs again on each return', async () => {
		await tap('Allow steps');
		expect(screen.getByText('5,000 steps')).toBeOnTheScreen();
		walk('09:00', 250);
		await returnToApp();
		expect(screen.getByText('5,250 steps')).toBeOnTheScreen();
		expect(healthStore.prompts).toHaveLength(1);
	});

	test('a refusal still leads to Today, with no error', async () => {
		healthStore.willAllow = false;
		await tap('Allow steps');
		expect(screen.getByText('Add steps manually')).toBeOnTheScreen();
		expect(screen.queryByText(/Couldn't/)).toBeNull();
	});

	test('"Skip" leads to Today and leaves the health store alone', async () => {
		await tap('Skip');
		expect(screen.getByText('Nothing logged today')).toBeOnTheScreen();
		expect(healthStore.prompts).toEqual([]);
		expect(await readSettings()).toMatchObject({ onboarded: true, stepImportEnabled: false });
	});
});

describe('after onboarding', () => {
	beforeEach(() => resetPhone());

	test('a store that does not open is an error with Retry, never a new diary', async () => {
		disk.isOpen = false;
		await launch();
		disk.isOpen = true;
		expect(screen.getByText("Couldn't read your diary")).toBeOnTheScreen();
		await tap('Retry');
		expect(screen.getByText('Nothing logged today')).toBeOnTheScreen();
		expect(console.error).toHaveBeenCalledWith(expect.stringMatching(/^Error\n.*mainCopy\.js/));
		console.error.mockClear();
	});

	test('an analysis left pending is failed at launch', async () => {
		await startAnalysis({ rangeStart: '2027-01-01', rangeEnd: '2027-01-06', entryCount: 9 });
		await launch();
		expect((await readDiary()).analyses).toMatchObject([{ status: 'failed' }]);
	});

	test('Today follows the clock after a night in the background', async () => {
		await launch();
		jest.setSystemTime(new Date('2027-01-07T07:00'));
		await returnToApp();
		expect(screen.getByText('Today, Thu 7 Jan')).toBeOnTheScreen();
		expect(reloadAppAsync).not.toHaveBeenCalled();
	});

	test('a zone change reloads the app', async () => {
		await launch();
		setZone('America/New_York');
		await returnToApp();
		expect(reloadAppAsync).toHaveBeenCalledTimes(1);
	});

	test('a zone change waits for what is being typed to be saved', async () => {
		await launch();
		await tap('Add Food');
		await type('Name', 'Toast');
		setZone('America/New_York');
		await returnToApp();
		expect(reloadAppAsync).not.toHaveBeenCalled();

		await tap('Save');
		await returnToApp();
		expect(reloadAppAsync).toHaveBeenCalled();
	});

	// Android can destroy the screens and keep the JavaScript, which still has the old zone.
	test('a zone change reloads the app also when it came while its screens were gone', async () => {
		(await launch()).unmount();
		jest.clearAllMocks();
		setZone('Asia/Tokyo');
		await launch();
		await returnToApp();
		expect(reloadAppAsync).toHaveBeenCalled();
	});
});
