import express from 'express';
import { ANALYSIS } from '../constants/analysis.js';
import { analyse } from './analyse.js';
import { DEFAULTS } from './config.js';
import { answerErrors, HttpError } from './errors.js';
import { allowOrigins } from './origins.js';
import { limitEachClient } from './rateLimits.js';
import { readRequest } from './readRequest.js';
import { webApp } from './webApp.js';

/** The Express app. `config` is any part of what `readConfig` gives, plus `webRoot` and `log`. */
export function createApp(config = {}) {
	const settings = { ...DEFAULTS, log: console.error, ...config };
	const app = express().disable('x-powered-by').set('trust proxy', settings.trustedProxies);

	app
		.route(ANALYSIS.path)
		.all((request, response, next) => {
			response.set('Cache-Control', 'no-store');
			next();
		})
		.all(allowOrigins(settings.allowedOrigins))
		.post(limitEachClient(settings.rateLimitPerHour), readRequest, analyse(settings))
		.all((request, response) => {
			response.set('Allow', 'POST');
			throw new HttpError(405, 'Use POST');
		});

	if (settings.webRoot) app.use(webApp(settings.webRoot));
	app.use((request, response, next) => next(new HttpError(404, 'Not found')));
	return app.use(answerErrors(settings.log));
}
