import { useRef } from 'react';
import { Pressable } from 'react-native';
import { classNames } from '@/lib/classNames';
import { usePressWatch, useRest } from './TapShield';

const TOGGLE_STATES = ['aria-checked', 'aria-expanded', 'aria-pressed', 'aria-selected'];

/** The base of every control: big enough for a thumb, and visibly pressed or disabled. */
export function Tappable({ className, disabled, onPress, ...props }) {
	const control = useRef(null);
	const notePress = usePressWatch(control);
	const [isResting, rest] = useRest();
	const isToggle = TOGGLE_STATES.some((state) => props[state] !== undefined);
	return (
		<Pressable
			ref={control}
			role="button"
			disabled={disabled}
			className={classNames(
				'min-h-11 min-w-11 active:opacity-60',
				disabled && 'opacity-40',
				isResting && 'pointer-events-none',
				className,
			)}
			onPress={(event) => {
				notePress();
				if (isToggle) rest();
				onPress?.(event);
			}}
			{...props}
		/>
	);
}
