import { Platform, ScrollView, View } from 'react-native';
import { classNames } from '@/lib/classNames';
import { AfterFirstFrame } from './AfterFirstFrame';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** The state of a button that stays pressed, as each platform's screen readers know it. */
export const pressedState = (isPressed) =>
	Platform.OS === 'web' ? { 'aria-pressed': isPressed } : { 'aria-selected': isPressed };

/** A one-tap choice. Give `selected` only to one that stays chosen. */
export function Chip({ label, icon, tint, selected, className, ...props }) {
	return (
		<Tappable
			{...pressedState(selected)}
			className={classNames(
				'max-w-full flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-1',
				selected ? 'bg-accent-fill' : 'bg-card',
				className,
			)}
			{...props}
		>
			{icon && <Icon name={icon} tint={selected ? 'on-fill' : tint} size={16} />}
			<Text className={classNames('shrink text-sm', selected && 'text-on-fill')}>{label}</Text>
		</Tappable>
	);
}

export function ChipWrap({ label, children }) {
	return (
		<View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
			{children}
		</View>
	);
}

/** One line of chips that runs to the edges of a sheet, or of whatever `className` undoes. */
export function ChipStrip({ label, className = '-mx-5', contentClassName = 'px-5', children }) {
	// The chips follow a frame after their screen, into a space that is kept for them.
	return (
		<ScrollView
			horizontal
			role="group"
			aria-label={label}
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			className={classNames('shrink-0 grow-0', className)}
			contentContainerClassName={classNames('min-h-11 gap-2', contentClassName)}
		>
			<AfterFirstFrame>{children}</AfterFirstFrame>
		</ScrollView>
	);
}
