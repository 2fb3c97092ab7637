// A case-crossover: the hours before each onset, against the same hours of nearby days on which the
// symptom could equally have begun then. A habit and a symptom that each keep their own time of day
// therefore never look linked.
import { sum, unique } from '../collections.js';
import { sideOf } from './byDay.js';
import { isAttended } from './keptDays.js';
import { countBelow, middleOf } from './statistics.js';
import {
	DAY_MINUTES,
	FULLNESS_MARGIN,
	MIN_DAYS,
	SOON_HOURS,
	TOGETHER_MINUTES,
} from './thresholds.js';

const SOON = SOON_HOURS * 60;
const NEARBY_DAYS = 28;
const WEEKEND_SCORE = 1.5;

// What is taken this soon after an onset is often a remedy, so the episode counts as under way.
const SHORTEST_EPISODE = 2 * 60;

/** The likelihood-ratio score of `hits` among events with these chances, all raised by like odds. */
function scoreOf(hits, chances) {
	const expectedAt = (odds) => sum(chances.map((p) => (p * odds) / (1 - p + p * odds)));
	if (hits <= expectedAt(1)) return 0;
	let [low, high] = [0, 10];
	while (high - low > 0.01) {
		const middle = (low + high) / 2;
		if (expectedAt(Math.exp(middle)) < hits) low = middle;
		else high = middle;
	}
	const gain = hits * low - sum(chances.map((p) => Math.log(1 - p + p * Math.exp(low))));
	return Math.sqrt(2 * Math.max(0, gain));
}

/** Whether onsets lean to weekends, or away from them, enough for it to matter. */
function heedsWeekends(onsets, knownDays, days) {
	const share = knownDays.filter(({ isWeekend }) => isWeekend).length / knownDays.length;
	const excess = onsets.filter(({ day }) => days[day].isWeekend).length - share * onsets.length;
	return Math.abs(excess) > WEEKEND_SCORE * Math.sqrt(onsets.length * share * (1 - share));
}

/**
 * Looks between `soonest` and `latest` minutes before each onset.
 * @returns {Generator<void, ?import('./questions.js').Comparison>}
 */
