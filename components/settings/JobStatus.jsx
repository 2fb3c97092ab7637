import { View } from 'react-native';
import { ErrorText, useAnnouncement } from '@/components/ui/Announcement';
import { Hint } from '@/components/ui/Hint';
import { Text } from '@/components/ui/Text';

/** The progress of a job from useJob, and then how it ended. */
export function JobStatus({ job: { isRunning, label, progress, text, warning, error } }) {
	useAnnouncement(text);
	if (isRunning) {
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
	return (
		<>
			{text && (
				<Text role="alert" className="text-sm">
					{text}
				</Text>
			)}
			<ErrorText>{error}</ErrorText>
			<Hint>{warning}</Hint>
		</>
	);
}
