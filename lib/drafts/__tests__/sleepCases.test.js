import { MINUTE } from '@/constants/time';
import { at, iso, offeredSleep, save, saveSleep, setNow } from '@/testing/drafts';
import { fieldsAt, sleepFields, stored } from '@/testing/entries';
import { setZone } from '@/testing/zone';
import { clockOf, clockShift, dayOf } from '../../days';
import { sleepHours } from '../../diary/sleep';
import { draftOf } from '../entryDraft';
import { wasSkipped } from '../momentDraft';
import {
	longReading,
	nudged,
	withBedClock,
	withBedDate,
	withWakeClock,
	withWakeDate,
} from '../sleepDraft';

const OUT_OF_ORDER = { errors: { sleepEnd: 'Wake time must be after bedtime' } };

const shown = (instant) => `${dayOf(instant)} ${clockOf(instant)}`;

/** A saved sleep as [bedtime, wake time, hours], or the errors that refused it. */
function outcome({ entries, errors }) {
	if (errors) return { errors };
	expect(entries[0].occurredAt).toBe(entries[0].sleepEnd);
	return [shown(entries[0].sleepStart), shown(entries[0].sleepEnd), sleepHours(entries)];
}

const wakeAt = (sleep, clock) => withWakeClock(sleep, clock, Date.now());

const ORDERS = {
	'bedtime first': (sleep, bed, wake) => wakeAt(withBedClock(sleep, bed), wake),
	'wake time first': (sleep, bed, wake) => withBedClock(wakeAt(sleep, wake), bed),
};

function edit(start, end, change) {
	const existing = stored(sleepFields(start, end));
	const draft = draftOf(existing);
	return save({ ...draft, sleep: change(draft.sleep) }, existing);
}

beforeEach(() => {
	setZone('America/New_York');
	setNow('2026-12-01T12:00');
});

describe.each(Object.keys(ORDERS))('with no date touched, %s', (order) => {
	const enter = (now, bed, wake, options) => {
		setNow(now);
		return outcome(saveSleep(ORDERS[order](offeredSleep(options), bed, wake)));
	};

	test.each([
		['2026-07-21T08:00', '23:00', '06:30', ['2026-07-20 23:00', '2026-07-21 06:30', 7.5]],
		['2026-07-21T02:00', '23:00', '06:30', ['2026-07-19 23:00', '2026-07-20 06:30', 7.5]],
		['2026-07-21T05:30', '23:00', '06:30', ['2026-07-20 23:00', '2026-07-21 06:30', 7.5]],
		['2026-03-08T08:00', '23:00', '06:30', ['2026-03-07 23:00', '2026-03-08 06:30', 6.5]],
		['2026-11-01T08:00', '23:00', '06:30', ['2026-10-31 23:00', '2026-11-01 06:30', 8.5]],
		['2026-07-21T17:00', '09:00', '16:00', ['2026-07-21 09:00', '2026-07-21 16:00', 7]],
		['2026-07-21T08:00', '22:00', '00:00', ['2026-07-20 22:00', '2026-07-21 00:00', 2]],
		['2026-07-21T08:00', '15:00', '07:00', ['2026-07-20 15:00', '2026-07-21 07:00', 16]],
		['2026-07-21T08:00', '14:59', '07:00', OUT_OF_ORDER],
		['2026-07-21T09:00', '08:00', '07:00', OUT_OF_ORDER],
		['2026-07-21T09:00', '07:00', '07:00', OUT_OF_ORDER],
	])('at %s, %s to %s is %j', (now, bed, wake, expected) => {
		expect(enter(now, bed, wake)).toEqual(expected);
	});

	test('an editor that was opened before midnight takes the sleep that ended after it', () => {
		setNow('2026-07-20T23:58');
		const sleep = offeredSleep();
		setNow('2026-07-21T00:03');
		expect(outcome(saveSleep(ORDERS[order](sleep, '22:30', '00:01')))).toEqual([
			'2026-07-20 22:30',
			'2026-07-21 00:01',
			1.5,
		]);
	});

	test.each([
		['20T22:00', '20T23:45', '20 23:50', '21 00:30'],
		['20T22:00', '20T23:45', '21 00:30', '21 07:00'],
		['20T23:00', '21T06:30', '21 09:00', '21 16:00'],
		['21T00:30', '21T07:00', '20 21:00', '20 23:30'],
		['21T15:00', '21T16:00', '20 23:00', '21 07:30'],
	])('a sleep stored as %s to %s, with both times changed, is %s to %s', (from, to, bed, wake) => {
		const result = edit(`2026-07-${from}`, `2026-07-${to}`, (sleep) =>
			ORDERS[order](sleep, bed.slice(3), wake.slice(3)),
		);
		expect(outcome(result).slice(0, 2)).toEqual([`2026-07-${bed}`, `2026-07-${wake}`]);
	});

	test('14:00 to 07:00 is refused, and can be read as starting the day before', () => {
		setNow('2026-07-21T08:00');
		const refused = ORDERS[order](offeredSleep(), '14:00', '07:00');
		expect(outcome(saveSleep(refused))).toEqual(OUT_OF_ORDER);
		const { end, sleep } = longReading(refused);
		expect(end).toBe('bed');
		expect(outcome(saveSleep(sleep))).toEqual(['2026-07-20 14:00', '2026-07-21 07:00', 17]);
		expect(longReading(sleep)).toBeNull();
	});

	test('the wake time falls on the day being viewed', () => {
		expect(enter('2026-07-21T02:00', '23:00', '06:30', { day: '2026-07-10' })).toEqual([
			'2026-07-09 23:00',
			'2026-07-10 06:30',
			7.5,
		]);
	});
});

