import axios from 'axios';
import { Platform } from 'react-native';
import { ANALYSIS } from '@/constants/analysis';
import { DiaryError } from '@/lib/errors';
import { analysisReplySchema } from '@/schemas/analysisReply';
import { analysisEndpoint } from './serverAddress';

const LONGEST_SERVER_MESSAGE = 200;

export const findEndpoint = () =>
	analysisEndpoint(
		process.env.EXPO_PUBLIC_API_URL || (Platform.OS === 'web' && window.location.origin),
		!__DEV__,
	);

function failureText({ response }, hasTimedOut) {
	if (hasTimedOut) return `No answer came within ${ANALYSIS.timeoutMs / 1000} seconds.`;
	if (!response) return "Couldn't reach the analysis server.";
	const reason = response.data?.error;
	const detail =
		response.status < 500 && typeof reason === 'string'
			? ` ${reason.slice(0, LONGEST_SERVER_MESSAGE)}`
			: '';
	return `The analysis server answered with an error (${response.status}).${detail}`;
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
