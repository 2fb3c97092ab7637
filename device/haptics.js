import {
	AndroidHaptics,
	NotificationFeedbackType,
	notificationAsync,
	performAndroidHapticsAsync,
	selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// On Android the general calls run the motor themselves, instead of asking for touch feedback, which
// the user can switch off. A device that cannot vibrate has no reason to fail a save.
const feedback = (androidEffect, general) => () =>
	(Platform.OS === 'android' ? performAndroidHapticsAsync(androidEffect) : general()).catch(
		() => {},
	);

export const hapticTap = feedback(AndroidHaptics.Clock_Tick, selectionAsync);

// Android's own effect for a confirmation needs Android 11.
export const hapticSuccess = feedback(AndroidHaptics.Virtual_Key, () =>
	notificationAsync(NotificationFeedbackType.Success),
);
