import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// A device that cannot vibrate has no reason to fail a save.
const ignore = () => {};

export const feelTap = () => selectionAsync().catch(ignore);

export const feelSaved = () => notificationAsync(NotificationFeedbackType.Success).catch(ignore);
