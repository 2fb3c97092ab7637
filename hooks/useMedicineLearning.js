import { useSettledHistory } from '@/hooks/data/useHistory';
import { useSettings } from '@/hooks/data/useSettings';
import { arrivalIn, learnMedicines } from '@/lib/logAgain/learning';
import { useNow, useZone } from './useClock';

/** A function that gives each recent medicine's routine. It is slow, so an editor calls it on a tap. */
export function useMedicineLearning() {
	const now = useNow();
	const zone = useZone();
	const history = useSettledHistory();
	const { data: settings } = useSettings();
	return () =>
		learnMedicines(history, now, {
			corrections: settings?.medicineKinds,
			movedAt: arrivalIn(zone, settings?.doseZone, now),
		});
}
