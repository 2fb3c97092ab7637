// What lies around the app and a test can steer: the analysis server, the health store, files, the
// disk and the window.
import { readFile } from 'node:fs/promises';
import { startAnalysisStandIn } from '../testing/fakes/analysisStandIn.js';
import { expect, test as base } from './fixtures.js';

/**
 * Runs in the page: gives the health store a delay that only the test can end. The app's time limits
 * are put off too, so that a slow machine cannot turn a slow sync into an abandoned one.
 */
function holdHealthAnswers() {
	const ENDLESS = 123_456_789;
	const SHORTEST_TIME_LIMIT = 10_000;
	const held = [];
	globalThis.testHealthStore = { delayMs: ENDLESS };
	globalThis.releaseHealthAnswers = () => held.forEach((answer) => answer());
	// The test's clock has put its own timers in place by then, and the app has not yet synced.
	document.addEventListener(
		'readystatechange',
		() => {
			const startTimer = setTimeout;
			globalThis.setTimeout = (run, delay, ...rest) =>
				delay === ENDLESS
					? held.push(run)
					: startTimer(run, delay >= SHORTEST_TIME_LIMIT ? ENDLESS : delay, ...rest);
		},
		{ once: true },
	);
}

export const test = base.extend({
	/** Answers the app's analysis calls in place of the real server. */
	async standIn({ page }, provide) {
		const standIn = await startAnalysisStandIn();
		await page.route('**/analyse', (route) => route.continue({ url: `${standIn.url}/analyse` }));
		await provide(standIn);
		await standIn.close();
	},

	/** Steers the health store of the `withHealthStore` build. */
	async health({ page }, provide) {
		const apply = (values) => {
			Object.assign((globalThis.testHealthStore ??= {}), values);
		};
		const calls = () => page.evaluate(() => globalThis.testHealthStore?.calls ?? {});
		await provide({
			calls,
			/** Holds at once and after every relaunch. */
			async set(values) {
				await page.addInitScript(apply, values);
				await page.evaluate(apply, values);
			},
			holdAnswers: () => page.addInitScript(holdHealthAnswers),
			/** Resolves once the sync has gone on to its write, which a later read queues behind. */
			async releaseAnswers() {
				await page.evaluate(() => globalThis.releaseHealthAnswers());
				await expect.poll(calls).toHaveProperty('getHealthAccess');
			},
		});
	},
});

export { expect };

export const returnToForeground = (page) =>
	page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** NetInfo waits for this event, which the full browser sends and the headless shell does not. */
export async function setOffline(page, isOffline) {
	await page.context().setOffline(isOffline);
	await page.waitForFunction((expected) => navigator.onLine === expected, !isOffline);
	await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}

/** Makes every write fail as it does on a full disk. */
export const fillDisk = (page) =>
	page.evaluate(() => {
		IDBObjectStore.prototype.put = () => {
			throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
		};
	});

/** Taps a button and resolves to the `{ name, text }` of the file that it hands over. */
export async function download({ app, page }, button) {
	const [file] = await Promise.all([page.waitForEvent('download'), app.tap(button)]);
	return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
}

/** Taps "Restore backup" and picks a file: its text, its bytes or its `{ path }`. */
export async function restore({ app, page }, content) {
	const [chooser] = await Promise.all([
		page.waitForEvent('filechooser'),
		app.tap('Restore backup'),
	]);
	await chooser.setFiles(
		content.path ?? {
			name: 'backup.json',
			mimeType: 'application/json',
			buffer: Buffer.from(content),
		},
	);
}

export async function deleteAllData(app) {
	await app.goToTab('Settings');
	await app.tap('Delete all data');
	await app.field('Type DELETE to confirm').fill('DELETE');
	await app.tap('Delete everything');
	await expect(app.text('All data deleted')).toBeVisible();
}

export const stepsCard = (page) =>
	page.getByRole('button', { name: /^\W*([\d,]+ steps?|Add steps manually)/ });

/** Opens Insights while its chart cannot be drawn. The diary must have something to chart. */
export async function breakRendering({ app, page }) {
	await expect(app.button('Add Food')).toBeVisible();
	await page.evaluate(() => {
		document.createElementNS = () => {
			throw new Error('Drawing is broken');
		};
	});
	await app.goToTab('Insights');
}

export async function typeSteps({ app, page }, count) {
	await app.tap(stepsCard(page));
	await app.field('Steps').fill(count);
	await app.save();
}

export const importSwitch = (page) => page.getByRole('switch', { name: 'Import steps' });

export async function expectNoError({ app, page }) {
	await expect(app.error().or(app.question())).toHaveCount(0);
	await expect(page.getByRole('status')).toHaveText('');
}
