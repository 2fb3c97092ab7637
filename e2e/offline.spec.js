import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createApp } from '../server/app.js';
import { listen } from '../server/listen.js';
import { CANNED_OBSERVATIONS } from '../testing/fakes/analysisStandIn.js';
import { fullDiary } from './diaries.js';
import { test as base, expect } from './surroundings.js';

const SCRIPTS = '_expo/static/js/web';

const test = base.extend({
	/** A server of the test's own, on a copy of the build. */
	async site({ browserName }, provide, testInfo) {
		const webRoot = testInfo.outputPath(browserName);
		cpSync('dist', webRoot, { recursive: true });
		const { url, close } = await listen(createApp({ webRoot }));
		let closing;
		const stop = () => (closing ??= close());
		await provide({ url, webRoot, stop });
		await stop();
	},
	baseURL: ({ site }, provide) => provide(site.url),
});

test.use({ serviceWorkers: 'allow' });

const isKeptOffline = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** Replaces the build with one that has a marked page and a new hash for every script. */
function deploy(webRoot) {
	const scripts = readdirSync(join(webRoot, SCRIPTS)).filter((name) => name.endsWith('.js'));
	const hashes = new RegExp(scripts.map((name) => name.slice(-35, -3)).join('|'), 'g');
	const renewed = (text) => text.replace(hashes, (hash) => [...hash].reverse().join(''));
	function rewrite(name, change = String) {
		const text = readFileSync(join(webRoot, name), 'utf8');
		rmSync(join(webRoot, name));
		writeFileSync(join(webRoot, renewed(name)), change(renewed(text)));
	}
	for (const name of scripts) rewrite(`${SCRIPTS}/${name}`);
	rewrite('index.html', (text) => text.replace('<html', '<html data-new'));
	rewrite('sw.js', (text) => text.replace(/(?<=index\.html",revision:")\w+/, 'new'));
	return scripts.map((name) => `/${SCRIPTS}/${name}`);
}

const newBuild = (page) => page.locator('html[data-new]');

const setHidden = (page, hidden) =>
	page.evaluate((value) => {
		Object.defineProperty(document, 'hidden', { value, configurable: true });
		document.dispatchEvent(new Event('visibilitychange'));
	}, hidden);

test('after one visit every route opens with the server gone, and logging works', async ({
	app,
	page,
	site,
}) => {
	await app.open({ diary: fullDiary() });
	await isKeptOffline(page);
	await site.stop();
	await page.context().setOffline(true);
	await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
	const missing = [];
	page.on('requestfailed', (request) => {
		if (!request.failure().errorText.includes('ABORTED')) missing.push(request.url());
	});

	for (const [path, text] of [
		['/timeline', 'Levothyroxine'],
		['/insights', 'Analyse with AI'],
		['/settings', 'Save backup'],
		['/settings/export', 'Export CSV'],
		['/nowhere', 'There is no such page'],
		['/entry?category=food', 'New Food'],
	]) {
		await page.goto(path);
		await expect(app.text(text).first()).toBeVisible();
	}
	await app.field('Name').fill('Toast');
	await app.save();
	await page.reload();
	await expect(app.row('Toast')).toBeVisible();
	expect(missing).toEqual([]);
});

test('it can be installed, already at onboarding', async ({ app, page }) => {
	await app.open({ diary: null });
	await isKeptOffline(page);
	const devtools = await page.context().newCDPSession(page);
	const { errors, data } = await devtools.send('Page.getAppManifest');
	expect(errors).toEqual([]);
	const { display, icons } = JSON.parse(data);
	expect([display, ...icons.map(({ sizes }) => sizes)]).toEqual([
		'standalone',
		'192x192',
		'512x512',
	]);
	for (const { src } of icons) await expect(await page.request.get(src)).toBeOK();
});

test('an analysis always goes to the network, and is never kept', async ({
	app,
	page,
	standIn,
}) => {
	const diary = { ...fullDiary({ aiConsentGiven: true }), raw: {} };
	await app.open({ path: '/insights', diary });
	await isKeptOffline(page);
	await app.tap('Analyse with AI');
	await expect(app.text(CANNED_OBSERVATIONS[0].title)).toBeVisible();
	standIn.mode = '500';
	await app.tap('Analyse with AI');
	await expect(app.button('Retry')).toBeVisible();
	expect(await page.evaluate(async () => Boolean(await caches.match('/analyse')))).toBe(false);
});

test('a new build waits for an open form, whose page keeps its own scripts', async ({
	app,
	page,
	site,
}) => {
	await app.open();
	await isKeptOffline(page);
	await app.tap('Add Food');
	await app.field('Name').fill('Toast');

	const oldScripts = deploy(site.webRoot);
	const oldWorker = await page.evaluateHandle(() => navigator.serviceWorker.controller);
	await setHidden(page, false);
	await page.waitForFunction((old) => {
		const { controller } = navigator.serviceWorker;
		return controller !== old && controller.state === 'activated';
	}, oldWorker);
	await setHidden(page, true);
	await setHidden(page, false);
	const statuses = await page.evaluate(
		(urls) => Promise.all(urls.map(async (url) => (await fetch(url, { cache: 'reload' })).status)),
		oldScripts,
	);
	expect(statuses).toEqual(oldScripts.map(() => 200));
	await app.save();
	await expect(newBuild(page)).toHaveCount(0);

	await setHidden(page, true);
	await expect(newBuild(page)).toHaveCount(1);
	await expect(app.row('Toast')).toBeVisible();
});

test('a launch after a new build moves to it by itself', async ({ app, page, site }) => {
	await app.open();
	await isKeptOffline(page);
	deploy(site.webRoot);
	await page.reload();
	await expect(newBuild(page)).toHaveCount(1);
	await expect(app.button('Add Food')).toBeVisible();
});
