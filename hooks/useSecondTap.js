import { useRef } from 'react';

const DOUBLE_TAP_MS = 600;

/** For controls that stay: a function that says whether this tap on one only doubles the last. */
export function useSecondTap() {
	const last = useRef({});
	return (control) => {
		const now = Date.now();
		if (last.current.control === control && Math.abs(now - last.current.at) < DOUBLE_TAP_MS)
			return true;
		last.current = { control, at: now };
		return false;
	};
}
