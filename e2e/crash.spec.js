import { fullDiary } from './diaries.js';
import { breakRendering, download, expect, test } from './surroundings.js';

test('a crashed screen leaves the tabs and a backup in reach, and mends on return', async ({
	app,
	page,
}) => {
	const diary = fullDiary();
	await app.open({ diary });
	await breakRendering({ app, page });
	await expect(app.text('Something went wrong')).toBeVisible();
	const { text } = await download({ app, page }, 'Save backup');
	expect(JSON.parse(text).entries).toHaveLength(diary.entries.length);

	await app.goToTab('Settings');
	await expect(app.button('Restore backup')).toBeVisible();
	await page.evaluate(() => delete document.createElementNS);
	await app.goToTab('Insights');
	await expect(app.button('Analyse with AI')).toBeVisible();
});

test('a sheet that cannot be drawn leads to Settings', async ({ app, page }) => {
	await app.open();
	await expect(app.button('Add Food')).toBeVisible();
	await page.evaluate(() => {
		const create = document.createElement.bind(document);
		document.createElement = (tag) => create(tag === 'input' ? '<broken>' : tag);
	});
	await app.tap('Add Food');
	await app.tap('Open Settings');
	await expect(app.button('Restore backup')).toBeVisible();
	await expect(page.getByRole('tab', { name: 'Today', includeHidden: true })).toHaveCount(1);
});
