import { CATEGORY_KEYS } from '@/constants/categories';
import { BEARABLE, longSheet, pickedFile } from '@/testing/csvFiles';
import { simulateDiary } from '@/testing/diary';
import { fieldsAt, sleepFields } from '@/testing/entries';
import { emptyStore, readDiary, restoreRows, saveEntries } from '@/testing/storedDiary';
import { setZone } from '@/testing/zone';
import { buildCsv } from '../csvExport';
import { openImport } from '../csvImport';
import { eraseDiary } from '../erase';
import { saveManualSteps } from '../steps';

const ignore = () => {};
const open = (text) => openImport(pickedFile(text));

async function imported(text) {
	const file = await open(text);
	await file.run({}, ignore);
	return file;
}

const exported = async () =>
	(await buildCsv({ categories: [...CATEGORY_KEYS, 'steps'] }, ignore)).file.text;

beforeEach(emptyStore);
beforeEach(() => setZone('Europe/Berlin'));

describe('our own CSV', () => {
	beforeEach(async () => {
		await restoreRows(simulateDiary({ count: 300, seed: 5 }));
		await saveManualSteps('2024-10-26', 0);
		const food = (time, name, values) => fieldsAt(time, 'food', { name, ...values });
		await saveEntries([
			food('2024-10-27T00:50Z', 'Before the clocks go back'),
			food('2024-10-27T01:10Z', 'After the clocks go back'),
			food('2024-10-27T09:00', '=1+1', { amount: '-', note: 'a;b\r\n"c"\td' }),
			food('2024-10-27T09:00', "'=1+1", { amount: '1.0', note: 'none' }),
			food('2024-10-27T09:01', '😖'.repeat(80)),
			food('2024-10-27T09:02', 'None'),
			fieldsAt('2024-10-27T09:03', 'medication', { name: 'Aspirin 300 mg, coated' }),
			fieldsAt('2024-10-27T10:00', 'symptom', { name: 'Gout', intensity: 0, durationMin: 0 }),
			fieldsAt('2024-10-27T10:00', 'symptom', { name: 'No symptoms', intensity: 0 }),
			fieldsAt('2024-10-27T11:00', 'note'),
			sleepFields('2024-10-26T23:07:41', '2024-10-27T06:59:59', { sleepQuality: 1, note: '@home' }),
			sleepFields('2024-10-27T14:00', '2024-10-27T14:02'),
			sleepFields('2024-10-28T00:00', '2024-10-29T00:00'),
		]);
	});

	test('adds nothing to the diary that wrote it', async () => {
		const { additions } = await (await open(await exported())).plan({});
		expect(additions).toMatchObject({
			entries: [],
			steps: [],
			leftOut: [],
			rows: { added: 0, empty: 0 },
		});
	});

	test('comes out of an empty diary as the same file', async () => {
		const text = await exported();
		await emptyStore();
		await imported(text);
		expect(await exported()).toBe(text);
	});
});

test('our own CSV is known after a spreadsheet has saved it again', async () => {
	await saveEntries([
		sleepFields('2026-03-13T23:00', '2026-03-14T06:21'),
		fieldsAt('2026-03-14T19:05:30', 'drink', { name: 'Tea', note: '-ish' }),
	]);
	const file = await imported(
		[
			'date;time;category;name;amount;intensity;duration_min;body_area;sleep_hours;sleep_quality;note',
			'14.03.26;6:21:00 AM;sleep;;;;;;7,4;;',
			'14.03.26;7:05:00 PM;drink;Tea;;;;;;;-ish',
			'15.03.26;;steps;;7.200;;;;;;',
		].join('\n'),
	);
	expect(file.addedCount()).toBe(1);
	expect((await readDiary()).dailySteps).toMatchObject([{ date: '2026-03-15', count: 7200 }]);
});

describe('our own CSV from another zone', () => {
	const doses = (...times) =>
		times.map((time) => fieldsAt(time, 'medication', { name: 'Aspirin' }));

	test.each(['America/New_York', 'Asia/Kathmandu', 'Australia/Sydney', 'Africa/Lagos'])(
		'adds nothing to the diary that wrote it, now in %s',
		async (zone) => {
			for (const day of ['2026-01-14', '2026-07-14']) {
				await saveEntries([
					...doses(`${day}T08:00`, `${day}T14:00`, `${day}T20:00`),
					fieldsAt(`${day}T23:41:09`, 'food', { name: 'Figs' }),
					sleepFields(`${day}T00:10`, `${day}T07:00`),
				]);
			}
			const text = await exported();
			setZone(zone);
			expect((await imported(`${text}\n2026-07-20,09:00,food,Rice`)).addedCount()).toBe(1);
		},
	);

	test('is not what evening doses are, beside the same ones in the morning', async () => {
		const at = (clock) => doses(...[11, 12, 13, 14].map((date) => `2026-03-${date}T${clock}`));
		await saveEntries(at('20:00'));
		const text = await exported();
		await emptyStore();
		await saveEntries(at('08:00'));
		expect((await imported(text)).addedCount()).toBe(4);
	});
});

test('a file that was imported in one zone adds nothing in another', async () => {
	await imported(BEARABLE);
	setZone('Asia/Tokyo');
	expect((await imported(BEARABLE)).addedCount()).toBe(0);
});

test('Undo removes what was added, and nothing that was here or came since', async () => {
	await saveEntries([fieldsAt('2026-09-21T09:00', 'food', { name: 'Figs' })]);
	const file = await imported(BEARABLE);
	await saveEntries([fieldsAt('2026-09-21T12:00', 'activity', { name: 'Gardening' })]);
	const dose = (await readDiary()).entries.find(({ name }) => name === 'Bisoprolol');
	await saveEntries([{ amount: '5 mg' }], dose);

	expect([file.addedCount(), await file.undo(ignore)]).toEqual([7, 6]);
	expect(await readDiary()).toMatchObject({
		entries: [{ amount: '5 mg' }, { name: 'Figs' }, { name: 'Gardening' }],
		dailySteps: [],
	});
});

test('what is logged between the preview and the import is not added again', async () => {
	const file = await open(BEARABLE);
	await file.plan({});
	await imported(BEARABLE);
	await file.run({}, ignore);
	expect(file.addedCount()).toBe(0);
});

describe('an import that stops part-way', () => {
	const COUNT = 2500;
	const afterFirstWrite = (file, act) => () => file.addedCount() > 0 && act();

	test('is finished by importing the file again', async () => {
		const file = await open(longSheet(COUNT));
		const stop = afterFirstWrite(file, () => {
			throw new Error('Killed');
		});
		await expect(file.run({}, stop)).rejects.toThrow('Killed');
		expect(file.addedCount()).toBeLessThan(COUNT);

		await imported(longSheet(COUNT));
		expect((await readDiary()).entries).toHaveLength(COUNT);
	});

	test('adds nothing more once the diary has been erased', async () => {
		const file = await open(longSheet(COUNT));
		await expect(file.run({}, afterFirstWrite(file, eraseDiary))).rejects.toThrow('deleted');
		expect((await readDiary()).entries).toEqual([]);
	});
});
