import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Figures } from '@/components/ui/Figures';
import { Heading, Text } from '@/components/ui/Text';
import { BAD_DAY_MIN_PAIN, GOOD_DAY_MAX_PAIN } from '@/lib/diary/symptoms';
import { formatDay } from '@/lib/format';
import { chartPoints } from '@/lib/report/chart';
import { formatHours } from '@/lib/words';
import { PainSleepChart } from './PainSleepChart';

const RANGES = [7, 30, 90];
const VERDICTS = { good: 'Good day', bad: 'Bad day' };
const LEGEND = [
	{ label: `Good day (pain 0–${GOOD_DAY_MAX_PAIN})`, mark: 'h-2.5 w-2.5 rounded-sm bg-good' },
	{ label: `Bad day (${BAD_DAY_MIN_PAIN} or more)`, mark: 'h-2.5 w-2.5 rounded-sm bg-danger' },
	{ label: 'In between', mark: 'h-2.5 w-2.5 rounded-sm bg-muted' },
	{ label: 'Sleep hours', mark: 'h-0.5 w-4 bg-sleep' },
];

const valuesOf = ({ pain, verdict, hours }) => [
	pain !== null && `Highest pain ${pain}`,
	verdict && VERDICTS[verdict],
	hours !== null && `${formatHours(hours)} sleep`,
	pain === null && hours === null && 'No pain or sleep values',
];

function DayReadout({ points, index, today, onSelect }) {
	return (
		<View className="-mx-2 flex-row items-center">
			<IconButton
				label="Earlier day"
				icon="chevron-back"
				disabled={index === 0}
				onPress={() => onSelect(index - 1)}
			/>
			<View aria-live="polite" className="min-h-16 flex-1 justify-center">
				<Text variant="strong" className="text-center">
					{formatDay(points[index].day, today)}
				</Text>
				<Figures parts={valuesOf(points[index])} className="justify-center" />
			</View>
			<IconButton
				label="Later day"
				icon="chevron-forward"
				disabled={index === points.length - 1}
				onPress={() => onSelect(index + 1)}
			/>
		</View>
	);
}

export function ChartCard({ days, today }) {
	const [range, setRange] = useState(RANGES[0]);
	const [selectedDay, setSelectedDay] = useState(null);
	const points = chartPoints(days, today, range);
	const found = points.findIndex(({ day }) => day === selectedDay);
	const selection = {
		points,
		index: found < 0 ? range - 1 : found,
		onSelect: (index) => setSelectedDay(points[index].day),
	};

	return (
		<>
			<ChipWrap label="Range">
				{RANGES.map((count) => (
					<Chip
						key={count}
						label={`${count} days`}
						selected={count === range}
						className="grow px-2"
						onPress={() => setRange(count)}
					/>
				))}
			</ChipWrap>
			<Card className="gap-2 p-3">
				<Heading variant="strong">Highest pain and sleep</Heading>
				{points.some(({ pain, hours }) => pain !== null || hours !== null) ? (
					<>
						<PainSleepChart {...selection} />
						<View className="flex-row flex-wrap gap-x-4 gap-y-1">
							{LEGEND.map(({ label, mark }) => (
								<View key={label} className="max-w-full flex-row items-center gap-1.5">
									<View className={mark} />
									<Text variant="caption" className="shrink">
										{label}
									</Text>
								</View>
							))}
						</View>
						<DayReadout {...selection} today={today} />
					</>
				) : (
					<EmptyState
						title={`Nothing to chart in the last ${range} days`}
						detail="Log pain or sleep on Today and it appears here."
					/>
				)}
			</Card>
		</>
	);
}
