import { DEFAULT_SETTINGS } from '@/constants/settings';
import { eraseBuckets } from './buckets';
import { SETTINGS_BUCKET } from './settings';

/** Clears every entity and resets the settings, except that onboarding stays done. */
export const eraseDiary = (onBlocked) =>
	eraseBuckets(SETTINGS_BUCKET, [{ ...DEFAULT_SETTINGS, onboarded: true }], onBlocked);
