import { getReminderAccess, requestReminderAccess } from '../reminder';

test('reminders need the phone app', async () => {
	expect(await getReminderAccess()).toBe('needs-phone');
	expect(await requestReminderAccess()).toBe('needs-phone');
});
