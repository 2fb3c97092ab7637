import { useDeferredValue } from 'react';

/** For what a screen can do without in its first frame: drawn next, so that a tap is answered sooner. */
export function AfterFirstFrame({ children }) {
	return useDeferredValue(true, false) && children;
}
