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

/**
 * The body of the analysis call, from `days` in oldest-first order. Whole oldest days are dropped
 * until both caps hold, and the range runs from the first day really sent to the last.
 */
export function buildAnalysisRequest(days, { today, includeNotes }) {
	const firstDay = firstAnalysedDay(today);
	const sent = [];
	let room = ANALYSIS.maxItems;
	for (const recent of days.filter(({ day }) => day >= firstDay && day <= today).reverse()) {
		const items = itemsOf(recent, includeNotes);
		room -= items.length;
		if (room < 0) break;
		if (items.length > 0) sent.unshift({ day: recent.day, items });
	}
	return {
		rangeStart: sent[0]?.day ?? today,
		rangeEnd: sent.at(-1)?.day ?? today,
		entries: sent.flatMap(({ items }) => items),
		includeNotes,
	};
}
