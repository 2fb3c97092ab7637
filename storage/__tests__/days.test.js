import { EARLIEST_DAY, HOUR, LATEST_DAY } from '@/constants/time';
import { dayOf, dayRange, shiftDay, utcDayOf } from '@/lib/days';
import { summariseDay } from '@/lib/diary/day';
import { piecesOf } from '@/lib/diary/pieces';
import { fieldsAt, manualSteps, stored } from '@/testing/entries';
import { emptyStore, putRaw, restoreRows, saveEntries } from '@/testing/storedDiary';
import { setZone, UNUSUAL_ZONES } from '@/testing/zone';
import { canChangeDays, keptListOfStored, readDays, readEpisodeOf, walkDays } from '../days';

const note = (time) => stored(fieldsAt(time, 'note'));
// Seven hours apart, so that every hour of the day and both March and April clock changes are met.
const ENTRIES = Array.from({ length: 200 }, (_, index) =>
	note(Date.UTC(2026, 2, 1) + index * 7 * HOUR),
);

async function walk(options) {
	const slices = [];
	for await (const slice of walkDays(options)) slices.push(slice);
	return slices;
}
const daysOf = (slices) => slices.flatMap((slice) => slice.days);

beforeEach(emptyStore);

test('an empty diary is one slice with no days', async () => {
	expect(await walk()).toEqual([{ from: EARLIEST_DAY, to: LATEST_DAY, days: [], progress: 1 }]);
});

test('unlogged years cost nothing, and a day with only steps appears', async () => {
	await restoreRows({
		entries: [note('2017-01-05T12:00'), note('2027-01-05T12:00')],
		dailySteps: [manualSteps('2022-06-01', 0), manualSteps('2022-06-30', 1)],
	});
	const slices = await walk();
	expect(slices).toHaveLength(1);
	expect(daysOf(slices).map(({ day }) => day)).toEqual([
		'2027-01-05',
		'2022-06-30',
		'2022-06-01',
		'2017-01-05',
	]);
});

test('a damaged day is reported, never shown as empty', async () => {
	await putRaw({ 'entries:2027-01-05': '[{"cut' });
	expect(daysOf(await walk())).toContainEqual(
		expect.objectContaining({ day: '2027-01-05', damaged: true }),
	);
});

describe('two months of entries', () => {
	beforeEach(() => restoreRows({ entries: ENTRIES }));

	test.each(UNUSUAL_ZONES)('are each met once, on their own day, in %s', async (zone) => {
		setZone(zone);
		const forwards = daysOf(await walk({ oldestFirst: true }));
		expect(forwards.flatMap(({ day, entries }) => entries.map(({ id }) => [day, id]))).toEqual(
			ENTRIES.map(({ occurredAt, id }) => [dayOf(occurredAt), id]),
		);
		expect(daysOf(await walk()).reverse()).toEqual(forwards);
	});

	test('come in slices that join up to an inclusive range', async () => {
		const [from, to] = ['2026-03-10', '2026-04-20'];
		const slices = await walk({ from, to, oldestFirst: true });
		expect(slices.length).toBeGreaterThan(1);
		expect([...slices.map((slice) => slice.from), shiftDay(to, 1)]).toEqual([
			from,
			...slices.map((slice) => shiftDay(slice.to, 1)),
		]);
		expect(slices.at(-1).progress).toBe(1);
		expect(daysOf(slices)).toEqual(await readDays(from, to));
		expect(daysOf(slices)).toHaveLength(42);
	});

	test('are not read on once the walk is cancelled', async () => {
		const controller = new AbortController();
		const walking = walkDays({ signal: controller.signal });
		await walking.next();
		controller.abort();
		await expect(walking.next()).rejects.toThrow('cancelled');
	});
});

describe.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('in %s', (zone) => {
	async function storeAttack(start, hours) {
		setZone(zone);
		const values = { name: 'Migraine', intensity: 8, durationMin: hours * 60 };
		const entries = piecesOf(fieldsAt(start, 'symptom', values)).map(stored);
		await restoreRows({ entries });
		return entries;
	}

	test('a day that an attack only reaches exists, and is a bad day', async () => {
		const continuing = await storeAttack('2027-01-04T09:00', 22);
		const days = await readDays('2027-01-05', '2027-01-05');
		expect(days).toMatchObject([{ entries: [], continuing }]);
		expect(summariseDay(days[0])).toMatchObject({ highestPain: 8, verdict: 'bad' });
		expect(daysOf(await walk({ from: '2027-01-05' }))).toEqual(days);
	});

	test('each day of the longest attack has all of it, and depends on both its ends', async () => {
		const pieces = await storeAttack('2026-12-01T20:00', 31 * 24);
		const endKeys = [pieces[0], pieces.at(-1)].map(
			({ occurredAt }) => `entries:${utcDayOf(occurredAt)}`,
		);
		for (const day of dayRange('2026-12-01', '2027-01-01')) {
			expect(await readDays(day, day)).toMatchObject([{ episodes: [{ entries: pieces }] }]);
			expect(endKeys.map((key) => canChangeDays(key, day, day))).toEqual([true, true]);
		}
		expect((await readEpisodeOf(pieces[9])).entries).toEqual(pieces);
	});
});

test('the kept list of stored days lasts until the next write', async () => {
	const saveOn = (day) => saveEntries([fieldsAt(`${day}T12:00`, 'note')]);
	await saveOn('2026-03-01');
	expect(await keptListOfStored()).toBe(await keptListOfStored());

	await saveOn('2020-03-01');
	const days = daysOf(await walk({ list: keptListOfStored }));
	expect(days.map(({ day }) => day)).toEqual(['2026-03-01', '2020-03-01']);
});
