import { AccessibilityInfo } from 'react-native';

/** Whether this person moves through the screen one control at a time. */
export const usesKeyboardOrScreenReader = () => AccessibilityInfo.isScreenReaderEnabled();

/** A phone can be asked at any moment, so there is nothing to watch. */
export const watchInputMethod = async () => {};
