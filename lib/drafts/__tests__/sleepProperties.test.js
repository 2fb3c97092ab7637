import * as fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '@/constants/time';
import { forAll, nearClockChange } from '@/testing/clockChanges';
import { iso } from '@/testing/drafts';
import { sleepFields } from '@/testing/entries';
import { setZone, UNUSUAL_ZONES } from '@/testing/zone';
import { clockOf, clockOfMinute, clockShift, dayOf } from '../../days';
import { endsTimeInBed, lengthOf, spanOf, spansOverlap } from '../../diary/sleep';
import { newSleepDraft } from '../sleepDefaults';
import { draftSpan, longReading, sleepDraft, withBedClock, withWakeClock } from '../sleepDraft';

const minutes = (min, max) => fc.integer({ min, max }).map((count) => count * MINUTE);
const anyClock = fc.integer({ min: 0, max: 1439 }).map(clockOfMinute);
const NOW = Date.UTC(2027, 5, 1);
const ENDS = {
	start: { other: 'end', set: withBedClock },
	end: { other: 'start', set: (draft, clock) => withWakeClock(draft, clock, NOW) },
};
const anyEnd = fc.constantFrom('start', 'end');

describe.each(UNUSUAL_ZONES)('around the clock changes of %s', (zone) => {
	let instant;
	const spans = (longest) =>
		fc.tuple(instant, minutes(1, longest)).map(([end, length]) => ({ start: end - length, end }));

	beforeAll(() => {
		setZone(zone);
		instant = nearClockChange(26);
	});

	test('however one time of a stored sleep is changed, its other end stays', () => {
		const clocks = fc.array(anyClock, { minLength: 1, maxLength: 4 });
		forAll(spans(1440), anyEnd, clocks, (span, end, typed) => {
			const { other, set } = ENDS[end];
			const changed = typed.reduce((draft, clock) => set(draft, clock), sleepDraft(span));
			const read = longReading(changed)?.sleep ?? changed;
			expect([draftSpan(changed)[other], draftSpan(read)[other]]).toEqual([
				span[other],
				span[other],
			]);
		});
	});

	test('the true time of an end gives the true sleep, whatever was typed on the way', () => {
		forAll(spans(960), anyEnd, minutes(1, 960), anyClock, (span, end, length, passing) => {
			const { other, set } = ENDS[end];
			const truth = span[other] + (end === 'end' ? length : -length);
			// A clock time does not say which pass of a repeated hour is meant.
			fc.pre(clockShift(truth - HOUR, truth + HOUR) >= 0);
			const changed = set(set(sleepDraft(span), passing), clockOf(truth));
			expect(draftSpan(changed)).toEqual({ ...span, [end]: truth });
		});
	});

	test('a long reading keeps both times and can be saved', () => {
		forAll(spans(960), anyEnd, anyClock, (span, end, clock) => {
			const refused = ENDS[end].set(sleepDraft(span), clock);
			const { sleep } = longReading(refused) ?? {};
			fc.pre(Boolean(sleep));
			expect([sleep.bed.clock, sleep.wake.clock]).toEqual([refused.bed.clock, refused.wake.clock]);
			expect(lengthOf(draftSpan(sleep))).toBeGreaterThan(16 * HOUR);
			expect(lengthOf(draftSpan(sleep))).toBeLessThanOrEqual(DAY);
		});
	});

	test('a remembered bedtime never fills in a long or overlapping sleep, or outlives it', () => {
		const earlier = fc.array(fc.tuple(minutes(0, 4000), minutes(10, 700)), { maxLength: 3 });
		forAll(instant, minutes(1, 3000), earlier, fc.boolean(), (now, ago, sleeps, isUp) => {
			const history = sleeps.map(([end, length]) => sleepFields(now - end - length, now - end));
			const wentToBedAt = iso(now - ago);
			const span = draftSpan(
				newSleepDraft({ day: dayOf(now), now, history, nearby: [], wentToBedAt, isUp }),
			);
			if (isUp || span.end === null) expect(span.start).toBe(now - ago);
			if (span.end === null) return;
			expect(lengthOf(span)).toBeGreaterThan(0);
			expect(lengthOf(span)).toBeLessThanOrEqual(17 * HOUR);
			expect(span.end).toBeLessThanOrEqual(now);
			expect(history.filter((old) => spansOverlap(spanOf(old), span))).toEqual([]);
			if (span.start === now - ago) expect(endsTimeInBed(span, now - ago, isUp)).toBe(true);
		});
	});
});

test('after travel, a stored night is corrected by the times that it now shows', () => {
	const night = spanOf(sleepFields('2026-06-20T23:00-04:00', '2026-06-21T07:00-04:00'));
	setZone('Pacific/Pago_Pago');
	expect([clockOf(night.start), clockOf(night.end)]).toEqual(['16:00', '00:00']);
	expect(draftSpan(withWakeClock(sleepDraft(night), '23:30', NOW))).toEqual({
		start: night.start,
		end: night.end - 30 * MINUTE,
	});
});
