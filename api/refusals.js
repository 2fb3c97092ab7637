const LONGEST_SERVER_MESSAGE = 200;

const BY_STATUS = {
	403: 'The analysis server does not accept this copy of the app.',
	404: 'There is no analysis server at the address that this app was given.',
	413: 'There was too much to send. Try again without notes.',
	429: 'Too many analyses have been asked for. Try again later.',
};

// A proxy gives the same codes when the server itself is down, but never with our `error`.
const FROM_THE_MODEL = {
	502: 'The language model gave no usable answer.',
	504: 'The language model took too long to answer.',
};

/** Why the server answered with an error, in words for the user. */
export function refusalText({ status, data }) {
	const reason = typeof data?.error === 'string' && data.error.slice(0, LONGEST_SERVER_MESSAGE);
	if (reason && status === 429) return reason;
	if (reason && status in FROM_THE_MODEL) return FROM_THE_MODEL[status];
	if (status in BY_STATUS) return BY_STATUS[status];
	if (status >= 500) return `The analysis server had a problem of its own (error ${status}).`;
	return `The analysis server refused the request (error ${status}). ${reason || ''}`.trim();
}
