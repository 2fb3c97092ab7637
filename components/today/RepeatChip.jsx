import { View } from 'react-native';
import { CategoryIcon } from '@/components/diary/CategoryIcon';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { classNames } from '@/lib/classNames';

const EDIT_ACTION = [{ name: 'longpress', label: 'Edit before saving' }];

/** Draws a Face of lib/logAgain/faces.js. `isOpen` is only for a chip that opens a question. */
export function RepeatChip({ face, style, isOpen, onTouch, onTap, onEdit }) {
	function onKeyDown(event) {
		if (event.key !== 'Enter' || !event.shiftKey) return;
		event.preventDefault();
		event.stopPropagation();
		onEdit();
	}

	return (
		<Tappable
			aria-label={`Log again: ${face.spoken}`}
			aria-expanded={isOpen}
			aria-keyshortcuts="Shift+Enter"
			accessibilityActions={EDIT_ACTION}
			onAccessibilityAction={onEdit}
			onKeyDownCapture={onKeyDown}
			onPressIn={onTouch}
			onPress={onTap}
			onLongPress={onEdit}
			style={style}
			className={classNames(
				'flex-row items-center gap-1.5 rounded-[22px] border bg-card py-0.5 px-2.5 web:select-none',
				isOpen ? 'border-accent' : 'border-card',
			)}
		>
			{face.isTaken ? (
				<Icon name="checkmark-circle" tint="good" size={18} />
			) : (
				<CategoryIcon category={face.entries[0].category} size={18} />
			)}
			<View className="shrink">
				<Text variant="strong" className="text-sm leading-[1.125rem]">
					{face.title}
				</Text>
				{face.detail !== '' && <Text variant="caption">{face.detail}</Text>}
			</View>
		</Tappable>
	);
}
