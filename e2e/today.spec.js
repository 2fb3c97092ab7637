import { simulateDiary } from '../testing/diary.js';
import { expect, test } from './fixtures.js';
import { daysAgo, entry, TODAY, usualWeek, utc, YESTERDAY } from './samples.js';

const migraine = (time, values) => entry(time, 'symptom', 'Migraine', { intensity: 8, ...values });

async function openOnAttack(app, start = `${YESTERDAY}T20:00`) {
	const entries = [migraine(`${daysAgo(20)}T09:00`, { durationMin: 300 }), migraine(start)];
	await app.open({ now: `${TODAY}T10:00`, diary: { entries } });
	await expect(app.text(/^Migraine, \d+ h so far$/)).toBeVisible();
}

const expectLength = (app, length) => expect(app.row('Migraine')).toContainText(length);

test.describe('a symptom that is still going on', () => {
	test('ends in 1 tap, and comes back with Undo', async ({ app }) => {
		await openOnAttack(app);
		await expect(app.text('Nothing logged today')).toBeHidden();
		await app.tap('Ended');
		await expectLength(app, '14 h');
		await expect(app.button('Ended')).toBeHidden();
		expect(app.taps).toBe(1);
		await app.tap('Undo');
		await expect(app.text('Migraine, 14 h so far')).toBeVisible();
	});

	test('takes a new intensity in 2 taps, on its card or its chip, as one episode', async ({
		app,
		page,
	}) => {
		await openOnAttack(app);
		for (const [control, intensity] of [
			['New intensity', 5],
			[/^Log again: Migraine/, 3],
		]) {
			await app.tap(control);
			await app.tap(`Intensity ${intensity}`);
			await expect(app.field('Migraine, still going on')).toContainText(`${intensity}/10`);
			await page.clock.fastForward('04:00:00');
		}
		expect(app.taps).toBe(4);
		await app.tap('Ended');
		await expectLength(app, '22 h');
	});

	test('is left without a length when its chip starts a new one', async ({ app }) => {
		await openOnAttack(app);
		await app.tap(/^Log again: Migraine/);
		await app.tap("It's a new one");
		await app.tap('Intensity 4');
		await app.expectRows(['10:00, Migraine, 4/10']);
		expect((await app.stored()).map(({ durationMin }) => durationMin)).toEqual([300, null, null]);
	});

	test('can be ended on an earlier day, but not before it began', async ({ app }) => {
		await openOnAttack(app, `${daysAgo(3)}T20:00`);
		await app.tap('Ended earlier');
		await app.fill({ 'End date': daysAgo(3), 'End time': '10:00' });
		await expect(app.error()).toHaveText("The end can't be before the start");
		await app.fill({ 'End date': YESTERDAY });
		await app.tap('Save end');
		await app.tap('Previous day');
		await expectLength(app, '38 h');
	});

	test('can be dismissed, and lapses, with no length made up', async ({ app, page }) => {
		await openOnAttack(app);
		const before = await app.stored();
		await app.tap('Dismiss Migraine');
		await expect(app.button('Ended')).toBeHidden();
		await app.tap('Undo');
		await expect(app.button('Ended')).toBeVisible();
		await page.clock.fastForward('58:01:00');
		await expect(app.button('Ended')).toBeHidden();
		expect(await app.stored()).toEqual(before);
	});
});

test('a fine day is 1 tap, makes no chip, and gives way to a real symptom', async ({ app }) => {
	await app.open({ diary: usualWeek() });
	await app.doubleTap(app.button('No symptoms'));
	await app.expectRows(['12:00, No symptoms']);
	expect((await app.stored()).at(-1)).toMatchObject({ category: 'symptom', intensity: 0 });
	await expect(app.text('A fine day')).toBeVisible();
	await expect(app.button(/^(Log again: )?No symptoms/)).toBeHidden();
	await app.tap(/^Log again: Headache/);
	await app.tap('Intensity 6');
	await expect(app.button(/^Past week/)).toContainText('Headache');
});

test("the past week's unlogged days are filled with a tap each", async ({ app }) => {
	await app.open({ diary: { entries: [migraine(`${daysAgo(5)}T20:00`, { durationMin: 600 })] } });
	await app.tap(/^Past week, 5 days not logged/);
	const gaps = app.button(/^No symptoms on/);
	for (let left = 4; left >= 0; left--) {
		await app.tap(gaps.first());
		await expect(gaps).toHaveCount(left);
	}
	const marks = (await app.stored()).filter(({ name }) => name === 'No symptoms');
	expect(marks.map(({ occurredAt }) => occurredAt)).toEqual(
		[7, 6, 3, 2, 1].map((days) => utc(`${daysAgo(days)}T12:00`)),
	);
});

for (const [width, height, rows] of [
	[360, 640, 4],
	[390, 844, 7],
]) {
	test(`at ${width}x${height} a full day shows ${rows} rows, even during an attack`, async ({
		app,
		page,
	}) => {
		await page.setViewportSize({ width, height });
		const now = `${TODAY}T21:00`;
		const diary = simulateDiary({ count: 600, seed: 3, now: +new Date(now) });
		diary.entries.push(migraine(`${TODAY}T17:00`));
		await app.open({ now, diary });
		await expect(app.button('Ended')).toBeInViewport({ ratio: 1 });
		await expect(app.rows().nth(rows - 1)).toBeInViewport({ ratio: 1 });

		const chips = app.button(/^Log again: /);
		await expect(chips.first()).toBeVisible();
		const boxes = await chips.evaluateAll((all) =>
			all.map((chip) => chip.getBoundingClientRect().toJSON()),
		);
		expect(new Set(boxes.map(({ top }) => top)).size).toBe(2);
		// Only the next page is cut by the edge, and it shows enough to invite a swipe.
		const peeks = boxes.filter(({ left, right }) => left < width && right > width);
		expect(peeks.map(({ left }) => Math.round(width - left))).toEqual([26, 26]);

		await app.tap(app.button(/^Log again: Amitriptyline/));
		await expect(app.button('Undo')).toBeVisible();
		await expect(app.row('Amitriptyline')).toBeInViewport({ ratio: 1 });

		await app.tap('Add Drink');
		await app.fill({ Name: 'Cocoa', Time: '00:30' });
		await app.save();
		await expect(app.row('Cocoa')).toBeInViewport({ ratio: 1 });
	});
}
