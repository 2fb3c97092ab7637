// Fits values of any size into entries without losing a word.
import { LIMITS } from '../../../constants/limits.js';
import { textUpTo } from '../../../schemas/fields.js';
import { entryFields } from '../../diary/entries.js';
import { piecesOf } from '../../diary/pieces.js';

const MORE = '…';

/** Makes the function that parts text into what fits a limit and the rest, at a space if it can. */
function cutter(limit) {
	const schema = textUpTo(limit);
	return (text) => {
		if (!text || text.length <= limit) return [text];
		if (text.length <= 4 * limit && schema.safeParse(text).success) return [text];
		const head = text.slice(0, limit - MORE.length).replace(/[\ud800-\udbff]$/, '');
		const space = Math.max(head.lastIndexOf(' '), head.lastIndexOf('\n'));
		const at = space > limit / 2 ? space : head.length;
		return [text.slice(0, at).trimEnd() + MORE, MORE + text.slice(at).trimStart()];
	};
}

const cutName = cutter(LIMITS.nameLength);
const cutAmount = cutter(LIMITS.amountLength);
const cutBodyArea = cutter(LIMITS.bodyAreaLength);
const cutNote = cutter(LIMITS.noteLength);

/**
 * The sets of fields to store for `values`, whose `notes` are lines. A long name, amount or body area
 * continues in the note, a long note in further notes, and a long attack in further pieces.
 */
export function fittedEntries(values) {
	const [name, restOfName] = cutName(values.name);
	const [amount, restOfAmount] = cutAmount(values.amount);
	const [bodyArea, restOfArea] = cutBodyArea(values.bodyArea);
	const lines = [restOfName, restOfAmount, restOfArea, ...values.notes].filter(Boolean);
	let [note, rest] = cutNote(lines.join('\n') || null);

	const entries = piecesOf(entryFields({ ...values, name, amount, bodyArea, note }));
	while (rest) {
		[note, rest] = cutNote(rest);
		entries.push(entryFields({ category: 'note', occurredAt: values.occurredAt, note }));
	}
	return entries;
}
