import { DEFAULT_SETTINGS } from '@/constants/settings';
import { editBuckets, readBuckets } from './buckets';

export const SETTINGS = { name: 'settings', isRow: (row) => typeof row.onboarded === 'boolean' };
export const SETTINGS_BUCKET = [SETTINGS, 'device'];

export const settingsOn = (bucket) => ({ ...DEFAULT_SETTINGS, ...bucket.rows[0] });

export const readSettings = async () => settingsOn((await readBuckets([SETTINGS_BUCKET]))[0]);

export const updateSettings = (changes) =>
	editBuckets([SETTINGS_BUCKET], ([bucket]) => {
		bucket.rows = [{ ...settingsOn(bucket), ...changes }];
	});
