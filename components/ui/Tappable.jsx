import { useRef } from 'react';
import { Pressable } from 'react-native';
import { classNames } from '@/lib/classNames';
import { usePressWatch } from './TapShield';

/** The base of every control: big enough for a thumb, and visibly pressed or disabled. */
export function Tappable({ className, disabled, onPress, ...props }) {
	const control = useRef(null);
	const notePress = usePressWatch(control);
	return (
		<Pressable
			ref={control}
			role="button"
			disabled={disabled}
			className={classNames(
				'min-h-11 min-w-11 active:opacity-60',
				disabled && 'opacity-40',
				className,
			)}
			onPress={(event) => {
				notePress();
				onPress?.(event);
			}}
			{...props}
		/>
	);
}
