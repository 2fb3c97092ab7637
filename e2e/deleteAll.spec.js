import { readdir, readFile } from 'node:fs/promises';
import { readRows, readStore, seedStore } from '../testing/browserStore.js';
import { damagedDay, fullDiary, PRIVATE_NOTE } from './diaries.js';
import { deleteAllData, expect, stepsCard, test } from './surroundings.js';

test('typing DELETE empties every list, and onboarding stays done', async ({ app, page }) => {
	const diary = fullDiary({
		stepImportEnabled: true,
		healthPermission: 'granted',
		aiConsentGiven: true,
		reminderTime: '20:00',
		lastExportAt: '2027-01-01T10:00:00.000Z',
		wentToBedAt: '2027-01-06T10:30:00.000Z',
	});
	await app.open({ diary: { ...diary, raw: { ...diary.raw, ...damagedDay('2026-06-01') } } });
	await app.goToTab('Timeline');
	await app.goToTab('Insights');
	await expect(app.button('Delete analysis')).toBeVisible();
	await app.goToTab('Today');
	await app.tap(/^Log again: Coffee/);
	await expect(app.button('Undo')).toBeVisible();

	await deleteAllData(app);
	await expect(app.button('Undo')).toBeHidden();
	await app.goToTab('Timeline');
	await expect(app.text('Your history will appear here.')).toBeVisible();
	await app.goToTab('Insights');
	await expect(app.text('Nothing to chart')).toBeVisible();
	await expect(app.button('Delete analysis')).toBeHidden();
	await app.goToTab('Today');
	await expect(app.text('Nothing logged today')).toBeVisible();
	await expect(stepsCard(page)).toContainText('Add steps manually');
	await expect(app.button(/^Log again/)).toHaveCount(0);
	await expect(app.text('In bed since')).toBeHidden();

	await page.reload();
	await expect(app.text('Nothing logged today')).toBeVisible();
	expect(Object.keys(await readStore(page))).toEqual(['meta', 'settings:device']);
	expect(await readRows(page, 'settings')).toMatchObject([
		{
			onboarded: true,
			stepImportEnabled: false,
			healthPermission: 'unknown',
			aiConsentGiven: false,
			reminderTime: null,
			lastExportAt: null,
		},
	]);
});

test('nothing is deleted without the word and the tap', async ({ app, page }) => {
	await app.open({ path: '/delete-all', diary: fullDiary() });
	const before = await readStore(page);
	for (const typed of ['', 'delete', 'DELET']) {
		await app.field('Type DELETE to confirm').fill(typed);
		await app.tap('Delete everything');
		await expect(app.error()).toContainText('Type DELETE');
	}
	await app.field('Type DELETE to confirm').fill('DELETE');
	await app.tap('Close');
	await expect(app.editor()).toBeHidden();
	expect(await readStore(page)).toEqual(before);
});

test('an analysis that is under way is dropped', async ({ app, page, standIn }) => {
	standIn.mode = 'hang';
	await app.open({ path: '/insights', diary: fullDiary({ aiConsentGiven: true }) });
	await app.tap('Analyse with AI');
	await expect.poll(() => standIn.requests).toHaveLength(1);
	const dropped = page.waitForEvent('requestfailed');
	await deleteAllData(app);
	await dropped;
	standIn.release();
	expect(await readRows(page, 'analyses')).toEqual([]);
});

test('what was typed in the Timeline goes too', async ({ app }) => {
	await app.open({ path: '/timeline' });
	await app.field('Search').fill('Levothyroxine');
	await deleteAllData(app);
	await app.goToTab('Timeline');
	await expect(app.field('Search')).toHaveValue('');
	await expect(app.text('Your history will appear here.')).toBeVisible();
});

test('it says so while another tab holds it up, and then finishes', async ({ app, page }) => {
	await app.open({ path: '/delete-all', diary: fullDiary() });
	await page.evaluate(() => {
		window.held = indexedDB.open('symptom-trigger-log');
	});
	await app.field('Type DELETE to confirm').fill('DELETE');
	await app.tap('Delete everything');
	await expect(app.error()).toContainText('Not deleted yet');

	await page.evaluate(() => window.held.result.close());
	await expect(app.text('All data deleted')).toBeVisible();
	expect(await app.stored()).toEqual([]);
});

// A browser uses its files, and counts their size, only with a profile on the disk.
const onDisk = test.extend({
	async profile({ playwright, launchOptions, baseURL }, provide, testInfo) {
		const folder = testInfo.outputPath('profile');
		/** Starts the browser, acts on a page, and closes it. */
		async function visit(act) {
			const options = { ...launchOptions, baseURL, serviceWorkers: 'block' };
			const context = await playwright.chromium.launchPersistentContext(folder, options);
			await act(await context.newPage());
			await context.close();
		}
		await visit((page) => seedStore(page, fullDiary()));
		await provide({ folder, visit });
	},
});

async function deleteAllOn(page) {
	await page.goto('/delete-all');
	await page.getByLabel('Type DELETE to confirm').fill('DELETE');
	await page.getByRole('button', { name: 'Delete everything' }).click();
	await expect(page.getByText('All data deleted')).toBeVisible();
	await expect(page.getByText('Nothing logged today')).toBeVisible();
}

async function filesWithDiaryText(folder) {
	const forms = ['utf8', 'utf16le'].map((encoding) => Buffer.from(PRIVATE_NOTE, encoding));
	const found = [];
	for (const name of await readdir(folder, { recursive: true })) {
		const bytes = await readFile(`${folder}/${name}`).catch(() => Buffer.alloc(0));
		if (forms.some((form) => bytes.includes(form))) found.push(name);
	}
	return found;
}

onDisk('it works when the browser has no storage left for the app', ({ profile, baseURL }) =>
	profile.visit(async (page) => {
		await page.goto('/favicon.ico');
		const browser = await page.context().newCDPSession(page);
		await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
		await page.goto('/entry?category=symptom');
		await page.getByRole('button', { name: 'Save', exact: true }).click();
		await expect(page.getByRole('alert')).toContainText('free space');

		await deleteAllOn(page);
		expect(await readRows(page, 'entries')).toEqual([]);
	}),
);

onDisk('no diary text is left in the browser’s files', async ({ profile }) => {
	expect(await filesWithDiaryText(profile.folder)).not.toEqual([]);
	await profile.visit(deleteAllOn);
	expect(await filesWithDiaryText(profile.folder)).toEqual([]);
});
