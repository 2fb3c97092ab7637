import Papa from 'papaparse';
import { readRows } from '../testing/browserStore.js';
import { damagedDay, manualSteps } from './diaries.js';
import { entry, sleep, TODAY, YESTERDAY } from './samples.js';
import { download, expect, test } from './surroundings.js';

const HEADER =
	'date,time,category,name,amount,intensity,duration_min,body_area,sleep_hours,sleep_quality,note';

const openExport = (app, diary) => app.open({ path: '/settings/export', diary });
const rowsOf = ({ text }) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;
const food = (time, name) => entry(time, 'food', name);

test.describe('on an American phone', () => {
	test.use({ locale: 'en-US', timezoneId: 'America/Los_Angeles' });

	test('exporting all gives the header, a row each and a quoted note', async ({ app, page }) => {
		const entries = [
			entry('2027-01-05T21:15', 'symptom', 'Pain', { intensity: 0, durationMin: 0 }),
			entry('2027-01-04T08:00', 'food', 'Toast', { amount: '2', note: 'butter, jam' }),
			sleep('2027-01-04T23:00', '2027-01-05T06:30', { sleepQuality: 2 }),
		];
		await app.open({
			path: '/settings',
			diary: { entries, dailySteps: [manualSteps('2027-01-03', 7000)] },
		});
		await app.tap('Export');
		const { name, text } = await download({ app, page }, 'Export CSV');

		expect(name).toBe('symptom-log-20270103-20270105.csv');
		expect(text.replace(/\r\n$/, '').split('\r\n')).toEqual([
			`\ufeff${HEADER}`,
			'2027-01-03,,steps,,7000,,,,,,',
			'2027-01-04,08:00,food,Toast,2,,,,,,"butter, jam"',
			'2027-01-05,06:30,sleep,,,,,,7.5,2,',
			'2027-01-05,21:15,symptom,Pain,,0,0,,,,',
		]);
		await expect(app.text('Exported 4 rows')).toBeVisible();
		const [{ lastExportAt }] = await readRows(page, 'settings');
		expect(lastExportAt).toMatch(/^2027-01-06T20:0/);
	});
});

test('any text survives a CSV reader, and formulas are disarmed', async ({ app, page }) => {
	const plain = ['She said "no", twice', 'one\ntwo\r\nthree', '頭痛 صداع 🤕'];
	const formulas = ['=1+1', '+49 30', '-2 today\nand more', '@home', '\tx', '\rx'];
	const entries = [...plain, ...formulas].map((note, hour) =>
		entry(`${TODAY}T0${hour}:30`, 'note', null, { note }),
	);
	await openExport(app, { entries });
	const rows = rowsOf(await download({ app, page }, 'Export CSV'));
	expect(rows.map(({ note }) => note)).toEqual([...plain, ...formulas.map((text) => `'${text}`)]);
});

test('the range is inclusive local days, and categories can be left out', async ({ app, page }) => {
	const entries = [
		food('2027-01-02T23:59', 'Before'),
		food('2027-01-03T00:00', 'First'),
		entry('2027-01-03T12:00', 'drink', 'Tea'),
		food('2027-01-04T23:59', 'Last'),
		food('2027-01-05T00:00', 'After'),
	];
	await openExport(app, { entries, dailySteps: [manualSteps('2027-01-03', 7000)] });
	await app.field('From').fill('2027-01-03');
	await app.field('To').fill('2027-01-04');
	await app.tap(/^\W*Drink$/);
	await app.tap(/^\W*Steps$/);
	const file = await download({ app, page }, 'Export CSV');
	expect(file.name).toBe('symptom-log-20270103-20270104.csv');
	expect(rowsOf(file).map(({ name }) => name)).toEqual(['First', 'Last']);
});

test('an empty or backwards range is explained and exports nothing', async ({ app, page }) => {
	const downloads = [];
	page.on('download', (file) => downloads.push(file));
	await openExport(app, { entries: [food('2027-01-01T08:00', 'Toast')] });
	await app.field('From').fill(TODAY);
	await app.tap('Export CSV');
	await expect(app.error()).toHaveText('No entries in this range');

	await app.field('To').fill(YESTERDAY);
	await app.tap('Export CSV');
	await expect(app.error()).toHaveText(/From.*after.*To/);
	expect(downloads).toEqual([]);
	expect(await readRows(page, 'settings')).toMatchObject([{ lastExportAt: null }]);
});

test('a day that could not be read is named', async ({ app, page }) => {
	await openExport(app, {
		entries: [food(`${TODAY}T08:00`, 'Toast')],
		raw: damagedDay('2027-01-02'),
	});
	expect(rowsOf(await download({ app, page }, 'Export CSV'))).toHaveLength(1);
	await expect(app.text(/could not be read.*2 Jan/)).toBeVisible();
});

test('the rows are counted before they are written, for each ready-made range', async ({
	app,
	page,
}) => {
	const days = ['2026-10-06', '2026-10-07', '2026-12-07', '2026-12-08', TODAY];
	const entries = days.map((day) => food(`${day}T08:00`, 'Toast'));
	await openExport(app, { entries, dailySteps: [manualSteps(TODAY, 7000)] });
	await expect(app.text('6 rows to export')).toBeVisible();
	await app.tap('Last 3 months');
	await expect(app.text('5 rows to export')).toBeVisible();
	await app.tap('Last 30 days');
	await app.tap(/^\W*Steps$/);
	await expect(app.text('2 rows to export')).toBeVisible();
	const file = await download({ app, page }, 'Export CSV');
	expect([file.name, rowsOf(file).length]).toEqual(['symptom-log-20261208-20270106.csv', 2]);
});
