import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';
import { closeSheet } from '@/actions/navigation';
import { holdRestart } from '@/actions/restart';
import { interceptBrowserBack } from '@/device/browserBack';

/** While a sheet `hasChanges`, closing it by any means but `leave` asks first. */
export function useDiscardGuard(hasChanges) {
	const navigation = useNavigation();
	const isLeaving = useRef(false);
	const [blockedAction, setBlockedAction] = useState(null);

	useEffect(() => (hasChanges ? holdRestart() : undefined), [hasChanges]);
	useEffect(
		() => interceptBrowserBack(() => hasChanges && !isLeaving.current, closeSheet),
		[hasChanges],
	);
	usePreventRemove(hasChanges, ({ data }) =>
		isLeaving.current ? navigation.dispatch(data.action) : setBlockedAction(data.action),
	);

	return {
		isAsking: blockedAction !== null,
		stay: () => setBlockedAction(null),
		discard() {
			isLeaving.current = true;
			setBlockedAction(null);
			navigation.dispatch(blockedAction);
		},
		leave() {
			isLeaving.current = true;
			closeSheet();
		},
	};
}
