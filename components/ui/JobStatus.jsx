import { ErrorText, useAnnouncement } from './Announcement';
import { Hint } from './Hint';
import { Progress } from './Progress';
import { Text } from './Text';

/** The progress of a job from useJob, and then how it ended. */
export function JobStatus({ job: { isRunning, label, progress, text, warning, error } }) {
	useAnnouncement(text);
	if (isRunning) return <Progress label={label} progress={progress} />;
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
