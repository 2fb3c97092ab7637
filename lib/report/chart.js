// The arithmetic of the pain and sleep chart, apart from its drawing.
import { LIMITS } from '../../constants/limits.js';
import { sum } from '../collections.js';
import { daysBetween } from '../days.js';
import { countOf, formatHours } from '../words.js';
import { countEach } from './counts.js';
import { MARKS } from './dayFacts.js';
import { ofLoggedDays } from './wording.js';

const MARGIN = { top: 10, right: 34, bottom: 28, left: 22 };
const LABEL_WIDTH = 56;
const MOST_WEEKS = 30;
const SHORTEST_BAR = 3;
const SCALE_OF = {
	day: { top: LIMITS.intensity, steps: 5 },
	week: { top: 8, steps: 4 },
	month: { top: 32, steps: 4 },
};

/** The unit in which a long range still has bars wide enough to read. */
export const unitFor = ({ from, to }) =>
	daysBetween(from, to) < MOST_WEEKS * 7 ? 'week' : 'month';

/** A day's bar is its highest pain. A week's or month's is its logged days, stacked worst first. */
function barOf({ days: [first], daysMarked }, unit) {
	if (unit === 'day') return first ? [{ mark: first.mark, size: first.pain ?? 0 }] : [];
	return MARKS.map((mark) => ({ mark, size: daysMarked[mark] }))
		.filter(({ size }) => size > 0)
		.reverse();
}

/** The `Counts` of each 'day', 'week' or 'month' in a scope, with its `bar`. */
export const chartPoints = (unit, history, scope) =>
	countEach(unit, history, scope).map((counts) => ({ ...counts, bar: barOf(counts, unit) }));

/** The unbroken runs of points that have sleep, as lists of indexes. */
function sleepRuns(points) {
	const runs = [];
	points.forEach(({ usualSleep }, index) => {
		if (usualSleep === null) return;
		if (runs.at(-1)?.at(-1) === index - 1) runs.at(-1).push(index);
		else runs.push([index]);
	});
	return runs;
}

export function chartLayout(unit, points, width, height) {
	const plot = {
		left: MARGIN.left,
		right: width - MARGIN.right,
		top: MARGIN.top,
		bottom: height - MARGIN.bottom,
	};
	const { top, steps } = SCALE_OF[unit];
	const slot = (plot.right - plot.left) / points.length;
	const yAt = (share) => plot.bottom - share * (plot.bottom - plot.top);
	// Both axes have a whole number on each grid line.
	const longestSleep = Math.max(10, ...points.map(({ usualSleep }) => usualSleep));
	const mostHours = Math.ceil(longestSleep / steps) * steps;
	const labelEvery = Math.ceil(LABEL_WIDTH / slot);

	// A day with no pain keeps a stub, which tells it from a day that was not logged.
	const blocksOf = ({ bar }) =>
		bar.map(({ mark, size }, index) => {
			const foot = yAt(sum(bar.slice(0, index).map((below) => below.size)) / top);
			const blockHeight = Math.max(SHORTEST_BAR, plot.bottom - yAt(size / top));
			return { mark, y: foot - blockHeight, height: blockHeight };
		});

	return {
		plot,
		slot,
		blocksOf,
		xOf: (index) => plot.left + (index + 0.5) * slot,
		indexAt: (x) => Math.min(points.length - 1, Math.max(0, Math.floor((x - plot.left) / slot))),
		hoursY: (hours) => yAt(hours / mostHours),
		ticks: Array.from({ length: steps + 1 }, (_, step) => ({
			y: yAt(step / steps),
			size: (step * top) / steps,
			hours: (step * mostHours) / steps,
		})),
		labelled: points
			.map((_, index) => index)
			.filter((index) => (points.length - 1 - index) % labelEvery === 0),
		sleepRuns: sleepRuns(points),
	};
}

/** The chart of a range's `counts` in words, for a screen reader. */
export function chartSummary(unit, counts) {
	const { dayCount, days, daysMarked, symptomDays, loggedDays, usualSleep, nights } = counts;
	const pains = days.map(({ pain }) => pain).filter((pain) => pain !== null);
	const good = countOf(daysMarked.fine + daysMarked.mild, 'good day');
	return [
		`Highest pain and sleep for the last ${countOf(dayCount, 'day')}, by ${unit}.`,
		`Symptoms on ${ofLoggedDays(symptomDays, loggedDays)}.`,
		pains.length
			? `${good} and ${countOf(daysMarked.severe, 'bad day')}; the worst pain was ${Math.max(...pains)}.`
			: 'No pain values.',
		nights
			? `Sleep was usually ${formatHours(usualSleep)} over ${countOf(nights, 'day')}.`
			: 'No sleep logged.',
	].join(' ');
}
