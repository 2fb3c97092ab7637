import { readRows } from '../testing/browserStore.js';
import { importing, lastDays } from './diaries.js';
import {
	expect,
	expectNoError,
	importSwitch,
	returnToForeground,
	stepsCard,
	test,
	typeSteps,
} from './surroundings.js';

test.use({ build: 'withHealthStore' });

test('nothing touches the health store until import is turned on', async ({
	app,
	page,
	health,
}) => {
	await app.open({ diary: null });
	await app.tap('Skip');
	await typeSteps({ app, page }, '7000');
	await app.tap(stepsCard(page));
	await app.tap('Close');
	await returnToForeground(page);
	await app.goToTab('Settings');
	await expect(app.text(/^Off\./)).toBeVisible();
	expect(await health.calls()).toEqual({});

	await app.tap(importSwitch(page));
	await expect(app.text(/On\. Last synced: .*12:0\d/)).toBeVisible();
	expect(await health.calls()).toMatchObject({ requestHealthAccess: 1 });
});

test('"Allow steps" imports today and the 13 days before', async ({ app, page }) => {
	await app.open({ diary: null });
	await app.tap('Allow steps');
	await expect(stepsCard(page)).toContainText(/5,000 steps\s*From your phone/);
	expect(await readRows(page, 'steps')).toMatchObject(
		lastDays(14).map((date) => ({ date, count: 5000, source: 'health' })),
	);
});

test('a refusal leads to Today, which invites typing and shows no error', async ({
	app,
	page,
	health,
}) => {
	await health.set({ access: 'denied' });
	await app.open({ diary: null });
	await app.tap('Allow steps');
	await expect(stepsCard(page)).toHaveText(/^\W*Add steps manually\W*$/);
	await expectNoError({ app, page });
	expect(await readRows(page, 'settings')).toMatchObject([{ healthPermission: 'denied' }]);
});

test('revoking keeps the rows, and Settings leads out and rechecks', async ({
	app,
	page,
	health,
}) => {
	await app.open(importing());
	await expect(stepsCard(page)).toContainText('5,000 steps');
	await health.set({ access: 'denied' });
	await returnToForeground(page);
	await expect(stepsCard(page)).toContainText(/5,000 steps.*Add steps manually/);
	await expectNoError({ app, page });

	await app.goToTab('Settings');
	await expect(app.text('is denied')).toBeVisible();
	await app.tap('Open Health Connect settings');
	expect(await health.calls()).toMatchObject({ openHealthSettings: 1 });
	await health.set({ access: 'granted' });
	await returnToForeground(page);
	await expect(app.text('On. Last synced')).toBeVisible();
	await expect(app.text('is denied')).toBeHidden();
});

for (const [access, truth, wayOut] of [
	['needs-install', 'Health Connect is missing or out of date', 'Get Health Connect'],
	['undisclosed', /No steps were found.*Health app.*Steps/, 'Open Health'],
]) {
	test(`Settings explains "${access}" and offers the way out`, async ({ app, page, health }) => {
		await health.set({ access, counts: {} });
		await app.open({ path: '/settings' });
		await app.tap(importSwitch(page));
		await expect(app.text(truth)).toBeVisible();
		await app.tap(wayOut);
		expect(await health.calls()).toMatchObject({ openHealthSettings: 1 });
	});
}

test('import stays off on a phone with no health store', async ({ app, page, health }) => {
	await health.set({ access: 'unavailable' });
	await app.open({ path: '/settings' });
	await app.tap(importSwitch(page));
	await expect(app.text('no health store')).toBeVisible();
	await expect(importSwitch(page)).not.toBeChecked();
});
