import { use } from 'react';
import { TextInput, View } from 'react-native';
import { classNames } from '@/lib/classNames';
import { ErrorText } from './Announcement';
import { ColorScheme, useColors } from './ColorScheme';
import { useRevealedOnError } from './FormScroll';
import { Text } from './Text';

/** A label above its controls, with their error beneath. `below` follows the error. */
export function Field({ label, error, below, className, children }) {
	const ref = useRevealedOnError(Boolean(error));
	return (
		<View className={classNames('gap-2', className)}>
			<View ref={ref} collapsable={false} className="gap-1.5">
				{label && <Text variant="label">{label}</Text>}
				{children}
				<ErrorText>{error}</ErrorText>
			</View>
			{below}
		</View>
	);
}

export function Input({ label, isInvalid, className, ...props }) {
	return (
		<TextInput
			aria-label={label}
			aria-invalid={isInvalid}
			autoComplete="off"
			keyboardAppearance={use(ColorScheme)}
			placeholderTextColor={useColors().muted}
			className={classNames(
				'min-h-11 rounded-card border bg-card px-3 py-2 font-regular text-[1rem] text-ink',
				isInvalid ? 'border-danger' : 'border-line',
				className,
			)}
			{...props}
		/>
	);
}

/** `title` is the label as it is drawn, where that differs from the input's name. */
export function TextField({ label, title = label, error, below, ...props }) {
	return (
		<Field label={title} error={error} below={below}>
			<Input label={label} isInvalid={Boolean(error)} {...props} />
		</Field>
	);
}
