import * as z from 'zod';
import { LIMITS } from '../constants/limits.js';
import { localDate, utcTime, wholeNumber } from './fields.js';

export const dailyStepsSchema = z.object({
	date: localDate,
	count: wholeNumber(0, LIMITS.steps),
	source: z.enum(['manual', 'health']),
	syncedAt: utcTime.nullable(),
});
