import Toast from 'react-native-toast-message';
import { usesKeyboardOrScreenReader } from '@/device/assistance';
import { attempt } from './attempt';

const SHOWN_MS = 8_000;
const SHOWN_WITH_ASSISTANCE_MS = 60_000;

let shownCount = 0;

/** A failed Undo is offered again, beside the reason. */
async function runUndo(undo) {
	dismissNotice();
	const { failure } = await attempt(undo);
	await (failure ? notify(failure, { undo, isFailure: true }) : notify('Undone'));
}

/**
 * Shows a toast. `undo`, if given, is offered for as long as the toast stays. `offer` is the promise
 * of a next step, `{ text, label, run }` or null, which joins the toast if that is still there.
 */
export async function notify(text, { undo, offer, isFailure = false } = {}) {
	const shownMs = (await usesKeyboardOrScreenReader()) ? SHOWN_WITH_ASSISTANCE_MS : SHOWN_MS;
	const props = { id: ++shownCount, shownMs, isFailure, onUndo: undo && (() => runUndo(undo)) };
	const show = (more) => Toast.show({ text1: text, autoHide: false, props: { ...props, ...more } });
	show();
	offer?.then((found) => found && props.id === shownCount && show({ offer: found }));
}

export function dismissNotice() {
	shownCount++;
	Toast.hide();
}

/** An action for a write that has no form to show its error in, so that a failure is a toast. */
export function reportingFailure(write, fallback) {
	return async (...values) => {
		const { failure } = await attempt(() => write(...values), fallback);
		if (failure) await notify(failure, { isFailure: true });
	};
}
