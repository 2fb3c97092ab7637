import * as fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '@/constants/time';
import { hermesDate } from '@/testing/hermesDate';
import { setZone } from '@/testing/zone';

const RealDate = Date;
const NOW = Date.UTC(2027, 0, 6);

/** The time modules as a phone in `zone` loads them. */
function launchIn(zone) {
	setZone(zone);
	globalThis.Date = hermesDate(NOW);
	jest.resetModules();
	return { ...require('../days'), ...require('../format') };
}

afterEach(() => {
	globalThis.Date = RealDate;
	jest.restoreAllMocks();
});

describe.each([
	['Asia/Almaty', '2023-06-01T18:30Z', '2023-06-02 00:30', '2024-02-29T18:00Z'],
	['America/Asuncion', '2023-06-02T03:30Z', '2023-06-01 23:30', '2023-10-01T04:00Z'],
	['Australia/Lord_Howe', '2026-06-01T13:45Z', '2026-06-02 00:15', '2026-04-04T15:00Z'],
	['Europe/Istanbul', '2015-01-10T21:30Z', '2015-01-10 23:30', '2016-03-27T01:00Z'],
	['Pacific/Apia', '2011-06-01T12:00Z', '2011-06-01 01:00', '2011-12-30T10:00Z'],
])('with the Date of Hermes in %s', (zone, instant, shown, change) => {
	test('a past time is right where Date is wrong', () => {
		const { atClock, clockOf, dayOf, formatDayAs, offsetAt } = launchIn(zone);
		const [day, clock] = shown.split(' ');
		expect(-new Date(instant).getTimezoneOffset() * MINUTE).not.toBe(offsetAt(instant));
		expect([dayOf(instant), clockOf(instant)]).toEqual([day, clock]);
		expect(atClock(day, clock)).toBe(Date.parse(instant));
		expect(formatDayAs(day, 'yyyy-MM-dd')).toBe(day);
	});

	test('days and clocks agree with Intl, near the change and over the years', () => {
		const { atClock, clockOf, dayOf } = launchIn(zone);
		const style = { timeZone: zone, dateStyle: 'short', timeStyle: 'short' };
		const { format } = new Intl.DateTimeFormat('sv-SE', style);
		const within = (span) => fc.integer({ min: -span / MINUTE, max: span / MINUTE });
		fc.assert(
			fc.property(fc.oneof(within(3 * HOUR), within(9 * DAY), within(3000 * DAY)), (minutes) => {
				const time = Date.parse(change) + minutes * MINUTE;
				expect(`${dayOf(time)} ${clockOf(time)}`).toBe(format(time));
				expect(atClock(dayOf(time), clockOf(time), time)).toBe(time);
			}),
			{ seed: 1, numRuns: 300 },
		);
	});
});

test('times are right when the phone forces AM and PM on Intl', () => {
	const { clockOf, dayOf } = launchIn('Europe/London');
	const { DateTimeFormat } = Intl;
	jest
		.spyOn(Intl, 'DateTimeFormat')
		.mockImplementation((locale, style) => new DateTimeFormat(locale, { ...style, hour12: true }));
	expect([dayOf('2027-01-05T20:00Z'), clockOf('2027-01-05T20:00Z')]).toEqual([
		'2027-01-05',
		'20:00',
	]);
	expect(launchIn('America/New_York').clockOf('2027-01-05T20:00Z')).toBe('15:00');
});

test('Intl is asked about each week, not about each entry', () => {
	const { dayOf } = launchIn('Europe/Berlin');
	const asked = jest.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get');
	for (let time = NOW - 364 * DAY; time < NOW; time += HOUR) dayOf(time);
	expect(asked.mock.calls.length).toBeLessThan(3 * 52);
});

test('a Date that follows a change of zone is believed', () => {
	const { clockOf } = require('../days');
	setZone('Europe/Berlin');
	expect(clockOf('2020-07-01T12:00Z')).toBe('14:00');
	setZone('Asia/Tokyo');
	expect(['2020-07-01T12:00Z', '2019-07-01T12:00Z'].map(clockOf)).toEqual(['21:00', '21:00']);
});
