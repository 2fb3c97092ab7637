// Reads the diary as local days, in the shape that lib/diary/day.js describes.
import { DAY, EARLIEST_DAY, LATEST_DAY } from '@/constants/time';
import { unique } from '@/lib/collections';
import { dayOf, dayRange, dayStart, isDay, monthEnd, shiftDay, utcDayOf } from '@/lib/days';
import { emptyDay } from '@/lib/diary/day';
import { inTimeOrder } from '@/lib/diary/entries';
import { yieldToScreen } from '@/lib/slices';
import { suffixesIn, listBucketKeys, readBuckets, bucketKey } from './buckets';
import { ENTRIES } from './entries';
import { DAILY_STEPS } from './steps';

const FIRST_SLICE = 6;
const LARGEST_SLICE = 48;

/** The first and last local day on which a stored key can hold something, or null for other keys. */
export function daysUnder(key) {
	const [utcDay] = suffixesIn([key], ENTRIES);
	if (isDay(utcDay)) return [dayOf(Date.parse(utcDay)), dayOf(Date.parse(utcDay) + DAY - 1)];

	const [month] = suffixesIn([key], DAILY_STEPS);
	return isDay(`${month}-01`) ? [`${month}-01`, monthEnd(month)] : null;
}

const listStored = async () => {
	const keys = await listBucketKeys();
	return { utcDays: suffixesIn(keys, ENTRIES), months: suffixesIn(keys, DAILY_STEPS) };
};

const utcBounds = (from, to) => [utcDayOf(dayStart(from)), utcDayOf(dayStart(shiftDay(to, 1)) - 1)];

const between = (suffixes, first, last) =>
	suffixes.filter((suffix) => suffix >= first && suffix <= last);

async function readFrom({ utcDays, months }, from, to) {
	const addresses = [
		...between(utcDays, ...utcBounds(from, to)).map((suffix) => [ENTRIES, suffix]),
		...between(months, from.slice(0, 7), to.slice(0, 7)).map((suffix) => [DAILY_STEPS, suffix]),
	];
	const days = new Map();
	const dayAt = (day) => days.get(day) ?? days.set(day, emptyDay(day)).get(day);

	(await readBuckets(addresses)).forEach(({ rows, unreadable }, index) => {
		const [kind, suffix] = addresses[index];
		for (const row of rows) {
			if (kind === ENTRIES) dayAt(dayOf(row.occurredAt)).entries.push(row);
			else dayAt(row.date).steps = row;
		}
		if (unreadable.length === 0) return;
		for (const day of dayRange(...daysUnder(bucketKey(kind, suffix)))) dayAt(day).damaged = true;
	});

	const found = between([...days.keys()], from, to)
		.sort()
		.map(dayAt);
	for (const { entries } of found) entries.sort(inTimeOrder);
	return found;
}

/** The days that hold anything in an inclusive range, oldest first. */
export async function readDays(from, to) {
	// Past a few months, asking which keys exist is quicker than trying each one.
	if (to > shiftDay(from, 100)) return readFrom(await listStored(), from, to);
	const months = unique(dayRange(from, to).map((day) => day.slice(0, 7)));
	return readFrom({ utcDays: dayRange(...utcBounds(from, to)), months }, from, to);
}

/**
 * Walks an inclusive range in slices, newest first unless `oldestFirst`, and lets the screen draw
 * between them. Each slice is `{ from, to, days, progress }`: `days` are in walking order, the
 * ranges join up to the whole, and `progress` reaches 1 on the last. Empty stretches cost nothing.
 */
export async function* walkDays({
	from = EARLIEST_DAY,
	to = LATEST_DAY,
	oldestFirst = false,
	signal,
} = {}) {
	const stored = await listStored();
	const stops = between(
		unique([...stored.utcDays, ...stored.months.map((month) => `${month}-15`)]).sort(),
		from,
		to,
	);
	if (!oldestFirst) stops.reverse();

	let edge = oldestFirst ? from : to;
	for (let passed = 0, size = FIRST_SLICE; ; size = Math.min(size * 2, LARGEST_SLICE)) {
		passed += size;
		const isLast = passed >= stops.length;
		const stop = isLast ? (oldestFirst ? to : from) : stops[passed - 1];
		const range = oldestFirst ? { from: edge, to: stop } : { from: stop, to: edge };
		const days = await readFrom(stored, range.from, range.to);
		if (!oldestFirst) days.reverse();
		yield { ...range, days, progress: isLast ? 1 : passed / stops.length };
		if (isLast) return;
		edge = shiftDay(stop, oldestFirst ? 1 : -1);
		await yieldToScreen();
		if (signal?.aborted) throw new Error('The walk was cancelled');
	}
}
