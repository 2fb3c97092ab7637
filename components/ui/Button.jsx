import { classNames } from '@/lib/classNames';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const VARIANTS = {
	primary: { fill: 'bg-accent-fill', text: 'text-on-fill', tint: 'on-fill' },
	destructive: { fill: 'bg-danger-fill', text: 'text-on-fill', tint: 'on-fill' },
	secondary: { fill: 'bg-card', text: 'text-accent', tint: 'accent' },
	warning: { fill: 'bg-card', text: 'text-danger', tint: 'danger' },
	plain: { text: 'text-accent', tint: 'accent' },
};

export function Button({ label, icon, variant = 'primary', className, ...props }) {
	const { fill, text, tint } = VARIANTS[variant];
	return (
		<Tappable
			className={classNames(
				'min-h-12 flex-row items-center justify-center gap-2 rounded-card px-4 py-2',
				fill,
				className,
			)}
			{...props}
		>
			{icon && <Icon name={icon} tint={tint} size={20} />}
			<Text variant="strong" className={classNames('shrink text-center', text)}>
				{label}
			</Text>
		</Tappable>
	);
}

export function IconButton({ label, icon, tint, className, ...props }) {
	return (
		<Tappable
			aria-label={label}
			className={classNames('items-center justify-center', className)}
			{...props}
		>
			<Icon name={icon} tint={tint} size={24} />
		</Tappable>
	);
}
