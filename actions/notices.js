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

/** Shows a toast. `undo`, if given, is offered for as long as the toast stays. */
export async function notify(text, { undo, isFailure = false } = {}) {
	const shownMs = (await usesKeyboardOrScreenReader()) ? SHOWN_WITH_ASSISTANCE_MS : SHOWN_MS;
	Toast.show({
		text1: text,
		autoHide: false,
		props: { id: ++shownCount, shownMs, isFailure, onUndo: undo && (() => runUndo(undo)) },
	});
}

export const dismissNotice = () => Toast.hide();

/** An action for a write that has no form to show its error in, so that a failure is a toast. */
export function reportingFailure(write, fallback) {
	return async (...values) => {
		const { failure } = await attempt(() => write(...values), fallback);
		if (failure) await notify(failure, { isFailure: true });
	};
}
