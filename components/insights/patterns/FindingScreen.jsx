import { View } from 'react-native';
import { useStore } from 'zustand';
import { openDay } from '@/actions/navigation';
import { openedFinding } from '@/actions/patterns';
import { EntryRow } from '@/components/diary/EntryRow';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FirstFew } from '@/components/ui/FirstFew';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Heading, Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { formatDate } from '@/lib/format';
import { wordFinding, wordOccasion } from '@/lib/patterns/wording';
import { FindingSummary } from './Finding';
import { PatternsPage } from './PatternsPage';

const OCCASIONS_AT_ONCE = 8;

function Occasion({ occasion, finding }) {
	const date = formatDate(occasion.date, useToday());
	const result = wordOccasion(occasion, finding);
	return (
		<Card className="px-3">
			<Tappable
				aria-label={`${date}, ${result}`}
				className="flex-row items-center gap-1 py-1"
				onPress={() => openDay(occasion.date)}
			>
				<View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
					<Text className="font-strong text-sm">{date}</Text>
					<Text variant="secondary" className="max-w-full">
						{result}
					</Text>
				</View>
				<Icon name="chevron-forward" tint="muted" size={16} />
			</Tappable>
			{occasion.entries.map((entry) => (
				<EntryRow key={entry.id} entry={entry} className="border-t border-line" />
			))}
		</Card>
	);
}

function Evidence({ findings }) {
	const { id } = useStore(openedFinding);
	const finding = findings.find((each) => each.id === id);
	if (!finding) {
		return (
			<EmptyState
				title="No pattern to show"
				detail="Go back for those that your diary holds now."
			/>
		);
	}
	const { title, meaning } = wordFinding(finding);
	return (
		<>
			<Card className="gap-2 p-3">
				<Heading>{title}</Heading>
				<FindingSummary finding={finding} />
				<Text variant="secondary">{meaning}</Text>
			</Card>
			<Heading variant="label" className="pt-1">
				{`All ${finding.occasions.length} times, latest first`}
			</Heading>
			<FirstFew
				items={[...finding.occasions].reverse()}
				count={OCCASIONS_AT_ONCE}
				moreLabel="Earlier times"
			>
				{(occasion, index) => <Occasion key={index} occasion={occasion} finding={finding} />}
			</FirstFew>
		</>
	);
}

export function FindingScreen() {
	return (
		<PatternsPage title="Pattern">
			{({ everyFinding }) => <Evidence findings={everyFinding} />}
		</PatternsPage>
	);
}
