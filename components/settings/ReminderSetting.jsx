import { setReminderTime, showReminderSettings } from '@/actions/reminder';
import { DateTimeInput } from '@/components/ui/DateTimeInput';
import { useUses24Hours } from '@/hooks/useClock';
import { useReminder } from '@/hooks/useReminder';
import { SwitchCard } from './SwitchCard';

const FIRST_TIME = '20:00';

function stateOf(time, access) {
	if (access === 'needs-phone') return { text: 'Reminders need the phone app.' };
	if (!time) return { text: 'One notification a day. It shows nothing about your health.' };
	if (access !== 'denied') return { text: 'Every day at' };
	return {
		text: 'Notifications are turned off for this app, so the reminder will not show.',
		wayOut: 'Open system settings',
	};
}

export function ReminderSetting() {
	const uses24Hours = useUses24Hours();
	const { time, access } = useReminder();
	return (
		<SwitchCard
			label="Daily reminder"
			value={time !== null}
			disabled={access === 'needs-phone'}
			state={stateOf(time, access)}
			onChange={(isOn) => setReminderTime(isOn ? FIRST_TIME : null)}
			onWayOut={() => showReminderSettings()}
		>
			{time && (
				<DateTimeInput
					mode="time"
					label="Reminder time"
					value={time}
					uses24Hours={uses24Hours}
					onChange={setReminderTime}
				/>
			)}
		</SwitchCard>
	);
}
