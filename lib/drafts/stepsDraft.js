import * as z from 'zod';
import { dailyStepsSchema } from '../../schemas/dailySteps.js';
import { dayOf } from '../days.js';
import { typedWholeNumber } from '../typed.js';

const { date, count } = dailyStepsSchema.shape;

/** Reads `{ date, count }`, where `count` is the text typed, or null while it is untouched. */
export const stepsDraftSchema = (readNow) =>
	z.object({
		date: date.refine((day) => day <= dayOf(readNow()), "Date can't be in the future"),
		count: z.string().transform(typedWholeNumber).pipe(count).nullable(),
	});
