import { View } from 'react-native';
import { Text } from './Text';

/** A labelled bar for a `progress` from 0 to 1. */
export function Progress({ label, progress }) {
	const percent = Math.round(progress * 100);
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			className="gap-1.5"
		>
			<Text variant="secondary">{`${label}… ${percent}%`}</Text>
			<View className="h-1.5 overflow-hidden rounded-full bg-line">
				<View className="h-full bg-accent" style={{ width: `${percent}%` }} />
			</View>
		</View>
	);
}
