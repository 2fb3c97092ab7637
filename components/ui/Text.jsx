import { cva } from 'class-variance-authority';
import { Text as NativeText } from 'react-native';
import { classNames } from '@/lib/classNames';
import { withoutOverrides } from '@/lib/direction';

const textClasses = cva('text-left font-regular text-ink', {
	variants: {
		variant: {
			figure: 'font-strong text-2xl',
			title: 'font-strong text-lg',
			strong: 'font-strong text-base',
			body: 'text-base',
			secondary: 'text-sm text-muted',
			caption: 'text-xs text-muted',
			label: 'font-strong text-sm text-muted',
		},
	},
	defaultVariants: { variant: 'body' },
});

export const TABULAR = { fontVariant: ['tabular-nums'] };

export function Text({ variant, className, children, ...props }) {
	return (
		<NativeText className={classNames(textClasses({ variant }), className)} {...props}>
			{typeof children === 'string' ? withoutOverrides(children) : children}
		</NativeText>
	);
}

export function Heading({ level = 2, ...props }) {
	return <Text role="heading" aria-level={level} variant="title" {...props} />;
}
