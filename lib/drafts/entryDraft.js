// What the editor holds while an entry is being written. Text and numbers are kept as typed, `when`
// is a moment draft, `sleep` is a sleep draft, and `others` are more names to save at the same time.
import * as z from 'zod';
import { CATEGORIES, hasField } from '../../constants/categories.js';
import { ALONGSIDE_FIELD_ERRORS, entryFieldsSchema } from '../../schemas/entry.js';
import { utcTime } from '../../schemas/fields.js';
import { dayOf, toIso } from '../days.js';
import { entryFields, isTooFarAhead } from '../diary/entries.js';
import { nameKey, repeatOf } from '../diary/names.js';
import { isSleep, spanOf } from '../diary/sleep.js';
import { typedDuration, typedText } from '../typed.js';
import { momentAt } from './momentDraft.js';
import { draftSpan, sleepDraft } from './sleepDraft.js';

const ITEM_FIELDS = ['name', 'amount', 'bodyArea', 'durationMin'];

const pickAsText = (source, fields) =>
	Object.fromEntries(fields.map((field) => [field, String(source[field] ?? '')]));

/** An entry as one of the items that a draft saves: its name and the detail that repeats. */
const itemOf = (entry) => ({
	...pickAsText(repeatOf(entry, 0), ITEM_FIELDS),
	category: entry.category,
});

export const newDraft = (category, when, sleep = null) => ({
	...pickAsText({ name: CATEGORIES[category].defaultName }, [...ITEM_FIELDS, 'note']),
	category,
	intensity: null,
	sleepQuality: null,
	when,
	sleep,
	others: [],
	nameIsPicked: false,
	displaced: [],
});

/** A new draft that logs these entries again. */
export function repeatDraft(entries, when) {
	const [first, ...others] = entries.map(itemOf);

	return { ...newDraft(first.category, when), ...first, others, nameIsPicked: true };
}

export const draftOf = (entry) => ({
	...newDraft(entry.category, momentAt(Date.parse(entry.occurredAt))),
	...pickAsText(entry, [...ITEM_FIELDS, 'note']),
	intensity: entry.intensity,
	sleepQuality: entry.sleepQuality,
	sleep: isSleep(entry) ? sleepDraft(spanOf(entry), { wakeDay: dayOf(entry.sleepEnd) }) : null,
});

const hasName = (item, entry) => nameKey(item.name) === nameKey(entry.name);

export const isPicked = (draft, entry) =>
	(draft.nameIsPicked && hasName(draft, entry)) ||
	draft.others.some((item) => hasName(item, entry));

/**
 * The changes when a name is typed. A chip's name and dose leave the fields together: into `others`
 * if several are being saved, or else aside, to come back if the typing was a search for one more.
 */
export function typeName(draft, name) {
	if (!draft.nameIsPicked) return { name };
	const { repeats } = CATEGORIES[draft.category];
	const item = { ...pickAsText(draft, ITEM_FIELDS), category: draft.category };
	const kept = draft.others.length ? { others: [item, ...draft.others] } : { displaced: [item] };
	return { ...kept, name, [repeats]: '', nameIsPicked: false };
}

/** The changes that add an earlier entry's name to those being saved, or take it out again. */
export function toggleName(draft, entry) {
	const { defaultName = '', repeats } = CATEGORIES[draft.category];
	if (!isPicked(draft, entry)) {
		const item = itemOf(entry);
		if (draft.nameIsPicked) return { others: [...draft.others, item] };
		return {
			name: item.name,
			// A detail that the person typed outranks a remembered one.
			[repeats]: typedText(draft[repeats]) ?? item[repeats],
			nameIsPicked: true,
			others: [...draft.displaced.filter((other) => !hasName(other, entry)), ...draft.others],
			displaced: [],
		};
	}
	if (!draft.nameIsPicked || !hasName(draft, entry))
		return { others: draft.others.filter((item) => !hasName(item, entry)) };

	const [next, ...others] = draft.others;
	return next ? { ...next, others } : { name: defaultName, [repeats]: '', nameIsPicked: false };
}

function timesOf({ when, sleep }) {
	if (!sleep) return { occurredAt: when.instant };
	const { start, end } = draftSpan(sleep);
	return { occurredAt: end ?? start, sleepStart: toIso(start), sleepEnd: end && toIso(end) };
}

/** The fields of each entry that the draft would save, not yet checked. */
export const fieldSetsOf = (draft) =>
	[draft, ...draft.others].map((item) =>
		entryFields({
			...timesOf(draft),
			category: item.category,
			name: typedText(item.name),
			amount: typedText(item.amount),
			bodyArea: typedText(item.bodyArea),
			durationMin: typedDuration(item.durationMin),
			intensity: draft.intensity,
			sleepQuality: draft.sleepQuality,
			note: typedText(draft.note),
		}),
	);

/** The fields that are filled in but foreign to the draft's category, after a change of category. */
export const droppedFields = (draft) =>
	[...ITEM_FIELDS, 'intensity'].filter(
		(field) => String(draft[field] ?? '').trim() && !hasField(draft.category, field),
	);

const fieldsSchema = entryFieldsSchema(utcTime);

/**
 * Reads a draft as `{ entries }`. A stored time that was left alone is not held to the future rule,
 * so a clock set back does not stop other corrections.
 */
export function draftSchema(existing, readNow) {
	const timeIsAllowed = ({ occurredAt }) =>
		occurredAt === existing?.occurredAt || !isTooFarAhead(Date.parse(occurredAt), readNow());
	const entry = fieldsSchema.refine(timeIsAllowed, {
		...ALONGSIDE_FIELD_ERRORS,
		path: ['occurredAt'],
		error: "Time can't be in the future",
	});
	return z.preprocess(
		(draft) => ({ entries: fieldSetsOf(draft) }),
		z.object({ entries: z.array(entry) }),
	);
}
