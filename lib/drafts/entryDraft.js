import { CATEGORIES, hasField } from '../../constants/categories.js';
import { toIso } from '../days.js';
import { entryFields } from '../diary/entries.js';
import { repeatOf } from '../diary/names.js';
import { isSleep, spanOf } from '../diary/sleep.js';
import { typedText } from '../typed.js';
import { draftMinutes, lengthDraft } from './lengthDraft.js';
import { momentAt } from './momentDraft.js';
import { draftSpan, sleepDraft } from './sleepDraft.js';

/**
 * One name that a draft saves. Of the three details it owns the one that its category `repeats`.
 * @typedef {object} Item
 * @property {string} category
 * @property {string} name
 * @property {?number} intensity
 * @property {string} [amount]
 * @property {string} [bodyArea]
 * @property {string} [durationMin]
 */

/**
 * What the editor holds before Save, with text and lengths as typed. It is its own first Item.
 * @typedef {object} Draft
 * @property {string} category
 * @property {string} name
 * @property {string} amount
 * @property {string} bodyArea
 * @property {string} durationMin Of the whole, for an episode
 * @property {string} note
 * @property {?number} intensity
 * @property {?number} sleepQuality
 * @property {Item[]} others More names, which share every field that they do not own
 * @property {?string} picked The name of the chip or stored entry that the first item came from
 * @property {'typed'|'lent'|'left'} detailSource See itemDraft.js
 * @property {import('./momentDraft.js').Moment} when
 * @property {?object} sleep See sleepDraft.js; it takes the place of `when`
 * @property {?number} endedAt An end given as a time, which stays put when the start moves
 * @property {object[]} stages What is stored, as stages (see lib/diary/pieces.js); none when new
 */

const DETAILS = ['amount', 'bodyArea', 'durationMin'];
const TEXT_FIELDS = ['name', ...DETAILS, 'note'];

const pickAsText = (source, fields) =>
	Object.fromEntries(fields.map((field) => [field, String(source[field] ?? '')]));

/** @returns {Item} An earlier entry's name and the detail that repeats, not yet rated. */
export const itemOf = (entry) => ({
	...pickAsText(repeatOf(entry, 0), ['name', CATEGORIES[entry.category].repeats]),
	category: entry.category,
	intensity: null,
});

/** @returns {Draft} */
export const newDraft = (category, when, sleep = null) => ({
	...pickAsText({ name: CATEGORIES[category].defaultName }, TEXT_FIELDS),
	category,
	intensity: null,
	sleepQuality: null,
	others: [],
	picked: null,
	detailSource: 'typed',
	when,
	sleep,
	endedAt: null,
	stages: [],
});

/** A new draft that logs these entries again. */
export function repeatDraft(entries, when) {
	const [first, ...others] = entries.map(itemOf);
	return {
		...newDraft(first.category, when),
		...first,
		others,
		picked: first.name,
		detailSource: 'lent',
	};
}

/** A draft of a stored entry, or of all the pieces of an episode. */
export const draftOf = (entry, ...laterPieces) => ({
	...newDraft(entry.category, momentAt(Date.parse(entry.occurredAt))),
	...pickAsText(entry, TEXT_FIELDS),
	...lengthDraft([entry, ...laterPieces]),
	intensity: entry.intensity,
	sleepQuality: entry.sleepQuality,
	sleep: isSleep(entry) ? sleepDraft(spanOf(entry)) : null,
	picked: entry.name,
	detailSource: 'left',
});

function timesOf({ when, sleep }) {
	if (!sleep) return { occurredAt: when.instant };
	const { start, end } = draftSpan(sleep);
	return { occurredAt: end ?? start, sleepStart: toIso(start), sleepEnd: end && toIso(end) };
}

/** The fields of each of the draft's items, not yet checked or cut into pieces. */
export const fieldSetsOf = (draft) =>
	[draft, ...draft.others.map((item) => ({ ...draft, ...item }))].map((item) =>
		entryFields({
			...item,
			...timesOf(draft),
			...Object.fromEntries(TEXT_FIELDS.map((field) => [field, typedText(item[field])])),
			durationMin: draftMinutes(item.durationMin),
		}),
	);

const contentOf = (draft) => JSON.stringify([fieldSetsOf(draft), draft.stages]);

export const savesTheSame = (a, b) => contentOf(a) === contentOf(b);

/** The fields that are filled in but foreign to the draft's category, after a change of category. */
export const droppedFields = (draft) =>
	['name', ...DETAILS, 'intensity'].filter(
		(field) => String(draft[field] ?? '').trim() && !hasField(draft.category, field),
	);

/** A draft's `others` or `stages`, with new fields in one of them. */
export const changedAt = (list, index, fields) =>
	list.map((member, at) => (at === index ? { ...member, ...fields } : member));
