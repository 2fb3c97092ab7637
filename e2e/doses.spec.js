import { expect, test } from './fixtures.js';
import { entry, everyDay, TODAY, usualWeek } from './samples.js';

const dose = (time, name, amount) => entry(time, 'medication', name, { amount });
const insulin = () =>
	everyDay(7, (day) => [
		dose(`${day}T19:00`, 'Insulin', '4 units'),
		dose(`${day}T22:00`, 'Insulin', '20 units'),
	]);

test("each tap logs its own slot's dose, and the toast names it", async ({ app, page }) => {
	await app.open({ now: `${TODAY}T19:00`, diary: { entries: insulin() } });
	await app.tap('Log again: Insulin 4 units. Not yet taken');
	await expect(app.text('Saved Insulin 4 units')).toBeVisible();
	await expect(app.button('Log again: Insulin 4 units. Taken 19:00')).toBeVisible();
	await page.clock.fastForward('03:00:00');
	await app.tap('Log again: Insulin 20 units. Not yet taken');
	await app.expectRows(['19:00, Insulin, 4 units', '22:00, Insulin, 20 units']);
});

test('a dose just logged asks before it is logged again, on a chip and in the editor', async ({
	app,
	page,
}) => {
	await app.open({ now: `${TODAY}T07:00`, diary: usualWeek() });
	await app.tap(/^Log again: Levothyroxine/);
	await page.clock.fastForward(700);
	await app.tap(/^Log again: Levothyroxine/);
	await expect(app.question()).toContainText('and Magnesium 200 mg: taken 07:00');
	await app.answer('Cancel');
	await expect(app.rows()).toHaveCount(3);

	await app.tap(app.row('Magnesium'));
	await app.tap('Log again now');
	await app.answer('Log another dose');
	await expect(app.row('Magnesium')).toHaveCount(2);
});

test('a dose that alternates is chosen, in 2 taps', async ({ app }) => {
	const entries = everyDay(5, (day) =>
		dose(`${day}T18:00`, 'Warfarin', day.at(-1) % 2 ? '5 mg' : '7.5 mg'),
	);
	await app.open({ now: `${TODAY}T18:00`, diary: { entries } });
	await app.tap(/^Log again: Warfarin 5 mg or 7.5 mg/);
	await expect(app.button(/^5 mg/)).toContainText('yesterday');
	await app.tap(/^7.5 mg/);
	await app.expectRows(['18:00, Warfarin, 7.5 mg']);
});

test('in a new time zone a dose that goes by the hour is asked for, the next day too', async ({
	app,
	page,
}) => {
	const settings = { doseZone: { zone: 'Asia/Dubai', since: null } };
	await app.open({ now: `${TODAY}T22:00`, diary: { entries: insulin(), settings } });
	await app.tap(/^Log again: Insulin 4 units or 20 units/);
	await app.tap(/^20 units/);
	await expect(app.text('Saved Insulin 20 units')).toBeVisible();
	await page.clock.fastForward('21:00:00');
	await expect(app.button(/^Log again: Insulin 4 units or 20 units/)).toBeVisible();
});
