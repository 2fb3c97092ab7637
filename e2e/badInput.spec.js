import { isolated } from '../lib/direction.js';
import { readRows } from '../testing/browserStore.js';
import { expect, test } from './fixtures.js';
import { TODAY, utc } from './samples.js';

const letters = (count) => 'x'.repeat(count);

/** The message shows in the same block as its field, and on screen. */
async function expectRefusal(app, label, message) {
	await app.tap('Save');
	await expect(app.error()).toHaveText(message);
	await expect(app.field(label).locator('..').getByRole('alert')).toBeInViewport();
}

test('each limit of a symptom has a message beside its field, and the limit passes', async ({
	app,
}) => {
	await app.open({ path: '/entry?category=symptom' });
	for (const [label, refused, message, accepted] of [
		['Name', '   ', 'Enter a name', 'Pain'],
		['Name', letters(81), /at most 80/, letters(80)],
		['Body area', letters(41), /at most 40/, letters(40)],
		['Duration in minutes', '-1', /0 to 1,440/, ''],
		['Duration in minutes', '1.5', /whole number/, ''],
		['Duration in minutes', '1441', /0 to 1,440/, '1440'],
		['Note', letters(1001), /at most 1,000/, letters(1000)],
	]) {
		await app.fill({ [label]: refused });
		await expectRefusal(app, label, message);
		await app.expectFields({ [label]: refused });
		await app.fill({ [label]: accepted });
		await expect(app.error()).toBeHidden();
	}
	expect(await app.stored()).toEqual([]);
	await app.save();
	expect(await app.stored()).toMatchObject([
		{ name: letters(80), bodyArea: letters(40), durationMin: 1440, note: letters(1000) },
	]);
});

test('a medicine needs a name, and its dose has a limit', async ({ app }) => {
	await app.open({ path: '/entry?category=medication' });
	await expectRefusal(app, 'Name', 'Enter a name');
	await app.fill({ Name: 'Aspirin', Dose: letters(41) });
	await expectRefusal(app, 'Dose', /at most 40/);
	expect(await app.stored()).toEqual([]);
});

test('exactly one hour ahead passes, and a minute more does not', async ({ app, page }) => {
	await app.open({ path: '/entry?category=symptom' });
	await page.clock.setFixedTime(new Date(`${TODAY}T12:00`));
	await app.fill({ Time: '13:01' });
	await app.tap('Save');
	await expect(app.error()).toHaveText("Time can't be in the future");
	await app.fill({ Time: '13:00' });
	await app.save();
	expect(await app.stored()).toMatchObject([{ occurredAt: utc(`${TODAY}T13:00`) }]);
});

test('text keeps its accents, emoji and direction, and loses outer spaces', async ({ app }) => {
	await app.open({ path: '/entry?category=food' });
	await app.fill({ Name: '  Crème brûlée 🍮 ', Amount: ' قطعة واحدة ', Note: 'כאב ראש\n<b>x</b>' });
	await app.save();
	await app.expectRows([`12:00, Crème brûlée 🍮, ${isolated('قطعة واحدة')}`]);
	expect(await app.stored()).toMatchObject([
		{ name: 'Crème brûlée 🍮', amount: 'قطعة واحدة', note: 'כאב ראש\n<b>x</b>' },
	]);
});

test('steps take any thousands separator, but not a fraction', async ({ app, page }) => {
	await app.open();
	for (const typed of ['7,000', '7 000', '7.000']) {
		await app.tap(/Add steps manually/);
		await app.fill({ Steps: '7.5' });
		await expectRefusal(app, 'Steps', /whole number/);
		await app.fill({ Steps: typed });
		await app.save();
		await app.tap('Previous day');
	}
	expect((await readRows(page, 'steps')).map(({ count }) => count)).toEqual([7000, 7000, 7000]);
});
