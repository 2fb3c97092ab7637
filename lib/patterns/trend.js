const PIECE_DAYS = 30;
const FEWEST_ROWS_A_PIECE = 10;

/**
 * A slow trend over the days in `rows`: straight pieces joined end to end. It is what stops a new
 * habit taking the credit for a new medicine. `without(column)` is what least squares leaves of a
 * column. Each day touches two knots, so the equations are tridiagonal and take one pass.
 */
export function trendOver(rows) {
	const length = rows.at(-1) - rows[0];
	const pieces = Math.max(
		1,
		Math.round(Math.min(length / PIECE_DAYS, rows.length / FEWEST_ROWS_A_PIECE)),
	);
	const knots = new Int32Array(rows.length);
	const shares = new Float64Array(rows.length);
	// A knot in a break of the diary has no days of its own, so each is given a trace of weight.
	const pivots = new Float64Array(pieces + 1).fill(1e-9);
	const joints = new Float64Array(pieces + 1);
	for (let row = 0; row < rows.length; row++) {
		const place = ((rows[row] - rows[0]) / length) * pieces;
		const knot = (knots[row] = Math.min(pieces - 1, Math.floor(place)));
		const share = (shares[row] = place - knot);
		pivots[knot] += (1 - share) * (1 - share);
		pivots[knot + 1] += share * share;
		joints[knot] += share * (1 - share);
	}
	for (let knot = 0; knot < pieces; knot++) pivots[knot + 1] -= joints[knot] ** 2 / pivots[knot];

	function without(column) {
		const left = new Float64Array(column);
		const heights = new Float64Array(pieces + 2);
		for (let row = 0; row < left.length; row++) {
			heights[knots[row]] += left[row] * (1 - shares[row]);
			heights[knots[row] + 1] += left[row] * shares[row];
		}
		for (let knot = 0; knot < pieces; knot++) {
			heights[knot + 1] -= (heights[knot] * joints[knot]) / pivots[knot];
		}
		for (let knot = pieces; knot >= 0; knot--) {
			heights[knot] = (heights[knot] - joints[knot] * heights[knot + 1]) / pivots[knot];
		}
		for (let row = 0; row < left.length; row++) {
			left[row] -= heights[knots[row]] * (1 - shares[row]) + heights[knots[row] + 1] * shares[row];
		}
		return left;
	}
	return { without, size: pieces + 1 };
}
