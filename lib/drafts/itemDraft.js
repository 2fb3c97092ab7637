// The changes that typing a name or tapping its chip make to a Draft. Typing only ever edits the name
// in the field, and nothing is kept out of sight. The detail beside it, such as a dose, goes by its
// `detailSource`:
//
//                                      another name is typed   another chip takes the field
//   typed  for the name in the field   stays, now as `left`    stays
//   lent   by a chip                   is cleared              is replaced
//   left   from a stored or past name  stays                   is replaced
import { CATEGORIES } from '../../constants/categories.js';
import { nameKey } from '../diary/names.js';
import { foldText } from '../text.js';
import { itemOf } from './entryDraft.js';

const detailOf = (draft) => CATEGORIES[draft.category].repeats;

const sameName = (a, b) => a !== null && nameKey(a) === nameKey(b);

const fieldHoldsChip = (draft) => sameName(draft.picked, draft.name);

export const isPicked = (draft, { name }) =>
	(fieldHoldsChip(draft) && sameName(draft.name, name)) ||
	draft.others.some((item) => sameName(item.name, name));

const wordsOf = (name) => ` ${foldText(name)} `.replace(/[\s,]+/g, ' ');

/** "Ibuprofen gel" only gains a word, and is not another name. "Escitalopram" is not "Citalopram". */
export function typeName(draft, name) {
	if (draft.picked === null || wordsOf(name).includes(wordsOf(draft.picked))) return { name };
	const cleared = draft.detailSource === 'lent' && { [detailOf(draft)]: '' };
	return { name, picked: null, detailSource: 'left', ...cleared };
}

export const typeDetail = (draft, field, text) => ({
	[field]: text,
	...(field === 'durationMin' && { endedAt: null }),
	...(field === detailOf(draft) && { detailSource: 'typed' }),
});

/** Puts an earlier entry's name in the field. A stored entry keeps where it hurt and how long it took. */
export function takeName(draft, entry) {
	const detail = detailOf(draft);
	const isTyped = draft.detailSource === 'typed' && draft[detail].trim() !== '';
	const isOnRecord = draft.stages.length > 0 && detail !== 'amount';
	const lent = { [detail]: itemOf(entry)[detail], detailSource: 'lent' };
	return { name: entry.name, picked: entry.name, ...(!isTyped && !isOnRecord && lent) };
}

const emptyField = (draft, name) => ({ name, [detailOf(draft)]: '', picked: null });

const promote = ([next, ...others]) => ({
	...next,
	others,
	picked: next.name,
	detailSource: 'lent',
});

/** Adds an earlier entry's name to those being saved, or takes it out again. */
export function toggleName(draft, entry) {
	if (!isPicked(draft, entry)) {
		return fieldHoldsChip(draft)
			? { others: [...draft.others, itemOf(entry)] }
			: takeName(draft, entry);
	}
	const others = draft.others.filter((item) => !sameName(item.name, entry.name));
	if (!sameName(draft.name, entry.name)) return { others };
	if (others.length) return promote(others);
	return { ...emptyField(draft, CATEGORIES[draft.category].defaultName ?? ''), others };
}

/** Keeps the name in the field among those being saved, and frees the field for one more. */
export function makeRoom(draft) {
	const { category, name, intensity } = draft;
	const item = {
		category,
		name: name.trim(),
		intensity,
		[detailOf(draft)]: draft[detailOf(draft)],
	};
	return { ...emptyField(draft, ''), intensity: null, others: [...draft.others, item] };
}

/** Drops the first item, if it was left wholly blank beside other names. */
export function withoutBlank(draft) {
	if (draft.others.length === 0 || draft.intensity !== null) return {};
	const isBlank = (draft.name + draft[detailOf(draft)]).trim() === '';
	return isBlank ? promote(draft.others) : {};
}
