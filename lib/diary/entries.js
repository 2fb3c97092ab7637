import { CATEGORIES } from '../../constants/categories.js';
import { LIMITS } from '../../constants/limits.js';
import { HOUR } from '../../constants/time.js';
import { toIso } from '../days.js';

/**
 * One logged event, as it is stored. Times are ISO text in UTC, and fields foreign to the category
 * are null.
 * @typedef {object} Entry
 * @property {string} id
 * @property {'symptom'|'food'|'drink'|'medication'|'activity'|'sleep'|'note'} category
 * @property {string} occurredAt For a sleep, its `sleepEnd`
 * @property {?string} name
 * @property {?string} amount For a medicine, its dose
 * @property {?number} intensity
 * @property {?number} durationMin
 * @property {?string} bodyArea
 * @property {?string} sleepStart
 * @property {?string} sleepEnd
 * @property {?number} sleepQuality
 * @property {?string} note
 * @property {string} createdAt
 * @property {string} updatedAt
 */

/** An entry's own fields, taken from `values`. Those foreign to the category are null. */
export function entryFields(values) {
	const { category } = values;
	// Written out, as an object that grows a field at a time is slower to make and to read.
	const fields = {
		category,
		occurredAt: toIso(values.occurredAt),
		name: null,
		amount: null,
		intensity: null,
		durationMin: null,
		bodyArea: null,
		sleepStart: null,
		sleepEnd: null,
		sleepQuality: null,
		note: values.note ?? null,
	};
	for (const field of CATEGORIES[category].fields) fields[field] = values[field] ?? null;
	return fields;
}

export const isTooFarAhead = (instant, now) => instant - now > LIMITS.futureHours * HOUR;

/** `entry` with new fields, or `entry` itself when none differs. */
export function revised(entry, fields, now) {
	if (Object.keys(fields).every((field) => fields[field] === entry[field])) return entry;
	// Restore keeps the later `updatedAt`, so it must grow even when the clock was set back.
	const updatedAt = toIso(Math.max(now, Date.parse(entry.updatedAt) + 1));
	return { ...entry, ...fields, updatedAt };
}

const compare = (a, b) => (a < b ? -1 : Number(a > b));

export const inTimeOrder = (a, b) =>
	compare(a.occurredAt, b.occurredAt) || compare(a.createdAt, b.createdAt);
