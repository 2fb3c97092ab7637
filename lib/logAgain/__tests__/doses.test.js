import { at } from '@/testing/drafts';
import { chipsAt, daily, LAST_WEEK, once, TODAY, YESTERDAY } from '@/testing/habits';
import { setZone } from '@/testing/zone';
import { dayRange, shiftDay } from '../../days';
import { alreadyTaken, justLogged, standingOf, usualDoseAt } from '../doses';
import { faceOf } from '../faces';
import { arrivalIn } from '../learning';

const take = (day, clock, amount, name = 'M') => once(day, clock, 'medication', name, { amount });
const week = (clock, amount, name) => LAST_WEEK.map((day) => take(day, clock, amount, name));
const untilYesterday = (clock, amounts) =>
	amounts.map((amount, index) => take(shiftDay(TODAY, index - amounts.length), clock, `${amount}`));
const ago = (days, clock, amount, name) =>
	days.map((back) => take(shiftDay(TODAY, -back), clock, amount, name));
const THREE_WEEKS = Array.from({ length: 20 }, (_, index) => index + 1);
const butYesterday = (entries) => entries.slice(0, -1);

const insulin = () => [week('19:00', '4'), week('22:00', '20')];
const twice = () => [week('08:00', '500'), week('20:00', '1000')];
const tablets = () => [week('07:00', '100'), week('07:00', '25')];
const three = () => [...'ABC'].map((name) => week('08:00', '1', name));

/** Each chip as it is read out, marked when a tap on it would ask first. */
function facesAt(clock, entries, options) {
	const { repeats, medicines, now } = chipsAt(clock, entries, options);
	return repeats
		.map((chip) => faceOf(chip, medicines, now, true))
		.map(({ spoken, isTaken, isInDoubt }) => (isTaken || isInDoubt ? `Asks: ${spoken}` : spoken));
}

const cases = (title, rows) =>
	test.each(rows)(`${title}: %s`, (_, history, clock, ...faces) => {
		expect(facesAt(clock, history())).toEqual(faces);
	});

beforeEach(() => setZone('Europe/Berlin'));

// prettier-ignore
cases('a chip repeats the nearest slot', [
	['the earlier of two', insulin, '19:00', 'M 4. Not yet taken'],
	['the later of two', insulin, '22:00', 'M 20. Not yet taken'],
	['an hour late', insulin, '20:00', 'M 4. Not yet taken'],
	['slots an hour apart', () => [week('19:00', '4'), week('20:00', '20')], '19:00', 'M 4. Not yet taken'],
	['two tablets', tablets, '07:00', 'M 100 and M 25. Not yet taken'],
	['two equal tablets', () => [week('07:00', '5'), week('07:01', '5')], '07:00', 'M 5 and M 5. Not yet taken'],
	['after an extra dose', () => [week('08:00', '500'), take(YESTERDAY, '21:00', '1000')], '08:00', 'M 500. Not yet taken'],
	['after an extra dose that came first', () => [week('20:00', '500'), take(YESTERDAY, '17:00', '1000')], '20:00', 'M 500. Not yet taken'],
	['after an extra dose nine hours before', () => [week('08:00', '500'), take(YESTERDAY, '23:00', '1000')], '08:00', 'M 500. Not yet taken'],
	['an entry dated next year', () => [week('08:00', '75'), take('2028-01-15', '08:00', '50')], '08:00', 'M 75. Not yet taken'],
	['after a missed morning', () => [butYesterday(week('08:00', '500')), week('20:00', '1000')], '08:00', 'M 500. Last taken yesterday 20:00'],
	['after a dose so late that it was nearer the next slot', () => [...insulin(), take(TODAY, '21:00', '4')], '22:05', 'M 20. Not yet taken'],
	['a slot on either side of midnight', () => [butYesterday(week('23:50', '5')), take(TODAY, '00:20', '5')], '23:45', 'M 5. Not yet taken'],
	['a lowered dose, once it has been repeated', () => [untilYesterday('08:00', [20, 20, 20, 10, 10])], '08:00', 'M 10. Not yet taken'],
	['a raised dose, once it has been repeated', () => [untilYesterday('08:00', [10, 10, 10, 20, 20])], '08:00', 'M 20. Not yet taken'],
	['a changed dose, taken late', () => [ago([7, 6, 5, 4, 3], '08:00', '20'), ago([2], '08:00', '10'), ago([1], '12:00', '10')], '08:00', 'M 10. Not yet taken'],
	['a change to the other slot', () => [week('08:00', '3'), untilYesterday('20:00', [9, 9, 9, 9, 6])], '08:00', 'M 3. Not yet taken'],
	['one odd day, since corrected', () => [untilYesterday('08:00', [5, 5, 5, 9, 5, 5])], '08:00', 'M 5. Not yet taken'],
	['one dose typed in many ways', () => [untilYesterday('08:00', ['5mg', '5,0 mg', '5000 mcg', '5 MG', '5 mg'])], '08:00', 'M 5 mg. Not yet taken'],
	['a taper that has levelled out', () => [untilYesterday('08:00', [15, 15, 10, 10, ...Array(8).fill(5)])], '08:00', 'M 5. Not yet taken'],
	['an alternation that has ended', () => [untilYesterday('08:00', [5, 7, 5, 7, ...Array(8).fill(5)])], '08:00', 'M 5. Not yet taken'],
]);

