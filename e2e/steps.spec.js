import { readRows } from '../testing/browserStore.js';
import { importedSteps, manualSteps } from './diaries.js';
import { daysAgo, TODAY, YESTERDAY } from './samples.js';
import { expect, stepsCard, test, typeSteps } from './surroundings.js';

const withSteps = (...dailySteps) => ({ diary: { dailySteps } });

test('a typed count is shown with its source, and replaces the row of the day on screen', async ({
	app,
	page,
}) => {
	await app.open();
	await expect(stepsCard(page)).toContainText('Add steps manually');
	await typeSteps({ app, page }, '6500');
	await expect(stepsCard(page)).toContainText(/6,500 steps\s*Manual/);

	await typeSteps({ app, page }, '0');
	await expect(stepsCard(page)).toHaveText(/^\W*0 steps\s*Manual\W*$/);
	expect(await readRows(page, 'steps')).toEqual([manualSteps(TODAY, 0)]);

	await app.tap('Previous day');
	await expect(stepsCard(page)).toContainText('Add steps manually');
	await typeSteps({ app, page }, '200000');
	await expect(stepsCard(page)).toContainText('200,000 steps');
	expect(new Set(await readRows(page, 'steps'))).toEqual(
		new Set([manualSteps(TODAY, 0), manualSteps(YESTERDAY, 200_000)]),
	);
});

test('a bad count or a future date is an inline error and saves nothing', async ({ app, page }) => {
	await app.open({ path: '/steps' });
	for (const count of ['', '200001', '-5', '12.5', 'many']) {
		await app.field('Steps').fill(count);
		await app.tap('Save');
		await expect(app.error(), `"${count}"`).toContainText(/whole number|0 to 200,000/);
	}
	await app.field('Date').fill('2027-01-07');
	await app.field('Steps').fill('100');
	await app.tap('Save');
	await expect(app.error()).toContainText('future');
	expect(await readRows(page, 'steps')).toEqual([]);
});

test('a manual count is deleted only after confirming', async ({ app, page }) => {
	await app.open(withSteps(manualSteps(TODAY, 7000)));
	await app.tap(stepsCard(page));
	await app.tap('Delete');
	await app.answer('Cancel');
	expect(await readRows(page, 'steps')).toHaveLength(1);

	await app.tap('Delete');
	await app.answer('Delete');
	await expect(stepsCard(page)).toContainText('Add steps manually');
	expect(await readRows(page, 'steps')).toEqual([]);
});

test('an imported count becomes manual when retyped, and not when left alone', async ({
	app,
	page,
}) => {
	await app.open(withSteps(importedSteps(TODAY, 5000)));
	await app.tap(stepsCard(page));
	await app.expectFields({ Steps: '5000' });
	await app.save();
	expect(await readRows(page, 'steps')).toEqual([importedSteps(TODAY, 5000)]);

	await app.tap(stepsCard(page));
	await app.field('Steps').selectText();
	// The field selects its text again a moment after it is focused.
	await page.clock.runFor(50);
	await page.keyboard.type('5000');
	await app.save();
	expect(await readRows(page, 'steps')).toEqual([manualSteps(TODAY, 5000)]);
});

test('a count typed for another date replaces nothing unseen', async ({ app, page }) => {
	await app.open(withSteps(manualSteps(YESTERDAY, 12_000)));
	async function typeThenChangeDate() {
		await app.tap(stepsCard(page));
		await app.fill({ Steps: '3,000', Date: daysAgo(2) });
		await app.expectFields({ Steps: '3,000' });
		await app.fill({ Date: YESTERDAY });
		await app.expectFields({ Steps: '12000' });
		await expect(app.text('already has 12,000 steps')).toBeVisible();
	}
	await typeThenChangeDate();
	await app.save();
	expect(await readRows(page, 'steps')).toEqual([manualSteps(YESTERDAY, 12_000)]);

	await typeThenChangeDate();
	await app.tap('Use 3,000 instead');
	await app.save();
	expect(await readRows(page, 'steps')).toEqual([manualSteps(YESTERDAY, 3000)]);
});

test('the ordinary build says what needs the phone app and makes up no steps', async ({
	app,
	page,
	health,
}) => {
	await health.set({ counts: 5000 });
	await app.open({ diary: null });
	await expect(app.text('Step import needs the phone app')).toBeVisible();
	await expect(app.button('Allow steps')).toHaveCount(0);
	await app.tap('Skip');
	await expect(stepsCard(page)).toContainText('Add steps manually');

	await app.open({ path: '/settings', diary: { settings: { stepImportEnabled: true } } });
	await expect(app.text('Step import needs the phone app')).toBeVisible();
	await expect(app.text('Reminders need the phone app')).toBeVisible();
	for (const name of ['Import steps', 'Daily reminder'])
		await expect(page.getByRole('switch', { name })).toBeDisabled();
	expect(await health.calls()).toEqual({});
	expect(await readRows(page, 'steps')).toEqual([]);
});
