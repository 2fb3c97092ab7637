import { useLayoutEffect, useState } from 'react';

/** Puts the page out of reach behind a dialog, and gives handlers that return the focus after it. */
export function useDialogFocus() {
	const [opener] = useState(() => document.activeElement);
	useLayoutEffect(() => {
		const page = document.querySelector('main');
		page.inert = true;
		return () => {
			page.inert = false;
		};
	}, []);
	return {
		onOpenAutoFocus: ({ target }) => target.focus(),
		onCloseAutoFocus: () => opener?.focus({ preventScroll: true }),
	};
}
