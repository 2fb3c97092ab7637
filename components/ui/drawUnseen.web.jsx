import { Activity } from 'react';
import { createRoot } from 'react-dom/client';

/**
 * Draws an element outside the page, in idle moments and with no effects. That makes the browser
 * compile its code and set up its kinds of input.
 */
export const drawUnseen = (element) =>
	new Promise((resolve) => {
		const holder = document.createElement('div');
		// A fault is reported if and when the element is really shown.
		const root = createRoot(holder, { onUncaughtError: resolve });
		new MutationObserver(() => resolve(root.unmount())).observe(holder, { childList: true });
		root.render(<Activity mode="hidden">{element}</Activity>);
	});
