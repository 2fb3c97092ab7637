import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading, TABULAR, Text } from '@/components/ui/Text';
import { wordRhythms } from '@/lib/patterns/rhythmWording';
import { PairedBars } from './PairedBars';
import { PatternsPage } from './PatternsPage';

const TALLEST_COLUMN = 56;

// Seven columns cannot wrap, so their text grows only so far.
const COLUMN_TEXT = {
	variant: 'caption',
	maxFontSizeMultiplier: 1.1,
	style: TABULAR,
	className: 'text-center web:text-[min(0.75rem,13px)] web:leading-normal',
};

function Columns({ columns }) {
	const tallest = Math.max(...columns.map(({ share }) => share));
	return (
		<View
			accessible
			role="img"
			aria-label={columns.map(({ label, figure }) => `${label} ${figure}`).join(', ')}
			className="flex-row items-end"
		>
			{columns.map(({ label, figure, share }) => (
				<View key={label} className="flex-1 gap-0.5">
					<Text {...COLUMN_TEXT}>{figure.replace(' of ', '/')}</Text>
					<View
						className="mx-2 min-h-0.5 rounded-t bg-symptom"
						style={{ height: TALLEST_COLUMN * (share / tallest || 0) }}
					/>
					<Text {...COLUMN_TEXT}>{label}</Text>
				</View>
			))}
		</View>
	);
}

function GoodAndBad({ label, good, bad }) {
	return (
		<View className="gap-1">
			<Text variant="label">{label}</Text>
			<PairedBars
				bars={[
					{ label: 'Good days', fill: 'bg-muted', ...good },
					{ label: 'Bad days', fill: 'bg-symptom', ...bad },
				]}
			/>
		</View>
	);
}

function Rhythms({ summary }) {
	const rhythms = wordRhythms(summary);
	if (rhythms.length === 0) {
		return <EmptyState title="Too early to draw" detail="Log a few more days and look again." />;
	}
	return (
		<>
			{rhythms.map(({ title, lead, columns, pairs }) => (
				<Card key={title} className="gap-3 p-3">
					<View className="gap-0.5">
						<Heading variant="strong">{title}</Heading>
						<Text variant="secondary">{lead}</Text>
					</View>
					{columns && <Columns columns={columns} />}
					{pairs?.map((pair) => (
						<GoodAndBad key={pair.label} {...pair} />
					))}
				</Card>
			))}
			<Text variant="caption">These are plain counts, and small differences may be chance.</Text>
		</>
	);
}

export function RhythmsScreen() {
	return (
		<PatternsPage title="When it happens" hasChips>
			{({ patterns }, summary) => <Rhythms summary={summary ?? patterns.overall} />}
		</PatternsPage>
	);
}
