import { View } from 'react-native';
import { explain } from '@/lib/errors';
import { ErrorText } from './Announcement';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

export function EmptyState({ icon, title, detail, children }) {
	return (
		<View className="grow items-center justify-center gap-2 p-6">
			{icon && <Icon name={icon} tint="muted" size={32} />}
			<Text variant="strong" className="text-center">
				{title}
			</Text>
			{detail && (
				<Text variant="secondary" className="text-center">
					{detail}
				</Text>
			)}
			{children}
		</View>
	);
}

/** Stands in for whatever a failed query would have shown. */
export function ReadError({ query }) {
	return (
		<EmptyState icon="alert-circle-outline" title="Couldn't read your diary">
			<ErrorText className="text-center">
				{explain(query.error, 'Nothing has been changed.')}
			</ErrorText>
			<Button label="Retry" className="mt-2 px-8" onPress={() => query.refetch()} />
		</EmptyState>
	);
}
