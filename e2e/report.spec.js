import { crowdedDiary, migraineDiary } from '../testing/patientDiaries.js';
import { loggedDays, manualSteps, PRIVATE_NOTE } from './diaries.js';
import { entry, TODAY } from './samples.js';
import { expect, test } from './surroundings.js';

const PRINT = /Print or save as PDF$/;
const paper = (page) => page.locator('#paper article');

/** The width of each printed page, in points. */
async function printedPages(page) {
	const pdf = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
	return [...pdf.matchAll(/\/MediaBox \[0 0 ([\d.]+)/g)].map(([, width]) => Math.round(width));
}

test('the report is three taps from Today, and agrees with Insights', async ({ app, page }) => {
	await app.open({ diary: migraineDiary({ today: TODAY }) });
	await page.evaluate(() => void (window.print = () => (window.printed = document.title)));
	await app.goToTab('Insights');
	const december = await app.button(/^December 2026: /).getAttribute('aria-label');
	await app.tap('Report');
	await expect(page.getByRole('group', { name: december })).toBeVisible();
	await app.tap(PRINT);
	expect(app.taps).toBe(3);
	await expect
		.poll(() => page.evaluate(() => window.printed))
		.toBe('symptom-report-20261001-20270106');

	await page.emulateMedia({ media: 'print' });
	await expect(paper(page)).toBeVisible();
	await expect(app.button(PRINT)).toBeHidden();
	expect(await printedPages(page)).toContain(595);

	await page.emulateMedia({ media: null });
	await app.tap('Back');
	await expect(paper(page)).toHaveCount(0);
});

test.describe('in America', () => {
	test.use({ locale: 'en-US' });

	test('three crowded months fit two pages of Letter', async ({ app, page }) => {
		await app.open({ path: '/settings/export', diary: crowdedDiary({ today: TODAY }) });
		await app.tap(/Report for your doctor$/);
		await expect(app.button(PRINT)).toBeEnabled();
		expect(await printedPages(page)).toEqual([612, 612]);
	});
});

test('the page holds only what was chosen', async ({ app, page }) => {
	const itch = entry('2027-01-02T09:00', 'symptom', '<b>Itch</b>', { intensity: 2 });
	await app.open({ path: '/report', diary: { entries: [...loggedDays(20), itch] } });
	await expect(paper(page)).toContainText('Headache and <b>Itch</b>');
	await expect(paper(page)).not.toContainText(PRIVATE_NOTE);

	await app.tap(page.getByRole('checkbox', { name: 'Include notes' }));
	await app.tap('Headache');
	await app.tap('Dates');
	await app.fill({ From: '2027-01-01', To: '2027-01-03' });
	await expect(paper(page)).toContainText('1 Jan 2027 – 3 Jan 2027 · Headache only');
	await expect(paper(page).getByText(PRIVATE_NOTE)).toHaveCount(3);
	await expect(paper(page)).not.toContainText('Itch');

	await app.fill({ From: '2027-01-04' });
	await expect(app.error()).toHaveText(/From.*after.*To/);
	await expect(app.button(PRINT)).toBeDisabled();
});

test('steps alone get a plain message', async ({ app }) => {
	await app.open({ path: '/report', diary: { dailySteps: [manualSteps(TODAY, 7000)] } });
	await expect(app.text('No entries in this range')).toBeVisible();
	await expect(app.button(PRINT)).toBeDisabled();
});
