import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { MINUTE } from '@/constants/time';
import { useRecentEntries } from '@/hooks/data/useHistory';
import { suggest } from '@/lib/logAgain/suggestions';
import { useNow } from './useClock';

const RANKING_STEP = 15 * MINUTE;
const HOLD = 2 * MINUTE;

/**
 * The chips for Today. They are ranked anew each quarter of an hour and after each change, but
 * `hold()` keeps them where they are while the person is tapping them.
 */
export function useLogAgain() {
	const now = useNow();
	const { data: history } = useRecentEntries();
	const [held, setHeld] = useState(null);
	useFocusEffect(useCallback(() => () => setHeld(null), []));

	const rankedFor = Math.floor(now / RANKING_STEP) * RANKING_STEP;
	const isHeld = held !== null && now < held.until;
	const chips = isHeld ? held.chips : history && suggest(history, rankedFor);
	return { chips, history, hold: () => setHeld({ chips, until: Date.now() + HOLD }) };
}
