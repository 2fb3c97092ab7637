import { manualSteps } from './diaries.js';
import { expect, test } from './fixtures.js';
import { daysAgo, entry, everyDay, sleep, TODAY, utc, YESTERDAY } from './samples.js';
import { atRest, expectList, header } from './timelineView.js';

const symptom = (day, name, intensity) => entry(`${day}T09:00`, 'symptom', name, { intensity });

test('days run newest first, their entries in time order, under their figures', async ({
	app,
	page,
}) => {
	const entries = [
		symptom(TODAY, 'Headache', 3),
		symptom(TODAY, 'Ankle', 7),
		sleep(`${YESTERDAY}T23:00`, `${TODAY}T06:21`),
		symptom(YESTERDAY, 'Itch', 0),
		symptom(daysAgo(2), 'Nausea', null),
	];
	const dailySteps = [manualSteps(TODAY, 7000), manualSteps('2019-03-02', 1234)];
	await app.open({ path: '/timeline', diary: { entries, dailySteps } });
	await expectList(page, [
		...['Wed 6 Jan', '06:21, Sleep, 7.4 h', '09:00, Headache', '09:00, Ankle'],
		...['Tue 5 Jan', 'Itch', 'Mon 4 Jan', 'Nausea', 'Sat 2 Mar 2019'],
	]);
	await expect(header(page, '6 Jan')).toContainText(/7,000 steps.*7\.4 h.*Highest pain 7/);
	await expect(header(page, '5 Jan')).toContainText('Highest pain 0');
	await expect(header(page, '4 Jan')).not.toContainText(/pain|sleep|steps/);
	await expect(header(page, '2 Mar 2019')).toContainText('1,234 steps');
});

test('deleting the worst symptom lowers the header, and Undo restores it', async ({
	app,
	page,
}) => {
	const entries = [symptom(TODAY, 'Headache', 3), symptom(TODAY, 'Ankle', 7)];
	await app.open({ path: '/timeline', diary: { entries } });
	await app.tap(app.row('Ankle'));
	await app.deleteOpenEntry();
	await expect(header(page, '6 Jan')).toContainText('Highest pain 3');
	await app.tap('Undo');
	await expect(header(page, '6 Jan')).toContainText('Highest pain 7');
	expect(await app.stored()).toEqual(entries);
});

test('a moved entry shows once on its new day, and Undo moves it back', async ({ app, page }) => {
	const entries = [symptom(TODAY, 'Headache', 3), symptom(TODAY, 'Ankle', 7)];
	await app.open({ path: '/timeline', diary: { entries } });
	await app.tap(app.row('Ankle'));
	await app.fill({ Date: daysAgo(3) });
	await app.save();
	await expect(app.text(/Moved Ankle.*Sun 3 Jan/)).toBeVisible();
	await expectList(page, ['6 Jan', 'Headache', '3 Jan', 'Ankle']);
	await expect(header(page, '6 Jan')).toContainText('Highest pain 3');
	await expect(header(page, '3 Jan')).toContainText('Highest pain 7');

	await app.tap('Undo');
	await expectList(page, ['6 Jan', 'Headache', 'Ankle']);
	expect(await app.stored()).toEqual(entries);
});

test('Undo is on offer for seconds only, and a delete leaves nothing stored', async ({
	app,
	page,
}) => {
	await app.open({ path: '/timeline', diary: { entries: [symptom(TODAY, 'Ankle', 7)] } });
	await app.tap(app.row('Ankle'));
	await app.deleteOpenEntry();
	await expect(app.button('Undo')).toBeVisible();
	expect(await app.stored()).toEqual([]);
	await page.clock.fastForward('00:15');
	await expect(app.button('Undo')).toBeHidden();
});

test('a winter entry keeps its date and time when viewed in summer', async ({ app, page }) => {
	const entries = [entry('2026-01-15T22:30Z', 'food', 'Supper')];
	await app.open({ path: '/timeline', now: '2026-07-15T12:00', diary: { entries } });
	await expectList(page, ['Thu 15 Jan', '23:30, Supper']);
});

test('a dose logged late is listed when it was taken', async ({ app, page }) => {
	const entries = [entry(`${TODAY}T12:00`, 'food', 'Soup')];
	await app.open({ path: '/timeline', now: `${TODAY}T17:00`, diary: { entries } });
	await app.goToTab('Today');
	await app.tap('Add Medication');
	await app.fill({ Name: 'Aspirin', Time: '10:00' });
	await app.save();
	await app.goToTab('Timeline');
	await expectList(page, ['6 Jan', '10:00, Aspirin', '12:00, Soup']);
	expect((await app.stored())[0].createdAt).toContain(utc(`${TODAY}T17:00`).slice(0, 16));
});

test("a header opens the day's full picture, where steps can be added", async ({ app, page }) => {
	await app.open({ path: '/timeline', diary: { entries: [symptom(daysAgo(9), 'Ankle', 7)] } });
	await app.tap(header(page, '28 Dec 2026'));
	await app.tap(/Add steps manually/);
	await app.fill({ Steps: '4000' });
	await app.save();
	await expect(app.button(/^Mon 28 Dec 2026/)).toBeVisible();
	await app.goToTab('Timeline');
	await expect(header(page, '28 Dec 2026')).toContainText('4,000 steps');
});

test('left at the top, it shows a new day, and an undone delete of its top row', async ({
	app,
	page,
}) => {
	const entries = everyDay(40, (day) => entry(`${day}T08:00`, 'food', 'Toast'));
	const expectAspirinOnTop = async () => {
		await expect(app.row('Aspirin')).toBeInViewport();
		expect((await atRest(page)).slice(0, 2)).toMatchObject([
			{ text: 'Today, Wed 6 Jan' },
			{ text: expect.stringContaining('Aspirin') },
		]);
	};
	await app.open({ path: '/timeline', diary: { entries } });
	await atRest(page);
	await app.goToTab('Today');
	await app.tap('Add Medication');
	await app.fill({ Name: 'Aspirin' });
	await app.save();
	await app.goToTab('Timeline');
	await expectAspirinOnTop();

	await app.tap(app.row('Aspirin'));
	await app.deleteOpenEntry();
	await expect(app.row('Aspirin')).toBeHidden();
	await app.tap('Undo');
	await expectAspirinOnTop();
});

test('a jump to an unlogged day shows it as empty, with a way to add to it', async ({
	app,
	page,
}) => {
	const entries = [symptom(TODAY, 'Ankle', 7), symptom(daysAgo(5), 'Itch', 2)];
	await app.open({ path: '/timeline', diary: { entries } });
	await app.tap('Jump to a date');
	await app.tap(/^Sunday 3 January 2027/);
	await expect(app.text('Nothing logged on this day')).toBeVisible();
	await expectList(page, ['Sun 3 Jan', 'Fri 1 Jan', 'Itch']);
	await app.tap('Add to this day');
	await expect(page).toHaveURL(/day=2027-01-03/);
});
