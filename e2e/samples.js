// Entries for seeding. Call these inside a test, where times are read in the browser's zone.
import { shiftDay } from '../lib/days.js';
import { fieldsAt, sleepFields, stored } from '../testing/entries.js';

export const TODAY = '2027-01-06';
export const YESTERDAY = '2027-01-05';

export const daysAgo = (count) => shiftDay(TODAY, -count);

/** A local time in the form in which it is stored. */
export const utc = (time) => new Date(time).toISOString();

export const entry = (time, category, name, values) =>
	stored(fieldsAt(time, category, { name, ...values }));

export const sleep = (start, end, values) => stored(sleepFields(start, end, values));

/** What `entriesOn(day)` gives for each of the `count` days before today. */
export const everyDay = (count, entriesOn) =>
	Array.from({ length: count }, (_, index) => entriesOn(daysAgo(index + 1))).flat();

/** A week of the same habits, with nothing logged yet today. */
export const usualWeek = () => ({
	entries: everyDay(7, (day) => [
		entry(`${day}T07:00`, 'medication', 'Levothyroxine', { amount: '50 µg' }),
		entry(`${day}T07:00`, 'medication', 'Vitamin D', { amount: '1000 IU' }),
		entry(`${day}T07:00`, 'medication', 'Magnesium', { amount: '200 mg' }),
		entry(`${day}T08:00`, 'food', 'Porridge', { amount: '1 bowl', note: 'With honey' }),
		entry(`${day}T10:00`, 'drink', 'Coffee', { amount: '1 cup' }),
		entry(`${day}T11:00`, 'activity', 'Walk', { durationMin: 30 }),
		entry(`${day}T13:00`, 'medication', 'Ibuprofen', { amount: '400 mg' }),
		entry(`${day}T15:00`, 'symptom', 'Headache', { bodyArea: 'Head', intensity: 8, note: 'Sun' }),
	]),
});
