// Walks that between them show every screen, sheet, dialog and state. Wherever there is something
// new to look at, they call `see` with its name and a text that shows it has arrived.
import { readdirSync } from 'node:fs';
import { fullDiary } from './diaries.js';
import { expect, returnToForeground, stepsCard, test } from './surroundings.js';

const subjects = await Promise.all(
	readdirSync(`${import.meta.dirname}/tours`).map((file) => import(`./tours/${file}`)),
);
const TOURS = subjects.flatMap((subject) => Object.entries(subject.default));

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

	for (const [title, tour] of TOURS) declare(title, tour);
	test.describe(() => {
		test.use({ build: 'withHealthStore' });
		declare('step import', stepImportTour);
	});
}
