// Reads the diary as local days, in the shape that lib/diary/day.js describes.
import { DAY, EARLIEST_DAY, LATEST_DAY } from '@/constants/time';
import { unique } from '@/lib/collections';
import { dayOf, dayRange, dayStart, isDay, monthEnd, shiftDay, utcDayOf } from '@/lib/days';
import { daysFrom } from '@/lib/diary/day';
import { LONGEST_EPISODE_DAYS } from '@/lib/diary/episodes';
import { suffixesIn, listBucketKeys, readBuckets, bucketKey, isBucketOf } from './buckets';
import { onStoreChange } from './changes';
import { ENTRIES } from './entries';
import { walk } from './scan';
import { DAILY_STEPS } from './steps';

// How many days either side of a range are read, in turn, until its episodes are whole.
const MARGINS = [1, 4, LONGEST_EPISODE_DAYS + 1];

const isMonth = (month) => isDay(`${month}-01`);

const widened = ([from, to], margin) => [shiftDay(from, -margin), shiftDay(to, margin)];

/** The first and last local day on which a stored key's rows can be dated, or null for other keys. */
export function daysUnder(key) {
	const [utcDay] = suffixesIn([key], ENTRIES);
	if (isDay(utcDay)) return [dayOf(Date.parse(utcDay)), dayOf(Date.parse(utcDay) + DAY - 1)];

	const [month] = suffixesIn([key], DAILY_STEPS);
	return isMonth(month) ? [`${month}-01`, monthEnd(month)] : null;
}

/** Whether a write to a key can change a range of days, if only by the far end of an episode. */
export function canChangeDays(key, from, to) {
	const dates = daysUnder(key);
	if (!dates) return false;
	const [first, last] = widened(dates, isBucketOf(ENTRIES)(key) ? MARGINS.at(-1) : 0);
	return first <= to && last >= from;
}

// A key that is itself damaged belongs to no day. Settings still finds it.
const listStored = async () => {
	const keys = await listBucketKeys();
	return {
		utcDays: suffixesIn(keys, ENTRIES).filter(isDay),
		months: suffixesIn(keys, DAILY_STEPS).filter(isMonth),
	};
};

let listed = null;
onStoreChange(() => (listed = null));

/** The same list, kept until the next write, for a screen that starts many short walks. */
export function keptListOfStored() {
	listed ??= listStored();
	listed.catch(() => (listed = null));
	return listed;
}

const utcBounds = (from, to) => [utcDayOf(dayStart(from)), utcDayOf(dayStart(shiftDay(to, 1)) - 1)];

const between = (suffixes, first, last) =>
	suffixes.filter((suffix) => suffix >= first && suffix <= last);

async function readRows(addresses) {
	const buckets = await readBuckets(addresses);
	const rowsOf = (kind) =>
		buckets.flatMap(({ rows }, index) => (addresses[index][0] === kind ? rows : []));
	const damagedDays = addresses
		.filter((_, index) => buckets[index].unreadable.length > 0)
		.flatMap((address) => dayRange(...daysUnder(bucketKey(...address))));
	return { entries: rowsOf(ENTRIES), dailySteps: rowsOf(DAILY_STEPS), damagedDays };
}

/** Without a list of what is `stored`, every key that could exist is tried. */
async function readFrom(stored, from, to) {
	const months = stored
		? between(stored.months, from.slice(0, 7), to.slice(0, 7))
		: unique(dayRange(from, to).map((day) => day.slice(0, 7)));

	for (const margin of MARGINS) {
		const [first, last] = widened(utcBounds(from, to), margin);
		const utcDays = stored ? between(stored.utcDays, first, last) : dayRange(first, last);
		const rows = await readRows([
			...utcDays.map((suffix) => [ENTRIES, suffix]),
			...months.map((suffix) => [DAILY_STEPS, suffix]),
		]);
		const days = daysFrom(rows).filter(({ day }) => day >= from && day <= to);
		const [earliest, latest] = [Date.parse(first) + DAY, Date.parse(last) + DAY];
		const isWhole = ({ start, end }) => start >= earliest && end < latest;
		if (margin === MARGINS.at(-1) || days.every((day) => day.episodes.every(isWhole))) return days;
	}
}

/** The days in an inclusive range that hold anything or that a symptom reaches, oldest first. */
export const readDays = (from, to) => readFrom(null, from, to);

/** The whole episode of which a stored entry is a piece, or null if it is not a symptom's. */
export async function readEpisodeOf({ id, occurredAt }) {
	const [day] = await readDays(dayOf(occurredAt), dayOf(occurredAt));
	return day?.episodes.find(({ entries }) => entries.some((piece) => piece.id === id)) ?? null;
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
	list = listStored,
	signal,
} = {}) {
	const stored = await list();
	const stops = between(
		unique([...stored.utcDays, ...stored.months.map((month) => `${month}-15`)]).sort(),
		from,
		to,
	);
	if (!oldestFirst) stops.reverse();

	let edge = oldestFirst ? from : to;
	async function read({ slice, progress }) {
		const stop = progress < 1 ? slice.at(-1) : oldestFirst ? to : from;
		const range = oldestFirst ? { from: edge, to: stop } : { from: stop, to: edge };
		edge = shiftDay(stop, oldestFirst ? 1 : -1);
		const days = await readFrom(stored, range.from, range.to);
		return { ...range, days: oldestFirst ? days : days.reverse(), progress };
	}
	yield* walk(stops, read, signal);
}
