import { describeDiary } from './descriptions.js';
import { findTriggers } from './triggers.js';
import { wordNoTrigger, wordTrigger } from './triggerWording.js';

// Things that are always logged together all pass or fail together, and could fill the list.
const MAX_TRIGGERS = 8;

/** What the day rows show, in plain wording: `{ subject, title, detail, confidence }` for each. */
export function computeFindings(rows) {
	const { triggers, ...effort } = findTriggers(rows);
	const links = triggers.slice(0, MAX_TRIGGERS).map(wordTrigger);
	return [...(links.length > 0 ? links : [wordNoTrigger(effort)]), ...describeDiary(rows)];
}
