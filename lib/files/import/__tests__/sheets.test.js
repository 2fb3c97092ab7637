import { DAY_SHEET, EVENT_SHEET } from '@/testing/csvFiles';
import { setZone } from '@/testing/zone';
import { withRole } from '../roles';
import { planOf, resultOf } from './planning';

beforeEach(() => setZone('Europe/Berlin'));

describe('a row for each event', () => {
	test('headings in an unknown language are told by their values', async () => {
		expect(await resultOf(EVENT_SHEET)).toEqual([
			'2026-11-17 08:15 symptom | Päänsärky | 6/10 | 135 min',
			'2026-11-17 20:00 symptom | Huimaus | 2/10 | 20 min',
			'2026-11-28 22:00 symptom | Päänsärky | 9/10 | 120 min',
			'2026-11-29 00:00 symptom | Päänsärky | 9/10 | 1440 min',
			'2026-11-30 00:00 symptom | Päänsärky | 9/10 | 60 min',
			'line 7: “15” is outside the severity scale of 0 to 10',
		]);
	});

	test('a date in three columns is filled down, and unnamed rows share one name', async () => {
		const file = 'Year\tMonth\tDay\tIntensity\n2026\tMay\t30\t6\n\t\t31\t1\n\t6\t2\t8';
		expect(await resultOf(file, { defaultName: 'Sciatica' })).toEqual([
			'2026-05-30 12:00 symptom | Sciatica | 6/10',
			'2026-05-31 12:00 symptom | Sciatica | 1/10',
			'2026-06-02 12:00 symptom | Sciatica | 8/10',
		]);
	});

	test.each([
		['Stärke,Symptome', ['Pain | 7/10', 'Aura', 'Pain | 5/10'], ''],
		['Pain level,Symptoms', ['Pain | 7/10', 'Aura', 'Pain | 5/10', 'Nausea'], 'Nausea'],
		['Level,Other symptoms', ['Pain | 7/10', 'Aura', 'Pain | 5/10', 'Earache'], 'Earache'],
		['Pain level,Symptoms', ['Aura | 7/10', 'Headache | 5/10'], 'Headache'],
		['Level,Symptoms', ['Aura | 7/10', 'Nausea | 5/10'], 'Nausea'],
	])('under %s, the ratings go to %j', async (headings, expected, second) => {
		const lines = await resultOf(`Date,${headings}\n2026-03-14,7,Aura\n2026-03-15,5,${second}`);
		expect(lines.map((line) => line.split('symptom | ')[1])).toEqual(expected);
	});

	test.each([
		['Date\n2026-03-14', ['12:00 symptom | Pain']],
		['2026-03-14,9:30,Cramp,4', ['09:30 symptom | Cramp | 4/10']],
		['Date,Start,End,Level\n2026-03-14,22:30,1:00,4', ['22:30 symptom | Pain | 4/10 | 150 min']],
		['Date,Time,Level\n2026-03-14,09:00-11:00,4', ['09:00 symptom | Pain | 4/10 | 120 min']],
		['Started,Recovered\n2026-03-14 9:00,2026-03-14 10:15', ['09:00 symptom | Pain | 75 min']],
		['Date,Level,Duration (hours)\n2026-03-14,4,"1,5"', ['12:00 symptom | Pain | 4/10 | 90 min']],
		[
			'Date,Level,Duration\n2026-03-14,4,all day',
			['12:00 symptom | Pain | 4/10 | Duration: all day'],
		],
		['Date,Headache? (Y/N),Severity\n2026-03-14,Y,6', ['12:00 symptom | Headache | 6/10']],
		[
			'Date,Migraine,Pain level,Nausea\n2026-03-14,yes,6,yes',
			['12:00 symptom | Migraine | 6/10', '12:00 symptom | Nausea'],
		],
		['Date,Time,Level\n2026-03-14,on waking,6', ['12:00 symptom | Pain | 6/10 | Time: on waking']],
		['Date,How bad is your nausea today?\n2026-03-14,6', ['12:00 symptom | Nausea | 6/10']],
		['Date,Naproxen 250 mg\n2026-03-14,2', ['12:00 medication | Naproxen | 2 x 250 mg']],
		['Date,Gout severity\n2026-03-14,6', ['12:00 symptom | Gout | 6/10']],
		['Date,Pain\n2026-03-14,65', ['12:00 symptom | Pain | 7/10']],
		['Year,Month,Day,Pain\n2026.0,3.0,14.0,6.0', ['12:00 symptom | Pain | 6/10']],
		['Date,Symptom,Severity\n2026-03-14,Gout,Severe', ['12:00 symptom | Gout | 8/10']],
		['Date,Symptom,Severity (1-5)\n2026-03-14,Gout,3', ['12:00 symptom | Gout | 6/10']],
		['Date,Symptom,Severity\n2026-03-14,Gout,1/4', ['12:00 symptom | Gout | 3/10']],
		['Date,Symptom,Severity\n2026-03-14,Gout,0.2', ['12:00 symptom | Gout | 1/10']],
		['Date,Symptoms,Triggers\n2026-03-14,Gout,beer', ['12:00 symptom | Gout | Triggers: beer']],
		['Date,Name,Dose,Unit\n2026-03-14,Zomig,2.5,mg', ['12:00 medication | Zomig | 2.5 mg']],
		[
			'Date,Type,Name,Severity\n2026-03-14,Meds,Zomig,7',
			['12:00 medication | Zomig | Severity: 7'],
		],
		[
			'Date,Severity,Medication,Dose\n2026-03-14,7,Zomig,5 mg',
			['12:00 symptom | Pain | 7/10', '12:00 medication | Zomig | 5 mg'],
		],
		[
			'Date,Medication,Dose\n2026-03-14,"Zomig, Advil",5 mg',
			['12:00 medication | Zomig', '12:00 medication | Advil', '12:00 note | Amount: 5 mg'],
		],
		[
			'Date,Condition,Medication,Dose\n2026-03-14,Gout,Zomig,5 mg',
			['12:00 symptom | Gout', '12:00 medication | Zomig | 5 mg'],
		],
		['Date,Symptom\n2026-03-14,Water retention', ['12:00 symptom | Water retention']],
		['Date,Advil （mg）\n2026-03-14,1 000', ['12:00 medication | Advil | 1 000 mg']],
		['Date,Pain\n2026-03-14,5-7', ['12:00 symptom | Pain | 6/10 | Severity: 5-7']],
		['Date,Pain\n2026-03-14,~4', ['12:00 symptom | Pain | 4/10 | Severity: ~4']],
		[
			'Date,Symptom,Level\n2026-03-14,"Gout, Cramp",4',
			['12:00 symptom | Gout | 4/10', '12:00 symptom | Cramp | 4/10'],
		],
		['Date,Name,Amount\n2026-03-14,"Rice, boiled",90 g', ['12:00 food | Rice, boiled | 90 g']],
		['Date,Symptom\n2026-03-14,Felt fine', ['12:00 symptom | No symptoms | 0/10']],
		[
			'Date,Meds\n2026-03-14,"2 Advil, Zomig x2, 5 HTP"',
			['12:00 medication | Advil | 2', '12:00 medication | Zomig | 2', '12:00 medication | 5 HTP'],
		],
		['Date,Exercise\n2026-03-14,Run 30 min', ['12:00 activity | Run | 30 min']],
		['Dzień,Godzina,Objaw\n2026-03-14,09.30,Ból', ['09:30 symptom | Ból']],
		['Date,Start,End\n2026-03-14,10:30,2:00', ['10:30 symptom | Pain | 210 min']],
		[
			'Date,Medication,Dose (mg),Qty\n2026-03-14,Advil,200,2\n,Zomig,5,1',
			['12:00 medication | Advil | 2 x 200 mg', '12:00 medication | Zomig | 5 mg'],
		],
		['Date,Name,Status\n2026-03-14,Inderal,Missed\n,Topamax,Taken', ['12:00 medication | Topamax']],
		[
			'Date,Inderal 40 mg,Magnesium\n2026-03-14,taken,forgot',
			['12:00 medication | Inderal | 40 mg'],
		],
		[
			'Date,Symptom 1,Severity 1,Symptom 2,Severity 2\n2026-03-14,Gout,5,Cramp,2',
			['12:00 symptom | Gout | 5/10', '12:00 symptom | Cramp | 2/10'],
		],
		[
			'Date,Med,Dose,Med,Dose\n2026-03-14,Advil,200 mg,Zomig,5 mg',
			['12:00 medication | Advil | 200 mg', '12:00 medication | Zomig | 5 mg'],
		],
		[
			'Date,Symptom,Level\n2026-03-14,"Pain, lower back",4',
			['12:00 symptom | Pain, lower back | 4/10'],
		],
		['Date,Symptom,Level\n2026-03-14,OK,2', ['12:00 symptom | Pain | 2/10']],
		['Date,Symptom,Level,Score\n2026-03-14,Gout,4,85', ['12:00 symptom | Gout | 4/10']],
		['Date,Gout,Period\n2026-03-14,,yes', ['12:00 activity | Period']],
		['Timestamp,Date,Level\n2026-03-15 08:12:44,2026-03-14,4', ['12:00 symptom | Pain | 4/10']],
	])('%j', async (file, expected) => {
		expect(await resultOf(file)).toEqual(expected.map((line) => `2026-03-14 ${line}`));
	});
});

