import { useDeferredValue, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { openReport } from '@/actions/insights';
import { ReadError } from '@/components/diary/ReadError';
import { SymptomChips } from '@/components/diary/SymptomChips';
import { Screen } from '@/components/frame/Screen';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Progress } from '@/components/ui/Progress';
import { Segments } from '@/components/ui/Segments';
import { TitleBar } from '@/components/ui/TitleBar';
import { useShortHistory, useSymptomHistory } from '@/hooks/data/useSymptomHistory';
import { useChosenSymptom } from '@/hooks/useChosenSymptom';
import { useToday } from '@/hooks/useClock';
import { lastDays, lastWholeMonths, wholeDiary } from '@/lib/report/ranges';
import { AnalysisSection } from './AnalysisSection';
import { LatestCalendar } from './CalendarSection';
import { DamageHint } from './DamageHint';
import { MedicinesCard } from './medicines/MedicinesCard';
import { MonthsCard } from './MonthsCard';
import { PatternsSection } from './patterns/PatternsSection';
import { SummaryCard } from './SummaryCard';

const RANGES = [
	...[7, 30, 90].map((count) => ({
		label: `${count} days`,
		isByDay: true,
		until: (today) => lastDays(count, today),
	})),
	{ label: '12 months', until: (today) => lastWholeMonths(12, today) },
	{ label: 'All', until: wholeDiary },
];

function Details({ history, from, keys, onReveal }) {
	const hasEntries = history.days.length > 0;
	return (
		<>
			<DamageHint history={history} />
			<PatternsSection symptomKey={keys?.[0] ?? null} />
			{hasEntries && (
				<>
					<MonthsCard history={history} from={from} keys={keys} />
					<MedicinesCard history={history} keys={keys} />
					<Button
						label="Report for your doctor"
						icon="document-text-outline"
						variant="secondary"
						onPress={openReport}
					/>
					<LatestCalendar keys={keys} />
				</>
			)}
			<AnalysisSection onReveal={onReveal} />
		</>
	);
}

function Insights() {
	const today = useToday();
	const [range, setRange] = useState(RANGES[0]);
	const { from } = range.until(today);
	const firstLook = useShortHistory();
	const { query, history, progress, isCovered } = useSymptomHistory(from);
	const choice = useChosenSymptom(history);
	const charted = isCovered ? history : range === RANGES[0] && firstLook;

	// The answer at the top is drawn first, and what lies below it a moment later.
	const details = {
		history: useDeferredValue(history),
		from: useDeferredValue(isCovered ? from : today),
		keys: useDeferredValue(choice.keys),
	};

	const scroller = useRef(null);
	const content = useRef(null);
	const reveal = (node) =>
		node.measureLayout(content.current, (_x, y) =>
			scroller.current?.scrollTo({ y, animated: false }),
		);

	if (query.isError) return <ReadError query={query} />;
	return (
		<>
			<SymptomChips
				symptoms={choice.symptoms}
				keys={choice.keys}
				className="mb-2"
				onPress={choice.choose}
			/>
			<ScrollView ref={scroller}>
				<View ref={content} collapsable={false} className="gap-3 px-4 pb-16">
					<Segments label="Range" options={RANGES} value={range} onChange={setRange} />
					{charted ? (
						<SummaryCard history={charted} range={range} symptom={choice.symptom} />
					) : (
						<Card className="h-[400px] justify-center p-6">
							{history && <Progress label="Reading your diary" progress={progress} />}
						</Card>
					)}
					{details.history && <Details {...details} onReveal={reveal} />}
				</View>
			</ScrollView>
		</>
	);
}

export function InsightsScreen() {
	return (
		<Screen>
			<TitleBar
				title="Insights"
				right={<IconButton label="Report" icon="print-outline" onPress={openReport} />}
			/>
			<Insights />
		</Screen>
	);
}
