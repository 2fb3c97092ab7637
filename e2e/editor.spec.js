import { expect, test } from './fixtures.js';
import { daysAgo, entry, everyDay, TODAY, utc, YESTERDAY } from './samples.js';

const UNSET = {
	name: null,
	amount: null,
	intensity: null,
	durationMin: null,
	bodyArea: null,
	sleepStart: null,
	sleepEnd: null,
	sleepQuality: null,
	note: null,
};
const FORMS = [
	[
		'Symptom/Pain',
		{ 'Body area': 'Knee', 'Duration in minutes': '0' },
		{ category: 'symptom', name: 'Pain', bodyArea: 'Knee', durationMin: 0 },
	],
	[
		'Food',
		{ Name: 'Soup', Amount: '1 bowl' },
		{ category: 'food', name: 'Soup', amount: '1 bowl' },
	],
	['Drink', { Name: 'Tea', Note: 'Weak' }, { category: 'drink', name: 'Tea', note: 'Weak' }],
	[
		'Medication',
		{ Name: 'Aspirin', Dose: '75 mg' },
		{ category: 'medication', name: 'Aspirin', amount: '75 mg' },
	],
	[
		'Activity',
		{ Name: 'Swim', 'Duration in minutes': '40' },
		{ category: 'activity', name: 'Swim', durationMin: 40 },
	],
	['Note', { Note: 'Storm coming' }, { category: 'note', note: 'Storm coming' }],
];

test('each category stores its own fields and leaves the others null', async ({ app }) => {
	await app.open();
	for (const [label, typed] of FORMS) {
		await app.tap(`Add ${label}`);
		await expect(app.button('Save')).toBeVisible();
		await expect(app.button('Delete')).toBeHidden();
		await app.fill(typed);
		await app.save();
	}
	expect(await app.stored()).toMatchObject(FORMS.map(([, , fields]) => ({ ...UNSET, ...fields })));
});

test('the slider starts unset, takes a drag, keys and a tap, and saves 0', async ({
	app,
	page,
}) => {
	await app.open({ path: '/entry?category=symptom' });
	const slider = page.getByRole('slider', { name: 'Intensity' });
	await expect(slider).toHaveAttribute('aria-valuetext', 'Not set');

	const { x, y, width, height } = await slider.boundingBox();
	await page.mouse.move(x + width * 0.2, y + height / 2);
	await page.mouse.down();
	await page.mouse.move(x + width * 0.77, y + height / 2, { steps: 6 });
	await page.mouse.up();
	await expect(slider).toHaveAttribute('aria-valuenow', '8');
	await slider.press('ArrowRight');
	await expect(slider).toHaveAttribute('aria-valuenow', '9');
	await app.rate(0);
	await app.save();
	expect(await app.stored()).toMatchObject([{ intensity: 0 }]);
});

test('two quick taps on Save make one entry and open nothing else', async ({ app }) => {
	await app.open();
	await app.tap('Add Food');
	await app.fill({ Name: 'Toast' });
	await app.doubleTap(app.button('Save'));
	await app.expectRows(['12:00, Toast']);
	await expect(app.button('Add Food')).toBeVisible();
	expect(await app.stored()).toHaveLength(1);
});

test('closing asks first only when the form has changed', async ({ app }) => {
	await app.open();
	await app.tap('Add Food');
	await app.tap('Close');
	await app.tap('Add Food');
	await app.fill({ Name: 'Toast' });
	await app.tap('Close');
	await app.answer('Keep editing');
	await app.expectFields({ Name: 'Toast' });
	await app.tap('Close');
	await app.answer('Discard');
	await app.tap('Add Food');
	await app.expectFields({ Name: '' });
	expect(await app.stored()).toEqual([]);
});

test("the browser's Back asks before dropping a changed form, each time", async ({ app, page }) => {
	await app.open();
	await app.tap('Add Food');
	await app.fill({ Name: 'Toast' });
	await page.goBack();
	await app.answer('Keep editing');
	await app.expectFields({ Name: 'Toast' });
	await page.goBack();
	await app.answer('Discard');
	await expect(app.text('Nothing logged today')).toBeVisible();
	await expect(page).toHaveURL('/');
});

test("a form kept after the browser's Back still saves and returns", async ({ app, page }) => {
	await app.open();
	await app.tap('Add Food');
	await app.fill({ Name: 'Toast' });
	await page.goBack();
	await app.answer('Keep editing');
	await app.save();
	await app.expectRows(['12:00, Toast']);
});

test('an unchanged Save keeps updatedAt, and a new note keeps occurredAt', async ({ app }) => {
	const toast = entry(`${TODAY}T09:00:42.123`, 'food', 'Toast');
	await app.open({ diary: { entries: [toast] } });
	await app.tap(app.row('Toast'));
	await app.save();
	expect(await app.stored()).toEqual([toast]);

	await app.tap(app.row('Toast'));
	await app.fill({ Note: 'Burnt' });
	await app.save();
	const [edited] = await app.stored();
	expect(edited).toMatchObject({ note: 'Burnt', occurredAt: toast.occurredAt });
	expect(edited.updatedAt).not.toBe(toast.updatedAt);
});

