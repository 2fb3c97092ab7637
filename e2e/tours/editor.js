import { fullDiary } from '../diaries.js';
import { stepsCard } from '../surroundings.js';

export default {
	async 'new entries'({ app, see }) {
		await app.open({ diary: fullDiary() });
		for (const category of ['Symptom/Pain', 'Medication', 'Activity', 'Sleep', 'Note']) {
			await app.tap(`Add ${category}`);
			await see(`new ${category}`, 'Save');
			await app.tap('Close');
		}
		await app.tap('Add Food');
		await app.tap('Save');
		await see('editor error', /name/i, 'alert');
		await app.field('Name').fill('Eggs');
		await app.tap('Save and add another');
		await see('saved inside the editor', 'Undo');
		await app.field('Name').fill('Toast');
		await app.tap('Close');
		await see('discard question', 'Discard your changes?');
	},

	async 'edits and steps'({ app, page, see }) {
		await app.open({ diary: fullDiary() });
		await app.tap(app.row('Coffee'));
		await see('edit', 'Log again now');
		await app.tap('Delete');
		await see('delete question', /^Delete Coffee/);
		await app.answer('Cancel');
		await app.tap('Close');
		await app.tap(stepsCard(page));
		await app.field('Steps').fill('200001');
		await app.tap('Save');
		await see('steps error', /200,000/, 'alert');
	},
};
