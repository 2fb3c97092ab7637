import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { restoreBackupJob, saveBackupJob } from '@/actions/files';
import { Screen } from '@/components/frame/Screen';
import { Card } from '@/components/ui/Card';
import { JobStatus } from '@/components/ui/JobStatus';
import { TitleBar } from '@/components/ui/TitleBar';
import { useJob } from '@/hooks/useJob';
import { AppearanceSetting } from './AppearanceSetting';
import { ReminderSetting } from './ReminderSetting';
import { SettingsRow } from './SettingsRow';
import { StepImportSetting } from './StepImportSetting';

const page = (name) => ({ opensPage: true, onPress: () => router.navigate(`/settings/${name}`) });

export function SettingsScreen() {
	const job = useJob();
	const disabled = job.isRunning;

	function openDeletePage() {
		job.clear();
		router.navigate('/delete-all');
	}

	return (
		<Screen>
			<TitleBar title="Settings" />
			<ScrollView contentContainerClassName="gap-3 px-4 pb-16 pt-1">
				<Card>
					<SettingsRow
						label="Export"
						icon="share-outline"
						disabled={disabled}
						{...page('export')}
					/>
					<SettingsRow
						label="Save backup"
						icon="save-outline"
						onPress={() => job.run(saveBackupJob)}
					/>
					<SettingsRow
						label="Restore backup"
						icon="folder-open-outline"
						onPress={() => job.run(restoreBackupJob)}
					/>
					{(disabled || job.text || job.error) && (
						<View className="gap-2 border-t border-line px-4 py-3">
							<JobStatus job={job} />
						</View>
					)}
				</Card>
				<StepImportSetting />
				<ReminderSetting />
				<AppearanceSetting />
				<Card>
					<SettingsRow label="About" icon="information-circle-outline" {...page('about')} />
					<SettingsRow
						label="Delete all data"
						icon="trash-outline"
						isDanger
						opensPage
						disabled={disabled}
						onPress={openDeletePage}
					/>
				</Card>
			</ScrollView>
		</Screen>
	);
}
