import { defineConfig } from '@playwright/test';
import { obtainChromium } from './scripts/chromium.js';

export default defineConfig({
	testDir: 'e2e',
	fullyParallel: true,
	forbidOnly: Boolean(process.env.CI),
	timeout: 90_000,
	expect: { timeout: 10_000 },
	reporter: 'dot',
	use: {
		viewport: { width: 390, height: 844 },
		hasTouch: true,
		locale: 'en-GB',
		timezoneId: 'Europe/Berlin',
		// Each test would download the whole app again. e2e/offline.spec.js turns them on.
		serviceWorkers: 'block',
		actionTimeout: 15_000,
		launchOptions: { executablePath: obtainChromium() },
	},
});
