import { simulateDiary } from '../testing/diary.js';
import { expect, test } from './fixtures.js';
import { daysAgo, entry, TODAY, usualWeek, YESTERDAY } from './samples.js';

const CHIP = /^Log again: /;

const chip = (app, name) => app.button(new RegExp(`${CHIP.source}.*${name}`));

/** Each chip's first word and where it is, however far the chips have been swiped. */
const chipPlaces = (app) =>
	app.button(CHIP).evaluateAll((chips) =>
		chips.map((one) => {
			const { x, y, width } = one.getBoundingClientRect();
			return [one.ariaLabel.split(' ')[2], x - chips[0].getBoundingClientRect().x, y, width];
		}),
	);

test('chips stay where they are through logging, rating and a new quarter-hour', async ({
	app,
	page,
}) => {
	await app.open({ now: `${TODAY}T09:59`, diary: usualWeek() });
	await expect(app.button(CHIP)).toHaveCount(6);
	await page.evaluate(() => document.fonts.ready);
	const places = await chipPlaces(app);

	for (const name of ['Coffee', 'Ibuprofen', 'Vitamin D']) {
		await app.tap(chip(app, name));
		await expect(app.row(name)).toBeVisible();
		expect(await chipPlaces(app)).toEqual(places);
	}
	await page.clock.fastForward('01:00');
	await app.tap(chip(app, 'Headache'));
	await expect(app.button('Intensity 10')).toBeVisible();
	expect(await chipPlaces(app)).toEqual(places);
});

test('a double tap logs once, on a chip and on the scale', async ({ app }) => {
	await app.open({ diary: usualWeek() });
	await app.doubleTap(chip(app, 'Coffee'));
	await app.doubleTap(chip(app, 'Headache'));
	await app.doubleTap(app.button('Intensity 4'));
	await app.expectRows(['12:00, Coffee', '12:00, Headache, 4/10']);
	expect(await app.stored()).toHaveLength(usualWeek().entries.length + 2);
});

test('a medicine logged today shows when', async ({ app }) => {
	await app.open({ diary: usualWeek() });
	await expect(chip(app, 'Ibuprofen')).not.toContainText('Taken');
	await app.tap(chip(app, 'Ibuprofen'));
	await expect(chip(app, 'Ibuprofen')).toContainText('Taken 12:00');
});

test('the hour decides the order, and what was just logged drops', async ({ app, page }) => {
	await app.open({ now: `${TODAY}T10:00`, diary: usualWeek() });
	const likeliest = app.button(CHIP).filter({ hasNotText: 'Headache' }).first();
	await expect(likeliest).toContainText('Coffee');
	await app.tap(likeliest);
	await app.expectRows(['10:00, Coffee']);
	await page.clock.fastForward('05:00');
	await expect(likeliest).toContainText('Walk');
});

test('a long press opens the editor filled in, without the old note', async ({ app, page }) => {
	await app.open({ diary: usualWeek() });
	await chip(app, 'Porridge').hover();
	await page.mouse.down();
	await app.expectFields({ Name: 'Porridge', Amount: '1 bowl', Note: '', Date: TODAY });
	await page.mouse.up();
	expect(await app.stored()).toHaveLength(usualWeek().entries.length);
});

test('on an earlier day a tap opens the editor for that day', async ({ app }) => {
	await app.open({ diary: usualWeek() });
	await app.tap('Previous day');
	await app.tap(chip(app, 'Coffee'));
	await app.expectFields({ Name: 'Coffee', Amount: '1 cup', Date: YESTERDAY });
	await app.save();
	await expect(app.row('Coffee')).toHaveCount(2);
});

test('"Log again now" repeats an entry, but never its note or intensity', async ({ app }) => {
	const entries = [
		entry(`${TODAY}T08:00`, 'food', 'Toast', { amount: '2', note: 'Burnt' }),
		entry(`${TODAY}T09:00`, 'symptom', 'Cramp', { intensity: 8, bodyArea: 'Calf', note: 'Bad' }),
	];
	await app.open({ diary: { entries } });
	await app.tap(app.row('Toast'));
	await app.tap(/Log again now/);
	await app.tap(app.row('Cramp'));
	await app.tap(/Log again now/);
	await app.expectFields({ Time: '12:00' });
	await app.save();
	expect(await app.stored()).toMatchObject([
		...entries,
		{ name: 'Toast', amount: '2', note: null },
		{ name: 'Cramp', bodyArea: 'Calf', intensity: null, note: null },
	]);
});