export function* byHour({ days, takings }, outcome, { soonest, latest }) {
	const { onsets } = outcome;
	const isKnown = days.map(
		(day, index) => day.isKept && isAttended(day) && outcome.intensities[index] !== null,
	);
	for (const { day, isUntimed } of onsets) if (isUntimed) isKnown[day] = false;
	const timed = onsets.filter(({ day }) => isKnown[day]);
	const isDailyRating = outcome.isDaily && onsets.length < 1.1 * outcome.byDay.size;
	if (timed.length < MIN_DAYS || (isDailyRating && outcome.byDay.size > days.length / 2))
		return null;

	const [onsetTimes, takingTimes] = [onsets, takings].map((rows) => rows.map(({ at }) => at));
	const onsetBefore = (time) => onsets[countBelow(onsetTimes, time) - 1];
	const overAt = (onset) => (onset ? Math.max(onset.end, onset.at + SHORTEST_EPISODE) : -Infinity);

	const knownDays = days.filter((_, day) => isKnown[day]);
	const isSplit = heedsWeekends(timed, knownDays, days);

	const written = days.map((day) => day.takings.filter(({ isRemedy }) => !isRemedy).length);

	// A window is the hours before an onset, or the same hours of a nearby day.
	const windows = [];
	const windowsOf = takings.map(() => []);
	const cases = [];
	for (const onset of timed) {
		const previous = onsetBefore(onset.at);
		const closes = onset.at - soonest;
		const opens = Math.max(onset.at - latest, overAt(previous));
		if (opens >= closes || !isKnown[Math.floor(opens / DAY_MINUTES)]) continue;

		const found = { index: cases.length, day: onset.day, at: onset.at, size: 0, written: 0 };
		for (let day = onset.day - NEARBY_DAYS; day <= onset.day + NEARBY_DAYS; day++) {
			if (!isKnown[day] || (isSplit && days[day].isWeekend !== days[onset.day].isWeekend)) continue;
			const shift = (day - onset.day) * DAY_MINUTES;
			const before = onsetBefore(onset.at + shift);
			const isAlike =
				isKnown[Math.floor((opens + shift) / DAY_MINUTES)] &&
				overAt(before) <= opens + shift &&
				(before?.day === day) === (previous?.day === onset.day);
			if (!isAlike) continue;

			for (
				let at = countBelow(takingTimes, opens + shift);
				takingTimes[at] < closes + shift;
				at++
			) {
				if (!takings[at].isUntimed && !takings[at].isRemedy) windowsOf[at].push(windows.length);
			}
			windows.push({ of: found, isOwn: shift === 0 });
			found.size++;
			found.written += written[day];
		}
		cases.push(found);
		yield;
	}

	const lastSeenBy = new Int32Array(windows.length);
	let readings = 0;

	/**
	 * For each onset, whether a factor came before it (`hits`) and how likely that was (`chances`).
	 * With `countsRepeats`, how many of its takings did and how many were to be expected.
	 */
	function read(factor, countsRepeats = false) {
		const [hits, chances] = [new Float64Array(cases.length), new Float64Array(cases.length)];
		readings++;
		for (const { index } of factor.takings) {
			const own = windowsOf[index];
			for (let at = 0; at < own.length; at++) {
				if (!countsRepeats && lastSeenBy[own[at]] === readings) continue;
				lastSeenBy[own[at]] = readings;
				const { of, isOwn } = windows[own[at]];
				chances[of.index] += 1 / of.size;
				if (isOwn) hits[of.index]++;
			}
		}
		return { hits, chances };
	}
	const inAll = read({ takings }, true);
	const onTheDay = {
		hits: cases.map(({ day }) => written[day]),
		chances: cases.map((each) => each.written / each.size),
	};

	function glance(factor) {
		const present = factor.days.filter((day) => isKnown[day]).length;
		if (Math.min(present, knownDays.length - present) < MIN_DAYS) return null;
		const { hits, chances } = read(factor);
		let [excess, variance] = [0, 0];
		for (let index = 0; index < cases.length; index++) {
			excess += hits[index] - chances[index];
			variance += chances[index] * (1 - chances[index]);
		}
		return variance > 1e-6 ? excess / Math.sqrt(variance) : null;
	}

	/** How much more of everything else was logged before the onsets, or on their days, than usual. */
	function fullnessBeside(factor, chances) {
		const own = read(factor, true);
		function ratioIn(all) {
			const others = (field) =>
				1 +
				sum(
					cases.map(
						({ index }) => chances[index] * Math.max(0, all[field][index] - own[field][index]),
					),
				);
			return others('hits') / others('chances');
		}
		return Math.max(1, ratioIn(inAll), ratioIn(onTheDay));
	}

	function fit(factor, links) {
		const explained = links.map(({ question, factor: other }) => {
			if (question.delay === 'hours') {
				const times = other.takings.map(({ at }) => at);
				return cases.map(({ at }) => countBelow(times, at) > countBelow(times, at - SOON));
			}
			const touched = new Set(question.daysTouched(other));
			return cases.map(({ day }) => touched.has(day));
		});
		const open = cases.filter(({ index }) => !explained.some((by) => by[index]));
		const { hits, chances } = read(factor);
		const fullness = fullnessBeside(factor, chances) ** FULLNESS_MARGIN;
		const raised = (chance) => Math.max(chance, Math.min(0.95, chance * fullness));
		return {
			z: scoreOf(
				sum(open.map(({ index }) => hits[index])),
				open.map(({ index }) => raised(chances[index])),
			),
		};
	}

	function tally(factor) {
		const isFree = (at) => !(onsetBefore(at + 1)?.end >= at);
		function onsetAfter(at) {
			const next = onsets[countBelow(onsetTimes, at + TOGETHER_MINUTES + 1)];
			return next?.at <= at + SOON ? next : null;
		}
		const occasions = [];
		for (const taking of factor.takings) {
			if (!isKnown[taking.day] || taking.isUntimed || !isFree(taking.at)) continue;
			const latest = occasions.at(-1);
			const isSameOccasion = latest && taking.at < (latest.onset?.at ?? latest.at + SOON / 2);
			if (isSameOccasion) latest.entries.push(taking.entry);
			else occasions.push({ ...taking, onset: onsetAfter(taking.at), entries: [taking.entry] });
		}
		const present = new Set(factor.days);
		const sameHours = days
			.flatMap((_, day) => (isKnown[day] && !present.has(day) ? day : []))
			.map((day, index) => day * DAY_MINUTES + occasions[index % occasions.length]?.clock);
		return {
			measure: 'onset',
			exposed: sideOf(occasions.map(({ onset }) => Number(onset !== null))),
			unexposed: sideOf(sameHours.filter(isFree).map((at) => Number(onsetAfter(at) !== null))),
			usualMinutes: middleOf(occasions.flatMap(({ at, onset }) => (onset ? onset.at - at : []))),
			occasions: occasions.map(({ day, onset, entries }) => ({
				date: days[day].date,
				value: Number(onset !== null),
				before: entries,
				after: onset ? [onset.entry] : [],
			})),
		};
	}

	const daysTouched = (factor) =>
		unique(
			factor.takings.flatMap(({ at, day }) => [day, Math.floor((at + SOON / 2) / DAY_MINUTES)]),
		);

	return { glance, fit, tally, daysTouched };
}
