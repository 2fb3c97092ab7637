import { fullDiary } from '../diaries.js';
import { entry, YESTERDAY } from '../samples.js';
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

	async 'several symptoms and an episode'({ app, see }) {
		const migraine = (clock, values) =>
			entry(`${YESTERDAY}T${clock}`, 'symptom', 'Migraine', values);
		const entries = [
			migraine('08:00', { intensity: 8, durationMin: 600 }),
			migraine('18:00', { intensity: 4, durationMin: 900, note: 'Easing' }),
		];
		await app.open({ diary: { entries } });
		await app.tap(app.row('Migraine'));
		await see('episode', 'Rating from');
		await app.tap('Close');
		await app.tap('Add Symptom/Pain');
		await app.tap('Migraine');
		await app.tap('Headache');
		await app.rate(2);
		await see('two symptoms', 'Intensity of Headache');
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
