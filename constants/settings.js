export const DEFAULT_SETTINGS = {
	onboarded: false,
	stepImportEnabled: false,
	healthPermission: 'unknown',
	aiConsentGiven: false,
	reminderTime: null,
	lastExportAt: null,
	// The moment of "Going to bed", until that sleep is saved or cancelled.
	wentToBedAt: null,
	// 'dark', 'light' or 'system'. Light hurts many people with migraine.
	theme: 'dark',
	// 'daily' or 'asNeeded' by a medicine's name key, where the user has said which it is.
	medicineKinds: {},
	// The ids of open episodes that Today no longer asks about.
	dismissedEpisodes: [],
	// `{ zone, since }`: the time zone of the last repeated dose, and when it replaced another, or null.
	doseZone: null,
	// The day, such as the start of a diet, around which Insights compares symptoms.
	comparedDay: null,
	lastBackupAt: null,
	// When Today's offer of a backup was last put off.
	backupPutOffAt: null,
	// `{ folder: { uri, name }, files: [{ uri, day }], failedOn }` while daily backups are on.
	dailyBackup: null,
	// What was last recovered from the phone's second copy, until the user has read it.
	recoveryNote: null,
};
