/** A fault whose message is written for the person using the app. */
export class DiaryError extends Error {}

/** The device did not take a write, to the store or to a file. */
export class WriteError extends DiaryError {
	constructor(cause) {
		super("Couldn't save. Check that the device has free space, then try again.", { cause });
	}
}

const UNEXPECTED = 'Something unexpected went wrong. Try again, or restart the app.';
const STACK_FRAME = /:\d+:\d+\)?$/;

/** Logs an unforeseen error's name and stack. Its message stays out, as it may quote the diary. */
export function logUnexpected(error) {
	if (error instanceof DiaryError) return;
	const lines = String(error?.stack ?? '')
		.replace(error?.message, '')
		.split('\n');
	console.error(
		[error?.name ?? 'Error', ...lines.filter((line) => STACK_FRAME.test(line))].join('\n'),
	);
}

/** What to tell the user: the error's own words when they are meant for them, or else `fallback`. */
export const explain = (error, fallback = UNEXPECTED) =>
	error instanceof DiaryError ? error.message : fallback;
