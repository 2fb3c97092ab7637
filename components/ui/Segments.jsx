import { View } from 'react-native';
import { classNames } from '@/lib/classNames';
import { pressedState } from './Chip';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** One choice among a few `options`, each with a `label`, in a single bar. */
export function Segments({ label, options, value, onChange, className }) {
	return (
		<View
			role="group"
			aria-label={label}
			className={classNames('flex-row flex-wrap rounded-card bg-card', className)}
		>
			{options.map((option) => (
				<Tappable
					key={option.label}
					{...pressedState(option === value)}
					className={classNames(
						'grow items-center justify-center rounded-card px-0.5',
						option === value && 'bg-accent-fill',
					)}
					onPress={() => onChange(option)}
				>
					<Text className={classNames('text-[0.8125rem]', option === value && 'text-on-fill')}>
						{option.label}
					</Text>
				</Tappable>
			))}
		</View>
	);
}
