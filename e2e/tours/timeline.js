import { fullDiary } from '../diaries.js';

export default {
	async 'the Timeline'({ app, see }) {
		await app.open({ diary: fullDiary() });
		await app.goToTab('Timeline');
		await see('Timeline', 'Highest pain');
		await app.field('Search').fill('zebra');
		await see('no match', 'No entries match');
	},
};
