import { View } from 'react-native';
import { Heading } from './Text';

/** A centred title, or `children` in its place, between two optional controls. */
export function TitleBar({ title, left, right, children }) {
	return (
		<View className="min-h-12 flex-row items-center px-2 py-0.5">
			<View className="w-11">{left}</View>
			<View className="flex-1 items-center">
				{children ?? (
					<Heading level={1} className="text-center">
						{title}
					</Heading>
				)}
			</View>
			<View className="w-11">{right}</View>
		</View>
	);
}
