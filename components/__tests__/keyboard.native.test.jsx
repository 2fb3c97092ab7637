// The keyboard is drawn above everything, so it must go before something opens in its place.
import { Keyboard } from 'react-native';
import { fieldsAt } from '@/testing/entries';
import { launch, resetPhone, tap, type } from '@/testing/phoneApp';
import { saveEntries } from '@/testing/storedDiary';

const dismiss = jest.spyOn(Keyboard, 'dismiss');

async function typeThenTap(field, text, button) {
	await type(field, text);
	dismiss.mockClear();
	await tap(button);
}

beforeEach(() => resetPhone());

test('the question before closing a changed form puts the keyboard away', async () => {
	await launch();
	await tap('Add Food');
	await typeThenTap('Name', 'Toast', 'Close');
	expect(dismiss).toHaveBeenCalled();
});

test('opening a search result puts the keyboard away', async () => {
	await saveEntries([fieldsAt('2027-01-06T08:00', 'drink', { name: 'Coffee' })]);
	await launch('/timeline');
	await typeThenTap('Search', 'coffee', /^08:00, Coffee/);
	expect(dismiss).toHaveBeenCalled();
});
