/** `work`, done once for each different argument. A diary says the same few things many times. */
export function remembering(work) {
	const results = new Map();
	return (value) => results.get(value) ?? results.set(value, work(value)).get(value);
}
