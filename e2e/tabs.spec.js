import { expect, test } from './fixtures.js';
import { entry } from './samples.js';
import { header } from './timelineView.js';

test('Space opens a tab, and Back returns to it from a day opened there', async ({ app, page }) => {
	const timeline = page.getByRole('tab', { name: 'Timeline' });
	await app.open({ diary: { entries: [entry('2026-12-28T09:00', 'food', 'Toast')] } });
	await timeline.press('Space');
	await app.tap(header(page, '28 Dec 2026'));
	await expect(page).toHaveURL('/?day=2026-12-28');

	await page.goBack();
	await expect(timeline).toHaveAttribute('aria-selected', 'true');
	await page.goBack();
	await expect(app.text('Nothing logged today')).toBeVisible();
});
