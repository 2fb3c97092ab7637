export default {
	async 'a fresh install'({ app, see }) {
		await app.open({ diary: null });
		await see('onboarding', 'Not medical advice');
		await app.tap('Skip');
		await see('empty Today', 'Nothing logged today');
		await app.goToTab('Timeline');
		await see('empty Timeline', 'Your history will appear here.');
		await app.goToTab('Insights');
		await see('empty Insights', 'Nothing to chart');
	},
};
