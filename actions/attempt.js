import { explain, logUnexpected } from '@/lib/errors';

/**
 * The one wrapper for a write. Resolves to its `{ result }`, or to the `{ failure }` to show.
 * `fallback` words a fault that nobody foresaw.
 */
export async function attempt(write, fallback) {
	try {
		return { result: await write() };
	} catch (error) {
		logUnexpected(error);
		return { failure: explain(error, fallback) };
	}
}
