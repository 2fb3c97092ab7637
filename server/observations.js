import { isolated } from '../lib/direction.js';
import { findPatternsInSlices } from '../lib/patterns/findPatterns.js';
import { observationsOf } from '../lib/patterns/wording.js';
import { listOf } from '../lib/words.js';
import { rankObservations } from './model/ranking.js';
import { sortDiary } from './model/sorting.js';

const MOST_MEMBERS_NAMED = 20;

function groupingNote({ members }) {
	const named = members.slice(0, MOST_MEMBERS_NAMED).map((name) => `“${isolated(name)}”`);
	const rest = members.length - named.length;
	return `A language model grouped these, and may be wrong: ${listOf(rest ? [...named, `${rest} more`] : named)}.`;
}

function shown({ title, detail, confidence, finding, caveat }) {
	const sentences = [
		detail,
		finding?.members.length && groupingNote(finding),
		finding?.fromNotes && 'A language model picked these days from your notes, and may be wrong.',
		caveat,
	];
	return { title, detail: sentences.filter(Boolean).join(' '), confidence };
}

/** What the statistics alone say of a request's items. */
export const plainObservations = async (entries) =>
	observationsOf(await findPatternsInSlices({ entries })).map(shown);

/** The same with a model, which answers the sorting `questions` before and ranks the findings after. */
export async function assistedObservations(entries, questions, ask) {
	const patterns = await findPatternsInSlices({ entries, ...(await sortDiary(questions, ask)) });
	const ranked = await rankObservations(observationsOf(patterns), patterns.goodAgainstBad, ask);
	return ranked.map(shown);
}
