import { at, iso, offeredSleep, saveSleep, setNow } from '@/testing/drafts';
import { sleepFields } from '@/testing/entries';
import { setZone } from '@/testing/zone';
import { shiftDay } from '../../days';
import { sleepHours, spanOf, spansOverlap } from '../../diary/sleep';
import { napDraft, usualSleepTimes } from '../sleepDefaults';
import { draftSpan, withWakeClock } from '../sleepDraft';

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
	expect(usualSleepTimes(history)).toEqual({ bed: '23:30', wake: '07:15' });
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

	test('exactly 24 hours ago fills in both ends', () => {
		setNow('2026-06-21T22:00');
		const sleep = offeredSleep({ wentToBedAt: iso('2026-06-20T22:00') });
		expect(sleepHours(saveSleep(sleep).entries)).toBe(24);
	});

	test('longer ago asks for the wake time, which falls after that bedtime', () => {
		setNow('2026-06-23T09:00');
		const sleep = offeredSleep({ wentToBedAt: iso('2026-06-20T22:00') });
		expect(saveSleep(sleep).errors).toHaveProperty('sleepEnd');
		expect(draftSpan(withWakeClock(sleep, '06:30', Date.now()))).toEqual(
			span('2026-06-20T22:00', '2026-06-21T06:30'),
		);
	});
});
