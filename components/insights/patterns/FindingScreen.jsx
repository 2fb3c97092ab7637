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

const rowsOf = (entries) => entries.map((entry) => <EntryRow key={entry.id} entry={entry} />);

function Occasion({ occasion, finding }) {
	const date = formatDate(occasion.date, useToday());
	return (
		<Card className="px-3 pb-1">
			<Tappable
				aria-label={`Open ${date}`}
				className="flex-row items-center gap-1 border-b border-line py-1"
				onPress={() => openDay(occasion.date)}
			>
				<Text className="flex-1 font-strong text-sm">{date}</Text>
				<Icon name="chevron-forward" tint="muted" size={16} />
			</Tappable>
			{rowsOf(occasion.before)}
			<Text variant="secondary" className={occasion.after.length > 0 ? 'pt-1' : 'pb-2 pt-1'}>
				{wordOccasion(occasion, finding)}
			</Text>
			{rowsOf(occasion.after)}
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
