import { entryFields } from '../lib/diary/entries.js';

/** Fields of an entry at a time such as '2027-01-05T08:00', read in the current zone. */
export const fieldsAt = (time, category, values = {}) =>
	entryFields({ category, occurredAt: new Date(time), ...values });

export const sleepFields = (start, end, values = {}) =>
	fieldsAt(end, 'sleep', {
		sleepStart: new Date(start).toISOString(),
		sleepEnd: new Date(end).toISOString(),
		...values,
	});

/** A whole stored entry made from its fields. */
export const stored = (fields) => ({
	id: crypto.randomUUID(),
	...fields,
	createdAt: fields.occurredAt,
	updatedAt: fields.occurredAt,
});

export const manualSteps = (date, count) => ({ date, count, source: 'manual', syncedAt: null });

export const importedSteps = (date, count, syncedAt = expect.any(String)) => ({
	date,
	count,
	source: 'health',
	syncedAt,
});
