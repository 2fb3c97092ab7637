// Settings are read before the first frame, so these checks do without the schemas and their zod.
import { DEFAULT_SETTINGS } from '../constants/settings.js';
import { isDay } from './days.js';

const isText = (value) => typeof value === 'string';
const isBoolean = (value) => typeof value === 'boolean';
const isDate = (value) => isText(value) && isDay(value);
const isClock = (value) => isText(value) && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
const isInstant = (value) =>
	isText(value) && isDay(value.slice(0, 10)) && !isNaN(Date.parse(value));
const isRecord = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const isOneOf = (choices) => (value) => choices.includes(value);

const CHECKS = {
	onboarded: isBoolean,
	stepImportEnabled: isBoolean,
	healthPermission: isOneOf(['unknown', 'granted', 'denied']),
	aiConsentGiven: isBoolean,
	reminderTime: isClock,
	lastExportAt: isInstant,
	wentToBedAt: isInstant,
	theme: isOneOf(['dark', 'light', 'system']),
	medicineKinds: (kinds) =>
		isRecord(kinds) && Object.values(kinds).every(isOneOf(['daily', 'asNeeded'])),
	dismissedEpisodes: (ids) => Array.isArray(ids) && ids.every(isText),
	doseZone: (value) => isText(value?.zone) && (value.since === null || isInstant(value.since)),
	comparedDay: isDate,
	lastBackupAt: isInstant,
	backupPutOffAt: isInstant,
	dailyBackup: (value) =>
		isText(value?.folder?.uri) &&
		isText(value.folder.name) &&
		Array.isArray(value.files) &&
		value.files.every((file) => isText(file?.uri) && isDate(file.day)) &&
		(value.failedOn === null || isDate(value.failedOn)),
	recoveryNote: isText,
};

/** Every setting, with the default in place of each one that is missing or makes no sense. */
export const checkedSettings = (stored = {}) =>
	Object.fromEntries(
		Object.entries(DEFAULT_SETTINGS).map(([name, fallback]) => [
			name,
			CHECKS[name](stored[name]) ? stored[name] : fallback,
		]),
	);
