import { DEFAULT_SETTINGS } from '@/constants/settings';
import { editShelves, eraseShelves, readShelves } from './shelves';

export const SETTINGS = { name: 'settings', isRow: (row) => typeof row.onboarded === 'boolean' };
export const SETTINGS_PLACE = [SETTINGS, 'device'];

export const settingsOn = (shelf) => ({ ...DEFAULT_SETTINGS, ...shelf.rows[0] });

export const readSettings = async () => settingsOn((await readShelves([SETTINGS_PLACE]))[0]);

export const updateSettings = (changes) =>
	editShelves([SETTINGS_PLACE], ([shelf]) => {
		shelf.rows = [{ ...settingsOn(shelf), ...changes }];
	});

/** Clears every entity and resets the settings, except that onboarding stays done. */
export const eraseDiary = () =>
	eraseShelves(SETTINGS_PLACE, [{ ...DEFAULT_SETTINGS, onboarded: true }]);
