import { useEffect } from 'react';
import { ReadError } from '@/components/diary/ReadError';
import { Button } from '@/components/ui/Button';
import { EmptyScreen } from '@/components/ui/EmptyState';
import { useTimeline } from '@/hooks/data/useTimeline';
import { isFiltered } from '@/lib/diary/timeline';
import { DayList } from './DayList';

export function TimelineResults({ jump, filter, onClearFilter }) {
	const { days, view, failed, isLoading, hasMore, loadOlder, loadNewer } = useTimeline(
		jump,
		filter,
	);
	const isEmpty = days?.length === 0;

	// An empty list has no edge to scroll to, as after a jump to before the first entry.
	useEffect(() => {
		if (isEmpty) (loadOlder ?? loadNewer)?.();
	}, [isEmpty, loadOlder, loadNewer]);

	if (failed) return <ReadError query={failed} />;
	if (days?.length)
		return <DayList key={view} days={days} loadOlder={loadOlder} loadNewer={loadNewer} />;
	if (isLoading || hasMore) return isFiltered(filter) ? <EmptyScreen title="Searching…" /> : null;
	if (!isFiltered(filter)) {
		return (
			<EmptyScreen
				icon="list-outline"
				title="Your history will appear here."
				detail="Log your first entry on Today."
			/>
		);
	}
	return (
		<EmptyScreen
			icon="search-outline"
			title="No entries match"
			detail="Try other words or categories."
		>
			<Button label="Show everything" variant="plain" onPress={onClearFilter} />
		</EmptyScreen>
	);
}
