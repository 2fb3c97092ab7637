import { at, iso, offeredSleep, saveSleep, setNow } from '@/testing/drafts';
import { sleepFields, stored } from '@/testing/entries';
import { setZone } from '@/testing/zone';
import { shiftDay } from '../../days';
import { endsTimeInBed, sleepHours, spanOf, spansOverlap } from '../../diary/sleep';
import { napDraft, usualSleepTimes } from '../sleepDefaults';
import { draftSpan, withBedClock, withWakeClock } from '../sleepDraft';

const span = (start, end) => ({ start: at(start), end: at(end) });

const nights = (bed, wake, count = 5) =>
	Array.from({ length: count }, (_, index) => {
		const day = shiftDay('2026-06-10', index);
		return sleepFields(`${bed < wake ? day : shiftDay(day, -1)}T${bed}`, `${day}T${wake}`);
	});

beforeEach(() => setZone('Europe/London'));

test.each([
	['2026-06-21T09:00', '2026-06-21T07:00'],
	['2026-06-21T05:45', '2026-06-21T05:45'],
	['2026-06-21T06:15', '2026-06-21T06:15'],
])('with no history, at %s the night runs from 23:00 to %s', (now, wake) => {
	setNow(now);
	expect(draftSpan(offeredSleep())).toEqual(span('2026-06-20T23:00', wake));
});

test.each([
	['22:15', '06:00', '2026-06-20'],
	['09:00', '16:00', '2026-06-21'],
])('someone who sleeps from %s to %s is offered that', (bed, wake, bedDay) => {
	setNow('2026-06-21T17:00');
	expect(draftSpan(offeredSleep({ history: nights(bed, wake) }))).toEqual(
		span(`${bedDay}T${bed}`, `2026-06-21T${wake}`),
	);
});

test('naps and one odd night do not move the usual times', () => {
	const odd = sleepFields('2026-06-16T04:00', '2026-06-16T13:00');
	const history = [...nights('23:30', '07:15'), ...nights('14:00', '14:45', 10), odd];
	expect(usualSleepTimes(history)).toEqual({ bed: '23:30', wake: '07:15', isBroken: false });
});

test('nights imported as bare hours teach no rhythm, but waking at noon each day does', () => {
	const logged = nights('05:00', '12:00').map(stored);
	const imported = logged.map((sleep) => ({ ...sleep, createdAt: iso('2026-06-20T10:00') }));
	expect(usualSleepTimes(logged)).toMatchObject({ bed: '05:00', wake: '12:00' });
	expect(usualSleepTimes(imported)).toMatchObject({ bed: '23:00', wake: '07:00' });
});

test('bedtimes on both sides of midnight give one near midnight', () => {
	const history = [...nights('23:50', '07:00').slice(0, 2), ...nights('00:10', '07:00').slice(3)];
	expect(['23:50', '00:10']).toContain(usualSleepTimes(history).bed);
});

test('a night that is already logged is not offered again', () => {
	setNow('2026-06-21T15:00');
	const logged = sleepFields('2026-06-20T23:20', '2026-06-21T06:40');
	const { entries } = saveSleep(offeredSleep({ nearby: [logged] }));
	expect(spansOverlap(spanOf(entries[0]), spanOf(logged))).toBe(false);
});

test('a night that is usually in three pieces is learnt whole, and as broken', () => {
	const history = [
		...nights('22:00', '23:45'),
		...nights('00:30', '03:00'),
		...nights('04:30', '07:00'),
	];
	expect(usualSleepTimes(history)).toEqual({ bed: '22:00', wake: '07:00', isBroken: true });
});

test('a new rhythm takes over once it is most of the last nine nights', () => {
	const old = nights('23:00', '07:00', 20);
	const changed = (count) => [...old, ...nights('01:00', '09:30', 20 + count).slice(20)];
	expect([4, 5].map((count) => usualSleepTimes(changed(count)).bed)).toEqual(['23:00', '01:00']);
});

