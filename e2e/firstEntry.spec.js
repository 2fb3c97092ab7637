import { readStore } from '../testing/browserStore.js';
import { expect, test } from './fixtures.js';
import { entry, TODAY, utc, YESTERDAY } from './samples.js';
import { header } from './timelineView.js';

test('a fresh install logs a pain that Today and the Timeline show', async ({ app, page }) => {
	await app.open({ diary: null });
	await app.tap('Skip');
	await expect(app.text('Nothing logged today')).toBeVisible();
	await app.tap('Add Symptom/Pain');
	await app.rate(6);
	await app.fill({ 'Duration in minutes': '30' });
	await app.save();
	await expect(app.text('Saved Pain')).toBeVisible();
	await app.expectRows(['12:00, Pain, 6/10, 30 min']);

	await page.reload();
	await app.expectRows(['12:00, Pain, 6/10, 30 min']);
	await app.goToTab('Timeline');
	await expect(header(page, 'Wed 6 Jan')).toContainText('Highest pain 6');
	expect(JSON.parse((await readStore(page)).meta).version).toBe(1);
});

test('a sleep across midnight shows on the wake day only', async ({ app, page }) => {
	await app.open({ now: `${TODAY}T08:00` });
	await app.tap('Add Sleep');
	await app.fill({ Bedtime: '23:00', 'Wake time': '06:30' });
	await app.tap('Quality 2, Poor');
	await app.save();

	await page.reload();
	await app.expectRows(['06:30, Sleep, 7.5 h']);
	await expect(app.sleepCard()).toContainText(/7\.5 h.*23:00 – 06:30.*Poor/);
	await app.tap('Previous day');
	await expect(app.sleepCard()).toContainText('No sleep logged');
	await app.expectRows([]);
	expect(await app.stored()).toMatchObject([
		{
			sleepStart: utc(`${YESTERDAY}T23:00`),
			sleepEnd: utc(`${TODAY}T06:30`),
			occurredAt: utc(`${TODAY}T06:30`),
			sleepQuality: 2,
		},
	]);
});

test('a sleep that ends before or as it starts is refused', async ({ app, page }) => {
	await app.open();
	await app.tap('Add Sleep');
	for (const bedtime of ['08:00', '07:00']) {
		await app.fill({ Bedtime: bedtime, 'Wake time': '07:00' });
		await app.tap('Save');
		await expect(app.error()).toHaveText('Wake time must be after bedtime');
		await expect(app.error()).toBeInViewport();
	}
	await page.goto('/');
	await expect(app.text('Nothing logged today')).toBeVisible();
	expect(await app.stored()).toEqual([]);
});

test('an entry is renamed from the Timeline', async ({ app, page }) => {
	const coffee = entry(`${YESTERDAY}T09:00`, 'food', 'Coffee');
	await app.open({ path: '/timeline', diary: { entries: [coffee] } });
	await app.tap(app.row('Coffee'));
	await app.fill({ Name: 'Espresso' });
	await app.save();
	await app.expectRows(['09:00, Espresso']);

	await page.reload();
	await app.expectRows(['09:00, Espresso']);
	expect(await app.stored()).toEqual([
		{ ...coffee, name: 'Espresso', updatedAt: expect.stringContaining(TODAY) },
	]);
});

test('deleting the only entry asks by name and leaves a working, empty diary', async ({
	app,
	page,
}) => {
	await app.open({ diary: { entries: [entry(`${TODAY}T09:00`, 'food', 'Toast')] } });
	await app.tap(app.row('Toast'));
	await app.tap('Delete');
	await expect(app.question()).toContainText('Delete Toast?');
	await app.answer('Cancel');
	expect(await app.stored()).toHaveLength(1);

	await app.deleteOpenEntry();
	await expect(app.text('Nothing logged today')).toBeVisible();
	await app.goToTab('Timeline');
	await expect(app.text('Your history will appear here.')).toBeVisible();
	await page.reload();
	await expect(app.text('Your history will appear here.')).toBeVisible();
	expect(await app.stored()).toEqual([]);
});
