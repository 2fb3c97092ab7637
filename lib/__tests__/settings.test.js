import { DEFAULT_SETTINGS } from '@/constants/settings';
import { checkedSettings } from '../settings';

const CHOSEN = {
	...DEFAULT_SETTINGS,
	onboarded: true,
	stepImportEnabled: true,
	healthPermission: 'denied',
	aiConsentGiven: true,
	reminderTime: '23:59',
	lastExportAt: '2027-01-03T12:00:00.000Z',
	wentToBedAt: '2027-01-05T22:10:00.000Z',
	theme: 'system',
	medicineKinds: { ibuprofen: 'asNeeded', propranolol: 'daily' },
	dismissedEpisodes: ['an id'],
};

test('sound settings are kept, and missing ones take their defaults', () => {
	expect(checkedSettings(CHOSEN)).toEqual(CHOSEN);
	expect(checkedSettings()).toEqual(DEFAULT_SETTINGS);
});

test.each([
	...Object.keys(DEFAULT_SETTINGS).flatMap((name) =>
		[-1, [null], { a: [] }].map((bad) => [name, bad]),
	),
	['onboarded', 'true'],
	['healthPermission', 'maybe'],
	['reminderTime', '24:00'],
	['wentToBedAt', 'at 10'],
	['wentToBedAt', '2027-01-05T99:00'],
	['theme', 'sepia'],
	['medicineKinds', null],
	['dismissedEpisodes', null],
])('%s as %j takes its default and leaves the rest', (name, bad) => {
	expect(checkedSettings({ ...CHOSEN, [name]: bad })).toEqual({
		...CHOSEN,
		[name]: DEFAULT_SETTINGS[name],
	});
});
