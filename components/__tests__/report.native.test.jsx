import { getLocales } from 'expo-localization';
import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { clearCachedFiles } from '@/device/files';
import { phoneFiles } from '@/testing/fakes/files';
import { gutDiary } from '@/testing/patientDiaries';
import { finished, launch, pick, resetPhone, tap } from '@/testing/phoneApp';
import { restoreRows } from '@/testing/storedDiary';

const sharedPdf = () => JSON.parse(phoneFiles.shared.at(-1).bytes);
const pdfsOnPhone = () => [...phoneFiles.files.keys()].filter((uri) => uri.endsWith('.pdf'));

beforeEach(async () => {
	await resetPhone();
	await finished(restoreRows(gutDiary({ today: '2027-01-06' })));
});

test('the report is shared as a PDF on the paper of the region, and then cleared', async () => {
	await launch('/insights');
	await tap('Report');
	expect(screen.getByText(/^Bloating followed onion/)).toBeOnTheScreen();
	await tap(/Share PDF/);
	expect(phoneFiles.shared).toMatchObject([
		{
			uri: expect.stringMatching(/symptom-report-20261001-20270106\.pdf$/),
			mimeType: 'application/pdf',
		},
	]);
	expect(sharedPdf()).toMatchObject({
		width: 595,
		height: 842,
		margins: { top: 36 },
		html: expect.stringContaining('Mebeverine'),
	});
	expect(sharedPdf().html.includes('@page')).toBe(Platform.OS === 'android');

	getLocales.mockReturnValueOnce([{ regionCode: 'US' }]);
	await tap(/Share PDF/);
	expect(sharedPdf()).toMatchObject({ width: 612, height: 792 });
	expect(pdfsOnPhone()).toHaveLength(1);
	await clearCachedFiles();
	expect(pdfsOnPhone()).toEqual([]);
});

test('a PDF that cannot be written says so', async () => {
	await launch('/report');
	phoneFiles.isFull = true;
	await tap(/Share PDF/);
	expect(screen.getByRole('alert')).toHaveTextContent(/free space/);
	expect(phoneFiles.shared).toEqual([]);
});

test('a month opens its calendar, and a picked date is compared', async () => {
	await launch('/insights');
	await tap(/^December 2026: /);
	expect(
		screen.getByRole('button', { name: /^Wednesday 2 December 2026, logged/ }),
	).toBeOnTheScreen();
	await tap('Back');
	await tap('All medicines, before and after');
	await pick('Date to compare around', '2027-01-03');
	expect(
		screen.getByText(/^Too early to compare: \d+ logged days before and 3 after/),
	).toBeOnTheScreen();
});
