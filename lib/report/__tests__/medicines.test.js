import { dayRange, shiftDay } from '@/lib/days';
import { doseAt, historyFrom, mealsOn, symptomAt } from '@/testing/history';
import { compareAround } from '../beforeAfter';
import { countDays } from '../counts';
import { historyOf, historyRange } from '../history';
import { medicinesIn } from '../medicines';
import { wholeDiary, within } from '../ranges';
import { changeText, doseText, followedText, takenText } from '../wording';

const TODAY = '2027-01-06';
const EVERYTHING = { ...wholeDiary(TODAY), keys: null };

describe('a daily medicine', () => {
	const DOSES = {
		'.': [],
		a: ['10 mg'],
		A: ['0.01g'],
		b: ['20 mg'],
		c: ['30 mg'],
		d: ['40 mg'],
		2: ['10 mg', '10 mg'],
		'+': ['10 mg', '20 mg'],
		'?': [null],
	};

	// One sign for each day from 1 March: its doses as above, or a space if the day was not logged.
	function medicineOf(signs) {
		const entries = [...signs].flatMap((sign, index) => {
			const day = shiftDay('2026-03-01', index);
			if (sign === ' ') return [];
			return [
				...mealsOn(day, day),
				...DOSES[sign].map((amount, at) => doseAt(`${day}T${at}8:00`, 'Pill', amount)),
			];
		});
		return medicinesIn(historyFrom(entries), EVERYTHING).daily[0];
	}

	test.each([
		['was there when the diary began', '.aaaaaaaaa', []],
		['is missed for some days', 'aaaaaaa....aaaaaaa...', []],
		['goes on through unlogged weeks', `aaaaaaa${' '.repeat(30)}aaaaaaa`, []],
		['is spelt two ways, or with no dose', 'aaaaaAAAAAAAA????????aa', []],
		['is mistyped once and logged twice once', 'aaaaabaaaa2aaaa2', []],
		['alternates between two doses', 'ababababababababab', []],
		['loses its evening dose now and then', '++++aaa+++b++aa', []],
		[
			'is weekly, with one dose late and one missed',
			'.....a......a.......a.....a......a.............a......a.......',
			[],
		],
		['starts', '...aaaaaaa', ['Started 10 mg on 4 Mar 2026']],
		['starts in the evening', '...a222222', ['Started 10 mg twice a day on 4 Mar 2026']],
		[
			'starts with a loading dose',
			'...baaaaaa',
			['Started 20 mg on 4 Mar 2026', 'Changed to 10 mg on 5 Mar 2026'],
		],
		['starts with no dose typed', '...??????', ['Started on 4 Mar 2026']],
		['differed only yesterday', 'aaaaaaab', []],
		['changed two days ago', 'aaaaaaabb', ['Changed to 20 mg on 8 Mar 2026']],
		['gains a second dose', 'aaaaaaa2a22a222', ['Changed to 10 mg twice a day on 8 Mar 2026']],
		['drops a dose for good', '+++++++aaaaaaa', ['Changed to 10 mg on 8 Mar 2026']],
		[
			'rises every three days',
			'aaabbbccccc',
			['Changed to 20 mg on 4 Mar 2026', 'Changed to 30 mg on 7 Mar 2026'],
		],
		[
			'falls every day',
			'dddcba',
			[
				'Changed to 30 mg on 4 Mar 2026',
				'Changed to 20 mg on 5 Mar 2026',
				'Changed to 10 mg on 6 Mar 2026',
			],
		],
		['is mistyped two days running', 'aaaaabcaaaaa', []],
		['goes round three doses', 'abcabcabcabcabc', []],
		[
			'stops and starts again',
			'aaaaaaa.......bbbbb',
			['Stopped after 7 Mar 2026', 'Started 20 mg on 15 Mar 2026'],
		],
	])('%s', (_, signs, changes) => {
		expect(medicineOf(signs).changes.map(changeText)).toEqual(changes);
	});

	test('names a second strength that keeps coming round, or was the last', () => {
		expect(doseText(medicineOf('aaaaaaab'))).toBe('10 mg, some days 20 mg');
		expect(doseText(medicineOf('aaaaabbaaaaabbaaaaabb'))).toBe('10 mg, some days 20 mg');
	});

	test('says so when it is weekly', () => {
		const medicine = medicineOf('a......'.repeat(5));
		expect([doseText(medicine), takenText(medicine)]).toEqual(['10 mg, logged weekly', '5 days']);
	});

	test('counts its days among those logged while it was being taken', () => {
		expect(medicineOf('aaaaaaa...').daysDue).toBe(10);
		const medicine = medicineOf('.....aaaaa.a  a+++++.........');
		expect([medicine.taken.length, medicine.daysDue, doseText(medicine)]).toEqual([
			12,
			13,
			'10 mg + 20 mg (stopped)',
		]);
	});
});

