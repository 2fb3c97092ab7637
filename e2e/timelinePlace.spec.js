import { expect, test } from './fixtures.js';
import { daysAgo, entry, everyDay } from './samples.js';
import { atRest, header, scrollBy, scrollTo, textsOnScreen } from './timelineView.js';

const FAR_DAY = daysAgo(400);
const FAR_HEADER = 'Tue 2 Dec 2025';
const MOST_ELEMENTS = 1500;

const noteOn = (day) => 'With a little cheese. '.repeat(day.slice(-2) % 6).trim() || null;

// Every name holds its date, so that a row tells where the list is. Notes make the rows uneven, so
// that the list cannot guess their heights.
const longDiary = () => ({
	entries: everyDay(500, (day) => [
		entry(`${day}T08:00`, 'food', `Toast ${day}`),
		entry(`${day}T13:00`, 'drink', `Tea ${day}`),
		entry(`${day}T19:00`, 'food', `Pasta ${day}`, { note: noteOn(day) }),
	]),
});

const rowsIn = (lines) => lines.filter(({ text }) => /^\d/.test(text));
const above = (lines, name) =>
	lines.slice(
		0,
		lines.findIndex(({ text }) => text.includes(name)),
	);

const expectTop = (page, text) =>
	expect.poll(async () => (await textsOnScreen(page))[0]).toContain(text);

test.beforeEach(async ({ app, page }) => {
	await app.open({ path: '/timeline', diary: longDiary() });
	await app.tap('Jump to a date');
	await app.tap('2026');
	await app.tap('Previous month');
	await app.tap(/^Tuesday 2 December 2025, logged/);
	await expect(header(page, FAR_HEADER)).toBeVisible();
});

test('a jump lands on its day, and the list scrolls both ways from there', async ({ page }) => {
	expect((await atRest(page)).slice(0, 2)).toMatchObject([
		{ text: FAR_HEADER },
		{ text: expect.stringContaining(`Toast ${FAR_DAY}`) },
	]);
	await scrollTo(page, daysAgo(375), -500);
	await scrollTo(page, daysAgo(425), 500);
	expect(await page.locator('*').count()).toBeLessThan(MOST_ELEMENTS);
});

test('every jump puts its day exactly at the top', async ({ app, page }) => {
	const [, { top }] = await atRest(page);
	for (const date of [10, 14, 17, 27]) {
		await app.tap('Jump to a date');
		await app.tap(new RegExp(`^\\w+ ${date} December 2025`));
		await expectTop(page, `${date} Dec 2025`);
		expect((await atRest(page))[1]).toEqual({
			text: expect.stringContaining(`Toast 2025-12-${date}`),
			top,
		});
	}
});

test('the header of the day at the top stays pinned', async ({ page }) => {
	const [{ top }] = await atRest(page);
	// The day above must not cover this day's header.
	await scrollBy(page, -15);
	await expect
		.poll(async () => (await atRest(page))[0])
		.toEqual({ text: FAR_HEADER, top: top + 15 });
	await scrollBy(page, 65);
	await expect.poll(async () => (await textsOnScreen(page))[1]).toContain(`Tea ${FAR_DAY}`);
	expect((await atRest(page))[0]).toEqual({ text: FAR_HEADER, top });
	await scrollBy(page, 190);
	await expect.poll(async () => (await textsOnScreen(page))[0]).toBe('Mon 1 Dec 2025');
});

test('an edit, a delete and a move 400 days back leave the list where it was', async ({
	app,
	page,
}) => {
	await atRest(page);
	await scrollTo(page, daysAgo(406), 400);
	const before = await atRest(page);
	const [edited, deleted, moved] = rowsIn(before)
		.slice(2)
		.map(({ text }) => text.split(', ')[1]);

	await app.tap(app.row(edited));
	await app.fill({ Time: (await app.field('Time').inputValue()).replace(':00', ':05') });
	await app.save();
	await expect(app.row(edited)).toContainText(':05');
	const afterEdit = await atRest(page);
	expect(above(afterEdit, edited)).toEqual(above(before, edited));

	await app.tap(app.row(deleted));
	await app.deleteOpenEntry();
	await expect(app.row(deleted)).toBeHidden();
	expect(above(await atRest(page), moved).slice(0, above(afterEdit, deleted).length)).toEqual(
		above(afterEdit, deleted),
	);

	// Its new day is loaded above the screen, which must not push the list down.
	const afterDelete = await atRest(page);
	await app.tap(app.row(moved));
	await app.fill({ Date: FAR_DAY });
	await app.save();
	await expect(app.text(FAR_HEADER).last()).toBeVisible();
	const kept = above(afterDelete, moved);
	expect((await atRest(page)).slice(0, kept.length)).toEqual(kept);
});

test('a filter and the calendar stay on the day in view, and the tab goes to the top', async ({
	app,
	page,
}) => {
	await atRest(page);
	await scrollTo(page, daysAgo(412), 400);
	const [{ text: dayInView }] = await atRest(page);
	expect(dayInView).toContain('Nov 2025');

	await app.tap('Drink');
	await expect(app.text('Drink: 500 entries on 500 days')).toBeVisible();
	await expectTop(page, dayInView);
	await app.tap('Clear filters');
	await expect(app.row('Toast').first()).toBeAttached();
	expect((await atRest(page))[0].text).toBe(dayInView);

	await app.tap('Jump to a date');
	await expect(app.text('November 2025')).toBeVisible();
	await app.goToTab('Timeline');
	await expectTop(page, 'Yesterday');
});

test('clearing a search stays on the result', async ({ app, page }) => {
	await app.fill({ Search: `pasta ${daysAgo(30)}` });
	await expect(app.text('1 entry on 1 day')).toBeVisible();
	await app.tap('Clear search');
	await expect(app.row(`Toast ${daysAgo(30)}`)).toBeVisible();
	expect((await atRest(page))[0].text).toBe('Mon 7 Dec 2026');
});

test('a filter tapped during a scroll does not throw', async ({ app, page }) => {
	await atRest(page);
	for (let round = 0; round < 3; round++) {
		await scrollBy(page, 900);
		await app.button('Drink').dispatchEvent('click');
	}
	await expect(app.text('Drink: 500 entries')).toBeVisible();
	expect(rowsIn(await atRest(page)).every(({ text }) => text.includes('Tea'))).toBe(true);
});

test('a jump to before the first day lands on the first day', async ({ app, page }) => {
	await app.tap('Jump to a date');
	for (let month = 0; month < 4; month++) await app.tap('Previous month');
	await app.tap(/^Friday 1 August 2025/);
	await expectTop(page, 'Sun 24 Aug 2025');
	expect((await atRest(page))[0].text).toBe('Sun 24 Aug 2025');
});
