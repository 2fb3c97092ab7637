import { clockOfMinute } from '@/lib/days';
import { setZone } from '@/testing/zone';
import { resultOf } from './planning';

const UNCLEAR = 'can mean more than one time. Write or format it like 07:30';

const linesOf = async (headings, ...rows) => {
	const file = [`Date;${headings}`, ...rows.map((row) => `2026-03-14;${row}`)].join('\n');
	return (await resultOf(file)).map((line) => line.replace('2026-03-14 ', ''));
};
const clocksOf = async (times) =>
	(await linesOf('Time;Severity', ...times.map((time) => `${time};5`))).map((line) =>
		line.endsWith(UNCLEAR) ? 'unclear' : line.split(' symptom')[0],
	);

beforeEach(() => setZone('Europe/Berlin'));

describe('a time written as a number with a point', () => {
	test.each([
		['0.25', '06:00'],
		['0,25 0,5', '06:00 12:00'],
		['0.25 0.35 0.375 0.75', '06:00 08:24 09:00 18:00'],
		['4.1666666666666664E-2 0.3333 8:15', '01:00 08:00 08:15'],
		['0.25 7.30', '00:25 07:30'],
		['00.25 0.50', '00:25 00:50'],
		['7.15 0.3', '07:15 unclear'],
		['0.35', 'unclear'],
		['7.30 0.375 0.25', '07:30 09:00 unclear'],
	])('in a column of %s is %s', async (times, clocks) => {
		expect(await clocksOf(times.split(' '))).toEqual(clocks.split(' '));
	});

	test('is not hours and minutes beside decimal hours', async () => {
		expect(await clocksOf(['7.25', '7.75'])).toEqual(['unclear', 'line 3: “7.75” is not a time']);
	});

	test.each([4, 5, 9, 15])('is right for every minute, saved to %i places', async (places) => {
		const minutes = Array.from({ length: 1440 }, (_, minute) => minute);
		const saved = minutes.map((minute) => Number((minute / 1440).toFixed(places)));
		expect(await clocksOf(saved)).toEqual(minutes.map(clockOfMinute));
	});

	test.each([
		['Bedtime;Wake time', '0.9375;0.25', '06:00 sleep | 7.5 h'],
		['Bedtime;Wake time', '0.25;7.55', '07:55 sleep | 7.5 h'],
		['Wake time;Hours slept', '0.25;0.3125', '06:00 sleep | 7.5 h'],
		['Start;End', '0.25;0.5', '06:00 symptom | Pain | 360 min'],
	])('under %s, %s is %s', async (headings, row, line) => {
		expect(await linesOf(headings, row)).toEqual([line]);
	});
});

describe('a time for one thing in a row', () => {
	const [GOUT, ADVIL] = ['09:00 symptom | Gout', '10:30 medication | Advil'];

	test.each([
		[
			'Time;Symptom;Medication;Dose;Time taken',
			'9:00;Gout;Advil;1 g;10:30',
			[GOUT, `${ADVIL} | 1 g`],
		],
		['Time taken;Medication;Onset;Symptom', '10:30;Advil;9:00;Gout', [GOUT, ADVIL]],
		['Time;Med time;Meds;Symptom', '9:00;10:30;Advil;Gout', [GOUT, ADVIL]],
		['Time;Symptom;Medicine;Taken at', '0.375;Gout;Advil;0.4375', [GOUT, ADVIL]],
		['Uhrzeit;Symptom;Medikament;Einnahmezeit', '9:00;Gout;Advil;10.30', [GOUT, ADVIL]],
		['Time;Symptom;Medication;Time', '9:00;Gout;Advil;10:30', [GOUT, ADVIL]],
		['Time;Symptom;Time;Medication', '9:00;Gout;10:30;Advil', [GOUT, ADVIL]],
		['Time;Symptom;Medication', '9:00;Gout;Advil 1 g at 10:30', [GOUT, `${ADVIL} | 1 g`]],
		['Time;Symptom;Advil', '9:00;Gout;10:30', [GOUT, ADVIL]],
		['Time;Name;Dose;Time taken', '9:00;Advil;1 g;10:30', [`${ADVIL} | 1 g`]],
		['Symptom;Medication;Time taken', 'Gout;Advil;10:30', [ADVIL, '12:00 symptom | Gout']],
		['Time;Medication;Time taken', '10:30;Advil;', [ADVIL]],
		['Time;Meds;Time taken', '23:00;Advil;0:30', ['2026-03-15 00:30 medication | Advil']],
		['Time;Meds;Time taken', '23:00;Advil;10:30', [ADVIL]],
		['Time;Meds;Time taken', '9:00;Advil;2026-03-16 7:00', ['2026-03-16 07:00 medication | Advil']],
		['Time;Meds;Time taken', '9:00;Advil, Zomig;10:30, 2pm', [ADVIL, '14:00 medication | Zomig']],
		['Med 1;Time 1;Med 2;Time 2', 'Advil;10:30;Zomig;14:00', [ADVIL, '14:00 medication | Zomig']],
		['Time 1;Med 1;Time 2;Med 2', '10:30;Advil;14:00;Zomig', [ADVIL, '14:00 medication | Zomig']],
		[
			'Meds;Dose;Times taken',
			'Advil;1 g;10:30 and 16:00',
			[`${ADVIL} | 1 g`, '16:00 medication | Advil | 1 g'],
		],
		[
			'Lunch;Dinner;Lunch time;Dinner time',
			'Soup;Rice;13:00;19:00',
			['13:00 food | Soup', '19:00 food | Rice'],
		],
		[
			'Meal time;Food;Symptom;Symptom time;End',
			'8:00;Eggs;Gout;9:00;9:45',
			['08:00 food | Eggs', `${GOUT} | 45 min`],
		],
		['Time;Meds;Screen time;Logged at;Times taken', '10:30;Advil;3:10;22:00;1', [ADVIL]],
		[
			'Time;Meds;Aspirin taken',
			'10:30;Advil;300',
			[ADVIL, '10:30 medication | Aspirin taken | 300'],
		],
		['Time;Symptoms;Time;Medication', '9:00;Gout;10:30;Advil', [GOUT, ADVIL]],
		['Time;Symptom;Advil;Advil time', '9:00;Gout;yes;10:30', [GOUT, ADVIL]],
		[
			'Time;Meds;Time taken',
			'9:00;A, B, C;9:30, 9:45',
			['line 2: “9:30, 9:45” is not one time for each of 3 names'],
		],
	])('%s: %s', async (headings, row, lines) => {
		expect(await linesOf(headings, row)).toEqual(lines);
	});

	test('in words goes in the note, and a mistyped one leaves its row out', async () => {
		const rows = ['10:30', '10:30', '5 min later', '25:30'].map((time) => `9:00;Advil;${time}`);
		expect(await linesOf('Time;Meds;Time taken', ...rows)).toEqual([
			'09:00 medication | Advil | Time taken: 5 min later',
			ADVIL,
			ADVIL,
			'line 5: “25:30” is not a time',
		]);
	});
});
