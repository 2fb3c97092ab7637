import { unique } from '../lib/collections.js';
import { candidatesIn } from '../lib/patterns/candidates.js';
import { dayRows } from '../lib/patterns/dayRows.js';
import { computeFindings } from '../lib/patterns/findings.js';
import { analysisReplySchema } from '../schemas/analysisReply.js';
import { askModel } from './model/askModel.js';
import { checkedWording } from './model/checkedWording.js';

async function replyTo({ entries, includeNotes }, model, abortSignal) {
	const rows = dayRows(entries);
	const findings = computeFindings(rows);
	if (!model) return { observations: findings, plainWording: true };

	const drafts = await askModel(model, { findings, rows, includeNotes }, abortSignal);
	const suspects = unique(candidatesIn(rows).map(({ subject }) => subject));
	return { observations: checkedWording(findings, drafts, suspects) };
}

/** The handler for a valid request. A client that leaves cancels its model call. */
export const analyse = (model) => async (request, response) => {
	const leaving = new AbortController();
	response.on('close', () => leaving.abort());
	// Parsing keeps only the keys that the app is promised.
	response.json(analysisReplySchema.parse(await replyTo(request.body, model, leaving.signal)));
};
