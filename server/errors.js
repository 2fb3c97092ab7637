/** A failure whose message is safe to send and to log: it quotes neither diary nor model. */
export class HttpError extends Error {
	constructor(status, message) {
		super(message);
		this.status = status;
	}
}

export const NOT_UTF_8 = 'The body must be JSON in UTF-8';

// The parser's own messages quote the body.
function parserMessage({ type, limit }) {
	if (type === 'entity.parse.failed') return 'The body is not a valid JSON object';
	if (type === 'entity.too.large') return `The body is too large: send at most ${limit} bytes`;
	if (type?.endsWith('.unsupported')) return NOT_UTF_8;
	return 'The request could not be read';
}

function asHttpError(error) {
	if (error instanceof HttpError) return error;
	if (error.status >= 400 && error.status < 500) {
		return new HttpError(error.status, parserMessage(error));
	}
	return new HttpError(500, `The analysis failed (${error.name})`);
}

/** Takes the place of Express's own handler, which logs each error with whatever it quotes. */
export const answerErrors = (log) => (error, request, response, next) => {
	const { status, message } = asHttpError(error);
	if (status >= 500) log(`${status} ${message}`);
	if (response.headersSent) return next(new HttpError(status, message));
	response.status(status).set('Cache-Control', 'no-store').json({ error: message });
};
