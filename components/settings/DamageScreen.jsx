import { useState } from 'react';
import { ScrollView } from 'react-native';
import { discardDamageJob, saveDamageJob } from '@/actions/damage';
import { ReadError } from '@/components/diary/ReadError';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { JobStatus } from '@/components/ui/JobStatus';
import { Text } from '@/components/ui/Text';
import { useDamage } from '@/hooks/data/useDamage';
import { useToday } from '@/hooks/useClock';
import { useJob } from '@/hooks/useJob';
import { listDamage } from '@/lib/files/safetyWords';
import { SettingsPage } from './SettingsPage';

function WayBack({ damage, job }) {
	const where = listDamage(damage, useToday());
	const [isAsking, setIsAsking] = useState(false);
	const isSaved = job.savedText === damage.file.text;

	function discard() {
		setIsAsking(false);
		job.run(discardDamageJob(damage));
	}

	return (
		<>
			<Text>{`Some stored data could not be read${where && `: ${where}`}.`}</Text>
			<Text variant="secondary">
				Restoring a backup brings back the entries that it holds. The damaged text may hold others,
				which you can read in a file and log again. Once it is saved, discard it to clear the
				warnings.
			</Text>
			<Button
				label="Save the text to a file"
				variant={isSaved ? 'secondary' : 'primary'}
				onPress={() => job.run(saveDamageJob(damage))}
			/>
			<Button
				label="Discard damaged data"
				variant="warning"
				disabled={!isSaved}
				onPress={() => setIsAsking(true)}
			/>
			{isAsking && (
				<ConfirmDialog
					title="Discard the damaged data?"
					message="The file that you saved will be its only copy. The rest of the diary stays."
					confirmLabel="Discard"
					onConfirm={discard}
					onCancel={() => setIsAsking(false)}
				/>
			)}
		</>
	);
}

export function DamageScreen() {
	const damage = useDamage();
	const job = useJob();
	return (
		<SettingsPage title="Damaged data">
			{damage.isError ? (
				<ReadError query={damage} />
			) : (
				<ScrollView contentContainerClassName="gap-3 px-4 pb-8 pt-1">
					{damage.data ? (
						<WayBack damage={damage.data} job={job} />
					) : (
						<Text>{damage.isPending ? 'Checking the diary…' : 'The whole diary can be read.'}</Text>
					)}
					<JobStatus job={job} />
				</ScrollView>
			)}
		</SettingsPage>
	);
}
