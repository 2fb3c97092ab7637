import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onForeground } from '@/device/foreground';
import {
	cancelReminder,
	getReminderAccess,
	onReminderTap,
	openReminderSettings,
	requestReminderAccess,
	scheduleReminder,
} from '@/device/reminder';
import { updateSettings } from '@/storage/settings';
import { openDay } from './navigation';
import { reportingFailure } from './notices';
import { useSettings } from './useSettings';

const FAILED = "Couldn't set the daily reminder.";

const applyReminder = reportingFailure(
	(clock) => (clock ? scheduleReminder(clock) : cancelReminder()),
	FAILED,
);

export const showReminderSettings = reportingFailure(
	openReminderSettings,
	"Couldn't open the settings.",
);

/** Keeps the phone's alarms equal to the setting, and opens Today when one is tapped. */
export function useReminderUpkeep() {
	const { reminderTime } = useSettings().data;
	useEffect(() => {
		applyReminder(reminderTime);
		return reminderTime ? onForeground(() => applyReminder(reminderTime)) : undefined;
	}, [reminderTime]);
	useEffect(() => onReminderTap(() => openDay()), []);
}

/** `access` is 'granted', 'denied' or 'needs-phone', and is checked again on each return. */
export function useReminder() {
	const { data: access, refetch } = useQuery({
		queryKey: ['reminderAccess'],
		queryFn: getReminderAccess,
	});
	useEffect(() => onForeground(refetch), [refetch]);

	const setTime = reportingFailure(async (reminderTime) => {
		if (reminderTime) await requestReminderAccess();
		await refetch();
		await updateSettings({ reminderTime });
	}, FAILED);

	return { time: useSettings().data.reminderTime, access, setTime };
}
