import { notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform, ScrollView } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { fieldsAt, manualSteps, sleepFields } from '@/testing/entries';
import { launch, openPicker, pick, resetPhone, settle, tap, type } from '@/testing/phoneApp';
import { readDiary, saveEntries } from '@/testing/storedDiary';
import { failAfter, heal } from '@/testing/storeFaults';
import { setZone } from '@/testing/zone';

jest.mock('expo-haptics', () => ({
	...jest.requireActual('expo-haptics'),
	notificationAsync: jest.fn(async () => {}),
	performAndroidHapticsAsync: jest.fn(async () => {}),
}));

const entries = async () => (await readDiary()).entries;

beforeEach(() => resetPhone());

test('a pain is saved with a picked date and time, a haptic and a toast', async () => {
	await launch();
	await tap('Add Symptom/Pain');
	await pick('Date', '2027-01-05');
	await pick('Time', '21:30');
	fireEvent(screen.getByLabelText('Intensity'), 'accessibilityAction', {
		nativeEvent: { actionName: 'increment' },
	});
	await type('Duration in minutes', '30');
	await tap('Save');

	expect(await entries()).toMatchObject([
		fieldsAt('2027-01-05T21:30', 'symptom', { name: 'Pain', intensity: 1, durationMin: 30 }),
	]);
	expect(screen).toHavePathname('/');
	expect(screen.getByText(/^Saved Pain .* Yesterday/)).toBeOnTheScreen();
	if (Platform.OS === 'ios') expect(notificationAsync).toHaveBeenCalledTimes(1);
	else expect(performAndroidHapticsAsync).toHaveBeenLastCalledWith('virtual-key');
});

test('a drag on the slider is taken before the form can scroll, and rates where it ends', async () => {
	await launch();
	await tap('Add Symptom/Pain');
	const form = screen.UNSAFE_getByType(GestureHandlerRootView).findByType(ScrollView);
	fireEvent(screen.getByLabelText('Intensity'), 'layout', {
		nativeEvent: { layout: { width: 330 } },
	});
	const [drag] = form.findByType(GestureDetector).props.gesture.toGestureArray();
	await settle();
	act(() => fireGestureHandler(drag, [{ x: 20 }, { x: 100 }, { x: 225 }]));
	await tap('Save');
	expect(await entries()).toMatchObject([{ intensity: 7 }]);
});

test('a sleep from 23:00 to 06:30 shows on its wake day with 7.5 h', async () => {
	await launch();
	await tap('Add Sleep');
	await pick('Bedtime', '23:00');
	await pick('Wake time', '06:30');
	await tap('Quality 2, Poor');
	await tap('Save');

	expect(await entries()).toMatchObject([
		sleepFields('2027-01-05T23:00', '2027-01-06T06:30', { sleepQuality: 2 }),
	]);
	expect(screen.getByRole('button', { name: /^06:30, Sleep, 7.5 h/ })).toBeOnTheScreen();
});

test('a wake time before bedtime is an inline error, and nothing is saved', async () => {
	await launch('/entry?category=sleep');
	await pick('Bedtime', '08:00');
	await tap('Save');
	expect(screen.getByText('Wake time must be after bedtime')).toBeOnTheScreen();
	expect(await entries()).toEqual([]);
});

// iOS lets `role` win, and has no trait for role="slider".
test('the slider is adjustable for a screen reader', async () => {
	await launch('/entry?category=symptom');
	const { role, accessibilityRole } = screen.getByLabelText('Intensity').props;
	expect(role ?? accessibilityRole).toBe('adjustable');
});

test('a cancelled picker changes nothing', async () => {
	await launch('/entry?category=note');
	await (await openPicker('Time')).answer(null);
	expect(screen.getByRole('button', { name: 'Time' })).toHaveAccessibilityValue({ text: '10:00' });
});

// Hermes applies the zone's present offset to every year, and the native pickers do not.
test('the time picker gets an instant with the present offset, where that was once another', async () => {
	setZone('Europe/Istanbul');
	await launch('/entry?category=note');
	const { shown } = await openPicker('Time');
	expect(shown.getTimezoneOffset()).toBe(new Date().getTimezoneOffset());
});

test('two quick taps on Save make one entry', async () => {
	await launch();
	await tap('Add Symptom/Pain');
	const button = screen.getByRole('button', { name: 'Save' });
	fireEvent.press(button);
	fireEvent.press(button);
	await settle();
	expect(await entries()).toHaveLength(1);
});

test('a failed write says so, keeps the input, and can be tried again', async () => {
	await launch();
	await tap('Add Food');
	await type('Name', 'Toast');
	failAfter(0, 'full');
	await tap('Save');
	expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();

	heal();
	await tap('Save');
	expect(await entries()).toMatchObject([{ name: 'Toast' }]);
});

test('deleting asks first, by name, and can be undone', async () => {
	const saved = await saveEntries([fieldsAt('2027-01-06T08:00', 'drink', { name: 'Coffee' })]);
	await launch();
	await tap(/^08:00, Coffee/);
	await tap('Delete');
	expect(screen.getByText('Delete Coffee?')).toBeOnTheScreen();
	expect(await entries()).toHaveLength(1);

	await tap('Delete');
	expect(screen.getByText('Nothing logged today')).toBeOnTheScreen();
	expect(await entries()).toEqual([]);
	await tap('Undo');
	expect(await entries()).toEqual(saved.entries);
});

test('steps are typed for a day', async () => {
	await launch();
	await tap(/Add steps manually/);
	await type('Steps', '7 000');
	await tap('Save');
	expect(screen.getByText('7,000 steps')).toBeOnTheScreen();
	expect((await readDiary()).dailySteps).toEqual([manualSteps('2027-01-06', 7000)]);
});
