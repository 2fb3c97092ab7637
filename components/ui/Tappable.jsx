import { Pressable } from 'react-native';
import { classNames } from '@/lib/classNames';

/** The base of every control: big enough for a thumb, and visibly pressed or disabled. */
export function Tappable({ className, disabled, ...props }) {
	return (
		<Pressable
			role="button"
			disabled={disabled}
			className={classNames(
				'min-h-11 min-w-11 active:opacity-60',
				disabled && 'opacity-40',
				className,
			)}
			{...props}
		/>
	);
}
