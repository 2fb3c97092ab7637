import { readRows, readStore } from '../testing/browserStore.js';
import { DAMAGED_TEXT, damagedDay, fullDiary, NEWER_FORMAT } from './diaries.js';
import { entry, TODAY } from './samples.js';
import { breakRendering, download, expect, fillDisk, restore, test } from './surroundings.js';

async function saveToast(app) {
	await app.tap('Add Food');
	await app.field('Name').fill('Toast');
	await app.tap('Save');
}

test('a damaged day is reported, and logging on it destroys nothing', async ({ app, page }) => {
	const entries = [entry('2027-01-02T08:00', 'food', 'Porridge')];
	await app.open({ diary: { entries, raw: damagedDay(TODAY) } });
	await expect(app.text('could not be read')).toBeVisible();
	await expect(app.text('Nothing logged today')).toBeHidden();
	await saveToast(app);
	await expect(app.rows()).toHaveText([/Toast/]);
	expect(await readRows(page, 'entries')).toContainEqual({ unreadable: DAMAGED_TEXT });

	await app.goToTab('Timeline');
	await expect(app.text('could not be read').first()).toBeVisible();
	await expect(app.row('Porridge')).toBeVisible();
	await app.goToTab('Insights');
	await expect(app.text('could not be read')).toBeVisible();
});

test('a diary in a newer format is explained and left alone', async ({ app, page }) => {
	await app.open({ path: '/entry?category=food', diary: { ...fullDiary(), raw: NEWER_FORMAT } });
	await expect(app.error()).toContainText(/newer version.*Update the app/);
	await expect(app.button(/^(Save|Skip)$/)).toHaveCount(0);
	expect(await readStore(page)).toMatchObject(NEWER_FORMAT);
	expect(await readRows(page, 'entries')).toHaveLength(40);
});

test.describe('on a full disk', () => {
	test('a save says so and keeps the form', async ({ app, page }) => {
		await app.open();
		await fillDisk(page);
		await saveToast(app);
		await expect(app.error()).toContainText('free space');
		await expect(app.text(/^Saved/)).toBeHidden();
		await expect(app.field('Name')).toHaveValue('Toast');
	});

	test('a repeat and a restore say so, and a backup can still be saved', async ({ app, page }) => {
		await app.open({ diary: fullDiary() });
		const before = await readStore(page);
		await fillDisk(page);
		await app.tap(/^Log again: Coffee/);
		await expect(page.getByRole('status')).toContainText('free space');

		await app.goToTab('Settings');
		const backup = JSON.parse((await download({ app, page }, 'Save backup')).text);
		backup.entries.push(entry(`${TODAY}T09:00`, 'food', 'Toast'));
		await restore({ app, page }, JSON.stringify(backup));
		await expect(app.error()).toContainText('free space');
		expect(await readStore(page)).toEqual(before);
	});

	test('an export that was handed over is not reported as failed', async ({ app, page }) => {
		await app.open({ path: '/settings/export', diary: fullDiary() });
		await fillDisk(page);
		await download({ app, page }, 'Export CSV');
		await expect(app.error()).toContainText('Exported 42 rows');
	});
});

test('a screen that throws shows a way back', async ({ app, page }) => {
	await app.open({ diary: fullDiary() });
	await breakRendering({ app, page });
	await expect(app.text('Something went wrong')).toBeVisible();
	await app.tap('Back to Today');
	await expect(app.rows()).toHaveCount(4);
	await expect(page).toHaveURL('/');
});

test('an unknown route shows a way back', async ({ app, page }) => {
	await app.open();
	for (const path of ['/nowhere', '/settings/nowhere', '/_sitemap']) {
		await page.goto(path);
		await expect(app.text('There is no such page'), path).toBeVisible();
		await app.tap('Back to Today');
		await expect(app.text('Nothing logged today')).toBeVisible();
	}
});

test('odd links open something sensible and save nothing', async ({ app, page }) => {
	await app.open({ diary: fullDiary() });
	const before = await readStore(page);
	for (const [path, shown] of [
		['/entry?category=food&name=Pie&save=true', 'New Food'],
		['/entry?category=constructor&day=2027-02-30', 'New Symptom/Pain'],
		['/entry?category=sleep&day=0001-01-01', 'New Sleep'],
		['/entry?edit=nonsense', 'not in your diary'],
		['/entry?edit=,', 'not in your diary'],
		[`/entry?again=${TODAY}_gone&again=too`, 'not in your diary'],
		['/steps?day=soon', 'Daily steps'],
	]) {
		await page.goto(path);
		await expect(app.editor(), path).toContainText(shown);
		await app.tap('Close');
		await expect(app.rows()).toHaveCount(4);
	}
	await page.goto('/?day=someday');
	await expect(app.rows()).toHaveCount(4);
	expect(await readStore(page)).toEqual(before);
});

test('a link opened on a fresh install waits for onboarding', async ({ app, page }) => {
	await app.open({ path: '/entry?category=food', diary: null });
	await app.tap('Skip');
	await expect(page.getByRole('dialog', { name: 'New Food' })).toBeVisible();
});
