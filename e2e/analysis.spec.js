import { readRows, seedStore } from '../testing/browserStore.js';
import { CANNED_OBSERVATIONS } from '../testing/fakes/analysisStandIn.js';
import {
	analysis,
	lastDays,
	loggedDays,
	manualSteps,
	PRIVATE_NOTE,
	storedAnalyses,
} from './diaries.js';
import { entry, YESTERDAY } from './samples.js';
import { expect, test } from './surroundings.js';

const [{ title: FIRST_TITLE }] = CANNED_OBSERVATIONS;

const openInsights = (app, diary) =>
	app.open({
		path: '/insights',
		diary: { entries: loggedDays(10), settings: { aiConsentGiven: true }, ...diary },
	});

async function analyse({ app, standIn }) {
	const sent = standIn.requests.length;
	await app.tap('Analyse with AI');
	await expect.poll(() => standIn.requests).toHaveLength(sent + 1);
	return standIn.requests.at(-1);
}

async function expectFailed({ app, page }) {
	await expect(app.button('Retry')).toBeEnabled();
	expect(await readRows(page, 'analyses')).toMatchObject([
		{ status: 'failed', errorMessage: expect.stringMatching(/\w/) },
	]);
}

async function deleteAnalysis(app) {
	await app.tap('Delete analysis');
	await app.answer('Delete');
	await expect(app.button('Delete analysis')).toBeHidden();
}

test('consent is asked once, and declining sends nothing', async ({ app, page, standIn }) => {
	await openInsights(app, { settings: {} });
	await app.tap('Analyse with AI');
	await expect(app.question()).toContainText('leave this device');
	await app.answer('Cancel');
	expect(await readRows(page, 'settings')).toMatchObject([{ aiConsentGiven: false }]);
	expect(await readRows(page, 'analyses')).toEqual([]);

	await app.tap('Analyse with AI');
	await app.tap('Agree and send');
	await expect(app.text(FIRST_TITLE)).toBeVisible();
	expect(standIn.requests).toHaveLength(1);

	await page.reload();
	await analyse({ app, standIn });
	await expect(app.button('Delete analysis')).toHaveCount(2);
});

test('a double tap agrees to nothing', async ({ app, page, standIn }) => {
	await openInsights(app, { settings: {} });
	await app.doubleTap(app.button('Analyse with AI'));
	await expect(app.question()).toContainText('leave this device');
	expect(await readRows(page, 'settings')).toMatchObject([{ aiConsentGiven: false }]);
	expect(standIn.requests).toEqual([]);
});

test('consent withdrawn in Settings is asked for again', async ({ app, page, standIn }) => {
	await openInsights(app);
	await app.goToTab('Settings');
	const consent = page.getByRole('switch', { name: 'Consent to AI analysis' });
	await app.tap(consent);
	await expect(consent).not.toBeChecked();
	await app.goToTab('Insights');
	await app.tap('Analyse with AI');
	await expect(app.question()).toContainText('leave this device');
	expect(standIn.requests).toEqual([]);
});

test('a screen that still believes in consent sends nothing', async ({ app, page, standIn }) => {
	await openInsights(app);
	await expect(app.button('Analyse with AI')).toBeEnabled();
	await seedStore(await page.context().newPage(), { settings: { aiConsentGiven: false } });
	await app.tap('Analyse with AI');
	await expect(app.text('Nothing was sent')).toBeVisible();
	expect(await readRows(page, 'settings')).toMatchObject([{ aiConsentGiven: false }]);
	expect(standIn.requests).toEqual([]);
});

test('a result shows its observations, range and disclaimer until deleted', async ({
	app,
	page,
	standIn,
}) => {
	await openInsights(app);
	await analyse({ app, standIn });
	for (const { title, detail, confidence } of CANNED_OBSERVATIONS)
		for (const text of [title, detail, `${confidence} confidence`])
			await expect(app.text(text)).toBeVisible();
	await expect(app.text('28 Dec 2026 – 6 Jan 2027')).toBeVisible();
	await expect(app.text(/^Today, Wed 6 Jan, 12:0\d · 40\sentries/)).toBeVisible();
	await expect(app.text(FIRST_TITLE)).toBeInViewport();
	await expect(app.text('not a diagnosis or medical advice')).toBeVisible();
	expect(await readRows(page, 'analyses')).toMatchObject([
		{ status: 'done', entryCount: 40, observations: CANNED_OBSERVATIONS },
	]);

	await deleteAnalysis(app);
	expect(await readRows(page, 'analyses')).toEqual([]);
	await app.tap('Undo');
	await expect(app.text(FIRST_TITLE)).toBeVisible();
});

test('one with a null observation shows the rest, and can be deleted', async ({ app, page }) => {
	const observations = [null, ...CANNED_OBSERVATIONS];
	await openInsights(app, { raw: storedAnalyses(analysis({ observations })) });
	await expect(app.text(FIRST_TITLE)).toBeVisible();
	await expect(app.text('Part of this analysis could not be read')).toBeVisible();
	await deleteAnalysis(app);
	expect(await readRows(page, 'analyses')).toEqual([]);
});

test('of 1,000 past analyses a few are drawn at a time', async ({ app }) => {
	await openInsights(app, { raw: storedAnalyses(...Array.from({ length: 1000 }, analysis)) });
	await expect(app.button('Delete analysis')).toHaveCount(3);
	await app.tap('Show older analyses (997)');
	await expect(app.button('Delete analysis')).toHaveCount(23);
	await app.tap(app.button('Show observations').last());
	await expect(app.text(FIRST_TITLE)).toHaveCount(2);
});

