import { at } from '@/testing/drafts';
import { setZone } from '@/testing/zone';
import { dayOf } from '../../days';
import { momentAt, momentOn, wasSkipped, withClock, withDay } from '../momentDraft';

beforeEach(() => setZone('America/Los_Angeles'));

test.each([
	['America/Los_Angeles', '2027-01-14T17:00Z'],
	['Pacific/Auckland', '2027-01-13T20:00Z'],
])('14 January 09:00 picked in %s is %s, and shows as the 14th', (zone, instant) => {
	setZone(zone);
	const now = at('2027-02-01T12:00');
	const moment = withClock(withDay(momentAt(now), '2027-01-14'), '09:00', now);
	expect([moment.instant, dayOf(moment.instant)]).toEqual([at(instant), '2027-01-14']);
});

test.each([
	['00:10', '23:50', '2027-01-05'],
	['00:10', '18:10', '2027-01-05'],
	['00:10', '18:09', '2027-01-06'],
	['00:10', '01:00', '2027-01-06'],
	['05:50', '23:50', '2027-01-05'],
	['05:51', '23:50', '2027-01-06'],
])('at %s on the 6th, %s with the date untouched falls on %s', (clockNow, clock, day) => {
	const now = at(`2027-01-06T${clockNow}`);
	expect(withClock(momentAt(now), clock, now).instant).toBe(at(`${day}T${clock}`));
});

describe('at 00:10', () => {
	let now;
	beforeEach(() => (now = at('2027-01-06T00:10')));

	test('changing 23:50 to 00:05 comes back to today', () => {
		const late = withClock(momentAt(now), '23:50', now);
		expect(withClock(late, '00:05', now).instant).toBe(at('2027-01-06T00:05'));
	});

	test('once the date shows yesterday, an afternoon time stays there', () => {
		const late = withClock(momentAt(now), '22:00', now);
		expect(withClock(late, '13:00', now).instant).toBe(at('2027-01-05T13:00'));
	});

	test('a date chosen by hand is not second-guessed', () => {
		const chosen = withDay(momentAt(now), '2027-01-06');
		expect(withClock(chosen, '23:50', now).instant).toBe(at('2027-01-06T23:50'));
	});

	test('an earlier day on screen keeps that day', () => {
		expect(withClock(momentOn('2027-01-02', now), '23:50', now).instant).toBe(
			at('2027-01-02T23:50'),
		);
	});
});

test('a skipped time moves forward, and comes back on a day that has it', () => {
	const now = at('2026-03-08T12:00');
	const skipped = withClock(momentAt(now), '02:30', now);
	expect([skipped.instant, wasSkipped(skipped)]).toEqual([at('2026-03-08T03:30'), true]);
	expect(withDay(skipped, '2026-03-07').instant).toBe(at('2026-03-07T02:30'));
});
