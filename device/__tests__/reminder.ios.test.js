import { EventType, RepeatFrequency } from '@notifee/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';
import { clockOf } from '@/lib/days';
import { notifications } from '@/testing/fakes/notifee';
import { setZone } from '@/testing/zone';
import {
	listenInBackground,
	onReminderTap,
	openReminderSettings,
	scheduleReminder,
} from '../reminder';

// iOS keeps only the wall time of a daily trigger, so 02:30 must not be sent as that night's 03:30.
test.each(['20:00', '02:30'])(
	'%s is one daily trigger, even before a clock change',
	async (clock) => {
		setZone('Europe/Berlin');
		jest.useFakeTimers({ now: new Date('2026-03-28T12:00') });
		await scheduleReminder(clock);

		const [{ trigger }, ...others] = notifications.scheduled.values();
		expect(others).toEqual([]);
		expect(trigger.repeatFrequency).toBe(RepeatFrequency.DAILY);
		expect(clockOf(trigger.timestamp)).toBe(clock);
	},
);

test('a tap that arrives while the app is in the background is reported', () => {
	const listener = jest.fn();
	listenInBackground();
	onReminderTap(listener);
	DeviceEventEmitter.emit('app.notifee.notification-event-background', { type: EventType.PRESS });
	expect(listener).toHaveBeenCalledTimes(1);
});

test('the way out of a refusal is the app’s page in Settings', async () => {
	await openReminderSettings();
	expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
