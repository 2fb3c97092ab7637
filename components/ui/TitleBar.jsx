import { View } from 'react-native';
import { Heading } from './Text';

/** A bar never scrolls away, so its title grows only so far before it would crowd out the screen. */
export const BAR_TITLE = {
	maxFontSizeMultiplier: 1.15,
	className: 'shrink text-center web:text-[min(1.125rem,20px)] web:leading-normal',
};

/** A centred title, or `children` in its place, between two optional controls. */
export function TitleBar({ title, left, right, children }) {
	return (
		<View className="min-h-12 flex-row items-center px-2 py-0.5">
			<View className="w-11">{left}</View>
			<View className="flex-1 items-center">
				{children ?? (
					<Heading level={1} {...BAR_TITLE}>
						{title}
					</Heading>
				)}
			</View>
			<View className="w-11">{right}</View>
		</View>
	);
}