test.each([
	['06-21T23:10', false, '06-20T23:00', '06-21T07:00'],
	['06-22T00:40', false, '06-20T23:00', '06-21T07:00'],
	['06-22T02:00', false, '06-21T23:00', '06-22T02:00'],
	['06-22T00:40', true, '06-21T23:00', '06-22T00:40'],
	['06-21T23:10', true, '06-21T22:40', '06-21T23:10'],
])('at %s, with last night logged: %s, it offers %s to %s', (now, isLogged, bed, wake) => {
	setNow(`2026-${now}`);
	const history = isLogged ? [sleepFields('2026-06-20T23:00', '2026-06-21T07:00')] : [];
	expect(draftSpan(offeredSleep({ history }))).toEqual(span(`2026-${bed}`, `2026-${wake}`));
});

test('a nap ends now, also across midnight', () => {
	expect(draftSpan(napDraft(at('2026-06-21T00:10'), 30))).toEqual(
		span('2026-06-20T23:40', '2026-06-21T00:10'),
	);
});

describe('"Going to bed"', () => {
	test('at 22:00 in New York and "I\'m up" at 09:00 in London is 6 hours', () => {
		setNow('2026-06-21T09:00');
		const sleep = offeredSleep({ wentToBedAt: iso('2026-06-20T22:00-04:00') });
		expect(sleepHours(saveSleep(sleep).entries)).toBe(6);
	});

	test('exactly 16 hours ago fills in both ends', () => {
		setNow('2026-06-21T14:00');
		const sleep = offeredSleep({ wentToBedAt: iso('2026-06-20T22:00') });
		expect(sleepHours(saveSleep(sleep).entries)).toBe(16);
	});

	test('longer ago asks for the wake time, which falls after that bedtime', () => {
		setNow('2026-06-23T09:00');
		const sleep = offeredSleep({ wentToBedAt: iso('2026-06-20T22:00'), isUp: true });
		expect(saveSleep(sleep).errors).toHaveProperty('sleepEnd');
		expect(draftSpan(withWakeClock(sleep, '06:30', Date.now()))).toEqual(
			span('2026-06-20T22:00', '2026-06-21T06:30'),
		);
	});

	test.each([true, false])('over 16 hours ago asks for the wake time (up: %s)', (isUp) => {
		setNow('2026-06-21T21:30');
		const sleep = offeredSleep({ wentToBedAt: iso('2026-06-20T23:00'), isUp });
		expect(draftSpan(sleep)).toEqual({ start: at('2026-06-20T23:00'), end: null });
	});

	test('asks for the wake time once a nap has been logged since', () => {
		setNow('2026-06-21T14:00');
		const history = [sleepFields('2026-06-21T13:00', '2026-06-21T13:30')];
		expect(offeredSleep({ wentToBedAt: iso('2026-06-20T23:00'), history }).wake.instant).toBeNull();
	});

	test('on Sunday and never ended does not capture Wednesday night', () => {
		setNow('2026-06-25T08:00');
		const sleep = offeredSleep({ wentToBedAt: iso('2026-06-21T22:30') });
		expect(draftSpan(withWakeClock(withBedClock(sleep, '23:00'), '06:30', Date.now()))).toEqual(
			span('2026-06-24T23:00', '2026-06-25T06:30'),
		);
	});

	test.each([
		['a sleep that came six hours late', '06-21T04:15', '06-21T08:00', false, true],
		['a sleep that covers it', '06-20T21:00', '06-20T22:30', false, true],
		['a later night', '06-23T23:00', '06-24T07:00', false, true],
		['any answer to "I\'m up"', '06-21T10:30', '06-21T13:00', true, true],
		['a nap the next day', '06-21T10:30', '06-21T13:00', false, false],
		['an earlier sleep', '06-20T14:00', '06-20T22:00', true, false],
	])('at 22:00, then %s', (_case, bed, wake, isUp, isForgotten) => {
		const sleep = span(`2026-${bed}`, `2026-${wake}`);
		expect(endsTimeInBed(sleep, at('2026-06-20T22:00'), isUp)).toBe(isForgotten);
	});
});
