import express from 'express';
import { analysisRequestSchema } from '../schemas/analysisRequest.js';
import { MOST_BYTES, refuseExcess } from './bodySize.js';
import { HttpError, NOT_UTF_8 } from './errors.js';

function verify(request, response, bytes, charset) {
	if (charset !== 'utf-8') throw new HttpError(415, NOT_UTF_8);
	refuseExcess(bytes);
}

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
export const readRequest = [express.json({ limit: MOST_BYTES, verify }), validate];
