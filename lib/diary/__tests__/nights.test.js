import { sleepFields } from '@/testing/entries';
import { setZone } from '@/testing/zone';
import { mainNight, nightsOf, qualityOf } from '../nights';
import { describeBreaks, formatSpan } from '../sleepText';

/** Sleeps in January 2027, written as '05T22:00-06T07:00'. */
const sleeps = (text) =>
	text.split(' ').map((span) => sleepFields(...span.split('-').map((time) => `2027-01-${time}`)));

const nightOfSixth = (entries) => mainNight(nightsOf(entries), '2027-01-06');

beforeEach(() => setZone('Europe/Berlin'));

test.each([
	['06T04:30-06T07:00 05T22:00-06T01:00 06T02:00-06T04:00', '22:00 – 07:00', 2],
	['05T22:00-05T23:45 06T00:30-06T03:00 06T04:00-06T07:00', '22:00 – 07:00', 2],
	['05T22:00-06T01:00 06T04:00-06T07:00', '22:00 – 07:00', 1],
	['05T22:00-06T01:00 06T04:01-06T07:30', '04:01 – 07:30', 0],
	['05T22:00-06T01:00 06T01:00-06T07:00', '22:00 – 07:00', 1],
	['05T22:00-06T05:00 06T06:30-06T08:00', '22:00 – 08:00', 1],
	['05T23:00-06T07:00 06T09:30-06T10:30', '23:00 – 07:00', 0],
	['05T19:30-05T20:30 05T23:00-06T07:00', '23:00 – 07:00', 0],
	['05T23:00-06T06:00 06T05:00-06T07:00 06T01:00-06T02:00', '23:00 – 07:00', 0],
	['06T00:00-06T02:00 06T03:00-06T05:00 06T13:00-06T16:00', '00:00 – 05:00', 1],
	['06T00:00-06T06:00 06T08:00-06T14:00 06T16:00-06T20:00', '00:00 – 14:00', 1],
])('the night of %s is %s, with %i breaks', (text, span, breaks) => {
	const night = nightOfSixth(sleeps(text));
	expect([formatSpan(night, true), night.breaks.length]).toEqual([span, breaks]);
});

test('a day on which no sleep ends has no night', () => {
	expect(nightOfSixth(sleeps('05T20:00-05T23:59'))).toBeNull();
});

test('a part that ended before midnight is said to count for its own day', () => {
	const night = nightOfSixth(sleeps('05T22:00-05T23:30 06T00:30-06T03:00 06T04:00-06T07:00'));
	expect(describeBreaks(night, '2027-01-06', true)).toBe(
		'Awake 23:30 – 00:30 and 03:00 – 04:00. The first 1.5 h ended before midnight, and count for Tuesday.',
	);
});

test("a night's quality is that of its longest rated part", () => {
	const parts = sleeps('05T22:00-05T23:00 06T00:00-06T02:00 06T03:00-06T07:00');
	const rated = parts.map((part, index) => ({ ...part, sleepQuality: [5, 2, null][index] }));
	expect([parts, rated].map((entries) => qualityOf(nightOfSixth(entries)))).toEqual([null, 2]);
});
