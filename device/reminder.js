import notifee, {
	AlarmType,
	AuthorizationStatus,
	EventType,
	RepeatFrequency,
	TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { THEME_COLORS } from '@/constants/palette';
import { DAY } from '@/constants/time';
import { nextShowing, reminderTimes } from '@/lib/reminderTimes';
import { openAppSettings } from './systemSettings';

const IS_ANDROID = Platform.OS === 'android';
const CHANNEL = { id: 'daily-reminder', name: 'Daily reminder' };
const ANDROID_DAYS_AHEAD = 30;
// notifee throws on a time that has passed by the moment it checks.
const LEAD_MS = 5000;

// Anyone can read a lock screen, so the words say nothing about health.
const NOTIFICATION = {
	title: 'Daily reminder',
	body: 'Anything to log today?',
	android: {
		channelId: CHANNEL.id,
		smallIcon: 'notification_icon',
		color: THEME_COLORS.dark['accent-fill'],
		pressAction: { id: 'default' },
		timeoutAfter: DAY,
	},
	ios: { sound: 'default' },
};

/** 'granted', or 'denied' when refused, switched off or not asked for yet. It never prompts. */
export async function getReminderAccess() {
	const { authorizationStatus } = await notifee.getNotificationSettings();
	const isAllowed = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
	return isAllowed && !(await notifee.isChannelBlocked(CHANNEL.id)) ? 'granted' : 'denied';
}

export async function requestReminderAccess() {
	await notifee.requestPermission({ badge: false, carPlay: false });
	return getReminderAccess();
}

export const openReminderSettings = () =>
	IS_ANDROID ? notifee.openNotificationSettings() : openAppSettings();

// iOS repeats by the wall clock. Android repeats every 24 hours, which slips at a clock change, so
// there each coming day has its own alarm. Either way the last one repeats.
function triggersAt(clock) {
	const now = Date.now() + LEAD_MS;
	const times = IS_ANDROID
		? reminderTimes(clock, now, ANDROID_DAYS_AHEAD)
		: [nextShowing(clock, now)];
	return times.map((timestamp) => ({
		type: TriggerType.TIMESTAMP,
		timestamp,
		repeatFrequency: timestamp === times.at(-1) ? RepeatFrequency.DAILY : RepeatFrequency.NONE,
		// An exact alarm needs a permission of its own, and is dropped without it.
		alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
	}));
}

// One change at a time, or a renewal still under way could bring a cancelled reminder back.
let lastChange = Promise.resolve();
const inTurn = (change) => (lastChange = lastChange.then(change, change));

async function setTriggers(clock) {
	await notifee.createChannel(CHANNEL);
	// Reusing the ids replaces the old triggers. Cancelling them first is unsafe: on Android it
	// resolves before it has finished, and can then delete the new ones.
	for (const [slot, trigger] of triggersAt(clock).entries()) {
		await notifee.createTriggerNotification({ ...NOTIFICATION, id: `reminder-${slot}` }, trigger);
	}
}

// iOS turns a trigger down while notifications are off. That is the user's choice, not a failure.
async function ignoreRefusal(error) {
	if ((await getReminderAccess()) === 'granted') throw error;
}

/** Sets the reminder to a wall time, "HH:mm". Call it again on each return to the foreground. */
export const scheduleReminder = (clock) => inTurn(() => setTriggers(clock).catch(ignoreRefusal));

export const cancelReminder = () => inTurn(() => notifee.cancelAllNotifications());

const tapListeners = new Set();
const reportTap = () => tapListeners.forEach((listener) => listener());
const handleEvent = async ({ type }) => type === EventType.PRESS && reportTap();

/** For start-up, outside any component: Android delivers a reminder to an app that has no screen. */
export const listenInBackground = () => notifee.onBackgroundEvent(handleEvent);

let hasCheckedLaunch = false;

/** Calls `listener` when a reminder is tapped, the tap that launched the app included. */
export function onReminderTap(listener) {
	tapListeners.add(listener);
	const unsubscribe = notifee.onForegroundEvent(handleEvent);
	// iOS sends the launching tap as an event.
	if (IS_ANDROID && !hasCheckedLaunch) {
		hasCheckedLaunch = true;
		notifee.getInitialNotification().then(
			(launch) => launch && reportTap(),
			() => {},
		);
	}

	return () => {
		tapListeners.delete(listener);
		unsubscribe();
	};
}
