import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';
import { interceptBrowserBack } from '@/device/browserBack';
import { explain } from '@/lib/errors';
import { dismissNotice, notify, WRITE_FAILED } from './notices';
import { useUnsavedWork } from './unsavedWork';
import { shieldFromSecondTap } from './useTapShield';

export const closeSheet = () => (router.canGoBack() ? router.back() : router.replace('/'));

/**
 * The ways out of a sheet that edits something. Closing it by any means asks first while
 * `hasChanges`. A write runs once however fast it is tapped, and a failed one leaves the sheet open.
 */
export function useSheetExit(hasChanges) {
	const navigation = useNavigation();
	const isBusy = useRef(false);
	const isLeaving = useRef(false);
	const [blockedAction, setBlockedAction] = useState(null);
	const [failure, setFailure] = useState(null);

	useEffect(() => {
		dismissNotice();
	}, []);
	useUnsavedWork(hasChanges);
	useEffect(
		() => interceptBrowserBack(() => hasChanges && !isLeaving.current, closeSheet),
		[hasChanges],
	);
	usePreventRemove(hasChanges, ({ data }) =>
		isLeaving.current ? navigation.dispatch(data.action) : setBlockedAction(data.action),
	);

	/** `write` resolves to a `{ text, undo }` notice or null, which `then` gets if it succeeds. */
	async function attempt(write, then) {
		if (isBusy.current || isLeaving.current) return;
		isBusy.current = true;
		setFailure(null);
		await write().then(then, (error) => setFailure(explain(error, WRITE_FAILED)));
		isBusy.current = false;
	}

	function leave(notice) {
		isLeaving.current = true;
		shieldFromSecondTap();
		closeSheet();
		if (notice) notify(notice.text, notice);
	}

	return {
		failure,
		writeAndStay: (write, then) =>
			attempt(write, (notice) => {
				shieldFromSecondTap();
				then(notice);
			}),
		writeAndLeave: (write) => attempt(write, leave),
		isAsking: blockedAction !== null,
		stay: () => setBlockedAction(null),
		discard() {
			isLeaving.current = true;
			setBlockedAction(null);
			navigation.dispatch(blockedAction);
		},
	};
}
