import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { obtainChromium } from './scripts/chromium.js';

const MOST_WORKERS = 6;

export default defineConfig({
	testDir: 'e2e',
	fullyParallel: true,
	// A test waits for part of its time, so one more worker keeps every core busy.
	workers: Math.min(availableParallelism() + 1, MOST_WORKERS),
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
		// The full browser builds a window for each test, which costs nearly as much as the test.
		launchOptions: { executablePath: obtainChromium('chromium-headless-shell') },
	},
});
