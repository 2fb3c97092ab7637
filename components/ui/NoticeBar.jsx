import { View } from 'react-native';
import { classNames } from '@/lib/classNames';
import { useAnnouncement } from './Announcement';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** Says what just happened, and offers to undo it. */
export function NoticeBar({ text, isFailure, onUndo, className }) {
	useAnnouncement(onUndo ? `${text}. Undo is available.` : text);
	return (
		<View
			className={classNames(
				'min-h-12 flex-row items-center gap-2 rounded-card border border-muted/50 bg-card pl-3',
				className,
			)}
		>
			<Icon
				name={isFailure ? 'alert-circle-outline' : 'checkmark-circle-outline'}
				tint={isFailure ? 'danger' : 'good'}
			/>
			<Text className="flex-1 py-2 pr-2 text-sm" numberOfLines={isFailure ? undefined : 3}>
				{text}
			</Text>
			{onUndo && <Button label="Undo" variant="plain" onPress={onUndo} />}
		</View>
	);
}
