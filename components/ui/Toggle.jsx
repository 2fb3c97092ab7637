import { View } from 'react-native';
import { classNames } from '@/lib/classNames';
import { Icon } from './Icon';
import { onSpaceBar } from './onSpaceBar';
import { Tappable } from './Tappable';
import { Text } from './Text';

function Track({ isOn }) {
	return (
		<View
			className={classNames(
				'h-8 w-12 justify-center rounded-full border px-0.5',
				isOn ? 'items-end border-accent bg-accent-fill' : 'border-muted bg-line',
			)}
		>
			<View className={classNames('h-6 w-6 rounded-full', isOn ? 'bg-on-fill' : 'bg-muted')} />
		</View>
	);
}

/** A whole row that is a `role="switch"` or a `role="checkbox"`. */
export function Toggle({ role = 'switch', label, value, onChange, className, ...props }) {
	const toggle = () => onChange(!value);
	return (
		<Tappable
			role={role}
			aria-label={label}
			aria-checked={value}
			className={classNames('flex-row items-center gap-3', className)}
			onPress={toggle}
			onKeyDown={onSpaceBar(toggle)}
			{...props}
		>
			{role === 'checkbox' && (
				<Icon name={value ? 'checkbox-outline' : 'square-outline'} size={26} />
			)}
			<Text className="flex-1">{label}</Text>
			{role === 'switch' && <Track isOn={value} />}
		</Tappable>
	);
}
