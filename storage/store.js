// The key-value port on a phone. store.web.js is its twin, and both keep one contract:
//   read(keys)               the string or null under each key
//   listKeys()               every key in use
//   lastKeys(prefix, count)  the last keys that start with `prefix`, in sorted order
//   update(keys, decide)     reads the keys, then stores all or none of `decide(values)`: an object
//                            of new values, where null removes a key
//   replaceAll(values)       leaves only these values, and no trace of the others, even on a full disk
//   mendCopies()             puts right what any copy of the data has lost, and resolves to
//                            `{ recoveredKeys, isSecondCopyMended }`
import { inSlices } from '@/lib/slices';
import * as copies from './phone/bothCopies';

const KEYS_PER_SLICE = 32;

let lastCall = Promise.resolve();
function inTurn(call) {
	const result = lastCall.then(call);
	lastCall = result.catch(() => {});
	return result;
}

export const read = (keys) => inTurn(() => copies.read(keys));

export const listKeys = () => inTurn(copies.listKeys);

export const lastKeys = async (prefix, count) =>
	(await listKeys()).filter((key) => key.startsWith(prefix)).slice(-count);

export const update = (keys, decide) => inTurn(() => copies.update(keys, decide));

export const replaceAll = (values) => inTurn(() => copies.replaceAll(values));

async function compareCopies() {
	const comparison = await inTurn(copies.startComparison);
	if (!comparison) return;
	await inSlices(comparison.keys, KEYS_PER_SLICE, (keys) => inTurn(() => copies.mend(keys)));
	await inTurn(() => copies.finishComparison(comparison));
}

export async function mendCopies() {
	await compareCopies();
	// If the first pass found the second copy's file broken, this one fills the new file.
	await compareCopies();
	return copies.takeRepairs();
}
