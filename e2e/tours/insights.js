import { analysis, fullDiary, storedAnalyses } from '../diaries.js';
import { setOffline } from '../surroundings.js';

export default {
	async Insights({ app, page, standIn, see }) {
		standIn.mode = 'hang';
		const failed = analysis({ status: 'failed', observations: [], errorMessage: 'No answer.' });
		const raw = storedAnalyses(analysis({ createdAt: '2027-01-05T10:00:00.000Z' }), failed);
		await app.open({ path: '/insights', diary: { ...fullDiary(), raw } });
		await app.tap('90 days');
		await see('chart and results', 'Sleep hours');
		await app.tap('Analyse with AI');
		await see('consent', 'Send your entries');
		await app.tap('Agree and send');
		await see('pending analysis', 'Analysing');
		await app.tap(app.button('Delete analysis').first());
		await see('delete analysis question', 'Delete this analysis?');
		await app.answer('Cancel');
		await setOffline(page, true);
		await see('offline', 'Needs an internet connection');
	},
};
