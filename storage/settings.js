import { checkedSettings } from '@/lib/settings';
import { editBuckets, readBuckets } from './buckets';

export const SETTINGS = { name: 'settings', isRow: (row) => row.unreadable === undefined };
export const SETTINGS_BUCKET = [SETTINGS, 'device'];

export const settingsOn = (bucket) => checkedSettings(bucket.rows[0]);

export const readSettings = async () => settingsOn((await readBuckets([SETTINGS_BUCKET]))[0]);

/** `changesTo(settings)` gives the settings to change. */
export function changeSettingsIn(bucket, changesTo) {
	const settings = settingsOn(bucket);
	bucket.rows = [{ ...settings, ...changesTo(settings) }];
}

/** For changes that depend on the settings as they are at the moment of the write. */
export const reviseSettings = (changesTo) =>
	editBuckets([SETTINGS_BUCKET], ([bucket]) => changeSettingsIn(bucket, changesTo));

export const updateSettings = (changes) => reviseSettings(() => changes);
