// A page cannot wake itself once it is closed, so there is never a reminder to change or tap.
const nothingToDo = async () => {};

export const getReminderAccess = async () => 'needs-phone';
export const requestReminderAccess = () => getReminderAccess();
export const openReminderSettings = nothingToDo;
export const scheduleReminder = nothingToDo;
export const cancelReminder = nothingToDo;
export const listenInBackground = nothingToDo;
export const onReminderTap = () => () => {};
