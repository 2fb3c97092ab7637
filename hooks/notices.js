import Toast from 'react-native-toast-message';
import { needsTimeToReach } from '@/device/assistance';
import { explain } from '@/lib/errors';

const SHOWN_MS = 8_000;
const SHOWN_WITH_ASSISTANCE_MS = 60_000;

export const WRITE_FAILED = "Couldn't save. Check that the device has free space, then try again.";

let shownCount = 0;

/** Shows a toast. `undo`, if given, is offered for as long as the toast stays. */
export async function notify(text, { undo, isFailure = false } = {}) {
	const visibilityTime = (await needsTimeToReach()) ? SHOWN_WITH_ASSISTANCE_MS : SHOWN_MS;
	const onUndo =
		undo &&
		reportingFailure(async () => {
			dismissNotice();
			await undo();
			await notify('Undone');
		});
	Toast.show({
		text1: text,
		visibilityTime,
		props: { id: ++shownCount, onUndo, isFailure },
	});
}

export const dismissNotice = () => Toast.hide();

/** Wraps a write that has no form to show its error in, so that a failure becomes a toast. */
export function reportingFailure(write, fallback = WRITE_FAILED) {
	return async (...values) => {
		try {
			await write(...values);
		} catch (error) {
			await notify(explain(error, fallback), { isFailure: true });
		}
	};
}
