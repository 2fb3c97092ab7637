import { router } from 'expo-router';
import { View } from 'react-native';
import { SearchWords } from '@/components/diary/Marked';
import { ReadError } from '@/components/diary/ReadError';
import { Button } from '@/components/ui/Button';
import { EmptyScreen } from '@/components/ui/EmptyState';
import { useTimeline } from '@/hooks/data/useTimeline';
import { isFiltered } from '@/lib/diary/timeline';
import { DayList } from './DayList';
import { FilterSummary } from './FilterSummary';

function NothingListed({ filter, onClearFilter }) {
	return isFiltered(filter) ? (
		<EmptyScreen
			icon="search-outline"
			title="No entries match"
			detail="Try other words or categories."
		>
			<Button label="Show everything" variant="plain" onPress={onClearFilter} />
		</EmptyScreen>
	) : (
		<EmptyScreen
			icon="list-outline"
			title="Your history will appear here."
			detail="Log your first entry on Today, or bring in a spreadsheet or another diary."
		>
			<Button
				label="Import a CSV file"
				variant="plain"
				icon="download-outline"
				onPress={() => router.navigate('/settings/import', { withAnchor: true })}
			/>
		</EmptyScreen>
	);
}

export function TimelineResults({ view, onTopDay, onClearFilter }) {
	const { shown, error, loadOlder, loadNewer } = useTimeline(view);
	if (error) return <ReadError query={{ error }} />;
	if (!shown) return null;

	const { id, filter } = shown.view;
	return (
		<SearchWords value={filter.search}>
			{isFiltered(filter) ? (
				<FilterSummary filter={filter} onClear={onClearFilter} />
			) : (
				<View className="h-2" />
			)}
			{shown.days.length > 0 ? (
				<DayList
					key={id}
					shown={shown}
					loadOlder={loadOlder}
					loadNewer={loadNewer}
					onTopDay={(day) => onTopDay(shown.view, day)}
				/>
			) : (
				<NothingListed filter={filter} onClearFilter={onClearFilter} />
			)}
		</SearchWords>
	);
}
