import * as z from 'zod';
import { LIMITS } from '../../constants/limits.js';
import { ALONGSIDE_FIELD_ERRORS, entryFieldsSchema } from '../../schemas/entry.js';
import { textUpTo, utcTime } from '../../schemas/fields.js';
import { isTooFarAhead } from '../diary/entries.js';
import { LONGEST_EPISODE_DAYS } from '../diary/episodes.js';
import { piecesOf } from '../diary/pieces.js';
import { isFineDayMark } from '../diary/symptoms.js';
import { typedText } from '../typed.js';
import { formatCount } from '../words.js';
import { fieldSetsOf } from './entryDraft.js';
import {
	editedStages,
	LONGEST_MINUTES,
	runsIntoTheFuture,
	startsAfterARating,
} from './lengthDraft.js';

const itemSchema = entryFieldsSchema(utcTime, {
	durationMin: z
		.int(
			`Enter a whole number of minutes from 0 to ${formatCount(LIMITS.durationMin)}, or a length such as 1h30 or 38 h`,
		)
		.min(0, "The end can't be before the start")
		.max(LONGEST_MINUTES, `Enter at most ${LONGEST_EPISODE_DAYS} days`)
		.nullable(),
});
const optionalText = (limit) =>
	z.preprocess((text) => typedText(text ?? ''), textUpTo(limit).nullable());
const stageSchema = z.looseObject({
	bodyArea: optionalText(LIMITS.bodyAreaLength).optional(),
	note: optionalText(LIMITS.noteLength),
});

const ratesNoSymptoms = (fields) => fields.intensity > 0 && fields.name && isFineDayMark(fields);

const isEmptyNote = ({ category, note }) => category === 'note' && !note?.trim();

/**
 * Reads a Draft as the `{ entries }` to store. Errors are at `entries[item][field]` and
 * `stages[stage][field]`. What is stored in `existing` and was left alone, a time now in the future or
 * an empty note, does not stop other corrections.
 */
export function draftSchema(existing, readNow) {
	const rule = (field, error) => ({ ...ALONGSIDE_FIELD_ERRORS, path: [field], error });
	const isTimeAllowed = ({ occurredAt }) =>
		occurredAt === existing?.occurredAt || !isTooFarAhead(Date.parse(occurredAt), readNow());
	const saysSomething = (fields) => !isEmptyNote(fields) || (existing && isEmptyNote(existing));
	const item = itemSchema
		.refine(isTimeAllowed, rule('occurredAt', "Time can't be in the future"))
		.refine(saysSomething, rule('note', 'Enter a note'))
		.refine((fields) => !ratesNoSymptoms(fields), rule('name', 'Name the symptom that you rated'));

	function refuseFutureEnds({ entries, stages }, context) {
		entries.forEach((fields, index) => {
			if (!runsIntoTheFuture(stages, fields, readNow())) return;
			context.addIssue({
				code: 'custom',
				path: ['entries', index, 'durationMin'],
				message: 'That would end in the future. Set the time to when it began, or shorten it',
			});
		});
	}

	return z.preprocess(
		(draft) => ({ entries: fieldSetsOf(draft), stages: draft.stages }),
		z
			.object({ entries: z.array(item), stages: z.array(stageSchema) })
			.refine(({ entries, stages }) => !startsAfterARating(stages, entries[0]), {
				path: ['entries', 0, 'occurredAt'],
				error: "The start can't be after a later rating",
			})
			.superRefine(refuseFutureEnds)
			.transform(({ entries, stages }) => ({
				entries: entries.flatMap((fields) => editedStages(stages, fields)).flatMap(piecesOf),
			})),
	);
}
