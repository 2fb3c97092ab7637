import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { openDay } from '@/actions/navigation';
import { applyReminder, REMINDER_ACCESS_KEY } from '@/actions/reminder';
import { onForeground } from '@/device/foreground';
import { getReminderAccess, onReminderTap } from '@/device/reminder';
import { useSettings } from './data/useSettings';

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
		queryKey: REMINDER_ACCESS_KEY,
		queryFn: getReminderAccess,
	});
	useEffect(() => onForeground(refetch), [refetch]);

	return { time: useSettings().data.reminderTime, access };
}
