import { ANALYSIS } from '@/constants/analysis';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** `{ url }` of the analysis endpoint under `base`, or `{ problem }` saying why there is none. */
export function analysisEndpoint(base, isRelease) {
	if (!base) return { problem: 'This copy of the app has no analysis server set up.' };
	if (!/^https?:\/\//.test(base) || !URL.canParse(base))
		return { problem: "The analysis server's address is not valid." };

	const { protocol, hostname } = new URL(base);
	if (isRelease && protocol !== 'https:' && !LOOPBACK.test(hostname)) {
		return {
			problem: 'The analysis server must use HTTPS, so that your entries stay private on the way.',
		};
	}
	return { url: `${base.replace(/\/+$/, '')}${ANALYSIS.path}` };
}

/** This build's endpoint. A web build that names no server uses the one that it came from. */
export const findEndpoint = () =>
	analysisEndpoint(
		process.env.EXPO_PUBLIC_API_URL || (process.env.EXPO_OS === 'web' && window.location.origin),
		!__DEV__,
	);
