import { BEARABLE, DAY_SHEET, DAYLIO, EVENT_SHEET } from '@/testing/csvFiles';
import { fieldsAt, manualSteps, sleepFields } from '@/testing/entries';
import { setZone, UNUSUAL_ZONES } from '@/testing/zone';
import { planOf, resultOf } from './planning';

const doses = (...rows) => ['Date,Time,Medication,Dose,Note', ...rows].join('\n');
const DOSE = '2026-03-14,8:00,Aspirin,300 mg,';
const diaryAfter = async (...input) => ({ entries: (await planOf(...input)).additions.entries });

beforeEach(() => setZone('Europe/Berlin'));

test('equal rows are separate doses, and a later export adds only its further ones', async () => {
	const diary = await diaryAfter(doses(DOSE, DOSE));
	expect(diary.entries).toHaveLength(2);
	const { additions } = await planOf(doses(DOSE, DOSE, DOSE), {}, diary);
	expect(additions.rows).toEqual({ added: 1, here: 2, empty: 0 });
});

test('hundreds of rows in one minute are known again in any order', async () => {
	const rows = Array.from({ length: 400 }, (_, at) => `2026-03-14,8:00,Aspirin,${at + 1} mg,`);
	const diary = await diaryAfter(doses(...rows));
	expect(await resultOf(doses(...rows.reverse()), {}, diary)).toEqual([]);
});

test.each([
	['2026-03-14,8:00,ASPIRIN,300mg,with food', 0],
	['2026-03-14,8:00,Aspirin,300 mg,', 0],
	['2026-03-14,8:00,Aspirin,300 mg,with food and water', 0],
	['2026-03-14,8:00,Aspirin,600 mg,with food', 1],
	['2026-03-14,8:01,Aspirin,300 mg,with food', 1],
])('beside a dose taken with food, %j adds %i', async (row, count) => {
	const diary = await diaryAfter(doses(`${DOSE}with food`));
	expect(await resultOf(doses(row), {}, diary)).toHaveLength(count);
});

test('a name that was given another category last time is still known', async () => {
	const diary = await diaryAfter(DAYLIO, { names: { 'activity:cramps': 'symptom' } });
	expect(await resultOf(DAYLIO, {}, diary)).toEqual([]);
});

test("a tracker's record of a night that was typed by hand is already here, and a nap is not", async () => {
	const entries = [sleepFields('2026-03-13T23:00', '2026-03-14T07:00')];
	const file = 'Date,Bedtime,Wake time\n2026-03-14,23:20,7:10\n2026-03-14,14:00,14:30';
	expect(await resultOf(file, {}, { entries })).toEqual(['2026-03-14 14:30 sleep | 0.5 h']);
});

test('a step count stays, and a day with a symptom is not marked as having none', async () => {
	const diary = {
		entries: [fieldsAt('2026-03-14T19:00', 'symptom', { name: 'Gout', intensity: 5 })],
		dailySteps: [manualSteps('2026-03-14', 100)],
	};
	expect(await resultOf('Date,Pain,Steps\n2026-03-14,0,9000', {}, diary)).toEqual([]);
});

describe('a row that has been imported is known again', () => {
	const choices = { dateOrder: 'monthFirst' };
	const ZONED_ATTACK = 'Date,Severity,Duration\n2026-03-14T08:00+01:00,4,30 h';
	const SIX_HOURLY = doses(...[2, 8, 14, 20].map((hour) => `2026-03-14,${hour}:00,Aspirin,1 g,`));

	test.each(UNUSUAL_ZONES)('in %s', async (zone) => {
		for (const file of [BEARABLE, DAYLIO, DAY_SHEET, EVENT_SHEET, ZONED_ATTACK, SIX_HOURLY]) {
			setZone('Europe/Berlin');
			const diary = await diaryAfter(file, choices);
			setZone(zone);
			expect((await planOf(file, choices, diary)).additions.entries).toEqual([]);
		}
	});

	const SHEET = '#,Date,Gout,Meds,Dose,Hours slept\n1,2026-03-14,3,Advil,1 g,7';

	test.each([{ scaleTop: 4 }, { night: 'after' }, { roles: { '0:4': 'unused' } }])(
		'with the choices %j',
		async (others) => {
			expect(await resultOf(SHEET, others, await diaryAfter(SHEET))).toEqual([]);
		},
	);

	test('in a renumbered later export on another scale', async () => {
		const later = SHEET.replace('\n1,', '\n1,2026-03-15,2,,,\n2,');
		const diary = await diaryAfter(SHEET, { scaleTop: 5 });
		expect(await resultOf(later, {}, diary)).toEqual(['2026-03-15 12:00 symptom | Gout | 2/10']);
	});

	test('after its entry has been edited', async () => {
		const { entries } = await diaryAfter(doses(DOSE));
		Object.assign(entries[0], {
			name: 'ASA',
			amount: '1 g',
			occurredAt: '2026-03-13T22:00:00.000Z',
		});
		expect(await resultOf(doses(DOSE), {}, { entries })).toEqual([]);
	});

	test('but not in a like sheet for another symptom', async () => {
		const file = 'Date,Severity\n2026-03-14,5';
		const diary = await diaryAfter(file, { defaultName: 'Gout' });
		expect(await resultOf(file, { defaultName: 'Cramp' }, diary)).toHaveLength(1);
	});
});
