// Walks that between them show every screen, sheet, dialog and state. Wherever there is something
// new to look at, they call `see` with its name and a text that shows it has arrived.
import { analysis, damagedDay, fullDiary, NEWER_FORMAT, storedAnalyses } from './diaries.js';
import { TODAY } from './samples.js';
import {
	breakRendering,
	download,
	expect,
	fillDisk,
	restore,
	returnToForeground,
	stepsCard,
	test,
} from './surroundings.js';

const TOURS = {
	async 'a fresh install'({ app, see }) {
		await app.open({ diary: null });
		await see('onboarding', 'Not medical advice');
		await app.tap('Skip');
		await see('empty Today', 'Nothing logged today');
		await app.goToTab('Timeline');
		await see('empty Timeline', 'Your history will appear here.');
		await app.goToTab('Insights');
		await see('empty Insights', 'Nothing to chart');
	},

	async 'Today and the Timeline'({ app, see }) {
		await app.open({ diary: fullDiary({ wentToBedAt: '2027-01-06T10:30:00.000Z' }) });
		await see('Today', 'In bed since');
		await app.tap(app.sleepCard());
		await see('sleeps of the day', 'Add another sleep');
		await app.tap(/^Log again: Headache/);
		await see('intensity scale', 'how strong?');
		await app.tap('Intensity 4');
		await see('toast', 'Undo');
		await app.tap(/Jump to a date/);
		await see('calendar', 'January 2027');
		await app.goToTab('Timeline');
		await see('Timeline', 'Highest pain');
		await app.field('Search').fill('zebra');
		await see('no match', 'No entries match');
	},

	async 'new entries'({ app, see }) {
		await app.open({ diary: fullDiary() });
		for (const category of ['Symptom/Pain', 'Medication', 'Activity', 'Sleep', 'Note']) {
			await app.tap(`Add ${category}`);
			await see(`new ${category}`, 'Save');
			await app.tap('Close');
		}
		await app.tap('Add Food');
		await app.tap('Save');
		await see('editor error', /name/i, 'alert');
		await app.field('Name').fill('Eggs');
		await app.tap('Save and add another');
		await see('saved inside the editor', 'Undo');
		await app.field('Name').fill('Toast');
		await app.tap('Close');
		await see('discard question', 'Discard your changes?');
	},

	async 'edits and steps'({ app, page, see }) {
		await app.open({ diary: fullDiary() });
		await app.tap(app.row('Coffee'));
		await see('edit', 'Log again now');
		await app.tap('Delete');
		await see('delete question', /^Delete Coffee/);
		await app.answer('Cancel');
		await app.tap('Close');
		await app.tap(stepsCard(page));
		await app.field('Steps').fill('200001');
		await app.tap('Save');
		await see('steps error', /200,000/, 'alert');
	},

	async Insights({ app, page, standIn, see }) {
		standIn.mode = 'hang';
		const failed = analysis({ status: 'failed', observations: [], errorMessage: 'No answer.' });
		const raw = storedAnalyses(analysis({ createdAt: '2027-01-05T10:00:00.000Z' }), failed);
		await app.open({ path: '/insights', diary: { ...fullDiary(), raw } });
		await app.tap('90 days');
		await see('chart and results', 'Sleep hours');
		await app.tap('Analyse with AI');
		await see('consent', 'Send your entries');
		await app.tap('Agree and send');
		await see('pending analysis', 'Analysing');
		await app.tap(app.button('Delete analysis').first());
		await see('delete analysis question', 'Delete this analysis?');
		await app.answer('Cancel');
		await page.context().setOffline(true);
		await see('offline', 'Needs an internet connection');
	},

	async Settings({ app, page, see }) {
		await app.open({ path: '/settings', diary: fullDiary() });
		await download({ app, page }, 'Save backup');
		await see('backup saved', 'Keep it somewhere');
		await restore({ app, page }, 'date,time');
		await see('backup refused', 'Nothing was changed');
		await app.tap('Export');
		await download({ app, page }, 'Export CSV');
		await see('export done', 'Exported');
		await app.field('From').fill(TODAY);
		await app.field('To').fill('2027-01-01');
		await see('export error', 'must not be after');
		await app.tap('Back');
		await app.tap('About');
		await see('About', 'What stays');
		await app.tap('Back');
		await app.tap('Delete all data');
		await app.tap('Delete everything');
		await see('delete all', 'in capitals');
		await app.tap('Close');
		// A file that is never read to its end holds the progress bar on screen.
		await page.evaluate(() => void (Blob.prototype.text = () => new Promise(() => {})));
		await restore({ app, page }, '{}');
		await see('progress', 'Restoring');
	},

	async faults({ app, page, see }) {
		await app.open({ diary: { ...fullDiary(), raw: damagedDay(TODAY) } });
		await see('damaged day', 'is damaged');
		await fillDisk(page);
		await app.tap('Going to bed');
		await see('failure toast', "Couldn't save");
		await page.goto('/nowhere');
		await see('unknown route', 'There is no such page');
		await page.goto('/entry?edit=gone');
		await see('missing entry', 'not in your diary');
		await page.goto('/');
		await breakRendering({ app, page });
		await see('crash', 'Something went wrong');
		await app.open({ diary: { raw: NEWER_FORMAT } });
		await see('newer format', 'newer version');
	},
};

async function stepImportTour({ app, page, health, see }) {
	await app.open({ diary: fullDiary({ stepImportEnabled: true }) });
	await app.tap(stepsCard(page));
	await see("the phone's count", 'Your phone counted');
	await app.tap("Use the phone's count");
	await see('long toast', 'Undo');
	await app.goToTab('Settings');
	await health.set({ access: 'undisclosed', counts: {} });
	await returnToForeground(page);
	await see('no steps found', 'open the Health app');
	await health.set({ access: 'denied' });
	await returnToForeground(page);
	await see('import denied', 'is denied');
}

/** Declares a test for each tour. `inspect(page, name)` holds the assertions. */
export function testEveryScreen(claim, inspect) {
	const declare = (title, tour) =>
		test(`${claim}: ${title}`, async ({ app, page, standIn, health }) => {
			async function see(name, text, role) {
				const sign = role ? page.getByRole(role).filter({ hasText: text }) : app.text(text);
				await expect(sign.first()).toBeVisible();
				await page.evaluate(() => document.fonts.ready);
				await inspect(page, name);
			}
			await tour({ app, page, standIn, health, see });
		});

	for (const [title, tour] of Object.entries(TOURS)) declare(title, tour);
	test.describe(() => {
		test.use({ build: 'withHealthStore' });
		declare('step import', stepImportTour);
	});
}
