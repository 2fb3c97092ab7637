// What a medicine's chip needs to know so that one tap never logs the wrong dose, or a second unawares.
import { DAY, HOUR } from '../../constants/time.js';
import { unique } from '../collections.js';
import { dayOf, minutesApart } from '../days.js';
import { itemKey, nameKey } from '../diary/names.js';

const JUDGED_DOSES = 6;
const SAME_SLOT_MINUTES = 180;
const LONGEST_GAP_WITHIN_A_DAY = 18 * HOUR;
const DUE_AFTER = 16 * HOUR;
const STOPPED_AFTER = 3 * DAY;
const DAYS_A_WEEK_IF_DAILY = 5;
const STILL_RECENT = 8 * HOUR;

export const isMedicine = (entry) => entry.category === 'medication';

const doseOf = (use) => nameKey(use.entry.amount ?? '');

/** Whether different doses keep alternating within a day, as with a morning and an evening dose. */
function hasSeveralDoses(uses) {
	const latest = uses.slice(-JUDGED_DOSES);
	const switches = latest
		.slice(1)
		.filter(
			(use, index) =>
				doseOf(use) !== doseOf(latest[index]) &&
				use.time - latest[index].time < LONGEST_GAP_WITHIN_A_DAY,
		);
	return switches.length >= 2;
}

/**
 * For each `{ entry, time, minute }` use of one item, oldest first, the use that now stands for it.
 * That is the latest, unless a medicine has a dose for each time of day: then the latest at that time.
 */
export function currentVersions(uses) {
	if (!isMedicine(uses[0].entry) || !hasSeveralDoses(uses)) return uses.map(() => uses.at(-1));
	const latest = uses.slice(-JUDGED_DOSES);
	return uses.map(
		(use) =>
			latest.findLast(({ minute }) => minutesApart(minute, use.minute) <= SAME_SLOT_MINUTES) ??
			uses.at(-1),
	);
}

export const doseKey = (use) => `${itemKey(use.entry)}:${doseOf(use)}`;

/** Whether a daily medicine is coming due by elapsed time, which holds in any time zone. */
export function isDue(uses, now) {
	const { entry, time } = uses.at(-1);
	if (!isMedicine(entry) || now - time < DUE_AFTER || now - time >= STOPPED_AFTER) return false;
	// A painkiller taken as needed must not be offered as if it were owed.
	const lastWeek = uses.filter((use) => time - use.time < 6.5 * DAY);
	return unique(lastWeek.map((use) => dayOf(use.time))).length >= DAYS_A_WEEK_IF_DAILY;
}

/** The latest dose of each medicine among a chip's entries, if it was today or a few hours ago. */
export function recentDoses(chipEntries, history, now) {
	const today = dayOf(now);
	const isRecent = ({ occurredAt }) =>
		dayOf(occurredAt) === today || Math.abs(now - Date.parse(occurredAt)) < STILL_RECENT;
	const latestDoseOf = (item) =>
		history.findLast(
			(entry) => isMedicine(entry) && isRecent(entry) && itemKey(entry) === itemKey(item),
		);
	return chipEntries.filter(isMedicine).map(latestDoseOf).filter(Boolean);
}