test('quick-add on an earlier day logs there, with Now one tap away', async ({ app }) => {
	await app.open();
	await expect(app.button('Next day')).toBeDisabled();
	await app.tap('Previous day');
	await app.tap('Add Food');
	await app.expectFields({ Date: YESTERDAY });
	await expect(app.editor()).toContainText('Yesterday, Tue 5 Jan');
	await app.fill({ Name: 'Soup' });
	await app.save();
	await expect(app.button(/^Yesterday/)).toBeVisible();
	await app.expectRows(['12:00, Soup']);

	await app.tap('Add Food');
	await app.tap('Now');
	await app.expectFields({ Date: TODAY });
});

test('Save and add another keeps the date and time', async ({ app }) => {
	await app.open({ path: '/entry?category=food' });
	const when = { Date: daysAgo(3), Time: '19:30' };
	await app.fill({ ...when, Name: 'Curry', Amount: '1 plate', Note: 'Hot' });
	await app.tap('Save and add another');
	await app.expectFields({ Name: '', Amount: '', Note: '', ...when });
	await app.fill({ Name: 'Rice' });
	await app.save();
	const occurredAt = utc(`${daysAgo(3)}T19:30`);
	expect(await app.stored()).toMatchObject([
		{ name: 'Curry', occurredAt },
		{ name: 'Rice', occurredAt },
	]);
});

test('just after midnight, a late-evening time means yesterday', async ({ app }) => {
	await app.open({ path: '/entry?category=food', now: `${TODAY}T00:10` });
	await app.fill({ Name: 'Toast', Time: '17:00' });
	await app.tap('Save');
	await expect(app.error()).toHaveText("Time can't be in the future");
	await app.fill({ Time: '23:50' });
	await app.expectFields({ Date: YESTERDAY });
	await app.save();
	expect(await app.stored()).toMatchObject([{ occurredAt: utc(`${YESTERDAY}T23:50`) }]);
});

test('changing the category says what it drops before saving', async ({ app }) => {
	const slip = entry(`${TODAY}T09:00`, 'food', 'Walk', { amount: '2 km' });
	await app.open({ diary: { entries: [slip] } });
	await app.tap(app.row('Walk'));
	await app.tap(/Drink$/);
	await app.expectFields({ Amount: '2 km' });
	await expect(app.text('drops')).toBeHidden();
	await app.tap(/Activity$/);
	await expect(app.text(/drops Amount “2 km”/)).toBeInViewport();
	await app.save();
	expect(await app.stored()).toMatchObject([{ id: slip.id, category: 'activity', amount: null }]);
});

test('yesterday stays yesterday after Save and add another, and the toast names it', async ({
	app,
}) => {
	await app.open({ path: '/entry?category=food', now: `${TODAY}T00:20` });
	await app.fill({ Name: 'Curry', Time: '22:00' });
	await app.tap('Save and add another');
	await app.expectFields({ Name: '' });
	await app.fill({ Name: 'Soup', Time: '13:00' });
	await app.expectFields({ Date: YESTERDAY });
	await app.save();
	await expect(app.text('Saved Soup to Yesterday, Tue 5 Jan')).toBeVisible();
	expect((await app.stored())[0].occurredAt).toBe(utc(`${YESTERDAY}T13:00`));
});

test('first symptoms need no typing, and each gets its own intensity', async ({ app }) => {
	await app.open({ path: '/entry?category=symptom' });
	await app.tap('Headache');
	await app.tap('Nausea');
	await app.rate(7);
	await app.rate(3, 'Intensity of Nausea');
	await expect(app.text('Saves Headache 7/10 and Nausea 3/10')).toBeInViewport();
	await app.save();
	await app.expectRows(['12:00, Headache, 7/10', '12:00, Nausea, 3/10']);
});

test('typed names and chips go into one save, and the toast names each dose', async ({ app }) => {
	const entries = [entry(`${daysAgo(3)}T09:00`, 'medication', 'Ibuprofen', { amount: '400 mg' })];
	await app.open({ path: '/entry?category=medication', diary: { entries } });
	await app.fill({ Name: 'Sumatriptan', Dose: '50 mg' });
	await app.tap(/One more$/);
	await app.tap('Ibuprofen');
	await app.tap(/One more$/);
	await app.save();
	await expect(app.text('Saved Sumatriptan 50 mg and Ibuprofen 400 mg')).toBeVisible();
});

test("a medicine's chip lends the dose for the entry's time, and a correction its own", async ({
	app,
}) => {
	const insulin = (clock, amount) =>
		everyDay(7, (day) => entry(`${day}T${clock}`, 'medication', 'Insulin', { amount }));
	const slip = entry(`${TODAY}T08:00`, 'medication', 'Ibuprofen', { amount: '400 mg' });
	const entries = [...insulin('08:00', '4 units'), ...insulin('22:00', '20 units'), slip];
	await app.open({ diary: { entries } });
	await app.tap(app.row('Ibuprofen'));
	await app.tap('Insulin');
	await app.expectFields({ Name: 'Insulin', Dose: '4 units' });
	await app.tap('Ibuprofen');
	await app.expectFields({ Dose: '400 mg' });
});
