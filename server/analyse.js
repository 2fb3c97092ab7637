import { askModel } from './model/askModel.js';
import { sortingQuestions } from './model/sorting.js';
import { assistedObservations, plainObservations } from './observations.js';
import { modelCallBudget } from './rateLimits.js';

async function withoutModel({ body }, response) {
	response.json({ observations: await plainObservations(body.entries), plainWording: true });
}

function withModel(model, callsPerDay) {
	const spend = modelCallBudget(callsPerDay);
	return async ({ body }, response) => {
		const questions = sortingQuestions(body, model.tableChars);
		// One more ranks the findings.
		spend(questions.length + 1, response);
		const leaving = new AbortController();
		response.on('close', () => leaving.abort());
		const ask = askModel(model, leaving.signal);
		response.json({ observations: await assistedObservations(body.entries, questions, ask) });
	};
}

/** The handler for a valid request. A client that leaves cancels its model calls. */
export const analyse = ({ model, modelCallsPerDay }) =>
	model ? withModel(model, modelCallsPerDay) : withoutModel;
