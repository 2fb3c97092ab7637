import { checkedSettings } from '@/lib/settings';
import { editBuckets, readBuckets } from './buckets';

export const SETTINGS = { name: 'settings', isRow: (row) => row.unreadable === undefined };
export const SETTINGS_BUCKET = [SETTINGS, 'device'];

export const settingsOn = (bucket) => checkedSettings(bucket.rows[0]);

export const readSettings = async () => settingsOn((await readBuckets([SETTINGS_BUCKET]))[0]);

export const updateSettings = (changes) =>
	editBuckets([SETTINGS_BUCKET], ([bucket]) => {
		bucket.rows = [{ ...settingsOn(bucket), ...changes }];
	});