test.describe('name chips in the editor', () => {
	const names = (app) =>
		app.field('Recent names').getByRole('button').filter({ hasNotText: 'One more' });

	test('several show each dose before Save', async ({ app }) => {
		await app.open({ path: '/entry?category=medication', diary: usualWeek() });
		await app.tap('Ibuprofen');
		await app.tap('Magnesium');
		await app.fill({ 'Dose for Magnesium': '100 mg' });
		await expect(app.text('Ibuprofen 400 mg and Magnesium 100 mg')).toBeInViewport();
		await app.save();
		await app.expectRows(['12:00, Ibuprofen, 400 mg', '12:00, Magnesium, 100 mg']);
	});

	test('choosing one keeps a dose that was typed first', async ({ app }) => {
		await app.open({ path: '/entry?category=medication', diary: usualWeek() });
		await app.fill({ Dose: '200 mg' });
		await app.tap('Ibuprofen');
		await app.expectFields({ Name: 'Ibuprofen', Dose: '200 mg' });
	});

	test('typing narrows them and finds an old name', async ({ app }) => {
		const { entries } = simulateDiary({ count: 1200, seed: 1, now: +new Date(TODAY) });
		const old = entry(`${daysAgo(700)}T12:00`, 'food', 'Kedgeree', { amount: '1 plate' });
		await app.open({ path: '/entry?category=food', diary: { entries: [old, ...entries] } });
		await app.fill({ Name: 'kedg' });
		await expect(names(app)).toHaveText(['Kedgeree']);
		await app.tap('Kedgeree');
		await app.expectFields({ Name: 'Kedgeree', Amount: '1 plate' });
	});

	test('case and spacing make one chip, and a corrected typo loses its own', async ({ app }) => {
		const entries = ['green  tea', 'Green tea', 'Cofee', 'Watr'].map((name, index) =>
			entry(`${TODAY}T0${index}:00`, 'drink', name),
		);
		await app.open({ diary: { entries } });
		await app.tap(app.row('Cofee'));
		await app.fill({ Name: 'Coffee' });
		await app.save();
		await app.tap(app.row('Watr'));
		await app.deleteOpenEntry();
		await expect(app.button(CHIP)).toHaveCount(2);
		await expect(chip(app, 'Cofee')).toBeHidden();
		await app.tap('Add Drink');
		await expect(names(app).filter({ hasText: /cof|green|watr/i })).toHaveText([
			'Coffee',
			'Green tea',
		]);
	});
});

test('with no history, a common body area and a duration are one tap each', async ({ app }) => {
	await app.open({ path: '/entry?category=symptom' });
	await app.tap('Head');
	await app.tap('30 min');
	await app.save();
	await app.expectRows(['12:00, Pain, Head · 30 min']);
});

test('on a small phone with 200 names, logging stays within reach', async ({ app, page }) => {
	await page.setViewportSize({ width: 320, height: 568 });
	const dishes = Array.from({ length: 200 }, (_, index) =>
		entry(`${daysAgo(1 + (index % 40))}T1${index % 9}:30`, 'food', `Home-made dish ${index}`),
	);
	await app.open({ diary: { entries: [...dishes, ...usualWeek().entries] } });
	await expect(app.button(CHIP)).toHaveCount(9);
	await expect(app.field('Quick add')).toBeInViewport({ ratio: 1 });
	await app.tap(chip(app, 'Coffee'));
	await expect(app.row('Coffee')).toBeInViewport();
	await expect(app.button('Undo')).toBeInViewport({ ratio: 1 });
	await app.tap('Add Food');
	await expect(app.field('Recent names').getByRole('button').first()).toBeInViewport({ ratio: 1 });
	await expect(app.button('Save')).toBeInViewport({ ratio: 1 });
});

test('"Save and add another" offers every name again, and Save then adds nothing', async ({
	app,
}) => {
	await app.open({ diary: { entries: [entry(`${YESTERDAY}T09:00`, 'symptom', 'Nausea')] } });
	await app.tap('Add Symptom/Pain');
	await app.field('Name').fill('Aura');
	await app.tap('Save and add another');
	await expect(app.button('Nausea')).toBeVisible();
	await app.save();
	expect((await app.stored()).map(({ name }) => name)).toEqual(['Nausea', 'Aura']);
});
