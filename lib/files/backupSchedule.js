// When a backup is due, and which of the daily ones are worth keeping.
import { DAY } from '../../constants/time.js';
import { dayOf } from '../days.js';

const OFFER_AFTER = { days: 30, entries: 200 };
const LATEST_KEPT = 7;

/** A time that a wrong clock put in the future would make every entry seem backed up. */
export const unlessAhead = (time, today) => (time && dayOf(time) <= today ? time : null);

/** When the user last saved a backup or put one off, or null if never. */
export const lastAnsweredAt = ({ lastBackupAt, backupPutOffAt }, today) =>
	[lastBackupAt, backupPutOffAt]
		.filter((time) => unlessAhead(time, today))
		.sort()
		.at(-1) ?? null;

/** Whether to offer a backup, given the `count` of entries saved since `answeredAt`. */
export function isOfferDue({ count, firstSavedAt }, answeredAt, now) {
	const days = (now - Date.parse(answeredAt ?? firstSavedAt)) / DAY;
	return count >= OFFER_AFTER.entries || (count > 0 && days >= OFFER_AFTER.days);
}

/** One try a day, so that a folder that has gone does not cost a backup at every return to the app. */
export const isDailyBackupDue = (dailyBackup, today) =>
	dailyBackup !== null && dailyBackup.failedOn !== today && dailyBackup.files.at(-1)?.day !== today;

/** Of `{ day }` files in the order made: the last seven, and the last of each month. */
export function filesToKeep(files) {
	const lastOfMonth = new Map(files.map((file) => [file.day.slice(0, 7), file]));
	const kept = new Set([...lastOfMonth.values(), ...files.slice(-LATEST_KEPT)]);
	return files.filter((file) => kept.has(file));
}
