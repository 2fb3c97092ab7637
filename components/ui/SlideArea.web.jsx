import { useRef } from 'react';
import { View } from 'react-native';

const DRAG_AFTER = 10;
const KEY_STEPS = {
	ArrowRight: 1,
	ArrowUp: 1,
	ArrowLeft: -1,
	ArrowDown: -1,
	Home: -Infinity,
	End: Infinity,
};
// The browser takes a vertical drag for scrolling, and cancels its pointer.
const SIDEWAYS_ONLY = { touchAction: 'pan-y', userSelect: 'none', cursor: 'pointer' };

/** Pointer events and keys in the place of the gesture library. SlideArea.jsx states the contract. */
export function SlideArea({ onSlide, onStep, ...props }) {
	const press = useRef(null);

	function slide({ clientX, currentTarget }) {
		const { left, width } = currentTarget.getBoundingClientRect();
		onSlide((clientX - left) / width);
	}

	function onPointerDown({ button, clientX, currentTarget, pointerId }) {
		if (button !== 0) return;
		currentTarget.setPointerCapture(pointerId);
		press.current = { x: clientX, isDrag: false };
	}

	function onPointerMove(event) {
		if (!press.current) return;
		if (Math.abs(event.clientX - press.current.x) > DRAG_AFTER) press.current.isDrag = true;
		if (press.current.isDrag) slide(event);
	}

	function onPointerUp(event) {
		if (press.current) slide(event);
		press.current = null;
	}

	function onKeyDown(event) {
		if (!(event.key in KEY_STEPS)) return;
		event.preventDefault();
		onStep(KEY_STEPS[event.key]);
	}

	return (
		<View
			role="slider"
			style={SIDEWAYS_ONLY}
			onPointerDown={onPointerDown}
			onPointerMove={onPointerMove}
			onPointerUp={onPointerUp}
			onPointerCancel={() => (press.current = null)}
			onKeyDown={onKeyDown}
			{...props}
		/>
	);
}
