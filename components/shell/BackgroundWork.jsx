import { EditorWarmUp } from '@/components/editor/EditorWarmUp';
import { useLaunchChores } from '@/hooks/useLaunchChores';
import { useReminderUpkeep } from '@/hooks/useReminder';
import { useStepSyncUpkeep } from '@/hooks/useStepImport';

/** What the app keeps up by itself while it is open. */
export function BackgroundWork() {
	useLaunchChores();
	useStepSyncUpkeep();
	useReminderUpkeep();
	return <EditorWarmUp />;
}
