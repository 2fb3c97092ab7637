import axe from 'axe-core';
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

/** Runs in the page: what axe objects to, under all its rules or only those named. */
async function violations(runOnly) {
	const results = await globalThis.axe.run({ runOnly, resultTypes: ['violations'] });
	return results.violations.flatMap(({ id, nodes }) =>
		nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
	);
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
	// The browser shows a tapped control as pressed, so dimmed, for a moment after the finger lifts.
	// The containers of a control that went away stay active, but they are not dimmed.
	await page.waitForFunction(() => !document.querySelector('[class*="active:"]:active'));
	// Loading axe costs more than running it, so a page keeps its copy.
	if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(axe.source);
	expect.soft(await page.evaluate(violations), name).toEqual([]);
	await switchDevice(page, 'light');
	expect.soft(await page.evaluate(violations, ['color-contrast']), `${name}, light`).toEqual([]);
	await switchDevice(page, 'dark');
});