describe('a row for each day', () => {
	test('each column makes its own entries, and a day of zeros has no symptoms', async () => {
		expect(await resultOf(DAY_SHEET, { dateOrder: 'monthFirst' })).toEqual([
			'2026-10-05 12:00 symptom | Migraine | 6/10',
			'2026-10-05 12:00 food | rice',
			'2026-10-05 12:00 food | fish',
			'2026-10-05 12:00 medication | Ibuprofen | 400 mg',
			'2026-10-06 12:00 symptom | No symptoms | 0/10',
			'2026-10-06 12:00 food | porridge',
			'2026-10-06 12:00 note | felt fine',
			'2026-10-07 12:00 symptom | Bloating | 3/10',
			'2026-10-05 steps | 7450',
			'2026-10-06 steps | 9020',
		]);
	});

	test('ticks and counts name their column', async () => {
		const file = 'Date,Nausea?,Coffee (cups),Yoga (min)\n2026-03-14,x,2,30\n2026-03-15,no,0,';
		expect(await resultOf(file)).toEqual([
			'2026-03-14 12:00 symptom | Nausea',
			'2026-03-14 12:00 drink | Coffee | 2 cups',
			'2026-03-14 12:00 activity | Yoga | 30 min',
			'2026-03-15 12:00 symptom | No symptoms | 0/10',
		]);
	});

	test('a column that mostly says no still names its medicines', async () => {
		const file = 'Date,Medication\n2026-03-13,no\n2026-03-14,0\n2026-03-15,Zomig';
		expect(await resultOf(file)).toEqual(['2026-03-15 12:00 medication | Zomig']);
	});

	test.each(['Tablets', 'Rescue meds', 'Pain killers', 'Treatment', 'What I took'])(
		'medicines are read under "%s"',
		async (heading) => {
			expect(await resultOf(`Date,Headache,${heading}\n2026-03-14,6,paracetamol 1g`)).toEqual([
				'2026-03-14 12:00 symptom | Headache | 6/10',
				'2026-03-14 12:00 medication | paracetamol | 1 g',
			]);
		},
	);

	test('beside a medicine, "Tablets" counts it', async () => {
		const file = 'Date,Medication,Tablets\n2026-03-14,Ibuprofen,2';
		expect(await resultOf(file)).toEqual(['2026-03-14 12:00 medication | Ibuprofen | 2']);
	});

	test.each(['Food & drink', 'Foods/Drinks', 'Evening meal'])(
		'meals are read under "%s"',
		async (heading) => {
			const lines = await resultOf(`Date,Bloating,${heading}\n2026-03-14,5,curry`);
			expect(lines).toContain('2026-03-14 12:00 food | curry');
		},
	);

	test.each(['Treatment\n2026-03-14,6,"aspirin, dark room"', 'Missed meds\n2026-03-14,6,aspirin'])(
		'no dose is made of %j',
		async (rest) => {
			const lines = await resultOf(`Date,Headache,${rest}`);
			expect(lines).toEqual(['2026-03-14 12:00 symptom | Headache | 6/10']);
		},
	);

	test('a measurement is not a symptom, and does not spoil a day with none', async () => {
		const file = 'Datum,Hoofdpijn,Screen time,Temperatuur\n2026-03-14,0,5,8';
		expect(await resultOf(file)).toEqual(['2026-03-14 12:00 symptom | No symptoms | 0/10']);
	});

	test("today's row comes in before noon, and dates filled in ahead have nothing to record", async () => {
		const file =
			'Date,Time,Pain,Hours slept\n2027-01-06,,4,7\n2027-01-06,evening,2,\n2027-01-07,,,';
		expect(await resultOf(file)).toEqual([
			'2027-01-06 12:00 symptom | Pain | 4/10',
			'2027-01-06 12:00 sleep | 7 h',
			'2027-01-06 21:00 symptom | Pain | 2/10',
		]);
	});

	test('columns of nothing but 0 and 1 are ticks', async () => {
		const file = 'Date,Migraine,Nausea\n2026-03-14,1,0\n2026-03-15,0,0';
		expect(await resultOf(file)).toEqual([
			'2026-03-14 12:00 symptom | Migraine',
			'2026-03-15 12:00 symptom | No symptoms | 0/10',
		]);
	});

	test('a day with a row left out is not a day with no symptoms', async () => {
		const file = 'Date,Symptom,Level\n2026-03-14,Gout,0\n2026-03-14,Cramp,12';
		expect(await resultOf(file)).toEqual(['line 3: “12” is outside the severity scale of 0 to 10']);
	});

	test('a day that an attack reaches is not a day with no symptoms', async () => {
		const file = 'Date,Time,Level,Duration\n2026-03-14,22:00,5,6 h\n2026-03-15,,0,';
		expect(await resultOf(file)).toEqual(['2026-03-14 22:00 symptom | Pain | 5/10 | 360 min']);
	});

	test.each([
		['Bedtime,Wake time', '23:00,7:00', '2026-03-29 07:00 sleep | 7 h'],
		['Bedtime,Woke up,Sleep quality', '12:30 am,8 am,4', '2026-03-29 08:00 sleep | 6.5 h | 4/5'],
		['Bedtime,Hours slept', '22:00,3', '2026-03-29 01:00 sleep | 3 h'],
		['Sleep', '"7,5"', '2026-03-29 12:00 sleep | 7.5 h'],
		['Total Sleep Duration', '25560', '2026-03-29 12:00 sleep | 7.1 h'],
		['Time asleep', '402', '2026-03-29 12:00 sleep | 6.7 h'],
		['Sleep (min)', '390', '2026-03-29 12:00 sleep | 6.5 h'],
		['Sleep quality (1-10)', '4', '2026-03-29 12:00 note | Sleep quality: 2 of 5'],
		['Bedtime,Wake time', '11:00,7:00', '2026-03-29 07:00 sleep | 7 h'],
		['Bedtime,Wake time', '10:00,10:30', '2026-03-29 10:30 sleep | 11.5 h'],
		['Bedtime,Wake time', '12:30,8:00', '2026-03-29 08:00 sleep | 6.5 h'],
		['Bedtime,Wake time', '8:00,15:00', '2026-03-29 15:00 sleep | 7 h'],
		['Coucher,Lever', '23h,7h30', '2026-03-29 07:30 sleep | 7.5 h'],
		[
			'Bedtime,Wake time',
			'11:00 am,7:00 am',
			'line 2: Its sleep would last over 16 hours. Write its times with am and pm',
		],
	])('the night of a clock change, as %s: %s', async (headings, cells, expected) => {
		expect(await resultOf(`Date,${headings}\n2026-03-29,${cells}`)).toEqual([expected]);
	});
});

