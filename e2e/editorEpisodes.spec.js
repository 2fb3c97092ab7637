import { expect, test } from './fixtures.js';
import { daysAgo, entry, TODAY, utc, YESTERDAY } from './samples.js';
import { expectList } from './timelineView.js';

const migraine = (time, values) => entry(time, 'symptom', 'Migraine', { intensity: 8, ...values });

test('a 38-hour migraine is stored by day, shown on each, and undone at once', async ({
	app,
	page,
}) => {
	const begun = migraine(`${daysAgo(2)}T22:00`);
	await app.open({ path: '/timeline', diary: { entries: [begun] } });
	await app.tap(app.row('Migraine'));
	await app.fill({ 'Duration in minutes': '38 h' });
	await app.save();
	const [first, later] = [
		'22:00, Migraine, 8/10, 38 h',
		'22:00, Migraine, 8/10, Continuing · 38 h',
	];
	await expectList(page, ['6 Jan', later, '5 Jan', later, '4 Jan', first]);
	expect(await app.stored()).toMatchObject([
		{ id: begun.id, intensity: 8, durationMin: 120 },
		{ occurredAt: utc(`${YESTERDAY}T00:00`), intensity: 8, durationMin: 1440 },
		{ occurredAt: utc(`${TODAY}T00:00`), intensity: 8, durationMin: 720 },
	]);
	await app.tap('Undo');
	await expectList(page, ['4 Jan', '22:00, Migraine, 8/10, Symptom']);
	expect(await app.stored()).toEqual([begun]);
});

test('a continuing row opens the whole episode, to delete it or correct its end', async ({
	app,
}) => {
	const entries = [
		migraine(`${daysAgo(2)}T22:00`, { durationMin: 1200 }),
		migraine(`${YESTERDAY}T18:00`, { durationMin: 900, intensity: 4 }),
	];
	await app.open({ diary: { entries } });
	await app.tap(app.row('Migraine'));
	await app.expectFields({ Date: daysAgo(2), Time: '22:00', 'Duration in minutes': '35 h' });
	await app.deleteOpenEntry();
	await app.expectRows([]);
	expect(await app.stored()).toEqual([]);
	await app.tap('Undo');

	await app.tap(app.row('Migraine'));
	await app.fill({ 'Ends on': YESTERDAY });
	await expect(app.text('Saving removes 1 rating')).toBeInViewport();
	await app.fill({ 'Ends at': '20:30' });
	await app.save();
	await app.expectRows([]);
	expect(await app.stored()).toMatchObject([entries[0], { id: entries[1].id, durationMin: 150 }]);
});
