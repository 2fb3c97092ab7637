// What the phone's health store holds, behind both the HealthKit and the Health Connect fake.
const fresh = () => ({
	// Each is {at, steps, source}, where `at` is an instant.
	records: [],
	// 'ready', 'needs-install' or 'unavailable'.
	presence: 'ready',
	isAllowed: false,
	willAllow: true,
	isFailing: false,
	// The permissions that each prompt asked for.
	prompts: [],
	settingsOpened: 0,
});

// Kept on the global object so that it outlives `jest.resetModules()`.
export const healthStore = (globalThis.fakeHealthStore ??= fresh());

export const resetHealthStore = () => Object.assign(healthStore, fresh());

export const recordsBetween = (start, end) =>
	healthStore.records.filter(({ at }) => at >= start && at < end);

/** Both stores count only one source for a moment that several recorded. */
export const aggregate = (records) =>
	records
		.filter((record) => record === records.find(({ at }) => at === record.at))
		.reduce((total, { steps }) => total + steps, 0);
