import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// A device that cannot vibrate has no reason to fail a save.
const ignore = () => {};

export const hapticTap = () => selectionAsync().catch(ignore);

export const hapticSuccess = () =>
	notificationAsync(NotificationFeedbackType.Success).catch(ignore);
