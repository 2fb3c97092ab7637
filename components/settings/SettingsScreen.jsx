import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { saveBackupJob } from '@/actions/backups';
import { restoreBackupJob } from '@/actions/restore';
import { Screen } from '@/components/frame/Screen';
import { Card } from '@/components/ui/Card';
import { JobStatus } from '@/components/ui/JobStatus';
import { Heading } from '@/components/ui/Text';
import { TitleBar } from '@/components/ui/TitleBar';
import { useBackupStatus } from '@/hooks/data/useBackupStatus';
import { useJob } from '@/hooks/useJob';
import { AnalysisConsentSetting } from './AnalysisConsentSetting';
import { AppearanceSetting } from './AppearanceSetting';
import { BackupStatus } from './BackupStatus';
import { DailyBackupSetting } from './DailyBackupSetting';
import { ImportRows } from './import/ImportRows';
import { ReminderSetting } from './ReminderSetting';
import { SettingsRow } from './SettingsRow';
import { StepImportSetting } from './StepImportSetting';

function Group({ title, children }) {
	return (
		<View className="gap-2">
			<Heading variant="label" className="px-1">
				{title}
			</Heading>
			{children}
		</View>
	);
}

export function SettingsScreen() {
	const job = useJob();
	const status = useBackupStatus();

	// What a job said may not hold once another page has changed the diary.
	const page = (path) => ({
		opensPage: true,
		disabled: job.isRunning,
		onPress() {
			job.clear();
			router.navigate(path);
		},
	});

	return (
		<Screen>
			<TitleBar title="Settings" />
			<ScrollView contentContainerClassName="gap-5 px-4 pb-16 pt-1">
				<Group title="Keep it safe">
					<Card>
						<View className="border-b border-line px-4 py-3">
							<BackupStatus status={status} />
						</View>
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
						{(job.isRunning || job.text || job.error) && (
							<View className="gap-2 border-t border-line px-4 py-3">
								<JobStatus job={job} />
							</View>
						)}
						{(status.hasDamage || job.hasDamage) && (
							<SettingsRow
								label="Damaged data"
								icon="bandage-outline"
								{...page('/settings/damaged')}
							/>
						)}
					</Card>
					<DailyBackupSetting job={job} />
				</Group>
				<Group title="Your diary">
					<Card>
						<SettingsRow label="Export" icon="share-outline" {...page('/settings/export')} />
						<ImportRows disabled={job.isRunning} />
						<SettingsRow label="Names" icon="pricetags-outline" {...page('/settings/names')} />
					</Card>
				</Group>
				<Group title="Preferences">
					<StepImportSetting />
					<ReminderSetting />
					<AppearanceSetting />
				</Group>
				<Group title="Privacy">
					<AnalysisConsentSetting />
					<Card>
						<SettingsRow
							label="About"
							icon="information-circle-outline"
							{...page('/settings/about')}
						/>
						<SettingsRow
							label="Delete all data"
							icon="trash-outline"
							isDanger
							{...page('/delete-all')}
						/>
					</Card>
				</Group>
			</ScrollView>
		</Screen>
	);
}
