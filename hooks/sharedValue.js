import { useSyncExternalStore } from 'react';

/** A value that lives outside any screen: `set` changes it, and `useValue` follows it. */
export function sharedValue(initial) {
	const listeners = new Set();
	let value = initial;
	const subscribe = (listener) => {
		listeners.add(listener);
		return () => listeners.delete(listener);
	};
	const get = () => value;
	return {
		set(next) {
			value = next;
			listeners.forEach((listener) => listener());
		},
		useValue: () => useSyncExternalStore(subscribe, get),
	};
}
