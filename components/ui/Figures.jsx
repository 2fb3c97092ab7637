import { View } from 'react-native';
import { classNames } from '@/lib/classNames';
import { Text } from './Text';

/** Short facts in a line that wraps between them, never inside one. Empty parts are skipped. */
export function Figures({ parts, className }) {
	return (
		<View className={classNames('flex-row flex-wrap gap-x-3', className)}>
			{parts.filter(Boolean).map((part, index) => (
				<Text key={index} variant="secondary" className="max-w-full">
					{part}
				</Text>
			))}
		</View>
	);
}
