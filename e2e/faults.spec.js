import { expect, test } from './fixtures.js';
import { daysAgo, entry, TODAY, usualWeek } from './samples.js';
import { deleteAllData, restore } from './surroundings.js';

/** Runs in the page: makes one IndexedDB method throw for entries until `mendStore()`. */
function breakStore(method) {
	const original = IDBObjectStore.prototype[method];
	IDBObjectStore.prototype[method] = function (...values) {
		if (String(values.at(-1)).startsWith('entries:')) throw new DOMException('Storage failed');
		return original.apply(this, values);
	};
	window.mendStore = () => {
		IDBObjectStore.prototype[method] = original;
	};
}
const mendStore = (page) => page.evaluate(() => window.mendStore());

const toastToday = () => entry(`${TODAY}T09:00`, 'food', 'Toast');

async function openSecondTab(page, path) {
	const tab = await page.context().newPage();
	await tab.goto(path);
	return tab;
}

test('a failed write keeps the input, says so, and can be tried again', async ({ app, page }) => {
	await app.open({ path: '/entry?category=food' });
	await app.fill({ Name: 'Toast', Note: 'Burnt' });
	await page.evaluate(breakStore, 'put');
	await app.tap('Save');
	await expect(app.error()).toContainText("Couldn't save");
	await app.expectFields({ Name: 'Toast', Note: 'Burnt' });

	await mendStore(page);
	await app.save();
	expect(await app.stored()).toMatchObject([{ name: 'Toast', note: 'Burnt' }]);
});

test('a failed one-tap log says so and saves no part of its set', async ({ app, page }) => {
	await app.open({ diary: usualWeek() });
	const before = await app.stored();
	await page.evaluate(breakStore, 'put');
	await app.tap(/^Log again: .*Vitamin D/);
	await expect(app.text("Couldn't save")).toBeVisible();
	expect(await app.stored()).toEqual(before);
});

test('a move that fails half-way neither loses nor doubles the entry', async ({ app, page }) => {
	const toast = toastToday();
	await app.open({ diary: { entries: [toast] } });
	await app.tap(app.row('Toast'));
	await app.fill({ Date: daysAgo(3) });
	for (const failingHalf of ['put', 'delete']) {
		await page.evaluate(breakStore, failingHalf);
		await app.tap('Save');
		await expect(app.error()).toContainText("Couldn't save");
		expect(await app.stored()).toEqual([toast]);
		await mendStore(page);
	}
});

for (const [screen, path] of Object.entries({ Today: '/', Timeline: '/timeline' })) {
	test(`a failed read on ${screen} offers Retry and is not an empty diary`, async ({
		app,
		page,
	}) => {
		await page.addInitScript(breakStore, 'get');
		await app.open({ path, diary: { entries: [toastToday()] } });
		await expect(app.text("Couldn't read your diary")).toBeVisible();
		await expect(app.text(/Nothing logged|Your history will appear/)).toBeHidden();

		await mendStore(page);
		await app.tap('Retry');
		await app.expectRows(['09:00, Toast']);
	});
}

test('one Retry on Today also brings back the Log again chips', async ({ app, page }) => {
	await page.addInitScript(breakStore, 'get');
	await app.open({ diary: usualWeek() });
	await expect(app.button('Retry')).toBeVisible();
	await mendStore(page);
	await app.tap('Retry');
	await expect(app.button(/^Log again: Coffee/)).toBeVisible();
});

test('two tabs saving at once lose nothing, and each shows both', async ({ app, page }) => {
	const rounds = 4;
	await app.open({ path: '/entry?category=food' });
	const tabs = [page, await openSecondTab(page, '/entry?category=food')];
	const inBoth = (act) => Promise.all(tabs.map(act));
	const nameField = (tab) => tab.getByLabel('Name', { exact: true });
	for (let round = 0; round < rounds; round++) {
		await inBoth((tab, index) => nameField(tab).fill(`Dish ${index}.${round}`));
		await inBoth((tab) => tab.getByRole('button', { name: 'Save and add another' }).tap());
		await inBoth((tab) => expect(nameField(tab)).toHaveValue(''));
	}
	expect(new Set((await app.stored()).map(({ name }) => name)).size).toBe(rounds * 2);
	await app.tap('Close');
	await expect(app.rows()).toHaveCount(rounds * 2);
});

test('Undo never overwrites a later change from another tab', async ({ app, page }) => {
	await app.open({ diary: { entries: [toastToday()] } });
	const other = await openSecondTab(page, '/');
	await app.tap(app.row('Toast'));
	await app.fill({ Name: 'Bagel' });
	// Only this tab's timers are held, so its Undo stays on offer however long the other one takes.
	await page.evaluate(() => {
		const schedule = window.setTimeout;
		window.setTimeout = (run, delay, ...rest) => (delay > 2000 ? 0 : schedule(run, delay, ...rest));
	});
	await app.save();

	await other.getByRole('button', { name: /^09:00, Bagel/ }).tap();
	await other.getByLabel('Name', { exact: true }).fill('Muffin');
	await other.getByRole('button', { name: 'Save', exact: true }).tap();
	await app.expectRows(['09:00, Muffin']);
	await app.tap('Undo');
	await expect(app.text("Can't undo")).toBeVisible();
	expect(await app.stored()).toMatchObject([{ name: 'Muffin' }]);
});

async function restoreIn(tab, entries) {
	const backup = { app: 'symptom-trigger-log', version: 1, entries, dailySteps: [], analyses: [] };
	const tap = (name) => tab.getByRole('button', { name }).tap();
	await restore({ app: { tap }, page: tab }, JSON.stringify(backup));
}

test('Save never overwrites what a restore in another tab has changed', async ({ app, page }) => {
	const toast = toastToday();
	await app.open({ diary: { entries: [toast] } });
	await app.tap(app.row('Toast'));
	await app.fill({ Name: 'Bagel' });

	const other = await openSecondTab(page, '/settings');
	await restoreIn(other, [{ ...toast, name: 'Muffin', updatedAt: `${TODAY}T10:30:00.000Z` }]);
	await expect(other.getByText('1 updated')).toBeVisible();
	await app.tap('Save');
	await expect(app.error()).toContainText('changed somewhere else');
	expect(await app.stored()).toMatchObject([{ name: 'Muffin' }]);
});

test('deleting all data stops a restore in another tab', async ({ app, page }) => {
	await app.open();
	const other = await openSecondTab(page, '/settings');
	// The restore waits for its file until the test lets it go on.
	await other.evaluate(() => {
		const read = Blob.prototype.arrayBuffer;
		Blob.prototype.arrayBuffer = function () {
			return new Promise((resolve) => (window.goOn = () => resolve(read.call(this))));
		};
	});
	await restoreIn(other, [toastToday()]);
	await other.waitForFunction(() => 'goOn' in window);

	await deleteAllData(app);
	await other.evaluate(() => window.goOn());
	await expect(other.getByRole('alert')).toContainText('The restore stopped');
	expect(await app.stored()).toEqual([]);
});