describe('choices', () => {
	test('a sleep can be the night after its date', async () => {
		const nights = 'Date,Bedtime,Wake time\n2026-03-14,23:00,7:00';
		expect(await resultOf(nights, { night: 'after' })).toEqual(['2026-03-15 07:00 sleep | 8 h']);
	});

	const file = 'Päivä,Kahvi,Särky\n2026-03-14,2,3';

	test('a column takes another role, and the scale another top', async () => {
		expect(await resultOf(file, { roles: { '0:1': 'drink' }, scaleTop: 5 })).toEqual([
			'2026-03-14 12:00 drink | Kahvi | 2',
			'2026-03-14 12:00 symptom | Särky | 6/10',
		]);
	});

	test('a scale in a heading can be changed too', async () => {
		expect(await resultOf('Date,Pain (0-5)\n2026-03-14,3', { scaleTop: 10 })).toEqual([
			'2026-03-14 12:00 symptom | Pain | 3/10',
		]);
	});

	test('a category in an unknown language is a note until it is given another', async () => {
		const kinds =
			'Date,Laji,Name\n2026-03-14,Ruoka,Puuro\n2026-03-14,Sää,Sade\n2026-03-14,Muu,Sauna';
		const choices = {
			roles: { '0:1': 'category' },
			names: { 'note:ruoka': 'food', 'note:muu': 'none' },
		};
		expect(await resultOf(kinds, choices)).toEqual([
			'2026-03-14 12:00 food | Puuro',
			'2026-03-14 12:00 note | Sää: Sade',
		]);
	});

	test('a name is left out, and stays on the list to be taken back', async () => {
		const { names, additions } = await planOf(file, { names: { 'symptom:kahvi': 'none' } });
		expect(names.map(({ name }) => name)).toEqual(['Kahvi', 'Särky']);
		expect(additions.entries.map(({ name }) => name)).toEqual(['Särky']);
	});

	test('a role that only one column can have leaves its old column', async () => {
		const { columns } = await planOf(file);
		expect(withRole({}, columns, columns[1], 'date')).toEqual({ '0:0': 'unused', '0:1': 'date' });
	});
});

