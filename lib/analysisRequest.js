import { ANALYSIS } from '../constants/analysis.js';
import { STEPS } from '../constants/categories.js';
import { MINUTE } from '../constants/time.js';
import { clockOfMinute, offsetAt, shiftDay, toIso, wallTime } from './days.js';
import { entryFields } from './diary/entries.js';

const TIME_FIELDS = ['occurredAt', 'sleepStart', 'sleepEnd'];

/** An instant as the device's wall time and offset, such as 2027-01-05T08:00:00+01:00. */
function withOffset(instant) {
	const offset = offsetAt(instant) / MINUTE;
	const shown = toIso(wallTime(instant)).replace(/(\.000)?Z$/, '');
	return `${shown}${offset < 0 ? '-' : '+'}${clockOfMinute(Math.abs(offset))}`;
}

function entryItem(entry, includeNotes) {
	const { note, ...item } = entryFields(entry);
	for (const field of TIME_FIELDS) item[field] &&= withOffset(item[field]);
	return includeNotes ? { ...item, note } : item;
}

const itemsOf = ({ day, entries, steps }, includeNotes) => [
	...entries.map((entry) => entryItem(entry, includeNotes)),
	...(steps ? [{ category: STEPS.key, date: day, count: steps.count }] : []),
];

/** The oldest day that an analysis run today can cover. */
export const firstAnalysedDay = (today) => shiftDay(today, 1 - ANALYSIS.maxDays);

// Whole days, from the newest until one does not fit. One that is so large that it would waste most
// of the room is passed over instead.
function daysThatFit(newestFirst) {
	const fitting = [];
	let room = ANALYSIS.maxItems;
	for (const day of newestFirst) {
		const size = day.entries.length + (day.steps ? 1 : 0);
		if (size > room && room <= ANALYSIS.maxItems / 2) break;
		if (size > room || size === 0) continue;
		fitting.unshift(day);
		room -= size;
	}
	return fitting;
}

const hasEntries = ({ entries }) => entries.length > 0;

const latestPartOf = ({ day, entries }) => ({ day, entries: entries.slice(-ANALYSIS.maxItems) });

/**
 * The body of the analysis call, from `days` in oldest-first order. Both caps hold, and the range
 * runs from the first day really sent to the last. A day is cut only if no whole one fits.
 */
export function buildAnalysisRequest(days, { today, includeNotes }) {
	const firstDay = firstAnalysedDay(today);
	const recent = days.filter(({ day }) => day >= firstDay && day <= today).reverse();
	const fitting = daysThatFit(recent);
	const newest = recent.find(hasEntries);
	const sent = newest && !fitting.some(hasEntries) ? [latestPartOf(newest)] : fitting;
	return {
		rangeStart: sent[0]?.day ?? today,
		rangeEnd: sent.at(-1)?.day ?? today,
		entries: sent.flatMap((day) => itemsOf(day, includeNotes)),
		includeNotes,
	};
}
