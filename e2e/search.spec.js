import { expect, test } from './fixtures.js';
import { daysAgo, entry, everyDay, TODAY, YESTERDAY } from './samples.js';
import { expectList, header } from './timelineView.js';

const filter = (app, name) => app.field('Filter by category').getByRole('button', { name });

test.beforeEach(async ({ app }) => {
	const entries = [
		entry(`${TODAY}T08:00`, 'drink', 'Café au lait', { amount: '1 mug' }),
		entry(`${TODAY}T09:00`, 'symptom', 'Ache', { intensity: 7, bodyArea: 'Left knee' }),
		entry(`${YESTERDAY}T12:00`, 'food', 'Soup', { note: 'At the CAFE' }),
		entry(`${daysAgo(900)}T10:00`, 'drink', 'Cafe noir'),
		...everyDay(200, (day) => entry(`${day}T18:00`, 'activity', 'Walk')),
	];
	await app.open({ path: '/timeline', diary: { entries } });
});

test('search finds, marks and counts text in any field, whatever the case or accent', async ({
	app,
	page,
}) => {
	await app.field('Search').pressSequentially('cafe');
	await expectList(page, ['6 Jan', 'Café au lait', '5 Jan', 'Soup', '2024', 'Cafe noir']);
	await expect(app.field('Search')).toBeFocused();
	await expect(app.text('3 entries on 3 days')).toBeVisible();
	await expect(page.getByRole('mark')).toHaveText(['Café', 'CAFE', 'Cafe']);
	await app.fill({ Search: 'MUG' });
	await expectList(page, ['6 Jan', 'Café au lait']);
	await app.fill({ Search: ' knée ' });
	await expectList(page, ['6 Jan', 'Ache']);
});

test('filters combine with each other and with search, under whole-day headers', async ({
	app,
	page,
}) => {
	await app.tap(filter(app, 'Drink'));
	await expectList(page, ['6 Jan', 'Café au lait', '2024', 'Cafe noir']);
	await expect(header(page, '6 Jan')).toContainText('Highest pain 7');
	await app.tap(filter(app, 'Food'));
	await expectList(page, ['6 Jan', 'Café au lait', '5 Jan', 'Soup', '2024', 'Cafe noir']);
	await app.fill({ Search: 'l' });
	await expectList(page, ['6 Jan', 'Café au lait']);
});

test('no match has its own message and a way back', async ({ app }) => {
	await app.tap(filter(app, 'Medication'));
	await expect(app.text('No entries match')).toBeVisible();
	await expect(app.text('Your history will appear here.')).toBeHidden();
	await app.tap('Show everything');
	await expect(app.row('Ache')).toBeVisible();
});

test('the filter and the search outlast a save and a delete', async ({ app, page }) => {
	await app.tap(filter(app, 'Drink'));
	await app.fill({ Search: 'cafe' });
	await app.tap(app.row('Cafe noir'));
	await app.fill({ Name: 'Cafe crème' });
	await app.save();
	await expectList(page, ['6 Jan', 'Café au lait', '2024', 'Cafe crème']);
	await app.tap(app.row('Café au lait'));
	await app.deleteOpenEntry();
	await expectList(page, ['2024', 'Cafe crème']);
	await app.expectFields({ Search: 'cafe' });
	await expect(filter(app, 'Drink')).toHaveAttribute('aria-pressed', 'true');
});
