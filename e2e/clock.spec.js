import { expect, test } from './fixtures.js';
import { entry, TODAY, YESTERDAY } from './samples.js';
import { expectList } from './timelineView.js';

const NIGHT = '07:10:00';

const setVisibility = (page, state) =>
	page.evaluate((value) => {
		Object.defineProperty(document, 'visibilityState', { value, configurable: true });
		document.dispatchEvent(new Event('visibilitychange'));
	}, state);

/** No timer runs in the background, so only coming back can tell the app what changed. */
async function whileInBackground(page, change) {
	await setVisibility(page, 'hidden');
	await change();
	await setVisibility(page, 'visible');
}

test.describe('left open from 23:50 to 07:00', () => {
	test.beforeEach(async ({ app }) => {
		const entries = [entry(`${YESTERDAY}T20:00`, 'food', 'Pasta')];
		await app.open({ now: `${YESTERDAY}T23:50`, diary: { entries } });
		await app.expectRows(['20:00, Pasta']);
	});

	for (const [place, passTheNight] of Object.entries({
		foreground: (page) => page.clock.fastForward(NIGHT),
		background: (page) =>
			whileInBackground(page, () => page.clock.setSystemTime(new Date(`${TODAY}T07:00`))),
	})) {
		test(`Today shows the new day after a night in the ${place}`, async ({ app, page }) => {
			await passTheNight(page);
			await expect(app.button(/^Today, Wed 6 Jan/)).toBeVisible();
			await expect(app.text('Nothing logged today')).toBeVisible();
			await app.tap('Add Food');
			await app.expectFields({ Date: TODAY, Time: '07:00' });
		});
	}

	test('a day that the user moved to stays on screen', async ({ app, page }) => {
		await app.tap('Previous day');
		await expect(app.button(/^Yesterday, Mon 4 Jan/)).toBeVisible();
		await page.clock.fastForward(NIGHT);
		await expect(app.button(/^Mon 4 Jan/)).toBeVisible();
	});

	test('stepping back to today follows the clock again', async ({ app, page }) => {
		await app.tap('Previous day');
		await app.tap('Next day');
		await app.expectRows(['20:00, Pasta']);
		await page.clock.fastForward(NIGHT);
		await expect(app.button(/^Today, Wed 6 Jan/)).toBeVisible();
	});
});

for (const [timezoneId, occurredAt] of Object.entries({
	'America/Los_Angeles': '2027-01-14T17:00:00.000Z',
	'Pacific/Auckland': '2027-01-13T20:00:00.000Z',
})) {
	test.describe(timezoneId, () => {
		test.use({ timezoneId });

		test('a picked date is a local date, in the editor and the calendar', async ({ app }) => {
			await app.open({ now: '2027-01-20T12:00' });
			await app.tap('Add Food');
			await app.fill({ Date: '2027-01-14', Time: '09:00', Name: 'Toast' });
			await app.save();
			expect(await app.stored()).toMatchObject([{ occurredAt }]);
			await app.tap(/Jump to a date/);
			await app.tap(/^Thursday 14 January 2027, logged/);
			await expect(app.button(/^Thu 14 Jan/)).toBeVisible();
			await app.expectRows(['09:00, Toast']);
		});
	});
}

test.describe('a change of zone while the app is open', () => {
	// Chromium takes a zone from one session only, so these tests set it themselves.
	test.use({ timezoneId: '' });

	async function zoneSetter(page) {
		const session = await page.context().newCDPSession(page);
		return (timezoneId) => session.send('Emulation.setTimezoneOverride', { timezoneId });
	}

	test('the days regroup, and nothing is lost or doubled', async ({ app, page }) => {
		const setZone = await zoneSetter(page);
		await setZone('Europe/Berlin');
		const entries = [
			entry('2027-01-04T22:30Z', 'food', 'Supper'),
			entry('2027-01-05T07:00Z', 'food', 'Toast'),
			entry('2027-01-05T19:00Z', 'food', 'Pasta'),
		];
		await app.open({ path: '/timeline', now: '2027-01-06T18:00Z', diary: { entries } });
		await expectList(page, ['5 Jan', '08:00, Toast', '20:00, Pasta', '4 Jan', '23:30, Supper']);
		await app.tap(app.row('Toast'));
		await app.fill({ Name: 'Bagel' });
		await app.save();

		await whileInBackground(page, () => setZone('America/Los_Angeles'));
		await expectList(page, ['5 Jan', '11:00, Pasta', '4 Jan', '14:30, Supper', '23:00, Bagel']);
		await setZone('Pacific/Auckland');
		await page.clock.fastForward('01:00');
		await expectList(page, ['6 Jan', '08:00, Pasta', '5 Jan', '11:30, Supper', '20:00, Bagel']);
	});

	test('bed in New York and up in London is the time that passed', async ({ app, page }) => {
		const setZone = await zoneSetter(page);
		await setZone('America/New_York');
		await app.open({ now: '2026-06-10T22:00-04:00' });
		await app.tap(/Going to bed/);
		await expect(app.text('In bed since 22:00')).toBeVisible();
		await whileInBackground(page, async () => {
			await setZone('Europe/London');
			await page.clock.setSystemTime(new Date('2026-06-11T09:00+01:00'));
		});
		await app.tap("I'm up");
		await app.save();
		await app.expectRows(['09:00, Sleep, 6.0 h, 03:00 – 09:00']);
	});
});
