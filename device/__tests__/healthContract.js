import { HOUR } from '@/constants/time';
import { dayStart, shiftDay } from '@/lib/days';
import { setZone } from '@/testing/zone';

const walk = (time, steps, source = 'phone') => ({ at: +new Date(time), steps, source });

/** 100 steps in the first and the last minute of each day, and 1 in each whole hour of it. */
function walksThrough(day) {
	const [start, end] = [dayStart(day), dayStart(shiftDay(day, 1))];
	const hourly = Array.from({ length: Math.floor((end - start) / HOUR) }, (_, hour) =>
		walk(start + (hour + 0.5) * HOUR, 1),
	);
	return [walk(start, 100), ...hourly, walk(end - 1000, 100)];
}

/**
 * What every version of the health store must do. `hold` fills an allowed store with records,
 * `revoke` withdraws the permission, and `refusal` is what a read gives after that.
 */
export function describeHealthContract({ getDailySteps }, { hold, revoke, refusal }) {
	beforeEach(() => setZone('Europe/Berlin'));

	test('sums the hours of a day and then rounds', async () => {
		hold([
			walk('2027-01-05T08:10', 49),
			walk('2027-01-05T09:10', 44),
			walk('2027-01-05T17:10', 120.4),
			walk('2027-01-06T08:10', 10.4),
			walk('2027-01-06T09:10', 10.4),
		]);
		expect(await getDailySteps('2027-01-05', '2027-01-06')).toEqual([
			{ date: '2027-01-05', count: 213 },
			{ date: '2027-01-06', count: 21 },
		]);
	});

	test('counts once what a phone and a watch both recorded, on every read', async () => {
		hold([walk('2027-01-05T08:10', 7639, 'watch'), walk('2027-01-05T08:10', 13_405 - 7639)]);
		const expected = [{ date: '2027-01-05', count: 7639 }];
		expect(await getDailySteps('2027-01-05', '2027-01-05')).toEqual(expected);
		expect(await getDailySteps('2027-01-05', '2027-01-05')).toEqual(expected);
	});

	test('keeps steps just after a summer midnight in London on their own day', async () => {
		setZone('Europe/London');
		hold([walk('2026-09-17T00:51', 5000)]);
		expect(await getDailySteps('2026-09-04', '2026-09-17')).toEqual([
			{ date: '2026-09-17', count: 5000 },
		]);
	});

	describe.each([
		['Europe/Berlin', '2026-03-29', 23],
		['Europe/Berlin', '2026-10-25', 25],
		['America/Santiago', '2026-09-06', 23],
		['America/Havana', '2026-11-01', 25],
		['Australia/Lord_Howe', '2026-10-04', 23.5],
		['Asia/Kathmandu', '2026-03-29', 24],
	])('in %s, where %s has %d hours', (zone, day, hours) => {
		const days = [-1, 0, 1].map((offset) => shiftDay(day, offset));
		const rows = days.map((date) => ({
			date,
			count: 200 + (date === day ? Math.floor(hours) : 24),
		}));

		test.each([
			['inside', 0, 2],
			['first in', 1, 2],
			['last in', 0, 1],
		])('each day has its own sum when that day is %s the range', async (_, first, last) => {
			setZone(zone);
			hold(days.flatMap(walksThrough));
			expect(await getDailySteps(days[first], days[last])).toEqual(rows.slice(first, last + 1));
		});
	});

	test('gives no rows for an empty store', async () => {
		hold([]);
		expect(await getDailySteps('2027-01-01', '2027-01-14')).toEqual([]);
	});

	test('gives no row for a zero, a count over the limit or a day outside the range', async () => {
		hold([
			walk('2027-01-01T23:59', 900),
			walk('2027-01-02T12:00', 0),
			walk('2027-01-03T12:00', 200_000),
			walk('2027-01-04T12:00', 200_001),
			walk('2027-01-05T00:00', 900),
		]);
		expect(await getDailySteps('2027-01-02', '2027-01-04')).toEqual([
			{ date: '2027-01-03', count: 200_000 },
		]);
	});

	test('does not fail when permission is revoked between reads', async () => {
		hold([walk('2027-01-05T12:00', 5000)]);
		expect(await getDailySteps('2027-01-05', '2027-01-05')).toHaveLength(1);
		revoke();
		expect(await getDailySteps('2027-01-05', '2027-01-05')).toEqual(refusal);
	});
}
