import { useLaunchChores } from '@/hooks/useLaunchChores';
import { useReminderUpkeep } from '@/hooks/useReminder';
import { useSafekeeping } from '@/hooks/useSafekeeping';
import { useStepSyncUpkeep } from '@/hooks/useStepImport';
import { useZoneChange } from '@/hooks/useZoneChange';
import { PrepareNextTaps } from './PrepareNextTaps';

/** What the app keeps up by itself while it is open. */
export function BackgroundWork() {
	useLaunchChores();
	useZoneChange();
	useStepSyncUpkeep();
	useReminderUpkeep();
	useSafekeeping();
	return <PrepareNextTaps />;
}
