import { View } from 'react-native';
import { classNames } from '@/lib/classNames';

/** A `share` from 0 to 1 of the width that its row leaves free. */
export function Bar({ share, className }) {
	return (
		<View className="h-2.5 flex-1 overflow-hidden rounded-full bg-page">
			<View
				className={classNames('h-full rounded-full', className)}
				style={{ width: `${100 * share}%` }}
			/>
		</View>
	);
}
