import { useEffect } from 'react';
import { View } from 'react-native';
import { saveBackupJob } from '@/actions/backups';
import { Button } from '@/components/ui/Button';
import { EmptyScreen } from '@/components/ui/EmptyState';
import { JobStatus } from '@/components/ui/JobStatus';
import { useJob } from '@/hooks/useJob';
import { logUnexpected } from '@/lib/errors';

/** It needs no navigator or provider, so a backup can be saved even when the app's frame has crashed. */
export function CrashNotice({ error, retry, children }) {
	const backup = useJob();
	useEffect(() => logUnexpected(error), [error]);
	return (
		<View className="flex-1 bg-page">
			<EmptyScreen
				icon="alert-circle-outline"
				level={1}
				title="Something went wrong"
				detail="Everything you saved is still in your diary."
			>
				<View className="mt-2 w-full max-w-[18rem] gap-2">
					<Button label="Try again" onPress={retry} />
					{children}
					<Button
						label="Save backup"
						variant="secondary"
						onPress={() => backup.run(saveBackupJob)}
					/>
					<JobStatus job={backup} />
				</View>
			</EmptyScreen>
		</View>
	);
}
