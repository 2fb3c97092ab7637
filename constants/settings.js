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
};
