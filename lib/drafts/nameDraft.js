import * as z from 'zod';
import { LIMITS } from '../../constants/limits.js';
import { textUpTo } from '../../schemas/fields.js';
import { isFineDayMark, NO_SYMPTOMS } from '../diary/symptoms.js';

/** Reads `{ name }`, a new name for entries of `category`. */
export const nameDraftSchema = (category) =>
	z.object({
		name: z
			.string()
			.trim()
			.min(1, 'Enter a name')
			.pipe(textUpTo(LIMITS.nameLength))
			.refine(
				(name) => !isFineDayMark({ category, name }),
				`"${NO_SYMPTOMS}" marks a fine day. Choose another name.`,
			),
	});
