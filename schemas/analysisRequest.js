import * as z from 'zod';
import { ANALYSIS } from '../constants/analysis.js';
import { STEPS } from '../constants/categories.js';
import { LIMITS } from '../constants/limits.js';
import { DAY } from '../constants/time.js';
import { dailyStepsSchema } from './dailySteps.js';
import { entryFieldsSchema } from './entry.js';
import { localDate, textUpTo, zonedTime } from './fields.js';

/** The sender's own calendar day: a time written with its offset begins with it. */
export const dayOfItem = (item) => item.date ?? item.occurredAt.slice(0, 10);

// A stored time ends in Z and is read in the local zone, but here Z is the sender's own offset.
const sendersTime = zonedTime.overwrite((time) => time.replace(/Z$/, '+00:00'));

const itemSchema = z.discriminatedUnion('category', [
	entryFieldsSchema(sendersTime, { note: textUpTo(LIMITS.noteLength).nullish() }),
	dailyStepsSchema.pick({ date: true, count: true }).extend({ category: z.literal(STEPS.key) }),
]);

// Counted first, so that a huge list is refused without reading its items.
const itemsSchema = z
	.custom(Array.isArray, 'Must be a list')
	.refine((items) => items.length <= ANALYSIS.maxItems, `Send at most ${ANALYSIS.maxItems} items`)
	.pipe(z.array(itemSchema));

function checkRange({ rangeStart, rangeEnd, entries }, context) {
	const refuse = (path, message) => context.addIssue({ code: 'custom', path, message });
	const dayCount = (Date.parse(rangeEnd) - Date.parse(rangeStart)) / DAY + 1;
	if (dayCount < 1) refuse(['rangeEnd'], 'Must not be before rangeStart');
	if (dayCount > ANALYSIS.maxDays) refuse(['rangeStart'], `Send at most ${ANALYSIS.maxDays} days`);

	const stray = entries.map(dayOfItem).findIndex((day) => day < rangeStart || day > rangeEnd);
	if (stray >= 0) refuse(['entries', stray], 'Must lie between rangeStart and rangeEnd');
}

export const analysisRequestSchema = z
	.object({
		rangeStart: localDate,
		rangeEnd: localDate,
		entries: itemsSchema,
		includeNotes: z.boolean(),
	})
	.superRefine(checkRange, { when: ({ issues }) => issues.length === 0 });
