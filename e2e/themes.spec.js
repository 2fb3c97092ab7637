import { expect, test } from './fixtures.js';

const LOOKS = { dark: 'rgb(255, 255, 255)', light: 'rgb(28, 28, 30)' };

test('the app is dark until Appearance says otherwise, and remembers it', async ({ app, page }) => {
	async function expectScheme(scheme) {
		await expect(app.text('Appearance')).toHaveCSS('color', LOOKS[scheme]);
		await expect(page.locator('html')).toHaveCSS('color-scheme', scheme);
	}
	await page.emulateMedia({ colorScheme: 'light' });
	await app.open({ path: '/settings' });
	await expectScheme('dark');

	await app.tap('Follow the phone');
	await expectScheme('light');
	await page.emulateMedia({ colorScheme: 'dark' });
	await expectScheme('dark');

	await app.tap('Light');
	await expectScheme('light');
	await page.reload();
	await expectScheme('light');
});
