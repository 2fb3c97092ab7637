// The model's second step. It can move a finding up and add a caveat, and do nothing else.
import * as z from 'zod';
import { unique } from '../../lib/collections.js';
import { BAD_DAY_MIN_PAIN, GOOD_DAY_MAX_PAIN } from '../../lib/diary/symptoms.js';
import { CAVEATS } from './choices.js';
import { choicesOf, idUpTo, listed } from './question.js';

const MOST_LEADING = 3;
// The surest ones, and about what a small model's context holds.
const MOST_OFFERED = 12;

const TASK = `You review the findings of a statistical check on a person's symptom diary. They are correlations only. Never give a diagnosis, claim a cause or advise.
Good days had a highest pain of ${GOOD_DAY_MAX_PAIN} or less, and bad days ${BAD_DAY_MIN_PAIN} or more.
Choose up to ${MOST_LEADING} findings to lead, the most useful first: those that are surest and say most about the bad days. Give a finding one of these caveats where it fits:
${listed(CAVEATS)}
Reply with JSON such as {"lead": [2, 1], "caveats": [{"finding": 1, "caveat": "fewDays"}]}.`;

function questionOf(offered, { good, bad }) {
	const id = idUpTo(offered.length);
	const caveat = z.object({ finding: id, caveat: z.enum(Object.keys(CAVEATS)) });
	return {
		name: 'ranking',
		task: TASK,
		data: {
			findings: offered.map(({ title, detail, confidence }, index) => ({
				id: index + 1,
				title,
				detail,
				confidence,
			})),
			goodDays: good.days,
			badDays: bad.days,
		},
		schema: z.object({
			lead: choicesOf(id, MOST_LEADING),
			caveats: choicesOf(caveat, offered.length),
		}),
	};
}

/**
 * The same observations in the model's order, each with any `caveat` that it chose. Plain
 * descriptions of the diary stay behind the findings, or behind the word that there are none.
 */
export async function rankObservations(observations, goodAgainstBad, ask) {
	const offered = observations.slice(0, MOST_OFFERED);
	const { lead, caveats } = await ask(questionOf(offered, goodAgainstBad));
	const noted = observations.map((observation, index) => {
		const chosen = observation.finding && caveats.find(({ finding }) => finding === index + 1);
		return { ...observation, caveat: chosen && CAVEATS[chosen.caveat] };
	});
	const ordered = [...lead.map((id) => noted[id - 1]), ...noted];
	return unique([...ordered.filter(({ finding }) => finding), noted[0], ...ordered]);
}