// prettier-ignore
cases("its status is that slot's", [
	['the evening after a morning', () => [...twice(), take(TODAY, '08:01', '500')], '20:00', 'M 1000. Not yet taken'],
	['the morning, once taken', () => [...twice(), take(TODAY, '08:01', '500', 'm')], '11:00', 'Asks: m 500. Taken 08:01'],
	['the same dose twice a day', () => [week('08:00', '5'), week('20:00', '5'), take(TODAY, '08:00', '5')], '20:00', 'M 5. Not yet taken'],
	['once a day, late at night', () => [week('08:00', '5'), take(TODAY, '08:00', '5')], '23:30', 'Asks: M 5. Taken 08:00'],
	['just past midnight', () => [week('23:42', '5')], '00:12', 'Asks: M 5. Taken yesterday 23:42'],
	['one of a set taken early', () => [...three(), take(TODAY, '05:30', '1', 'A')], '08:00', 'B 1 and C 1. A taken 05:30'],
	['one of two tablets taken early', () => [...tablets(), take(TODAY, '05:30', '100')], '07:00', 'M 25. 1 of 2 taken 05:30'],
	['one of two equal tablets taken', () => [week('07:00', '5'), week('07:01', '5'), take(TODAY, '07:00', '5')], '09:00', 'M 5. 1 of 2 taken 07:00'],
	['a new dose, logged very late', () => [week('08:00', '20'), take(TODAY, '21:50', '10')], '21:51', 'Asks: M 10 or 20. Last taken 21:50'],
	['soon after a very late dose', () => [week('08:00', '5'), week('20:00', '5'), take(TODAY, '13:30', '5')], '14:45', 'Asks: M 5. Taken 13:30'],
	['the evening after a very late dose', () => [week('08:00', '5'), week('20:00', '5'), take(TODAY, '13:30', '5')], '19:00', 'M 5. Not yet taken'],
	['hours before the evening dose', () => [...twice(), take(TODAY, '08:00', '500')], '14:30', 'Asks: M 500. Taken 08:00'],
	['a bedtime dose, on waking', () => [week('22:00', '5')], '07:00', 'Asks: M 5. Taken yesterday 22:00'],
	['an evening dose, in the small hours', () => [week('18:00', '5')], '02:30', 'Asks: M 5. Taken yesterday 18:00'],
	['at the old hour, after a change of shift', () => [ago(THREE_WEEKS.slice(2), '06:00', '5'), ago([2, 1], '18:00', '5')], '06:00', 'Asks: M 5. Taken yesterday 18:00'],
	['a new medicine, later on its second day', () => [ago([1, 0], '08:00', '5')], '12:00', 'Asks: M 5. Taken 08:00'],
	['a new medicine, on its third morning', () => [ago([2, 1], '08:00', '5')], '08:00', 'M 5. Last taken yesterday 08:00'],
	['weekly, the day after', () => [ago([15, 8, 1], '08:00', '15')], '08:00', 'Asks: M 15. Taken yesterday 08:00'],
	['weekly, split over two days, on a third', () => [ago([16, 15, 9, 8, 2, 1], '08:00', '7.5')], '08:00', 'Asks: M 7.5. Taken yesterday 08:00'],
	['weekly, on its day', () => [ago([21, 14, 7], '08:00', '15')], '08:00', 'M 15. Last taken Fri 8 Jan'],
	['a patch, a day early', () => [ago([11, 8, 5, 2], '08:00', '25')], '08:00', 'Asks: M 25. Taken Wed 13 Jan'],
	['daily at first and now on alternate days', () => [ago([...THREE_WEEKS.slice(6), 5, 3, 1], '08:00', '5')], '08:00', 'Asks: M 5. Taken yesterday 08:00'],
	['tablets taken apart yesterday', () => [week('07:00', '100'), butYesterday(week('07:00', '25')), take(YESTERDAY, '09:00', '25')], '07:00', 'M 100 and M 25. Not yet taken'],
	['as needed', () => [take('2027-01-02', '14:00', '400'), take('2027-01-11', '09:00', '400')], '12:00', 'M 400. Last taken Mon 11 Jan'],
	['as needed, hours ago', () => [take(TODAY, '08:00', '400')], '12:00', 'M 400. Last taken 08:00'],
	['as needed, just now', () => [take(TODAY, '11:30', '400')], '12:00', 'Asks: M 400. Taken 11:30'],
	['still open in the evening', () => [week('08:00', '5')], '22:00', 'M 5. Not yet taken'],
	['a course that ended the day before yesterday', () => ['08:00', '14:00', '20:00'].map((clock) => butYesterday(week(clock, '500'))), '08:00', 'M 500. Last taken Wed 13 Jan'],
	['an evening dose that was dropped yesterday', () => [week('08:00', '5'), butYesterday(week('20:00', '5')), take(TODAY, '08:00', '5')], '20:00', 'M 5. Last taken 08:00'],
	['stopped', () => [dayRange('2027-01-01', '2027-01-10').map((day) => take(day, '08:00', '5'))], '08:00', 'M 5. Last taken Sun 10 Jan'],
]);

