import {
	cancelReminder,
	openReminderSettings,
	requestReminderAccess,
	scheduleReminder,
} from '@/device/reminder';
import { updateSettings } from '@/storage/settings';
import { reportingFailure } from './notices';
import { queryClient } from './queryClient';

const FAILED = "Couldn't set the daily reminder.";

export const REMINDER_ACCESS_KEY = ['reminderAccess'];

export const applyReminder = reportingFailure(
	(clock) => (clock ? scheduleReminder(clock) : cancelReminder()),
	FAILED,
);

export const setReminderTime = reportingFailure(async (reminderTime) => {
	if (reminderTime) await requestReminderAccess();
	await queryClient.refetchQueries({ queryKey: REMINDER_ACCESS_KEY });
	await updateSettings({ reminderTime });
}, FAILED);

export const showReminderSettings = reportingFailure(
	openReminderSettings,
	"Couldn't open the settings.",
);
