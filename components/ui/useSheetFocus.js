import { useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

/** A phone moves its screen reader into a sheet by itself, but leaves an open keyboard over it. */
export function useSheetFocus() {
	useLayoutEffect(() => Keyboard.dismiss(), []);
}
