// Fits values of any size into entries without losing a word.
import { LIMITS } from '../../../constants/limits.js';
import { textUpTo } from '../../../schemas/fields.js';
import { entryFields } from '../../diary/entries.js';
import { piecesOf } from '../../diary/pieces.js';

/**
 * An entry's values at any size, with `occurredAt` in milliseconds and its note as `notes`, a list of
 * lines in which some may be empty.
 * @typedef {object} Values
 */

const MORE = '…';

/** Makes the function that parts text into what fits a limit and the rest, at a space if it can. */
function cutter(limit) {
	const schema = textUpTo(limit);
	return (text) => {
		if (schema.safeParse(text).success) return [text];
		const head = text.slice(0, limit - MORE.length).replace(/[\ud800-\udbff]$/, '');
		const space = Math.max(head.lastIndexOf(' '), head.lastIndexOf('\n'));
		const at = space > limit / 2 ? space : head.length;
		return [text.slice(0, at).trimEnd() + MORE, MORE + text.slice(at).trimStart()];
	};
}

const TEXT_FIELDS = ['name', 'amount', 'bodyArea'].map((field) => {
	const limit = LIMITS[`${field}Length`];
	return { field, limit, cut: cutter(limit) };
});
const cutNote = cutter(LIMITS.noteLength);

/**
 * The sets of fields to store. A long name, amount or body area continues in the note, a long note in
 * further notes, and a long attack in further pieces.
 * @param {Values} values
 */
export function fittedEntries(values) {
	const fields = entryFields(values);
	const lines = [];
	for (const { field, limit, cut } of TEXT_FIELDS) {
		if (!(fields[field]?.length > limit)) continue;
		const [start, rest] = cut(fields[field]);
		fields[field] = start;
		lines.push(rest);
	}
	for (const line of values.notes) if (line) lines.push(line);
	fields.note = lines.length ? lines.join('\n') : null;

	const more = [];
	for (let last = fields; last.note?.length > LIMITS.noteLength; last = more.at(-1)) {
		const [note, rest] = cutNote(last.note);
		if (!rest) break;
		last.note = note;
		more.push(entryFields({ category: 'note', occurredAt: values.occurredAt, note: rest }));
	}
	return more.length ? piecesOf(fields).concat(more) : piecesOf(fields);
}
