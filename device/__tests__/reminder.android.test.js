import { AlarmType, EventType, RepeatFrequency } from '@notifee/react-native';
import { toIso } from '@/lib/days';
import { notifications, resetNotifications } from '@/testing/fakes/notifee';
import { setZone } from '@/testing/zone';
import {
	getReminderAccess,
	listenInBackground,
	onReminderTap,
	openReminderSettings,
	scheduleReminder,
} from '../reminder';

jest.mock('react-native/Libraries/ReactNative/AppRegistry', () => ({
	AppRegistry: {
		registerHeadlessTask(key, provider) {
			globalThis.headlessTasks = { ...globalThis.headlessTasks, [key]: provider };
		},
	},
}));

async function scheduleAt(now, clock) {
	jest.useFakeTimers({ now: new Date(now) });
	await scheduleReminder(clock);
	return [...notifications.scheduled.values()];
}

beforeEach(() => {
	resetNotifications();
	setZone('Europe/Berlin');
});
afterEach(() => jest.useRealTimers());

test.each([
	['20:00', ['2026-03-28T19:00', '2026-03-29T18:00', '2026-03-30T18:00']],
	['02:30', ['2026-03-28T01:30', '2026-03-29T01:30', '2026-03-30T00:30']],
	['02:30', ['2026-10-24T00:30', '2026-10-25T00:30', '2026-10-26T01:30']],
])('%s in Berlin fires once a day across a clock change: %j UTC', async (clock, due) => {
	const alarms = await scheduleAt(`${due[0].slice(0, 10)}T00:00`, clock);
	expect(alarms.slice(0, 3).map(({ trigger }) => toIso(trigger.timestamp).slice(0, 16))).toEqual(
		due,
	);
});

test('a renewal between the two passes of a repeated 02:30 does not fire it again', async () => {
	const [first] = await scheduleAt('2026-10-25T01:10Z', '02:30');
	expect(toIso(first.trigger.timestamp)).toBe('2026-10-26T01:30:00.000Z');
});

test('only the last alarm repeats, none is exact, and each opens the app', async () => {
	const alarms = await scheduleAt('2027-01-05T12:00', '20:00');
	expect(alarms.filter(({ trigger }) => trigger.repeatFrequency === RepeatFrequency.DAILY)).toEqual(
		[alarms.at(-1)],
	);
	for (const { notification, trigger } of alarms) {
		expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
		expect(notification.android.pressAction.launchActivity).toBe('default');
		expect(notifications.channels).toContain(notification.android.channelId);
	}
});

test('a blocked channel is a refusal, with notification settings as the way out', async () => {
	await scheduleReminder('20:00');
	Object.assign(notifications, { permission: 'allowed', isChannelBlocked: true });
	expect(await getReminderAccess()).toBe('denied');
	await openReminderSettings();
	expect(notifications.settingsOpened).toBe(1);
});

test('the tap that launched the app is reported once, and so is one in the background', async () => {
	notifications.launchedBy = { notification: { id: 'reminder-0' } };
	const listener = jest.fn();
	const subscribe = async () => {
		const unsubscribe = onReminderTap(listener);
		await new Promise(setImmediate);
		return unsubscribe;
	};

	listenInBackground();
	(await subscribe())();
	await subscribe();
	expect(listener).toHaveBeenCalledTimes(1);

	await globalThis.headlessTasks['app.notifee.notification-event']()({ type: EventType.PRESS });
	expect(listener).toHaveBeenCalledTimes(2);
});
