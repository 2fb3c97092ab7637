import { useEffect, useEffectEvent, useRef, useState } from 'react';

/** A ref for a sheet that takes the focus, closes on Escape, and hands the focus back. */
export function useSheetFocus(onClose) {
	const sheet = useRef(null);
	const [opener] = useState(() => document.activeElement);
	const closeOnEscape = useEffectEvent((event) => {
		if (event.key === 'Escape' && !event.defaultPrevented) onClose();
	});

	useEffect(() => {
		const node = sheet.current;
		node.tabIndex = -1;
		// Focusing at once would force a layout before the screen beneath is hidden, and then a second.
		requestAnimationFrame(() => {
			if (!node.contains(document.activeElement)) node.focus({ preventScroll: true });
		});
		// Text inputs stop their key events before React's handlers see them, but not before this.
		node.addEventListener('keydown', closeOnEscape);
		return () => {
			node.removeEventListener('keydown', closeOnEscape);
			// The screen beneath can take the focus only once it is shown again.
			requestAnimationFrame(() => opener?.focus({ preventScroll: true }));
		};
	}, [opener]);

	return sheet;
}
