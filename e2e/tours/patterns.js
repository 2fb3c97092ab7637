import { garlicDiary } from '../../testing/patternDiary.js';

export default {
	async patterns({ app, see }) {
		await app.open({ path: '/insights', diary: garlicDiary() });
		await see('a finding', 'Bloating followed garlic');
		await app.tap(/^Bloating followed garlic/);
		await see('the entries behind a finding', 'latest first');
		await app.tap('Back');
		await app.tap('Check a suspect');
		await see('suspects on offer', 'Green tea');
		await app.field('Suspect').fill('garlic');
		await see('answers about a suspect', 'Garlic and headache');
		await app.tap('Back');
		await app.tap('When it happens');
		await see('small pictures', 'Day of the week');
	},

	async 'the first days of patterns'({ app, see }) {
		await app.open({ path: '/insights', diary: garlicDiary(8) });
		await see('progress', 'Too early to tell');
	},
};
