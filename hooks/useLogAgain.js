import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { MINUTE } from '@/constants/time';
import { useSettledHistory } from '@/hooks/data/useHistory';
import { faceOf, plainFaceOf } from '@/lib/logAgain/faces';
import { dockPages } from '@/lib/logAgain/pages';
import { suggest } from '@/lib/logAgain/suggestions';
import { useNow, useUses24Hours } from './useClock';
import { useMedicineLearning } from './useMedicineLearning';

const HOLD = 2 * MINUTE;
const WIDEST_APP = 480;

/**
 * The dock's `pages` of chips, and the `faceOf` each. `hold()` keeps the chips where they are while
 * the person is tapping them; their faces always follow the diary and the clock.
 */
export function useLogAgain(isToday) {
	const now = useNow();
	const uses24Hours = useUses24Hours();
	const { width, fontScale } = useWindowDimensions();
	const history = useSettledHistory();
	const learnMedicines = useMedicineLearning();
	const medicines = useMemo(() => learnMedicines(), [learnMedicines]);
	const [held, setHeld] = useState(null);
	useFocusEffect(useCallback(() => () => setHeld(null), []));

	const faceNow = (chip) =>
		isToday ? faceOf(chip, medicines, now, uses24Hours) : plainFaceOf(chip);
	const isHeld = held !== null && now < held.until && held.width === width;
	const layout = isHeld
		? held.layout
		: dockPages(suggest(history, medicines, now), faceNow, Math.min(width, WIDEST_APP), fontScale);
	const hold = () => setHeld({ layout, width, until: Date.now() + HOLD });

	return { ...layout, faceOf: faceNow, isHeld, hold };
}
