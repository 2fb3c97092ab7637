/** For onboarding, where the whole note would not be read. */
export const PRIVACY_SUMMARY =
	'Your diary stays on this device. There is no account and no tracking. Entries leave only when you export them, save a backup or ask for an AI analysis. Only a backup that you save survives a lost phone.';

/** Shown in About, and by Android behind the privacy link of its step permission screen. */
export const PRIVACY_NOTE = [
	{
		title: 'What stays',
		text: 'Your entries, steps, analyses and settings are stored on this device. There is no account, advertising or tracking, and the developer collects none of it.',
	},
	{
		title: 'Steps',
		text: 'If you allow it, the app reads your daily step counts from Apple Health or Health Connect and keeps them in your diary. It reads nothing else there and writes nothing.',
	},
	{
		title: 'What leaves, and when',
		text: 'Patterns on Insights are worked out on this device. Each time you ask for an AI analysis, up to 90 days of entries and step counts go to the analysis server. That needs your consent, which you can withdraw in Settings. Notes go only if you tick “include notes”. The server stores none of it, but it may pass part of it to a language model, whose provider has its own terms. An export, a report or a backup is an unencrypted file that goes wherever you send or save it. Nothing else from your diary leaves.',
	},
	{
		title: 'If you lose your phone',
		text: 'The phone app keeps two copies of the diary, so that one can mend the other after a power cut. Both are left out of your phone’s cloud backups and transfers to a new phone. Only a backup file that you keep somewhere else survives a lost phone, deleting the app or clearing a browser’s data.',
	},
	{
		title: 'Deleting',
		text: 'The text of a deleted entry can linger for a while in the app’s own storage. “Delete all data” erases that storage, both copies included. Files that you have saved or shared, and daily backups, stay where they are.',
	},
];

export const MEDICAL_DISCLAIMER =
	'This app is a diary, not a medical device. It gives no diagnosis or treatment advice, and a pattern in your entries does not prove a cause. Talk to a health professional about your symptoms and before changing any treatment. In an emergency, call your local emergency number.';
