// Runs the whole app under a phone preset, with a finger's worth of controls.
import Constants from 'expo-constants';
import { act, fireEvent, getMockContext, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { queryClient } from '@/actions/queryClient';
import { updateSettings } from '@/storage/settings';
import { resetPhoneFiles } from './fakes/files';
import { resetHealthStore } from './fakes/healthStore';
import { resetNotifications } from './fakes/notifee';
import { androidPicker } from './fakes/pickers';
import './phoneStyles';
import { emptyStore } from './storedDiary';

// Loading every screen takes minutes on a cold cache, and only time inside a test is limited.
const routes = getMockContext('app');
routes.keys().forEach(routes);
// React Native loads its own parts on first use, which is inside a test.
jest.setTimeout(180_000);

Object.assign(Constants.expoConfig, { name: 'Symptom Trigger Log', version: '1.0.0' });

// React and React Native report what would misbehave on a phone as console errors.
const consoleError = jest.spyOn(console, 'error');
afterEach(() => expect(consoleError.mock.calls).toEqual([]));

const foregroundListeners = new Set();
AppState.addEventListener = (_event, listener) => {
	foregroundListeners.add(listener);
	return { remove: () => foregroundListeners.delete(listener) };
};

/** Lets storage, queries and navigation finish. Time is simulated, so a slow machine changes nothing. */
export async function settle() {
	for (let round = 0; round < 8; round++) await act(() => jest.advanceTimersByTimeAsync(50));
}

/** An empty phone in Berlin at 10:00 on Wednesday 6 January 2027. */
export async function resetPhone({ onboarded = true } = {}) {
	await emptyStore();
	jest.useFakeTimers({ now: new Date('2027-01-06T10:00') });
	jest.clearAllMocks();
	[resetPhoneFiles, resetHealthStore, resetNotifications].forEach((reset) => reset());
	if (onboarded) await updateSettings({ onboarded });
	queryClient.clear();
}

/** Runs storage work that pauses between its slices. */
export async function finished(work) {
	await settle();
	return work;
}

export async function launch(initialUrl = '/') {
	const app = renderRouter('app', { initialUrl });
	await settle();
	return app;
}

export async function tap(name) {
	// What was drawn last is on top.
	fireEvent.press(screen.getAllByRole(/^(button|tab|switch)$/, { name }).at(-1));
	await settle();
}

export async function type(label, text) {
	fireEvent.changeText(screen.getByLabelText(label), text);
	await settle();
}

export async function pressBack() {
	act(() => DeviceEventEmitter.emit('hardwareBackPress'));
	await settle();
}

export async function returnToApp() {
	act(() => [...foregroundListeners].forEach((listener) => listener('active')));
	await settle();
}

/** Opens the platform's own picker. Resolves to the `shown` Date and `answer(date)`; null cancels. */
export async function openPicker(label) {
	await tap(label);
	if (Platform.OS === 'android') {
		const { options, answer } = androidPicker.open;
		return {
			shown: new Date(options.value),
			async answer(date) {
				answer(date && +date);
				await settle();
			},
		};
	}
	const wheel = screen.UNSAFE_root.find(({ type }) => type === 'RNDateTimePicker');
	return {
		shown: new Date(wheel.props.date),
		async answer(date) {
			if (date) act(() => wheel.props.onChange({ nativeEvent: { timestamp: +date } }));
			await tap(date ? 'Done' : 'Cancel');
		},
	};
}

/** Picks 'HH:mm' or 'YYYY-MM-DD'. Like a real picker, it leaves the rest of the instant alone. */
export async function pick(label, value) {
	const { shown, answer } = await openPicker(label);
	const parts = value.split(/[-:]/).map(Number);
	if (value.includes(':')) shown.setHours(...parts);
	else shown.setFullYear(parts[0], parts[1] - 1, parts[2]);
	await answer(shown);
}
