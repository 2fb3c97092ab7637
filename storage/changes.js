import { joinOtherWindows } from './otherWindows';

const listeners = new Set();
const tellListeners = (keys) => listeners.forEach((listener) => listener(keys));
const tellOtherWindows = joinOtherWindows(tellListeners);

/** Calls `listener` with the keys of each confirmed write, or null when any key may have changed. */
export function onStoreChange(listener) {
	listeners.add(listener);
	return () => listeners.delete(listener);
}

export function announceChange(keys) {
	tellListeners(keys);
	tellOtherWindows(keys);
}
