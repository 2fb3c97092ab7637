// The keyboard is drawn above everything, so it must go before something opens in its place.
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Keyboard, KeyboardAvoidingView, Platform } from 'react-native';
import { DAY_SHEET } from '@/testing/csvFiles';
import { fieldsAt } from '@/testing/entries';
import { phoneFiles } from '@/testing/fakes/files';
import { launch, resetPhone, settle, tap, type } from '@/testing/phoneApp';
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

test('the preview of an import ends above the keyboard', async () => {
	phoneFiles.willPick = 'file:///downloads/diary.csv';
	phoneFiles.files.set(phoneFiles.willPick, Buffer.from(DAY_SHEET));
	await launch('/settings');
	await tap('Import CSV');
	const page = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
	fireEvent(page, 'layout', { persist() {}, nativeEvent: { layout: { y: 100, height: 660 } } });
	const shown = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
	act(() => DeviceEventEmitter.emit(shown, { endCoordinates: { screenY: 500 } }));
	await settle();
	expect(page).toHaveStyle({ paddingBottom: 260 });
	expect(page).toContainElement(screen.getByText('diary.csv'));
});
