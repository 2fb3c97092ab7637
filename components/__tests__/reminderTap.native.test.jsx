import notifee, { EventType } from '@notifee/react-native';
import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { launch, resetPhone, settle, tap, type } from '@/testing/phoneApp';

jest.mock('expo-router/entry', () => ({}));

const TAP = { type: EventType.PRESS };

async function tapReminder() {
	act(() => DeviceEventEmitter.emit('app.notifee.notification-event', TAP));
	await settle();
}

const stackOf = (app) => app.getRouterState().routes[0].state.routes.map(({ name }) => name);

beforeEach(() => resetPhone());

test('a reminder leaves an unsaved form as it is', async () => {
	const app = await launch();
	await tap('Add Food');
	await type('Name', 'Toast');
	await tapReminder();
	expect(stackOf(app)).toEqual(['(tabs)', 'entry']);
	expect(screen.getByDisplayValue('Toast')).toBeOnTheScreen();
});

test('a reminder closes an untouched sheet over another tab, and shows Today', async () => {
	const app = await launch('/settings');
	await tap('Delete all data');
	await tapReminder();
	expect([stackOf(app), app.getPathname()]).toEqual([['(tabs)'], '/']);
});

test('the background handler is there before any screen, and serves the screens later', async () => {
	const registration = jest.spyOn(notifee, 'onBackgroundEvent');
	require('@/entry');
	const [[handler]] = registration.mock.calls;
	await handler({ type: EventType.DELIVERED });

	const app = await launch('/timeline');
	await act(() => handler(TAP));
	await settle();
	expect(app.getPathname()).toBe('/');
});
