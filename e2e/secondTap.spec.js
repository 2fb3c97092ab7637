import { fullDiary } from './diaries.js';
import { entry, TODAY } from './samples.js';
import { expect, fillDisk, test } from './surroundings.js';

/** Runs in the page: the controls that a finger could press just now. */
const pressable = () =>
	[...document.querySelectorAll('button, a, input, [role=slider]')]
		.filter((control) => {
			const { x, y, width, height } = control.getBoundingClientRect();
			return control.contains(document.elementFromPoint(x + width / 2, y + height / 2));
		})
		.map((control) => control.ariaLabel ?? control.textContent);

/** Taps with the app's clock held, and expects that nothing at all takes a second tap. */
async function tapShielded({ app, page }, target) {
	const control = typeof target === 'string' ? app.button(target).last() : target;
	await control.tap({ trial: true });
	const { x, y, width, height } = await control.boundingBox();
	await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
	await page.touchscreen.tap(x + width / 2, y + height / 2);
	await expect(async () => {
		await page.clock.runFor(10);
		expect(await page.evaluate(pressable), String(target)).toEqual([]);
	}).toPass({ timeout: 15_000 });
	await page.clock.runFor(250);
	expect(await page.evaluate(pressable), String(target)).toEqual([]);
	await page.clock.resume();
}

// Each list opens and closes the sheets and dialogs that it passes, by every button that they have.
const PATHS = {
	'the editor and its questions': async (app, tap) => {
		await tap('Add Activity');
		await app.fill({ Name: 'Swim' });
		for (const name of ['Close', 'Keep editing', 'Close', 'Discard']) await tap(name);
		await tap(app.row('Coffee'));
		for (const name of ['Delete', 'Cancel', 'Delete', 'Delete']) await tap(name);
		await expect(app.row('Coffee')).toBeHidden();
	},
	'steps and the calendar': async (app, tap) => {
		await tap(app.button(/^\W*[\d,]+ steps/));
		await tap('Save');
		await tap(app.button(/Jump to a date/));
		await tap(app.button(/^Monday 4 January/));
	},
	'Settings and delete-all': async (app, tap) => {
		await app.goToTab('Settings');
		for (const name of ['Export', 'Back', 'Delete all data', 'Close']) await tap(name);
	},
	'consent and a past analysis': async (app, tap) => {
		await app.goToTab('Insights');
		for (const name of ['Analyse with AI', 'Cancel', 'Analyse with AI', 'Agree and send'])
			await tap(name);
		for (const name of ['Delete analysis', 'Delete']) await tap(name);
	},
};

for (const [title, path] of Object.entries(PATHS)) {
	test(`a second tap lands on nothing: ${title}`, async ({ app, page }) => {
		await app.open({ diary: fullDiary() });
		await path(app, (target) => tapShielded({ app, page }, target));
	});
}

test('Undo outlasts another open row, and stays on offer when it fails', async ({ app, page }) => {
	const entries = ['Toast', 'Soup'].map((name) => entry(`${TODAY}T08:00`, 'food', name));
	await app.open({ diary: { entries } });
	await app.tap(app.row('Toast'));
	await app.deleteOpenEntry();
	await app.tap(app.row('Soup'));
	await expect(app.field('Name')).toBeVisible();
	await page.clock.fastForward('00:30');
	await app.tap('Close');

	const put = await page.evaluateHandle(() => IDBObjectStore.prototype.put);
	await fillDisk(page);
	await app.tap('Undo');
	await expect(app.text('free space')).toBeVisible();
	await page.evaluate((working) => void (IDBObjectStore.prototype.put = working), put);
	await app.tap('Undo');
	await expect(app.row('Toast')).toBeVisible();
});
