import { useEffect } from 'react';
import { warmUpEditor } from '@/components/editor/warmUp';
import { useLaunchChores } from '@/hooks/useLaunchChores';
import { useReminderUpkeep } from '@/hooks/useReminder';
import { useStepSyncUpkeep } from '@/hooks/useStepImport';

/** What the app keeps up by itself while it is open. */
export function BackgroundWork() {
	useLaunchChores();
	useStepSyncUpkeep();
	useReminderUpkeep();
	useEffect(warmUpEditor, []);
	return null;
}
