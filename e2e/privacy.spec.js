import { readFile } from 'node:fs/promises';
import { garlicDiary } from '../testing/patternDiary.js';
import { fullDiary, PRIVATE_NOTE } from './diaries.js';
import { chooseCsv, IMPORT_BUTTON } from './importing.js';
import {
	deleteAllData,
	download,
	expect,
	restore,
	returnToForeground,
	setOffline,
	test,
	typeSteps,
} from './surroundings.js';

const OWN_FILE =
	/^\/(_expo\/static\/[^?]+|assets\/[^?]+|favicon\.ico|manifest\.webmanifest|icon-\d+\.png|blank)?$/;

/** A growing list of every request that is not for one of the app's own files. */
function watchRequests(page, baseURL) {
	const sent = [];
	page.context().on('request', (request) => {
		const path = request.url().replace(baseURL, '');
		const isOwnFile = request.method() === 'GET' && OWN_FILE.test(path);
		if (!isOwnFile && !/^(blob|data):/.test(path)) sent.push(`${request.method()} ${path}`);
	});
	page.on('websocket', (socket) => sent.push(socket.url()));
	return sent;
}

test('no request leaves the app except a consented analysis', async ({
	app,
	page,
	context,
	baseURL,
}) => {
	const sent = watchRequests(page, baseURL);
	await app.open({ diary: fullDiary({ onboarded: false }) });
	await app.tap('Skip');
	await app.tap('Add Food');
	await app.field('Name').fill('Cheese');
	await app.field('Note').fill(PRIVATE_NOTE);
	await app.tap('Save');
	await app.tap(/^Log again: Coffee/);
	await app.tap('Undo');
	await typeSteps({ app, page }, '8000');
	await app.goToTab('Timeline');
	await app.field('Search').fill('Cheese');
	await expect(app.rows()).toHaveCount(1);
	await app.tap(app.rows());
	expect(page.url()).not.toContain('Cheese');
	await app.tap('Delete');
	await app.answer('Delete');
	await app.goToTab('Settings');
	await restore({ app, page }, (await download({ app, page }, 'Save backup')).text);
	await expect(app.text('already here')).toBeVisible();
	await app.tap('Export');
	await download({ app, page }, 'Export CSV');
	await app.tap('Back');
	await app.goToTab('Insights');
	await app.tap('Analyse with AI');
	await app.answer('Cancel');
	await page.clock.fastForward('10:00');
	expect(sent).toEqual([]);

	await app.tap('Analyse with AI');
	await app.tap('Agree and send');
	await expect(app.text('No language model was used')).toBeVisible();
	await setOffline(page, true);
	await setOffline(page, false);
	await returnToForeground(page);
	await page.clock.fastForward('10:00');
	await deleteAllData(app);
	expect(sent).toEqual(['POST /analyse']);
	expect(await context.cookies()).toEqual([]);
});

test('patterns, the report, an import and a rename send nothing, and no address holds a name', async ({
	app,
	page,
	baseURL,
}) => {
	const sent = watchRequests(page, baseURL);
	// A browser keeps addresses in its history, and sends one to the host on a reload.
	const addresses = [];
	page.on('framenavigated', (frame) => addresses.push(frame.url()));
	async function visit(opener, text, act) {
		await app.tap(opener);
		await act?.();
		await expect(app.text(text).first()).toBeVisible();
		await app.tap('Back');
	}

	await app.open({ diary: garlicDiary() });
	await page.evaluate(() => void (window.print = () => (window.hasPrinted = true)));
	await app.goToTab('Insights');
	await app.tap('Bloating');
	await visit(/^Bloating followed garlic/, 'latest first');
	await visit('Check a suspect', /^Linked$/, () => app.fill({ Suspect: 'garlic' }));
	await visit('When it happens', 'Day of the week');
	await visit(/^December 2026: /, 'Episodes that began');
	await visit('All medicines, before and after', 'Before and after any date');
	await visit('Report', 'Found by the app', async () => {
		await app.tap(/Print or save as PDF$/);
		await page.waitForFunction(() => window.hasPrinted);
	});

	await app.goToTab('Settings');
	await visit('Names', /^Renamed \d+ entries to Espresso/, async () => {
		await app.fill({ 'Search names': 'coffee' });
		await app.tap(/^Coffee, /);
		await app.fill({ Name: 'Espresso' });
		await app.save();
	});
	await chooseCsv({ app, page }, 'Date,Symptom,Severity\n2026-03-14,Nausea,4');
	await app.tap(IMPORT_BUTTON);
	await expect(app.text('1 added')).toBeVisible();
	await page.clock.fastForward('10:00');

	expect(sent).toEqual([]);
	expect(addresses).toContainEqual(expect.stringContaining('/rename'));
	expect(addresses.join()).not.toMatch(/bloating|garlic|vitamin|coffee|espresso|nausea/i);
});

test('the browser is asked to keep the diary', async ({ app, page }) => {
	await page.addInitScript(() => {
		navigator.storage.persist = async () => (globalThis.wasAskedToPersist = true);
	});
	await app.open({ diary: null });
	await app.tap('Skip');
	await expect.poll(() => page.evaluate(() => globalThis.wasAskedToPersist)).toBe(true);
});

test('About has the version, the disclaimer and the privacy note', async ({ app }) => {
	const { version } = JSON.parse(await readFile('package.json', 'utf8'));
	await app.open({ path: '/settings' });
	await app.tap('About');
	for (const text of [
		`Version ${version}`,
		'no diagnosis',
		'stored on this device',
		'go to the analysis server',
		/Only a backup .* survives a lost phone/,
	])
		await expect(app.text(text)).toBeVisible();
});
