import { expect, test } from './fixtures.js';
import { entry, everyDay, TODAY } from './samples.js';

const diary = () => ({
	entries: [
		...everyDay(158, (day) => entry(`${day}T10:00`, 'symptom', 'Head ache', { intensity: 4 })),
		entry(`${TODAY}T08:00`, 'symptom', 'Head ache', { intensity: 4 }),
		entry(`${TODAY}T09:00`, 'symptom', 'Migraine', { intensity: 7 }),
		entry(`${TODAY}T10:00`, 'drink', 'Coffee'),
	],
});

const countCalled = async (app, wanted) =>
	(await app.stored()).filter(({ name }) => name === wanted).length;

test('a corrected name can be changed everywhere in one tap, with Undo', async ({ app }) => {
	const entries = [...diary().entries, entry(`${TODAY}T11:00`, 'symptom', 'Migraine')];
	await app.open({ diary: { entries } });
	await app.tap(app.row('Head ache'));
	await app.fill({ Name: 'migraine' });
	await app.save();
	await app.tap('Change all 159');
	await expect(app.text('Renamed 158 entries to Migraine')).toBeVisible();
	expect(await countCalled(app, 'Migraine')).toBe(160);
	await app.tap('Undo');
	await expect.poll(() => countCalled(app, 'Head ache')).toBe(158);
});

test('Settings finds a name, and merges it with another', async ({ app, page }) => {
	await app.open({ path: '/settings', diary: diary() });
	await app.tap('Names');
	await app.field('Search names').fill('headache');
	await expect(app.button('Coffee, 1 entry')).toBeHidden();
	await app.tap('Head ache, 159 entries');
	await expect(page).not.toHaveURL(/head/i);

	await app.fill({ Name: 'No symptoms' });
	await app.tap('Save');
	await expect(app.error()).toContainText('fine day');
	await app.fill({ Name: 'migraine' });
	await expect(app.text('merges 159 entries with the 1 called Migraine')).toBeVisible();
	await app.save();
	await app.tap('Clear search');
	await expect(app.button('Migraine, 160 entries')).toBeVisible();
	await app.tap('Undo');
	await expect(app.button('Head ache, 159 entries')).toBeVisible();
});