test('the request has local times, no ids, and notes only with the tick', async ({
	app,
	page,
	standIn,
}) => {
	const tick = page.getByRole('checkbox', { name: 'Include notes' });
	await openInsights(app, { dailySteps: [manualSteps(YESTERDAY, 7000)] });
	await expect(tick).not.toBeChecked();
	const body = await analyse({ app, standIn });
	expect(body).toEqual({
		rangeStart: '2026-12-28',
		rangeEnd: '2027-01-06',
		entries: expect.arrayContaining([
			{ category: 'steps', date: YESTERDAY, count: 7000 },
			expect.objectContaining({ name: 'Coffee', occurredAt: '2027-01-05T08:00:00+01:00' }),
		]),
		includeNotes: false,
	});
	expect(JSON.stringify(body)).not.toMatch(
		new RegExp(`"(id|createdAt|updatedAt|${PRIVATE_NOTE})"`),
	);

	await app.tap(tick);
	const ticked = await analyse({ app, standIn });
	expect(ticked.includeNotes).toBe(true);
	expect(JSON.stringify(ticked)).toContain(PRIVATE_NOTE);
	await page.reload();
	await expect(tick).not.toBeChecked();
});

for (const { cap, days, perDay, sent, label } of [
	{ cap: '90 days', days: 100, perDay: 1, sent: 90, label: '9 Oct 2026 – 6 Jan 2027' },
	{ cap: '2,000 items', days: 70, perDay: 30, sent: 1980, label: '2 Nov 2026 – 6 Jan 2027' },
]) {
	test(`whole oldest days are dropped to hold ${cap}`, async ({ app, standIn }) => {
		const entries = lastDays(days).flatMap((day) =>
			Array.from({ length: perDay }, () => entry(`${day}T08:00`, 'drink', 'Water')),
		);
		await openInsights(app, { entries });
		expect((await analyse({ app, standIn })).entries).toHaveLength(sent);
		await expect(app.text(label)).toBeVisible();
	});
}

for (const mode of ['500', 'badJson']) {
	test(`a ${mode} reply fails the analysis, and Retry mends it`, async ({ app, page, standIn }) => {
		standIn.mode = mode;
		await openInsights(app);
		await analyse({ app, standIn });
		await expectFailed({ app, page });
		await expect(app.button('Retry')).toBeInViewport();

		standIn.mode = 'canned';
		await app.tap('Retry');
		await expect(app.text(FIRST_TITLE)).toBeVisible();
		await expect(app.button('Retry')).toBeHidden();
		expect(standIn.requests).toHaveLength(2);
	});
}

test('an unreachable server fails the analysis', async ({ app, page }) => {
	await page.route('**/analyse', (route) => route.abort());
	await openInsights(app);
	await app.tap('Analyse with AI');
	await expectFailed({ app, page });
});

test.describe('while the server hangs', () => {
	test.beforeEach(async ({ app, standIn }) => {
		standIn.mode = 'hang';
		await openInsights(app);
		await analyse({ app, standIn });
	});

	test('no second analysis can start, and 60 seconds end it', async ({ app, page, standIn }) => {
		await page.clock.fastForward('00:40');
		await expect(app.text('Analysing')).toBeVisible();
		await expect(app.button('Analyse with AI')).toBeDisabled();
		await page.clock.fastForward('00:20');
		await expectFailed({ app, page });
		expect(standIn.requests).toHaveLength(1);
	});

	test('a relaunch marks it failed and sends nothing', async ({ app, page, standIn }) => {
		await page.reload();
		await expectFailed({ app, page });
		expect(standIn.requests).toHaveLength(1);
	});

	for (const [event, happen, shown] of [
		['the answer comes', ({ standIn }) => standIn.release(), FIRST_TITLE],
		['the first tab closes', ({ page }) => page.close(), 'closed before the answer came'],
	]) {
		test(`a second tab shows it as pending until ${event}`, async ({ page, standIn }) => {
			const other = await page.context().newPage();
			await other.goto('/insights');
			await expect
				.poll(() => other.evaluate(async () => (await navigator.locks.query()).pending))
				.not.toEqual([]);
			await expect(other.getByText('Analysing')).toBeVisible();
			await happen({ page, standIn });
			await expect(other.getByText(shown)).toBeVisible();
		});
	}

	test('a late reply to a deleted analysis is dropped', async ({ app, page, standIn }) => {
		await deleteAnalysis(app);
		standIn.release();
		await expect(app.button('Analyse with AI')).toBeEnabled();
		expect(await readRows(page, 'analyses')).toEqual([]);
	});
});

test('Retry on a restored analysis still asks for consent', async ({ app, standIn }) => {
	const raw = storedAnalyses(analysis({ status: 'failed', observations: [] }));
	await openInsights(app, { settings: {}, raw });
	await app.tap('Retry');
	await expect(app.question()).toContainText('leave this device');
	expect(standIn.requests).toEqual([]);
});

test('the real server finds a trigger and says that no model was used', async ({ app, page }) => {
	const entries = lastDays(60).flatMap((day, index) => {
		const hadWine = index % 3 === 0;
		return [
			entry(`${day}T08:00`, 'drink', hadWine ? 'Red wine' : 'Water'),
			entry(`${day}T11:00`, 'symptom', 'Pain', { intensity: (hadWine ? 7 : 2) + (index % 2) }),
		];
	});
	await openInsights(app, { entries });
	await app.tap('Analyse with AI');
	await expect(app.text('No language model was used')).toBeVisible();
	const [{ observations }] = await readRows(page, 'analyses');
	expect(observations[0].title).toMatch(/red wine/i);
});