test('long text continues in the note, and a long note in another, with no word lost', async () => {
	const words = (count, stem) => Array.from({ length: count }, (_, at) => `${stem}${at}`).join(' ');
	const [name, note] = [words(20, 'dish'), words(300, '😖note')];
	const { entries } = (await planOf(`Date,Food,Note\n2026-03-14,${name},${note}`)).additions;
	expect(entries.map(({ category }) => category)).toEqual(['food', 'note', 'note']);
	const kept = [entries[0].name, ...entries.map((entry) => entry.note)].join(' ');
	expect(kept.split(/[\s…]+/)).toEqual(`${name} ${note}`.split(' '));
});

test.each([
	['2026-02-30,9:00,4,,', '“2026-02-30” is not a date'],
	['2026-03-15,25:00,4,,', '“25:00” is not a time'],
	['2026-03-15,9:00,-1,,', '“-1” is outside the severity scale of 0 to 10'],
	['2026-03-15,9:00,#REF!,,', '“#REF!” is not a severity'],
	['2026-03-15,9:00,4,1.5,', '“1.5” is not a duration, such as 90 min or 1.5 h'],
	['2026-03-15,9:00,4,40 days,', '“40 days” is longer than 31 days'],
	['2026-03-15,9:00,4,,200001', '“200001” is not a step count from 0 to 200,000'],
	['2027-01-06,11:01,4,,', 'It is in the future'],
	['2027-01-07,,,,100', 'It is in the future'],
	['2027-01-07,,4,,', 'It is in the future'],
	[',Total,8,,', '“Total” is not a date'],
])('the row %j is left out, and the others are not', async (row, reason) => {
	const good = '2026-03-14,9:00,4,30,100';
	const { additions } = await planOf(`Date,Time,Level,Duration,Steps\n${good}\n${row}\n${good}`);
	expect(additions.leftOut).toMatchObject([{ line: 3, reason }]);
	expect(additions.entries).toHaveLength(2);
});

