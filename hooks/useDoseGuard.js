import { useState } from 'react';
import { dosesJustLogged } from '@/actions/logAgain';

/**
 * `repeat(entries)` passes them to `log`, unless a medicine among them was just logged or is given
 * as `taken`. Then `question` holds the props of a RepeatDoseDialog, and the answer decides.
 */
export function useDoseGuard(log) {
	const [pending, setPending] = useState(null);

	async function repeat(entries, taken = []) {
		const recent = await dosesJustLogged(entries);
		const earlier = recent.length > 0 ? recent : taken;
		if (earlier.length > 0) setPending({ entries, earlier });
		else log(entries);
	}

	const questionAbout = ({ entries, earlier }) => ({
		entries,
		earlier,
		onCancel: () => setPending(null),
		onConfirm() {
			setPending(null);
			log(entries);
		},
	});

	return { repeat, question: pending && questionAbout(pending) };
}
