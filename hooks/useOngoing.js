import { useRecentEntries } from '@/hooks/data/useHistory';
import { useSettings } from '@/hooks/data/useSettings';
import { ongoingEpisodes } from '@/lib/diary/episodes';
import { useNow } from './useClock';

/** The episodes that Today asks about, newest first, or null until that is known. */
export function useOngoing() {
	const now = useNow();
	const { data: history = [], isPending } = useRecentEntries();
	const dismissed = useSettings().data?.dismissedEpisodes ?? [];
	if (isPending) return null;
	return ongoingEpisodes(history, now).filter(({ id }) => !dismissed.includes(id));
}
