import { ScrollView } from 'react-native';
import { ReadError } from '@/components/diary/ReadError';
import { Screen } from '@/components/frame/Screen';
import { Hint } from '@/components/ui/Hint';
import { TitleBar } from '@/components/ui/TitleBar';
import { useDays } from '@/hooks/data/useDays';
import { useToday } from '@/hooks/useClock';
import { firstAnalysedDay } from '@/lib/analysisRequest';
import { AnalysisSection } from './AnalysisSection';
import { ChartCard } from './ChartCard';

export function InsightsScreen() {
	const today = useToday();
	const query = useDays(firstAnalysedDay(today), today);
	return (
		<Screen>
			<TitleBar title="Insights" />
			{query.isError && <ReadError query={query} />}
			{query.isSuccess && (
				<ScrollView contentContainerClassName="gap-3 px-4 pb-16 pt-1">
					<ChartCard days={query.data} today={today} />
					{query.data.some((day) => day.damaged) && (
						<Hint>Some stored data in these months could not be read and is left out.</Hint>
					)}
					<AnalysisSection days={query.data} />
				</ScrollView>
			)}
		</Screen>
	);
}
