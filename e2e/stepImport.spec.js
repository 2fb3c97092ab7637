import { readRows, readStore } from '../testing/browserStore.js';
import { importedSteps, importing, manualSteps } from './diaries.js';
import { daysAgo, TODAY, YESTERDAY } from './samples.js';
import {
	deleteAllData,
	expect,
	expectNoError,
	importSwitch,
	returnToForeground,
	stepsCard,
	test,
	typeSteps,
} from './surroundings.js';

test.use({ build: 'withHealthStore' });

const stepsOn = async (page, day) =>
	(await readRows(page, 'steps')).find(({ date }) => date === day);

test.describe('a manual count', () => {
	test('survives reopening the app', async ({ app, page }) => {
		await app.open(importing());
		await expect(stepsCard(page)).toContainText('5,000 steps');
		await typeSteps({ app, page }, '7000');
		await expect(stepsCard(page)).toContainText('7,000 steps');
		await page.reload();
		await app.goToTab('Settings');
		await expect(app.text('Last synced')).toBeVisible();
		await app.goToTab('Today');
		await expect(stepsCard(page)).toContainText(/7,000 steps\s*Manual/);
	});

	test('typed during a slow sync wins, as does a manual 0', async ({ app, page, health }) => {
		await health.holdAnswers();
		await app.open(importing(manualSteps(YESTERDAY, 0)));
		await typeSteps({ app, page }, '7000');
		await expect(stepsCard(page)).toContainText('7,000 steps');
		await returnToForeground(page);
		expect(await health.calls()).toEqual({ getDailySteps: 1 });

		await health.releaseAnswers();
		await expect.poll(() => readRows(page, 'steps')).toHaveLength(14);
		expect(await stepsOn(page, TODAY)).toEqual(manualSteps(TODAY, 7000));
		expect(await stepsOn(page, YESTERDAY)).toEqual(manualSteps(YESTERDAY, 0));
	});

	test("gives way to the phone's count only where there is one, with Undo", async ({
		app,
		page,
		health,
	}) => {
		await health.set({ counts: { [TODAY]: 5000 } });
		await app.open(importing(manualSteps(YESTERDAY, 900), manualSteps(TODAY, 7000)));
		await app.tap(stepsCard(page));
		await expect(app.button("Use the phone's count")).toBeVisible();
		await app.field('Date').fill(YESTERDAY);
		await expect(app.field('Steps')).toHaveValue('900');
		await expect(app.button("Use the phone's count")).toBeHidden();

		await app.field('Date').fill(TODAY);
		await app.tap("Use the phone's count");
		await expect(stepsCard(page)).toContainText(/5,000 steps\s*From your phone/);
		await app.tap('Undo');
		await expect(stepsCard(page)).toContainText(/7,000 steps\s*Manual/);
	});

	test("that is deleted brings the phone's back at once, on any date", async ({
		app,
		page,
		health,
	}) => {
		const day = daysAgo(40);
		await health.holdAnswers();
		await app.open({ path: `/?day=${day}`, ...importing(manualSteps(day, 7000)) });
		// The health store answers only after the first delete, and before the second.
		for (const hasAnswered of [false, true]) {
			await app.tap(stepsCard(page));
			await app.expectFields({ Steps: '7000' });
			if (hasAnswered) {
				await health.releaseAnswers();
				await expect(app.text('Your phone counted')).toBeVisible();
			}
			await app.deleteOpenEntry();
			if (!hasAnswered) {
				await expect.poll(health.calls).toMatchObject({ getDailySteps: 3 });
				await health.releaseAnswers();
			}
			await expect(stepsCard(page)).toContainText(/5,000 steps\s*From your phone/);
			await app.tap('Undo');
			await expect(stepsCard(page)).toContainText(/7,000 steps\s*Manual/);
		}
	});
});

test.describe('a sync', () => {
	test('runs on return to the foreground and writes only what changed', async ({
		app,
		page,
		health,
	}) => {
		const earlier = importedSteps(YESTERDAY, 4000);
		await health.set({ counts: { [YESTERDAY]: 4000, [TODAY]: 100 } });
		await app.open(importing(earlier));
		await expect(stepsCard(page)).toContainText('100 steps');
		await health.set({ counts: { [YESTERDAY]: 4000, [TODAY]: 250 } });
		await returnToForeground(page);
		await expect(stepsCard(page)).toContainText('250 steps');
		expect(await stepsOn(page, YESTERDAY)).toEqual(earlier);
	});

	for (const [outcome, store] of [
		['finds nothing', { counts: {} }],
		['fails', { fault: 'error' }],
		['hangs', { fault: 'hang' }],
	]) {
		test(`that ${outcome} changes no row, shows no error and is tried again`, async ({
			app,
			page,
			health,
		}) => {
			const earlier = importedSteps(YESTERDAY, 4000);
			await health.set(store);
			await app.open(importing(earlier));
			await expect(stepsCard(page)).toContainText('Add steps manually');
			await expect.poll(health.calls).toMatchObject({ getDailySteps: 1 });
			await page.clock.fastForward('01:00');
			await expectNoError({ app, page });
			expect(await readRows(page, 'steps')).toEqual([earlier]);

			await health.set({ counts: 5000, fault: null });
			await returnToForeground(page);
			await expect(stepsCard(page)).toContainText('5,000 steps');
		});
	}

	for (const fault of ['error', 'hang']) {
		test(`that ends in "${fault}" is reported in Settings`, async ({ app, page, health }) => {
			await health.set({ fault });
			await app.open({ path: '/settings', ...importing() });
			await expect.poll(health.calls).toMatchObject({ getDailySteps: 1 });
			await page.clock.fastForward('01:00');
			await expect(app.text('read from the health store failed')).toBeVisible();
			await health.set({ fault: null });
			await app.tap('Try again');
			await expect(app.text('On. Last synced')).toBeVisible();
		});
	}

	test('still running when import is turned off writes nothing, and old rows stay', async ({
		app,
		page,
		health,
	}) => {
		const earlier = importedSteps(YESTERDAY, 4000);
		await health.holdAnswers();
		await app.open({ path: '/settings', ...importing(earlier) });
		await expect(app.text('Waiting for the health store')).toBeVisible();
		await app.tap(importSwitch(page));
		await expect(app.text(/^Off\./)).toBeVisible();
		await health.releaseAnswers();
		expect(await readRows(page, 'steps')).toEqual([earlier]);
	});

	test('still running when all data is deleted writes nothing', async ({ app, page, health }) => {
		await health.holdAnswers();
		await app.open(importing());
		await deleteAllData(app);
		const erased = await readStore(page);
		await health.releaseAnswers();
		expect(await readStore(page)).toEqual(erased);
	});
});