// prettier-ignore
cases('it asks instead of guessing', [
	['alternate days', () => [untilYesterday('18:00', [5, 7.5, 5, 7.5, 5])], '18:00', 'Asks: M 5 or 7.5. Not yet taken'],
	['another dose once a week', () => [untilYesterday('18:00', [5, 7, 5, 5, 5, 5, 5, 5, 7, 5, 5, 5, 5, 5, 5])], '18:00', 'Asks: M 5 or 7. Not yet taken'],
	['a step down every day', () => [untilYesterday('08:00', [60, 50, 40, 30, 20])], '08:00', 'Asks: M 20 or 30 or 40 or 50. Not yet taken'],
	['early for one slot and late for another', insulin, '21:20', 'Asks: M 4 or 20. Not yet taken'],
	['a breakfast so late that lunch is nearer', () => [week('07:30', '4'), week('12:30', '6')], '11:00', 'Asks: M 4 or 6. Not yet taken'],
	['twice a day, after the morning dose was raised', () => [week('08:00', '25'), week('20:00', '25'), take(TODAY, '08:00', '50')], '20:00', 'Asks: M 25 or 50. Not yet taken'],
	['half a dose yesterday', () => [untilYesterday('08:00', [20, 20, 20, 20, 10])], '08:00', 'Asks: M 10 or 20. Not yet taken'],
	['a step down every three days', () => [untilYesterday('08:00', [40, 40, 40, 30, 30, 30, 20, 20, 20])], '08:00', 'Asks: M 20 or 30 or 40. Not yet taken'],
	['a step up every week', () => [untilYesterday('08:00', [25, 50, 75].flatMap((dose) => Array(7).fill(dose)))], '08:00', 'Asks: M 25 or 50 or 75. Not yet taken'],
	['a double dose yesterday', () => [untilYesterday('08:00', [...Array(6).fill('500 mg'), '1 g'])], '08:00', 'Asks: M 500 mg or 1 g. Not yet taken'],
	['a tablet left out yesterday', () => [week('07:00', '100'), butYesterday(week('07:00', '25'))], '07:00', 'Asks: M 100 or 100 + 25. Not yet taken'],
	['an amount left blank yesterday', () => [butYesterday(week('08:00', '5')), take(YESTERDAY, '08:00', null)], '08:00', 'Asks: M 5. Not yet taken'],
	['as needed, after an unusual dose', () => [ago([30, 25, 12], '14:00', '400'), ago([3], '14:00', '800')], '14:00', 'Asks: M 400 or 800. Last taken Tue 12 Jan'],
	['an unusual dose in the night', () => [week('08:00', '500'), take(TODAY, '04:00', '1000')], '08:00', 'Asks: M 1000. Taken 04:00'],
	['halfway between two slots', insulin, '20:35', 'Asks: M 4 or 20. Not yet taken'],
	['a second dose straight after the first', () => [week('08:00', '500'), take(YESTERDAY, '08:30', '850')], '08:00', 'Asks: M 500 or 850. Not yet taken'],
	['another dose on a day when the usual one was missed', () => [butYesterday(week('08:00', '500')), take(YESTERDAY, '20:00', '850')], '08:00', 'Asks: M 500 or 850. Last taken yesterday 20:00'],
	['a dose that was logged twice', () => [week('08:00', '5'), take(YESTERDAY, '08:00', '5')], '08:00', 'Asks: M 5 or 5 + 5. Not yet taken'],
	['the second day of two doses a day', () => [take(YESTERDAY, '08:00', '5'), take(YESTERDAY, '20:00', '10')], '08:00', 'Asks: M 5 or 10. Last taken yesterday 20:00'],
	['at the hour of a slot that was given up', () => [week('08:00', '5'), week('20:00', '10').slice(0, 3)], '20:00', 'Asks: M 5 or 10. Not yet taken'],
]);

