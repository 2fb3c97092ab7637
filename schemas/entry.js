import * as z from 'zod';
import { CATEGORY_FIELDS, CATEGORY_KEYS, hasField } from '../constants/categories.js';
import { LIMITS } from '../constants/limits.js';
import { HOUR } from '../constants/time.js';
import { rowId, textUpTo, utcTime, wholeNumber } from './fields.js';

/** Why a sleep between two instants cannot be saved, or null when it can. */
function sleepSpanProblem(start, end) {
	if (!(end > start)) return 'Wake time must be after bedtime';
	if (end - start > LIMITS.sleepHours * HOUR) {
		return `A sleep can last at most ${LIMITS.sleepHours} hours`;
	}
	return null;
}

/** Left alone, zod skips a rule about the whole entry once any field has the wrong type. */
export const ALONGSIDE_FIELD_ERRORS = {
	when: ({ value }) => CATEGORY_KEYS.includes(value?.category),
};

// A field may hold anything here, even an object that throws when it is turned into text.
const textOf = (value) => (typeof value === 'string' ? value : '');
const instantOf = (value) => Date.parse(textOf(value));

function checkCategoryRules(entry, context) {
	const refuse = (field, message) => context.addIssue({ code: 'custom', path: [field], message });

	for (const field of CATEGORY_FIELDS) {
		if (entry[field] !== null && !hasField(entry.category, field)) {
			refuse(field, `Must be empty in a ${entry.category} entry`);
		}
	}
	if (hasField(entry.category, 'name') && !textOf(entry.name).trim())
		refuse('name', 'Enter a name');
	if (entry.category !== 'sleep') return;

	const end = instantOf(entry.sleepEnd);
	const problem = sleepSpanProblem(instantOf(entry.sleepStart), end);
	if (entry.sleepEnd === null) refuse('sleepEnd', 'Choose the wake time');
	else if (problem) refuse('sleepEnd', problem);
	else if (instantOf(entry.occurredAt) !== end) refuse('occurredAt', 'Must equal the wake time');
}

/** An entry's own fields with its times read by `time`, and any `extra` fields beside them. */
export const entryFieldsSchema = (time, extra = {}) =>
	z
		.object({
			category: z.enum(CATEGORY_KEYS),
			occurredAt: time,
			name: textUpTo(LIMITS.nameLength).nullable(),
			amount: textUpTo(LIMITS.amountLength).nullable(),
			intensity: wholeNumber(0, LIMITS.intensity).nullable(),
			durationMin: wholeNumber(0, LIMITS.durationMin).nullable(),
			bodyArea: textUpTo(LIMITS.bodyAreaLength).nullable(),
			sleepStart: time.nullable(),
			sleepEnd: time.nullable(),
			sleepQuality: wholeNumber(1, LIMITS.sleepQuality).nullable(),
			note: textUpTo(LIMITS.noteLength).nullable(),
			...extra,
		})
		.superRefine(checkCategoryRules, ALONGSIDE_FIELD_ERRORS);

export const entrySchema = entryFieldsSchema(utcTime, {
	id: rowId,
	createdAt: utcTime,
	updatedAt: utcTime,
});
