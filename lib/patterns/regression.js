import { studentt } from 'jstat';
import { inverse, Matrix, SVD } from 'ml-matrix';
import { sum, unique } from '../collections.js';

// Rounding leaves a perfect fit with an error near zero, and t must stay finite.
const SMALLEST_ERROR = 1e-9;

const areIndependent = (columns) =>
	new SVD(new Matrix(columns).transpose(), {
		computeLeftSingularVectors: false,
		computeRightSingularVectors: false,
	}).condition < 1e6;

/**
 * The least-squares effect of `exposure` on `outcome` beside the `controls`, with the one-sided
 * p-value of its being positive. Null when the controls leave no way to tell its effect apart.
 */
export function regress(outcome, exposure, controls) {
	const varying = controls.filter((control) => unique(control).length > 1);
	const columns = [exposure, outcome.map(() => 1), ...varying];
	if (!areIndependent(columns)) return null;

	const transposed = new Matrix(columns);
	const design = transposed.transpose();
	// Each coefficient is a weighted sum of the outcomes, and both errors follow from the weights.
	const weights = inverse(transposed.mmul(design)).mmul(transposed);
	const observed = Matrix.columnVector(outcome);
	const coefficients = weights.mmul(observed);
	const squaredResiduals = Matrix.sub(observed, design.mmul(coefficients)).pow(2).getColumn(0);
	const squaredWeights = weights.getRow(0).map((weight) => weight ** 2);

	const freedom = outcome.length - columns.length;
	const ordinary = sum(squaredWeights) * sum(squaredResiduals);
	const hc1 = outcome.length * sum(squaredWeights.map((w, day) => w * squaredResiduals[day]));
	const error = Math.max(Math.sqrt(Math.max(ordinary, hc1) / freedom), SMALLEST_ERROR);
	const effect = coefficients.get(0, 0);
	return { effect, error, p: studentt.cdf(-effect / error, freedom) };
}
