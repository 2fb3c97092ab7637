import { View } from 'react-native';
import { classNames } from '@/lib/classNames';
import { useAnnouncement } from './Announcement';
import { Button } from './Button';
import { Icon } from './Icon';
import { useShieldedLayer } from './TapShield';
import { Text } from './Text';

const LINE = 'min-h-12 flex-row flex-wrap content-center items-center justify-end gap-x-2 pl-3';
const WORDS = 'min-w-0 shrink grow basis-[6.5rem] py-2 pr-2 text-sm';

// It can arrive late, so it goes on top, where it does not move Undo.
function Offer({ text, label, run }) {
	useAnnouncement(`${text}. ${label} is available.`);
	useShieldedLayer();
	return (
		<View className={classNames(LINE, 'border-b border-line')}>
			<Text allowFontScaling={false} className={classNames(WORDS, 'text-[14px] leading-[20px]')}>
				{text}
			</Text>
			<Button label={label} variant="plain" onPress={run} />
		</View>
	);
}

/** Says what just happened, and offers to undo it or to take a next step. */
export function NoticeBar({ text, isFailure, offer, onUndo, className }) {
	useAnnouncement(onUndo ? `${text}. Undo is available.` : text);
	return (
		<View className={classNames('rounded-card border border-muted/50 bg-card', className)}>
			{offer && <Offer {...offer} />}
			<View className={LINE}>
				<Icon
					name={isFailure ? 'alert-circle-outline' : 'checkmark-circle-outline'}
					tint={isFailure ? 'danger' : 'good'}
				/>
				<Text className={WORDS}>{text}</Text>
				{onUndo && <Button label="Undo" variant="plain" onPress={onUndo} />}
			</View>
		</View>
	);
}
