import { CATEGORIES } from '../../constants/categories.js';
import { foldText } from '../text.js';
import { entryFields } from './entries.js';

/** Equal for names that differ only in letter case, accents or spacing. */
export const nameKey = (name) => foldText(name).replace(/\s+/g, '');

export const itemKey = (entry) => `${entry.category}:${nameKey(entry.name)}`;

/** The latest entry for each value of a text field, newest first. `entries` run oldest first. */
export function latestByText(entries, field) {
	const latest = new Map();
	const spellings = new Set();
	for (let index = entries.length - 1; index >= 0; index--) {
		const text = entries[index][field];
		if (text === null || spellings.has(text)) continue;
		spellings.add(text);
		if (!latest.has(nameKey(text))) latest.set(nameKey(text), entries[index]);
	}
	return [...latest.values()];
}

/** The fields for logging an entry again at another time. Intensity and notes are never copied. */
export function repeatOf(entry, occurredAt) {
	const { category, name } = entry;
	const { repeats } = CATEGORIES[category];
	return entryFields({ category, name, occurredAt, [repeats]: entry[repeats] });
}
