import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { openDay } from '@/actions/navigation';
import { applyReminder, REMINDER_ACCESS_KEY } from '@/actions/reminder';
import { canRestart } from '@/actions/restart';
import { onForeground } from '@/device/foreground';
import { getReminderAccess, onReminderTap } from '@/device/reminder';
import { useSettings } from './data/useSettings';

// Going to Today from a sheet would put a second set of tabs above it, so the sheet is closed first.
// One that holds unsaved input stays as it is.
function showToday() {
	if (!canRestart()) return;
	if (router.canDismiss()) router.dismissAll();
	openDay();
}

/** Keeps the phone's alarms equal to the setting, and opens Today when one is tapped. */
export function useReminderUpkeep() {
	const { reminderTime } = useSettings().data;
	useEffect(() => {
		applyReminder(reminderTime);
		return reminderTime ? onForeground(() => applyReminder(reminderTime)) : undefined;
	}, [reminderTime]);
	useEffect(() => onReminderTap(showToday), []);
}

/** `access` is 'granted', 'denied' or 'needs-phone', and is checked again on each return. */
export function useReminder() {
	const { data: access, refetch } = useQuery({
		queryKey: REMINDER_ACCESS_KEY,
		queryFn: getReminderAccess,
	});
	useEffect(() => onForeground(refetch), [refetch]);

	return { time: useSettings().data.reminderTime, access };
}
