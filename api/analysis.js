import axios, { isCancel } from 'axios';
import { ANALYSIS, STOPPED } from '@/constants/analysis';
import { DiaryError } from '@/lib/errors';
import { analysisReplySchema } from '@/schemas/analysisReply';
import { refusalText } from './refusals';
import { findEndpoint } from './serverAddress';

function failureText(error, hasTimedOut) {
	if (hasTimedOut) return `No answer came within ${ANALYSIS.timeoutMs / 1000} seconds.`;
	if (isCancel(error)) return STOPPED;
	if (error.response) return refusalText(error.response);
	return "Couldn't reach the analysis server. Check your connection.";
}

/** Resolves to the reply, or throws a DiaryError. `controller` lets the caller give up early. */
export async function requestAnalysis(body, controller) {
	// axios's own timeout is not a total deadline on every platform.
	let hasTimedOut = false;
	const timer = setTimeout(() => {
		hasTimedOut = true;
		controller.abort();
	}, ANALYSIS.timeoutMs);

	const { data } = await axios
		.post(findEndpoint().url, body, { signal: controller.signal })
		.catch((error) => {
			throw new DiaryError(failureText(error, hasTimedOut));
		})
		.finally(() => clearTimeout(timer));

	const reply = analysisReplySchema.safeParse(data).data;
	if (!reply) throw new DiaryError("The server's answer could not be read.");
	return reply;
}
