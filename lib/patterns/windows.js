// A window is the hours before an onset, or the same hours of a nearby day on which the symptom could
// equally have begun then. A year has about 100,000, so they are kept as numbers and not as objects.
import { DAY_MINUTES } from './thresholds.js';

const NEARBY_DAYS = 28;
const WEEKEND_SCORE = 1.5;
const ONSETS_PER_STEP = 50;

// What is taken this soon after an onset is often a remedy, so the episode counts as under way.
const SHORTEST_EPISODE = 2 * 60;

/** Whether onsets lean to weekends, or away from them, enough for it to matter. */
function heedsWeekends(onsets, days, isKnown) {
	const known = days.filter((_, day) => isKnown[day]);
	const share = known.filter(({ isWeekend }) => isWeekend).length / known.length;
	const excess = onsets.filter(({ day }) => days[day].isWeekend).length - share * onsets.length;
	return Math.abs(excess) > WEEKEND_SCORE * Math.sqrt(onsets.length * share * (1 - share));
}

/** The `times` of rows that are in order, and how many come before each day. */
function indexOf(rows, dayCount) {
	const times = new Float64Array(rows.length + 1).fill(Infinity);
	const before = new Int32Array(dayCount + 1);
	for (let row = 0; row < rows.length; row++) {
		times[row] = rows[row].at;
		before[rows[row].day + 1]++;
	}
	for (let day = 1; day <= dayCount; day++) before[day] += before[day - 1];
	return { times, before };
}

function countBefore({ times, before }, time) {
	let count = before[Math.floor(time / DAY_MINUTES)];
	while (times[count] < time) count++;
	return count;
}

/** From the run of takings that each window holds, the windows that hold each taking. */
function inverted(firsts, ends, count, takingCount) {
	const starts = new Int32Array(takingCount + 1);
	for (let window = 0; window < count; window++) {
		for (let taking = firsts[window]; taking < ends[window]; taking++) starts[taking]++;
	}
	for (let taking = 1; taking <= takingCount; taking++) starts[taking] += starts[taking - 1];
	const holders = new Int32Array(starts[takingCount]);
	for (let window = 0; window < count; window++) {
		for (let taking = firsts[window]; taking < ends[window]; taking++) {
			holders[--starts[taking]] = window;
		}
	}
	return { starts, holders };
}

/**
 * The windows between `soonest` and `latest` minutes before the `timed` ones of a symptom's `onsets`.
 * Gives the onsets that have any as `cases`, and the means to `read` a factor against them.
 */
export function* windowsBefore({ days, takings }, { onsets, timed, isKnown }, { soonest, latest }) {
	const isSplit = heedsWeekends(timed, days, isKnown);
	const written = days.map((day) => day.takings.filter(({ isRemedy }) => !isRemedy).length);
	const [onsetIndex, takingIndex] = [onsets, takings].map((rows) => indexOf(rows, days.length));
	// Both by the number of onsets so far.
	const freeFrom = [
		-Infinity,
		...onsets.map(({ at, end }) => Math.max(end, at + SHORTEST_EPISODE)),
	];
	const lastDay = [-1, ...onsets.map(({ day }) => day)];

	const most = timed.length * (2 * NEARBY_DAYS + 1);
	const [caseOf, firsts, ends, lastSeenBy] = Array.from({ length: 4 }, () => new Int32Array(most));
	const isOwn = new Uint8Array(most);
	const cases = [];
	let count = 0;

	function addCase({ day: ownDay, at }) {
		const earlier = countBefore(onsetIndex, at);
		const closes = at - soonest;
		const opens = Math.max(at - latest, freeFrom[earlier]);
		const daysBack = ownDay - Math.floor(opens / DAY_MINUTES);
		if (opens >= closes || !isKnown[ownDay - daysBack]) return;

		const [first, isRepeat] = [count, lastDay[earlier] === ownDay];
		const last = Math.min(days.length - 1, ownDay + NEARBY_DAYS);
		let writtenInAll = 0;
		for (let day = Math.max(daysBack, ownDay - NEARBY_DAYS); day <= last; day++) {
			if (!isKnown[day] || !isKnown[day - daysBack]) continue;
			if (isSplit && days[day].isWeekend !== days[ownDay].isWeekend) continue;
			const shift = (day - ownDay) * DAY_MINUTES;
			const before = countBefore(onsetIndex, at + shift);
			if (freeFrom[before] > opens + shift || (lastDay[before] === day) !== isRepeat) continue;

			caseOf[count] = cases.length;
			isOwn[count] = shift === 0 ? 1 : 0;
			firsts[count] = countBefore(takingIndex, opens + shift);
			ends[count++] = countBefore(takingIndex, closes + shift);
			writtenInAll += written[day];
		}
		const size = count - first;
		const amounts = { written: written[ownDay], usuallyWritten: writtenInAll / size };
		cases.push({ index: cases.length, day: ownDay, at, size, ...amounts });
	}
	for (let from = 0; from < timed.length; from += ONSETS_PER_STEP) {
		timed.slice(from, from + ONSETS_PER_STEP).forEach(addCase);
		yield;
	}
	const { starts, holders } = inverted(firsts, ends, count, takings.length);
	let readings = 0;

	/**
	 * For each case, whether a factor came before it (`hits`) and how likely that was (`chances`).
	 * With `countsRepeats`, how many of its takings did and how many were to be expected.
	 */
	function read(factor, countsRepeats = false) {
		const [hits, chances] = [new Float64Array(cases.length), new Float64Array(cases.length)];
		const reading = ++readings;
		for (let own = 0; own < factor.takings.length; own++) {
			const { index, isUntimed, isRemedy } = factor.takings[own];
			if (isUntimed || isRemedy) continue;
			for (let at = starts[index], end = starts[index + 1]; at < end; at++) {
				const window = holders[at];
				if (!countsRepeats && lastSeenBy[window] === reading) continue;
				lastSeenBy[window] = reading;
				chances[caseOf[window]]++;
				hits[caseOf[window]] += isOwn[window];
			}
		}
		for (let index = 0; index < cases.length; index++) chances[index] /= cases[index].size;
		return { hits, chances };
	}
	return { cases, read };
}
