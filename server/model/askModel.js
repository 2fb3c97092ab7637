import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { generateText, Output } from 'ai';
import * as z from 'zod';
import { HttpError } from '../errors.js';
import { SYSTEM_PROMPT, userPrompt } from './prompt.js';

// Short of the app's own limit, so that the app hears why.
const TIMEOUT_MS = 50_000;
const MAX_OUTPUT_TOKENS = 2000;

const draftsSchema = z.object({
	observations: z.array(
		z.object({ finding: z.number().nullable(), title: z.string(), detail: z.string() }),
	),
});

// The SDK's errors hold the prompt and the reply, so only a name and a status are passed on.
function modelFailure({ name, statusCode }) {
	if (name === 'TimeoutError') return new HttpError(504, 'The language model did not answer');
	if (name === 'AbortError') return new HttpError(499, 'The client left');
	const cause = [name, statusCode].filter(Boolean).join(' ');
	return new HttpError(502, `The language model gave no usable answer (${cause})`);
}

/** The model's unchecked drafts, each naming the finding that it words, or null for its own. */
export async function askModel(model, analysis, abortSignal) {
	const provider = createOpenAICompatible({
		name: 'model',
		baseURL: model.baseUrl,
		apiKey: model.apiKey,
		supportsStructuredOutputs: true,
	});
	try {
		const { output } = await generateText({
			model: provider(model.name),
			system: SYSTEM_PROMPT,
			prompt: userPrompt(analysis, model.tableChars),
			output: Output.object({ schema: draftsSchema }),
			maxOutputTokens: MAX_OUTPUT_TOKENS,
			maxRetries: 0,
			timeout: model.timeoutMs ?? TIMEOUT_MS,
			abortSignal,
		});
		return output.observations;
	} catch (error) {
		throw modelFailure(error);
	}
}
