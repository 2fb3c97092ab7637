import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ReadError } from '@/components/diary/ReadError';
import { Screen } from '@/components/frame/Screen';
import { Button, IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { JobStatus } from '@/components/ui/JobStatus';
import { Progress } from '@/components/ui/Progress';
import { SheetFooter } from '@/components/ui/Sheet';
import { TitleBar } from '@/components/ui/TitleBar';
import { useReport } from '@/hooks/data/useReport';
import { useToday } from '@/hooks/useClock';
import { usePrinting } from '@/hooks/usePrinting';
import { daysChosen, firstChoice, ReportChoices } from './ReportChoices';
import { ReportPreview } from './ReportPreview';

const goBack = () => (router.canGoBack() ? router.back() : router.replace('/insights'));

function Report() {
	const today = useToday();
	const { bottom } = useSafeAreaInsets();
	const [choice, setChoice] = useState(() => firstChoice(today));
	const { report, isComplete, symptoms, progress, failed } = useReport({
		...choice,
		...daysChosen(choice, today),
	});
	const { job, button } = usePrinting(report);

	if (failed) return <ReadError query={failed} />;
	return (
		<View className="flex-1" style={{ paddingBottom: bottom }}>
			<ScrollView contentContainerClassName="gap-3 px-4 pb-4">
				<ReportChoices
					choice={choice}
					symptoms={symptoms}
					onChange={(changes) => setChoice({ ...choice, ...changes })}
				/>
				{report && <ReportPreview report={report} />}
				{report === undefined && <Progress label="Reading your diary" progress={progress} />}
				{report === null && (
					<EmptyState
						icon="document-text-outline"
						title="No entries in this range"
						detail="Choose a longer range, or log how you are on Today. Steps alone make no report."
					/>
				)}
			</ScrollView>
			<SheetFooter>
				<JobStatus job={job} />
				<Button {...button} disabled={!report || !isComplete} aria-busy={job.isRunning} />
			</SheetFooter>
		</View>
	);
}

export function ReportScreen() {
	return (
		<Screen>
			<TitleBar
				title="Report"
				left={<IconButton label="Back" icon="chevron-back" onPress={goBack} />}
			/>
			<Report />
		</Screen>
	);
}
