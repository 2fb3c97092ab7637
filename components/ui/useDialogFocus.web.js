import { useState } from 'react';

/** Focus handlers for a dialog that has no trigger element of its own to return to. */
export function useDialogFocus() {
	const [opener] = useState(() => document.activeElement);
	return {
		onOpenAutoFocus: ({ target }) => target.focus(),
		onCloseAutoFocus: () => opener?.focus({ preventScroll: true }),
	};
}
