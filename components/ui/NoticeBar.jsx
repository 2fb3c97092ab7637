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
				'min-h-12 flex-row flex-wrap content-center items-center justify-end gap-x-2 rounded-card border border-muted/50 bg-card pl-3',
				className,
			)}
		>
			<Icon
				name={isFailure ? 'alert-circle-outline' : 'checkmark-circle-outline'}
				tint={isFailure ? 'danger' : 'good'}
			/>
			<Text className="min-w-0 shrink grow basis-[6.5rem] py-2 pr-2 text-sm">{text}</Text>
			{onUndo && <Button label="Undo" variant="plain" onPress={onUndo} />}
		</View>
	);
}
