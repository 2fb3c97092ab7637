import express from 'express';
import { listen } from '../../server/listen.js';

const completion = (content) => ({
	id: 'chatcmpl-fake',
	object: 'chat.completion',
	created: 0,
	model: 'fake',
	choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' }],
	usage: { prompt_tokens: 1, completion_tokens: 1, total_tokens: 2 },
});

const NO_CHOICES = {
	groups: { groups: [] },
	tags: { tags: [] },
	ranking: { lead: [], caveats: [] },
};

/** A call as `{ name, schema, task, data }`. */
export const questionIn = ({
	response_format: { json_schema: format },
	messages: [system, user],
}) => ({
	name: format.name,
	schema: format.schema,
	task: system.content,
	data: JSON.parse(user.content),
});

/** Ways for the fake to answer. Each takes the Express response and the body it was sent. */
export const answers = {
	text: (content) => (response) => response.json(completion(content)),
	/** `byQuestion` maps a question's name to its answer, given its data. `dress` wraps the JSON. */
	choosing:
		(byQuestion = {}, dress = String) =>
		(response, body) => {
			const { name, data } = questionIn(body);
			answers.text(dress(JSON.stringify(byQuestion[name]?.(data) ?? NO_CHOICES[name])))(response);
		},
	// Real providers quote the prompt in their errors.
	error: (status) => (response, body) =>
		response.status(status).json({ error: { message: JSON.stringify(body.messages) } }),
	silence: () => () => {},
};

/** Speaks OpenAI's chat-completions protocol on loopback. `answer` can be set at any time. */
export async function startLanguageModel(answer) {
	const fake = { answer, calls: [] };
	const app = express().post('/v1/chat/completions', express.json(), (request, response) => {
		fake.calls.push({ body: request.body, authorization: request.get('Authorization') });
		fake.answer(response, request.body);
	});
	const { url, close } = await listen(app);
	return Object.assign(fake, { baseUrl: `${url}/v1`, close });
}
