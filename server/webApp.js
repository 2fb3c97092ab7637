import { extname, resolve } from 'node:path';
import express from 'express';
import staticGzip from 'express-static-gzip';

// Expo puts a content hash in the name of each bundle, font and picture.
export const HASHED_NAME = /[.-][0-9a-f]{32}(@[\d.]+x)?\.\w+$/;

function setHeaders(response, file) {
	const lifetime = HASHED_NAME.test(file.replace(/\.gz$/, ''))
		? 'public, max-age=31536000, immutable'
		: 'no-cache';
	response.set('Cache-Control', lifetime);
}

/** Serves the built single-page app in `webRoot`, using the gzipped copies that the build makes. */
export function webApp(webRoot) {
	const files = staticGzip(resolve(webRoot), { serveStatic: { setHeaders, redirect: false } });
	return express
		.Router()
		.use(files)
		.get('/{*route}', (request, response, next) => {
			// A missing script must be a 404: the page in its place would fail as a syntax error.
			if (extname(request.path)) return next();
			request.url = '/index.html';
			files(request, response, next);
		});
}
