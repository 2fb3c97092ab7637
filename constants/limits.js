export const LIMITS = {
	nameLength: 80,
	amountLength: 40,
	bodyAreaLength: 40,
	noteLength: 1000,
	intensity: 10,
	durationMin: 1440,
	sleepQuality: 5,
	sleepHours: 24,
	futureHours: 1,
	steps: 200_000,
	backupMegabytes: 100,
};