test.each([
	['each for a part of the day are added up', [900, 4000, 300], 5200, 3],
	['that are the total so far give the last', [900, 4000, 4300], 4300, 1],
])('step counts %s', async (_, counts, count, added) => {
	const rows = counts.map((steps, at) => `2026-03-14,${8 + 5 * at}:00,${steps}`);
	expect((await planOf(['Date,Time,Steps', ...rows.reverse()].join('\n'))).additions).toMatchObject(
		{
			steps: [{ date: '2026-03-14', count }],
			rows: { added },
		},
	);
});

test('a long file with notes of several lines keeps every row and its line number', async () => {
	const rows = Array.from({ length: 4100 }, (_, at) => `2026-03-14,5,"a\r\nb ""${at}"""`);
	const file = ['Date,Severity,Notes', ...rows, '2026-03-14,15,'].join('\r\n');
	const { entries, leftOut } = (await planOf(file)).additions;
	expect(entries.map(({ note }) => note)).toEqual(rows.map((_, at) => `a\nb "${at}"`));
	expect(leftOut).toMatchObject([{ line: 8202 }]);
});

test("a formula's error is not an amount, and its day is not one with no symptoms", async () => {
	expect(
		await resultOf('Date,Coffee,Pain\n2026-03-14,2,\n2026-03-15,#DIV/0!,5\n2026-03-15,,0'),
	).toEqual(['2026-03-14 12:00 drink | Coffee | 2', "line 3: “#DIV/0!” is a formula's error"]);
});
