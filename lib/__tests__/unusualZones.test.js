import * as fc from 'fast-check';
import { HOUR, MINUTE } from '@/constants/time';
import { forAll, nearClockChange } from '@/testing/clockChanges';
import { offeredSleep, save, saveSleep } from '@/testing/drafts';
import { sleepFields, stored } from '@/testing/entries';
import { setZone, UNUSUAL_ZONES } from '@/testing/zone';
import { atClock, clockOf, clockOfMinute, dayOf, dayStart, shiftDay } from '../days';
import { sleepHours, spanOf, spansOverlap } from '../diary/sleep';
import { draftOf } from '../drafts/entryDraft';
import { draftSpan, nudged, withBedClock, withWakeClock } from '../drafts/sleepDraft';

const minutes = (min, max) => fc.integer({ min, max });
const anyClock = minutes(0, 1439).map(clockOfMinute);
const sleepEnding = (end, length) => stored(sleepFields(end - length * MINUTE, end));

beforeAll(() => jest.useFakeTimers());

describe.each(UNUSUAL_ZONES)('around the clock changes of %s', (zone) => {
	let instant;
	beforeAll(() => {
		setZone(zone);
		instant = nearClockChange(26);
	});

	test('days and clocks agree with Intl, and lead back to their instant', () => {
		const style = { timeZone: zone, dateStyle: 'short', timeStyle: 'short' };
		const { format } = new Intl.DateTimeFormat('sv-SE', style);
		forAll(instant, (time) => {
			expect(`${dayOf(time)} ${clockOf(time)}`).toBe(format(time));
			expect(atClock(dayOf(time), clockOf(time), time)).toBe(time);
		});
	});

	test('a day starts at its first instant', () => {
		forAll(instant.map(dayOf), (day) => {
			expect([dayOf(dayStart(day) - 1), dayOf(dayStart(day))]).toEqual([shiftDay(day, -1), day]);
		});
	});

	test('a stored sleep saved untouched keeps its instants and its real length', () => {
		forAll(instant, minutes(1, 1440), (end, length) => {
			const existing = sleepEnding(end, length);
			const { entries } = save(draftOf(existing), existing);
			expect(existing).toMatchObject(entries[0]);
			expect(sleepHours(entries)).toBe(Math.floor((length + 3) / 6) / 10);
		});
	});

	test('choosing the clock time that an end already shows changes nothing', () => {
		forAll(instant, minutes(1, 16 * 60), (end, length) => {
			const { sleep } = draftOf(sleepEnding(end, length));
			expect(draftSpan(withBedClock(sleep, sleep.bed.clock))).toEqual(draftSpan(sleep));
			expect(draftSpan(withWakeClock(sleep, sleep.wake.clock, end))).toEqual(draftSpan(sleep));
		});
	});

	test('a nudge moves one end by exactly its minutes', () => {
		forAll(instant, fc.constantFrom(-15, 15), (end, step) => {
			const { sleep } = draftOf(sleepEnding(end, 400));
			expect(draftSpan(nudged(sleep, 'wake', step))).toEqual({
				start: end - 400 * MINUTE,
				end: end + step * MINUTE,
			});
		});
	});

	test('the default can be saved, is not in the future and repeats no logged sleep', () => {
		const earlier = fc.array(fc.tuple(minutes(0, 4000), minutes(10, 700)), { maxLength: 5 });
		forAll(instant, earlier, minutes(0, 2), (now, sleeps, daysBack) => {
			jest.setSystemTime(now);
			const history = sleeps.map(([ago, length]) => sleepEnding(now - ago * MINUTE, length));
			const sleep = offeredSleep({ history, day: shiftDay(dayOf(now), -daysBack) });
			expect(saveSleep(sleep).errors).toBeUndefined();
			expect(draftSpan(sleep).end).toBeLessThanOrEqual(now);
			expect(history.filter((old) => spansOverlap(spanOf(old), draftSpan(sleep)))).toEqual([]);
		});
	});

	test('two clock times give a sleep that ends today or yesterday, or the order error', () => {
		forAll(instant, anyClock, anyClock, (now, bed, wake) => {
			jest.setSystemTime(now);
			const sleep = withWakeClock(withBedClock(offeredSleep(), bed), wake, now);
			const { start, end } = draftSpan(sleep);
			const isAhead = atClock(dayOf(now), wake, now) > now + HOUR;
			expect(dayOf(end)).toBe(shiftDay(dayOf(now), isAhead ? -1 : 0));
			expect(saveSleep(sleep).errors).toEqual(
				start < end ? undefined : { sleepEnd: 'Wake time must be after bedtime' },
			);
			expect(dayOf(start) === dayOf(end) || end - start <= 16 * HOUR).toBe(true);
		});
	});
});
