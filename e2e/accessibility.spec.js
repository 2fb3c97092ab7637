import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './surroundings.js';
import { testEveryScreen } from './tours.js';

// With the app following the device, one walk shows each screen in both themes.
test.use({ colorScheme: 'dark' });
test.beforeEach(({ app }) => {
	const { open } = app;
	app.open = ({ diary = {}, ...options } = {}) =>
		open({
			...options,
			diary: diary && { ...diary, settings: { ...diary.settings, theme: 'system' } },
		});
});

async function expectNoViolation(axe, name) {
	// The app has no frames, so axe needs no second page to gather its results in.
	const { violations } = await axe.setLegacyMode().analyze();
	const found = violations.flatMap(({ id, nodes }) =>
		nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
	);
	expect.soft(found, name).toEqual([]);
}

async function switchDevice(page, colorScheme) {
	await page.evaluate(() => {
		globalThis.hasSwitched = new Promise((resolve) => {
			globalThis.schemeQuery = matchMedia('(prefers-color-scheme: dark)');
			globalThis.schemeQuery.onchange = () => setTimeout(resolve);
		});
	});
	await page.emulateMedia({ colorScheme });
	await page.evaluate(() => globalThis.hasSwitched);
}

testEveryScreen('axe finds nothing', async (page, name) => {
	await expectNoViolation(new AxeBuilder({ page }), name);
	await switchDevice(page, 'light');
	await expectNoViolation(new AxeBuilder({ page }).withRules('color-contrast'), `${name}, light`);
	await switchDevice(page, 'dark');
});
