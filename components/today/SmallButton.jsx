import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useSecondTap } from '@/hooks/useSecondTap';
import { classNames } from '@/lib/classNames';

/** A button that fits inside one of Today's cards. A double tap presses it once. */
export function SmallButton({ label, isMain, className, onPress, ...props }) {
	const isSecondTap = useSecondTap();
	return (
		<Tappable
			className={classNames(
				'max-w-full flex-row items-center justify-center rounded-card px-2.5 py-1',
				isMain ? 'bg-accent-fill' : 'bg-page',
				className,
			)}
			onPress={() => isSecondTap(label) || onPress()}
			{...props}
		>
			<Text
				variant="label"
				className={classNames('shrink text-center', isMain ? 'text-on-fill' : 'text-accent')}
			>
				{label}
			</Text>
		</Tappable>
	);
}
