import { createApp } from '../app.js';
import { listen } from '../listen.js';

const running = [];

afterEach(() => Promise.all(running.splice(0).map(({ close }) => close())));

/** Closes a server when the test ends. */
export function untilTestEnds(server) {
	running.push(server);
	return server;
}

export const postTo = (url, body, { headers, signal } = {}) =>
	fetch(`${url}/analyse`, {
		method: 'POST',
		headers: { 'Content-Type': 'application/json', ...headers },
		body: typeof body === 'string' ? body : JSON.stringify(body),
		signal,
	});

/** The real server on loopback. `logged` collects its log. */
export async function serve(config) {
	const logged = [];
	const { url } = untilTestEnds(
		await listen(createApp({ log: (line) => logged.push(line), ...config })),
	);
	return { url, logged, post: (body, options) => postTo(url, body, options) };
}
