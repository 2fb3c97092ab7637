import { setZone } from '@/testing/zone';
import { planOf, resultOf } from './planning';

const fileOf = (...dates) => ['Date\tSeverity', ...dates.map((date) => `${date}\t5`)].join('\n');
const momentsOf = async (...input) =>
	(await resultOf(...input)).map((line) => line.split(' symptom')[0]);

beforeEach(() => setZone('Europe/Berlin'));

test.each([
	...['2026-03-14', '2026/3/14', '2026.03.14', '20260314', '2026年3月14日', '٢٠٢٦-٠٣-١٤', '46095'],
	...['14/3/26', '3/14/2026', '14.03.2026', '14. 3. 2026', '14-03-2026', '2026-03-14 00:00:00'],
	...['14 Mar 2026', '14-Mar-26', '14th March 2026', 'March 14, 2026', 'MAR. 14TH 2026'],
	...['Sat 14 Mar 2026', 'Saturday, March 14, 2026', 'Sa., 14.03.2026', '2026-03-14 (Sat)'],
	...['14. März 2026', '14 mars 2026', '14 de marzo de 2026', '14 марта 2026', '2026-Mar-14'],
	...['2026年3月14日(土)', '2026년 3월 14일', '2026. 3. 14.'],
])('%j is 14 March, at noon', async (date) => {
	expect(await momentsOf(fileOf(date))).toEqual(['2026-03-14 12:00']);
});

test.each([
	...[
		'2026-03-14T19:30',
		'14/03/2026 19:30:00',
		'3/14/26 7:30\u202fPM',
		'Mar 14, 2026 at 7:30 p.m.',
	],
	...['2026-03-14T18:30:00.000Z', '2026-03-15 00:00:00+05:30', '2026-03-14 14:30:00 -0400'],
	...['2026/03/14 8:30:00 PM GMT+2', '46095.8125', '1773513000'],
	...[
		'2026/03/14 7:30:00 PM EST',
		'2026-03-14T18:30:00Z[Europe/London]',
		'March 14, 2026 8:30 PM (GMT+2)',
	],
	...['Sat Mar 14 2026 14:30:00 GMT-0400 (Eastern Daylight Time)', '2026-03-14 18:30 GMT'],
	...['2026. 3. 14. 오후 7:30:00', '2026/3/14 下午7:30', '2026年3月14日 19時30分'],
])('%j is 19:30 in Berlin', async (date) => {
	expect(await momentsOf(fileOf(date))).toEqual(['2026-03-14 19:30']);
});

test.each([
	['7.05', '07:05'],
	['0705', '07:05'],
	['19h30', '19:30'],
	['19 Uhr', '19:00'],
	['7pm', '19:00'],
	['12:10 AM', '00:10'],
	['12:10 pm', '12:10'],
	['Evening', '21:00'],
	['Après-midi', '15:00'],
	['around 4pm', '16:00'],
	['~7:05', '07:05'],
	['kl. 7.05', '07:05'],
	['午後3時', '15:00'],
	['0.354166667', '08:30'],
	['1899-12-30 07:05:00', '07:05'],
])('the time %j is %s', async (time, clock) => {
	const file = `Date,Time,Severity\n2026-03-14,${time},5`;
	expect(await momentsOf(file)).toEqual([`2026-03-14 ${clock}`]);
});

describe('the order of day and month', () => {
	test('is settled by one date, however far down', async () => {
		const dates = [...Array(500).fill('1/2/26'), '13/2/26'];
		expect((await momentsOf(fileOf(...dates)))[0]).toBe('2026-02-01 12:00');
	});

	test.each([[['1/2/26']], [['01.02.2026', '03.02.2026']], [['1/2/26', '13/2/26', '2/13/26']]])(
		'is asked for with %j',
		async (dates) => {
			expect(await planOf(fileOf(...dates))).toMatchObject({
				additions: null,
				dateQuestion: { text: dates[0], dayFirst: '2026-02-01', monthFirst: '2026-01-02' },
			});
		},
	);

	test('is not asked for when it makes no difference', async () => {
		expect(await momentsOf(fileOf('2/2/26'))).toEqual(['2026-02-02 12:00']);
	});

	test('once known, is never turned round for one row', async () => {
		expect(
			await momentsOf(fileOf('1/2/26', '13/2/26', '2/14/26'), { dateOrder: 'dayFirst' }),
		).toEqual([
			'2026-02-01 12:00',
			'2026-02-13 12:00',
			'line 4: “2/14/26” has its day and month the other way round from the rest',
		]);
	});
});
