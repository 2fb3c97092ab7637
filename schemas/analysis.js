import * as z from 'zod';
import { CONFIDENCES, STATUSES } from '../constants/analysis.js';
import { localDate, utcTime } from './fields.js';

const observationSchema = z.object({
	title: z.string(),
	detail: z.string(),
	confidence: z.enum(CONFIDENCES),
});

export const analysisSchema = z.object({
	id: z.uuid(),
	createdAt: utcTime,
	rangeStart: localDate,
	rangeEnd: localDate,
	entryCount: z.int().min(0),
	status: z.enum(STATUSES),
	observations: z.array(observationSchema),
	errorMessage: z.string().nullable(),
	// True when no language model took part.
	plainWording: z.preprocess((value) => value ?? undefined, z.boolean().optional()).optional(),
});
