import { rateLimit } from 'express-rate-limit';
import { DAY, HOUR } from '../constants/time.js';
import { HttpError } from './errors.js';

const refusing = (message, options) =>
	rateLimit({
		standardHeaders: true,
		legacyHeaders: false,
		handler: (request, response, next) => next(new HttpError(429, message)),
		...options,
	});

export const limitEachClient = (limit) =>
	refusing('Too many analyses in the last hour. Try again later.', { windowMs: HOUR, limit });

export const limitModelCalls = (limit) =>
	refusing('The server has reached its daily limit of analyses. Try again tomorrow.', {
		windowMs: DAY,
		limit,
		keyGenerator: () => 'everyone',
	});
