import { AccessibilityInfo } from 'react-native';

/** Whether this person moves through the screen one control at a time. */
export const needsTimeToReach = () => AccessibilityInfo.isScreenReaderEnabled();
