import { useRecentEntries } from '@/hooks/data/useHistory';
import { useSettings } from '@/hooks/data/useSettings';
import { arrivalIn, learnMedicines } from '@/lib/logAgain/learning';
import { useNow, useZone } from './useClock';

/** Each recent medicine's routine, for the rules in lib/logAgain. */
export function useMedicines() {
	const now = useNow();
	const zone = useZone();
	const { data: history } = useRecentEntries();
	const { data: settings } = useSettings();
	return learnMedicines(history ?? [], now, {
		corrections: settings?.medicineKinds,
		movedAt: arrivalIn(zone, settings?.doseZone, now),
	});
}
