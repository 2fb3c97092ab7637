import * as z from 'zod';

/**
 * One call to a model.
 * @typedef {object} Question
 * @property {string} name
 * @property {string} task Our own words, never the diary's
 * @property {object} data All that the model sees of the diary
 * @property {z.ZodType} schema The answer, which holds fixed choices and numbers only
 */

/** The id of one of `count` rows, counted from 1. */
export const idUpTo = (count) => z.int().min(1).max(count);

export const withIds = (texts) => Object.fromEntries(texts.map((text, index) => [index + 1, text]));

/** A list of choices. Not every provider enforces a schema, so what was not on offer is dropped. */
export function choicesOf(choice, most) {
	const isOnOffer = (value) => choice.safeParse(value).success;
	return z
		.preprocess(
			(values) => (Array.isArray(values) ? values.filter(isOnOffer).slice(0, most) : values),
			z.array(choice).max(most),
		)
		.nonoptional();
}

export const listed = (choices) =>
	Object.entries(choices)
		.map(([label, meaning]) => `- "${label}": ${meaning}`)
		.join('\n');
