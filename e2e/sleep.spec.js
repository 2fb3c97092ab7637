import { expect, test } from './fixtures.js';
import { daysAgo, sleep, TODAY, utc, YESTERDAY } from './samples.js';
import { expectList, header } from './timelineView.js';

const NEW_SLEEP = '/entry?category=sleep';

async function editSleep(app, night, now) {
	await app.open({ path: '/timeline', now, diary: { entries: [night] } });
	await app.tap(app.row('Sleep'));
}

test('a night entered at 02:00 falls on yesterday, and the editor says so', async ({ app }) => {
	await app.open({ path: NEW_SLEEP, now: `${TODAY}T02:00` });
	await app.fill({ Bedtime: '23:00', 'Wake time': '06:30' });
	await app.expectFields({ 'Bedtime date': daysAgo(2), 'Wake date': YESTERDAY });
	await expect(app.editor()).toContainText(/7\.5 h\s*7 h 30 min/);
	await app.save();
	await expect(app.text(/Saved.*Yesterday/)).toBeVisible();
	expect(await app.stored()).toMatchObject([{ sleepEnd: utc(`${YESTERDAY}T06:30`) }]);
});

test('before the usual wake time, the wake time is now', async ({ app, page }) => {
	await app.open({ now: `${TODAY}T05:45` });
	for (const clock of ['05:45', '06:15']) {
		await page.clock.setSystemTime(new Date(`${TODAY}T${clock}`));
		await app.tap('Add Sleep');
		await app.expectFields({ Bedtime: '23:00', 'Wake time': clock, 'Wake date': TODAY });
		await app.tap('Close');
	}
});

test('a nudge carries the wake time back across midnight', async ({ app }) => {
	await editSleep(app, sleep(`${YESTERDAY}T22:00`, `${TODAY}T00:10`));
	await app.tap('Wake time 15 minutes earlier');
	await app.expectFields({ 'Wake time': '23:55', 'Wake date': YESTERDAY });
	await app.save();
	await app.expectRows(['23:55, Sleep, 1.9 h']);
});

test('a bedtime moved past midnight starts on the wake date', async ({ app }) => {
	await editSleep(app, sleep('2026-07-20T23:00', '2026-07-21T11:00'));
	await app.fill({ Bedtime: '05:00' });
	await app.expectFields({ 'Bedtime date': '2026-07-21' });
	await app.save();
	await app.expectRows(['11:00, Sleep, 6.0 h']);
});

test('a bedtime moved past the wake time leaves the stored sleep alone', async ({ app }) => {
	const night = sleep(`${YESTERDAY}T23:00`, `${TODAY}T06:30`);
	await editSleep(app, night);
	await app.fill({ Bedtime: '07:00' });
	await app.tap('Save');
	await expect(app.error()).toHaveText('Wake time must be after bedtime');
	expect(await app.stored()).toEqual([night]);
});

test('dates set by hand allow 24 hours of real time and no more', async ({ app }) => {
	await app.open({ path: NEW_SLEEP });
	await app.fill({ 'Bedtime date': '2026-10-24', 'Wake date': '2026-10-25' });
	await app.fill({ Bedtime: '07:00', 'Wake time': '07:00' });
	await expect(app.editor()).toContainText('25.0 h');
	await app.tap('Save');
	await expect(app.error()).toContainText('24 hours');
	await app.fill({ 'Wake time': '06:00' });
	await app.save();
	expect(await app.stored()).toMatchObject([
		{ sleepStart: '2026-10-24T05:00:00.000Z', sleepEnd: '2026-10-25T05:00:00.000Z' },
	]);
});

test('a new wake date moves the whole sleep, and both days are right', async ({ app, page }) => {
	const entries = [
		sleep(`${YESTERDAY}T23:00`, `${TODAY}T06:30`),
		sleep(`${TODAY}T10:00`, `${TODAY}T11:00`),
	];
	await app.open({ path: '/timeline', diary: { entries } });
	await expect(header(page, '6 Jan')).toContainText('8.5 h');
	await app.tap(app.row('7.5 h'));
	await app.fill({ 'Wake date': daysAgo(2) });
	await app.expectFields({ 'Bedtime date': daysAgo(3) });
	await app.save();
	await expectList(page, ['6 Jan', '11:00, Sleep, 1.0 h', '4 Jan', '06:30, Sleep, 7.5 h']);
	await expect(header(page, '6 Jan')).toContainText('1.0 h');
	await expect(header(page, '4 Jan')).toContainText('7.5 h');
});

