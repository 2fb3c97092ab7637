import { extname, resolve } from 'node:path';
import compression from 'compression';
import express from 'express';

// Expo puts a content hash in the name of each bundle, font and picture.
export const HASHED_NAME = /[.-][0-9a-f]{32}(@[\d.]+x)?\.\w+$/;

function setHeaders(response, file) {
	const lifetime = HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
	response.set('Cache-Control', lifetime);
}

/** Serves the built single-page app in `webRoot`. */
export function webApp(webRoot) {
	const files = express.static(resolve(webRoot), { setHeaders, redirect: false });
	// The bundle is compressed at each first load, where a higher level would delay the first screen.
	return express
		.Router()
		.use(compression({ level: 1 }), files)
		.get('/{*route}', (request, response, next) => {
			// A missing script must be a 404: the page in its place would fail as a syntax error.
			if (extname(request.path)) return next();
			request.url = '/index.html';
			files(request, response, next);
		});
}
