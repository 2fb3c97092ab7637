import { useRef } from 'react';
import { sharedValue } from './sharedValue';

const SHIELD_MS = 300;
const DOUBLE_TAP_MS = 600;
const isUp = sharedValue(false);

/** For a control that vanishes when tapped: a shaky second tap must not land on what is beneath. */
export function shieldFromSecondTap() {
	isUp.set(true);
	setTimeout(() => isUp.set(false), SHIELD_MS);
}

export const useTapShield = isUp.useValue;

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
