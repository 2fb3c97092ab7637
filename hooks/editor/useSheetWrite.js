import { useRef, useState } from 'react';
import { attempt } from '@/actions/attempt';
import { notify } from '@/actions/notices';

/**
 * A sheet's writes. Each runs once however fast it is tapped, and a failed one leaves the sheet open
 * with its `failure`. A write resolves to a `{ text, undo }` notice, or null.
 */
export function useSheetWrite(leave) {
	const isBusy = useRef(false);
	const [failure, setFailure] = useState(null);

	async function writeAndStay(write, then) {
		if (isBusy.current) return;
		isBusy.current = true;
		setFailure(null);
		const outcome = await attempt(write);
		isBusy.current = false;
		if (outcome.failure) setFailure(outcome.failure);
		else then(outcome.result);
	}

	const writeAndLeave = (write) =>
		writeAndStay(write, (notice) => {
			// A sheet that is sliding away takes no further write.
			isBusy.current = true;
			leave();
			if (notice) notify(notice.text, notice);
		});

	return { failure, writeAndStay, writeAndLeave };
}
