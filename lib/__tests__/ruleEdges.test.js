// The edges of rules whose middles are tested beside them.
import { at } from '@/testing/drafts';
import { stored } from '@/testing/entries';
import { chipsAt, daily, LAST_WEEK, once, TODAY } from '@/testing/habits';
import { doseAt, historyFrom, mealsOn, symptomAt } from '@/testing/history';
import { setZone } from '@/testing/zone';
import { shiftDay } from '../days';
import { couldEndNow, episodesOf } from '../diary/episodes';
import { piecesOf, stagesOf } from '../diary/pieces';
import { newDraft } from '../drafts/entryDraft';
import { makeRoom, withoutBlank } from '../drafts/itemDraft';
import { momentAt } from '../drafts/momentDraft';
import { planOf } from '../files/import/__tests__/planning';
import { standingOf } from '../logAgain/doses';
import { countDays } from '../report/counts';
import { medicinesIn } from '../report/medicines';
import { wholeDiary, wholeMonth } from '../report/ranges';

const times = (count, value) => Array(count).fill(value);

beforeEach(() => setZone('Europe/Berlin'));

describe('episodes', () => {
	test('can be ended for 31 days and no longer', () => {
		const canEnd = (now) => couldEndNow(at('2027-01-01T08:00'), at(now));
		expect(['2027-02-01T08:00', '2027-02-01T08:01'].map(canEnd)).toEqual([true, false]);
	});

	test('are the same whatever order their pieces come in', () => {
		const pieces = ['08:00', '09:00', '15:00'].map((clock) =>
			stored(symptomAt(`${TODAY}T${clock}`, 5, 60)),
		);
		expect(episodesOf([...pieces].reverse()).map(({ entries }) => entries)).toEqual([
			pieces.slice(0, 2),
			pieces.slice(2),
		]);
	});

	test('that are long and have no note come back from their pieces', () => {
		const attack = symptomAt('2027-01-04T20:00', 8, 38 * 60);
		expect(stagesOf(piecesOf(attack))).toEqual([attack]);
	});
});

test('the editor drops a blank item only beside others, and only if it is unrated', () => {
	const first = { ...newDraft('symptom', momentAt(at(`${TODAY}T08:00`))), name: 'Nausea' };
	const second = { ...first, ...makeRoom(first) };
	expect(withoutBlank(second)).toMatchObject({ name: 'Nausea', others: [] });
	expect(withoutBlank({ ...second, intensity: 0 })).toEqual({});
	expect(withoutBlank({ ...first, name: '' })).toEqual({});
});

describe('Log again', () => {
	const take = (day, clock, amount) => once(day, clock, 'medication', 'Pill', { amount });
	const mornings = (amounts) =>
		amounts.map((amount, index) => take(shiftDay(TODAY, index - amounts.length), '08:00', amount));

	function standingAt(clock, entries) {
		const { medicines, now } = chipsAt(clock, entries);
		return standingOf([...medicines.values()][0], now);
	}

	test.each([
		[20, ['10 mg', '20 mg']],
		[21, ['10 mg']],
	])('after %i days on a new dose offers %j to choose from', (days, amounts) => {
		const { choices } = standingAt('08:00', mornings(['20 mg', ...times(days, '10 mg')]));
		expect(choices.map(({ entries }) => entries[0].amount)).toEqual(amounts);
	});

	test('takes a change on the second day, once repeated, as a change, not as alternating', () => {
		expect(standingAt('08:00', mornings(['20 mg', '10 mg', '10 mg']))).toMatchObject({
			next: [{ amount: '10 mg' }],
			isInDoubt: false,
		});
	});

	test('counts the usual dose as taken, however late in the day', () => {
		const entries = [...mornings(times(7, '10 mg')), take(TODAY, '15:00', '10 mg')];
		expect(standingAt('17:00', entries).next).toEqual([]);
	});

	test.each([
		['09:00', 'Coffee'],
		['09:01', 'Tea'],
	])('after a coffee at %s leads with %s at 11:00', (clock, first) => {
		const { repeats } = chipsAt('11:00', [
			daily('11:00', 'drink', 'Coffee'),
			LAST_WEEK.slice(-3).map((day) => once(day, '11:20', 'drink', 'Tea')),
			once(TODAY, clock, 'drink', 'Coffee'),
		]);
		expect(repeats[0].entries[0].name).toBe(first);
	});
});

describe('the report', () => {
	/** A daily medicine with these doses on logged days from 1 March. Null is a day without it. */
	function medicineOf(amounts) {
		const dayAt = (index) => shiftDay('2026-03-01', index);
		const doses = amounts.flatMap((amount, index) =>
			amount ? doseAt(`${dayAt(index)}T08:00`, 'Pill', amount) : [],
		);
		const history = historyFrom([...mealsOn(dayAt(0), dayAt(amounts.length - 1)), ...doses]);
		return medicinesIn(history, { ...wholeDiary('2027-01-06'), keys: null }).daily[0];
	}
	const week = times(7, '10 mg');

	test('counts both ends of a month among its days', () => {
		expect(countDays(historyFrom([]), { ...wholeMonth('2026-02'), keys: null }).dayCount).toBe(28);
	});

	test.each([
		[6, []],
		[7, ['stopped', 'started']],
	])('reads %i logged days without a daily medicine as %j', (days, types) => {
		const { changes } = medicineOf([...week, ...times(days, null), ...week]);
		expect(changes.map(({ type }) => type)).toEqual(types);
	});

	test.each([
		[11, ['20 mg']],
		[12, []],
	])('%i days after a second strength was last taken lists %j', (days, others) => {
		const amounts = [...week, '20 mg', '10 mg', '20 mg', ...times(days, '10 mg')];
		expect(medicineOf(amounts).amounts).toEqual(others);
	});
});

test.each([
	['7:00', true],
	['2026-03-15 07:00', false],
])('an import with the wake time %j asks which night is meant: %s', async (wake, asks) => {
	const plan = await planOf(`Date,Bedtime,Wake time\n2026-03-14,23:00,${wake}`);
	expect(plan.hasUndatedSleep).toBe(asks);
});
