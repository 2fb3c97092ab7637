import { STEPS } from '../../constants/categories.js';
import { dayOfItem } from '../../schemas/analysisRequest.js';
import { groupBy } from '../collections.js';
import { shiftDay } from '../days.js';
import { summariseDay } from '../diary/day.js';
import { nameKey } from '../diary/names.js';
import { isSymptom } from '../diary/symptoms.js';

// Never medication: it is taken because of pain, so it would always look like a trigger.
const INFLUENCES = ['food', 'drink', 'activity'];

const isSteps = (item) => item.category === STEPS.key;

const isWeekend = (day) => [0, 6].includes(new Date(day).getUTCDay());

// Read from the text, which is the sender's wall time whatever the server's zone.
const minuteOf = ({ occurredAt }) => occurredAt.slice(11, 13) * 60 + +occurredAt.slice(14, 16);

/** Each food, drink and activity of a day, however it was typed, at its first time. */
function influencesIn(entries) {
	const influences = new Map();
	for (const entry of entries.filter(({ category }) => INFLUENCES.includes(category))) {
		const name = entry.name.trim().replace(/\s+/g, ' ');
		const key = nameKey(name);
		if (!influences.has(key)) influences.set(key, { name, minute: minuteOf(entry) });
	}
	return influences;
}

function dayRow(day, items) {
	const entries = items.filter((item) => !isSteps(item));
	entries.sort((a, b) => minuteOf(a) - minuteOf(b));
	const { pain, sleepHours, steps } = summariseDay({
		day,
		entries,
		steps: items.findLast(isSteps),
	});
	const worst = pain > 0 && entries.find((entry) => isSymptom(entry) && entry.intensity === pain);
	return {
		day,
		entries,
		pain,
		peakMinute: worst ? minuteOf(worst) : null,
		isWeekend: isWeekend(day),
		sleepHours,
		steps,
		influences: entries.length > 0 ? influencesIn(entries) : null,
	};
}

/** One row for each local day in a request's items, oldest first. What is unknown is null. */
export function dayRows(items) {
	const byDay = groupBy(items, dayOfItem);
	const rows = new Map([...byDay.keys()].sort().map((day) => [day, dayRow(day, byDay.get(day))]));
	for (const row of rows.values()) row.dayBefore = rows.get(shiftDay(row.day, -1)) ?? null;
	return [...rows.values()];
}

/** The name of each food, drink and activity in the rows, by its key. */
export const influenceNames = (rows) =>
	new Map(rows.flatMap((row) => [...(row.influences ?? [])].map(([key, { name }]) => [key, name])));

/** The values of one column, without the unknown ones. */
export const known = (rows, column) =>
	rows.map((row) => row[column]).filter((value) => value !== null);
