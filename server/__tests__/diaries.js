import { dayRange, shiftDay } from '../../lib/days.js';
import { entryFields } from '../../lib/diary/entries.js';

const MONDAY = '2026-10-05';

export const dayAt = (index) => shiftDay(MONDAY, index);

export function item(day, clock, category, values, offset = '+01:00') {
	const occurredAt = `${day}T${clock}:00${offset}`;
	return { ...entryFields({ category, occurredAt, ...values }), occurredAt };
}

export const pain = (day, intensity, clock = '15:00') =>
	item(day, clock, 'symptom', { name: 'Pain', intensity });

export const food = (day, name, clock = '12:30') => item(day, clock, 'food', { name });

export const steps = (date, count) => ({ category: 'steps', date, count });

export const sleep = (day, hours) =>
	item(day, '09:00', 'sleep', {
		sleepStart: `${day}T0${9 - hours}:00:00+01:00`,
		sleepEnd: `${day}T09:00:00+01:00`,
	});

/** A request for `count` days from a Monday. `itemsOn(day, index)` may give false for none. */
export const diary = (count, itemsOn) => ({
	rangeStart: MONDAY,
	rangeEnd: dayAt(count - 1),
	entries: dayRange(MONDAY, dayAt(count - 1))
		.flatMap(itemsOn)
		.filter(Boolean),
	includeNotes: false,
});

/** An irregular third of the days. */
export const isMarked = (index) => [0, 1, 4, 8].includes(index % 12);

/** Pain of 7 or 8 on the marked days and 2 or 3 on the rest. */
export const markedPain = (day, index) =>
	pain(day, (isMarked(index) ? 7 : 2) + Number(index % 5 < 2));

export const cheeseDiary = (count = 60) =>
	diary(count, (day, index) => [
		food(day, 'Bread'),
		isMarked(index) && food(day, 'Cheese'),
		markedPain(day, index),
	]);