describe('after a dose at noon', () => {
	const at = (clock, ...rest) => symptomAt(`2026-03-04T${clock}`, ...rest);
	function outcomeOf(symptoms, keys = null) {
		const history = historyFrom([doseAt('2026-03-04T12:00', 'Pill'), ...symptoms]);
		const [{ followed }] = medicinesIn(history, { ...EVERYTHING, keys }).asNeeded;
		return Object.keys(followed).find((outcome) => followed[outcome] === 1);
	}

	test.each([
		['ends at four hours', [at('11:00', 7, 300)], 'eased'],
		['ends a minute later', [at('11:00', 7, 301)], 'continued'],
		['is written down just after the pill', [at('12:10', 7, 60)], 'eased'],
		['began two days before', [symptomAt('2026-03-02T20:00', 8, 42 * 60)], 'eased'],
		['is rated lower', [at('11:00', 7), at('14:00', 3)], 'eased'],
		['is rated lower within one episode', [at('11:00', 7, 180), at('14:00', 3, 600)], 'eased'],
		['is unrated, then rated 0', [at('11:00', null), at('14:00', 0)], 'eased'],
		['is rated the same', [at('11:00', 7), at('14:00', 7)], 'continued'],
		['had eased before the dose', [at('09:00', 8), at('11:00', 4), at('14:00', 5)], 'continued'],
		['eases and comes back', [at('11:00', 7, 120), at('15:00', 8)], 'continued'],
		['is never heard of again', [at('11:00', 7)], 'unrecorded'],
		['is next rated too late', [at('11:00', 7), at('16:01', 2)], 'unrecorded'],
		['had already ended', [at('09:00', 7, 60)], 'unrecorded'],
		['was not logged', [], 'unrecorded'],
		['came in one imported row with it, without a time', [at('12:00', 7, 540)], 'unrecorded'],
		[
			'goes on while a milder one ends',
			[at('11:00', 8, 600), at('11:00', 3, 90, 'Nausea')],
			'continued',
		],
	])('the symptom %s', (_, symptoms, outcome) => {
		expect(outcomeOf(symptoms)).toBe(outcome);
	});

	test('only the chosen symptom is followed', () => {
		expect(outcomeOf([at('11:00', 8, 600), at('11:00', 3, 90, 'Nausea')], ['nausea'])).toBe(
			'eased',
		);
	});

	test('every dose is accounted for in the words', () => {
		expect(followedText({ eased: 8, continued: 0, unrecorded: 3 })).toBe(
			'Ended or eased after 8 of 11 doses; 3 not recorded',
		);
		expect(followedText({ eased: 1, continued: 2, unrecorded: 0 })).toBe(
			'Ended or eased after 1 of 3 doses; still there after 2',
		);
		expect(followedText({ eased: 0, continued: 0, unrecorded: 2 })).toBe(
			'No outcome recorded after 2 doses',
		);
	});
});

describe('daily or as needed', () => {
	const dosesOn = (from, to) =>
		dayRange(from, to).map((day) => doseAt(`${day}T08:00`, 'Ibuprofen'));

	test('a painkiller taken every day counts once it is corrected', () => {
		const doses = dosesOn('2026-03-01', '2026-03-25');
		const medicineDays = (corrections) =>
			countDays(historyFrom(doses, { corrections }), EVERYTHING).medicineDays;
		expect([medicineDays({}), medicineDays({ ibuprofen: 'asNeeded' })]).toEqual([0, 25]);
	});

	test('a weekly dose counts among the medicine days only if it follows an attack', () => {
		const days = [0, 7, 14, 21].map((count) => shiftDay('2026-03-01', count));
		const doses = days.map((day) => doseAt(`${day}T08:00`, 'Pill'));
		const attacks = days.map((day) => symptomAt(`${day}T07:00`, 7));
		const medicineDays = (entries) => countDays(historyFrom(entries), EVERYTHING).medicineDays;
		expect([medicineDays(doses), medicineDays([...attacks, ...doses])]).toEqual([0, 4]);
	});

	test('is the same for a year as for the whole diary', () => {
		const whole = historyFrom([
			...dosesOn('2024-01-01', '2024-06-01'),
			...dosesOn('2026-12-01', '2026-12-02'),
		]);
		const range = historyRange(TODAY, TODAY);
		const year = historyOf({ ...range, days: within(whole.days, range) });
		expect([whole, year].map(({ kinds }) => kinds.get('ibuprofen'))).toEqual([
			'asNeeded',
			'asNeeded',
		]);
	});
});

describe('before and after', () => {
	const DAY = '2026-06-01';
	const attacks = (offsets, intensity) =>
		offsets.map((offset) => symptomAt(`${shiftDay(DAY, offset)}T09:00`, intensity));
	const logged = (first, last) => mealsOn(shiftDay(DAY, first), shiftDay(DAY, last));

	test('each side is up to 90 days, and its rate is of its own logged days', () => {
		const history = historyFrom([
			...logged(-120, 18),
			...attacks([-91, -90, -40, -30, -20, -10, -1], 8),
			...attacks([0, 89, 90], 4),
		]);
		expect(compareAround(DAY, history, EVERYTHING)).toMatchObject({
			before: { symptomDays: 6, loggedDays: 90, rate: 2, usualIntensity: 8 },
			after: { symptomDays: 2, loggedDays: 20, rate: 3, usualIntensity: 4 },
		});
	});

	test.each([
		[14, 14, false],
		[13, 60, true],
		[60, 13, true],
		[0, 60, true],
	])('with %i logged days before and %i after, too early is %p', (before, after, isTooEarly) => {
		const history = historyFrom(logged(-before, after - 1));
		expect(compareAround(DAY, history, EVERYTHING).isTooEarly).toBe(isTooEarly);
	});
});
