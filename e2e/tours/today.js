import { fullDiary } from '../diaries.js';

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
};
