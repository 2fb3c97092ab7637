import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `app`, by default on a free loopback port. Resolves to its `url` and a way to `close`. */
export async function listen(app, { port = 0, host = '127.0.0.1' } = {}) {
	const server = createServer(app).listen(port, host);
	await once(server, 'listening');
	return {
		url: `http://${host.includes(':') ? `[${host}]` : host}:${server.address().port}`,
		async close() {
			server.close().closeAllConnections();
			await once(server, 'close');
		},
	};
}