// prettier-ignore
cases('a set', [
	['holds medicines that are taken together', three, '08:00', 'A 1, B 1 and C 1. Not yet taken'],
	['asks once it is taken', () => [...three(), [...'ABC'].map((name) => take(TODAY, '08:00', '1', name))], '08:00', 'Asks: A 1, B 1 and C 1. Taken 08:00'],
	['holds together after a day off', () => [...three().map(butYesterday), take(TODAY, '05:30', '1', 'A')], '08:00', 'B 1 and C 1. A taken 05:30'],
	['holds no food', () => [week('08:00', '5'), daily('08:00', 'food', 'Toast')], '08:00', 'M 5. Not yet taken', 'Toast'],
	['drops a medicine as soon as it is left out', () => [week('08:00', '1', 'A'), butYesterday(week('08:00', '5'))], '08:00', 'A 1. Not yet taken', 'M 5. Last taken Wed 13 Jan'],
	['holds no dose that is in doubt', () => [week('08:00', '1', 'A'), untilYesterday('08:00', [5, 7, 5, 7, 5])], '08:00', 'A 1. Not yet taken', 'Asks: M 5 or 7. Not yet taken'],
	['leaves out a medicine on its weekday off', () => [ago(THREE_WEEKS, '08:00', '1', 'A'), ago(THREE_WEEKS.filter((back) => back % 7), '08:00', '5')], '08:00', 'A 1. Not yet taken', 'M 5. Last taken yesterday 08:00'],
	['does not take it back after one day', () => [week('08:00', '1', 'A'), ago([7, 6, 5, 4, 3, 1], '08:00', '5')], '08:00', 'A 1. Not yet taken', 'M 5. Not yet taken'],
	['holds no two schedules', () => [ago([35, 28, 21, 14, 7], '08:00', '1', 'A'), ago([35, 21, 7], '08:00', '40')], '08:00', 'A 1. Last taken Fri 8 Jan', 'Asks: M 40. Taken Fri 8 Jan'],
	['has the doses of its own time of day', () => [...twice(), week('20:00', '1', 'A')], '20:00', 'M 1000 and A 1. Not yet taken'],
]);