test('the card adds an overlapping sleep, counts it once and reaches both', async ({ app }) => {
	await app.open({ diary: { entries: [sleep(`${YESTERDAY}T23:00`, `${TODAY}T06:00`)] } });
	await app.tap(app.sleepCard());
	await app.tap(/Add another sleep/);
	await expect(app.field('Bedtime')).not.toHaveValue('23:00');
	await app.fill({ Bedtime: '05:00', 'Wake time': '07:00' });
	await expect(app.text(/overlaps.*23:00 – 06:00/)).toBeVisible();
	await app.save();
	await expect(app.sleepCard()).toContainText(/8\.0 h.*2 sleeps/);
	await expect(app.sleepCard()).toHaveAccessibleName(/Tuesday not logged, Wednesday 8\.0 h/);
	await app.tap(/^07:00/);
	await app.expectFields({ Bedtime: '05:00' });
});

test('a wake time moved across midnight leaves the bedtime where it was', async ({ app }) => {
	const evening = sleep(`${YESTERDAY}T22:00`, `${YESTERDAY}T23:45`);
	await editSleep(app, evening);
	await app.fill({ 'Wake time': '00:15' });
	await app.save();
	expect(await app.stored()).toMatchObject([
		{ sleepStart: evening.sleepStart, sleepEnd: utc(`${TODAY}T00:15`) },
	]);
});

test('an editor left open past midnight takes the sleep that just ended', async ({ app, page }) => {
	await app.open({ path: NEW_SLEEP, now: `${YESTERDAY}T23:58` });
	await app.expectFields({ 'Wake date': YESTERDAY });
	await page.clock.fastForward('05:00');
	await app.fill({ Bedtime: '22:30', 'Wake time': '00:01' });
	await expect(app.button('Nap of 30 min')).toBeVisible();
	await app.save();
	expect(await app.stored()).toMatchObject([{ sleepEnd: utc(`${TODAY}T00:01`) }]);
});

test('a refused long sleep is one tap from being saved', async ({ app }) => {
	await app.open({ path: NEW_SLEEP });
	await app.fill({ Bedtime: '14:00', 'Wake time': '07:00' });
	await app.tap('Save');
	await expect(app.error()).toHaveText('Wake time must be after bedtime');
	await app.tap('Bedtime was the day before');
	await app.save();
	await app.expectRows(['07:00, Sleep, 17.0 h']);
});

test('the card shows a broken night whole, and opens without repeating its rows', async ({
	app,
}) => {
	const entries = [
		sleep(`${YESTERDAY}T22:00`, `${TODAY}T01:00`),
		sleep(`${TODAY}T02:00`, `${TODAY}T04:00`),
		sleep(`${TODAY}T04:30`, `${TODAY}T07:00`),
	];
	await app.open({ diary: { entries } });
	await expect(app.sleepCard()).toContainText(/7\.5 h.*22:00 – 07:00.*Broken/);
	await app.tap(app.sleepCard());
	await expect(app.text('Awake 01:00 – 02:00 and 04:00 – 04:30.')).toBeVisible();
	await expect(app.rows()).toHaveCount(3);
});

test('waking at exactly midnight belongs to the new day', async ({ app }) => {
	await app.open({ path: NEW_SLEEP });
	await app.fill({ Bedtime: '21:00', 'Wake time': '00:00' });
	await app.save();
	await app.expectRows(['00:00, Sleep, 3.0 h']);
});

test.describe('in New York', () => {
	test.use({ timezoneId: 'America/New_York' });

	test('the spring night is an hour short, and a skipped time moves forward', async ({ app }) => {
		await app.open({ path: NEW_SLEEP, now: '2026-03-08T08:00' });
		await app.fill({ Bedtime: '02:30' });
		await expect(app.text(/skipped 02:30.*03:30/)).toBeVisible();
		await app.fill({ Bedtime: '23:00', 'Wake time': '06:30' });
		await expect(app.text('The clocks went forward 1 h')).toBeVisible();
		await app.save();
		await app.expectRows(['06:30, Sleep, 6.5 h']);
	});

	test('the autumn night is an hour long', async ({ app }) => {
		await app.open({ path: NEW_SLEEP, now: '2026-11-01T08:00' });
		await app.fill({ Bedtime: '23:00', 'Wake time': '06:30' });
		await expect(app.text('The clocks went back 1 h')).toBeVisible();
		await app.save();
		await app.expectRows(['06:30, Sleep, 8.5 h']);
	});

	test('an untouched bedtime in the repeated hour keeps its instant', async ({ app }) => {
		const night = sleep('2026-11-01T01:30:20-05:00', '2026-11-01T08:00');
		await editSleep(app, night);
		await app.fill({ 'Wake time': '09:00' });
		await app.save();
		expect(await app.stored()).toMatchObject([
			{ sleepStart: night.sleepStart, sleepEnd: utc('2026-11-01T09:00') },
		]);
	});
});

test('a double tap does not clear the quality or close the card again', async ({ app }) => {
	await app.open({ path: '/entry?category=sleep' });
	await app.doubleTap(app.button('Quality 2, Poor'));
	await app.save();
	expect(await app.stored()).toMatchObject([{ sleepQuality: 2 }]);
	await app.doubleTap(app.sleepCard());
	await expect(app.button('Add another sleep')).toBeVisible();
});
