import { dayOf } from '../days.js';
import { isMedicine } from '../diary/medicines.js';
import { nameKey } from '../diary/names.js';
import { sleepHours } from '../diary/sleep.js';
import { dayPain, isRealSymptom, severityOf } from '../diary/symptoms.js';

/**
 * What Insights, the calendars and the report need of a day, worked out once as it is read.
 * @typedef {object} DayFacts
 * @property {string} day
 * @property {boolean} isLogged Whether an entry is dated on it or reaches it. Steps do not count.
 * @property {boolean} damaged
 * @property {import('../diary/entries.js').Entry[]} entries
 * @property {?object} steps
 * @property {import('../diary/episodes.js').Episode[]} episodes Those that touch it
 * @property {import('../diary/episodes.js').Episode[]} onsets Those that began on it
 * @property {{ key: string, entry: object }[]} symptoms
 * @property {{ key: string, entry: object }[]} doses
 * @property {?number} sleepHours
 */

/** The marks of a logged day, from best to worst. */
export const MARKS = ['fine', 'unrated', 'mild', 'moderate', 'severe'];

const keyed = (entry) => ({ key: nameKey(entry.name), entry });

// Someone who rates a symptom every day says with 0 that it was absent.
const wasFelt = ({ intensity }) => intensity !== 0;

/**
 * Takes a `Day` of the diary.
 * @returns {DayFacts}
 */
export function factsOf({ day, entries, continuing, episodes, steps, damaged }) {
	return {
		day,
		isLogged: entries.length + continuing.length > 0,
		damaged,
		entries,
		steps,
		episodes,
		onsets: episodes.filter((episode) => wasFelt(episode) && dayOf(episode.start) === day),
		symptoms: [...continuing, ...entries].filter(isRealSymptom).map(keyed),
		doses: entries.filter(isMedicine).map(keyed),
		sleepHours: sleepHours(entries),
	};
}

/** Those of `items` whose `key` is among the chosen symptoms' `keys`, where null chooses all. */
export const chosen = (items, keys) =>
	keys ? items.filter(({ key }) => keys.includes(key)) : items;

export const feltOn = (facts, keys) =>
	chosen(facts.symptoms, keys).filter(({ entry }) => wasFelt(entry));

/** How a day went for the chosen symptoms: its highest `pain`, and its `mark`, null if unlogged. */
export function levelOf(facts, keys) {
	if (!facts?.isLogged) return { pain: null, mark: null };
	if (feltOn(facts, keys).length === 0) return { pain: 0, mark: 'fine' };
	const pain = dayPain(chosen(facts.symptoms, keys).map(({ entry }) => entry));
	return { pain, mark: pain ? severityOf(pain) : 'unrated' };
}
