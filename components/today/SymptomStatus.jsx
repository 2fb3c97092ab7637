import { useNow } from '@/hooks/useClock';
import { wasRatedLately } from '@/lib/diary/status';
import { DayStatus } from './DayStatus';
import { OngoingCard } from './OngoingCard';

/** How the person is. Someone in the middle of an attack is not also asked whether they are fine. */
export function SymptomStatus({ ongoing, day, weekBefore, isToday }) {
	const now = useNow();
	return (
		<>
			{ongoing.map((episode) => (
				<OngoingCard key={episode.id} episode={episode} isAlone={ongoing.length === 1} />
			))}
			{!ongoing.some((episode) => wasRatedLately(episode, now)) && (
				<DayStatus day={day} weekBefore={weekBefore} isToday={isToday} />
			)}
		</>
	);
}
