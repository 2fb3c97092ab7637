import { ScrollView, View } from 'react-native';
import { Icon } from './Icon';
import { Heading, Text } from './Text';

/** A centred message inside something that scrolls. `level` 1 is for one that is the whole page. */
export function EmptyState({ icon, title, detail, level, children }) {
	return (
		<View className="grow items-center justify-center gap-2 p-6">
			{icon && <Icon name={icon} tint="muted" size={32} />}
			<Heading level={level} variant="strong" className="text-center">
				{title}
			</Heading>
			{detail && (
				<Text variant="secondary" className="text-center">
					{detail}
				</Text>
			)}
			{children}
		</View>
	);
}

/** The same message in place of a screen's contents, where large text must be able to scroll. */
export function EmptyScreen(props) {
	return (
		<ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
			<EmptyState {...props} />
		</ScrollView>
	);
}
