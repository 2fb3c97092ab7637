import { lastDays, loggedDays, manualSteps } from './diaries.js';
import { entry, sleep, TODAY } from './samples.js';
import { expect, setOffline, test } from './surroundings.js';

const openInsights = (app, diary) => app.open({ path: '/insights', diary });
const chart = (page) => page.getByRole('img', { name: /^Highest pain and sleep/ });
const readout = (page) => page.locator('[aria-live]').filter({ hasText: /\d (Jan|Dec)/ });
const pain = (time, intensity) => entry(time, 'symptom', 'Pain', { intensity });

test('each day reads out its highest pain, verdict and sleep, or a gap', async ({ app, page }) => {
	const entries = [
		pain('2027-01-01T09:00', null),
		entry('2027-01-02T09:00', 'food', 'Toast'),
		pain('2027-01-04T09:00', 3),
		pain('2027-01-05T09:00', 5),
		pain(`${TODAY}T09:00`, 7),
		pain(`${TODAY}T10:00`, 2),
		sleep('2027-01-05T23:00', `${TODAY}T06:30`),
	];
	await openInsights(app, { entries, dailySteps: [manualSteps('2026-12-31', 9000)] });
	await expect(chart(page)).toHaveAccessibleName(/7 days.*2 good days and 1 bad day.*7\.5 h/);
	await expect(readout(page)).toHaveText(/6 Jan.*Highest pain 7.*Bad day.*7\.5 h/);

	for (const values of [
		/5 Jan\W*Highest pain 5\W*$/,
		/4 Jan.*Highest pain 3.*Good day/,
		/3 Jan\W*No pain or sleep values/,
		/2 Jan.*Highest pain 0.*Good day/,
		/1 Jan\W*No pain or sleep values/,
		/31 Dec.*No pain or sleep values/,
	]) {
		await app.tap('Earlier day');
		await expect(readout(page)).toHaveText(values);
	}
	await expect(app.button('Earlier day')).toBeDisabled();
});

test('a tap on the chart shows that day', async ({ app, page }) => {
	await openInsights(app, { entries: loggedDays(7) });
	await app.tap(chart(page).getByText('2 Jan', { exact: true }), { force: true });
	await expect(readout(page)).toHaveText(/2 Jan.*Highest pain 6/);
});

test('date labels stay apart at 7, 30 and 90 days on a small phone', async ({ app, page }) => {
	await page.setViewportSize({ width: 320, height: 568 });
	await openInsights(app, { entries: loggedDays(90) });
	for (const range of ['7 days', '30 days', '90 days']) {
		await app.tap(range);
		await expect(chart(page)).toHaveAccessibleName(new RegExp(`last ${range}`));
		const labels = await chart(page)
			.getByText(/^\d+ [A-Z]/)
			.all();
		const boxes = await Promise.all(labels.map((label) => label.boundingBox()));
		const gaps = boxes.slice(1).map(({ x }, index) => x - boxes[index].x - boxes[index].width);
		expect(boxes.length, range).toBeGreaterThan(2);
		expect(Math.min(...gaps), range).toBeGreaterThan(0);
	}
});

test('analysis needs seven days with entries, and steps do not count', async ({ app }) => {
	const dailySteps = lastDays(10).map((day) => manualSteps(day, 5000));
	await openInsights(app, { entries: loggedDays(4), dailySteps });
	await expect(app.text(/7 days with entries.*You have 4/)).toBeVisible();
	await expect(app.button('Analyse with AI')).toBeDisabled();

	await openInsights(app, { entries: loggedDays(7) });
	await expect(app.button('Analyse with AI')).toBeEnabled();
});

test('offline, analysis is disabled and the rest works', async ({ app, page }) => {
	const laterScripts = ['/screens-', '/CalendarGrid-'].map((name) =>
		page.waitForEvent('requestfinished', (request) => request.url().includes(name)),
	);
	await app.open({ diary: { entries: loggedDays(10) } });
	await expect(app.rows()).toHaveCount(4);
	await page.evaluate(() => document.fonts.ready);
	await Promise.all(laterScripts);
	await setOffline(page, true);
	await app.tap(/^Log again: Coffee/);
	await expect(app.rows()).toHaveCount(5);
	await app.goToTab('Insights');
	await expect(chart(page)).toBeVisible();
	await expect(app.text('Needs an internet connection')).toBeVisible();
	await expect(app.button('Analyse with AI')).toBeDisabled();

	await setOffline(page, false);
	await expect(app.button('Analyse with AI')).toBeEnabled();
});

test('a symptom chip drives the answer, the months and the calendar, whose days open', async ({
	app,
	page,
}) => {
	const attack = (time, durationMin) =>
		entry(time, 'symptom', 'Migraine', { intensity: 8, durationMin });
	const entries = [
		attack('2026-12-31T20:00', 1440),
		attack('2027-01-01T20:00', 600),
		entry('2027-01-01T08:00', 'medication', 'Sumatriptan'),
		pain('2027-01-04T09:00', 2),
	];
	await openInsights(app, { entries });
	await expect(
		app.button(/^January 2027: 3 days logged, 3 symptom days, 1 episode, 1 day with/),
	).toBeVisible();

	await app.tap('Migraine');
	await expect(chart(page)).toHaveAccessibleName(/3 of 4 logged days/);
	await expect(
		app.button(/^January 2027: 3 days logged, 2 symptom days, 0 episodes.*partial/),
	).toBeVisible();
	await expect(
		app.button(/^December 2026: 1 day logged, 1 symptom day, 1 episode.*34 h/),
	).toBeVisible();
	await expect(app.button('Sunday 3 January 2027')).toBeVisible();
	await expect(app.button('Monday 4 January 2027, logged, no symptoms')).toBeVisible();
	await app.tap('Saturday 2 January 2027, logged, highest pain 8');
	await expect(page).toHaveURL(/\/\?day=2027-01-02$/);
});

test('a painkiller that passed for daily is corrected with a tap', async ({ app, page }) => {
	const entries = lastDays(6).map((day) => entry(`${day}T08:00`, 'medication', 'Ibuprofen'));
	const january = app.button(/^January 2027: /);
	await openInsights(app, { entries });
	await expect(january).toHaveAccessibleName(/ 0 days with as-needed/);
	await app.tap('All medicines, before and after');
	await app.tap('As needed');
	await expect(app.text('No outcome recorded after 6 doses')).toBeVisible();
	await page.goto('/insights');
	await expect(january).toHaveAccessibleName(/ 6 days with as-needed/);
});

test('All reaches the first month, and the range survives a save and midnight', async ({
	app,
	page,
}) => {
	const entries = [pain('2025-05-10T09:00', 5), ...loggedDays(3)];
	await app.open({ path: '/insights', now: `${TODAY}T23:50`, diary: { entries } });
	await app.tap('All');
	await app.tap('Earlier months');
	await expect(app.button(/^May 2025: 1 day logged/)).toBeVisible();

	await page.clock.fastForward('15:00');
	await app.goToTab('Today');
	await app.tap('Add Symptom/Pain');
	await app.rate(9);
	await app.save();
	await app.goToTab('Insights');
	await expect(app.button('All')).toHaveAttribute('aria-pressed', 'true');
	await expect(chart(page)).toHaveAccessibleName(/by month.*4 of 5 logged days.*worst pain was 9/);
});