describe('a saved sleep', () => {
	test('is nudged back across midnight', () => {
		const result = edit('2026-07-20T22:00', '2026-07-21T00:10', (s) => nudged(s, 'wake', -15));
		expect(outcome(result)).toEqual(['2026-07-20 22:00', '2026-07-20 23:55', 1.9]);
	});

	test.each([
		['11:00', '05:00', ['2026-07-21 05:00', '2026-07-21 11:00', 6]],
		['06:30', '07:00', OUT_OF_ORDER],
		['19:00', '21:00', ['2026-07-20 21:00', '2026-07-21 19:00', 22]],
	])('from 23:00 to %s, with its bedtime changed to %s, is %j', (wake, bed, expected) => {
		const result = edit('2026-07-20T23:00', `2026-07-21T${wake}`, (s) => withBedClock(s, bed));
		expect(outcome(result)).toEqual(expected);
	});

	test.each([
		['20T23:45', '00:15', ['2026-07-20 22:00', '2026-07-21 00:15', 2.3]],
		['21T00:10', '23:50', ['2026-07-20 22:00', '2026-07-20 23:50', 1.8]],
		['21T06:30', '14:00', ['2026-07-20 22:00', '2026-07-21 14:00', 16]],
		['21T06:30', '14:01', OUT_OF_ORDER],
		['21T06:30', '22:00', OUT_OF_ORDER],
	])('from 22:00 to %s, with its wake time changed to %s, is %j', (wake, clock, expected) => {
		const result = edit('2026-07-20T22:00', `2026-07-${wake}`, (s) => wakeAt(s, clock));
		expect(outcome(result)).toEqual(expected);
	});

	test('with a refused wake time can be read as ending the day after', () => {
		const result = edit('2026-07-20T22:00', '2026-07-21T06:30', (s) => {
			const { end, sleep } = longReading(wakeAt(s, '17:00'));
			expect(end).toBe('wake');
			return sleep;
		});
		expect(outcome(result)).toEqual(['2026-07-20 22:00', '2026-07-21 17:00', 19]);
	});

	test('moves whole when only its wake date changes', () => {
		const result = edit('2026-07-20T23:00', '2026-07-21T06:30', (s) =>
			withWakeDate(s, '2026-07-15'),
		);
		expect(outcome(result)).toEqual(['2026-07-14 23:00', '2026-07-15 06:30', 7.5]);
	});

	test('keeps its own wake day, even when that puts it in the future', () => {
		setNow('2026-07-21T08:00');
		expect(edit('2026-07-20T23:00', '2026-07-21T06:30', (s) => wakeAt(s, '11:00'))).toEqual({
			errors: { occurredAt: "Time can't be in the future" },
		});
	});

	test('keeps an untouched time in the second pass of the repeated hour', () => {
		const secondPass = '2026-11-01T01:30:20-05:00';
		const ending = edit('2026-10-31T23:00', secondPass, (s) => withBedClock(s, '22:00'));
		expect(ending.entries[0].sleepEnd).toBe(iso(secondPass));
		const starting = edit(secondPass, '2026-11-01T08:00', (s) => wakeAt(s, '09:00'));
		expect(starting.entries[0].sleepStart).toBe(iso(secondPass));
	});
});

