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

/** Ways for the fake to answer. Each takes the Express response and the body it was sent. */
export const answers = {
	text: (content) => (response) => response.json(completion(content)),
	drafts: (...observations) => answers.text(JSON.stringify({ observations })),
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
