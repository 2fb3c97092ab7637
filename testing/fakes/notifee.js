// The native module of notifee 9. The library's own JavaScript, with its checks, runs on top.
import { Platform } from 'react-native';

const STATUS = { unasked: -1, refused: 0, allowed: 1 };

const fresh = () => ({
	permission: 'unasked',
	willAllow: true,
	channels: new Set(),
	isChannelBlocked: false,
	// {notification, trigger} by notification id.
	scheduled: new Map(),
	launchedBy: null,
	settingsOpened: 0,
});

// Kept on the global object so that it outlives `jest.resetModules()`.
export const notifications = (globalThis.fakeNotifications ??= fresh());

export const resetNotifications = () => Object.assign(notifications, fresh());

const getNotificationSettings = async () => ({
	authorizationStatus: STATUS[notifications.permission],
});

export const NotifeeApiModule = {
	ANDROID_API_LEVEL: 35,
	addListener() {},
	removeListeners() {},
	getNotificationSettings,

	async requestPermission() {
		if (notifications.permission === 'unasked') {
			notifications.permission = notifications.willAllow ? 'allowed' : 'refused';
		}
		return getNotificationSettings();
	},
	async openNotificationSettings() {
		notifications.settingsOpened += 1;
	},
	async createChannel({ id }) {
		notifications.channels.add(id);
	},
	isChannelBlocked: async (id) => notifications.channels.has(id) && notifications.isChannelBlocked,

	async createTriggerNotification(notification, trigger) {
		if (Platform.OS === 'ios' && notifications.permission === 'refused') {
			throw new Error('Repository could not save notification. Source is not authorized.');
		}
		notifications.scheduled.set(notification.id, { notification, trigger });
	},
	async cancelAllNotifications() {
		notifications.scheduled.clear();
	},
	getInitialNotification: async () => notifications.launchedBy,
};
