// Our own CSV has no zone. One that this diary wrote elsewhere is told by its rows, which are then
// the diary's entries with the clocks moved.
import { DAY, MINUTE } from '../../../constants/time.js';
import { addToGroup, unique } from '../../collections.js';
import { minuteOfDay, shiftDay } from '../../days.js';
import { forEachPaced } from '../../slices.js';
import { isIdentical, wallMinuteOf, MOST_COMPARED } from './likeness.js';

const SAMPLE_SIZE = 300;
// Morning pills also look like evening pills moved, so a likeness must be more varied than that.
const FEWEST_NAMES = 2;
const FEWEST_TIMES = 3;
const ZONE_STEP = 15;
const WIDEST_SEASONAL_CHANGE = 120;

const utcDayOfEntry = ({ occurredAt }) => occurredAt.slice(0, 10);
const isBetweenZones = (shift) => shift % ZONE_STEP === 0 && Math.abs(shift) < DAY / MINUTE;

const isVaried = (entries) =>
	unique(entries.map(({ name }) => name)).length >= FEWEST_NAMES &&
	unique(entries.map(({ occurredAt }) => minuteOfDay(occurredAt))).length >= FEWEST_TIMES;

/** `[minutes, entries]` for each shift that turns any entries into stored ones, the commonest first. */
async function explanations(entries, stored) {
	const storedByDay = new Map();
	await forEachPaced(stored, (entry) => addToGroup(storedByDay, utcDayOfEntry(entry), entry));
	const byShift = new Map([[0, []]]);
	await forEachPaced(entries, (entry) => {
		const shifts = [-1, 0, 1]
			.flatMap(
				(days) =>
					storedByDay.get(shiftDay(utcDayOfEntry(entry), days))?.slice(0, MOST_COMPARED) ?? [],
			)
			.filter((other) => isIdentical(other, entry))
			.map((twin) => wallMinuteOf(twin) - wallMinuteOf(entry));
		for (const shift of unique(shifts).filter(isBetweenZones)) addToGroup(byShift, shift, entry);
	});
	return [...byShift].sort(([, a], [, b]) => b.length - a.length);
}

/**
 * By how many minutes the `stored` entries run ahead of most of a file's. Summer time can make that
 * more than one number, and a file from another diary has none.
 */
export async function zoneShifts(entries, stored) {
	const step = Math.ceil(entries.length / SAMPLE_SIZE);
	const sample = entries.filter((_, index) => index % step === 0);
	const unexplained = new Set(sample);
	const shifts = [];
	for (const [shift, explained] of await explanations(sample, stored)) {
		const isFar = Math.abs(shift - shifts[0]) > WIDEST_SEASONAL_CHANGE;
		if (isFar || !isVaried(explained.filter((entry) => unexplained.has(entry)))) continue;
		shifts.push(shift);
		for (const entry of explained) unexplained.delete(entry);
	}
	return unexplained.size < sample.length / 2 ? shifts : [];
}
