import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import Toast from 'react-native-toast-message';
import { dismissNotice } from '@/actions/notices';
import { NoticeBar } from '@/components/ui/NoticeBar';

// Time spent under a sheet does not count, so Undo is still there on the way back.
function TimedNotice({ shownMs, ...notice }) {
	const isCovered = !useIsFocused();
	useEffect(() => {
		if (isCovered) return undefined;
		const timer = setTimeout(dismissNotice, shownMs);
		return () => clearTimeout(timer);
	}, [shownMs, isCovered]);
	return <NoticeBar className="w-full" {...notice} />;
}

const TOASTS = {
	notice: ({ isVisible, text1, props: { id, ...notice } }) =>
		isVisible && <TimedNotice key={id} text={text1} {...notice} />,
};
const APPEAR_AT_ONCE = { type: 'timing', duration: 0 };

/** Where toasts appear: `bottom` points above the foot of its parent. */
export function Notices({ bottom }) {
	return (
		<View
			role="status"
			pointerEvents="box-none"
			className="absolute inset-x-4 top-0"
			style={{ bottom }}
		>
			<Toast
				config={TOASTS}
				type="notice"
				position="bottom"
				bottomOffset={8}
				swipeable={false}
				animationConfig={APPEAR_AT_ONCE}
			/>
		</View>
	);
}
