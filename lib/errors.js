/** A fault whose message is written for the person using the app. */
export class DiaryError extends Error {}

/** What to tell the user: the error's own words when they are meant for them, or else `fallback`. */
export const explain = (error, fallback) =>
	error instanceof DiaryError ? error.message : fallback;
