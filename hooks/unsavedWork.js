import { useEffect } from 'react';

let openForms = 0;

/** Whether a form holds input that restarting the app would lose. */
export const hasUnsavedWork = () => openForms > 0;

export function useUnsavedWork(isUnsaved) {
	useEffect(() => {
		if (!isUnsaved) return undefined;
		openForms += 1;
		return () => {
			openForms -= 1;
		};
	}, [isUnsaved]);
}
