// The arithmetic of the pain and sleep chart, apart from its drawing.
import { LIMITS } from '../../constants/limits.js';
import { sum } from '../collections.js';
import { dayRange, shiftDay } from '../days.js';
import { emptyDay, summariseDay } from '../diary/day.js';
import { countOf, formatHours } from '../words.js';

const MARGIN = { top: 10, right: 34, bottom: 22, left: 22 };
const LABEL_WIDTH = 52;

/** One point for each of the `count` days up to `today`. Null marks a gap. */
export function chartPoints(days, today, count) {
	const byDate = new Map(days.map((day) => [day.day, day]));
	return dayRange(shiftDay(today, 1 - count), today).map((day) => {
		const { pain, verdict, sleepHours } = summariseDay(byDate.get(day) ?? emptyDay(day));
		return { day, pain, verdict, hours: sleepHours };
	});
}

/** The unbroken runs of days that have sleep, as lists of indexes. */
function sleepRuns(points) {
	const runs = [];
	points.forEach(({ hours }, index) => {
		if (hours === null) return;
		if (runs.at(-1)?.at(-1) === index - 1) runs.at(-1).push(index);
		else runs.push([index]);
	});
	return runs;
}

export function chartLayout(points, width, height) {
	const plot = {
		left: MARGIN.left,
		right: width - MARGIN.right,
		top: MARGIN.top,
		bottom: height - MARGIN.bottom,
	};
	const slot = (plot.right - plot.left) / points.length;
	const yAt = (share) => plot.bottom - share * (plot.bottom - plot.top);
	// A multiple of five hours puts a whole number on each of the pain axis's grid lines.
	const mostHours = Math.max(10, Math.ceil(Math.max(...points.map(({ hours }) => hours)) / 5) * 5);
	const labelEvery = Math.ceil(LABEL_WIDTH / slot);

	return {
		plot,
		slot,
		xOf: (index) => plot.left + (index + 0.5) * slot,
		indexAt: (x) => Math.min(points.length - 1, Math.max(0, Math.floor((x - plot.left) / slot))),
		painY: (pain) => yAt(pain / LIMITS.intensity),
		hoursY: (hours) => yAt(hours / mostHours),
		ticks: [0, 1, 2, 3, 4, 5].map((step) => ({
			y: yAt(step / 5),
			pain: (step * LIMITS.intensity) / 5,
			hours: (step * mostHours) / 5,
		})),
		labelled: points
			.map((_, index) => index)
			.filter((index) => (points.length - 1 - index) % labelEvery === 0),
		sleepRuns: sleepRuns(points),
	};
}

/** The chart in words, for a screen reader. */
export function chartSummary(points) {
	const known = (field) => points.map((point) => point[field]).filter((value) => value !== null);
	const [pains, nights] = [known('pain'), known('hours')];
	const days = (verdict) =>
		countOf(points.filter((point) => point.verdict === verdict).length, `${verdict} day`);
	return [
		`Highest pain and sleep for the last ${points.length} days.`,
		pains.length
			? `${days('good')} and ${days('bad')}; the worst pain was ${Math.max(...pains)}.`
			: 'No pain values.',
		nights.length
			? `Sleep averaged ${formatHours(sum(nights) / nights.length)} over ${countOf(nights.length, 'day')}.`
			: 'No sleep logged.',
	].join(' ');
}
