import { fullDiary } from '../diaries.js';
import { daysAgo, entry, everyDay, TODAY, usualWeek } from '../samples.js';

export default {
	async Today({ app, see }) {
		await app.open({ diary: fullDiary({ wentToBedAt: '2027-01-06T10:30:00.000Z' }) });
		await see('Today', 'In bed since');
		await app.tap(app.sleepCard());
		await see('sleeps of the day', 'Add another sleep');
		await app.tap(/^Log again: Headache/);
		await see('intensity scale', 'how strong?');
		await app.tap('Intensity 4');
		await see('toast', 'Undo');
		await app.tap(/Jump to a date/);
		await see('calendar', 'January 2027');
	},

	async 'an attack and the past week'({ app, see }) {
		const entries = [
			entry(`${daysAgo(3)}T09:00`, 'symptom', 'Migraine', { intensity: 5, durationMin: 60 }),
			entry(`${TODAY}T02:00`, 'symptom', 'Migraine', { intensity: 8 }),
			entry(`${TODAY}T09:00`, 'symptom', 'Nausea', { intensity: 2 }),
		];
		await app.open({ diary: { entries } });
		await app.tap(/Migraine, 10 h so far/);
		await see('two ongoing symptoms', 'How strong is it now?');
		await app.tap('Ended earlier');
		await see('ended earlier', 'When did it end?');
		await app.tap('Previous day');
		await app.tap(/^Past week/);
		await see('past week', 'Sun 3 Jan');
	},

	async 'questions about a dose'({ app, page, see }) {
		const warfarin = everyDay(5, (day) =>
			entry(`${day}T12:00`, 'medication', 'Warfarin', { amount: `${day.at(-1) % 2 ? 5 : 7} mg` }),
		);
		await app.open({ diary: { entries: [...usualWeek().entries, ...warfarin] } });
		await app.tap(/^Log again: Warfarin/);
		await see('which dose', 'Another dose');
		await app.tap(/^Log again: Levothyroxine/);
		await see('every dose named', 'Undo');
		await page.clock.fastForward(1000);
		await app.tap(/^Log again: Levothyroxine/);
		await see('a second dose', 'Log another dose');
	},
};
