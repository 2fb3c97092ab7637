// Whatever a press opens, closes or uncovers takes no press for a moment, so that a shaky second tap
// decides nothing. The primitives raise the shield; screens never need to.
import { useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

const SHIELD_MS = 300;
// A save or a first load can come between a press and what it changes.
const LONGEST_REACTION_MS = 2000;

const useIsUp = create(() => false);
let lowering;
let lastPress = { control: null, at: -Infinity };

export function raiseShield() {
	useIsUp.setState(true);
	clearTimeout(lowering);
	lowering = setTimeout(() => useIsUp.setState(false), SHIELD_MS);
}

function raiseAfterPress() {
	if (Math.abs(Date.now() - lastPress.at) < LONGEST_REACTION_MS) raiseShield();
}

/**
 * For a control: returns the function to call when it is pressed. If it then moves or vanishes,
 * something else is under the finger, and the shield goes up.
 */
export function usePressWatch(control) {
	useLayoutEffect(
		() => () => {
			if (lastPress.control === control) raiseAfterPress();
		},
		[control],
	);
	return () => watchPress(control);
}

function watchPress(control) {
	lastPress = { control, at: Date.now() };
	const before = control.current.getBoundingClientRect();
	requestAnimationFrame(() => {
		const after = control.current?.getBoundingClientRect();
		if (after && (after.x !== before.x || after.y !== before.y)) raiseShield();
	});
}

/** For a control that a second press would switch back: `[isResting, rest]`. Others stay live. */
export function useRest() {
	const [isResting, setIsResting] = useState(false);
	function rest() {
		setIsResting(true);
		setTimeout(() => setIsResting(false), SHIELD_MS);
	}
	return [isResting, rest];
}

/** For something that covers other things: shields as it comes, as it goes and as `state` changes. */
export function useShieldedLayer(state) {
	useLayoutEffect(() => {
		raiseAfterPress();
		return raiseAfterPress;
	}, [state]);
}

/** Covers its parent while the shield is up. Each layer drawn above the app's root needs its own. */
export function TapShield() {
	useShieldedLayer();
	// In a browser, an open dialog turns pointer events off for all but its own contents.
	return useIsUp() ? (
		<View collapsable={false} className="absolute inset-0 web:pointer-events-auto" />
	) : null;
}
