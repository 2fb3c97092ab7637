import { test as base, expect } from '@playwright/test';
import { LIMITS } from '../constants/limits.js';
import { inTimeOrder } from '../lib/diary/entries.js';
import { createApp } from '../server/app.js';
import { listen } from '../server/listen.js';
import { readRows, seedStore } from '../testing/browserStore.js';

const BUILDS = { ordinary: 'dist', withHealthStore: '.build/with-health-store' };
const DEFAULT_NOW = '2027-01-06T12:00';
const DOUBLE_TAP_GAP_MS = 150;
// The clock can only be paused ahead of itself, however slow the machine.
const PAUSE_AHEAD_MS = 10_000;

/** The app as a person handles it. Taps are counted, so that tests can hold the tap budgets. */
function diaryOn(page) {
	const button = (name) => page.getByRole('button', { name, exact: true });
	// The address changes a moment after the sheet goes, and a reload before that would reopen it.
	async function editorHasClosed() {
		await expect(app.editor()).toBeHidden();
		await expect(page).not.toHaveURL(/\/(entry|steps)\b/);
	}
	const app = {
		taps: 0,
		button,
		field: (name) => page.getByLabel(name, { exact: true }).filter({ visible: true }),
		text: (text) => page.getByText(text).filter({ visible: true }),
		/** Entry rows, whose names start with their time. */
		rows: () => page.getByRole('button', { name: /^\d\d?:\d\d/ }),
		async tap(target, options) {
			app.taps++;
			await (typeof target === 'string' || target instanceof RegExp ? button(target) : target).tap(
				options,
			);
		},
		goToTab: (name) => app.tap(page.getByRole('tab', { name })),
		editor: () => page.getByRole('dialog'),
		question: () => page.getByRole('alertdialog'),
		error: () => page.getByRole('alert'),
		row: (text) => app.rows().filter({ hasText: text }),
		/** The sleep card, which is the only control that holds the week's picture. */
		sleepCard: () =>
			page.getByRole('button').filter({ has: page.getByRole('img', { name: 'Last seven days' }) }),
		stored: async () => (await readRows(page, 'entries')).sort(inTimeOrder),
		/** Waits for exactly these rows, each given as its name or the start of it. */
		expectRows: (starts) =>
			expect
				.poll(() => app.rows().evaluateAll((rows) => rows.map((row) => row.ariaLabel)))
				.toEqual(starts.map((start) => expect.stringMatching(`^${start.replace(/\W/g, '\\$&')}`))),
		async fill(values) {
			for (const [name, value] of Object.entries(values)) await app.field(name).fill(value);
		},
		async expectFields(values) {
			for (const [name, value] of Object.entries(values)) {
				await expect(app.field(name)).toHaveValue(value);
			}
		},
		/** Taps a value on the editor's intensity slider. */
		async rate(intensity, name = 'Intensity') {
			const slider = page.getByRole('slider', { name, exact: true });
			const { width, height } = await slider.boundingBox();
			const x = (width * (intensity + 0.5)) / (LIMITS.intensity + 1);
			await app.tap(slider, { position: { x, y: height / 2 } });
		},
		async save() {
			await app.tap('Save');
			await editorHasClosed();
		},
		answer: (name) => app.tap(app.question().getByRole('button', { name, exact: true })),
		async deleteOpenEntry() {
			await app.tap('Delete');
			await app.answer('Delete');
			await editorHasClosed();
		},
		/** Two taps on one spot. The app's clock is held, so they are close together on any machine. */
		async doubleTap(target) {
			await target.tap({ trial: true });
			const { x, y, width, height } = await target.boundingBox();
			const touch = () => page.touchscreen.tap(x + width / 2, y + height / 2);
			await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_AHEAD_MS);
			await touch();
			await page.clock.runFor(DOUBLE_TAP_GAP_MS);
			await touch();
			await page.clock.resume();
		},
		/** Opens `path` at a local time on an onboarded diary, or on a fresh install if `diary` is null. */
		async open({ path = '/', now = DEFAULT_NOW, diary = {} } = {}) {
			await page.clock.install({ time: new Date(now) });
			if (diary) await seedStore(page, diary);
			await page.goto(path);
		},
	};
	return app;
}

export const test = base.extend({
	build: ['ordinary', { option: true }],

	async baseURL({ build }, provide) {
		const server = await listen(createApp({ webRoot: BUILDS[build] }));
		await provide(server.url);
		await server.close();
	},

	async app({ page, timezoneId }, provide) {
		// Times written in a test mean the same as they do in its browser.
		process.env.TZ = timezoneId;
		const crashes = [];
		page.on('pageerror', (error) => crashes.push(error.message));
		await provide(diaryOn(page));
		expect(crashes).toEqual([]);
	},
});

export { expect };