describe('dates set by hand', () => {
	const steps = (bedDay, wakeDay) => ({
		B: (sleep) => withBedDate(sleep, bedDay),
		W: (sleep) => withWakeDate(sleep, wakeDay),
		b: (sleep) => withBedClock(sleep, '07:00'),
		w: (sleep) => wakeAt(sleep, '07:00'),
	});
	const enter = (order, bedDay, wakeDay) => {
		setZone('Europe/Berlin');
		const step = steps(bedDay, wakeDay);
		return outcome(saveSleep([...order].reduce((sleep, key) => step[key](sleep), offeredSleep())));
	};

	// Capitals are the dates, and small letters the times, of bedtime and waking.
	describe.each(['BbWw', 'bwBW', 'WwBb', 'bwWB', 'WBwb'])('in the order %s', (order) => {
		test('allow exactly 24 hours', () => {
			expect(enter(order, '2026-10-20', '2026-10-21')).toEqual([
				'2026-10-20 07:00',
				'2026-10-21 07:00',
				24,
			]);
		});

		test('refuse the 25 hours across a clock change', () => {
			expect(enter(order, '2026-10-24', '2026-10-25')).toEqual({
				errors: { sleepEnd: expect.stringContaining('24 hours') },
			});
		});
	});
});

test('a time that does not exist moves forward, and is known to have', () => {
	setNow('2026-03-08T09:00');
	const sleep = withBedClock(offeredSleep(), '02:30');
	expect(wasSkipped(sleep.bed)).toBe(true);
	expect(outcome(saveSleep(sleep))).toEqual(['2026-03-08 03:30', '2026-03-08 07:00', 3.5]);
});

test('a clock change inside a sleep is known, with its direction', () => {
	expect(clockShift(at('2026-03-07T23:00'), at('2026-03-08T06:30'))).toBe(60 * MINUTE);
	expect(clockShift(at('2026-10-31T23:00'), at('2026-11-01T06:30'))).toBe(-60 * MINUTE);
});

describe('hours', () => {
	const lasting = (minutes) => sleepFields(0, minutes * MINUTE);
	const hoursOf = (...spans) => sleepHours(spans.map((span) => sleepFields(...span)));

	test.each([
		[441, 7.4],
		[423, 7.1],
		[422, 7],
	])('%i minutes are %d, with ties going up', (minutes, hours) => {
		expect(sleepHours([lasting(minutes)])).toBe(hours);
	});

	test.each([
		['add up', 6, ['07-21T01:00', '07-21T06:00'], ['07-21T14:00', '07-21T15:00']],
		['count an overlap once', 8, ['07-21T05:00', '07-21T07:00'], ['07-20T23:00', '07-21T06:00']],
		['ignore a sleep within', 7, ['07-20T23:00', '07-21T06:00'], ['07-21T01:00', '07-21T02:00']],
		['are rounded once', 0.5, ['07-21T01:00', '07-21T01:15'], ['07-21T02:00', '07-21T02:15']],
	])('of a day %s', (_rule, hours, ...spans) => {
		expect(hoursOf(...spans.map((span) => span.map((time) => `2026-${time}`)))).toBe(hours);
	});

	test('are unknown, never 0, with no sleep', () => {
		expect(sleepHours([fieldsAt('2026-07-21T08:00', 'note')])).toBeNull();
	});
});
