import express from 'express';
import { analysisRequestSchema } from '../schemas/analysisRequest.js';
import { HttpError } from './errors.js';

// Room for the most items, each with its texts at full length in four-byte characters.
const BODY_LIMIT = '10mb';

function validate(request, response, next) {
	if (request.body === undefined) throw new HttpError(415, 'Send a body as application/json');
	const { data, error } = analysisRequestSchema.safeParse(request.body);
	if (error) {
		const [{ path, message }] = error.issues;
		throw new HttpError(400, `${path.join('.') || 'body'}: ${message}`);
	}
	request.body = data;
	next();
}

/** Leaves a valid analysis request in `request.body`, or refuses with the cause. */
export const readRequest = [express.json({ limit: BODY_LIMIT }), validate];
