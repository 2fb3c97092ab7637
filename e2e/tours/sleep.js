import { manualSteps } from '../diaries.js';
import { daysAgo, sleep, TODAY, YESTERDAY } from '../samples.js';

export default {
	async 'a broken night'({ app, page, see }) {
		const entries = [
			sleep(`${daysAgo(3)}T23:00`, `${daysAgo(2)}T07:00`),
			sleep(`${YESTERDAY}T22:00`, `${YESTERDAY}T23:45`),
			sleep(`${TODAY}T00:30`, `${TODAY}T03:00`),
			sleep(`${TODAY}T04:00`, `${TODAY}T07:00`, { sleepQuality: 2 }),
		];
		await app.open({ diary: { entries, dailySteps: [manualSteps(YESTERDAY, 12_000)] } });
		await app.tap(app.sleepCard());
		await see('broken night', 'before midnight');
		await app.tap(/Add another sleep/);
		await app.fill({ Bedtime: '14:00', 'Wake time': '07:00' });
		await see('long sleep', 'Bedtime was the day before');
		await page.goto('/steps');
		await app.fill({ Steps: '3000', Date: YESTERDAY });
		await see('steps held back', 'already has');
	},
};
