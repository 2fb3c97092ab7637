import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Figures } from '@/components/ui/Figures';
import { Heading, Text } from '@/components/ui/Text';
import { isolated } from '@/lib/direction';
import { chartPoints, chartSummary, unitFor } from '@/lib/report/chart';
import { countDays } from '@/lib/report/counts';
import { sinceDiaryBegan } from '@/lib/report/history';
import { dateText, episodeFigures, ofLoggedDays } from '@/lib/report/wording';
import { ChartReadout } from './ChartReadout';
import { PainSleepChart } from './PainSleepChart';

function SelectableChart({ unit, points, summary }) {
	const [selectedDay, setSelectedDay] = useState(null);
	const found = points.findIndex(({ from, to }) => from <= selectedDay && selectedDay <= to);
	const selection = {
		unit,
		points,
		index: found < 0 ? points.length - 1 : found,
		onSelect: (index) => setSelectedDay(points[index].to),
	};
	return (
		<>
			<PainSleepChart {...selection} summary={summary} />
			<ChartReadout {...selection} />
		</>
	);
}

/** How often and how badly in the chosen range, and the chart of it. */
export function SummaryCard({ history, range, symptom }) {
	const asked = { ...range.until(history.to), keys: symptom && [symptom.key] };
	const scope = range.isByDay ? asked : sinceDiaryBegan(history, asked);
	const unit = range.isByDay ? 'day' : unitFor(scope);
	const when = range.isByDay ? `in the last ${range.label}` : `since ${dateText(scope.from)}`;
	const counts = countDays(history, scope);

	if (counts.loggedDays === 0) {
		return (
			<Card>
				<EmptyState
					title={`Nothing to chart ${range.isByDay ? when : 'in this range'}`}
					detail="Log pain or sleep on Today and it appears here."
				/>
			</Card>
		);
	}
	return (
		<Card className="gap-2 px-3 pt-3">
			<View>
				<Heading variant="label">{`${isolated(symptom?.name ?? 'Symptoms')} ${when}`}</Heading>
				<Text variant="figure" className="text-xl">
					{ofLoggedDays(counts.symptomDays, counts.loggedDays)}
				</Text>
				<Figures parts={episodeFigures(counts)} />
			</View>
			<SelectableChart
				unit={unit}
				points={chartPoints(unit, history, scope)}
				summary={chartSummary(unit, counts)}
			/>
		</Card>
	);
}
