import { screen } from 'expo-router/testing-library';
import { DAY_SHEET } from '@/testing/csvFiles';
import { phoneFiles } from '@/testing/fakes/files';
import { launch, resetPhone, tap } from '@/testing/phoneApp';
import { readDiary } from '@/testing/storedDiary';

async function choose(bytes) {
	phoneFiles.willPick = 'file:///downloads/diary.csv';
	phoneFiles.files.set(phoneFiles.willPick, bytes);
	await tap('Import CSV');
}

beforeEach(async () => {
	await resetPhone();
	await launch('/settings');
});

test('a picked sheet is previewed, changed, imported and undone', async () => {
	await choose(Buffer.from(DAY_SHEET));
	await tap(/^Month first/);
	await tap('fish: Food');
	await tap('Leave out');
	await tap('Import 9 items');
	expect(screen.getByText('9 added')).toBeOnTheScreen();
	expect((await readDiary()).entries).toHaveLength(7);

	await tap('Undo import');
	expect(await readDiary()).toMatchObject({ entries: [], dailySteps: [] });
});

test('a file that is not UTF-8 is refused with the way to save it', async () => {
	await choose(Buffer.from('Date,Food\n2026-03-14,Crème brûlée', 'latin1'));
	expect(screen.getByText(/save it as “CSV UTF-8”/)).toBeOnTheScreen();
});
