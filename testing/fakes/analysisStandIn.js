import cors from 'cors';
import express from 'express';
import { ANALYSIS } from '../../constants/analysis.js';
import { listen } from '../../server/listen.js';

export const CANNED_OBSERVATIONS = [
	{
		title: 'Pain was higher after short sleep',
		detail: 'Highest pain averaged 6.5 on 12 days after short sleep, against 3.1 on 30 others.',
		confidence: 'medium',
	},
	{
		title: 'Symptoms most often peaked in the evening',
		detail: 'The worst symptom came in the evening on 14 of 25 days with a symptom.',
		confidence: 'low',
	},
];

const ANSWERS = {
	canned: (response) => response.json({ observations: CANNED_OBSERVATIONS }),
	500: (response) => response.status(500).json({ error: 'The stand-in was told to fail' }),
	hang: () => {},
	badJson: (response) => response.type('json').send('{"observations": [{"title": '),
};

/**
 * Stands in for the analysis server on loopback. Set `mode` to 'canned', '500', 'hang' or
 * 'badJson' at any time. `requests` holds the bodies received, and `release()` gives the canned
 * answer, late, to those left hanging.
 */
export async function startAnalysisStandIn({ mode = 'canned', port } = {}) {
	const unanswered = [];
	const standIn = {
		mode,
		requests: [],
		release: () => unanswered.splice(0).forEach(ANSWERS.canned),
	};
	const app = express()
		.use(cors(), express.json({ limit: Infinity }))
		.post(ANALYSIS.path, (request, response) => {
			standIn.requests.push(request.body);
			ANSWERS[standIn.mode](response);
			if (!response.headersSent) unanswered.push(response);
		});
	return Object.assign(standIn, await listen(app, { port }));
}
