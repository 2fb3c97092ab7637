import { View } from 'react-native';
import { CategoryIcon } from '@/components/diary/CategoryIcon';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { classNames } from '@/lib/classNames';
import { LARGEST_CHIP_TEXT } from '@/lib/logAgain/pages';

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
				<Text
					variant="strong"
					maxFontSizeMultiplier={LARGEST_CHIP_TEXT}
					className="text-sm leading-[1.125rem] web:text-[min(0.875rem,18px)] web:leading-[1.28]"
				>
					{face.title}
				</Text>
				{face.detail !== '' && (
					<Text
						variant="caption"
						maxFontSizeMultiplier={LARGEST_CHIP_TEXT}
						className="web:text-[min(0.75rem,15px)] web:leading-[1.33]"
					>
						{face.detail}
					</Text>
				)}
			</View>
		</Tappable>
	);
}
