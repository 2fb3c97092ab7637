import { test as base, expect } from '@playwright/test';
import { createApp } from '../server/app.js';
import { listen } from '../server/listen.js';
import { seedStore } from '../testing/browserStore.js';

const BUILDS = { ordinary: 'dist', withHealthStore: '.build/with-health-store' };
const DEFAULT_NOW = '2027-01-06T12:00';

/** The app as a person handles it. Taps are counted, so that tests can hold the tap budgets. */
function diaryOn(page) {
	const button = (name) => page.getByRole('button', { name, exact: true });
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
