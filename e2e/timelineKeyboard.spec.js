import { expect, test } from './fixtures.js';
import { entry, everyDay } from './samples.js';

test('Tab goes down the Timeline in order, also where its rows are reused', async ({
	app,
	page,
}) => {
	const entries = everyDay(30, (day) => entry(`${day}T09:00`, 'food', `Toast ${day}`));
	const names = entries.map(({ name }) => name);
	const [newest, ...older] = names.sort().reverse();
	await app.open({ path: '/timeline', diary: { entries } });
	const hasReadingOrder = await page.evaluate(() => CSS.supports('reading-order: 1'));
	test.skip(!hasReadingOrder, 'This browser is too old');

	await app.row(newest).focus();
	for (const name of older) {
		await app.row(name).waitFor();
		// The day's header comes first.
		await page.keyboard.press('Tab');
		await page.keyboard.press('Tab');
		await expect(app.row(name)).toBeFocused();
	}
});
