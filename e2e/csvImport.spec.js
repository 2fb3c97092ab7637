import { readRows } from '../testing/browserStore.js';
import { BEARABLE, DAY_SHEET, DAYLIO, EVENT_SHEET } from '../testing/csvFiles.js';
import { chooseCsv, IMPORT_BUTTON } from './importing.js';
import { deleteAllData, expect, fillDisk, test } from './surroundings.js';

const previewed = (page, name) => page.getByRole('group', { name });

test.beforeEach(({ app }) => app.open({ path: '/settings' }));

test('an export comes in with three taps, is not added twice, and can be undone later', async ({
	app,
	page,
}) => {
	await chooseCsv({ app, page }, BEARABLE);
	await expect(app.text('21 Sep 2026 – 22 Sep 2026')).toBeVisible();
	await expect(app.text('1, 2, 3 and 4 become 3, 5, 8 and 10 out of 10.')).toBeVisible();
	await expect(previewed(page, /^07:40, Bisoprolol, 2.5 mg/)).toBeVisible();
	expect(await app.stored()).toEqual([]);
	await app.tap('Import 8 items');
	await expect(app.text('8 added')).toBeVisible();
	expect(app.taps).toBe(3);

	await app.tap('See Timeline');
	await expect(app.row('Hip (left) ache')).toBeVisible();
	await app.goToTab('Settings');
	await chooseCsv({ app, page }, BEARABLE);
	await expect(app.text('8 already here')).toBeVisible();
	await expect(app.button(IMPORT_BUTTON)).toBeHidden();

	await app.tap('Back');
	await app.tap('Undo import');
	await expect(app.text('8 removed')).toBeVisible();
	expect([await app.stored(), await readRows(page, 'steps')]).toEqual([[], []]);
});

test('dates that read both ways are asked about before anything is offered', async ({
	app,
	page,
}) => {
	await chooseCsv({ app, page }, DAY_SHEET);
	await expect(app.text('Which date is 10/5/26?')).toBeVisible();
	await expect(app.button(IMPORT_BUTTON)).toBeHidden();
	await app.tap('Month first: 5 October 2026');
	await expect(app.text('5 Oct 2026 – 7 Oct 2026')).toBeVisible();
	await expect(app.text('Not imported: Air pressure.')).toBeVisible();
});

test('a bad row is listed with its line, and a long attack is previewed as one', async ({
	app,
	page,
}) => {
	await chooseCsv({ app, page }, EVENT_SHEET);
	await expect(previewed(page, /^22:00, Päänsärky, 9\/10, .*(27 h|1 day 3 h)/)).toBeVisible();
	await app.tap(IMPORT_BUTTON);
	await expect(app.text('5 added')).toBeVisible();
	await expect(app.text('Line 7: “15” is outside the severity scale')).toBeVisible();
});

test('each guess can be changed, and what is stored follows', async ({ app, page }) => {
	await chooseCsv({ app, page }, 'Date,Level,Juomat\n2026-03-14,2,"Kahvi, Vesi, Sauna"');
	await app.field('Symptom name').fill('Särky');
	await app.tap('0–5');
	await app.tap('Juomat: Not imported');
	await app.tap('Drink');
	await app.tap('Vesi: Drink');
	await app.tap('Leave out');
	await app.tap('Sauna: Drink');
	await app.tap('Activity');
	await app.tap('Import 3 entries');
	await expect(app.text('3 added')).toBeVisible();
	expect(await app.stored()).toMatchObject([
		{ category: 'symptom', name: 'Särky', intensity: 4 },
		{ category: 'drink', name: 'Kahvi' },
		{ category: 'activity', name: 'Sauna' },
	]);
});

test('a full disk is reported, and the import stays on offer', async ({ app, page }) => {
	await chooseCsv({ app, page }, DAYLIO);
	await fillDisk(page);
	await app.tap(IMPORT_BUTTON);
	await expect(app.error()).toContainText('free space');
	await expect(app.button(IMPORT_BUTTON)).toBeEnabled();
});

test('deleting all data forgets the file and its Undo', async ({ app, page }) => {
	await chooseCsv({ app, page }, DAYLIO);
	await app.tap(IMPORT_BUTTON);
	await app.tap('See Insights');
	await deleteAllData(app);
	await expect(app.button('Undo import')).toBeHidden();
});
