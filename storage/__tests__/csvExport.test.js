import Papa from 'papaparse';
import { CATEGORY_KEYS } from '@/constants/categories';
import { simulateDiary } from '@/testing/diary';
import { fieldsAt, manualSteps, stored } from '@/testing/entries';
import { emptyStore, putRaw, restoreRows } from '@/testing/storedDiary';
import { buildCsv } from '../csvExport';

const exportCsv = (choice) =>
	buildCsv({ categories: [...CATEGORY_KEYS, 'steps'], ...choice }, () => {});
const momentsIn = ({ text }) =>
	Papa.parse(text, { header: true }).data.map(({ date, time }) => `${date} ${time}`.trim());

beforeEach(emptyStore);

describe('a short diary', () => {
	const TIMES = ['2027-01-04 23:59', '2027-01-05 00:00', '2027-01-06 23:59', '2027-01-07 00:00'];
	beforeEach(() =>
		restoreRows({
			entries: TIMES.map((time) => stored(fieldsAt(time, 'note'))),
			dailySteps: [manualSteps('2027-01-02', 7000)],
		}),
	);

	test('"All" is named by the first and last dates with data', async () => {
		const { file } = await exportCsv();
		expect(file.name).toBe('symptom-log-20270102-20270107.csv');
		expect(momentsIn(file)).toEqual(['2027-01-02', ...TIMES]);
	});

	test('a range is inclusive local days', async () => {
		const { file } = await exportCsv({ from: '2027-01-05', to: '2027-01-06' });
		expect(file.name).toBe('symptom-log-20270105-20270106.csv');
		expect(momentsIn(file)).toEqual(TIMES.slice(1, 3));
	});

	test('steps are a category like the others', async () => {
		expect(momentsIn((await exportCsv({ categories: ['steps'] })).file)).toEqual(['2027-01-02']);
		expect(momentsIn((await exportCsv({ categories: ['note'] })).file)).toEqual(TIMES);
	});

	test('a range with nothing in it gives no file', async () => {
		expect(await exportCsv({ from: '2027-01-03', to: '2027-01-03' })).toMatchObject({ file: null });
	});

	test('a day that cannot be read is named, and the rest is exported', async () => {
		await putRaw({ 'entries:2027-01-10': 'damaged' });
		const { rowCount, damagedDays } = await exportCsv();
		expect([rowCount, damagedDays]).toEqual([5, expect.arrayContaining(['2027-01-10'])]);
	});
});

test('a long diary comes out whole and oldest first', async () => {
	const diary = simulateDiary({ count: 1000, seed: 7, now: Date.UTC(2026, 9, 1) });
	await restoreRows(diary);
	const moments = momentsIn((await exportCsv()).file);
	expect(moments).toHaveLength(diary.entries.length + diary.dailySteps.length);
	expect(moments).toEqual([...moments].sort());
});
