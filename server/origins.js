import cors from 'cors';
import { HttpError } from './errors.js';

// The browser's own word holds even behind a proxy that rewrites the Host header.
const isOwnPage = (request) =>
	request.get('Sec-Fetch-Site') === 'same-origin' ||
	URL.parse(request.get('Origin'))?.host === request.host;

/** Lets in the server's own page, the listed origins, and phones, which send no origin. */
export const allowOrigins = (allowedOrigins) =>
	cors((request, decide) => {
		const origin = request.get('Origin');
		if (origin === undefined || allowedOrigins.includes(origin) || isOwnPage(request)) {
			decide(null, { origin: true, methods: 'POST' });
		} else {
			decide(new HttpError(403, 'This origin is not allowed'));
		}
	});
