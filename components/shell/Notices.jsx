import { View } from 'react-native';
import Toast from 'react-native-toast-message';
import { NoticeBar } from '@/components/ui/NoticeBar';

const TOASTS = {
	notice: ({ isVisible, text1, props: { id, ...notice } }) =>
		isVisible && <NoticeBar key={id} text={text1} className="w-full" {...notice} />,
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
