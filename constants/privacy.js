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
		text: 'Each time you ask for an AI analysis, after you have agreed once, up to 90 days of entries and step counts go to the analysis server. Notes go only if you tick “include notes”. The server stores none of it, but it may pass it to a language model, whose provider has its own terms. A CSV export or a backup is an unencrypted file that goes wherever you send it. Nothing else leaves.',
	},
	{
		title: 'If you lose your phone',
		text: 'The diary is left out of your phone’s cloud backups and transfers to a new phone. Only a backup that you save from Settings and keep somewhere else survives a lost phone or deleting the app.',
	},
];

export const MEDICAL_DISCLAIMER =
	'This app is a diary, not a medical device. It gives no diagnosis or treatment advice, and a pattern in your entries does not prove a cause. Talk to a health professional about your symptoms and before changing any treatment. In an emergency, call your local emergency number.';
