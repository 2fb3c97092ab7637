// What a symptom would have been expected to do anyway, and whether a factor adds to that. The
// expectation is the same for every factor, so it is worked out once.
import { LIMITS } from '../../constants/limits.js';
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

const TREND_PIECE_DAYS = 30;
const FEWEST_SPARE_DAYS = 4;

// Shares of a factor's variation: with less left, it cannot be told from the rest of the model.
const LEAST_LEFT = 0.15;
const LEAST_LEFT_BY_WEEKENDS = 0.35;
const CLEAR_SCORE = 4;

// No diary is trusted to be more exact than this, so that a perfect fit has a finite score.
const FULLEST_FIT = 0.95;
const SCALES = {
	onset: { top: 1, leastNoise: 0.1 },
	intensity: { top: LIMITS.intensity, leastNoise: 0.4 },
};

/** Straight pieces joined end to end, which stop a new habit taking a new medicine's credit. */
function trendColumns(rows) {
	const length = rows.at(-1) - rows[0];
	const pieces = Math.max(1, Math.round(Math.min(length / TREND_PIECE_DAYS, rows.length / 10)));
	const columns = Array.from({ length: pieces + 1 }, () => new Float64Array(rows.length));
	rows.forEach((day, row) => {
		const place = ((day - rows[0]) / length) * pieces;
		const piece = Math.min(pieces - 1, Math.floor(place));
		columns[piece][row] = piece + 1 - place;
		columns[piece + 1][row] = place - piece;
	});
	return columns;
}

/** Each row's value `back` days earlier, as its distance from the mean, which is 0 when unknown. */
function earlier(values, rows, back) {
	const column = rows.map((day) => values[day - back] ?? null);
	const mean = meanOf(column.filter((value) => value !== null));
	return column.map((value) => (value === null ? 0 : value - mean));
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

function controlsFor({ days, outcomes }, outcome, rows, lag) {
	const columns = [...trendColumns(rows), ...carryOverColumns(outcome, rows, lag)];
	if (lag === 0) return columns;
	const others = outcomes.filter((other) => other !== outcome);
	const burdenOn = (day) => others.reduce((total, other) => total + other.intensities[day], 0);
	columns.push(rows.map((day) => burdenOn(day - lag)));
	return outcome.isDaily ? columns : [...columns, thinness(days, rows)];
}

/**
 * @typedef {object} Fit
 * @property {number} z The evidence as a normal score, positive for more of the symptom
 * @property {number} [effect] In points of intensity, or as a share of days
 * @property {number} [error] The standard error of `effect`
 * @property {boolean} [isWeekendBound] Whether the factor could not be told from the weekend
 */

/** The model of an outcome on the days in `rows`, for factors that lie `lag` days before them. */
export function dayModel(diary, outcome, rows, lag) {
	const { top, leastNoise } = SCALES[outcome.measure];
	const observed = rows.map((day) => outcome.values[day]);
	const basis = axesAdded([], controlsFor(diary, outcome, rows, lag));
	const weekends = axesAdded(
		basis,
		[0, lag].map((back) => rows.map((day) => Number(diary.days[day - back].isWeekend))),
	);
	const beforeWeekends = residualOf(observed, basis);
	const unexplained = residualOf(beforeWeekends, weekends);
	// A symptom varies most in the stretches when it is neither absent nor constant.
	const spreads = observed.map((value, row) => {
		const expected = Math.min(0.95, Math.max(0.05, (value - unexplained[row]) / top));
		return expected * (1 - expected);
	});
	const usualSpread = meanOf(spreads);

	function score(x, y, axisCount) {
		const spare = rows.length - axisCount - 1;
		if (spare < FEWEST_SPARE_DAYS) return null;
		const [xx, xy] = [dot(x, x), dot(x, y)];
		const yy = Math.max(dot(y, y), spare * leastNoise ** 2);
		let spread = 0;
		for (let row = 0; row < x.length; row++) spread += x[row] * x[row] * spreads[row];
		const widening = Math.max(1, spread / xx / usualSpread);
		const explained = Math.min(FULLEST_FIT, (xy * xy) / (xx * yy));
		const z = Math.sign(xy) * Math.sqrt((-(spare - 0.5) * Math.log(1 - explained)) / widening);
		return {
			z: allowingForSkew(z, (skewOf(x) * skewOf(y)) / Math.sqrt(rows.length)),
			effect: xy / xx,
			error: Math.sqrt((widening * yy * (1 - explained)) / spare / xx),
		};
	}

	/** @returns {?Fit} What `column` adds beside the model and the columns in `beside`. */
	function fit(column, beside) {
		const whole = dot(column, column) - rows.length * meanOf(column) ** 2;
		const alone = residualOf(column, basis);
		function scoreBeside(axes) {
			const all = [...axes, ...axesAdded([...basis, ...axes], beside)];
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

	/** A quick, generous guess at the score of a factor that is present on these rows. */
	function glance(present) {
		let [before, after] = [0, 0];
		for (let index = 0; index < present.length; index++) {
			before += beforeWeekends[present[index]];
			after += unexplained[present[index]];
		}
		const error = noise * Math.sqrt(present.length * (1 - present.length / rows.length));
		return Math.max(Math.abs(before), Math.abs(after)) / error;
	}

	return { fit, glance };
}
