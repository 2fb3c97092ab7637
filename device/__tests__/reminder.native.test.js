import { EventType } from '@notifee/react-native';
import { DeviceEventEmitter } from 'react-native';
import { clockOf } from '@/lib/days';
import { notifications, resetNotifications } from '@/testing/fakes/notifee';
import {
	cancelReminder,
	getReminderAccess,
	onReminderTap,
	requestReminderAccess,
	scheduleReminder,
} from '../reminder';

const scheduled = () => [...notifications.scheduled.values()];

beforeEach(() => {
	resetNotifications();
	jest.useFakeTimers({ now: new Date('2027-01-05T12:00') });
});

test('checking access does not prompt, and asking does', async () => {
	expect(await getReminderAccess()).toBe('denied');
	expect(notifications.permission).toBe('unasked');
	expect(await requestReminderAccess()).toBe('granted');
});

test('a refusal is reported until it is lifted in system settings', async () => {
	notifications.willAllow = false;
	expect(await requestReminderAccess()).toBe('denied');
	notifications.permission = 'allowed';
	expect(await getReminderAccess()).toBe('granted');
});

test('the words give nothing away', async () => {
	await scheduleReminder('20:00');
	expect(scheduled()[0].notification).toMatchObject({
		title: 'Daily reminder',
		body: 'Anything to log today?',
	});
});

test.each([
	['12:01', '2027-01-05T12:01'],
	['12:00', '2027-01-06T12:00'],
	['08:00', '2027-01-06T08:00'],
])('at noon, a reminder for %s is first due at %s', async (clock, due) => {
	await scheduleReminder(clock);
	expect(scheduled()[0].trigger.timestamp).toBe(+new Date(due));
});

test('a new time leaves nothing of the old one', async () => {
	await scheduleReminder('20:00');
	const { size } = notifications.scheduled;
	await scheduleReminder('07:15');
	expect(scheduled().map(({ trigger }) => clockOf(trigger.timestamp))).toEqual(
		Array(size).fill('07:15'),
	);
});

test('cancelling wins over a renewal that is still under way', async () => {
	await Promise.all([scheduleReminder('20:00'), cancelReminder()]);
	expect(scheduled()).toEqual([]);
});

test('renewing with notifications off is no failure, and works once they are on', async () => {
	notifications.permission = 'refused';
	await expect(scheduleReminder('20:00')).resolves.toBeUndefined();
	notifications.permission = 'allowed';
	await scheduleReminder('20:00');
	expect(scheduled()).not.toEqual([]);
});

test('a failure is reported and does not block the next change', async () => {
	notifications.permission = 'allowed';
	jest.spyOn(notifications.scheduled, 'set').mockImplementationOnce(() => {
		throw new Error('The database is full');
	});
	await expect(scheduleReminder('20:00')).rejects.toThrow('full');
	await scheduleReminder('20:00');
	expect(scheduled()).not.toEqual([]);
});

test('only a tap is reported, and only while subscribed', () => {
	const send = (type) => DeviceEventEmitter.emit('app.notifee.notification-event', { type });
	const listener = jest.fn();
	const unsubscribe = onReminderTap(listener);
	[EventType.DELIVERED, EventType.PRESS, EventType.DISMISSED].forEach(send);
	unsubscribe();
	send(EventType.PRESS);
	expect(listener).toHaveBeenCalledTimes(1);
});
