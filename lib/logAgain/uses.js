import { DAY, MINUTE } from '../../constants/time.js';
import { minuteOfDay, minutesApart } from '../days.js';
import { isTooFarAhead } from '../diary/entries.js';
import { itemKey } from '../diary/names.js';
import { remembering } from '../remembering.js';

/**
 * One occasion on which an item was logged. Two tablets of a medicine are one use.
 * @typedef {object} Use
 * @property {import('../diary/entries.js').Entry[]} entries
 * @property {number} time
 * @property {number} minute Of the day
 */

const ONE_USE = 15 * MINUTE;

/** Entries in time order, less any dated ahead by mistake, which would be the latest for good. */
export function happenedBy(entries, now) {
	const last = entries.findLastIndex((entry) => !isTooFarAhead(Date.parse(entry.occurredAt), now));
	return entries.slice(0, last + 1);
}

/** @returns {Map<string, Use[]>} By `itemKey`. Named entries go in, and uses come out, oldest first. */
export function usesByItem(entries) {
	const keysIn = remembering((category) => remembering((name) => itemKey({ category, name })));
	const items = new Map();
	for (const entry of entries) {
		const key = keysIn(entry.category)(entry.name);
		const uses = items.get(key) ?? items.set(key, []).get(key);
		const time = Date.parse(entry.occurredAt);
		if (time - uses.at(-1)?.time <= ONE_USE) uses.at(-1).entries.push(entry);
		else uses.push({ entries: [entry], time, minute: minuteOfDay(time) });
	}
	return items;
}

/** 1 for a use at this minute of the day, falling away over `spread` minutes. */
export const closeness = (use, minute, spread) =>
	Math.exp(-0.5 * (minutesApart(use.minute, minute) / spread) ** 2);

/** 1 for a use at the instant `newest`, halving every `days`. */
export const freshness = (use, newest, days) => 0.5 ** ((newest - use.time) / (days * DAY));

/** Items from the highest score down. Ties keep their order. */
export const rankedBy = (items, scoreOf) =>
	items
		.map((item) => ({ item, score: scoreOf(item) }))
		.sort((a, b) => b.score - a.score)
		.map(({ item }) => item);
