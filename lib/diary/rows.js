import { unique } from '../collections.js';
import { joinDetails } from './describe.js';
import { episodesOf, minutesSince } from './episodes.js';
import { highestPain, isRealSymptom, isSymptom } from './symptoms.js';

/**
 * One line of a day's list.
 * @typedef {object} Row
 * @property {string} id Unique within its day
 * @property {import('./entries.js').Entry} entry What it shows, and what a search should match. For
 *   an episode it is `asOneEntry`.
 * @property {import('./episodes.js').Episode} [episode]
 * @property {boolean} [isContinuing] Whether the episode began on an earlier day
 * @property {?number} [dayIntensity] The episode's worst on this day
 */

/**
 * An episode's first piece with the whole length, the worst intensity and every area and note. It is
 * for showing and opening, never for storing.
 */
function asOneEntry({ entries, start, end, isOpen, intensity }) {
	if (entries.length === 1) return entries[0];
	const every = (field) => joinDetails(unique(entries.map((entry) => entry[field]))) || null;
	return {
		...entries[0],
		intensity,
		durationMin: isOpen && end === start ? null : minutesSince(start, end),
		bodyArea: every('bodyArea'),
		note: every('note'),
	};
}

/** Entries with the pieces of each episode as one. */
export const joinPieces = (entries) => [
	...episodesOf(entries).map(asOneEntry),
	...entries.filter((entry) => !isRealSymptom(entry)),
];

const plainRow = (entry) => ({ id: entry.id, entry });

/**
 * What continues from earlier days, then the day's own entries in time order, with each episode once.
 * @param {import('./day.js').Day} day
 * @returns {Row[]}
 */
export function rowsOfDay({ entries, continuing, episodes }) {
	if (episodes.length === 0) return entries.map(plainRow);
	const idsHere = new Set([...continuing, ...entries.filter(isSymptom)].map(({ id }) => id));
	const rowOfPiece = new Map();
	const rows = [];
	for (const episode of episodes) {
		const row = {
			id: episode.id,
			entry: asOneEntry(episode),
			episode,
			isContinuing: !entries.some(({ id }) => id === episode.id),
			dayIntensity: highestPain(episode.entries.filter(({ id }) => idsHere.has(id))),
		};
		for (const { id } of episode.entries) rowOfPiece.set(id, row);
		if (row.isContinuing) rows.push(row);
	}
	for (const entry of entries) {
		const row = rowOfPiece.get(entry.id) ?? plainRow(entry);
		if (row.id === entry.id) rows.push(row);
	}
	return rows;
}
