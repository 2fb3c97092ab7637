import { unique } from '../collections.js';
import { joinDetails } from './describe.js';
import { episodesOf, minutesSince } from './episodes.js';
import { highestPain, isRealSymptom } from './symptoms.js';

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

/**
 * What continues from earlier days, then the day's own entries in time order, with each episode once.
 * @param {import('./day.js').Day} day
 * @returns {Row[]}
 */
export function rowsOfDay({ entries, continuing, episodes }) {
	const idsHere = new Set([...continuing, ...entries].map(({ id }) => id));
	const episodeRows = episodes.map((episode) => ({
		id: episode.id,
		entry: asOneEntry(episode),
		episode,
		isContinuing: !entries.some(({ id }) => id === episode.id),
		dayIntensity: highestPain(episode.entries.filter(({ id }) => idsHere.has(id))),
	}));
	const rowOfPiece = new Map(
		episodeRows.flatMap((row) => row.episode.entries.map(({ id }) => [id, row])),
	);
	const own = entries.flatMap((entry) => {
		const row = rowOfPiece.get(entry.id) ?? { id: entry.id, entry };
		return row.id === entry.id ? row : [];
	});
	return [...episodeRows.filter((row) => row.isContinuing), ...own];
}
