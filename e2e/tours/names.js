import { loggedDays } from '../diaries.js';
import { entry, TODAY } from '../samples.js';

export default {
	async names({ app, see }) {
		const entries = [
			...loggedDays(10),
			entry(`${TODAY}T11:00`, 'symptom', 'Head ache'),
			entry(`${TODAY}T11:10`, 'symptom', 'headache'),
		];
		await app.open({ path: '/settings/names', diary: { entries } });
		await see('names', 'Also written');
		await app.tap('Head ache, 1 entry');
		await app.tap('Headache');
		await see('merge', 'Save merges');
		await app.save();
		await app.field('Search names').fill('zebra');
		await see('no such name', 'No names match');
		await app.goToTab('Today');
		await app.tap(app.row('Coffee'));
		await app.fill({ Name: 'Espresso' });
		await app.save();
		await see('offer to change all', 'Change all 10');
	},
};
