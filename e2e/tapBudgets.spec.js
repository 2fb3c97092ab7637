// Each job starts on Today, and is done once its row shows.
import { shiftDay } from '../lib/days.js';
import { expect, test } from './fixtures.js';
import { entry, everyDay, sleep, TODAY, usualWeek, utc, YESTERDAY } from './samples.js';

/** Does `job` and waits for `rows`, within a budget of taps. */
async function expectWithin(app, budget, job, rows) {
	app.taps = 0;
	await job();
	await app.expectRows(rows);
	expect(app.taps).toBeLessThanOrEqual(budget);
}

const tapping =
	(app, ...targets) =>
	async () => {
		for (const target of targets) await app.tap(target);
	};

const expectUndoInOneTap = (app) => expectWithin(app, 1, tapping(app, 'Undo'), []);

test('a usual food, drink, medicine or activity takes 1 tap, and 1 to undo', async ({ app }) => {
	await app.open({ diary: usualWeek() });
	for (const [name, detail] of Object.entries({
		Porridge: '1 bowl, Food',
		Coffee: '1 cup, Drink',
		Ibuprofen: '400 mg, Medication',
		Walk: '30 min, Activity',
	})) {
		const job = tapping(app, new RegExp(`^Log again: ${name}`));
		await expectWithin(app, 1, job, [`12:00, ${name}, ${detail}`]);
		await expectUndoInOneTap(app);
	}
});

test('a usual set takes 1 tap, and 1 to undo', async ({ app }) => {
	await app.open({ now: `${TODAY}T07:05`, diary: usualWeek() });
	await expectWithin(app, 1, tapping(app, /^Log again: Levothyroxine.*Vitamin D.*Magnesium/), [
		'07:05, Levothyroxine, 50 µg',
		'07:05, Vitamin D, 1000 IU',
		'07:05, Magnesium, 200 mg',
	]);
	await expectUndoInOneTap(app);
});

test('a usual symptom with a fresh intensity takes 2 taps, and 1 to undo', async ({ app }) => {
	await app.open({ diary: usualWeek() });
	await expectWithin(app, 2, tapping(app, /^Log again: Headache/, 'Intensity 0'), [
		'12:00, Headache, 0/10, Head, Symptom',
	]);
	await expectUndoInOneTap(app);
});

test('pain with an intensity takes 3 taps on a fresh install', async ({ app }) => {
	await app.open({ diary: null });
	await app.tap('Skip');
	async function job() {
		await app.tap('Add Symptom/Pain');
		await app.rate(7);
		await app.save();
	}
	await expectWithin(app, 3, job, ['12:00, Pain, 7/10']);
});

test('a recent name through the editor takes 3 taps', async ({ app }) => {
	await app.open({ diary: usualWeek() });
	await expectWithin(app, 3, tapping(app, 'Add Medication', 'Magnesium', 'Save'), [
		'12:00, Magnesium, 200 mg',
	]);
});

test('a meal of known items takes a tap for each and 2 more', async ({ app }) => {
	const meal = ['Rice', 'Dal', 'Naan'];
	const entries = meal.map((name, index) => entry(`${YESTERDAY}T1${index}:00`, 'food', name));
	await app.open({ diary: { entries } });
	const rows = meal.map((name) => `12:00, ${name}`);
	await expectWithin(app, meal.length + 2, tapping(app, 'Add Food', ...meal, 'Save'), rows);
});

test('back-dating by 15 minutes, an hour or a day takes 1 more tap', async ({ app }) => {
	await app.open({ diary: { entries: [entry('2027-01-01T10:00', 'drink', 'Coffee')] } });
	const backDate = (choice) => tapping(app, 'Add Drink', 'Coffee', choice, 'Save');
	const rows = ['11:00, Coffee', '11:45, Coffee'];
	await expectWithin(app, 4, backDate('15 minutes earlier'), rows.slice(1));
	await expectWithin(app, 4, backDate('1 hour earlier'), rows);
	await expectWithin(app, 4, backDate('Yesterday'), rows);
	expect((await app.stored())[1].occurredAt).toBe(utc(`${YESTERDAY}T12:00`));
});

test('recording that an attack or an activity has just ended takes 3 taps', async ({ app }) => {
	const entries = [
		entry(`${TODAY}T09:30`, 'symptom', 'Migraine'),
		entry(`${TODAY}T11:15`, 'activity', 'Walk'),
	];
	await app.open({ diary: { entries } });
	const end = (name) => tapping(app, app.row(name), /Ended now/, 'Save');
	const migraine = '09:30, Migraine, 2 h 30 min';
	await expectWithin(app, 3, end('Migraine'), [migraine, '11:15, Walk']);
	await expectWithin(app, 3, end('Walk'), [migraine, '11:15, Walk, 45 min']);
});

test('a usual night with its quality takes 3 taps', async ({ app }) => {
	const entries = everyDay(5, (day) => sleep(`${shiftDay(day, -1)}T22:15`, `${day}T06:45`));
	await app.open({ now: `${TODAY}T08:00`, diary: { entries } });
	await expectWithin(app, 3, tapping(app, 'Add Sleep', 'Quality 4, Good', 'Save'), [
		'06:45, Sleep, 8.5 h, 22:15 – 06:45 · Good',
	]);
});

test('a nap that has just ended takes 3 taps', async ({ app }) => {
	await app.open({ now: `${TODAY}T15:00` });
	await expectWithin(app, 3, tapping(app, 'Add Sleep', 'Nap of 1 h', 'Save'), [
		'15:00, Sleep, 1.0 h, 14:00 – 15:00',
	]);
});
