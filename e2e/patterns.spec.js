import { diaryOf, garlicDiary } from '../testing/patternDiary.js';
import { expect, test } from './fixtures.js';

const GARLIC = /^Bloating followed garlic (\d+) of \1 times, usually after 3 hours/;

test('a pattern appears with nothing sent, follows the chips, and opens its entries', async ({
	app,
	page,
}) => {
	const sent = [];
	page.on('request', (request) => request.method() !== 'GET' && sent.push(request.url()));
	await app.open({ path: '/insights', diary: garlicDiary() });
	await expect(app.button(GARLIC)).toContainText('High confidence');
	await expect(app.text('A pattern is not proof of a cause.')).toBeVisible();

	await app.tap('Headache');
	await expect(app.text('No clear pattern so far')).toBeVisible();
	await app.tap('Bloating');
	await app.tap(GARLIC);
	await expect(app.rows().nth(0)).toContainText(/garlic/i);
	await app.tap(app.row('Bloating').first());
	await app.deleteOpenEntry();
	await expect(app.text(/^No bloating/)).toHaveCount(1);
	await expect(app.text(/^Bloating followed garlic/)).not.toContainText(GARLIC);
	expect(sent).toEqual([]);
});

test('a suspect gets one of three answers', async ({ app }) => {
	await app.open({ path: '/insights', diary: garlicDiary() });
	await app.tap('Bloating');
	await app.tap('Check a suspect');
	await app.tap('Green tea');
	await expect(app.text('No link seen')).toBeVisible();
	await expect(app.text('could still be hidden')).toBeVisible();

	await app.field('Suspect').fill('coffee');
	await expect(app.text('Too little to tell')).toBeVisible();
	await expect(app.text('5 more days without coffee')).toBeVisible();

	await app.field('Suspect').fill('garlic');
	await expect(app.text(/^Linked$/)).toBeVisible();
	await app.tap(GARLIC);
	await app.tap('Back');
	await expect(app.field('Suspect')).toHaveValue('garlic');
});

test('a diary of bad days alone is told why that says little', async ({ app }) => {
	const diary = diaryOf(
		60,
		(day, index) => index % 4 === 0 && [day.meals, day.symptom('15:00', 'Migraine', 8)],
	);
	await app.open({ path: '/insights', diary });
	await expect(app.text('Only bad days are logged')).toBeVisible();
	await expect(app.text(/15 of 15 logged days.*tap "No symptoms"/)).toBeVisible();
});
