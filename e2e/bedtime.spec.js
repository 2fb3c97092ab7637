import { expect, test } from './fixtures.js';
import { daysAgo, sleep, TODAY, utc, YESTERDAY } from './samples.js';

const inBedSince = (time) => ({ settings: { wentToBedAt: utc(time) } });

test('"Going to bed" survives a restart and fills in both ends', async ({ app, page }) => {
	await app.open({ now: `${YESTERDAY}T22:40` });
	await app.tap(/Going to bed/);
	await expect(app.text('In bed since 22:40')).toBeVisible();
	await page.clock.setSystemTime(new Date(`${TODAY}T06:10`));
	await page.reload();

	await app.tap("I'm up");
	await app.expectFields({ Bedtime: '22:40', 'Bedtime date': YESTERDAY, 'Wake time': '06:10' });
	await app.save();
	await app.expectRows(['06:10, Sleep, 7.5 h']);
	await expect(app.button(/Going to bed/)).toBeVisible();
	await app.tap('Undo');
	await expect(app.text(/In bed since .*22:40/)).toBeVisible();
});

test('closing the editor keeps the moment, and cancelling forgets it, with Undo', async ({
	app,
	page,
}) => {
	await app.open({ diary: inBedSince(`${YESTERDAY}T23:00`) });
	await app.tap("I'm up");
	await app.tap('Close');
	await app.tap('Cancel going to bed');
	await app.tap('Undo');
	await expect(app.text(/In bed since .*23:00/)).toBeVisible();
	await app.tap('Cancel going to bed');
	await expect(app.button(/Going to bed/)).toBeVisible();
	await page.reload();
	await expect(app.button(/Going to bed/)).toBeVisible();
	expect(await app.stored()).toEqual([]);
});

test('after more than 16 hours it asks for the wake time', async ({ app }) => {
	await app.open({ now: `${YESTERDAY}T21:30`, diary: inBedSince(`${daysAgo(2)}T23:00`) });
	await app.tap("I'm up");
	await expect(app.text('When did you wake up?')).toBeVisible();
	await app.tap('Save');
	await expect(app.error()).toContainText('wake time');
	await app.fill({ 'Wake time': '07:00' });
	await app.save();
	expect(await app.stored()).toMatchObject([
		{ sleepStart: utc(`${daysAgo(2)}T23:00`), sleepEnd: utc(`${YESTERDAY}T07:00`) },
	]);
});

test('a captured span over 16 hours can be corrected and saved', async ({ app }) => {
	await app.open({ diary: inBedSince(`${YESTERDAY}T18:00`) });
	await app.tap("I'm up");
	await app.fill({ 'Wake time': '11:30' });
	await app.save();
	await app.expectRows(['11:30, Sleep, 17.5 h']);
});

test('a sleep that came hours later still ends the time in bed', async ({ app }) => {
	await app.open({ now: `${TODAY}T08:00`, diary: inBedSince(`${YESTERDAY}T22:00`) });
	await app.tap("I'm up");
	await app.fill({ Bedtime: '04:15' });
	await app.save();
	await app.expectRows(['08:00, Sleep, 3.8 h']);
	await expect(app.button('Going to bed')).toBeVisible();
});

test('an edit that covers the moment forgets it, until undone', async ({ app }) => {
	const entries = [sleep(`${YESTERDAY}T22:00`, `${TODAY}T02:00`)];
	await app.open({ diary: { entries, ...inBedSince(`${TODAY}T02:30`) } });
	await app.tap(app.row('Sleep'));
	await app.fill({ 'Wake time': '07:00' });
	await app.save();
	await expect(app.button('Going to bed')).toBeVisible();
	await app.tap('Undo');
	await expect(app.text('In bed since 02:30')).toBeVisible();
});

test('a nap the next afternoon does not forget the night before', async ({ app }) => {
	await app.open({ now: `${TODAY}T15:00`, diary: inBedSince(`${YESTERDAY}T23:00`) });
	await app.tap('Add Sleep');
	await app.tap('Nap of 30 min');
	await app.save();
	await app.expectRows(['15:00, Sleep, 0.5 h']);
	await expect(app.text(/In bed since .*23:00/)).toBeVisible();
});
