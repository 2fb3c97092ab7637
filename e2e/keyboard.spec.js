import { readRows } from '../testing/browserStore.js';
import { fullDiary } from './diaries.js';
import { expect, test } from './surroundings.js';

const MOST_TABS = 60;

const holdsFocus = (target) => target.evaluate((node) => node.contains(document.activeElement));
const expectFocusIn = (target) => expect.poll(() => holdsFocus(target)).toBe(true);

/** Reaches a control with Tab alone, and presses `key` on it. */
async function tabAndPress(target, key = 'Enter') {
	const { keyboard } = target.page();
	for (let tabs = 0; tabs < MOST_TABS && !(await holdsFocus(target)); tabs++)
		await keyboard.press('Tab');
	await expect(target).toBeFocused();
	await keyboard.press(key);
}

async function expectTabToStayIn(frame, presses) {
	for (let tabs = 0; tabs < presses; tabs++) {
		await frame.page().keyboard.press('Tab');
		// Past the last control the focus may visit the browser's own bar, which reads as the body.
		const isBehind = await frame.evaluate(
			(node) => document.activeElement !== document.body && !node.contains(document.activeElement),
		);
		expect(isBehind).toBe(false);
	}
}

test('pain is logged from a fresh install by keyboard, and Undo waits', async ({ app, page }) => {
	await app.open({ diary: null });
	await tabAndPress(app.button('Skip'));
	await tabAndPress(app.button('Add Symptom/Pain'));
	const slider = page.getByRole('slider', { name: 'Intensity' });
	await tabAndPress(slider, 'End');
	await page.keyboard.press('ArrowLeft');
	await expect(slider).toHaveAttribute('aria-valuenow', '9');
	await tabAndPress(app.button('Save'));
	await expect(page.getByRole('status')).toContainText('Saved');
	expect(await readRows(page, 'entries')).toMatchObject([{ intensity: 9 }]);

	await page.clock.fastForward('00:20');
	await tabAndPress(app.button('Undo'));
	await expect(app.text('Nothing logged today')).toBeVisible();
});

for (const [path, opener] of [
	['/', 'Add Food'],
	['/', /Add steps manually/],
	['/settings', 'Delete all data'],
]) {
	test(`the sheet behind ${opener} takes the focus, keeps it and hands it back`, async ({
		app,
		page,
	}) => {
		const sheet = app.editor();
		await app.open({ path });
		await page.waitForLoadState('networkidle');
		await tabAndPress(app.button(opener));
		await expectFocusIn(sheet);
		await expectTabToStayIn(sheet, 25);
		await tabAndPress(app.button('Close'), 'Escape');
		await expect(sheet).toBeHidden();
		await expect(app.button(opener)).toBeFocused();
	});
}

test('a dialog over a sheet takes the focus, and Escape closes only it', async ({ app, page }) => {
	const dialog = app.question();
	await app.open({ diary: fullDiary() });
	await tabAndPress(app.row('Coffee'));
	await tabAndPress(app.button('Delete'));
	await expectFocusIn(dialog);
	await expect(dialog).toHaveAccessibleName(/^Delete Coffee/);
	await expectTabToStayIn(dialog, 5);
	await page.keyboard.press('Escape');
	await expect(dialog).toBeHidden();
	await expect(app.button('Delete')).toBeFocused();
});

test('Escape in a changed sheet asks first', async ({ app, page }) => {
	await app.open({ path: '/entry?category=food' });
	await app.field('Name').fill('Toast');
	await page.keyboard.press('Escape');
	await tabAndPress(app.button('Keep editing'));
	await expect(app.field('Name')).toBeFocused();
	await expect(app.field('Name')).toHaveValue('Toast');
});

test('tabs, the tick and the consent question work by keyboard', async ({ app, page }) => {
	const tick = page.getByRole('checkbox', { name: 'Include notes' });
	await app.open({ diary: fullDiary() });
	await tabAndPress(page.getByRole('tab', { name: 'Insights' }));
	await tabAndPress(tick, 'Space');
	await expect(tick).toBeChecked();
	await tabAndPress(app.button('Analyse with AI'));
	await expectFocusIn(app.question());
	await tabAndPress(app.button('Cancel'));
	await expect(app.button('Analyse with AI')).toBeFocused();
});

test('the focus is not lost while an export runs', async ({ app }) => {
	await app.open({ path: '/settings/export', diary: fullDiary() });
	await tabAndPress(app.button('Export CSV'));
	await expect(app.text('Exported')).toBeVisible();
	await expect(app.button('Export CSV')).toBeFocused();
});

test('with reduced motion, nothing slides or fades', async ({ app, page }) => {
	await page.emulateMedia({ reducedMotion: 'reduce' });
	await app.open({ diary: fullDiary() });
	const motion = await page.evaluateHandle(() => {
		const started = [];
		for (const type of ['animationstart', 'transitionstart'])
			document.addEventListener(type, ({ target }) => started.push(target.outerHTML), true);
		return started;
	});
	await app.tap(app.rows().first());
	await app.tap('Delete');
	await app.answer('Delete');
	await app.goToTab('Settings');
	await app.tap('About');
	await expect(app.text('What stays')).toBeVisible();
	expect(await motion.jsonValue()).toEqual([]);
});
