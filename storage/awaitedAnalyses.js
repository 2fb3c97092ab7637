// Whether a pending analysis is still awaited, here or in another tab. A browser lets go of a lock
// when its page closes, however that happens. A phone has no such locks, and no other tabs.
const awaitedHere = new Map();

const locked = (id, work) => globalThis.navigator?.locks?.request(`analysis:${id}`, work) ?? work();

/** Marks the analysis as awaited for as long as `work` runs. */
export function awaiting(id, work) {
	const result = locked(id, work);
	awaitedHere.set(id, Promise.allSettled([result]));
	return result;
}

/** Resolves once nobody awaits the analysis. */
export async function noLongerAwaited(id) {
	await awaitedHere.get(id);
	await locked(id, () => {});
}
