import { at, iso, offeredSleep, setNow } from '@/testing/drafts';
import { setZone } from '@/testing/zone';
import { draftSpan, nudged, sleepDraft, withBedClock, withWakeClock } from '../sleepDraft';

const span = (start, end) => ({ start: at(start), end: at(end) });

beforeEach(() => setZone('Europe/Berlin'));
afterEach(() => jest.useRealTimers());

test('a forgotten bedtime corrected past midnight stays in its own night', () => {
	setNow('2027-01-06T12:00');
	const overdue = offeredSleep({ wentToBedAt: iso('2027-01-03T23:00'), isUp: true });
	const corrected = withWakeClock(withBedClock(overdue, '00:30'), '07:00', Date.now());
	expect(draftSpan(corrected)).toEqual(span('2027-01-04T00:30', '2027-01-04T07:00'));
});

test('a wake time picked after a nudge across midnight stays on the day reached', () => {
	setNow('2027-01-06T12:00');
	const stored = sleepDraft(span('2027-01-03T22:00', '2027-01-04T00:10'));
	const picked = withWakeClock(nudged(stored, 'wake', -15), '23:50', Date.now());
	expect(draftSpan(picked)).toEqual(span('2027-01-03T22:00', '2027-01-03T23:50'));
});

test('just after going to bed, a new sleep is the last night, unless the person is up', () => {
	setNow('2027-01-06T23:18');
	const wentToBedAt = iso('2027-01-06T23:06');
	expect(draftSpan(offeredSleep({ wentToBedAt }))).toEqual(
		span('2027-01-05T23:00', '2027-01-06T07:00'),
	);
	expect(draftSpan(offeredSleep({ wentToBedAt, isUp: true }))).toEqual(
		span('2027-01-06T23:06', '2027-01-06T23:18'),
	);
});
