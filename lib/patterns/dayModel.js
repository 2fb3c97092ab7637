// What a symptom would have been expected to do anyway, and whether a factor adds to that. The
// expectation is the same for every factor, so it is worked out once.
import { LIMITS } from '../../constants/limits.js';
import { unique } from '../collections.js';
import {
	allowingForSkew,
	axesAdded,
	correlationOf,
	dot,
	meanOf,
	middleOf,
	residualOf,
	skewOf,
} from './statistics.js';
import { trendOver } from './trend.js';

const FEWEST_SPARE_DAYS = 4;

// Shares of a factor's variation: with less left, it cannot be told from the rest of the model.
const LEAST_LEFT = 0.15;
const LEAST_LEFT_BY_WEEKENDS = 0.35;
const CLEAR_SCORE = 4;
const SLIGHT_SKEW = 0.7;

// No diary is trusted to be more exact than this, so that a perfect fit has a finite score.
const FULLEST_FIT = 0.95;
const SCALES = {
	onset: { top: 1, leastNoise: 0.1 },
	intensity: { top: LIMITS.intensity, leastNoise: 0.4 },
};

/** Each row's value `back` days earlier, as its distance from the mean, which is 0 when unknown. */
function earlier(values, rows, back) {
	let [total, count] = [0, 0];
	for (let row = 0; row < rows.length; row++) {
		const value = values[rows[row] - back] ?? null;
		if (value !== null) count++;
		total += value;
	}
	const mean = total / (count || 1);
	const column = new Float64Array(rows.length);
	for (let row = 0; row < rows.length; row++)
		column[row] = (values[rows[row] - back] ?? mean) - mean;
	return column;
}

/** The symptom's own last days, which explain both its carrying over and the remedies for it. */
function carryOverColumns({ values, intensities, measure }, rows, lag) {
	const persistence = correlationOf(earlier(values, rows, 0), earlier(intensities, rows, 1));
	// Strict alternation is a rhythm that something else sets, and that is what is being looked for.
	if (persistence < -0.75) return [];
	const present = intensities.map((intensity) => intensity && 1);
	const series = measure === 'onset' ? [intensities, present] : [intensities];
	const backs = lag === 2 || persistence > 0 ? [1, 2] : [1];
	return backs.flatMap((back) => series.map((each) => earlier(each, rows, back)));
}

/** How far short of a usual day's entries each row falls. A thin day may leave the symptom out. */
function thinness(days, rows) {
	const counts = rows.map((day) => days[day].takings.length);
	const enough = Math.max(1, middleOf(counts) / 2);
	return counts.map((count) => Math.max(0, 1 - count / enough));
}

function controlsFor({ days, burdens }, outcome, rows, lag) {
	const columns = carryOverColumns(outcome, rows, lag);
	if (lag === 0) return columns;
	// What was done about other symptoms on the factor's day is no trigger either.
	columns.push(rows.map((day) => burdens[day - lag] - outcome.intensities[day - lag]));
	return outcome.isDaily ? columns : [...columns, thinness(days, rows)];
}

/**
 * @typedef {object} Fit
 * @property {number} z The evidence as a normal score, positive for more of the symptom
 * @property {number} [effect] In points of intensity, or as a share of days
 * @property {number} [error] The standard error of `effect`
 * @property {boolean} [isWeekendBound] Whether the factor could not be told from the weekend
 * @property {boolean} [isUnordered] Whether it is unknown which came first
 */

/** The model of an outcome on the days in `rows`, for factors that lie `lag` days before them. */
export function dayModel(diary, outcome, rows, lag) {
	const { top, leastNoise } = SCALES[outcome.measure];
	const observed = rows.map((day) => outcome.values[day]);
	const trend = trendOver(rows);
	const detrended = trend.without(observed);
	// A control that does nothing for the symptom can mislead nobody, and would use up a day's worth.
	const matters = (control) => Math.abs(correlationOf(control, detrended)) > rows.length ** -0.5;
	const controls = controlsFor(diary, outcome, rows, lag).map(trend.without);
	const basis = axesAdded([], controls.filter(matters));
	const weekends = axesAdded(
		basis,
		unique([0, lag]).map((back) =>
			trend.without(rows.map((day) => Number(diary.days[day - back].isWeekend))),
		),
	);
	const beforeWeekends = residualOf(detrended, basis);
	const unexplained = residualOf(beforeWeekends, weekends);
	// A symptom varies most in the stretches when it is neither absent nor constant.
	const spreads = observed.map((value, row) => {
		const expected = Math.min(0.95, Math.max(0.05, (value - unexplained[row]) / top));
		return expected * (1 - expected);
	});
	const usualSpread = meanOf(spreads);

	function score(x, y, axisCount) {
		const spare = rows.length - trend.size - axisCount - 1;
		if (spare < FEWEST_SPARE_DAYS) return null;
		const [xx, xy] = [dot(x, x), dot(x, y)];
		const yy = Math.max(dot(y, y), spare * leastNoise ** 2);
		let spread = 0;
		for (let row = 0; row < x.length; row++) spread += x[row] * x[row] * spreads[row];
		const widening = Math.max(1, spread / xx / usualSpread);
		const explained = Math.min(FULLEST_FIT, (xy * xy) / (xx * yy));
		const z = Math.sign(xy) * Math.sqrt((-(spare - 0.5) * Math.log(1 - explained)) / widening);
		const effect = xy / xx;
		// Slight skew may be the factor's own doing, so it is measured with the factor taken out.
		const isLopsided = outcome.measure === 'onset' || Math.abs(skewOf(y)) > SLIGHT_SKEW;
		const scatter = isLopsided ? y : y.map((value, row) => value - effect * x[row]);
		return {
			z: allowingForSkew(z, (skewOf(x) * skewOf(scatter)) / Math.sqrt(rows.length)),
			effect,
			error: Math.sqrt((widening * yy * (1 - explained)) / spare / xx),
		};
	}

	/** @returns {?Fit} What `column` adds beside the model and the columns in `beside`. */
	function fit(column, beside) {
		const whole = dot(column, column) - rows.length * meanOf(column) ** 2;
		const alone = residualOf(trend.without(column), basis);
		function scoreBeside(axes) {
			const all = [...axes, ...axesAdded([...basis, ...axes], beside.map(trend.without))];
			const x = residualOf(alone, all);
			if (!(dot(x, x) > LEAST_LEFT * whole)) return null;
			return score(x, residualOf(beforeWeekends, all), basis.length + all.length);
		}
		const result = scoreBeside(weekends);
		const apart = residualOf(alone, weekends);
		const isBound = dot(apart, apart) < LEAST_LEFT_BY_WEEKENDS * dot(alone, alone);
		if (!isBound || Math.abs(result?.z) > CLEAR_SCORE) return result;
		const withWeekends = scoreBeside([]);
		return withWeekends && { ...withWeekends, isWeekendBound: true };
	}

	const noise = Math.max(leastNoise, Math.sqrt(dot(unexplained, unexplained) / rows.length));
	const skew = skewOf(unexplained);

	/** A quick, generous guess at the score of a factor that is present on these rows. */
	function glance(present) {
		let [before, after] = [0, 0];
		for (let index = 0; index < present.length; index++) {
			before += beforeWeekends[present[index]];
			after += unexplained[present[index]];
		}
		const share = present.length / rows.length;
		const size = Math.sqrt(present.length * (1 - share));
		const z = (Math.abs(before) > Math.abs(after) ? before : after) / (noise * size);
		return allowingForSkew(z, (skew * (1 - 2 * share)) / size);
	}

	return { fit, glance };
}
