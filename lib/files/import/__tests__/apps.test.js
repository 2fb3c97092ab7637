import {
	BEARABLE,
	DAYLIO,
	FITBIT,
	MIGRAINE_BUDDY,
	OURA,
	SLEEP_CYCLE,
	VISIBLE,
} from '@/testing/csvFiles';
import { setZone } from '@/testing/zone';
import { planOf, resultOf } from './planning';

beforeEach(() => setZone('Europe/Berlin'));

test('Bearable: quarters of the day, units in brackets, and quality in a row of its own', async () => {
	expect(await resultOf(BEARABLE)).toEqual([
		'2026-09-21 07:40 medication | Bisoprolol | 2.5 mg',
		'2026-09-21 09:00 food | Figs',
		'2026-09-21 09:00 food | Salt, pepper crisps',
		'2026-09-21 12:00 activity | Gardening',
		'2026-09-21 18:30 note | Energy: 2, Poor\nBusy shift',
		'2026-09-21 21:00 symptom | Hip (left) ache | 8/10',
		'2026-09-22 06:15 sleep | 6.5 h | 2/5',
		'2026-09-21 steps | 5310',
	]);
	expect(await planOf(BEARABLE)).toMatchObject({
		appName: 'Bearable',
		ignored: ['Heart rate'],
		additions: { rows: { added: 8, here: 0, empty: 1 } },
	});
});

test('Migraine Buddy: guessed triggers stay in the note, and the place stays out', async () => {
	expect(await resultOf(MIGRAINE_BUDDY)).toEqual([
		'2026-08-19 22:10 symptom | Migraine | 9/10 | 110 min | Right Eye | Potential triggers: Heat, Red wine',
		'2026-08-19 22:10 symptom | Vomiting',
		'2026-08-19 22:10 symptom | Aura',
		'2026-08-19 22:10 medication | Naproxen | 2 x 250 mg | Helpful Medication',
		'2026-08-20 00:00 symptom | Migraine | 9/10 | 1440 min | Right Eye',
		'2026-08-21 00:00 symptom | Migraine | 9/10 | 130 min | Right Eye',
		'2026-09-02 05:30 symptom | Migraine | 0/10 | 45 min | Aura only',
	]);
});

test('Daylio: moods are notes, and a tag is an activity until it is marked as a symptom', async () => {
	expect(await resultOf(DAYLIO, { names: { 'activity:cramps': 'symptom' } })).toEqual([
		'2026-06-11 00:30 note | Mood: rad',
		'2026-06-12 22:05 activity | choir',
		'2026-06-12 22:05 symptom | cramps',
		'2026-06-12 22:05 note | Mood: bad\nLong day\nTea & toast.\nEarly night.',
	]);
});

test('Daylio, early: the year is apart from a date in the language of the phone', async () => {
	const file =
		'year,date,weekday,time,mood,activities,note\n2018,9 października,wtorek,20:00,źle,"",""';
	expect(await resultOf(file)).toEqual(['2018-10-09 20:00 note | Mood: źle']);
});

test('Visible: a scale of 0 to 3 that measurements and exertion share', async () => {
	expect(await resultOf(VISIBLE)).toEqual([
		'2026-07-01 12:00 symptom | Brain fog | 3/10',
		'2026-07-01 12:00 activity | Socially demanding | Level 2 of 3',
		'2026-07-02 12:00 symptom | No symptoms | 0/10',
	]);
});

test('Sleep Cycle: steps go to the day before the night, and impossible nights are listed', async () => {
	expect(await resultOf(SLEEP_CYCLE)).toEqual([
		'2026-02-04 06:50 sleep | 6.5 h | 3/5 | Coffee',
		'2026-02-05 06:00 sleep | 8 h | 5/5',
		'2026-02-03 steps | 4120',
		'line 4: Its sleep lasts more than 24 hours',
		'line 5: “1970-01-01 00:00:00” is too long ago to be a real date',
	]);
});

test('Fitbit, in French: only the sections of steps and sleep count', async () => {
	expect(await resultOf(FITBIT)).toEqual([
		'2026-04-21 06:00 sleep | 7.3 h',
		'2026-04-20 steps | 10380',
	]);
	expect((await planOf(FITBIT)).additions.rows).toEqual({ added: 2, here: 0, empty: 3 });
});

test('Oura: offsets keep their instants through a clock change and a journey', async () => {
	expect(await resultOf(OURA)).toEqual([
		'2026-10-25 07:00 sleep | 9 h | 5/5',
		'2026-10-28 10:30 sleep | 6 h | 3/5',
		'2026-10-25 steps | 6004',
		'2026-10-26 steps | 12870',
	]);
});
