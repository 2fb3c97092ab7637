import { rateLimit } from 'express-rate-limit';
import { DAY, HOUR } from '../constants/time.js';
import { HttpError } from './errors.js';

export const limitEachClient = (limit) =>
	rateLimit({
		windowMs: HOUR,
		limit,
		standardHeaders: true,
		legacyHeaders: false,
		handler: (request, response, next) =>
			next(new HttpError(429, 'Too many analyses in the last hour. Try again later.')),
	});

/**
 * Returns `spend(calls, response)`, which refuses once `limit` calls were made in 24 hours. An
 * analysis books all its calls at once, so none is cut off half-way.
 */
export function modelCallBudget(limit) {
	let day = { endsAt: 0 };
	return (calls, response) => {
		const now = Date.now();
		if (now >= day.endsAt) day = { endsAt: now + DAY, spent: 0 };
		if (day.spent >= limit) {
			response.set('Retry-After', Math.ceil((day.endsAt - now) / 1000));
			throw new HttpError(
				429,
				'The server has reached its daily limit of analyses. Try again tomorrow.',
			);
		}
		day.spent += calls;
	};
}
