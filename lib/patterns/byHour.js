// A case-crossover: the hours before each onset, against the same hours of nearby days on which the
// symptom could equally have begun then. A habit and a symptom that each keep their own time of day
// therefore never look linked.
import { groupBy, sum, unique } from '../collections.js';
import { sideOf } from './byDay.js';
import { isFull } from './keptDays.js';
import { countBelow, middleOf } from './statistics.js';
import {
	DAY_MINUTES,
	FULLNESS_MARGIN,
	MIN_DAYS,
	SOON_HOURS,
	TOGETHER_MINUTES,
} from './thresholds.js';
import { windowsBefore } from './windows.js';

const SOON = SOON_HOURS * 60;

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

/** Days that each count in part, as whole days. Any share at all is more than "never". */
function sideOfShares(shares) {
	const total = sum(shares);
	const hits = total > 0 ? Math.max(1, Math.round(total)) : 0;
	return sideOf(shares.map((_, index) => Number(index < hits)));
}

/**
 * Looks between `hours.soonest` and `hours.latest` minutes before each onset.
 * @returns {Generator<void, ?import('./questions.js').Comparison>}
 */
export function* byHour(diary, outcome, hours) {
	const { days, takings } = diary;
	const { onsets } = outcome;
	const isKnown = days.map((day, index) => isFull(day) && outcome.intensities[index] !== null);
	for (const { day, isUntimed } of onsets) if (isUntimed) isKnown[day] = false;
	const timed = onsets.filter(({ day }) => isKnown[day]);
	const isDailyRating = outcome.isDaily && onsets.length < 1.1 * outcome.byDay.size;
	if (timed.length < MIN_DAYS || (isDailyRating && outcome.byDay.size > days.length / 2))
		return null;

	const knownDays = isKnown.filter(Boolean).length;
	const { cases, read } = yield* windowsBefore(diary, { onsets, timed, isKnown }, hours);
	let inAll;
	const onTheDay = {
		hits: cases.map(({ written }) => written),
		chances: cases.map(({ usuallyWritten }) => usuallyWritten),
	};

	function glance(factor) {
		const present = factor.days.filter((day) => isKnown[day]).length;
		if (Math.min(present, knownDays - present) < MIN_DAYS) return null;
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
		inAll ??= read({ takings }, true);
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
		const onsetTimes = onsets.map(({ at }) => at);
		const isFree = (at) => !(onsets[countBelow(onsetTimes, at + 1) - 1]?.end >= at);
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
		// A day without the factor is judged at each hour at which it was taken on the others.
		const alike = [...groupBy(occasions, ({ clock }) => Math.floor(clock / 60)).values()];
		const sizeOf = (groups) => sum(groups.map(({ length }) => length));
		const shares = days.flatMap((_, day) => {
			if (!isKnown[day] || present.has(day)) return [];
			const timeOf = ([{ clock }]) => day * DAY_MINUTES + clock;
			const free = alike.filter((group) => isFree(timeOf(group)));
			const followed = free.filter((group) => onsetAfter(timeOf(group)));
			return free.length > 0 ? sizeOf(followed) / sizeOf(free) : [];
		});
		return {
			measure: 'onset',
			exposed: sideOf(occasions.map(({ onset }) => Number(onset !== null))),
			unexposed: sideOfShares(shares),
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