test("the person's word on daily or as needed decides the status", () => {
	const saying = (kind, entries) => facesAt('08:00', entries, { corrections: { m: kind } });
	expect(saying('asNeeded', week('08:00', '5'))).toEqual(['M 5. Last taken yesterday 08:00']);
	expect(saying('daily', ago([3, 2, 1], '08:00', '5'))).toEqual(['M 5. Not yet taken']);
	// It may be weekly.
	expect(saying('daily', ago([1], '08:00', '5'))).toEqual(['M 5. Last taken yesterday 08:00']);
});

test('after a flight, the old clock times decide no dose', () => {
	const history = insulin();
	setZone('America/Noronha');
	const movedAt = arrivalIn(
		'America/Noronha',
		{ zone: 'Europe/Berlin', since: null },
		at(`${TODAY}T19:00`),
	);
	expect(facesAt('19:00', history, { movedAt })).toEqual(['Asks: M 4 or 20. Not yet taken']);
});

test.each([
	[`${YESTERDAY}T21:00`, false],
	[`${TODAY}T11:59`, false],
	[`${TODAY}T12:00`, true],
	['2027-01-17T19:59', true],
	['2027-01-17T20:00', false],
])('at %s, whether a medicine last taken at 20:00 on the 14th is due: %s', (time, isDue) => {
	const [medicine] = chipsAt('00:00', week('20:00', '5')).medicines.values();
	expect(standingOf(medicine, at(time)).isDue).toBe(isDue);
});

test("an editor is lent the slot's dose, and none that is a guess or two tablets", () => {
	const lent = (clock, entries) =>
		usualDoseAt(
			chipsAt('23:00', entries).medicines,
			take(TODAY, clock, 'own'),
			at(`${TODAY}T${clock}`),
		);
	expect(['19:00', '20:30', '22:00'].map((clock) => lent(clock, insulin()))).toEqual([
		'4',
		null,
		'20',
	]);
	expect(lent('08:00', [...twice(), take(TODAY, '20:00', '1000')])).toBe('500');
	expect([lent('07:00', tablets()), lent('07:00', [])]).toEqual([null, 'own']);
});

test('repeating an old entry is a second dose for as long as its chip says taken', () => {
	const weekly = ago([15, 8, 1], '08:00', '15');
	const { medicines } = chipsAt('08:00', weekly);
	const takenOn = (day) => alreadyTaken(medicines, weekly[0], at(`${day}T08:00`));
	expect([TODAY, shiftDay(TODAY, 6)].map(takenOn)).toEqual([[weekly[2]], []]);
});

test('a dose is just logged for an hour, whatever its strength or spelling', () => {
	const logged = [take(TODAY, '08:00', '200', 'm'), once(TODAY, '08:00', 'food', 'Toast')];
	const again = [take(YESTERDAY, '08:00', '400'), logged[1]];
	expect(justLogged(again, logged, at(`${TODAY}T08:59`))).toEqual([logged[0]]);
	expect(justLogged(again, logged, at(`${TODAY}T09:00`))).toEqual([]);
});
