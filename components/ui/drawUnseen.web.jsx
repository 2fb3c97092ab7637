import { Activity } from 'react';
import { createRoot } from 'react-dom/client';

/** Lays out a copy of what `holder` hides. It is gone again before anything is painted. */
function layOut(holder) {
	const copy = holder.cloneNode(true);
	copy.style = 'position: fixed; inset: 0';
	for (const child of copy.children) child.style.display = '';
	document.body.append(copy);
	copy.getBoundingClientRect();
	copy.remove();
}

/**
 * Draws an element outside the page, in idle moments and with no effects. That makes the browser
 * compile its code, and set up and style its kinds of input.
 */
export const drawUnseen = (element) =>
	new Promise((resolve) => {
		const holder = document.createElement('div');
		// A fault is reported if and when the element is really shown.
		const root = createRoot(holder, { onUncaughtError: resolve });
		const observer = new MutationObserver(() => {
			observer.disconnect();
			layOut(holder);
			resolve(root.unmount());
		});
		observer.observe(holder, { childList: true });
		root.render(<Activity mode="hidden">{element}</Activity>);
	});
